import {
  FETCH_MAX_REDIRECTS,
  FETCH_TIMEOUT_MS,
} from "@webhook-inbox/contract/limits";
import { Agent } from "undici";
import { ACCEPTED_ENCODINGS } from "../decompress.js";
import { VERSION } from "../version.js";
import { parseWebUrl } from "../webUrl.js";
import { createAddressPolicy } from "./addresses.js";
import { dropBody, readBody } from "./body.js";
import { guardedConnector } from "./connector.js";
import { OutboundError, asOutboundError } from "./errors.js";

const REDIRECTS = [301, 302, 303, 307, 308];
// Large sites send more cookies and policies than Node's 16 KB allow.
const HEADERS_MAX_BYTES = 128 * 1024;
const OWN_HEADERS = {
  "user-agent": `Mozilla/5.0 (compatible; webhook-inbox/${VERSION})`,
  accept: "*/*",
  "accept-encoding": ACCEPTED_ENCODINGS,
};

function webAddress(address, base) {
  const url = parseWebUrl(address, base);
  if (!url) throw new OutboundError("bad_address");
  return url;
}

function withOneValueEach(headers) {
  for (const [name, value] of Object.entries(headers))
    if (Array.isArray(value)) headers[name] = value.at(-1);
  return headers;
}

async function exchange(agent, address, options, signal) {
  const { method = "GET", body, statusOnly } = options;
  const { followRedirects = method === "GET" } = options;
  let { secretHeader } = options;
  let url = webAddress(address);

  for (let hop = 0; hop <= FETCH_MAX_REDIRECTS; hop += 1) {
    const answer = await agent.request({
      origin: url.origin,
      path: url.pathname + url.search,
      method,
      body,
      signal,
      headers: {
        ...OWN_HEADERS,
        ...options.headers,
        ...(secretHeader && {
          [secretHeader.name.toLowerCase()]: secretHeader.value,
        }),
      },
    });
    const status = answer.statusCode;
    const headers = withOneValueEach(answer.headers);
    if (!(followRedirects && REDIRECTS.includes(status) && headers.location)) {
      const bytes = statusOnly
        ? dropBody(answer.body)
        : await readBody(answer.body, headers["content-encoding"]);
      return { status, url: url.href, headers, body: bytes };
    }
    dropBody(answer.body);
    // Headers arrive as Latin-1, but browsers read this one as UTF-8.
    const location = Buffer.from(headers.location, "latin1").toString();
    const next = webAddress(location, url);
    if (next.origin !== url.origin) secretHeader = null;
    url = next;
  }
  throw new OutboundError("too_many_redirects");
}

/** The one client for addresses that users give: watches, chat and webhooks. */
export function createOutbound({ allowPrivateTargets }) {
  const agent = new Agent({
    connect: guardedConnector(createAddressPolicy(allowPrivateTargets)),
    maxHeaderSize: HEADERS_MAX_BYTES,
  });

  return {
    /**
     * Gives `{status, url, headers, body}` for any status, or throws an
     * OutboundError. Options: `method`, `headers`, `body`, `signal`,
     * `followRedirects` (on for GET), `statusOnly` to leave the body unread, and
     * `secretHeader: {name, value}`, which never leaves the address's origin.
     */
    async request(address, options = {}) {
      if (options.signal?.aborted) throw new OutboundError("aborted");
      const chain = new AbortController();
      const stop = () => chain.abort(new OutboundError("aborted"));
      const deadline = setTimeout(
        () => chain.abort(new OutboundError("timeout")),
        FETCH_TIMEOUT_MS,
      );
      options.signal?.addEventListener("abort", stop);
      try {
        return await new Promise((resolve, reject) => {
          // undici heeds a signal only once it has a connection.
          chain.signal.onabort = () => reject(chain.signal.reason);
          exchange(agent, address, options, chain.signal).then(resolve, reject);
        });
      } catch (error) {
        throw asOutboundError(error);
      } finally {
        clearTimeout(deadline);
        options.signal?.removeEventListener("abort", stop);
      }
    },

    close: () => agent.destroy(),
  };
}
