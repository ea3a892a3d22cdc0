import { useLinkTo, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import followInbox from "./followInbox";
import offerPlans from "./offerPlans";
import raiseAlerts from "./raiseAlerts";
import signOutOnExpiry from "./signOutOnExpiry";
import stayConnected from "./stayConnected";
import stayRegistered from "./stayRegistered";

/** What runs behind the screens for as long as someone is signed in. */
export default function SignedInServices({ token }) {
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const open = useEffectEvent((path) => linkTo(`/app/${path}`));
  const openPaywall = useEffectEvent(() => navigation.navigate("Paywall"));

  useEffect(() => stayConnected(token), [token]);
  useEffect(() => signOutOnExpiry(token), [token]);
  useEffect(followInbox, [token]);
  useEffect(stayRegistered, [token]);
  useEffect(() => raiseAlerts(open), [token]);
  useEffect(() => offerPlans(openPaywall), [token]);

  return null;
}
