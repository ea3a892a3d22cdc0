import assert from "node:assert/strict";
import { test } from "node:test";
import { CHECKS_KEPT } from "@webhook-inbox/contract/limits";
import { DAY_MS } from "@webhook-inbox/contract/time";
import { newId } from "../../platform/ids.js";
import { addWatch, pageWith, startWithSite } from "../../testing/watches.js";
import { CHECKS_BETWEEN_TRIMS } from "./history.js";

const loans = (weeks, more = "") =>
  pageWith(`<p>Loans last ${weeks} weeks.</p><h2>Visit</h2>${more}`);

/** Answers 304 to a request that has the tag. */
const tagged = (etag, body) => (request) =>
  request.headers["if-none-match"] === etag
    ? { status: 304 }
    : { headers: { etag }, body };

test("a page's checks", async (t) => {
  const { server, site, owner } = await startWithSite(t);
  const examine = t.mock.method(server.services.reader, "examine");

  async function watchPage(first) {
    const watch = await addWatch(owner, `${site.serve("/", first)} changes`);
    return {
      ...watch,
      cards: () => owner.cards(`?watchId=${watch.id}`),
      checkWith(...answers) {
        site.serve("/", ...answers);
        return watch.check();
      },
    };
  }

  await t.test("parse neither a 304 nor the same bytes", async () => {
    const watch = await watchPage(tagged('"a"', loans("three")));
    examine.mock.resetCalls();
    const notModified = await watch.check();
    assert.equal(site.requests.at(-1).headers["if-none-match"], '"a"');
    const same = await watch.checkWith(loans("three"));
    assert.deepEqual(
      [notModified.value, same.value],
      [watch.lastValue, watch.lastValue],
    );
    assert.equal(examine.mock.callCount(), 0);
  });

  await t.test(
    "keep no ETag from an answer that could not be read",
    async () => {
      const watch = await watchPage(tagged('"a"', loans("three")));
      assert.ok((await watch.checkWith(tagged('"b"', ""))).error);
      assert.ok((await watch.checkWith(tagged('"b"', loans("four")))).changed);
    },
  );

  await t.test("trust an ETag for a day at most", async () => {
    const watch = await watchPage(tagged('"a"', loans("three")));
    server.setClock(server.clock.now() + DAY_MS + 1);
    assert.ok((await watch.checkWith(tagged('"a"', loans("four")))).changed);
  });

  await t.test("trust no 304 from where a new redirect leads", async () => {
    const watch = await watchPage(tagged('"a"', loans("three")));
    const location = site.serve("/new", tagged('"a"', loans("four")));
    assert.ok(
      (await watch.checkWith({ status: 302, headers: { location } })).changed,
    );
  });

  await t.test(
    "use Last-Modified unless it names the present second",
    async () => {
      const date = "Wed, 06 Jan 2027 12:00:00 GMT";
      const earlier = "Wed, 06 Jan 2027 11:00:00 GMT";
      for (const [modified, asked] of [[earlier, earlier], [date]]) {
        const headers = { date, "last-modified": modified };
        await (await watchPage({ headers, body: loans("three") })).check();
        assert.equal(site.requests.at(-1).headers["if-modified-since"], asked);
      }
    },
  );

  await t.test("never take a wall or an error page for a change", async () => {
    const watch = await watchPage(loans("three"));
    for (const status of [403, 502]) {
      const failed = await watch.checkWith({ status, body: loans("no") });
      assert.deepEqual([failed.value, failed.changed], [null, false]);
      assert.equal(
        (await watch.checkWith(`${loans("three")} `)).changed,
        false,
      );
    }
    assert.deepEqual(await watch.cards(), []);
  });

  await t.test("tell of three errors in a row once, and go on", async () => {
    const watch = await watchPage(loans("three"));
    const states = [];
    for (let count = 0; count < 5; count += 1) {
      await watch.checkWith({ status: 404 });
      states.push((await watch.read()).state);
    }
    assert.equal(states.join(" "), "active active erroring erroring erroring");
    const [notice, ...others] = await watch.cards();
    assert.match(notice.body, /404/);
    assert.deepEqual(others, []);

    assert.ok((await watch.checkWith(loans("four"))).changed);
    const { state, consecutiveErrors, lastError } = await watch.read();
    assert.deepEqual(
      [state, consecutiveErrors, lastError],
      ["active", 0, null],
    );
  });

  await t.test("forget a change that only one read showed", async () => {
    const watch = await watchPage(loans("three"));
    for (let count = 0; count < 2; count += 1) {
      const glitch = await watch.checkWith(loans("zero"), loans("three"));
      assert.match(glitch.note, /only one of two reads/);
      await watch.check();
    }
    assert.deepEqual(await watch.cards(), []);
  });

  await t.test(
    "report a doubted change that the next check shows",
    async () => {
      const watch = await watchPage(tagged('"a"', loans("three")));
      const [before, after] = [
        tagged('"a"', loans("three")),
        tagged('"b"', loans("four")),
      ];
      assert.equal((await watch.checkWith(after, before)).changed, false);
      assert.equal((await watch.checkWith(after, before)).changed, true);
    },
  );

  await t.test(
    "report what both reads show, and the rest next time",
    async () => {
      const watch = await watchPage(loans("three"));
      const added = ({ diff }) =>
        diff.filter(({ op }) => op === "added").map(({ text }) => text.trim());
      const both = loans("four", "<p>Closed on Mondays.</p>");
      assert.deepEqual(added(await watch.checkWith(loans("four"), both)), [
        "four",
      ]);
      assert.deepEqual(added(await watch.check()), ["Closed on Mondays."]);
    },
  );

  await t.test("retake a baseline of an older version silently", async () => {
    const watch = await watchPage(loans("three"));
    await server.services
      .db("baselines")
      .where({ watchId: watch.id })
      .update({ baseline: JSON.stringify({ version: 0, value: "old" }) });
    assert.equal((await watch.checkWith(loans("four"))).baseline, true);
    assert.deepEqual(await watch.cards(), []);
  });

  await t.test(
    "keep the baseline when the card cannot be stored",
    async (t) => {
      const watch = await watchPage(loans("three"));
      const { db, log } = server.services;
      t.mock.method(log, "error", () => {});
      await db.schema.renameTable("notifications", "away");
      await assert.rejects(watch.checkWith(loans("four")), /500/);
      await db.schema.renameTable("away", "notifications");
      assert.ok((await watch.check()).notificationId);
    },
  );
});

