import { invalid } from "../errors.js";

const CURSOR = /^(?:(\d{1,16})_)?([0-9a-f-]{36})$/;

/**
 * One page of `query`, newest first: by id, or by the integer column `rank`
 * and then id. A cursor names a place in that order, so rows that are added or
 * removed meanwhile never shift a page.
 */
export async function readPage(query, { limit, cursor }, present, rank) {
  if (cursor) {
    const [, place, id] = CURSOR.exec(cursor) ?? [];
    if (!id || Boolean(place) !== Boolean(rank)) {
      throw invalid(
        "cursor must be the nextCursor of an earlier page.",
        "cursor",
      );
    }
    if (rank) query.where(rank, "<=", Number(place));
    query.where((older) => {
      older.where("id", "<", id);
      if (rank) older.orWhere(rank, "<", Number(place));
    });
  }
  if (rank) query.orderBy(rank, "desc");
  const rows = await query.orderBy("id", "desc").limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : null;
  return {
    items: rows.slice(0, limit).map((row) => present(row)),
    nextCursor: last && (rank ? `${last[rank]}_${last.id}` : last.id),
  };
}
