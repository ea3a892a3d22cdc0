import { PAGE_MAX_ITEMS } from "@webhook-inbox/contract/limits";

import api from "~/network/api";

import { appendPage, applyChanges, matches } from "./cardList";
import { NO_FILTER, clearInbox, shownListName, useInbox } from "./state";

const PAGE_ITEMS = 50;

// By part of the state, the one request whose answer is still wanted, as the
// changes that arrived since it left: its answer may be older than they are.
const awaited = new Map();

const filterOf = (name) =>
  name === "all" ? NO_FILTER : useInbox.getState().filter;

/** Gives `{answer, error, missed}`, or null if the request was superseded. */
async function ask(part, path, params) {
  const missed = [];
  awaited.set(part, missed);
  const outcome = await api.get(path, params).then(
    (answer) => ({ answer, error: null }),
    (error) => ({ error }),
  );
  if (awaited.get(part) !== missed) return null;
  awaited.delete(part);
  return { ...outcome, missed };
}

async function loadPage(name, paging) {
  const filter = filterOf(name);
  const outcome = await ask(name, "/notifications", { ...filter, ...paging });
  if (!outcome) return;
  const { answer, error, missed } = outcome;
  const state = useInbox.getState();
  const next = name === shownListName(state) && { error, loadingMore: false };
  const list =
    answer && paging.cursor ? appendPage(state[name], answer) : answer;
  useInbox.setState({
    ...next,
    ...(list && { [name]: applyChanges(list, missed, filter) }),
  });
}

function reload(name) {
  // As many as are loaded, so that a reader keeps their place.
  const loaded = useInbox.getState()[name]?.items.length ?? 0;
  return loadPage(name, {
    limit: Math.min(Math.max(loaded, PAGE_ITEMS), PAGE_MAX_ITEMS),
  });
}

export async function refreshCounts() {
  const outcome = await ask("counts", "/notifications/counts");
  if (outcome?.answer) useInbox.setState({ counts: outcome.answer });
}

export function refreshInbox() {
  const names = new Set(["all", shownListName(useInbox.getState())]);
  return Promise.all([...[...names].map(reload), refreshCounts()]);
}

export function loadMoreCards() {
  const state = useInbox.getState();
  const name = shownListName(state);
  const cursor = state[name]?.nextCursor;
  if (!cursor || awaited.has(name)) return;
  useInbox.setState({ loadingMore: true, error: null });
  loadPage(name, { cursor, limit: PAGE_ITEMS });
}

/** Takes `{state}`, `{sourceId}` or nothing. Known cards show at once, also offline. */
export function filterInbox(filter = NO_FILTER) {
  const isOn = filter !== NO_FILTER;
  const known = useInbox.getState().all?.items ?? [];
  const items = isOn ? known.filter((card) => matches(card, filter)) : [];
  awaited.delete("filtered");
  useInbox.setState({
    filter,
    filtered: items.length > 0 ? { items, nextCursor: null } : null,
    error: null,
    loadingMore: false,
  });
  return reload(isOn ? "filtered" : "all");
}

export function changeCards(changes) {
  awaited.forEach((missed) => missed.push(...changes));
  const changed = (list, name) =>
    list && applyChanges(list, changes, filterOf(name));
  useInbox.setState(({ all, filtered }) => ({
    all: changed(all, "all"),
    filtered: changed(filtered, "filtered"),
  }));
}

export function forgetInbox() {
  awaited.clear();
  return clearInbox();
}
