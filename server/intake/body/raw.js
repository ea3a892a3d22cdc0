import { SEND_MAX_BYTES } from "@webhook-inbox/contract/limits";
import { TOO_LARGE, decompress } from "../../platform/decompress.js";
import { invalid, refusal } from "../../platform/errors.js";

const NO_BYTES = Buffer.alloc(0);
const MEDIA_TYPE = /^[\w.+-]+\/[\w.+-]+\s*(?:;|$)/;

function refuseEncoded({ code }) {
  throw code === TOO_LARGE
    ? refusal("too_large", {
        message: "A compressed request may unpack to 1 MB at most.",
      })
    : invalid("The body is not compressed as its Content-Encoding says.");
}

function readBytes({ headers }, bytes, done) {
  const encoding = headers["content-encoding"];
  if (!encoding) return done(null, bytes);
  return decompress(bytes, encoding, SEND_MAX_BYTES).catch(refuseEncoded);
}

/** Makes every request's body a Buffer, whatever type it claims. */
export function acceptRawBodies(app) {
  app.addHook("onRequest", ({ raw: { headers } }, reply, done) => {
    // Fastify would refuse a mistyped one, such as "json".
    if (!MEDIA_TYPE.test(headers["content-type"]))
      delete headers["content-type"];
    done();
  });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, readBytes);
  app.addHook("preHandler", (request, reply, done) => {
    request.body ??= NO_BYTES;
    done();
  });
}
