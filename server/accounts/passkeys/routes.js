import { signIn } from "@webhook-inbox/contract/schemas/accounts";
import {
  idParams,
  noContent,
  pageOf,
  pageQuery,
} from "@webhook-inbox/contract/schemas/common";
import * as schemas from "@webhook-inbox/contract/schemas/passkeys";
import { HOUR_MS } from "@webhook-inbox/contract/time";
import { readPage } from "../../platform/database/pages.js";
import { SIGN_IN_DOOR } from "../signIns.js";
import { forgetOldChallenges } from "./challenges.js";
import {
  addPasskey,
  beginAdding,
  presentPasskey,
  removePasskey,
} from "./manage.js";
import { beginPasskeySignIn, signInWithPasskey } from "./signIn.js";

export async function passkeyRoutes(app) {
  const { services } = app;
  services.jobs.add("forget old challenges", HOUR_MS, () =>
    forgetOldChallenges(services),
  );

  app.post(
    "/auth/passkey/options",
    {
      config: SIGN_IN_DOOR,
      schema: {
        summary: "Begin signing in with a passkey",
        response: { 200: schemas.options },
      },
    },
    () => beginPasskeySignIn(services),
  );

  app.post(
    "/auth/passkey/verify",
    {
      config: SIGN_IN_DOOR,
      schema: {
        summary: "Sign in with a passkey",
        body: schemas.credential,
        response: { 200: signIn },
      },
    },
    ({ body }) => signInWithPasskey(services, body),
  );

  app.get(
    "/passkeys",
    {
      schema: {
        summary: "List passkeys",
        querystring: pageQuery(),
        response: { 200: pageOf(schemas.passkey) },
      },
    },
    ({ owner, query }) =>
      readPage(
        services.db("passkeys").where({ userId: owner.id }),
        query,
        presentPasskey,
      ),
  );

  app.post(
    "/passkeys/options",
    {
      config: { rateLimit: SIGN_IN_DOOR.rateLimit },
      schema: {
        summary: "Begin adding a passkey",
        response: { 200: schemas.options },
      },
    },
    ({ owner }) => beginAdding(services, owner),
  );

  app.post(
    "/passkeys",
    {
      schema: {
        summary: "Add a passkey",
        body: schemas.newPasskey,
        response: { 200: schemas.passkey },
      },
    },
    ({ owner, body }) => addPasskey(services, owner.id, body),
  );

  app.delete(
    "/passkeys/:id",
    {
      schema: {
        summary: "Remove a passkey",
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ owner, params }, reply) => {
      await removePasskey(services, owner.id, params.id);
      reply.code(204);
    },
  );
}
