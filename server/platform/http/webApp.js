import { extname } from "node:path";
import { fileURLToPath } from "node:url";
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import { refusal } from "../errors.js";

const WEB_BUILD = fileURLToPath(new URL("../../../app/dist", import.meta.url));
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Serves the app's web build. Mount it under /app. */
export async function webApp(app) {
  await app.register(helmet, {
    // Whether there is TLS is the proxy's business; a home server has none.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        upgradeInsecureRequests: null,
      },
    },
  });

  await app.register(staticFiles, {
    root: WEB_BUILD,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      response.setHeader("vary", "accept-encoding");
      response.setHeader(
        "cache-control",
        CONTENT_HASH.test(file)
          ? "public, max-age=31536000, immutable"
          : "no-cache",
      );
    },
  });

  // A screen's address is not a file: the app finds the screen itself.
  app.setNotFoundHandler((request, reply) => {
    const [path] = request.url.split("?");
    if (request.method !== "GET" || extname(path)) throw refusal("not_found");
    return reply.sendFile("index.html");
  });
}
