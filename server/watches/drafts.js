import { EVENTS } from "@webhook-inbox/contract/events";
import { DRAFTS_MAX, DRAFT_LIFETIME_MS } from "@webhook-inbox/contract/limits";
import { countRows } from "../platform/database/rows.js";
import { refusal } from "../platform/errors.js";
import { newId } from "../platform/ids.js";
import { cleanText, oneLine } from "../policy/text.js";
import { aimOf } from "./aim.js";
import { requireRoomToAdd } from "./allowance.js";
import { headerColumns } from "./header.js";
import { presentWatch } from "./present.js";
import { readPreview } from "./preview.js";
import { changeWatches } from "./rows.js";
import { interpret } from "./sentence/interpret.js";

const draftsOf = (db, user) =>
  db("watches").where({ userId: user.id, state: "draft" });

export function sentenceColumns(typed) {
  const sentence = oneLine(cleanText(typed));
  const meaning = interpret(sentence);
  return { sentence, intervalMin: meaning.intervalMin, ...aimOf(meaning) };
}

async function requireRoomForDraft(db, user, agentName, now) {
  await requireRoomToAdd(db, user, now);
  const fromAgents = draftsOf(db, user).whereNotNull("agentName");
  if (agentName && (await countRows(fromAgents)) >= DRAFTS_MAX) {
    throw refusal("conflict", {
      message: `${DRAFTS_MAX} drafts are waiting. The owner has to confirm or discard some first.`,
    });
  }
}

/** Each press of Read leaves a draft, so the owner's oldest give way. */
function dropAbandonedDrafts(trx, user) {
  const own = () => draftsOf(trx, user).whereNull("agentName");
  const newest = own().orderBy("id", "desc").limit(DRAFTS_MAX).select("id");
  return own().whereNotIn("id", newest).delete();
}

/** Reads the sentence and its target, and stores a draft even if it is unresolved. */
export async function createDraft(services, user, wanted) {
  const { db, clock, secrets, config } = services;
  const { agentName = null } = wanted;
  const asked = sentenceColumns(wanted.sentence);
  Object.assign(asked, headerColumns(secrets, {}, asked.targetUrl, wanted));
  await requireRoomForDraft(db, user, agentName, clock.now());
  const read = await readPreview(services, asked);

  return changeWatches(services, user.id, async (trx, owner) => {
    const now = clock.now();
    await requireRoomForDraft(trx, owner, agentName, now);
    const [draft] = await trx("watches")
      .insert({
        ...asked,
        ...read,
        id: newId(),
        userId: owner.id,
        agentName,
        createdAt: now,
        expiresAt: now + DRAFT_LIFETIME_MS,
      })
      .returning("*");
    if (config.rateLimits) await dropAbandonedDrafts(trx, owner);
    return presentWatch(draft, owner, now);
  });
}

export async function forgetOldDrafts({ db, clock, events }) {
  const gone = await db("watches")
    .where("expiresAt", "<=", clock.now())
    .distinct("userId");
  if (gone.length === 0) return;
  await db("watches").where("expiresAt", "<=", clock.now()).delete();
  for (const { userId } of gone) events.publish(userId, EVENTS.watchesChanged);
}
