import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { answer, checker } from "../../testing/answers.js";
import { DEPARTED_IDS_KEPT } from "../feeds/news.js";
import { feed } from "./feed.js";
import { pageAny } from "./pageAny.js";

const item = (id, more = "") =>
  `<item><guid>${id}</guid><title>Post ${id}</title><link>/p/${id}</link>${more}</item>`;
const rssText = (items) =>
  `<rss version="2.0"><channel><title>Blog</title>${items.join("")}</channel></rss>`;
const rss = (...items) => answer(rssText(items));
const page = (head) =>
  answer(
    `<html><head>${head}</head><body><p>Welcome to the blog.</p></body></html>`,
    { type: "text/html" },
  );

const FORMATS = {
  RSS: (ids) => rss(...ids.map((id) => item(id))),
  Atom: (ids) => {
    const entries = ids.map(
      (id) =>
        `<entry><id>urn:${id}</id><title>Post ${id}</title><link href="/p/${id}"/></entry>`,
    );
    return answer(
      `<feed xmlns="http://www.w3.org/2005/Atom"><title>Blog</title>${entries.join("")}</feed>`,
    );
  },
  "JSON Feed": (ids) =>
    answer({
      version: "https://jsonfeed.org/version/1.1",
      title: "Blog",
      items: ids.map((id) => ({ id, title: `Post ${id}`, url: `/p/${id}` })),
    }),
};

for (const [format, feedOf] of Object.entries(FORMATS)) {
  test(`${format}: one new entry is a card, and so are several`, () => {
    const check = checker(feed);
    assert.equal(check(feedOf([])).value, "No entries yet");
    assert.deepEqual(check(feedOf([1])).message, {
      title: "Post 1",
      body: "New in Blog",
      url: "https://example.org/p/1",
    });
    assert.equal(check(feedOf([1])).message, null);
    const { title, body } = check(feedOf([3, 2, 1])).message;
    assert.equal(title, "2 new entries: Blog");
    assert.equal(body, "• Post 3\n• Post 2");
  });
}

