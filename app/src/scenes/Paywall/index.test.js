import { act, screen, userEvent } from "@testing-library/react-native";

import { setOnline } from "~/stores";
import { fakeServer } from "~testing/fakeServer";
import { renderScreen } from "~testing/renderScreen";

import Paywall from ".";

const products = ["send", "watch"].map((plan) => ({
  id: `${plan}_monthly`,
  plan,
  months: 1,
  price: 3,
  currency: "USD",
}));

async function openPaywall(plan, canCreate) {
  const requests = fakeServer({
    "GET /me": { plan, planExpiresAt: null, trialNotificationsUsed: 0 },
    "GET /watches/usage": { canCreate },
    "GET /billing/products": { billing: "local", products },
    "POST /billing/purchase": {},
  });
  await renderScreen(Paywall);
  return {
    button: await screen.findByTestId("paywall-purchase"),
    bought: () => requests.flatMap(({ body }) => body?.productId ?? []),
  };
}

test("at the watch limit it names the limit and offers the plan that lifts it", async () => {
  const { button, bought } = await openPaywall("trial", false);
  expect(
    screen.getByText("The trial has room for 3 watches"),
  ).toBeOnTheScreen();

  await userEvent.press(button);
  await screen.findByText("You now have the Watch plan.");
  expect(bought()).toEqual(["watch_monthly"]);
});

test("going from Watch to Send says what is lost before it buys", async () => {
  const { button, bought } = await openPaywall("watch", true);
  await userEvent.press(screen.getByTestId("paywall-product-send_monthly"));
  await userEvent.press(button);
  await screen.findByText(/the rest pause/);
  expect(bought()).toEqual([]);

  await userEvent.press(screen.getByTestId("confirm-yes"));
  await screen.findByText("You now have the Send plan.");
  expect(bought()).toEqual(["send_monthly"]);
});

test("offline, nothing can be bought or restored", async () => {
  const { button } = await openPaywall("trial", true);
  act(() => setOnline(false));

  expect(button).toBeDisabled();
  expect(screen.getByTestId("paywall-restore")).toBeDisabled();
});
