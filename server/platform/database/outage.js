import { SECOND_MS } from "@webhook-inbox/contract/time";

export const DATABASE_PATIENCE_MS = 10 * SECOND_MS;

const OUTAGE_CODES = [
  /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/,
  // PostgreSQL's classes: connection, resources, operator action, system.
  /^(08|53|57|58)...$/,
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND)$/,
];
// The pg driver and Knex's pool give these no code.
const OUTAGE_MESSAGES =
  /Connection terminated|not queryable|Timeout acquiring a connection|timeout expired/;

/** Whether the database is out of reach or out of room, whatever was asked. */
export function isOutage(error) {
  return (
    OUTAGE_CODES.some((pattern) => pattern.test(error.code)) ||
    OUTAGE_MESSAGES.test(error.message)
  );
}

/** A database that is cut off without a word would otherwise be awaited for minutes. */
export function orTimeOut(work) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error("The database's timeout expired.")),
      DATABASE_PATIENCE_MS,
    );
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
