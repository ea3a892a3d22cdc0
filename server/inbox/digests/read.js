import { deliveryStatuses } from "../../delivery/statuses.js";
import { toIso } from "../../platform/clock.js";
import { readPage } from "../../platform/database/pages.js";
import { orNotFound } from "../../platform/errors.js";
import { digestTitle } from "../../policy/digest.js";
import { heldReachFor } from "../../policy/merge.js";
import { reachesKind } from "../../policy/reach.js";

// Bounds an answer. GET /notifications?digestId= pages through any number.
const NAMED_CARDS_MAX = 5000;

function presentDigest(row) {
  return {
    ...row,
    title: digestTitle(row.count),
    at: toIso(row.at),
    sources: JSON.parse(row.sources),
  };
}

async function withContents(db, digest) {
  const digestId = digest.id;
  return {
    ...digest,
    notificationIds: await db("digestCards")
      .where({ digestId })
      .orderBy("place", "desc")
      .limit(NAMED_CARDS_MAX)
      .pluck("notificationId"),
    deliveries: await deliveryStatuses(db, { digestId }),
  };
}

export async function findDigest(db, userId, id) {
  return presentDigest(
    orNotFound(await db("digests").where({ id, userId }).first()),
  );
}

export async function readDigest({ db }, userId, id) {
  return withContents(db, await findDigest(db, userId, id));
}

export async function listDigests({ db }, userId, paging) {
  const page = await readPage(
    db("digests").where({ userId }).whereNull("shares"),
    paging,
    presentDigest,
  );
  return {
    ...page,
    items: await Promise.all(
      page.items.map((digest) => withContents(db, digest)),
    ),
  };
}

/** A card's own deliveries, and those of its digest that told of it. */
export async function cardDeliveries(db, { id: notificationId, digestId }) {
  const subject = { notificationId, digestId };
  const listing = digestId && (await db("digestCards").where(subject).first());
  if (!listing) return deliveryStatuses(db, { notificationId });
  const heldFor = JSON.parse(listing.heldFor);
  const toldOfIt = (delivery) =>
    !delivery.digestId ||
    reachesKind(heldReachFor(heldFor, delivery.destinationId), delivery.kind);
  return deliveryStatuses(db, subject, toldOfIt);
}
