import {
  idParams,
  noContent,
  pageOf,
  pageQuery,
} from "@webhook-inbox/contract/schemas/common";
import * as schemas from "@webhook-inbox/contract/schemas/sources";
import { HOUR_MS } from "@webhook-inbox/contract/time";
import { schemaRefusal } from "../platform/http/validation.js";
import { forgetOldAnswers } from "./answers.js";
import { historyRoutes } from "./historyRoutes.js";
import {
  createSource,
  deleteSource,
  editSource,
  revokeSource,
  rotateSource,
} from "./manage.js";
import { listSources, readSource } from "./read.js";

function refusalNamingRule(issues) {
  const refused = schemaRefusal(issues);
  const index = /^rules\[(\d+)\]/.exec(refused.field)?.[1];
  if (index) refused.message = `Rule ${Number(index) + 1}: ${refused.message}`;
  return refused;
}

export async function sourceRoutes(app) {
  const { services } = app;
  services.jobs.add("forget old answers", HOUR_MS, () =>
    forgetOldAnswers(services),
  );
  app.setSchemaErrorFormatter(refusalNamingRule);

  app.get(
    "/sources",
    {
      schema: {
        summary: "List sources",
        querystring: pageQuery(),
        response: { 200: pageOf(schemas.source) },
      },
    },
    ({ owner, query }) => listSources(services, owner.id, query),
  );

  app.post(
    "/sources",
    {
      schema: {
        summary: "Create a source and show its key once",
        body: schemas.newSource,
        response: { 200: schemas.sourceWithKey },
      },
    },
    ({ owner, body }) => createSource(services, owner.id, body),
  );

  app.get(
    "/sources/:id",
    {
      schema: {
        summary: "Read a source",
        params: idParams,
        response: { 200: schemas.source },
      },
    },
    ({ owner, params }) => readSource(services, owner.id, params.id),
  );

  app.patch(
    "/sources/:id",
    {
      schema: {
        summary: "Change a source",
        params: idParams,
        body: schemas.sourceChange,
        response: { 200: schemas.source },
      },
    },
    ({ owner, params, body }) =>
      editSource(services, owner.id, params.id, body),
  );

  app.delete(
    "/sources/:id",
    {
      schema: {
        summary: "Delete a source and keep its cards",
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ owner, params }, reply) => {
      await deleteSource(services, owner.id, params.id);
      reply.code(204);
    },
  );

  app.post(
    "/sources/:id/rotate",
    {
      schema: {
        summary: "Replace a source's key",
        params: idParams,
        body: schemas.rotation,
        response: { 200: schemas.sourceWithKey },
      },
    },
    ({ owner, params, body }) =>
      rotateSource(services, owner.id, params.id, body.graceMinutes),
  );

  app.post(
    "/sources/:id/revoke",
    {
      schema: {
        summary: "End a source's keys",
        params: idParams,
        response: { 200: schemas.source },
      },
    },
    ({ owner, params }) => revokeSource(services, owner.id, params.id),
  );

  app.register(historyRoutes);
}
