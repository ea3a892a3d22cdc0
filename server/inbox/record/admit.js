import { mayNotify } from "../../plans/entitlement.js";
import { refusal } from "../../platform/errors.js";
import { cleanText, cutText } from "../../policy/text.js";
import { keyRefusal } from "../../sources/keys.js";
import { storeArrival } from "./store.js";

const REASON_MAX_CHARS = 500;

function refused(error) {
  // The message may quote what the sender sent.
  return {
    outcome: "refused",
    reason: cutText(cleanText(error.message), REASON_MAX_CHARS),
    answer: error,
  };
}

function doorRefusal({ key, sender, send }, now) {
  const isUnsigned = sender.signingSecretEnc && !send.signed;
  return (
    keyRefusal(key, now) ??
    send.refusal ??
    (isUnsigned ? refusal("bad_signature") : null)
  );
}

function storeWithinPlan(batch, arrival) {
  const { user } = arrival.owner;
  if (arrival.sender.notice || mayNotify(user, batch.now))
    return storeArrival(batch, arrival);
  if (!user.paywallDue) {
    user.paywallDue = true;
    batch.changedUsers.add(user);
  }
  return refused(refusal("trial_used"));
}

function storeOnce(batch, arrival) {
  const { answerId: id, key } = arrival;
  if (batch.answers.has(id)) {
    const reason =
      "This request had already been received, so it was answered as before.";
    return { outcome: "repeated", reason, answer: batch.answers.get(id) };
  }
  const result = storeWithinPlan(batch, arrival);
  if (id && result.outcome !== "refused") {
    batch.answers.set(id, result.answer);
    batch.newAnswers.push({
      id,
      sourceId: key.sourceId,
      answer: result.answer,
    });
  }
  return result;
}

/** The answer to one send, or its Refusal. What it changes is added to `batch`. */
export function settleArrival(batch, arrival) {
  const { key, sender, send } = arrival;
  if (!sender) return refusal("unknown_key");
  if (!key) return storeWithinPlan(batch, arrival).answer;

  const stopped = doorRefusal(arrival, batch.now);
  const { outcome, reason, answer } = stopped
    ? refused(stopped)
    : storeOnce(batch, arrival);
  batch.activity.push({
    key,
    send,
    outcome,
    reason,
    notificationId: answer.id,
  });
  if (key.age > 0) batch.usedOldKeys.add(key.hash);
  if (!stopped && sender.expectEveryMin) batch.heardSenders.add(sender);
  return answer;
}
