import dns from "node:dns";
import { isIP } from "node:net";
import { FETCH_TIMEOUT_MS } from "@webhook-inbox/contract/limits";
import { buildConnector } from "undici";
import { OutboundError } from "./errors.js";

/**
 * Opens sockets only to addresses that `mayReach`. The socket is handed the
 * very addresses that were tested, so a name cannot change its answer between.
 */
export function guardedConnector(mayReach) {
  const connect = buildConnector({
    timeout: FETCH_TIMEOUT_MS,
    // Makes the socket ask `lookup` for all of a name's addresses.
    autoSelectFamily: true,
    lookup: (hostname, options, done) =>
      dns.lookup(hostname, options, (error, found) => {
        const allowed = found?.filter(({ address }) => mayReach(address));
        if (allowed?.length > 0) done(null, allowed);
        else done(error ?? new OutboundError("private_address"));
      }),
  });

  return (options, done) =>
    isIP(options.hostname) && !mayReach(options.hostname)
      ? queueMicrotask(() => done(new OutboundError("private_address")))
      : connect(options, done);
}
