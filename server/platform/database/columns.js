/** A column whose row is deleted along with its parent in `parentTable`. */
export function belongsTo(table, column, parentTable) {
  table
    .foreign(column)
    .references("id")
    .inTable(parentTable)
    .onDelete("CASCADE");
  return table.text(column);
}

/** The `down` of every migration: Knex asks for one, and none is safe. */
export function forwardOnly() {
  throw new Error("Migrations only go forward. Restore a backup instead.");
}
