/** Holds, for each release, VERSION.sqlite.gz and what that release answered from it. */
export const FIXTURES = new URL("../fixtures/", import.meta.url);

export const FIXTURE_ENV = {
  SECRET_KEY: "only-for-the-fixtures",
  DATABASE_URL: "",
};

/** Stored sealed, so they show only in the requests that the server makes. */
export const SEALED = { chatPath: "/chat/room", headerValue: "let-me-in" };
