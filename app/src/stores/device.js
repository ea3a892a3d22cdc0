import AsyncStorage from "@react-native-async-storage/async-storage";
import uuid from "react-native-uuid";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { pointApiAt } from "~/network/api";
import ownOrigin from "~/network/ownOrigin";
import keys from "~/storage/keys";

/** What belongs to this installation, and so outlives a sign-out. */
export const useDevice = create(
  persist(
    () => ({
      appearance: "automatic",
      serverUrl: ownOrigin,
      // The change of time zone that was offered here and turned down.
      declinedZoneChange: null,
      // Names this device among the owner's own; it is not a credential.
      deviceToken: uuid.v4(),
    }),
    {
      name: keys.device,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function chooseAppearance(appearance) {
  useDevice.setState({ appearance });
}

export function declineZoneChange(declinedZoneChange) {
  useDevice.setState({ declinedZoneChange });
}

export function chooseServer(serverUrl) {
  useDevice.setState({ serverUrl });
  pointApiAt({ serverUrl });
}

export async function restoreDevice() {
  await useDevice.persist.rehydrate();
  // On a first start, this write also saves the new device token.
  chooseServer(useDevice.getState().serverUrl);
}
