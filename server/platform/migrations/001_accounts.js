import { belongsTo } from "../database/columns.js";

export { forwardOnly as down } from "../database/columns.js";

export async function up(db) {
  await db.schema.createTable("users", (table) => {
    table.text("id").primary();
    table.text("email").notNullable().unique();
    table.bigint("createdAt").notNullable();
    table.text("revision").notNullable();
    table.text("plan").notNullable().defaultTo("trial");
    table.bigint("planExpiresAt");
    table.integer("trialNotificationsUsed").notNullable().defaultTo(0);
    table.boolean("paywallDue").notNullable().defaultTo(false);
    table.text("timeZone").notNullable();
    table.text("quietHours").notNullable();
    // "Be quiet now" and "end quiet early" overrule the schedule.
    table.bigint("quietUntil");
    table.bigint("quietEndedAt");
    // When to look at the user's held cards next; null while none are held.
    table.bigint("releaseAt").index();
  });

  await db.schema.createTable("codes", (table) => {
    table.text("id").primary();
    // Null for a sign-in code, which may come before its account.
    belongsTo(table, "userId", "users");
    table.text("subject").notNullable().index();
    table.text("digest");
    table.integer("tries").notNullable().defaultTo(0);
    table.bigint("createdAt").notNullable();
  });

  await db.schema.createTable("signIns", (table) => {
    table.text("id").primary();
    belongsTo(table, "userId", "users").notNullable().index();
    table.bigint("expiresAt").notNullable();
  });

  await db.schema.createTable("passkeys", (table) => {
    table.text("id").primary();
    belongsTo(table, "userId", "users").notNullable().index();
    table.text("credentialId").notNullable().unique();
    table.text("publicKey").notNullable();
    table.bigint("counter").notNullable();
    table.text("name").notNullable();
    table.bigint("createdAt").notNullable();
    table.bigint("lastUsedAt");
  });

  await db.schema.createTable("challenges", (table) => {
    table.text("digest").primary();
    belongsTo(table, "userId", "users");
    table.bigint("expiresAt").notNullable();
  });
}
