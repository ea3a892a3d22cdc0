import {
  loudSenders,
  quietRequest,
  quietStatus,
} from "@webhook-inbox/contract/schemas/settings";
import { releaseNow } from "../digests/release.js";
import { listLoudSenders } from "./loudSenders.js";
import { endQuiet, readQuietStatus, startQuiet } from "./status.js";

export async function quietRoutes(app) {
  const { services } = app;
  const response = { 200: quietStatus };

  app.get(
    "/quiet",
    { schema: { summary: "Read whether it is quiet now", response } },
    ({ owner }) => readQuietStatus(services, owner),
  );

  app.get(
    "/quiet/senders",
    {
      schema: {
        summary: "List the senders that can break through quiet hours",
        response: { 200: loudSenders },
      },
    },
    ({ owner }) => listLoudSenders(services, owner.id),
  );

  app.post(
    "/quiet/start",
    {
      schema: { summary: "Be quiet for a while", body: quietRequest, response },
    },
    async ({ owner, body }) =>
      readQuietStatus(services, await startQuiet(services, owner.id, body)),
  );

  app.post(
    "/quiet/end",
    { schema: { summary: "End the present quiet period", response } },
    async ({ owner }) => {
      const awake = await endQuiet(services, owner.id);
      await releaseNow(services, owner.id);
      return readQuietStatus(services, awake);
    },
  );

  app.post(
    "/quiet/release",
    { schema: { summary: "Release what is held and stay quiet", response } },
    async ({ owner }) => {
      await releaseNow(services, owner.id);
      return readQuietStatus(services, owner);
    },
  );
}
