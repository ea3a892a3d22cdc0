import { MINUTE_MS } from "@webhook-inbox/contract/time";

import { beginSession, useSession } from "~/stores";

import signOutOnExpiry from "./signOutOnExpiry";

afterEach(() => jest.useRealTimers());

test("the app signs out just before its token ends, without the server", async () => {
  jest.useFakeTimers({ now: 0 });
  const token = `header.${btoa(JSON.stringify({ exp: 10 * 60 }))}.signature`;
  await beginSession({ token });
  const stop = signOutOnExpiry(token);

  await jest.advanceTimersByTimeAsync(8 * MINUTE_MS);
  expect(useSession.getState().token).toBe(token);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(useSession.getState()).toEqual({ token: null, lapsed: true });
  stop();
});
