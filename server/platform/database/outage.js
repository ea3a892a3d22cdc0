const OUTAGE_CODES = [
  /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/,
  // PostgreSQL's classes: connection, resources, operator action, system.
  /^(08|53|57|58)...$/,
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND)$/,
];
// The pg driver and Knex's pool give these no code.
const OUTAGE_MESSAGES =
  /Connection terminated|not queryable|Timeout acquiring a connection/;

/** Whether the database is out of reach or out of room, whatever was asked. */
export function isOutage(error) {
  return (
    OUTAGE_CODES.some((pattern) => pattern.test(error.code)) ||
    OUTAGE_MESSAGES.test(error.message)
  );
}
