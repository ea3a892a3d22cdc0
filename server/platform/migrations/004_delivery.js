import { belongsTo } from "../database/columns.js";

export { forwardOnly as down } from "../database/columns.js";

export async function up(db) {
  await db.schema.createTable("destinations", (table) => {
    table.text("id").primary();
    belongsTo(table, "userId", "users").notNullable().index();
    table.text("kind").notNullable();
    // What the owner is shown: never a secret.
    table.text("target").notNullable();
    table.boolean("paused").notNullable().defaultTo(false);
    table.text("deviceToken");
  });

  await db.schema.createTable("deliveries", (table) => {
    table.text("id").primary();
    belongsTo(table, "destinationId", "destinations").notNullable();
    belongsTo(table, "notificationId", "notifications").index();
    belongsTo(table, "digestId", "digests");
    table.text("status").notNullable();
    table.integer("attempts").notNullable().defaultTo(0);
    table.text("error");
    table.bigint("createdAt").notNullable();
    table.text("content");

    table.index(["destinationId", "status"]);
    table.index(["digestId"], "deliveries_by_digest", {
      predicate: db.whereNotNull("digestId"),
    });
  });
}
