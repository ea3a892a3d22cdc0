// feeds/ holds RSS, Atom, JSON Feed and Statuspage files. A watch first reads
// an earlier state, made from the file itself, and must announce the difference.
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { answer, checker } from "../../server/testing/answers.js";
import { feed } from "../../server/watches/kinds/feed.js";

const XML_ENTRY = /<(item|entry)[\s>].*?<\/\1>/gs;
const XML_ID = /<(guid|id)\b[^>]*>(.*?)<\/\1>/s;
const GARBLED = /\uFFFD|[ÃÂ][\x80-\xbf]|[À-ÿ]{5}|&#?\w+;|<\/\w+>|CDATA/;

/** The file before its first entry or present status, and its number of entries. */
function earlierState(bytes) {
  // Latin-1 carries the bytes of any charset there and back.
  const source = bytes.toString("latin1");
  if (!source.trimStart().startsWith("{")) {
    const entries = source.match(XML_ENTRY) ?? [];
    return {
      earlier: Buffer.from(source.replace(entries[0], ""), "latin1"),
      count: new Set(entries.map((entry) => XML_ID.exec(entry)?.[2] ?? entry))
        .size,
    };
  }
  const { items, ...rest } = JSON.parse(bytes);
  return items
    ? { earlier: { ...rest, items: items.slice(1) }, count: items.length }
    : { earlier: { ...rest, status: { description: "An earlier status" } } };
}

function faultsOf(bytes) {
  const { earlier, count } = earlierState(bytes);
  const check = checker(feed);
  // The watch is older than every entry, so none is passed over for its date.
  const [, now, again] = [earlier, bytes, bytes].map((content) =>
    check({ ...answer(content), at: 0 }),
  );
  if (!now.state) return [now.error ?? "is not read as a feed"];
  const knowsNothing = { state: { seen: [], oldBefore: 0 } };
  const found = feed.read(answer(bytes), {}, knowsNothing).news?.count;
  return [
    found !== count && `has ${count} entries, not ${found}`,
    !now.message?.title.endsWith(now.value) && "does not announce its news",
    again.message && "announces its news twice",
    GARBLED.test(`${now.excerpt} ${now.message?.title} ${now.message?.body}`) &&
      "is garbled",
  ].filter(Boolean);
}

export default async function scoreFeeds(dir) {
  const folder = path.join(dir, "feeds");
  const files = await readdir(folder);
  const failures = [];
  for (const file of files) {
    const faults = faultsOf(await readFile(path.join(folder, file)));
    if (faults.length > 0) failures.push(`${file} ${faults.join(", ")}`);
  }
  return [
    {
      name: "Feeds and status pages that announce their news once",
      passed: files.length - failures.length,
      total: files.length,
      ok: failures.length === 0,
      failures,
    },
  ];
}
