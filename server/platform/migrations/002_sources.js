import { belongsTo } from "../database/columns.js";

export { forwardOnly as down } from "../database/columns.js";

export async function up(db) {
  await db.schema.createTable("sources", (table) => {
    table.text("id").primary();
    belongsTo(table, "userId", "users").notNullable().index();
    table.text("name").notNullable();
    table.text("kind").notNullable();
    table.text("reach").notNullable().defaultTo("banner");
    table.text("rules").notNullable().defaultTo("[]");
    table.text("destinationIds");
    table.bigint("mutedUntil");
    table.text("signingSecretEnc");
    table.integer("maxAlertsPerMinute");
    table.text("flood");
    table.integer("alertAgainAfterMin");
    table.integer("expectEveryMin");
    table.bigint("overdueAt").index();
    table.bigint("createdAt").notNullable();
  });

  await db.schema.createTable("sourceKeys", (table) => {
    table.text("hash").primary();
    belongsTo(table, "sourceId", "sources").notNullable().index();
    table.text("prefix").notNullable();
    table.boolean("revoked").notNullable().defaultTo(false);
    // 0 is the source's present key, 1 the one before it, and so on.
    table.integer("age").notNullable().defaultTo(0);
    table.bigint("endsAt");
    table.bigint("lastUsedAt");
  });

  await db.schema.createTable("activity", (table) => {
    belongsTo(table, "sourceId", "sources").notNullable();
    // Kept apart, so that refusals never push out the sends that previews use.
    table.boolean("decided").notNullable();
    table.text("id").notNullable();
    table.bigint("at").notNullable();
    table.text("outcome").notNullable();
    table.text("reason").notNullable();
    table.text("keyPrefix").notNullable();
    table.text("notificationId");
    table.text("sendEnc");
    table.primary(["sourceId", "decided", "id"]);
  });

  await db.schema.createTable("answers", (table) => {
    table.text("id").primary();
    belongsTo(table, "sourceId", "sources").notNullable().index();
    table.text("answer").notNullable();
    table.bigint("at").notNullable().index();
  });
}
