import { once } from "node:events";
import { EVENTS } from "@webhook-inbox/contract/events";
import WebSocket from "ws";

/** A connection to /live that has said nothing yet, until the test `t` ends. */
export async function openSocket(t, server) {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/live`);
  t.after(() => socket.terminate());
  const messages = [];
  const taken = new Map();
  socket.on("message", (bytes) => messages.push(JSON.parse(bytes)));
  const closed = new Promise((resolve) => socket.on("close", resolve));
  await once(socket, "open");

  const all = (type) =>
    messages.filter((message) => message.type === type).map(({ data }) => data);
  const send = (type, data) => socket.send(JSON.stringify({ type, data }));

  async function next(type) {
    const index = taken.get(type) ?? 0;
    taken.set(type, index + 1);
    while (all(type).length <= index) {
      const code = await Promise.race([once(socket, "message"), closed]);
      if (typeof code === "number")
        throw new Error(`The socket closed with ${code} before "${type}".`);
    }
    return all(type)[index];
  }

  function roundTrip() {
    send(EVENTS.ping);
    return next(EVENTS.pong);
  }

  return {
    socket,
    messages,
    send,
    /** Resolves to the close code. */
    closed,
    /** The data of every message of this type so far. */
    all,
    /** The data of the first message of this type that `next` has not yet given. */
    next,
    roundTrip,
    /** With a test server: waits until all that is due has come, and its acks are stored. */
    async settle() {
      await server.runJobs();
      await roundTrip();
      await roundTrip();
      await server.runJobs();
    },
    close() {
      socket.close();
      return closed;
    },
  };
}

/** An open app. With a `deviceToken` it gets alerts, and acknowledges them unless told not to. */
export async function connectLive(
  t,
  server,
  owner,
  { deviceToken, acks = true } = {},
) {
  const live = await openSocket(t, server);
  const alerts = [];
  live.socket.on("message", () => {
    const { type, data } = live.messages.at(-1);
    if (type !== EVENTS.alert) return;
    alerts.push(data);
    if (acks) live.send(EVENTS.ack, { id: data.id });
  });
  live.send(EVENTS.hello, { token: owner.token, deviceToken });
  await live.next(EVENTS.ready);
  return { ...live, alerts };
}

/** Registers a device as the app does on each start, and connects it. */
export async function connectDevice(
  t,
  server,
  owner,
  {
    kind = "phone",
    target = "Test phone",
    deviceToken = `${kind}-token`,
    acks,
  } = {},
) {
  const destination = await owner.post("/destinations", {
    kind,
    target,
    deviceToken,
  });
  return {
    ...(await connectLive(t, server, owner, { deviceToken, acks })),
    destination,
  };
}
