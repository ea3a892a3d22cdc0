import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { useDevice } from "~/stores";
import { fakeServer, refusal } from "~testing/fakeServer";
import { renderScreen } from "~testing/renderScreen";

import NewDestination from ".";

const phone = (target, deviceToken) => ({
  id: target,
  kind: "phone",
  state: "ready",
  target,
  deviceToken,
});

test("a watch is paired with the phone in hand, not with another", async () => {
  const { deviceToken } = useDevice.getState();
  const requests = fakeServer({
    "GET /destinations": {
      items: [phone("New phone", deviceToken), phone("Old phone", "old")],
    },
    "POST /destinations": ({ body }) => ({ id: "watch", ...body }),
  });
  const { visits } = await renderScreen(NewDestination);

  await userEvent.press(screen.getByTestId("destination-kind-watch"));
  await screen.findByText("Old phone");
  await userEvent.press(screen.getByTestId("destination-create"));

  await waitFor(() =>
    expect(visits).toEqual([{ name: "Destination", params: { id: "watch" } }]),
  );
  expect(requests.find(({ body }) => body).body).toEqual({
    kind: "watch",
    target: "Watch on New phone",
    deviceToken,
  });
});

test("a refused address keeps its text, with the reason beside it", async () => {
  const message = "You already have this destination.";
  fakeServer({
    "GET /destinations": { items: [] },
    "POST /destinations": refusal(409, { message, field: "target" }),
  });
  await renderScreen(NewDestination);

  await userEvent.paste(
    screen.getByLabelText("Email address"),
    "me@example.org",
  );
  await userEvent.press(screen.getByTestId("destination-create"));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("me@example.org")).toBeOnTheScreen();
});
