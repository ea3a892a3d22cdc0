import assert from "node:assert/strict";
import { mkdtemp, readFile, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { HOUR_MS } from "@webhook-inbox/contract/time";
import { DATABASE_FILE } from "../../server/platform/database/sqlite.js";
import { VERSION } from "../../server/platform/version.js";
import { answer } from "../../server/testing/answers.js";
import { createClient, signIn } from "../../server/testing/client.js";
import { startTestServer } from "../../server/testing/server.js";
import { startSmtp } from "../../server/testing/smtp.js";
import { FIXTURES, FIXTURE_ENV, SEALED } from "../support/releases.js";

const RELEASES = (await readdir(FIXTURES)).flatMap(
  (file) => /^(.+)\.sqlite\.gz$/.exec(file)?.[1] ?? [],
);

const unpack = async (file) =>
  gunzipSync(await readFile(new URL(file, FIXTURES)));

/** `today` without the fields that were added since `then`. */
function asKnownTo(then, today) {
  if (!then || !today || typeof then !== "object") return today;
  if (Array.isArray(today))
    return today.map((item, index) => asKnownTo(then[index], item));
  return Object.fromEntries(
    Object.keys(then).map((key) => [key, asKnownTo(then[key], today[key])]),
  );
}

test("this release has a fixture", () => {
  assert.ok(RELEASES.includes(VERSION), "Run scripts/save-release-fixture.js.");
});

for (const release of RELEASES) {
  test(`a database of ${release} opens whole, and its work goes on`, async (t) => {
    const { now, key, answers } = JSON.parse(
      await unpack(`${release}.json.gz`),
    );
    const folder = await mkdtemp(join(tmpdir(), "webhook-inbox-upgrade-"));
    await writeFile(
      join(folder, DATABASE_FILE),
      await unpack(`${release}.sqlite.gz`),
    );
    // The stored addresses name ports that are no longer ours.
    const request = t.mock.fn(async (url) => ({ ...answer("Up"), url }));
    const smtp = await startSmtp(t);
    const server = await startTestServer(t, {
      now,
      env: { ...FIXTURE_ENV, ...smtp.env, DATA_DIR: folder },
      standIns: { outbound: { request, close() {} } },
    });
    t.after(() => rm(folder, { recursive: true }));

    const owner = await signIn(server.url, smtp.lastCode);
    for (const [path, then] of Object.entries(answers))
      assert.deepEqual(asKnownTo(then, await owner.get(path)), then);

    await createClient(server.url, key).post("/send", {
      title: "Sent after it",
    });
    await server.advance(12 * HOUR_MS);
    const sent = JSON.stringify(
      request.mock.calls.map((call) => call.arguments),
    );
    for (const text of ["2 held notifications", ...Object.values(SEALED)])
      assert.ok(sent.includes(text), text);
  });
}
