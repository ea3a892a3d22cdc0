/**
 * Applies `lease` to the rows of `table` that the query `due` selects, and
 * gives them. Two processes never get the same row, and neither waits.
 */
export function claimRows(db, table, due, lease) {
  const ids = due.select(`${table}.id`);
  if (db.client.dialect === "postgresql")
    ids.forNoKeyUpdate(table).skipLocked();
  // Materialised, so that PostgreSQL picks the limited rows only once.
  return db(table)
    .withMaterialized("due", ids)
    .whereIn("id", db("due").select("id"))
    .update(lease)
    .returning("*");
}
