import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { checker } from "../../testing/answers.js";
import { httpStatus } from "./httpStatus.js";

const watching = (fields) =>
  checker(httpStatus, {
    targetUrl: "https://example.org/health?token=t",
    ...fields,
  });

test("an endpoint is reported down once, and again when it recovers", () => {
  const check = watching();
  check({ status: 200 });
  const { title, body } = check({ status: 500 }).message;
  assert.equal(title, "example.org/health is down");
  assert.match(body, /^200 → 500/);
  assert.equal(check({ failure: "timed out" }).message, null);
  assert.equal(
    check({ status: 200 }).message.title,
    "example.org/health is back up",
  );
});

test("a page that does not exist yet is reported once, when it goes live", () => {
  const check = watching();
  assert.match(check({ status: 404 }).warnings[0], /does not return 200 now/);
  assert.equal(check({ status: 404 }).message, null);
  assert.match(check({ status: 200 }).message.title, /is live$/);
});

test("another status can be the expected one", () => {
  const check = watching({ threshold: 204 });
  assert.deepEqual(check({ status: 204 }).warnings, []);
  assert.match(check({ status: 200 }).message.body, /^204 → 200/);
});

test("the last thing heard is always the present state", () => {
  const answers = fc.constantFrom(
    { status: 200 },
    { status: 503 },
    { failure: "refused" },
  );
  fc.assert(
    fc.property(fc.array(answers), (responses) => {
      const check = watching();
      let heard = check({ status: 200 }).message;
      for (const response of responses) {
        heard = check(response).message ?? heard;
        assert.equal(/is down$/.test(heard?.title), response.status !== 200);
      }
    }),
    { seed: 1 },
  );
});
