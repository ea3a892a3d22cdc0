import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { test } from "node:test";
import { HOOK_MAX_BYTES, SEND_MAX_BYTES } from "@webhook-inbox/contract/limits";
import { postRaw } from "../../testing/doors.js";
import { startWithSource } from "../../testing/server.js";

const paddedTo = (bytes, text) => JSON.stringify({ text }).padEnd(bytes);

/** A chunked upload, left open. It is too large for the sockets' own buffers. */
async function beginUpload(address, text, bytes = HOOK_MAX_BYTES) {
  const upload = request(address, { method: "POST" }).on("error", () => {});
  upload.answered = new Promise((resolve) => upload.on("response", resolve));
  const written = new Promise((done) =>
    upload.write(paddedTo(bytes, text), done),
  );
  await Promise.race([written, upload.answered]);
  return upload;
}

test("an account's large bodies take turns, and hold up nothing else", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const other = await server.signIn({ email: "other@example.org" });
  const hookOf = ({ key }) => `${server.url}/hook/${key}`;
  const large = (text) => paddedTo(2 * SEND_MAX_BYTES, text);

  const slow = await beginUpload(hookOf(source), "Slow");
  const waiting = postRaw(hookOf(source), large("Waiting"));
  await postRaw(hookOf(await other.addSource()), large("Another account's"));
  await postRaw(hookOf(source), paddedTo(0, "Small"));
  assert.equal((await other.cards()).length, 1);
  slow.end();
  await waiting;

  assert.deepEqual(
    (await owner.cards()).map(({ title }) => title),
    ["Waiting", "Slow", "Small"],
  );
});

test("an upload that breaks off or grows too large gives up its turn", async (t) => {
  const { server, source } = await startWithSource(t);
  const hook = `${server.url}/hook/${source.key}`;

  (await beginUpload(hook, "Broken off")).destroy();
  const endless = await beginUpload(hook, "Endless", 2 * HOOK_MAX_BYTES);
  endless.end();
  assert.equal((await endless.answered).statusCode, 413);
  const whole = await beginUpload(hook, "Whole");
  const [answer] = await once(whole.end(), "response");

  assert.equal(answer.statusCode, 200);
});
