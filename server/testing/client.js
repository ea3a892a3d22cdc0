import assert from "node:assert/strict";

/**
 * Calls the server at `url` with a token or key. `request` gives `{status,
 * headers, body}`; the verbs give the body and fail on anything but 2xx.
 */
export function createClient(url, token) {
  async function request(method, path, body, headers) {
    const response = await fetch(url + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
        ...headers,
      },
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : null,
    };
  }

  const verb = (method) => async (path, body, headers) => {
    const answer = await request(method, path, body, headers);
    assert.ok(
      answer.status < 300,
      `${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`,
    );
    return answer.body;
  };

  return {
    request,
    get: verb("GET"),
    post: verb("POST"),
    put: verb("PUT"),
    patch: verb("PATCH"),
    delete: verb("DELETE"),
  };
}

/** A client for a signed-in user. Its sources come with `send` and `trySend`. */
export function createOwner(url, { token, user }) {
  const client = createClient(url, token);
  return {
    ...client,
    token,
    user,
    cards: async (query = "") =>
      (await client.get(`/notifications${query}`)).items,

    /** Every item of a list, over all its pages. */
    async all(path) {
      const items = [];
      let cursor;
      do {
        const query = new URLSearchParams({
          limit: 200,
          ...(cursor && { cursor }),
        });
        const page = await client.get(`${path}?${query}`);
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
    async addSource(fields) {
      const source = await client.post("/sources", {
        name: "Backups",
        ...fields,
      });
      const sender = createClient(url, source.key);
      return {
        ...source,
        send: (message, headers) => sender.post("/send", message, headers),
        trySend: (message, headers) =>
          sender.request("POST", "/send", message, headers),
      };
    },
  };
}

/** `plan` is "send" or "watch"; without it the account is on trial. */
export async function signIn(
  url,
  codeFor,
  { email = "owner@example.org", plan, timeZone } = {},
) {
  const visitor = createClient(url);
  await visitor.post("/auth/code", { email });
  const code = await codeFor(email);
  const owner = createOwner(
    url,
    await visitor.post("/auth/verify", { email, code, timeZone }),
  );
  if (plan)
    owner.user = await owner.post("/billing/purchase", {
      productId: `${plan}_yearly`,
    });
  return owner;
}
