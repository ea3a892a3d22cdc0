import { promisify } from "node:util";
import zlib from "node:zlib";
import { FETCH_MAX_BYTES } from "@webhook-inbox/contract/limits";
import { OutboundError } from "./errors.js";

export const ACCEPTED_ENCODINGS = "gzip, br";
const DECOMPRESSORS = new Map([
  ["gzip", promisify(zlib.unzip)],
  ["x-gzip", promisify(zlib.unzip)],
  ["deflate", promisify(zlib.unzip)],
  ["br", promisify(zlib.brotliDecompress)],
]);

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
  const decompress = DECOMPRESSORS.get(encoding?.toLowerCase());
  if (!decompress || size === 0) return bytes;
  try {
    return await decompress(bytes, { maxOutputLength: FETCH_MAX_BYTES });
  } catch ({ code }) {
    throw new OutboundError(
      code === "ERR_BUFFER_TOO_LARGE" ? "too_large" : "bad_encoding",
    );
  }
}

export function dropBody(stream) {
  // Destroying an unread body is reported as an error, though it is meant.
  stream.on("error", () => {}).destroy();
  return Buffer.alloc(0);
}
