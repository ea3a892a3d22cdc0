import { createHash } from "node:crypto";
import { DAY_MS, SECOND_MS } from "@webhook-inbox/contract/time";

// Some sites keep their ETag when the page changes.
const TRUSTED_MS = DAY_MS;

/** What recognises this answer to `address` when it comes again. */
export function validatorsOf(address, version, response) {
  const { status, url, headers, body, at } = response;
  const { etag, date, "last-modified": modified } = headers;
  // A page can change twice within the one second that this header names.
  const isSettled = (Date.parse(date) || at) - Date.parse(modified) > SECOND_MS;
  return {
    address,
    version,
    url,
    at,
    etag,
    lastModified: isSettled ? modified : undefined,
    hash: createHash("sha256")
      .update(`${status} ${url} ${headers["content-type"]}\n`)
      .update(body)
      .digest("base64"),
  };
}

export function conditionalHeaders(validators, now) {
  if (!validators || now - validators.at > TRUSTED_MS) return {};
  const { etag, lastModified } = validators;
  if (etag) return { "if-none-match": etag };
  return lastModified ? { "if-modified-since": lastModified } : {};
}
