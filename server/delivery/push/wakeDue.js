import { DEVICE_KINDS } from "@webhook-inbox/contract/enums";
import { claimRows } from "../../platform/database/claims.js";

const DEVICES_PER_PASS = 100;

/** One pass over devices whose retry is due or whose quiet hours are over. */
export async function wakeDueDevices({ db, clock, push }) {
  const now = clock.now();
  const due = () =>
    db("destinations").whereIn("kind", DEVICE_KINDS).where("dueAt", "<=", now);
  const rows = await due().limit(DEVICES_PER_PASS);
  if (rows.length === 0) return false;
  // Waking twice is harmless, so it needs no lease: it only has to come first.
  for (const { userId, deviceToken } of rows)
    if (deviceToken) push.wake({ userId, deviceToken });
  await claimRows(
    db,
    "destinations",
    due().whereIn(
      "id",
      rows.map(({ id }) => id),
    ),
    { dueAt: null },
  );
  return rows.length === DEVICES_PER_PASS;
}
