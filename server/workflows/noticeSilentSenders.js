import { recordSends } from "../inbox/record/index.js";
import { lockUsers } from "../platform/database/transactions.js";
import { normaliseMessage } from "../policy/message.js";
import { noticeAbout, senderOf } from "../sources/senders.js";

const SOURCES_PER_PASS = 100;
const UNITS = [
  ["day", 1440],
  ["hour", 60],
  ["minute", 1],
];

function inWords(minutes) {
  const [unit, size] = UNITS.find(([, length]) => minutes % length === 0);
  return (minutes / size).toLocaleString("en", {
    style: "unit",
    unit,
    unitDisplay: "long",
  });
}

function noticeFor(source) {
  const { message } = normaliseMessage({
    title: `${source.name} has gone silent`,
    body: `Nothing has arrived from it for more than ${inWords(source.expectEveryMin)}.`,
  });
  const sender = noticeAbout(
    senderOf(source),
    "You asked to be told when this source is silent for too long.",
  );
  return { userId: source.userId, sender, message };
}

/** One pass. A source is overdue once; its next send sets a new deadline. */
export async function noticeSilentSenders(services) {
  const { db, clock } = services;
  const overdue = (query) =>
    query("sources").where("overdueAt", "<", clock.now());
  const found = await overdue(db)
    .limit(SOURCES_PER_PASS)
    .select("id", "userId");
  if (found.length === 0) return false;

  await db.transaction(async (trx) => {
    await lockUsers(
      trx,
      found.map(({ userId }) => userId),
    );
    const sources = await overdue(trx)
      .whereIn(
        "id",
        found.map(({ id }) => id),
      )
      .update({ overdueAt: null })
      .returning("*");
    await recordSends(services, trx, sources.map(noticeFor));
  });
  return found.length === SOURCES_PER_PASS;
}
