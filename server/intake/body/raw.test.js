import assert from "node:assert/strict";
import { test } from "node:test";
import { brotliCompressSync, deflateSync, gzipSync } from "node:zlib";
import { SEND_MAX_BYTES } from "@webhook-inbox/contract/limits";
import { postRaw } from "../../testing/doors.js";
import { startWithSource } from "../../testing/server.js";

const encodedAs = (encoding) => ({ "content-encoding": encoding });

test("a compressed body gives the same card as a plain one", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const json = JSON.stringify({ text: "Disk at 91%" });
  for (const door of [`send?key=${source.key}`, `hook/${source.key}`]) {
    for (const [encoding, compress] of [
      ["identity", Buffer.from],
      ["gzip", gzipSync],
      ["Deflate", deflateSync],
      ["br", brotliCompressSync],
    ])
      await postRaw(
        `${server.url}/${door}`,
        compress(json),
        encodedAs(encoding),
      );
  }
  assert.deepEqual(
    (await owner.cards()).map(({ title, count }) => [title, count]),
    [["Disk at 91%", 8]],
  );
});

test("a body that unpacks too far, or not at all, is refused with the cause", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const post = (bytes) =>
    postRaw(`${server.url}/hook/${source.key}`, bytes, encodedAs("gzip"));

  const packed = await post(gzipSync("a".repeat(SEND_MAX_BYTES + 1)));
  assert.equal(packed.status, 413);
  assert.match(packed.body.error.message, /unpack to 1 MB/);
  const plain = await post("Disk at 91%");
  assert.equal(plain.status, 422);
  assert.match(plain.body.error.message, /Content-Encoding/);
  assert.deepEqual(await owner.cards(), []);
});
