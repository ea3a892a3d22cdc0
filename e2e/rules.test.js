import assert from "node:assert/strict";
import { test } from "node:test";
import { ifTitleHas, ruleIf } from "../server/testing/rules.js";
import {
  eventually,
  openApp,
  screenshot,
  shown,
  startWithSource,
} from "./support/index.js";
import { stepsOn } from "./support/steps.js";

const SENDS = [
  { title: "Backup failed", job: { host: "db-1", load: 97 } },
  { title: "Backup done", job: { host: "db-1", load: 12 } },
  { title: "Test failed", job: { host: "ci-7", load: 95 } },
];
const LOUD = ifTitleHas("failed", { reach: "breakthrough" });
const HUSHED = ifTitleHas("test", { reach: "silent" });

async function openRules(
  t,
  rules,
  pathOf = (source) => `sources/${source.id}/rules`,
) {
  const { server, owner, source } = await startWithSource(t, { rules });
  for (const send of SENDS) await source.send(send);
  const [newest] = await owner.cards();
  const page = await openApp(t, server, {
    owner,
    path: pathOf(source, newest),
  });
  const path = `/sources/${source.id}`;
  return {
    owner,
    source,
    page,
    ...stepsOn(page),
    editElsewhere: (...rules) => owner.patch(path, { rules }),
    stores: (...wanted) =>
      eventually(async () => {
        const spelledOut = (list) =>
          list.map((rule) => ({ enabled: true, ...rule }));
        assert.deepEqual(
          spelledOut((await owner.get(path)).rules),
          spelledOut(wanted),
        );
      }),
  };
}

test("a rule is written as a sentence, previewed, saved and then decides sends", async (t) => {
  const { owner, source, page, press, pick, type, sees } = await openRules(
    t,
    [],
  );

  await press("rules-add");
  await type("condition-1-value", "failed");
  await pick("rule-reach", "breakthrough");
  await sees("rule-sentence", "If title contains failed, Break through");
  await sees(
    "preview-summary",
    "2 of the last 3 sends would have gone differently",
  );
  await sees("preview-send", /Backup failed.*Banner.*Break through/);
  await screenshot(page, "rule");
  await press("rule-save");
  await sees("rule-1", "decides 2 of the last 3");

  await source.send({ title: "Restore FAILED" });
  assert.equal(
    (await owner.cards())[0].reason,
    "Rule 1 (title contains failed) made it Break through.",
  );
});

test("payload fields and their values are picked from recent sends", async (t) => {
  const { page, press, pick, type, sees, stores } = await openRules(t, []);

  await press("rules-add", "rule-add-condition", "rule-add-condition");
  await pick("condition-2-field", "payload.job.host", "rule-field");
  await shown(page, "rule-example").getByText("db-1").click();
  await pick("condition-3-field", "payload.job.load", "rule-field");
  await pick("condition-3-op", "gt", "rule-op");
  await type("condition-3-value", "90");
  await press("condition-1-remove");
  await pick("rule-critical", "true");
  await sees("preview-summary", "1 of the last 3");
  await press("rule-save");

  await stores({
    when: [
      { field: "payload.job.host", op: "contains", value: "db-1" },
      { field: "payload.job.load", op: "gt", value: "90" },
    ],
    then: { reach: "banner", critical: true },
  });
});

test("a bad pattern is named beside its field, and leaving asks first", async (t) => {
  const { press, pick, type, sees, stores } = await openRules(t, [HUSHED]);

  await press("rules-add", "rule-save");
  await sees("rule", '"contains" needs some text');
  await pick("condition-1-op", "matches", "rule-op");
  await type("condition-1-value", "(failed|error");
  await sees("rule", "The pattern cannot be used (missing closing )");
  await press("header-back", "confirm-no");

  await type("condition-1-value", "failed|error");
  await press("rule-save");
  await stores(
    HUSHED,
    ruleIf("title", "matches", "failed|error", { reach: "banner" }),
  );
});

test("reordering and switching off are previewed before they are saved", async (t) => {
  const { page, press, sees, stores } = await openRules(t, [LOUD, HUSHED]);

  await press("rule-2-up");
  await sees("preview-summary", "1 of the last 3");
  await screenshot(page, "rules");
  await press("preview-show");
  await sees("preview-send", /Test failed.*Break through.*Silent/);
  await page.keyboard.press("Escape");
  await press("rule-2-switch");
  await sees("preview-summary", "2 of the last 3");
  await stores(LOUD, HUSHED);

  await press("rules-save");
  await page.getByText("Rules saved.").waitFor();
  await stores(HUSHED, { ...LOUD, enabled: false });

  await press("rule-2", "rule-delete", "confirm-yes");
  await stores(HUSHED);
});

test("the editor says when an earlier rule takes a rule's sends, and moves it ahead", async (t) => {
  const { press, pick, sees, stores } = await openRules(t, [LOUD, HUSHED]);

  await press("rule-2");
  await sees("preview-taken", "An earlier rule decides 1");
  await pick("rule-place", "0");
  await sees("preview-send", "Test failed");
  await press("rule-save");

  await stores(HUSHED, LOUD);
});

test("saving a rule keeps what another device did meanwhile", async (t) => {
  const { press, type, sees, stores, editElsewhere } = await openRules(t, [
    LOUD,
  ]);
  await press("rule-1");
  await type("condition-1-value", "crashed");

  await editElsewhere(HUSHED, LOUD);
  await sees("rule-place", "After rule 1");
  await press("rule-save");

  await stores(HUSHED, ifTitleHas("crashed", LOUD.then));
});

test("a card's detail mutes its source and fills in a rule", async (t) => {
  const { press, pick, sees, stores } = await openRules(
    t,
    [LOUD],
    (_, card) => `notifications/${card.id}`,
  );

  await press("source-rule-from-card");
  await pick("rule-reach", "discard");
  await sees("rule-sentence", "If title contains Test failed, Discard");
  await press("rule-save");
  await stores(ifTitleHas("Test failed", { discard: true }), LOUD);

  await pick("source-mute", "hour");
  await sees("source-mute", "Muted");
});