test("history is bounded, and keeps an old change", async (t) => {
  const { server, site, owner } = await startWithSite(t);
  const watch = await addWatch(owner, `${site.serve("/", "Up")} goes down`);
  site.serve("/", { status: 500 });
  const change = await watch.check();
  const { db } = server.services;
  const checkCount = CHECKS_KEPT + CHECKS_BETWEEN_TRIMS;
  const quiet = { watchId: watch.id, at: server.clock.now(), changed: false };
  await db("checks").insert(
    Array.from({ length: checkCount }, () => ({ ...quiet, id: newId() })),
  );
  await db("watches").update({ checkCount });

  await watch.check();
  assert.equal((await db("checks")).length, CHECKS_KEPT + 2);
  assert.deepEqual(await watch.history("?changed=true"), [change]);
});

test("a condition that holds when a walled page first opens is told, once", async (t) => {
  const { site, owner } = await startWithSite(t);
  const url = site.serve("/", { status: 503 });
  const met = await addWatch(owner, `"Tickets on sale" appears on ${url}`);
  const unmet = await addWatch(owner, `"Sold out" appears on ${url}`);

  site.serve("/", pageWith("<p>Tickets on sale</p>"));
  for (const watch of [met, unmet, met]) await watch.check();

  const [card, ...others] = await owner.cards();
  assert.deepEqual([card.watchId, others], [met.id, []]);
  assert.match(card.body, /already on the page/);
});
