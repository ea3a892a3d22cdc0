import { pageWith } from "./watches.js";

const feedOf = (...titles) => ({
  headers: { "content-type": "application/rss+xml" },
  body: `<rss version="2.0"><channel><title>Tool</title>${titles
    .map((title) => `<item><guid>${title}</guid><title>${title}</title></item>`)
    .join("")}</channel></rss>`,
});

/**
 * One change for each kind of watch: what its address serves before and after,
 * what the owner is `told`, and the removed and added words `marked` in history.
 */
export const STORIES = {
  page_text: {
    sentence: 'tell me when "Add to cart" shows up on URL',
    answers: ["<p>Sold out</p>", "<button>Add to cart</button>"].map(pageWith),
    told: /Add to cart/,
    marked: ["Add to cart"],
  },
  page_part: {
    sentence: "let me know if the Opening hours section of URL changes",
    answers: ["five", "six"].map((hour) =>
      pageWith(`<h2>Opening hours</h2><p>Nine to ${hour}</p>`),
    ),
    told: /five.* → .*six/,
    marked: ["five", "six"],
  },
  page_any: {
    sentence: "any updates to URL",
    answers: ["three", "four"].map((count) =>
      pageWith(`<p>Loans last ${count} weeks.</p>`),
    ),
    told: /three.* → .*four/,
    marked: ["three", "four"],
  },
  http_status: {
    sentence: "URL stops returning 200",
    answers: [{ status: 200 }, { status: 500 }],
    told: /200 → 500/,
    marked: ["200", "500"],
  },
  json_threshold: {
    sentence: "queue.depth on URL goes above 100",
    answers: [7, 150].map((depth) => ({ json: { queue: { depth } } })),
    told: /7 → 150/,
    marked: ["7", "150"],
  },
  feed: {
    sentence: "new entries in the feed URL",
    answers: [feedOf("Spring"), feedOf("Summer", "Spring")],
    told: /Summer/,
    marked: ["• Summer"],
  },
  releases: {
    sentence: "new releases of URL",
    answers: [feedOf("v1.0"), feedOf("v1.1", "v1.0")],
    told: /v1\.0 → v1\.1/,
    marked: ["• v1.1"],
  },
  number_threshold: {
    sentence: "the price on URL drops below 50",
    answers: ["59.90", "44.50"].map((price) =>
      pageWith(`<p class="price">Price: $${price}</p>`),
    ),
    told: /59\.9 → 44\.5/,
    marked: ["59.9", "44.5"],
  },
};
