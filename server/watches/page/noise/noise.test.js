import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { compareVersions } from "../../../testing/pages.js";

const inPage = (html) =>
  `<h1>Library</h1><div>${html}</div><p>See you soon.</p>`;

const NOISE = {
  "Relative time": [
    "Active {5 minutes|an hour} ago",
    "Posted {just now|2m ago} by staff",
    "{1 hour, 5 minutes ago|yesterday}",
    "Mis à jour <time>il y a {6 jours|une semaine}</time>",
    "il y a environ {2|3} heures",
    "hace {5 minutos|una hora}",
    "{минуту|5 минут} назад",
    "vor {einer Stunde|3 Tagen}",
    "发布于{3小时|2天}前",
  ],
  Clock: [
    "Reported as of {Sunday, January 1st, 2023 at 11:59 PM|Monday, January 2nd, 2023 at 12:03 AM}.",
    "Server time: {2026-03-01T10:00:00Z|2026-03-01T10:05:00Z}",
    "Generated at {Mon, 02 Mar 2026 10:00:00|Tue, 03 Mar 2026 10:05:00} GMT",
    "Generated {Mon Mar 2 10:00:00 UTC 2026|Tue Mar 3 10:05:00 UTC 2026}",
    "Last updated: 12:00 p.m. on {7/8|7/9}/2026",
    "Current time in Paris: {10:15|10:20}",
    "Today is {Monday, 2|Tuesday, 3} March 2026",
    "Stand: {01.03.2026, 10:00|02.03.2026, 09:15} Uhr",
    "Mis à jour le {1er mars 2026 à 10h00|2 mars 2026 à 9h15}",
    "Actualizado el {1|2} de marzo de 2026 a las 10:00",
    "<dl><dt>Last checked</dt><dd>{10:00|10:05} UTC</dd></dl>",
    "<table><tr><th>Last updated</th><td>{10:00|10:05}</td></tr></table>",
  ],
  Timestamp: [
    "{2026-03-01 10:00:02|2026-03-02 10:05:07} UTC",
    "{2026-03-01T10:00:02.511Z|2026-03-01T10:05:07.003Z}",
    "{Mon, 02 Mar 2026 10:00:41|Tue, 03 Mar 2026 10:07:00} GMT",
  ],
  Countdown: [
    "Sale ends in {02:13:45|02:08:44}",
    "{2h 13m|2h 8m} left",
    "2 days 13 hours {45|10} minutes {09|33} seconds",
  ],
  Counter: [
    "{1,234|1,251} views",
    "{999 views|1.2K views}",
    "{1 comment|2 comments}",
    "Views: {812|813}",
    "<span>14/01/2026</span><span>{2.3k|2.4k} views</span>",
    "{No comments|1 comment}",
    "{1,199|1,200} views",
    "Helpful ({14|15})",
    "Was this page helpful? Yes ({14|15}) No (2)",
    "{1,204|1,210} stars",
    "{1,758|1,914} student reviews",
    "Reviews ({12|13})",
    "<div>Visitors</div><div>{004211|004212}</div>",
    "<div>{4211|4212}</div><div>Followers</div>",
    "{212 out of 325|214 out of 327} found this helpful",
    "{14|9} people are viewing this right now!",
    "Trusted by over {40,000|45,000} companies.",
    "{1.234|1.251} Aufrufe",
    "{1 231 просмотр|1 235 просмотров}",
  ],
  Token: [
    "Request ID: {8f3a9c2b|77aa01fe}",
    "Visitor {0b8f6a52-7c1d-4e0a-9b1f-3d2c5e6f7a80|f1e2d3c4-b5a6-4789-8abc-def012345678}",
    "Spam check: what is {3 + 4|5 + 2}?",
    "{1772359202511|1772359507003}",
    "Served by {web-03|web-11}",
    "Your IP address is {192.0.2.1|192.0.2.77}",
  ],
  "Build number": ["© 2026 Town Library, v{7.5.4|7.5.5}"],
  "Render time": [
    "Page generated in {0.021 seconds with 14|0.3 seconds with 15} queries.",
    "{14 queries in 0.231|15 queries in 0.412} seconds",
  ],
  "Copyright year": [
    "© {2025|2026} Town Library",
    "Copyright {2025|2025–2026} Town Library",
    "© Town Library Ltd. {2025|2026}",
    "{2025|2026} Bibliothèque. Tous droits réservés.",
  ],
  Reordered: [
    "<ul>{<li>Lyon<li>Nice<li>Metz|<li>Metz<li>Lyon<li>Nice}</ul>",
    "{<a>Lyon</a> <a>Nice</a>|<a>Nice</a> <a>Lyon</a>}",
    "Tags: {maps, music, film|film, maps, music}",
    "{<p>Tea<p>$2<p>Cake<p>$4|<p>Cake<p>$4<p>Tea<p>$2}",
    "<table>{<tr><td>Tea<td>$2<tr><td>Cake<td>$4|<tr><td>Cake<td>$4<tr><td>Tea<td>$2}</table>",
  ],
  "Spacing, case or style of quotes": [
    '{It\'s "open"|It’s “Open”}',
    "Closed on{ |<br>}Sundays",
    "Prix{:| :} 5 €",
  ],
  "Masked email address": [
    "Write to {desk@library.example|[email&#160;protected]}.",
  ],
  "Placeholder or stray mark": ["{Loading…|}", "{|;}"],
  "Garbled characters": [
    "Press {“Go”|â\x80\x9cGoâ\x80\x9d}",
    "Books in {Español|EspaÃ±ol}",
    "The {café|caf\ufffd} is open",
  ],
};

