import { newId } from "../../platform/ids.js";
import { CHANNELS } from "../channels/index.js";
import { queueDeliveries } from "../queue.js";
import { changeDestinations, editDestination } from "./manage.js";
import { isDevice, reasonToSkip } from "./state.js";

/** A test makes no card and uses no trial count. Pausing does not stop it. */
export async function sendTest(services, stored) {
  const destination = { ...stored, paused: false };
  const { id, userId, kind } = destination;
  const reason = reasonToSkip(services, destination);
  if (reason) return { status: "skipped", error: reason };

  const content = {
    type: "notification",
    test: true,
    id: newId(),
    title: "Test notification",
    body: "This destination works.",
    url: null,
    critical: false,
    reach: "banner",
    sourceName: "Webhook Inbox",
    count: 1,
    at: services.clock.now(),
  };
  if (isDevice(destination)) {
    // Its socket may be on another process, so the test takes the usual way.
    await changeDestinations(services, userId, (trx) =>
      queueDeliveries(services, trx, [{ destination, content }]),
    );
    return { status: "pending", error: null };
  }
  const { error = null } = await CHANNELS[kind].deliver(services, destination, {
    id: content.id,
    content,
  });
  await editDestination(services, userId, id, { lastError: error });
  return { status: error ? "failed" : "sent", error };
}
