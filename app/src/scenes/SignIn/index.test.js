import { screen, userEvent, waitFor } from "@testing-library/react-native";

import tokenVault from "~/storage/tokenVault";
import { useDevice } from "~/stores";
import { fakeServer } from "~testing/fakeServer";
import { renderScreen } from "~testing/renderScreen";

import SignIn from ".";

async function askForCode(address) {
  await renderScreen(SignIn);
  await userEvent.paste(screen.getByTestId("sign-in-server"), address);
  await userEvent.paste(screen.getByTestId("sign-in-email"), "me@example.org ");
  await userEvent.press(screen.getByTestId("sign-in-send"));
}

test("a phone signs in to the server that is typed, and keeps the token safe", async () => {
  fakeServer({
    "GET /health": { mail: true },
    "POST /auth/code": null,
    "POST /auth/verify": ({ body }) => ({ token: `for ${body.code}` }),
  });

  await askForCode("192.168.1.20:8080");
  await screen.findByText("We sent a code to me@example.org.");
  await userEvent.paste(screen.getByTestId("sign-in-code"), "123456");
  await userEvent.press(screen.getByTestId("sign-in-verify"));

  await waitFor(async () => expect(await tokenVault.read()).toBe("for 123456"));
  expect(useDevice.getState().serverUrl).toBe("http://192.168.1.20:8080");
});

test("an address that is none is explained, and nothing is sent", async () => {
  const requests = fakeServer({});

  await askForCode("my server");

  expect(await screen.findByText(/^Enter an address/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});
