import assert from "node:assert/strict";
import { Readable } from "node:stream";
import { test } from "node:test";
import zlib from "node:zlib";
import {
  FETCH_MAX_BYTES,
  FETCH_TIMEOUT_MS,
} from "@webhook-inbox/contract/limits";
import { startSite } from "../../testing/site.js";
import { createOutbound } from "./client.js";

async function start(t, allowPrivateTargets = ["127.0.0.1/32"]) {
  const { request, close } = createOutbound({ allowPrivateTargets });
  t.after(close);
  return { request, site: await startSite(t) };
}

const redirectTo = (location) => ({ status: 302, headers: { location } });
const encoded = (encoding, body) => ({
  headers: { "content-encoding": encoding },
  body,
});

test("loopback is refused by default, however it is spelled", async (t) => {
  const { request, site } = await start(t, []);
  for (const host of ["127.0.0.1", "localhost", "0x7f.1", "[::ffff:7f00:1]"]) {
    await assert.rejects(request(site.url.replace("127.0.0.1", host)), {
      code: "private_address",
    });
  }
  assert.deepEqual(site.requests, []);
});

test("every redirect's address is checked", async (t) => {
  const { request, site } = await start(t);
  const inner = await startSite(t, "::1");
  await assert.rejects(request(site.serve("/", redirectTo(inner.url))), {
    code: "private_address",
  });
  await assert.rejects(request(site.serve("/", redirectTo("data:,hello"))), {
    code: "bad_address",
  });
  assert.deepEqual(inner.requests, []);
});

test("five redirects are followed, and a sixth is not", async (t) => {
  const { request, site } = await start(t);
  const end = site.serve("/0", "Here");
  for (let hops = 1; hops <= 6; hops += 1)
    site.serve(`/${hops}`, redirectTo(`/${hops - 1}`));
  assert.equal((await request(`${site.url}/5`)).url, end);
  await assert.rejects(request(`${site.url}/6`), {
    code: "too_many_redirects",
  });
});

test("a redirect written in raw UTF-8 leads where a browser goes", async (t) => {
  const { request, site } = await start(t);
  const end = site.serve("/caf%C3%A9", "Menu");
  site.serve("/", (_, response) => {
    response.socket.end("HTTP/1.1 302 Found\r\nlocation: /café\r\n\r\n");
  });
  assert.equal((await request(site.url)).url, end);
});

test("a secret header stays within its origin", async (t) => {
  const { request, site } = await start(t);
  const other = await startSite(t);
  site.serve("/a", redirectTo("/b"));
  site.serve("/b", redirectTo(other.serve("/", redirectTo(`${site.url}/c`))));
  await request(`${site.url}/a`, {
    secretHeader: { name: "X-Key", value: "secret" },
  });
  const keys = ({ requests }) =>
    requests.map(({ headers }) => headers["x-key"]);
  assert.deepEqual(keys(site), ["secret", "secret", undefined]);
  assert.deepEqual(keys(other), [undefined]);
});

test("the size limit counts decompressed bytes", async (t) => {
  const { request, site } = await start(t);
  for (const [encoding, compress] of [
    ["identity", (bytes) => bytes],
    ["gzip", zlib.gzipSync],
    ["br", zlib.brotliCompressSync],
  ]) {
    const fetchOf = (size) =>
      request(site.serve("/", encoded(encoding, compress(Buffer.alloc(size)))));
    assert.equal((await fetchOf(FETCH_MAX_BYTES)).body.length, FETCH_MAX_BYTES);
    await assert.rejects(fetchOf(FETCH_MAX_BYTES + 1), { code: "too_large" });
  }
  await assert.rejects(request(site.serve("/", encoded("gzip", "plain"))), {
    code: "bad_encoding",
  });
});

test("an endless answer is refused, unless only its status is wanted", async (t) => {
  const { request, site } = await start(t);
  const url = site.serve("/", (_, response) => {
    const endless = new Readable({
      read: () => endless.push(Buffer.alloc(65536)),
    });
    endless.pipe(response);
  });
  await assert.rejects(request(url), { code: "too_large" });
  assert.equal((await request(url, { statusOnly: true })).status, 200);
});

test("the time limit covers redirects and the body together", async (t) => {
  const { request, site } = await start(t);
  await request(site.serve("/", "Ready"));
  t.mock.timers.enable({ apis: ["setTimeout"] });
  site.serve("/slow", (_, response) => {
    response.write("The start", () => t.mock.timers.tick(FETCH_TIMEOUT_MS / 2));
  });
  const url = site.serve("/", () => {
    t.mock.timers.tick(FETCH_TIMEOUT_MS / 2);
    return redirectTo("/slow");
  });
  await assert.rejects(request(url), { code: "timeout" });
});

test("a cut or refused connection is an error that quotes no address", async (t) => {
  const { request, site } = await start(t);
  const url = site.serve("/?token=secret", (_, response) => {
    response.write("Half a page", () => response.destroy());
  });
  await assert.rejects(request(url), { code: "connection" });
  site.stop();
  await assert.rejects(request(url), {
    message: "The connection was refused.",
  });
});