const CHANGES = [
  "The fee is {2,99|3,99} EUR.",
  "The fee is {1.5|15} EUR.",
  "Rooms {1 2|12}",
  "It is {-5|5} degrees",
  "The fee is {£|€}5",
  "Last updated: {1|2} March 2026",
  "As of {1|2} February 2026, these terms apply.",
  "As of 1 March at {10|11}:00 the desk will close.",
  "The road is closed as of {10|14}:00.",
  "2026-03-01 {19:30:00|20:00:00} UTC",
  "Last backup: 2026-03-0{1 03:12:45|2 03:11:09}",
  "Debt:<br>{314159265358|314159265999}",
  "Next update: {10|14}:00",
  "As of 10:00, {12|13} roads are closed.",
  "As of 1 March 2026 10:00, {2011|2012} homes are dark.",
  "Updated 09:00 - {10:30|11:30} departure",
  "Doors open today at {18|19}:00",
  "Delivery {today|tomorrow}",
  "Registration closes in {3|10} days",
  "Kick-off time updated: {15:00|17:30}",
  "Prices change as of 1 {March|April} 2026 00:00",
  "Latest build {4f9a2c1|8b3d7e2}",
  "(c) {2000|2010} units or more",
  "{4.5|4.2} stars",
  "Join {3|5} teams",
  "Write to {desk|loans}@library.example",
  "Ships in {3|5} days",
  "Items bought more than {30|14} days ago cannot be returned.",
  "{3|7}日前までキャンセル可能",
  "Up to {5|3} users",
  "{25|15} downloads per month",
  "{10,000|5,000} page views",
  "{10k|5k} visitors",
  "Each patient can have {2|3} visitors.",
  "<p>Residents: 112<p>Visitors: {15|16}",
  `The council voted {last week|today}. ${"More follows. ".repeat(10)}`,
  "Only {3|2} left in stock",
  "<div>Stock</div><div>{5|4}</div><div>Views</div><div>77</div>",
  "<div>77</div><div>Views</div><div>{5|4}</div><div>Seats</div>",
  "Stock: {5|4} Views: 77",
  "<span>${45|49}</span> <a>Reviews</a>",
  "{1,203|1,290} votes",
  "Under the Copyright Act {1976|1988}",
  "Version {1.2.3|1.2.4}",
  "Use code {SAVE10X2|SAVE20X2}",
  "SHA-1:<br>{a9|b9}993e364706816aba3e25717850c26c9cd0d89d",
  "{Paris to Lyon|Lyon to Paris}",
  "<p>Tea<p>{$2|$4}<p>Cake<p>{$4|$2}",
  "<p>API<p>{Operational|Down}<p>Web<p>{Down|Operational}",
  "<table><tr><td>Mon<td>{Soup|Stew}<tr><td>Tue<td>{Stew|Soup}</table>",
  "<dl><dt>Mon<dd>{Soup|Stew}<dt>Tue<dd>{Stew|Soup}</dl>",
  "<h2>Open roads</h2><p>Hill Road{<p>Mill Lane|}<h2>Closed roads</h2><p>Bay Road{|<p>Mill Lane}",
  "<p>Seat free<p>Seat free{<p>Seat free|}",
  "{<p>Tea<p>Cake|<p>Cake<p>Tea<p>Soup}",
];

for (const [reason, templates] of Object.entries(NOISE)) {
  for (const template of templates) {
    test(`${reason} is ignored, and hides no change: ${template}`, () => {
      const { changed, ignored } = compareVersions(inPage(template));
      assert.equal(changed, false);
      assert.deepEqual(
        [...new Set(ignored.map((entry) => entry.reason))],
        [reason],
      );
      assert.equal(
        compareVersions(`${inPage(template)}<p>Fee: {5|6} EUR`).message.title,
        "5 → 6",
      );
      assert.equal(
        compareVersions(inPage(template), { everyChange: true }).changed,
        true,
      );
    });
  }
}

for (const template of CHANGES) {
  test(`it is a change: ${template}`, () => {
    assert.equal(compareVersions(inPage(template)).changed, true);
  });
}

test("only the noisy span of a line is ignored, not the offer beside it", () => {
  const { ignored, message } = compareVersions(
    inPage("Posted {5|9} minutes ago: bicycle for {$80|$60}"),
  );
  assert.equal(message.title, "$80 → $60");
  assert.deepEqual(ignored, [
    {
      reason: "Relative time",
      before: "5 minutes ago",
      after: "9 minutes ago",
    },
  ]);
});

test("any two past times are the same, in each language", () => {
  const locale = fc.constantFrom(
    ..."en de fr es it pt nl pl cs sv fi tr ru uk el ja zh ko".split(" "),
  );
  const age = fc.tuple(
    fc.integer({ min: -59, max: -1 }),
    fc.constantFrom("second", "minute", "hour", "day", "week", "month", "year"),
  );
  fc.assert(
    fc.property(locale, age, age, (language, ...ages) => {
      const [before, after] = ages.map((time) =>
        new Intl.RelativeTimeFormat(language).format(...time),
      );
      assert.equal(
        compareVersions(inPage(`{${before}|${after}}`)).changed,
        false,
      );
    }),
    { seed: 1, numRuns: 400 },
  );
});
