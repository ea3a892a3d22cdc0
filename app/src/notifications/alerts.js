import { ALERT_BODY_MAX_CHARS } from "@webhook-inbox/contract/limits";

import { bodyBelowTitle } from "~/lib/cardText";

import tray from "./tray";

// At the start, since Android asks no permission for an app without a channel.
let lastStep = tray.prepare();

/** One step at a time, so that a silent update never overtakes an alert. */
function inTurn(step) {
  lastStep = lastStep.then(step, step);
  return lastStep;
}

function entryOfCard(id, { title, body, count }) {
  return {
    tag: id,
    path: `notifications/${id}`,
    title: count > 1 ? `${title} ×${count}` : title,
    body: [...bodyBelowTitle({ title, body })]
      .slice(0, ALERT_BODY_MAX_CHARS)
      .join(""),
  };
}

function entryOf(alert) {
  const { notificationId, digestId, id } = alert;
  if (notificationId) return entryOfCard(notificationId, alert);
  if (digestId) return { tag: digestId, path: `digests/${digestId}` };
  return { tag: id, path: "inbox" };
}

export async function showAlert(alert) {
  // The badge follows the inbox's count of unread cards.
  if (alert.reach === "badge") return;
  await inTurn(() => tray.show({ ...alert, ...entryOf(alert), silent: false }));
}

/** Counts up the alerts of cards that repeated; removes those of read or deleted ones. */
export function updateAlerts(changedCards) {
  const cards = new Map(changedCards.map((card) => [card.id, card]));
  const isDone = (card) => card.deleted || card.read;
  if (!changedCards.some((card) => isDone(card) || card.count > 1)) return;

  inTurn(async () => {
    for (const { tag, count } of await tray.list()) {
      const card = cards.get(tag);
      if (!card) continue;
      if (isDone(card)) await tray.dismiss(tag);
      else if (card.count > count && card.state !== "held") {
        await tray.show({
          ...card,
          ...entryOfCard(tag, card),
          id: `${tag} ${card.count}`,
          silent: true,
        });
      }
    }
  });
}

export function clearAlerts() {
  return inTurn(() => Promise.all([tray.dismissAll(), tray.setBadge(0)]));
}
