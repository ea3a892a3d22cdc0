import { promisify } from "node:util";
import zlib from "node:zlib";

export const ACCEPTED_ENCODINGS = "gzip, br";
export const TOO_LARGE = "ERR_BUFFER_TOO_LARGE";

const DECOMPRESSORS = new Map([
  ["gzip", promisify(zlib.unzip)],
  ["x-gzip", promisify(zlib.unzip)],
  ["deflate", promisify(zlib.unzip)],
  ["br", promisify(zlib.brotliDecompress)],
]);

/** Undoes a Content-Encoding. Past `maxBytes` it fails with the code TOO_LARGE. */
export async function decompress(bytes, encoding, maxBytes) {
  const undo = DECOMPRESSORS.get(encoding?.toLowerCase());
  return undo && bytes.length > 0
    ? undo(bytes, { maxOutputLength: maxBytes })
    : bytes;
}
