import assert from "node:assert/strict";
import { test } from "node:test";
import { startSite } from "../testing/site.js";
import { addWatch, pageWith, startWithSite } from "../testing/watches.js";

const TOKEN = "tok_5up3r53cr3t";
const HEADER = { headerName: " X-Key: ", headerValue: `Bearer ${TOKEN}\n` };
const lastKeyAt = ({ requests }) => requests.at(-1).headers["x-key"];

test("a watch's header", async (t) => {
  const { server, site, owner } = await startWithSite(t);
  const other = await startSite(t);
  const statusWatch = () =>
    addWatch(owner, `${site.serve("/", "Up")} goes down`, HEADER);

  await t.test(
    "is sent, and never shown or stored, even if echoed",
    async () => {
      const url = site.serve("/echo", ({ headers }) =>
        pageWith(`<p>You sent ${headers["x-key"]}</p>`),
      );
      const watch = await addWatch(owner, `${url} changes`, HEADER);
      assert.equal(lastKeyAt(site), `Bearer ${TOKEN}`);
      assert.equal(watch.headerName, "X-Key");
      const stored = await Promise.all(
        ["watches", "baselines", "checks"].map((name) =>
          server.services.db(name),
        ),
      );
      assert.ok(!JSON.stringify([watch, stored]).includes(TOKEN));
    },
  );

  await t.test("is cleared by an edit only if the origin changes", async () => {
    const watch = await statusWatch();
    await watch.edit({ sentence: `${site.serve("/b", "Up")} goes down` });
    assert.equal(lastKeyAt(site), `Bearer ${TOKEN}`);

    const moved = await watch.edit({
      sentence: `${other.serve("/", "Up")} goes down`,
      headerName: "X-Key",
    });
    assert.equal(moved.headerName, null);
    assert.ok(other.requests.every(({ headers }) => !headers["x-key"]));
  });

  await t.test("can be replaced and removed", async () => {
    const watch = await statusWatch();
    await watch.edit({ headerValue: "fresh" });
    await watch.check();
    assert.equal(lastKeyAt(site), "fresh");
    await watch.edit({ headerName: null });
    await watch.check();
    assert.equal(lastKeyAt(site), undefined);
  });

  await t.test("does not follow a page's link to another origin", async () => {
    const feed = other.serve("/feed", {
      body: '<rss version="2.0"><channel><title>News</title></channel></rss>',
    });
    const url = site.serve(
      "/blog",
      pageWith(
        `<link rel="alternate" type="application/rss+xml" href="${feed}">`,
      ),
    );
    const watch = await addWatch(
      owner,
      `new entries in the feed of ${url}`,
      HEADER,
    );
    assert.ok(watch.excerpt.endsWith(`Read from ${feed}`));
    assert.equal(lastKeyAt(other), undefined);
  });

  await t.test("is refused when it is half given or unsafe", async () => {
    for (const [header, field] of [
      [{ headerName: "X-Key" }, "headerValue"],
      [{ headerValue: TOKEN }, "headerName"],
      [{ headerName: "Host", headerValue: TOKEN }, "headerName"],
      [{ headerName: "X Key", headerValue: TOKEN }, "headerName"],
      [{ headerName: "X-Key", headerValue: `${TOKEN}\r\nA: b` }, "headerValue"],
    ]) {
      const { status, body } = await owner.request("POST", "/watches", {
        sentence: `${site.url} goes down`,
        ...header,
      });
      assert.deepEqual([status, body.error.field], [422, field]);
      assert.ok(!body.error.message.includes(TOKEN));
    }
  });
});
