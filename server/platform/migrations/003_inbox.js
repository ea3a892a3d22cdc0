import { belongsTo } from "../database/columns.js";

export { forwardOnly as down } from "../database/columns.js";

export async function up(db) {
  await db.schema.createTable("notifications", (table) => {
    table.text("id").primary();
    belongsTo(table, "userId", "users").notNullable();
    // No foreign keys: a card outlives its source or watch, under its name.
    table.text("sourceId");
    table.text("watchId");
    table.text("sourceName").notNullable();
    table.text("groupKey").notNullable();
    // The card's place in the inbox: the order of lastAt, without its ties.
    table.bigint("position").notNullable();
    table.integer("count").notNullable();
    table.bigint("firstAt").notNullable();
    table.bigint("lastAt").notNullable();
    table.bigint("alertedAt").notNullable();
    table.text("state").notNullable();
    table.boolean("read").notNullable();
    table.text("reach").notNullable();
    table.boolean("critical").notNullable();
    table.text("heldFor");
    table.text("digestId");
    table.text("reason").notNullable();
    table.text("event");
    table.text("title").notNullable();
    table.text("url");
    table.text("body").notNullable();

    const partial = (name, columns, predicate) =>
      table.index(columns, `notifications_${name}`, { predicate });
    table.index(["userId", "position"]);
    table.index(["groupKey", "lastAt"]);
    partial("by_source", ["sourceId", "position"], db.whereNotNull("sourceId"));
    partial("by_watch", ["watchId", "position"], db.whereNotNull("watchId"));
    partial(
      "held",
      ["userId", "state", "position"],
      db.whereRaw("state = 'held'"),
    );
    partial(
      "unread",
      ["userId", "state", "read"],
      db.whereRaw("read = false and reach <> 'silent'"),
    );
  });

  // A card that never repeated is its own only occurrence, and has no row here.
  await db.schema.createTable("occurrences", (table) => {
    belongsTo(table, "notificationId", "notifications").notNullable();
    table.integer("number").notNullable();
    table.bigint("at").notNullable();
    table.text("body").notNullable();
    table.primary(["notificationId", "number"]);
  });

  await db.schema.createTable("digests", (table) => {
    table.text("id").primary();
    belongsTo(table, "userId", "users").notNullable();
    table.integer("count").notNullable();
    table.integer("criticalCount").notNullable();
    table.text("reach").notNullable();
    table.bigint("at").notNullable();
    table.text("sources").notNullable();
    // Each destination's part so far; null once the digest is finished.
    table.text("shares");
    table.index(["userId", "id"]);
    table.index(["userId"], "digests_open", {
      predicate: db.whereNotNull("shares"),
    });
  });

  await db.schema.createTable("digestCards", (table) => {
    belongsTo(table, "digestId", "digests").notNullable();
    belongsTo(table, "notificationId", "notifications").notNullable();
    // The digest's order, which later repeats of its cards leave as it is.
    table.bigint("place").notNullable();
    table.text("heldFor").notNullable();
    table.primary(["notificationId", "digestId"]);
    table.index(["digestId", "place"]);
  });
}
