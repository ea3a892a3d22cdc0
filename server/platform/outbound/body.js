import { FETCH_MAX_BYTES } from "@webhook-inbox/contract/limits";
import { TOO_LARGE, decompress } from "../decompress.js";
import { OutboundError } from "./errors.js";

/** A body's decompressed bytes. Reading stops as soon as they pass the limit. */
export async function readBody(stream, encoding) {
  const chunks = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > FETCH_MAX_BYTES) throw new OutboundError("too_large");
    chunks.push(chunk);
  }
  const bytes = Buffer.concat(chunks, size);
  try {
    return await decompress(bytes, encoding, FETCH_MAX_BYTES);
  } catch ({ code }) {
    throw new OutboundError(code === TOO_LARGE ? "too_large" : "bad_encoding");
  }
}

export function dropBody(stream) {
  // Destroying an unread body is reported as an error, though it is meant.
  stream.on("error", () => {}).destroy();
  return Buffer.alloc(0);
}
