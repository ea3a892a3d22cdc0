import { addReceiver } from "./deliveries.js";
import { startWithSource } from "./server.js";

export const MORNING = "2027-01-07T07:00:00.000Z";

/** It is 23:00, in quiet hours until `MORNING`. `heard` lists a webhook's titles. */
export async function startAtNight(t, sourceFields) {
  const started = await startWithSource(t, sourceFields, {
    now: "2027-01-06T23:00Z",
  });
  const { server, owner } = started;
  await owner.put("/settings", { quietHours: { enabled: true } });
  const receiver = await addReceiver(t, owner);

  async function heard() {
    await server.runJobs();
    return receiver.payloads().map(({ data }) => data.title);
  }
  return { ...started, receiver, heard };
}
