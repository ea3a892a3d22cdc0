import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import { refreshInbox, useAlertPermission } from "~/stores";
import { fakeServer } from "~testing/fakeServer";
import { renderScreen } from "~testing/renderScreen";

import Inbox from ".";

const CARD = {
  id: "card",
  title: "Deploy",
  body: "v2 is live",
  sourceName: "CI",
  reach: "banner",
  state: "delivered",
  count: 2,
  lastAt: new Date().toISOString(),
};

async function openInbox(items) {
  fakeServer({ "GET /notifications": { items, nextCursor: null } });
  await refreshInbox();
  return renderScreen(Inbox);
}

test("a card shows its count, and a tap opens its detail", async () => {
  const { visits } = await openInbox([CARD]);

  expect(await screen.findByText("×2")).toBeOnTheScreen();
  await userEvent.press(screen.getByText("Deploy"));

  expect(visits).toEqual([{ name: "Notification", params: { id: "card" } }]);
});

test("an empty inbox leads to a new source", async () => {
  const { visits } = await openInbox([]);

  await userEvent.press(await screen.findByText("New source"));

  expect(visits).toMatchObject([{ name: "NewSource" }]);
});

test("a denied permission leads to the system's settings", async () => {
  useAlertPermission.setState({ status: "blocked" });
  await openInbox([CARD]);

  await userEvent.press(await screen.findByTestId("permission-action"));

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
