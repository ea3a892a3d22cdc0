import { belongsTo } from "../database/columns.js";

export { forwardOnly as down } from "../database/columns.js";

export async function up(db) {
  await db.schema.alterTable("users", (table) => {
    // The plan, or "expired", that the user's watches were last fitted to.
    table.text("watchesFittedTo").notNullable().defaultTo("trial");
  });

  await db.schema.createTable("watches", (table) => {
    table.text("id").primary();
    belongsTo(table, "userId", "users").notNullable();
    // Rises with every write, so that a check that was overtaken is dropped.
    table.integer("revision").notNullable().defaultTo(0);
    table.text("state").notNullable().defaultTo("draft");
    table.boolean("pausedByPlan").notNullable().defaultTo(false);
    table.bigint("createdAt").notNullable();
    table.bigint("expiresAt").index();
    table.bigint("nextCheckAt");
    table.bigint("leasedUntil").notNullable().defaultTo(0);
    table.text("host");

    table.text("sentence").notNullable();
    table.text("kind");
    table.text("targetUrl");
    table.text("text");
    table.text("direction");
    table.text("selector");
    table.text("jsonPath");
    table.text("operator");
    table.double("threshold");
    table.boolean("inclusive");
    table.text("headerName");
    table.text("headerValueEnc");
    table.integer("intervalMin").notNullable();
    table.text("reach").notNullable().defaultTo("banner");
    table.boolean("everyChange").notNullable().defaultTo(false);
    table.text("ignores").notNullable().defaultTo("[]");
    table.text("agentName");

    table.text("lastValue");
    table.bigint("lastCheckedAt");
    table.bigint("lastChangedAt");
    table.text("lastError");
    table.text("lastCardId");
    table.integer("consecutiveErrors").notNullable().defaultTo(0);
    table.integer("checkCount").notNullable().defaultTo(0);
    // How to recognise the answer that the baseline was read from.
    table.text("validators");
    table.boolean("hasSighting").notNullable().defaultTo(false);
    table.text("preview").notNullable();

    table.index(["userId", "id"]);
    table.index(["userId", "state"]);
    table.index(["nextCheckAt"], "watches_due", {
      predicate: db.whereRaw("state in ('active', 'erroring')"),
    });
  });

  // Apart from the watch, since most checks never need a page's stored text.
  await db.schema.createTable("baselines", (table) => {
    belongsTo(table, "watchId", "watches").primary();
    // A changed reading that no second one has yet agreed with.
    table.text("sighting");
    table.text("baseline").notNullable();
  });

  await db.schema.createTable("checks", (table) => {
    belongsTo(table, "watchId", "watches").notNullable();
    table.text("id").notNullable();
    table.bigint("at").notNullable();
    table.boolean("changed").notNullable();
    table.boolean("baseline").notNullable().defaultTo(false);
    table.text("value");
    table.text("error");
    table.text("note");
    table.text("notificationId");
    table.text("diff");
    table.text("ignored");
    table.text("ignoreRule");
    table.primary(["watchId", "id"]);
  });
}
