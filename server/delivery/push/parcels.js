import { groupRows } from "../../platform/database/rows.js";
import { louderOf } from "../../policy/reach.js";
import { rowsWithIds } from "../settle.js";
import { alertOf, backlogAlert } from "./alerts.js";

// A parcel is one alert and the deliveries that it stands for: `{alert, ids,
// rowsIn(db)}`. A phone and its watch have a delivery each, and share the alert.

const BACKLOG_TITLES = 3;
const ROWS_PER_CARD_MAX = 3;

/** Parcels for up to `limit` of the deliveries that `dueIn(db)` selects. */
export async function singleParcels(db, dueIn, limit) {
  const rows = await dueIn(db)
    .orderBy(["dueAt", "id"])
    .limit(limit)
    .select("id", "content");
  const groups = [...groupRows(rows, "content")];
  const isCut = rows.length === limit;
  // The limit may have parted a phone's delivery from its watch's.
  if (isCut) groups.pop();
  const parcels = groups.map(([content, sharing]) => {
    const ids = sharing.map(({ id }) => id);
    return {
      alert: alertOf(ids[0], JSON.parse(content)),
      ids,
      rowsIn: rowsWithIds(ids),
    };
  });
  return { parcels, isCut };
}

async function countCards(db, rowsIn) {
  const [{ cards }] = await rowsIn(db).countDistinct({
    cards: "notificationId",
  });
  const others = await rowsIn(db)
    .whereNull("notificationId")
    .distinct()
    .pluck("content");
  return others.reduce(
    (sum, content) => sum + JSON.parse(content).count,
    cards,
  );
}

async function loudest(db, rowsIn) {
  const kinds = await rowsIn(db).distinct("reach", "critical");
  const reach = kinds.reduce(
    (most, kind) => louderOf(most, kind.reach),
    "silent",
  );
  return {
    reach,
    critical: kinds.some((kind) => kind.reach === reach && kind.critical),
  };
}

/** One parcel for all that `lateIn(db)` selects, however much, or null. */
export async function backlogParcel(db, lateIn) {
  const rows = await lateIn(db)
    // By id alone, PostgreSQL may walk the whole table's index to find none.
    .orderBy("lateAt", "desc")
    .orderBy("id", "desc")
    .limit(BACKLOG_TITLES * ROWS_PER_CARD_MAX)
    .select("id", "content");
  if (rows.length === 0) return null;
  const rowsIn = (trx) => lateIn(trx).where("id", "<=", rows[0].id);
  const groups = groupRows(rows, "content");
  const latest = [...groups.keys()]
    .slice(0, BACKLOG_TITLES)
    .map((content) => JSON.parse(content));
  const alert =
    latest.length === 1
      ? alertOf(rows.at(-1).id, latest[0])
      : backlogAlert(
          `backlog-${rows[0].id}`,
          latest,
          await countCards(db, rowsIn),
          await loudest(db, rowsIn),
        );
  return { alert, ids: [], rowsIn, isBacklog: true };
}
