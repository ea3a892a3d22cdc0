// Keeps a statement under both databases' limits on bound values.
const ROWS_PER_STATEMENT = 1000;

export function* inChunks(items) {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    yield items.slice(start, start + ROWS_PER_STATEMENT);
  }
}

/**
 * Inserts any number of rows that have the same columns. `refine` can add to
 * the statement, as in `(insert) => insert.onConflict("id").merge()`.
 */
export async function insertRows(
  trx,
  table,
  rows,
  refine = (insert) => insert,
) {
  if (rows.length === 0) return;
  if (trx.client.dialect === "sqlite3") {
    // In process, one small statement run for each row beats one large one.
    const columns = Object.keys(rows[0]).sort();
    const forEachRow = rows.map((row) => columns.map((column) => row[column]));
    await refine(trx(table).insert(rows[0])).options({ forEachRow });
    return;
  }
  for (const chunk of inChunks(rows)) await refine(trx(table).insert(chunk));
}

/** JSON columns are text in both databases. */
export const toJson = (value) => (value == null ? null : JSON.stringify(value));

export function groupRows(rows, column) {
  const groups = new Map();
  for (const row of rows) {
    if (groups.has(row[column])) groups.get(row[column]).push(row);
    else groups.set(row[column], [row]);
  }
  return groups;
}

export async function countRows(query) {
  const [{ total }] = await query.count({ total: "*" });
  return total;
}
