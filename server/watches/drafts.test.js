import assert from "node:assert/strict";
import { test } from "node:test";
import {
  DRAFTS_MAX,
  DRAFT_LIFETIME_MS,
  FETCH_MAX_BYTES,
} from "@webhook-inbox/contract/limits";
import { startSite } from "../testing/site.js";
import { addWatch, pageWith, startWithSite } from "../testing/watches.js";
import { createDraft } from "./drafts.js";

const missingIn = ({ preview }) =>
  preview.filter((line) => line.missing).map((line) => line.name);

test("the preview", async (t) => {
  const { site, owner } = await startWithSite(t);
  const read = (sentence) => owner.post("/watches", { sentence });
  const confirm = ({ id }, body) =>
    owner.request("POST", `/watches/${id}/confirm`, body);
  const url = site.serve(
    "/",
    pageWith(
      "<h2>Opening hours</h2><p>Nine to five</p><h2>Talks</h2><p>Friday is sold out.</p>",
    ),
  );

  await t.test("has five lines, from one read", async () => {
    const draft = await read(
      `${url} no longer says sold out, every 50 minutes`,
    );
    assert.deepEqual(
      draft.preview.map(({ name, text }) => [name, text.split("\n")[0]]),
      [
        ["target", url],
        ["kind", "Text on a page"],
        ["condition", "“sold out” disappears"],
        ["interval", "Every hour"],
        ["value", "present"],
      ],
    );
    assert.match(draft.preview[3].text, /\n./);
    assert.match(draft.excerpt, /Friday is sold out/);
    assert.deepEqual([draft.state, draft.confirmable], ["draft", true]);
    assert.equal(site.requests.length, 1);

    const { body: watch } = await confirm(draft, { intervalMin: 5 });
    assert.deepEqual([watch.state, watch.lastValue], ["active", "present"]);
    assert.equal(watch.preview[3].text, "Every 5 minutes");
    await confirm(draft);
    assert.equal(site.requests.length, 2);
  });

  await t.test("names the missing line and cannot be confirmed", async () => {
    for (const [sentence, missing] of [
      ['tell me when "Tickets" appears', ["target", "value"]],
      [`${url} purple monkey when`, ["kind", "condition", "value"]],
    ]) {
      const draft = await read(sentence);
      assert.deepEqual(missingIn(draft), missing);
      assert.equal(draft.confirmable, false);
      assert.equal((await confirm(draft)).status, 422);
    }
  });

  await t.test("warns when the condition already holds", async () => {
    const { warnings } = await read(`"Closed" disappears from ${url}`);
    assert.match(warnings[0], /already absent/);
  });

  await t.test("offers candidates for a part that it cannot find", async () => {
    const draft = await read(`the Parking section of ${url} changes`);
    assert.deepEqual(missingIn(draft), ["condition", "value"]);
    const { selector } = draft.candidates.find(({ text }) => /Nine/.test(text));
    const picked = await owner.patch(`/watches/${draft.id}`, { selector });
    assert.deepEqual(missingIn(picked), []);
    assert.match((await confirm(picked)).body.lastValue, /Nine to five/);
  });

  await t.test("warns of a site that is failing for now", async () => {
    const draft = await read(`${site.serve("/503", { status: 503 })} changes`);
    assert.deepEqual(missingIn(draft), ["value"]);
    assert.match(draft.warnings[0], /503/);
    assert.equal((await confirm(draft)).body.consecutiveErrors, 1);

    site.serve("/503", pageWith(""));
    const first = await owner.post(`/watches/${draft.id}/check`);
    assert.deepEqual([first.changed, first.error], [false, null]);
    assert.deepEqual((await owner.get(`/watches/${draft.id}`)).warnings, []);
  });

  await t.test("refuses a target beyond the fetch limits", async () => {
    const closed = await startSite(t, "::1");
    const huge = site.serve("/huge", "x".repeat(FETCH_MAX_BYTES + 1));
    for (const [sentence, reason] of [
      [`${closed.url}/ stops returning 200`, /private/],
      [`${huge} changes`, /2 MB/],
    ]) {
      const draft = await read(sentence);
      assert.match(draft.preview[0].text, reason);
      assert.match((await confirm(draft)).body.error.message, reason);
    }
    assert.deepEqual(closed.requests, []);
  });

  await t.test("falls back to the page when it has no feed", async () => {
    const draft = await read(`new entries in the feed of ${url}`);
    assert.equal(draft.kind, "page_any");
    assert.equal(draft.preview[1].text, "Any change on a page");
  });
});

test("drafts are capped and expire, and an agent's push out no others", async (t) => {
  const { server, site, owner } = await startWithSite(t, { paced: true });
  const watch = await addWatch(owner, `${site.serve("/", "Up")} goes down`);
  const user = await server.services.db("users").first();
  const fromAgent = () =>
    createDraft(server.services, user, { sentence: "hm", agentName: "Helper" });
  const ids = async () =>
    (await owner.get("/watches")).items.map(({ id }) => id);

  const oldest = await owner.post("/watches", { sentence: "hm" });
  for (let count = 0; count < DRAFTS_MAX; count += 1) await fromAgent();
  await assert.rejects(fromAgent(), { status: 409 });
  assert.ok((await ids()).includes(oldest.id));

  for (let count = 0; count < DRAFTS_MAX; count += 1)
    await owner.post("/watches", { sentence: "hm" });
  assert.equal((await ids()).length, 1 + 2 * DRAFTS_MAX);
  assert.ok(!(await ids()).includes(oldest.id));

  await server.advance(DRAFT_LIFETIME_MS);
  assert.deepEqual(await ids(), [watch.id]);
});
