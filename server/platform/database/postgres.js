import pg from "pg";

export function postgresSettings(connectionString) {
  // Times and counts are bigints that fit a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return {
    client: "pg",
    connection: () => ({ connectionString, types }),
    pool: { min: 0, max: 10 },
  };
}
