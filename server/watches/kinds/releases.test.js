import assert from "node:assert/strict";
import { test } from "node:test";

import { answer, checker } from "../../testing/answers.js";
import { releases } from "./releases.js";

function notes(...tags) {
  const entries = tags.map(
    (tag) =>
      `<entry><id>tag:${tag}</id><title>${tag}</title><link href="/tag/${tag}"/><content type="html">&lt;p&gt;Fixes&lt;/p&gt;</content></entry>`,
  );
  return answer(
    `<feed xmlns="http://www.w3.org/2005/Atom"><title>Release notes from widget</title>${entries.join("")}</feed>`,
  );
}

test("a release names the project, old → new and its notes", () => {
  const check = checker(releases);
  check(notes("v1.0"));
  assert.deepEqual(check(notes("v1.1", "v1.0")).message, {
    title: "widget: v1.1",
    body: "v1.0 → v1.1\nFixes",
    url: "https://example.org/tag/v1.1",
  });
  assert.equal(check(notes("v1.0")).message, null);
  assert.equal(
    check(notes("v2.1", "v2.0", "v1.1")).message.title,
    "2 new releases: widget",
  );
});

test("a repository's page leads to its releases, not its commits", () => {
  const links = ["/commits.atom", "/releases.atom"].map(
    (href) =>
      `<link rel="alternate" type="application/atom+xml" href="${href}">`,
  );
  assert.deepEqual(
    checker(releases)(answer(`${links.join("")}<p>A widget</p>`)),
    {
      follow: "https://example.org/releases.atom",
    },
  );
});
