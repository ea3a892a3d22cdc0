import { invalid } from "../platform/errors.js";

const NO_HEADER = { headerName: null, headerValueEnc: null };
const SET_BY_HTTP =
  /^(?:host|connection|keep-alive|upgrade|expect|te|transfer-encoding|content-length|accept-encoding|if-none-match|if-modified-since)$/i;
// Shorter values, such as an API's version, also occur in pages by chance.
const TOKEN_MIN_CHARS = 12;

const originOf = (address) => URL.parse(address)?.origin;

/** The header columns of `watch` once it points at `targetUrl` and is given these. */
export function headerColumns(secrets, watch, targetUrl, given) {
  const headerName = given.headerName?.trim().replace(/:$/, "");
  const value = given.headerValue?.trim();
  const isKept =
    watch.headerName &&
    (!watch.targetUrl || originOf(watch.targetUrl) === originOf(targetUrl));
  const name = "headerName" in given ? headerName : watch.headerName;

  if (value && !name) throw invalid("Give the header's name.", "headerName");
  if (!name) return NO_HEADER;
  if (SET_BY_HTTP.test(name))
    throw invalid(`A watch cannot set the ${name} header.`, "headerName");
  if (value) return { headerName: name, headerValueEnc: secrets.seal(value) };
  if (isKept) return { headerName: name, headerValueEnc: watch.headerValueEnc };
  if (name === watch.headerName) return NO_HEADER;
  throw invalid("Give the header's value.", "headerValue");
}

/** The header to send to `address`: none outside the target's origin. */
export function secretHeaderFor(secrets, watch, address) {
  return watch.headerName && originOf(address) === originOf(watch.targetUrl)
    ? { name: watch.headerName, value: secrets.unseal(watch.headerValueEnc) }
    : null;
}

/** Debug endpoints echo the request, and what is read gets stored and shown. */
export function withoutEcho(body, secretHeader) {
  const token = secretHeader?.value.split(/\s/).at(-1) ?? "";
  if (token.length < TOKEN_MIN_CHARS || !body.includes(token)) return body;
  // Digits stay digits, so that JSON stays JSON.
  const mask = /^\d+$/.test(token) ? "0" : "[hidden]";
  return Buffer.from(body.toString("latin1").replaceAll(token, mask), "latin1");
}
