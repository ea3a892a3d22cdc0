import { decodeBuffer } from "encoding-sniffer";

const BYTE_ORDER_MARK_BYTES = 3;

/** What a Content-Type header claims: `json`, `form`, `multipart` or `text`. */
export function readContentType(header = "") {
  return {
    format: formatOf(header.split(";", 1)[0].trim().toLowerCase()),
    charset: /charset="?([\w-]+)/i.exec(header)?.[1],
  };
}

function formatOf(mediaType) {
  if (mediaType.endsWith("/json") || mediaType.endsWith("+json")) return "json";
  if (mediaType === "multipart/form-data") return "multipart";
  if (mediaType === "application/x-www-form-urlencoded") return "form";
  return mediaType === "" ? "form" : "text";
}

export function decodeText(bytes, charset) {
  return decodeBuffer(bytes, {
    transportLayerEncodingLabel: charset,
    defaultEncoding: "utf-8",
    // Any further, and a <meta charset> quoted in a log would be believed.
    maxBytes: BYTE_ORDER_MARK_BYTES,
  });
}

/** True for what an image or an archive looks like once decoded as text. */
export function isBinary(text) {
  return text.includes("\0") && text.includes("\ufffd");
}
