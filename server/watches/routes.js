import {
  idParams,
  noContent,
  pageOf,
  pageQuery,
} from "@webhook-inbox/contract/schemas/common";
import * as schemas from "@webhook-inbox/contract/schemas/watches";
import { MINUTE_MS, SECOND_MS } from "@webhook-inbox/contract/time";
import { readPage } from "../platform/database/pages.js";
import { usageOf } from "./allowance.js";
import { createChecker } from "./checks/checker.js";
import { listChecks } from "./checks/history.js";
import { createDraft, forgetOldDrafts } from "./drafts.js";
import { editWatch } from "./edit.js";
import { addIgnore, removeIgnore } from "./ignores.js";
import {
  checkNow,
  confirmWatch,
  deleteWatch,
  pauseWatch,
  resumeWatch,
  takeBaseline,
} from "./lifecycle.js";
import { followPlan, followPlans } from "./plans.js";
import { presentWatch } from "./present.js";
import { findWatch } from "./rows.js";
import { scheduleChecks } from "./schedule/due.js";

// These routes make the server fetch, so no account may call them without end.
const FETCHES = {
  rateLimit: {
    max: 120,
    timeWindow: MINUTE_MS,
    keyGenerator: ({ owner }) => owner.id,
  },
};

export async function watchRoutes(app) {
  const { services } = app;
  const { db, clock, jobs } = services;
  const check = createChecker(services);
  scheduleChecks(services, check);
  jobs.add("follow plans", 2 * SECOND_MS, () => followPlans(services));
  jobs.add("forget old drafts", MINUTE_MS, () => forgetOldDrafts(services));
  // An owner sees the effect of a purchase without waiting for the job.
  app.addHook("preHandler", ({ owner }) => followPlan(services, owner));

  /** A route under one watch that answers with the row that `act` gives. */
  function watchRoute(method, path, { config, ...schema }, act) {
    app.route({
      method,
      url: `/watches/:id${path}`,
      config,
      schema: { params: idParams, ...schema, response: { 200: schemas.watch } },
      async handler(request) {
        const { owner, params } = request;
        const watch = await act(owner.id, params.id, request);
        return presentWatch(watch, owner, clock.now());
      },
    });
  }
  const withBaseline = (change) => async (userId, id, request) =>
    takeBaseline(
      services,
      check,
      await change(services, userId, id, request.body),
    );

  app.get(
    "/watches",
    {
      schema: {
        summary: "List watches, drafts included",
        querystring: pageQuery(),
        response: { 200: pageOf(schemas.watch) },
      },
    },
    ({ owner, query }) =>
      readPage(db("watches").where({ userId: owner.id }), query, (watch) =>
        presentWatch(watch, owner, clock.now()),
      ),
  );

  app.post(
    "/watches",
    {
      config: FETCHES,
      schema: {
        summary: "Read a sentence and its target into a draft",
        body: schemas.newWatch,
        response: { 200: schemas.watch },
      },
    },
    ({ owner, body }) => createDraft(services, owner, body),
  );

  app.get(
    "/watches/usage",
    {
      schema: {
        summary: "Count watches against the plan's limit",
        response: { 200: schemas.usage },
      },
    },
    ({ owner }) => usageOf(db, owner, clock.now()),
  );

  watchRoute("GET", "", { summary: "Read a watch" }, (userId, id) =>
    findWatch(db, userId, id),
  );
  watchRoute(
    "PATCH",
    "",
    { summary: "Change a watch", body: schemas.watchChange, config: FETCHES },
    withBaseline(editWatch),
  );
  watchRoute(
    "POST",
    "/confirm",
    {
      summary: "Start a draft and take its baseline",
      body: schemas.confirmation,
    },
    withBaseline(confirmWatch),
  );
  watchRoute("POST", "/pause", { summary: "Pause a watch" }, (userId, id) =>
    pauseWatch(services, userId, id),
  );
  watchRoute("POST", "/resume", { summary: "Resume a watch" }, (userId, id) =>
    resumeWatch(services, userId, id),
  );
  watchRoute(
    "POST",
    "/ignores",
    { summary: "Ignore changes like one check's", body: schemas.newIgnore },
    (userId, id, { body }) => addIgnore(services, userId, id, body.checkId),
  );
  watchRoute(
    "DELETE",
    "/ignores/:ignoreId",
    { summary: "Stop ignoring a kind of change", params: schemas.ignoreParams },
    (userId, id, { params }) =>
      removeIgnore(services, userId, id, params.ignoreId),
  );

  app.delete(
    "/watches/:id",
    {
      schema: {
        summary: "Delete a watch or discard a draft, and keep its cards",
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ owner, params }, reply) => {
      await deleteWatch(services, owner.id, params.id);
      reply.code(204);
    },
  );

  app.post(
    "/watches/:id/check",
    {
      config: FETCHES,
      schema: {
        summary: "Check a watch now",
        params: idParams,
        response: { 200: schemas.check },
      },
    },
    ({ owner, params }) => checkNow(services, check, owner, params.id),
  );

  app.get(
    "/watches/:id/checks",
    {
      schema: {
        summary: "List a watch's checks",
        params: idParams,
        querystring: schemas.checksQuery,
        response: { 200: pageOf(schemas.check) },
      },
    },
    async ({ owner, params, query }) => {
      const watch = await findWatch(db, owner.id, params.id);
      return listChecks(db, watch.id, query);
    },
  );
}
