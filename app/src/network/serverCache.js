import { QueryClient } from "@tanstack/react-query";
import { DAY_MS } from "@webhook-inbox/contract/time";

import keys from "~/storage/keys";
import offlineCopy from "~/storage/offlineCopy";

// Android reads back at most 2 MB under one key.
const SAVED_MAX_CHARS = 600_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A server on this machine or network answers without the internet.
    queries: { networkMode: "always", retry: false, gcTime: DAY_MS },
  },
});

/** `shape` is "one" for a single answer and "list" for pages. */
export const answerKey = (path, shape, params = {}) => [path, shape, params];

const firstPageOnly = (data) =>
  data.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

function newestAnswers() {
  let room = SAVED_MAX_CHARS;
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.data != null })
    .map(({ queryKey, state }) => ({
      queryKey,
      data: firstPageOnly(state.data),
      updatedAt: state.dataUpdatedAt,
    }))
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .filter((answer) => {
      const size = JSON.stringify(answer).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
}

const saved = offlineCopy(keys.serverData, newestAnswers);

queryClient.getQueryCache().subscribe(({ action }) => {
  if (action?.type === "success") saved.save();
});

export async function restoreServerData() {
  for (const { queryKey, data, updatedAt } of (await saved.read()) ?? []) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
}

/** Reloads what is on screen; other screens reload when they come back. */
export function refreshServerData() {
  return queryClient.invalidateQueries();
}

/** Takes what a write answered as the answer to `GET path`. */
export function keepAnswer(path, data, params) {
  const queryKey = answerKey(path, "one", params);
  // A read that left before the write would bring the old state back.
  queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}

/** What the list at `path` last said of its item `id`. */
export function listedCopy(path, id) {
  return queryClient
    .getQueryData(answerKey(path, "list"))
    ?.pages.flatMap(({ items }) => items)
    .find((item) => item.id === id);
}

export function forgetAnswer(path) {
  queryClient.removeQueries({ queryKey: [path] });
}

export function forgetServerData() {
  queryClient.clear();
  return saved.clear();
}
