const MISREAD_BYTES = /Ã[¡-¿ ]|Â|â€|\ufffd/;
const NOT_PLAIN = /[^!-~£¥€]/g;
// Read as Latin-1, each of these leaves "â" and two invisible characters.
const TYPOGRAPHIC = /[‐-‧]/g;
const MASKED_EMAIL = "[email protected]";
const EMAIL = /[\w.+-]{1,64}@[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){1,5}/gi;

const equalWith = (pattern, text, before, after) =>
  before.replace(pattern, text) === after.replace(pattern, text);

/** Whether two lines differ only in that Cloudflare hides the addresses of one. */
export const isEmailMasked = (before, after) =>
  before.includes(MASKED_EMAIL) !== after.includes(MASKED_EMAIL) &&
  equalWith(EMAIL, MASKED_EMAIL, before, after);

/** Whether two lines of mostly ASCII differ only where one has misread its accents. */
export function isGarbled(before, after) {
  if (equalWith(TYPOGRAPHIC, "â", before, after))
    return (before + after).includes("â");
  if (MISREAD_BYTES.test(before) === MISREAD_BYTES.test(after)) return false;
  const [first, second] = [before, after].map((text) =>
    text.replaceAll("â€", "").replace(NOT_PLAIN, ""),
  );
  return (
    first === second && first.length > Math.min(before.length, after.length) / 2
  );
}
