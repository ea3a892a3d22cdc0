import { belongsTo } from "../database/columns.js";

export { forwardOnly as down } from "../database/columns.js";

export async function up(db) {
  await db.schema.createTable("destinations", (table) => {
    table.text("id").primary();
    belongsTo(table, "userId", "users").notNullable();
    table.text("kind").notNullable();
    // What the owner is shown: never a secret.
    table.text("target").notNullable();
    // A keyed hash of the address or device token, to know it when it returns.
    table.text("fingerprint");
    table.text("urlEnc");
    table.text("signingSecretEnc");
    table.text("deviceToken");
    table.boolean("paused").notNullable().defaultTo(false);
    // A device has the permission to notify; a mailbox has been confirmed.
    table.boolean("allowed").notNullable().defaultTo(true);
    table.text("lastError");
    // When to look at its pending deliveries next, and who may not before when.
    table.bigint("dueAt");
    table.bigint("leasedUntil").notNullable().defaultTo(0);

    table.unique(["userId", "kind", "fingerprint"]);
    table.index(["kind", "dueAt"], "destinations_due", {
      predicate: db.whereNotNull("dueAt"),
    });
  });

  await db.schema.createTable("deliveries", (table) => {
    table.text("id").primary();
    belongsTo(table, "destinationId", "destinations").notNullable();
    belongsTo(table, "notificationId", "notifications").index();
    belongsTo(table, "digestId", "digests");
    table.text("status").notNullable();
    table.integer("attempts").notNullable().defaultTo(0);
    table.text("error");
    table.text("reach").notNullable();
    table.boolean("critical").notNullable();
    // From this time on it is late, and quiet hours are asked again.
    table.bigint("lateAt").notNullable();
    // These two are null unless it is pending.
    table.bigint("dueAt");
    table.text("content");

    table.index(["destinationId", "dueAt"]);
    table.index(["digestId"], "deliveries_by_digest", {
      predicate: db.whereNotNull("digestId"),
    });
  });
}
