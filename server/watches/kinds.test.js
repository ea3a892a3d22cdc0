import assert from "node:assert/strict";
import { test } from "node:test";
import { WATCH_KINDS } from "@webhook-inbox/contract/enums";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { addWatch, pageWith, startWithSite } from "../testing/watches.js";

const feedOf = (...titles) => ({
  headers: { "content-type": "application/rss+xml" },
  body: `<rss version="2.0"><channel><title>Tool</title>${titles
    .map((title) => `<item><guid>${title}</guid><title>${title}</title></item>`)
    .join("")}</channel></rss>`,
});

const STORIES = {
  page_text: {
    sentence: 'tell me when "Add to cart" shows up on URL',
    answers: ["<p>Sold out</p>", "<button>Add to cart</button>"].map(pageWith),
    told: /Add to cart/,
  },
  page_part: {
    sentence: "let me know if the Opening hours section of URL changes",
    answers: ["five", "six"].map((hour) =>
      pageWith(`<h2>Opening hours</h2><p>Nine to ${hour}</p>`),
    ),
    told: /five.* → .*six/,
  },
  page_any: {
    sentence: "any updates to URL",
    answers: ["three", "four"].map((count) =>
      pageWith(`<p>Loans last ${count} weeks.</p>`),
    ),
    told: /three.* → .*four/,
  },
  http_status: {
    sentence: "URL stops returning 200",
    answers: [{ status: 200 }, { status: 500 }],
    told: /200 → 500/,
  },
  json_threshold: {
    sentence: "queue.depth on URL goes above 100",
    answers: [7, 150].map((depth) => ({ json: { queue: { depth } } })),
    told: /7 → 150/,
  },
  feed: {
    sentence: "new entries in the feed URL",
    answers: [feedOf("Spring"), feedOf("Summer", "Spring")],
    told: /Summer/,
  },
  releases: {
    sentence: "new releases of URL",
    answers: [feedOf("v1.0"), feedOf("v1.1", "v1.0")],
    told: /v1\.0 → v1\.1/,
  },
  number_threshold: {
    sentence: "the price on URL drops below 50",
    answers: ["59.90", "44.50"].map((price) =>
      pageWith(`<p class="price">Price: $${price}</p>`),
    ),
    told: /59\.9 → 44\.5/,
  },
};

test("each kind goes from a sentence to one card on its schedule", async (t) => {
  const { server, site, owner } = await startWithSite(t);

  for (const kind of WATCH_KINDS) {
    await t.test(kind, async () => {
      const { sentence, answers, told } = STORIES[kind];
      const path = `/${WATCH_KINDS.indexOf(kind)}`;
      const url = site.serve(path, answers[0]);
      const watch = await addWatch(owner, sentence.replace("URL", url));
      const cards = () => owner.cards(`?watchId=${watch.id}`);
      assert.equal(watch.kind, kind);

      await server.advance(15 * MINUTE_MS);
      assert.deepEqual(await cards(), []);

      site.serve(path, answers[1]);
      await server.advance(15 * MINUTE_MS);
      await server.advance(15 * MINUTE_MS);
      const [card, ...others] = await cards();
      assert.match(`${card.title}\n${card.body}`, told);
      assert.deepEqual(others, []);
      assert.deepEqual(
        (await watch.history()).map((check) => check.notificationId),
        [null, card.id, null, null],
      );
    });
  }
});
