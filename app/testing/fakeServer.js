import { chooseServer } from "~/stores";

const SERVER_URL = "https://inbox.example.org";

/** An answer in the server's error format. */
export function refusal(status, error) {
  return Response.json({ error }, { status });
}

/**
 * Answers the app's requests from `routes`, such as `{"GET /sources": answer}`.
 * An answer is a JSON value, null (204), a `refusal`, or a function of the
 * request that returns one or throws (no connection). Returns the list that
 * each `{route, query, body, headers}` is added to.
 */
export function fakeServer(routes) {
  const requests = [];
  chooseServer(SERVER_URL);

  globalThis.fetch = async (sent) => {
    const url = new URL(sent.url);
    const text = await sent.text();
    const request = {
      route: `${sent.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: text ? JSON.parse(text) : undefined,
      headers: Object.fromEntries(sent.headers),
    };
    requests.push(request);

    if (!(request.route in routes)) {
      return refusal(404, { message: `No answer for ${request.route}` });
    }
    const route = routes[request.route];
    const answer = typeof route === "function" ? await route(request) : route;
    if (answer instanceof Response) return answer.clone();
    return answer == null
      ? new Response(null, { status: 204 })
      : Response.json(answer);
  };
  return requests;
}