test("an entry is news once, however entries move, leave and return", () => {
  const windows = fc.array(fc.uniqueArray(fc.integer({ min: 1, max: 12 })), {
    minLength: 2,
  });
  fc.assert(
    fc.property(windows, ([first, ...later]) => {
      const check = checker(feed);
      const seen = new Set(first);
      check(FORMATS.RSS(first));
      for (const ids of later) {
        const unseen = ids.filter((id) => !seen.has(id) && seen.add(id));
        assert.equal(check(FORMATS.RSS(ids)).news.count, unseen.length);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("an old entry that slides in after a deletion is not news", () => {
  const dated = (id, day) =>
    item(id, `<pubDate>${day} Jun 2026 08:00:00 GMT</pubDate>`);
  const check = checker(feed);
  check(rss(dated(3, 12), dated(2, 11)));
  assert.equal(check(rss(dated(2, 11), dated(1, 10))).message, null);
  assert.equal(check(rss(dated(2, 11), dated(4, 15))).message.title, "Post 4");
});

test("entries without ids go by their link, unless they share it", () => {
  const linked = (title, link) =>
    `<item><title>${title}</title><link>${link}</link></item>`;
  const notices = [linked("Bins", "/all"), linked("Roads", "/all")];
  const check = checker(feed);
  check(rss(...notices, linked("Tpyo", "/1")));
  assert.equal(check(rss(...notices, linked("Typo", "/1"))).message, null);
  assert.equal(
    check(rss(linked("Water", "/all"), ...notices)).message.title,
    "Water",
  );
});

test("the memory of departed entries is bounded", () => {
  const check = checker(feed);
  check(
    FORMATS.RSS(
      Array.from({ length: DEPARTED_IDS_KEPT + 50 }, (_, id) => `old-${id}`),
    ),
  );
  assert.equal(
    check(FORMATS.RSS([1])).state.seen.length,
    DEPARTED_IDS_KEPT + 1,
  );
});

test("a card holds plain text, and only a web link", () => {
  const check = checker(feed);
  check(rss());
  const { message } = check(
    rss(
      "<item><title>Q&amp;A</title><link>javascript:go()</link><description><![CDATA[<b>Hi</b><script>go()</script>]]></description></item>",
    ),
  );
  assert.deepEqual(message, {
    title: "Q&A",
    body: "New in Blog\nHi",
    url: undefined,
  });
});

test("a feed is decoded in the charset that it declares", () => {
  const source = `<?xml version="1.0" encoding="windows-1251"?>${rssText([item("\xc4\xe0")])}`;
  assert.equal(
    checker(feed)(answer(Buffer.from(source, "latin1"))).value,
    "Post Да",
  );
});

test("an undeclared Latin-1 feed is read, and one bad byte does not garble UTF-8", () => {
  const valueOf = (bytes) =>
    checker(feed)(answer(Buffer.from(rssText([item(bytes)]), "latin1"))).value;
  assert.equal(valueOf("Not\xedcias"), "Post Notícias");
  assert.equal(valueOf("Not\xc3\xadcias \xff"), "Post Notícias \uFFFD");
});

test("a page leads to its feed, or is watched itself when it has none", () => {
  const link = (href) =>
    `<link rel="alternate" type="application/rss+xml" href="${href}">`;
  assert.deepEqual(
    checker(feed)(page(link("/comments/feed") + link("/feed"))),
    {
      follow: "https://example.org/feed",
    },
  );
  assert.deepEqual(checker(feed)(page("")), { becomes: { kind: "page_any" } });
});

const ENTITIES = Array.from(
  { length: 9 },
  (_, n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(10)}">`,
);

for (const [name, response, reason] of [
  ["an error status", answer(rssText([item(2)]), { status: 503 }), /503/],
  ["a page in the feed's place", page(""), /no longer serves a feed/],
  ["a feed cut short", answer(rssText([item(2)]).slice(0, -20)), /cut short/],
  [
    "deep XML",
    rss(item(2, "<a>".repeat(1e5) + "</a>".repeat(1e5))),
    /too deeply/,
  ],
  ["deep JSON", answer("[".repeat(1e6)), /64 levels/],
  [
    "an entity bomb",
    answer(
      `<!DOCTYPE rss [<!ENTITY e0 "ha">${ENTITIES.join("")}]>${rssText([item("&e9;")])}`,
    ),
    /entities/,
  ],
]) {
  test(`${name} cannot be read`, () => {
    const check = checker(feed);
    check(rss(item(1)));
    assert.match(check(response).error, reason);
  });
}

test("a status page tells of an incident's start, progress and end", () => {
  const summary = (description, api, incident) =>
    answer({
      page: { name: "Cloud", url: "https://status.example.org" },
      status: { description },
      components: [{ id: "c", name: "API", status: api }],
      incidents: incident
        ? [{ id: "i", name: "Errors", status: incident }]
        : [],
    });
  const check = checker(feed);
  check(summary("Fine", "operational"));
  assert.equal(check(summary("Fine", "operational")).message, null);
  assert.deepEqual(
    check(summary("Outage", "major_outage", "investigating")).message,
    {
      title: "Cloud: Outage",
      body: "Fine → Outage\nErrors: investigating\nAPI: operational → major outage",
      url: "https://status.example.org/",
    },
  );
  assert.equal(
    check(summary("Outage", "major_outage", "identified")).message.body,
    "Errors: investigating → identified",
  );
  assert.match(
    check(summary("Fine", "operational")).message.body,
    /Errors: identified → resolved/,
  );
});

test("an entry is not news again when another comes to share its link, or leaves", () => {
  const note = (title) =>
    `<item><title>${title}</title><link>/log</link></item>`;
  const check = checker(feed);
  check(rss(note("First")));
  assert.equal(
    check(rss(note("Second"), note("First"))).message.title,
    "Second",
  );
  assert.equal(check(rss(note("Second"))).message, null);
});

test("any change to an address that serves a feed means its new entries", () => {
  assert.deepEqual(checker(pageAny)(rss(item(1))), {
    becomes: { kind: "feed" },
  });
});

test("a status needs no name for its page", () => {
  const status = (indicator, description) =>
    answer({ status: { indicator, description } });
  const check = checker(feed);
  check(status("none", "Fine"));
  assert.equal(
    check(status("major", "Outage")).message.title,
    "Status: Outage",
  );
});
