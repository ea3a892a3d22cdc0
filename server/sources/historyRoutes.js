import {
  idParams,
  pageOf,
  pageQuery,
} from "@webhook-inbox/contract/schemas/common";
import * as schemas from "@webhook-inbox/contract/schemas/sources";
import { listActivity } from "./activity.js";
import { listFields } from "./fields.js";
import { previewRules } from "./preview.js";
import { findSource } from "./read.js";

/** What can be learnt from a source's recent requests. */
export async function historyRoutes(app) {
  const { services } = app;
  const sourceOf = ({ owner, params }) =>
    findSource(services.db, owner.id, params.id);

  app.get(
    "/sources/:id/activity",
    {
      schema: {
        summary: "List a source's recent requests",
        params: idParams,
        querystring: pageQuery(),
        response: { 200: pageOf(schemas.activity) },
      },
    },
    async (request) =>
      listActivity(services, (await sourceOf(request)).id, request.query),
  );

  app.get(
    "/sources/:id/fields",
    {
      schema: {
        summary: "List the fields of a source's latest sends, with examples",
        params: idParams,
        response: { 200: pageOf(schemas.ruleField) },
      },
    },
    async (request) => listFields(services, (await sourceOf(request)).id),
  );

  app.post(
    "/sources/:id/preview",
    {
      schema: {
        summary: "Try rules on a source's latest sends",
        params: idParams,
        body: schemas.previewRequest,
        response: { 200: schemas.preview },
      },
    },
    async (request) =>
      previewRules(services, await sourceOf(request), request.body.rules),
  );
}
