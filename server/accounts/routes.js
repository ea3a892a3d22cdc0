import {
  codeAnswer,
  codeRequest,
  signIn,
  user,
} from "@webhook-inbox/contract/schemas/accounts";
import { noContent, text } from "@webhook-inbox/contract/schemas/common";
import { settings, timeZones } from "@webhook-inbox/contract/schemas/settings";
import { HOUR_MS } from "@webhook-inbox/contract/time";
import { presentUser } from "../plans/entitlement.js";
import { forgetOldCodes } from "./codes.js";
import { saveSettings, settingsOf } from "./settings.js";
import { SIGN_IN_DOOR, forgetOldSignIns } from "./signIns.js";
import { listTimeZones } from "./timeZones.js";

// Only the form asks for six digits. Here any other code is a wrong one: 401.
const anyCodeAnswer = {
  ...codeAnswer,
  properties: { ...codeAnswer.properties, code: { ...text, maxLength: 100 } },
};

export async function accountRoutes(app) {
  const { services } = app;
  const { sendSignInCode, signInWithCode } = services.emailSignIn;
  services.jobs.add("forget old codes", HOUR_MS, () =>
    forgetOldCodes(services),
  );
  services.jobs.add("forget old sign-ins", HOUR_MS, () =>
    forgetOldSignIns(services),
  );

  app.post(
    "/auth/code",
    {
      config: SIGN_IN_DOOR,
      schema: {
        summary: "Send a sign-in code",
        body: codeRequest,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await sendSignInCode(services, request.body.email);
      reply.code(204);
    },
  );

  app.post(
    "/auth/verify",
    {
      config: SIGN_IN_DOOR,
      schema: {
        summary: "Sign in with a code",
        body: anyCodeAnswer,
        response: { 200: signIn },
      },
    },
    (request) => signInWithCode(services, request.body),
  );

  app.get(
    "/me",
    { schema: { summary: "Read the account", response: { 200: user } } },
    (request) => presentUser(request.owner, services.clock.now()),
  );

  app.get(
    "/settings",
    { schema: { summary: "Read the settings", response: { 200: settings } } },
    (request) => settingsOf(request.owner),
  );

  app.get(
    "/time-zones",
    {
      schema: { summary: "List the time zones", response: { 200: timeZones } },
    },
    () => ({ items: listTimeZones(services.clock.now()) }),
  );

  app.put(
    "/settings",
    {
      schema: {
        summary: "Change the settings",
        body: settings,
        response: { 200: settings },
      },
    },
    async ({ owner, body }) =>
      settingsOf(await saveSettings(services, owner.id, body)),
  );
}
