import Passkeys from "~/scenes/Passkeys";
import Paywall from "~/scenes/Paywall";

export default [
  {
    name: "Paywall",
    path: "plans",
    title: "account.paywall.title",
    component: Paywall,
  },
  {
    name: "Passkeys",
    path: "passkeys",
    title: "account.passkeys.title",
    component: Passkeys,
  },
];
