import jwt from "@fastify/jwt";
import { SEND_MAX_BYTES } from "@webhook-inbox/contract/limits";
import { SECOND_MS } from "@webhook-inbox/contract/time";
import Fastify, { LogController } from "fastify";
import { inboxApp } from "./app.js";
import { UpgradeOnlyLive } from "./delivery/live/routes.js";
import { StartError } from "./platform/errors.js";
import { answerError } from "./platform/http/errorAnswers.js";
import { closeServices, openServices } from "./services.js";

// Shorter than the ten seconds after which container runtimes kill a process.
const SHUTDOWN_GRACE_MS = 5 * SECOND_MS;

const LISTEN_FAULTS = {
  EADDRINUSE: ({ port }) => `Port ${port} is taken. Set PORT to another one.`,
  EACCES: ({ port }) =>
    `Port ${port} needs more rights. Set PORT to one above 1023.`,
  EADDRNOTAVAIL: ({ host }) =>
    `HOST ${host} is not an address of this machine.`,
  ENOTFOUND: ({ host }) => `HOST ${host} is not a known name.`,
  EAI_AGAIN: ({ host }) => `HOST ${host} could not be looked up.`,
};

/** Listens, and gives the Fastify instance. Its jobs are not yet started. */
export async function startServer(config, standIns) {
  const app = Fastify({
    // Requests are never logged, because their addresses can hold keys.
    logger: {
      level: "warn",
      stream: process.stderr,
      serializers: {
        req: ({ method }) => ({ method }),
        // A database error's other fields can quote a whole row.
        err: ({ code, stack }) => ({ code, stack }),
      },
    },
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    frameworkErrors: answerError,
    // "$INBOX_URL/send" has two slashes when the variable ends in one.
    routerOptions: { ignoreDuplicateSlashes: true, maxParamLength: 1000 },
    http: {
      IncomingMessage: UpgradeOnlyLive,
      headersTimeout: 10 * SECOND_MS,
      connectionsCheckingInterval: SECOND_MS,
    },
    bodyLimit: SEND_MAX_BYTES,
    requestTimeout: 30 * SECOND_MS,
    // Drops a client that has stopped reading. The slowest check is quicker.
    connectionTimeout: 90 * SECOND_MS,
    trustProxy: config.trustProxy.length > 0 && config.trustProxy,
  });

  const services = await openServices({ ...config }, app.log, standIns);
  app.decorate("services", services);
  app.addHook("preClose", () => {
    setTimeout(
      () => app.server.closeAllConnections(),
      SHUTDOWN_GRACE_MS,
    ).unref();
    return services.jobs.stop();
  });
  app.addHook("onClose", () => closeServices(services));

  try {
    await app.register(jwt, { secret: services.secrets.tokenKey });
    services.jwt = app.jwt;
    await app.register(inboxApp);
    await app.listen({ host: config.host, port: config.port });
  } catch (cause) {
    await app.close();
    const fault = LISTEN_FAULTS[cause.code]?.(config);
    throw fault ? new StartError(fault, { cause }) : cause;
  }
  services.config.publicUrl ??= `http://localhost:${app.server.address().port}`;
  return app;
}
