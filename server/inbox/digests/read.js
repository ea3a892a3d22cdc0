import { deliveryStatuses } from "../../delivery/statuses.js";
import { toIso } from "../../platform/clock.js";
import { readPage } from "../../platform/database/pages.js";
import { orNotFound } from "../../platform/errors.js";
import { digestTitle } from "../../policy/digest.js";

function presentDigest(row) {
  return { ...row, title: digestTitle(row.count), at: toIso(row.at) };
}

async function withContents(db, digest) {
  const digestId = digest.id;
  return {
    ...digest,
    notificationIds: await db("digestCards")
      .where({ digestId })
      .orderBy("notificationId", "desc")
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
    db("digests").where({ userId }),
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
