import {
  idParams,
  pageOf,
  pageQuery,
} from "@webhook-inbox/contract/schemas/common";
import { digest } from "@webhook-inbox/contract/schemas/notifications";
import { SECOND_MS } from "@webhook-inbox/contract/time";
import { listDigests, readDigest } from "./read.js";
import { releaseDue } from "./release.js";

export async function digestRoutes(app) {
  const { services } = app;
  services.jobs.add("release held cards", SECOND_MS, () =>
    releaseDue(services),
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
