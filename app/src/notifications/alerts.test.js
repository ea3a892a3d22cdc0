import { waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { showAlert, updateAlerts } from "./alerts";
import tray from "./tray";

beforeEach(() => tray.dismissAll());

const alertOf = (reach, notificationId = reach) => ({
  id: `delivery of ${notificationId}`,
  notificationId,
  title: "Deploy",
  body: "v2 is live",
  count: 1,
  reach,
});
const showing = async () =>
  (await Notifications.getPresentedNotificationsAsync()).map(
    ({ request }) => request,
  );

test("each reach has its own loudness, and Badge shows nothing", async () => {
  for (const reach of ["badge", "banner", "breakthrough"])
    await showAlert(alertOf(reach));

  const loudnessOf = ({ content, trigger }) =>
    Platform.OS === "ios"
      ? content.interruptionLevel
      : Notifications.channels.get(trigger.channelId).importance;
  const { HIGH, MAX } = Notifications.AndroidImportance;
  expect((await showing()).map(loudnessOf)).toEqual(
    Platform.OS === "ios" ? ["active", "timeSensitive"] : [HIGH, MAX],
  );
});

test("a repeat replaces its alert without a sound, and reading removes one", async () => {
  await showAlert(alertOf("banner", "repeated"));
  await showAlert(alertOf("banner", "read"));
  const card = (id, fields) => ({ ...alertOf("banner"), id, ...fields });

  updateAlerts([
    card("repeated", { count: 2 }),
    card("read", { read: true }),
    card("dismissed earlier", { count: 2 }),
  ]);

  await waitFor(async () =>
    expect((await showing()).map(({ content }) => content)).toMatchObject([
      { title: "Deploy ×2", sound: false, interruptionLevel: "passive" },
    ]),
  );
});

test("a tap that started the app opens its digest, once", async () => {
  await showAlert({ ...alertOf("banner", null), digestId: "morning" });
  Notifications.tapWhileClosed("morning");

  const opened = [];
  tray.onTap((path) => opened.push(path))();
  tray.onTap((path) => opened.push(path))();

  expect(opened).toEqual(["digests/morning"]);
});
