import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { apiEvents } from "~/network/api";

import stayConnected from "./stayConnected";
import usePaywallPrompt from "./usePaywallPrompt";

/** What runs behind the screens for as long as someone is signed in. */
export default function SignedInServices({ token }) {
  const navigation = useNavigation();

  useEffect(() => stayConnected(token), [token]);
  useEffect(
    () => apiEvents.on("planLimit", () => navigation.navigate("Paywall")),
    [navigation],
  );
  usePaywallPrompt();

  return null;
}
