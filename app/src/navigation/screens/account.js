import Paywall from "~/scenes/Paywall";

export default [
  {
    name: "Paywall",
    path: "plans",
    title: "account.paywall.title",
    component: Paywall,
  },
];
