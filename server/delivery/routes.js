import { DEVICE_KINDS } from "@webhook-inbox/contract/enums";
import { MINUTE_MS, SECOND_MS } from "@webhook-inbox/contract/time";
import { CHANNELS } from "./channels/index.js";
import { createCourier } from "./courier.js";
import { destinationRoutes } from "./destinations/routes.js";
import { liveRoutes } from "./live/routes.js";
import { expireOverdue } from "./pending.js";
import { createDispatcher } from "./push/dispatch.js";
import { wakeDueDevices } from "./push/wakeDue.js";
import { deliveryJobOf } from "./queue.js";
import { createSettler } from "./settle.js";

export async function deliveryRoutes(app) {
  const { services } = app;
  const { db, jobs, push } = services;
  const settle = createSettler(services);

  for (const kind of Object.keys(CHANNELS)) {
    const name = deliveryJobOf(kind);
    jobs.add(
      name,
      SECOND_MS,
      createCourier(services, settle, kind, () => jobs.wake(name)),
    );
  }
  push.onReachable(createDispatcher(services, settle));
  jobs.add("wake devices", SECOND_MS, () => wakeDueDevices(services));
  // Other kinds end with their fourth attempt, however long quiet keeps it back.
  jobs.add("expire deliveries", 10 * MINUTE_MS, () =>
    expireOverdue(
      services,
      db("destinations").whereIn("kind", DEVICE_KINDS).select("id"),
    ),
  );

  await app.register(destinationRoutes);
  await app.register(liveRoutes);
}
