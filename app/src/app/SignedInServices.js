import { useLinkTo, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { apiEvents } from "~/network/api";

import followInbox from "./followInbox";
import raiseAlerts from "./raiseAlerts";
import signOutOnExpiry from "./signOutOnExpiry";
import stayConnected from "./stayConnected";
import stayRegistered from "./stayRegistered";
import usePaywallPrompt from "./usePaywallPrompt";

/** What runs behind the screens for as long as someone is signed in. */
export default function SignedInServices({ token }) {
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const open = useEffectEvent((path) => linkTo(`/app/${path}`));

  useEffect(() => stayConnected(token), [token]);
  useEffect(() => signOutOnExpiry(token), [token]);
  useEffect(followInbox, [token]);
  useEffect(stayRegistered, [token]);
  useEffect(() => raiseAlerts(open), [token]);
  useEffect(
    () => apiEvents.on("planLimit", () => navigation.navigate("Paywall")),
    [navigation],
  );
  usePaywallPrompt();

  return null;
}
