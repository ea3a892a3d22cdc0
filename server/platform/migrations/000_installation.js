export { forwardOnly as down } from "../database/columns.js";

export async function up(db) {
  await db.schema.createTable("installation", (table) => {
    table.integer("id").primary();
    table.text("secretDigest").notNullable();
  });
}
