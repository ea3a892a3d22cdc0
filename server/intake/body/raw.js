const NO_BYTES = Buffer.alloc(0);
const MEDIA_TYPE = /^[\w.+-]+\/[\w.+-]+\s*(?:;|$)/;

/** Makes every request's body a Buffer, whatever type it claims. */
export function acceptRawBodies(app) {
  app.addHook("onRequest", ({ raw: { headers } }, reply, done) => {
    // Fastify would refuse a mistyped one, such as "json".
    if (!MEDIA_TYPE.test(headers["content-type"]))
      delete headers["content-type"];
    done();
  });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (request, bytes, done) =>
    done(null, bytes),
  );
  app.addHook("preHandler", (request, reply, done) => {
    request.body ??= NO_BYTES;
    done();
  });
}
