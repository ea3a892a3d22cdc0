import assert from "node:assert/strict";
import { once } from "node:events";
import { readdir, stat } from "node:fs/promises";
import { connect } from "node:net";
import { join } from "node:path";
import { describe, it } from "node:test";
import { createInstallation, samePortAs } from "../support/installation.js";

const ON_SQLITE = { DATABASE_URL: "", SECRET_KEY: "" };

function assertRefused({ status, stderr }, reason) {
  assert.equal(status, 1);
  assert.match(stderr, reason);
  assert.match(stderr, /^.+\n$/, "one line");
}

describe("the command", { concurrency: 3 }, () => {
  it("explains itself, and names a wrong use", async (t) => {
    const { run } = await createInstallation(t);

    assert.match((await run(["--help"])).stdout, /backup DIR[^]*SMTP_URL/);
    assert.match((await run(["--version"])).stdout, /^\d+\.\d+\.\d+\n$/);
    assertRefused(await run(["--port=1"]), /Unknown option '--port'/);
    assertRefused(await run(["restore"]), /no command "restore"/);
    assertRefused(await run(["plan", "a@b.c"]), /takes EMAIL and PLAN/);
  });

  it("gives one line for a taken port, a bad setting or another secret", async (t) => {
    const { start, run } = await createInstallation(t);
    const server = await start();

    assertRefused(await run([], samePortAs(server)), /Port \d+ is taken/);
    assertRefused(await run([], { PORT: "eighty" }), /PORT must be/);
    assertRefused(
      await run([], { SECRET_KEY: "not the one it was made with" }),
      /made with another secret/,
    );
  });

  it("stops cleanly, even with a client in mid-request, and keeps its cards", async (t) => {
    const { start } = await createInstallation(t);
    const server = await start();
    const owner = await server.signIn();
    const source = await owner.addSource();
    const stalled = connect(samePortAs(server).PORT, "127.0.0.1").resume();
    const dropped = once(stalled, "close");
    stalled.write(
      `POST /send?key=${source.key} HTTP/1.1\r\nHost: x\r\nContent-Length: 9\r\n\r\nhalf`,
    );
    await source.send({ title: "Build done" });

    assert.equal(await server.stop("SIGINT"), 0);
    await dropped;
    await start(samePortAs(server));

    assert.equal((await source.send({ title: "Build done" })).count, 2);
    assert.equal((await owner.cards()).length, 1);
  });

  it("turns away a client that never finishes its headers", async (t) => {
    const server = await (await createInstallation(t)).start();
    const slow = connect(samePortAs(server).PORT, "127.0.0.1");
    slow.write("POST /send HTTP/1.1\r\nHost: x\r\n");

    const [answer] = await once(slow, "data");

    assert.match(String(answer), /^HTTP\/1.1 408/);
  });

  it("grants a plan that a running server honours at once", async (t) => {
    const { start, run } = await createInstallation(t, { BILLING: "off" });
    const owner = await (await start()).signIn();
    const source = await owner.addSource();
    for (let n = 0; n < 10; n += 1) await source.send({ title: `Send ${n}` });
    assert.equal((await source.trySend({ title: "More" })).status, 402);

    const { stdout } = await run(["plan", " Owner@Example.org", "Send"]);

    assert.equal(stdout, "owner@example.org now has the send plan.\n");
    assert.equal((await source.trySend({ title: "More" })).status, 200);
    assertRefused(await run(["plan", "x@example.org", "send"]), /no account/);
    assertRefused(await run(["plan", owner.user.email, "gold"]), /PLAN must/);
  });

  it("backs up a running server, and the copy serves the same account", async (t) => {
    const { start, run, env } = await createInstallation(t, ON_SQLITE);
    const server = await start();
    const owner = await server.signIn();
    const source = await owner.addSource();
    await source.send({ title: "Before the backup" });
    const copy = join(env.DATA_DIR, "it's a copy?");

    assert.equal((await run(["backup", copy])).status, 0);
    await source.send({ title: "After the backup" });
    assertRefused(await run(["backup", copy]), /exists already/);
    assert.deepEqual(await readdir(copy), ["inbox.sqlite", "secret.key"]);
    assert.equal((await stat(join(copy, "inbox.sqlite"))).mode & 0o077, 0);
    await server.stop();
    await start({ ...samePortAs(server), DATA_DIR: copy });

    // Activity is sealed, so its titles show that the secret came along.
    const activity = await owner.all(`/sources/${source.id}/activity`);
    for (const items of [activity, await owner.cards()])
      assert.deepEqual(
        items.map(({ title }) => title),
        ["Before the backup"],
      );
    assert.equal((await source.send({ title: "Before the backup" })).count, 2);
  });

  it("starts no new installation for a backup or a plan", async (t) => {
    const { run, env } = await createInstallation(t, ON_SQLITE);

    assertRefused(await run(["backup", env.DATA_DIR]), /no database in/);
    assertRefused(await run(["plan", "a@b.c", "send"]), /no database in/);
    assert.deepEqual(await readdir(env.DATA_DIR), []);
  });
});
