import { EDGE, finderOf, wordsOf } from "../patterns.js";

const LABEL =
  wordsOf(`(?:request|session|trace|ray|correlation|visitor|consent|client|instance|page|debug)[ _-]?id,
  (?:csrf|xsrf)(?:[ _-]token)?, nonce, served (?:by|from), your ip(?: address)?(?: is)?,
  votre (?:adresse )?ip, ihre ip(?:-adresse)?`);
const LOOSE_LABEL = wordsOf(
  "token, session, build, ref, reference, etag, cache",
);
const MACHINE = wordsOf("server, serveur, host, node, pod");
const HAS_DIGIT = /\d/;
const SCRAMBLED = /\d[a-z]+\d|[a-z]\d+[a-z]/i;
// Someone may be watching for exactly these.
const PUBLISHED =
  finderOf(`sha-?\\d*(?:sum)?, md5, checksum, digest, hash, fingerprint, commit,
  key, address, wallet, iban, account, code, coupon, voucher, serial, version, tracking, model,
  latest, order, booking, case, phone, number, total`);

const looksRandom = ({ span, lead }) =>
  SCRAMBLED.test(span) && !PUBLISHED.test(lead);

/** Whether a line is one long random word or number, and the line above does not say why. */
export const isBareToken = (line, above) =>
  /^[1-9]\d{11,18}(?<!000)$/.test(line)
    ? !above.endsWith(":") && !PUBLISHED.test(above)
    : /^[\da-z]{20,200}$/i.test(line) &&
      looksRandom({ span: line, lead: above });

export const TOKEN_RULES = [
  ...[
    {
      pattern: String.raw`${EDGE}([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}(?:[:.-][\da-f]{4,40}${EDGE})?)`,
      applies: ({ lead }) => !PUBLISHED.test(lead),
    },
    {
      pattern: String.raw`${LABEL}[ :=#|]{1,4}([\w.:+/=-]{3,200})`,
      applies: ({ span }) => HAS_DIGIT.test(span),
    },
    {
      pattern: String.raw`${LOOSE_LABEL}[ :=#|]{1,4}([\w+/=-]{7,200})(?![.\w]\w)`,
      applies: looksRandom,
    },
    { pattern: String.raw`^${MACHINE}:? ([a-z][a-z-]{1,30}\d[\w-]{0,30})$` },
    // The sum that a form asks of its sender.
    { pattern: String.raw`(?:^|what is )(\d\d? ?\+ ?\d\d?) ?[=?]$` },
  ].map((rule) => ({ ...rule, reason: "Token" })),
  {
    reason: "Build number",
    pattern: String.raw`(?:©|powered by).{0,80}? (v?\d{1,4}(?:\.\d{1,5}){2,3})$`,
  },
  { reason: "Render time", pattern: String.raw`^(\d{1,5}) queries in \d` },
  {
    reason: "Render time",
    pattern: String.raw`(?:generated|rendered) (?:at|on|by) .{1,40}? in (\d[\d.,]{0,20} ?(?:ms|s|sec[a-z]{0,4}))${EDGE}`,
  },
  {
    reason: "Render time",
    pattern: String.raw`results \((\d{1,3}[.,]\d{1,6} seconds)\)`,
  },
  {
    reason: "Render time",
    pattern: String.raw`${wordsOf(`(?:generated|rendered|page (?:loaded|created|served|processed)|executed|(?<=\\d )queries) in, page took,
      (?:load|render|generation|execution) time, générée? en, generiert in, generad[oa] en`)}:? (\d[\d.,]{0,20} ?(?:ms|s|se[ckg][a-z]{0,6})${EDGE}(?:\D{1,10}\d{1,5} queries)?)`,
  },
];
