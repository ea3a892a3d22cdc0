import assert from "node:assert/strict";
import { test } from "node:test";
import { ifTitleHas, ruleIf } from "../testing/rules.js";
import { startWithSource } from "../testing/server.js";

async function startWithSends(t, sends, fields) {
  const { server, owner, source } = await startWithSource(t, fields);
  const path = `/sources/${source.id}`;
  for (const send of sends) await source.send(send);
  return {
    server,
    owner,
    source,
    path,
    preview: async (...rules) =>
      (await owner.post(`${path}/preview`, { rules })).items.reverse(),
    offered: async () => (await owner.get(`${path}/fields`)).items,
  };
}

const fate = ({ discard, reach }) => (discard ? "discarded" : reach);

test("a preview shows which sends would have gone differently, and saves nothing", async (t) => {
  const rules = [ifTitleHas("ping", { discard: true })];
  const sends = ["Job failed", "Job done", "Ping"].map((title) => ({ title }));
  const { owner, path, preview } = await startWithSends(t, sends, { rules });

  const items = await preview(
    ifTitleHas("failed", { reach: "breakthrough" }),
    ifTitleHas("job", { reach: "banner" }),
  );

  assert.deepEqual(
    items.map(({ title, changed, before, after, matchingRules }) => [
      title,
      changed,
      fate(before),
      fate(after),
      matchingRules,
    ]),
    [
      ["Job failed", true, "banner", "breakthrough", [0, 1]],
      ["Job done", false, "banner", "banner", [1]],
      ["Ping", true, "discarded", "banner", []],
    ],
  );
  assert.deepEqual((await owner.get(path)).rules, rules);
});

test("what a preview promises is what the saved rules then do", async (t) => {
  const send = { title: "Load", critical: true, host: { load: 97 } };
  const { owner, source, path, preview } = await startWithSends(t, [send]);
  const rule = ruleIf("payload.host.load", "gt", "90", {
    reach: "badge",
    critical: false,
  });
  const [{ after }] = await preview(rule);

  await owner.patch(path, { rules: [rule] });
  await source.send({ ...send, title: "Load again" });

  const [card] = await owner.cards();
  assert.deepEqual([card.reach, card.critical], ["badge", false]);
  for (const field of ["reach", "critical", "reason"])
    assert.equal(after[field], card[field]);
});

test("payloads are kept encrypted", async (t) => {
  const { server, preview } = await startWithSends(t, [
    { title: "Paid", customer: "top-secret" },
  ]);
  const [{ changed }] = await preview(
    ruleIf("payload.customer", "equals", "top-secret", { discard: true }),
  );
  assert.equal(changed, true);
  const [row] = await server.services.db("activity");
  assert.doesNotMatch(Object.values(row).join(), /top-secret/);
});

test("a payload over 64 KB is too large to preview only for a rule that would read it", async (t) => {
  const { preview } = await startWithSends(t, [
    { title: "Dump", log: "é".repeat(33_000) },
  ]);
  const byTitle = ifTitleHas("dump", { discard: true });
  const byPayload = ruleIf("payload.log", "notContains", "é", {
    reach: "silent",
  });

  const [[blind], [seeing]] = [
    await preview(byPayload, byTitle),
    await preview(byTitle, byPayload),
  ];

  assert.deepEqual(
    [blind.tooLarge, blind.changed, blind.after],
    [true, false, null],
  );
  assert.deepEqual([seeing.tooLarge, seeing.changed], [false, true]);
});

test("the fields of recent sends are offered with their commonest values, and each finds its send", async (t) => {
  const { preview, offered } = await startWithSends(t, [
    { title: "Up", env: "prod", labels: { "app.kubernetes.io/name": "api" } },
    { title: "Up", env: "prod", tags: ["db", "eu"] },
    { title: "Down", env: "test", alerts: [{ load: 97 }] },
  ]);

  const fields = await offered();

  assert.deepEqual(
    fields.map(({ field, examples }) => `${field}: ${examples}`),
    [
      "title: Up,Down",
      "body: ",
      "url: ",
      "critical: false",
      "event: ",
      "payload.env: prod,test",
      "payload.tags: db,eu",
      "payload.labels.app\\.kubernetes\\.io/name: api",
      "payload.alerts.0.load: 97",
    ],
  );
  for (const { field, examples } of fields) {
    for (const example of examples) {
      const items = await preview(
        ruleIf(field, "contains", example, { discard: true }),
      );
      assert.ok(
        items.some(({ changed }) => changed),
        field,
      );
    }
  }
});

test("a payload with thousands of fields offers the outermost 300", async (t) => {
  const deep = Object.fromEntries(
    Array.from({ length: 2000 }, (_, index) => [`key${index}`, index]),
  );
  const { offered } = await startWithSends(t, [
    { title: "Stats", deep, status: "ok" },
  ]);
  const fields = await offered();
  assert.deepEqual([fields.length, fields[5].field], [300, "payload.status"]);
});
