import { EVENTS, SIGNED_OUT_CLOSE_CODE } from "@webhook-inbox/contract/events";
import { SECOND_MS } from "@webhook-inbox/contract/time";
import { SIGN_IN_ENDED, ownerOfToken } from "../../accounts/signIns.js";
import { Refusal } from "../../platform/errors.js";
import { EVENTS_MISSED } from "../../platform/events.js";
import { createLink } from "./link.js";

export const HELLO_WITHIN_MS = 5 * SECOND_MS;
// Answers to alerts don't count. An app sends one ping in 20 seconds.
export const MESSAGES_PER_SECOND_MAX = 1000;
const CLOSE = { policy: 1008, fault: 1011, tryLater: 1013 };
const PUBLIC_EVENTS = new Set(Object.values(EVENTS));

function parseMessage(bytes) {
  try {
    const { type, data } = JSON.parse(bytes);
    return { type, data: data ?? {} };
  } catch {
    return null;
  }
}

const turnAway =
  ({ log }, socket) =>
  (error) => {
    if (error instanceof Refusal)
      return socket.close(SIGNED_OUT_CLOSE_CODE, error.message);
    log.error({ err: error }, "A socket could not be greeted");
    socket.close(CLOSE.fault);
  };

async function greet(services, roster, socket, link, { token, deviceToken }) {
  const { events, push } = services;
  const {
    id: userId,
    signInId,
    signInExpiresAt,
  } = await ownerOfToken(services, token);
  if (!link.isOpen()) return;
  const signOut = () => socket.close(SIGNED_OUT_CLOSE_CODE, "Signed out.");
  const leave = roster.join(userId, { signInExpiresAt, signOut });
  if (!leave) return socket.close(CLOSE.tryLater, "Too many connections.");

  const device = typeof deviceToken === "string" && { userId, deviceToken };

  async function catchUp() {
    await ownerOfToken(services, token);
    link.send(EVENTS.ready);
    if (device) push.wake(device);
  }

  const stopListening = events.subscribe(userId, ({ type, data }) => {
    if (PUBLIC_EVENTS.has(type)) link.send(type, data);
    else if (type === EVENTS_MISSED)
      catchUp().catch(turnAway(services, socket));
    else if (type === SIGN_IN_ENDED && (data.signInId ?? signInId) === signInId)
      signOut();
  });
  socket.on("close", leave).on("close", stopListening);
  // A sign-out between the first look and the listening would go unheard.
  await ownerOfToken(services, token);
  if (!link.isOpen()) return;

  link.send(EVENTS.ready);
  if (!device) return;
  push.register(device, link);
  socket.on("close", () => push.unregister(device, link));
}

/** Speaks the /live protocol on one socket, from its hello to its close. */
export function startSession(services, roster, socket) {
  const link = createLink(socket);
  const refuse = (reason) => socket.close(CLOSE.policy, reason);
  const helloTimer = setTimeout(refuse, HELLO_WITHIN_MS, "Say hello first.");
  socket.on("close", () => clearTimeout(helloTimer));
  let greeting = null;
  let pace = { second: 0, messages: 0 };

  function isFlooding() {
    const second = Math.floor(performance.now() / SECOND_MS);
    if (second !== pace.second) pace = { second, messages: 0 };
    return ++pace.messages > MESSAGES_PER_SECOND_MAX;
  }

  socket.on("message", (bytes) => {
    const message = parseMessage(bytes);
    if (message?.type === EVENTS.ack && link.acknowledge(message.data.id))
      return;
    if (isFlooding()) return socket.terminate();
    if (!message) return refuse("Messages must be JSON objects.");
    if (greeting) {
      if (message.type === EVENTS.ping)
        greeting.then(() => link.send(EVENTS.pong));
    } else if (message.type === EVENTS.hello) {
      clearTimeout(helloTimer);
      greeting = greet(services, roster, socket, link, message.data).catch(
        turnAway(services, socket),
      );
      services.jobs.track(greeting);
    } else {
      refuse("Say hello first.");
    }
  });
}
