import { decodeBuffer } from "encoding-sniffer";

// Browsers also honour a charset declared after the standard's first kilobyte.
const SNIFFED_BYTES = 4096;

/** A response's body as text, decoded as a browser would. */
export function decodeBody({ body, headers }) {
  return decodeBuffer(body, {
    transportLayerEncodingLabel: /charset=["']?([\w:.-]+)/i.exec(
      headers["content-type"] ?? "",
    )?.[1],
    defaultEncoding: "utf-8",
    maxBytes: SNIFFED_BYTES,
  });
}
