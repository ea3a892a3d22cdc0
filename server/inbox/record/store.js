import { currentPlan } from "../../plans/entitlement.js";
import { decide } from "../../policy/decide.js";
import { meterAlert } from "../../policy/flood.js";
import { causeToAlertAgain } from "../../policy/merge.js";
import { normaliseMessage } from "../../policy/message.js";
import { isLouder } from "../../policy/reach.js";
import { noticeAbout } from "../../sources/senders.js";
import { arrivalOf } from "./batch.js";
import { addCard, deliverCard, holdCard, mergeIntoCard } from "./cards.js";

function cardToMergeInto(batch, { sender, groupKey }) {
  const card = batch.openCards.get(groupKey);
  // Down, up, down is three cards: a watch merges only into its newest.
  return sender.watchId && card?.id !== sender.lastCardId ? undefined : card;
}

function storeFloodNotice(batch, { owner, sender }) {
  const { message } = normaliseMessage({
    title: `${sender.name} is sending a lot`,
    body: `It passed your limit of ${sender.maxAlertsPerMinute} a minute. The rest are stored in the inbox without an alert.`,
  });
  const notice = noticeAbout(
    sender,
    "You set a limit on this source's alerts.",
  );
  storeArrival(batch, arrivalOf({ sender: notice, message }, owner));
}

function isStoppedAsFlood(batch, arrival, decision) {
  const { sourceId, maxAlertsPerMinute } = arrival.sender;
  if (
    !maxAlertsPerMinute ||
    !batch.floods.has(sourceId) ||
    !isLouder(decision.reach, "badge")
  )
    return false;
  const { flood, stopped, notice } = meterAlert(
    batch.floods.get(sourceId),
    decision,
    maxAlertsPerMinute,
    batch.now,
  );
  batch.floods.set(sourceId, flood);
  if (notice) storeFloodNotice(batch, arrival);
  return stopped;
}

/** Adds `alerts` to a decision, given the card it repeats and the sender's pace. */
function weighAlert(batch, arrival, earlier, decision) {
  const { owner, sender } = arrival;
  if (decision.held) return { ...decision, alerts: false };
  let { reason } = decision;
  if (earlier) {
    const cause = causeToAlertAgain(earlier, decision, {
      quiet: owner.quiet,
      alertAgainAfterMin: sender.alertAgainAfterMin,
      now: batch.now,
    });
    if (!cause)
      return {
        ...decision,
        alerts: false,
        reason: `${reason} The latest repeat merged without a new alert.`,
      };
    reason = `${reason} The latest repeat alerted because ${cause}.`;
  }
  if (isStoppedAsFlood(batch, arrival, decision)) {
    reason = `The source passed your limit of ${sender.maxAlertsPerMinute} a minute, so this was only stored.`;
    return { ...decision, alerts: false, reach: "silent", reason };
  }
  return { ...decision, alerts: true, reason };
}

/** Decides one admitted send and makes or updates its card. */
export function storeArrival(batch, arrival) {
  const { send, owner, sender } = arrival;
  const decided = decide(sender, send, owner.quiet, batch.now);
  if (decided.discard) {
    return {
      outcome: "discarded",
      reason: decided.reason,
      answer: { discarded: true },
    };
  }

  const earlier = cardToMergeInto(batch, arrival);
  const decision = weighAlert(batch, arrival, earlier, decided);
  const card = earlier
    ? mergeIntoCard(batch, earlier, send.message, decision)
    : addCard(batch, arrival, decision);
  if (decision.held) holdCard(batch, card, owner, decision);
  if (decision.alerts) deliverCard(batch, card, owner, decision);

  if (
    !earlier &&
    !sender.notice &&
    currentPlan(owner.user, batch.now) === "trial"
  ) {
    owner.user.trialNotificationsUsed += 1;
    batch.changedUsers.add(owner.user);
  }

  const answer = { id: card.id, state: card.state, count: card.count };
  if (send.warnings?.length > 0) answer.warnings = send.warnings;
  return {
    outcome: earlier ? "merged" : "accepted",
    reason: decision.reason,
    answer,
  };
}
