import {
  idParams,
  pageOf,
  pageQuery,
} from "@webhook-inbox/contract/schemas/common";
import { digest } from "@webhook-inbox/contract/schemas/notifications";
import {
  quietRequest,
  quietStatus,
} from "@webhook-inbox/contract/schemas/settings";
import { MINUTE_MS, SECOND_MS } from "@webhook-inbox/contract/time";
import {
  changeQuiet,
  quietStateOf,
  settingsOf,
} from "../../accounts/settings.js";
import { toIso } from "../../platform/clock.js";
import { nextMorning } from "../../policy/quiet.js";
import { countUnread } from "../notifications.js";
import { listDigests, readDigest } from "./read.js";
import { releaseDue, releaseNow } from "./release.js";

export async function digestRoutes(app) {
  const { services } = app;
  const { clock } = services;
  services.jobs.add("release held cards", SECOND_MS, () =>
    releaseDue(services),
  );

  async function statusOf(user) {
    const { active, until, next } = quietStateOf(user, clock.now());
    return {
      active,
      until: toIso(until),
      next: next && { start: toIso(next.start), end: toIso(next.end) },
      morning: toIso(nextMorning(settingsOf(user), clock.now())),
      held: await countUnread(services, user.id, "held"),
    };
  }
  const response = { 200: quietStatus };

  app.get(
    "/quiet",
    { schema: { summary: "Read whether it is quiet now", response } },
    ({ owner }) => statusOf(owner),
  );

  app.post(
    "/quiet/start",
    {
      schema: { summary: "Be quiet for a while", body: quietRequest, response },
    },
    async ({ owner, body }) => {
      const quietUntil = clock.now() + body.minutes * MINUTE_MS;
      return statusOf(
        await changeQuiet(services, owner.id, () => ({ quietUntil })),
      );
    },
  );

  app.post(
    "/quiet/end",
    { schema: { summary: "End the present quiet period", response } },
    async ({ owner }) => {
      const awake = await changeQuiet(services, owner.id, (user) => ({
        quietUntil: null,
        awakeUntil: Math.max(
          user.awakeUntil,
          quietStateOf(user, clock.now()).until,
        ),
      }));
      await releaseNow(services, owner.id);
      return statusOf(awake);
    },
  );

  app.post(
    "/quiet/release",
    { schema: { summary: "Release what is held and stay quiet", response } },
    async ({ owner }) => {
      await releaseNow(services, owner.id);
      return statusOf(owner);
    },
  );

  app.get(
    "/digests",
    {
      schema: {
        summary: "List digests",
        querystring: pageQuery(),
        response: { 200: pageOf(digest) },
      },
    },
    ({ owner, query }) => listDigests(services, owner.id, query),
  );

  app.get(
    "/digests/:id",
    {
      schema: {
        summary: "Read a digest",
        params: idParams,
        response: { 200: digest },
      },
    },
    ({ owner, params }) => readDigest(services, owner.id, params.id),
  );
}
