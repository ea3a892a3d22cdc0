import { setImmediate as nextTurn } from "node:timers/promises";
import { readConfig } from "../config.js";
import { startServer } from "../server.js";
import { createClient, signIn } from "./client.js";
import { createStorage } from "./storage.js";

/**
 * The real server on a free loopback port, until the test `t` ends. Its clock
 * stands still and its jobs have no timers: `advance` and `moveTo` move the one
 * and run the others.
 */
export async function startTestServer(
  t,
  { env, now = "2027-01-06T12:00:00Z", standIns } = {},
) {
  const storage = await createStorage();
  const printed = [];
  let time = new Date(now).getTime();
  const clock = { now: () => time };

  const start = (port) =>
    startServer(
      readConfig({
        ...storage.env,
        PORT: String(port),
        ALLOW_PRIVATE_TARGETS: "127.0.0.1",
        ...env,
      }),
      {
        clock,
        print: (line) => printed.push(line),
        ...standIns,
      },
    );
  let app = await start(0);
  const { port } = app.server.address();
  const url = `http://localhost:${port}`;
  t.after(async () => {
    await app.close();
    await storage.remove();
  });

  const server = {
    ...createClient(url),
    url,
    clock,
    printed,
    get services() {
      return app.services;
    },

    runJobs: () => app.services.jobs.runDue(),
    advance: (ms) => server.moveTo(time + ms),
    async moveTo(instant) {
      server.setClock(instant);
      await server.runJobs();
    },
    setClock(instant) {
      time = new Date(instant).getTime();
    },

    stop: () => app.close(),
    /** Also starts a server that was stopped. Data and port stay the same. */
    async restart() {
      await app.close();
      // Lets fetch notice that its kept-alive connections have closed.
      await nextTurn();
      app = await start(port);
      await nextTurn();
    },

    lastCode: (email) =>
      printed.findLast((line) => line.includes(` ${email}:`)).slice(-6),

    signIn: (options) => signIn(url, server.lastCode, options),
  };
  return server;
}

/** The usual start of a test: a server, an owner on the Watch plan and a source. */
export async function startWithSource(t, sourceFields, options) {
  const server = await startTestServer(t, options);
  const owner = await server.signIn({ plan: "watch" });
  return { server, owner, source: await owner.addSource(sourceFields) };
}
