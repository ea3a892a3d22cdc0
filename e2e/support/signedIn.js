const TOKEN_KEY = "webhook-inbox.token";

/** Playwright's context options for the app of `server`, signed in if there is an `owner`. */
export function signedInAs(server, owner) {
  const localStorage = owner ? [{ name: TOKEN_KEY, value: owner.token }] : [];
  return {
    baseURL: `${server.url}/app/`,
    storageState: {
      cookies: [],
      origins: [{ origin: server.url, localStorage }],
    },
  };
}
