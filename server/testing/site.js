import { once } from "node:events";
import { createServer } from "node:http";
import { isIPv6 } from "node:net";
import { text } from "node:stream/consumers";

/**
 * A web site on a free loopback port, until the test `t` ends.
 *
 * An answer is a string of HTML, `{status, headers, body}`, `{json}`, or a
 * function of the request and Node's response that gives one of those. A
 * function that gives nothing has taken the response over.
 */
export async function startSite(t, host = "127.0.0.1") {
  const answers = new Map();
  const requests = [];

  const server = createServer(async (incoming, response) => {
    const { method, url: path, headers } = incoming;
    const request = {
      method,
      path,
      headers,
      body: await text(incoming).catch(() => ""),
    };
    requests.push(request);
    const queue = answers.get(path) ?? [{ status: 404, body: "Not found" }];
    const next = queue.length > 1 ? queue.shift() : queue[0];
    const given =
      typeof next === "function" ? await next(request, response) : next;
    if (given === undefined) return;
    const answer = typeof given === "string" ? { body: given } : given;
    const isJson = "json" in answer;
    response.writeHead(answer.status ?? 200, {
      "content-type": isJson ? "application/json" : "text/html; charset=utf-8",
      ...answer.headers,
    });
    response.end(isJson ? JSON.stringify(answer.json) : answer.body);
  });
  await once(server.listen(0, host), "listening");
  const url = `http://${isIPv6(host) ? `[${host}]` : host}:${server.address().port}`;

  function stop() {
    server.close();
    server.closeAllConnections();
  }
  t.after(stop);

  return {
    url,
    requests,
    stop,
    /** Serves the answers in turn and then keeps to the last. Gives the address. */
    serve(path, ...inTurn) {
      answers.set(path, inTurn);
      return url + path;
    },
    /**
     * Leaves the next request unanswered, and gives later ones `afterwards`.
     * Settles when it arrives, with a function that takes its answer.
     */
    hold: (path, afterwards) =>
      new Promise((arrived) =>
        answers.set(path, [() => new Promise(arrived), afterwards]),
      ),
  };
}
