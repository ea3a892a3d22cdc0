import { EVENTS } from "@webhook-inbox/contract/events";

import api from "~/network/api";
import { keepAnswer } from "~/network/serverCache";

import useServerData from "./useServerData";

const PATH = "/settings";

/** Fields that `changes` leaves out keep their values. */
export async function saveSettings(changes) {
  keepAnswer(PATH, await api.put(PATH, changes));
}

export const saveQuietHours = (quietHours) => saveSettings({ quietHours });

export default function useSettings() {
  return useServerData(PATH, { refetchOn: [EVENTS.settingsChanged] });
}
