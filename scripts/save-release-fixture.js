// Saves a small database of this release, for later releases to be tested on.
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { VERSION } from "../server/platform/version.js";
import { startForFullAccounts } from "../server/testing/account.js";
import { ruleIf } from "../server/testing/rules.js";
import { startSite } from "../server/testing/site.js";
import { addWatch } from "../server/testing/watches.js";
import { FIXTURES, FIXTURE_ENV, SEALED } from "../system/support/releases.js";

const cleanUps = [];
const untilDone = { after: (cleanUp) => cleanUps.unshift(cleanUp) };
const site = await startSite(untilDone);
const { server, addFullAccount } = await startForFullAccounts(
  untilDone,
  FIXTURE_ENV,
);
const { owner, source, card, watch } =
  await addFullAccount("owner@example.org");

await owner.patch(`/sources/${source.id}`, {
  rules: [ruleIf("title", "contains", "failed", { reach: "breakthrough" })],
});
await owner.post("/destinations", {
  kind: "chat",
  target: site.serve(SEALED.chatPath, "ok"),
});
await addWatch(owner, `${site.serve("/health", "Up")} goes down`, {
  headerName: "X-Token",
  headerValue: SEALED.headerValue,
});
await owner.put("/settings", {
  timeZone: "Asia/Tokyo",
  quietHours: { enabled: true, start: "20:00", days: { sat: null } },
});
await source.send({ title: "Held over the upgrade" });

const answers = {};
for (const path of [
  ..."/me /settings /passkeys /sources /destinations /notifications /digests /watches".split(
    " ",
  ),
  `/sources/${source.id}/activity`,
  `/notifications/${card.id}`,
  `${watch.path}/checks`,
])
  answers[path] = await owner.get(path);

const { db, config, clock } = server.services;
const copy = join(config.dataDir, "copy.sqlite");
await db.raw("vacuum into ?", [copy]);
const save = (ending, data) =>
  writeFile(new URL(VERSION + ending, FIXTURES), data);
await save(".sqlite.gz", gzipSync(await readFile(copy)));
await save(
  ".json.gz",
  gzipSync(JSON.stringify({ now: clock.now(), key: source.key, answers })),
);
for (const cleanUp of cleanUps) await cleanUp();
