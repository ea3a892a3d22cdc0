import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import {
  errorAnswer,
  flag,
  output,
  text,
} from "@webhook-inbox/contract/schemas/common";
import { SECOND_MS } from "@webhook-inbox/contract/time";
import { passkeyRoutes } from "./accounts/passkeys/routes.js";
import { accountRoutes } from "./accounts/routes.js";
import { ownerOfToken } from "./accounts/signIns.js";
import { deliveryRoutes } from "./delivery/routes.js";
import { digestRoutes } from "./inbox/digests/routes.js";
import { quietRoutes } from "./inbox/quiet/routes.js";
import { inboxRoutes } from "./inbox/routes.js";
import { intakeRoutes } from "./intake/routes.js";
import { planRoutes } from "./plans/routes.js";
import { orTimeOut } from "./platform/database/outage.js";
import { refusal } from "./platform/errors.js";
import { bearerOf } from "./platform/http/bearer.js";
import { answerError } from "./platform/http/errorAnswers.js";
import { acceptJsonBodies } from "./platform/http/jsonBodies.js";
import { isDirectlyLocal } from "./platform/http/local.js";
import {
  createValidatorCompiler,
  schemaRefusal,
} from "./platform/http/validation.js";
import { webApp } from "./platform/http/webApp.js";
import { acceptWholeAnswers } from "./platform/http/wholeAnswers.js";
import { VERSION } from "./platform/version.js";
import { sourceRoutes } from "./sources/routes.js";
import { watchRoutes } from "./watches/routes.js";
import { workflowRoutes } from "./workflows/routes.js";

const OWNER_FEATURES = [
  accountRoutes,
  passkeyRoutes,
  planRoutes,
  sourceRoutes,
  inboxRoutes,
  digestRoutes,
  quietRoutes,
  watchRoutes,
  workflowRoutes,
  deliveryRoutes,
];

/** Every route in here needs a sign-in, unless its config says `public`. */
async function ownerApi(app) {
  acceptJsonBodies(app);
  acceptWholeAnswers(app);
  app.decorateRequest("owner", null);
  app.addHook("onRoute", (route) => {
    route.schema = {
      security: route.config?.public ? [] : [{ ownerToken: [] }],
      ...route.schema,
      response: { "4xx": errorAnswer, ...route.schema?.response },
    };
  });
  app.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
    if (!request.routeOptions.config.public)
      request.owner = await ownerOfToken(app.services, bearerOf(request));
  });
  if (app.services.config.rateLimits) {
    await app.register(rateLimit, {
      global: false,
      errorResponseBuilder: (request, { ttl }) =>
        refusal("rate_limited", {
          retryAfterSeconds: Math.ceil(ttl / SECOND_MS),
        }),
    });
  }
  for (const feature of OWNER_FEATURES) await app.register(feature);
}

/** Anyone can sign in to the demo, so only this machine may reach it. */
async function refuseVisitors(request) {
  if (!isDirectlyLocal(request))
    throw refusal("forbidden", {
      message: "The demo answers only on localhost, and not through a proxy.",
    });
}

/** The whole HTTP interface, on an instance that is decorated with `services`. */
export async function inboxApp(app) {
  const { db, mailer, config } = app.services;
  app.setValidatorCompiler(createValidatorCompiler());
  app.setSchemaErrorFormatter(schemaRefusal);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) =>
    answerError(refusal("not_found"), request, reply),
  );
  if (config.demo) app.addHook("onRequest", refuseVisitors);

  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Webhook Notification Inbox", version: VERSION },
      components: {
        securitySchemes: {
          sourceKey: { type: "http", scheme: "bearer" },
          ownerToken: { type: "http", scheme: "bearer", bearerFormat: "JWT" },
        },
      },
    },
  });
  await app.register(intakeRoutes);
  await app.register(ownerApi);
  await app.register(webApp, { prefix: "/app" });

  const unlisted = { schema: { hide: true } };
  for (const path of ["/", "/app"])
    app.get(path, unlisted, (request, reply) => reply.redirect("/app/"));
  app.get("/openapi.json", unlisted, () => app.swagger());
  app.get(
    "/health",
    {
      schema: {
        summary: "Check that the server is ready",
        response: { 200: output({ status: text, mail: flag, demo: flag }) },
      },
    },
    async () => {
      await orTimeOut(db.raw("select 1"));
      return { status: "ok", mail: mailer !== null, demo: config.demo };
    },
  );
}
