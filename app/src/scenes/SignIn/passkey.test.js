import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { get } from "react-native-passkeys";

import tokenVault from "~/storage/tokenVault";
import { useDevice } from "~/stores";
import { fakeServer } from "~testing/fakeServer";
import { renderScreen } from "~testing/renderScreen";

import SignIn from ".";

// The preset imitates Expo Go, which has no passkeys.
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
}));
jest.mock("react-native-passkeys", () => ({
  isSupported: () => true,
  get: jest.fn(),
}));

async function tryPasskeyAt(address) {
  const requests = fakeServer({
    "POST /auth/passkey/options": { challenge: "c", rpId: "home.example.org" },
    "POST /auth/passkey/verify": ({ body }) => ({ token: `for ${body.id}` }),
  });
  await renderScreen(SignIn);
  await userEvent.paste(screen.getByTestId("sign-in-server"), address);
  await userEvent.press(screen.getByTestId("sign-in-passkey"));
  return requests;
}

test("a passkey signs in to the typed server, with no email", async () => {
  get.mockImplementation(async ({ challenge }) => ({ id: `key ${challenge}` }));
  await tryPasskeyAt("home.example.org");

  await waitFor(async () => expect(await tokenVault.read()).toBe("for key c"));
  expect(useDevice.getState().serverUrl).toBe("https://home.example.org");
});

test("a passkey needs the server's address first", async () => {
  const requests = await tryPasskeyAt("my server");

  expect(await screen.findByText(/^Enter an address/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test.each([
  ["UserCancelled", "No passkey was chosen."],
  [
    "NotConfigured",
    "This device could not use a passkey for home.example.org.",
  ],
])("the phone's %s is put into words", async (cause, words) => {
  get.mockRejectedValue(new Error(cause));
  await tryPasskeyAt("home.example.org");

  expect(await screen.findByText(words)).toBeOnTheScreen();
});
