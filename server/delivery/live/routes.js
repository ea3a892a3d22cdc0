import { IncomingMessage } from "node:http";
import websocket from "@fastify/websocket";
import { SECOND_MS } from "@webhook-inbox/contract/time";
import { createRoster } from "./roster.js";
import { startSession } from "./session.js";

const PATH = "/live";
// A hello with its two tokens is the longest thing that an app says.
const MESSAGE_MAX_BYTES = 4096;

/**
 * The HTTP server's class of requests. Once anything listens for upgrades, Node
 * drops the body of each request that offers one, and Java's client and
 * `curl --http2` offer HTTP/2 with every send. So only /live may upgrade.
 */
export class UpgradeOnlyLive extends IncomingMessage {
  get upgrade() {
    return (
      this.offersUpgrade &&
      this.method === "GET" &&
      this.url.split("?")[0] === PATH
    );
  }

  set upgrade(isOffered) {
    this.offersUpgrade = isOffered;
  }
}

export async function liveRoutes(app) {
  const { services } = app;
  const roster = createRoster(services);
  services.jobs.add(
    "close expired sockets",
    5 * SECOND_MS,
    roster.signOutExpired,
  );

  await app.register(websocket, {
    options: { maxPayload: MESSAGE_MAX_BYTES, closeTimeout: SECOND_MS },
    // A broken frame is the client's fault, and ws has already begun to close.
    errorHandler() {},
  });
  // The token comes in the first message, so that it is never in an address.
  app.get(PATH, { websocket: true, config: { public: true } }, (socket) =>
    startSession(services, roster, socket),
  );
}
