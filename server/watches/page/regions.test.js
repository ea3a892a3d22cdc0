import assert from "node:assert/strict";
import { test } from "node:test";
import { compareVersions } from "../../testing/pages.js";

const PROSE =
  "<p>Books may be kept for three weeks and renewed twice at the desk.</p>".repeat(
    12,
  );
const CONTENT = `<h1>Lending</h1>${PROSE}`;
const MAIN = `<main>${CONTENT}</main>`;

const OUTSIDE = {
  "a menu": `<nav><a>{Summer|Autumn} reads</a></nav>${MAIN}`,
  "a menu known by its class": `<ul class="mainMenu"><li><a>{Maps|Music}</a></ul>${CONTENT}`,
  "links in the footer": `${MAIN}<footer><h4>{Company|About}</h4><a>{Jobs|Careers}</a></footer>`,
  "links beside <main>": `<div class="x1"><a>{Maps|Music}</a></div>${MAIN}`,
  "a promotion in the header": `<header><p>{10|20}% off all tote bags</p></header>${MAIN}`,
  "an advert in the content": `<main>${CONTENT}<div class="ad-slot">{Cars|Boats}</div></main>`,
  "related products": `<main>${CONTENT}<div class="related-products">{Lamp $9|Desk $80}</div></main>`,
  "a cookie banner that comes and goes": `${MAIN}{|<div id="cookie-banner">We use cookies.</div>}`,
  "a dialog that only its words give away": `${MAIN}<div role="dialog"><p>We and {812|815} partners use cookies.</p><button>Accept all</button></div>`,
  "a menu that lost its markup": `<{nav|div}><a>Maps</a></{nav|div}>${CONTENT}`,
  "today's date in the masthead": `<header><p>{Monday, 2|Tuesday, 3} March 2026</p></header>${MAIN}`,
  "a button in the header": `<header><button>{Open menu|⌘K}</button></header>${MAIN}`,
  "a boast in the header": `<div id="breadcrumbs">{52,943|52,588} homes online</div>${CONTENT}`,
  "a product launch above <main>": `<div>{|Meet Studio, our new editor. Try it now.}</div>${MAIN}`,
  "the blurb in the footer": `${MAIN}<footer><p>We have helped readers of all ages to {find|discover} their next favourite book.</p></footer>`,
  "a footer known by its class and links": `${CONTENT}<div class="home_footer"><p>{Learn|Explore}</p><a>Jobs</a><a>Help</a><a>Press</a></div>`,
  "the site's version in the footer": `${MAIN}<footer>Version 18.7.{10|11}</footer>`,
  "the site's footer inside <main>": `<main>${CONTENT}<footer>${"<a>Help</a>".repeat(9)}<a>{Jobs|Careers}</a></footer></main>`,
  "navigation inside <main>": `<main><div id="navigation"><a>Maps</a><a>Film</a><a>{Art|Music}</a></div>${CONTENT}</main>`,
  "a rotating testimonial": `<main>${CONTENT}<div class="testimonial">{Great|Superb} staff</div></main>`,
};

const INSIDE = {
  "a closure that mentions a sale": `<header>{|<p>Closed on Black Friday</p>}</header>${MAIN}`,
  "tickets in a sidebar": `${MAIN}<aside><p>Tickets {soon|now} on sale</p></aside>`,
  "a sum in the header": `<header><p>Raised: {12,500|13,100} euros</p></header>${MAIN}`,
  "a headline that its publisher calls a promo": `${CONTENT}<div class="promo"><a>{New wing planned|Roof repaired}</a></div>`,
  "figures in a box named like an advert": `${CONTENT}<div class="city-ads">${"<p>Counts are updated daily at two.</p>".repeat(8)}<p>Cases: {26|37}</div>`,
  "a page of classifieds": `<main>${'<div class="ad">A bicycle in good order, hardly used</div>'.repeat(20)}<div class="ad">{Desk|Lamp}</div></main>`,
  "a notice in the header": `<header><a>Home</a>{|<p>Closed for snow</p>}</header>${MAIN}`,
  "opening hours in the footer": `${MAIN}<footer><p>Mon–Fri 9–{17|18}</p></footer>`,
  "a fact in a sidebar": `${MAIN}<aside><p>Room {Oak|Elm}</p></aside>`,
  "an article's own header": `<article><header><h2>{Old|New} rules</h2></header>${PROSE}</article>`,
  "a card's footer": `${CONTENT}<div class="card-footer">{Ready|Waiting}</div>`,
  "a restaurant's menu": `${CONTENT}<div class="menu"><p>{Leek|Onion} soup</p></div>`,
  "a policy's section on cookies": `<main>${CONTENT}<div id="cookie-notice"><p>Cookies last {6|13} months.</p></div></main>`,
  "a policy's section on advertising": `${CONTENT}<section id="advertising"><p>We {never|may} share data.</p></section>`,
  "a promotional price": `${CONTENT}<div class="promo-price">{$9|$7}</div>`,
  "the recommended plan": `${CONTENT}<div class="plan most-popular recommended">{$9|$7}</div>`,
  "text after an unclosed <nav>": `<nav><a>Home</a>${CONTENT}<p>Fee {5|6}`,
  "a page wrapped in a misleading class": `<div class="cookie-banner-open">${PROSE}<p>Fee {5|6}</div>`,
  "links that fill <main>": `<main><h1>Files</h1><nav><a>Annual report {2025|2026}</a></nav></main>`,
  "a page of nothing but a menu": `<nav><a>{Maps|Music}</a></nav>`,
};

for (const [name, template] of Object.entries(OUTSIDE)) {
  test(`${name} is not content`, () =>
    assert.equal(compareVersions(template).changed, false));
}
for (const [name, template] of Object.entries(INSIDE)) {
  test(`${name} is content`, () =>
    assert.equal(compareVersions(template).changed, true));
}
