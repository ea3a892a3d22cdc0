import { planRound } from "./round.js";
import { keyOf } from "./socketRelay.js";

const RESULTS = {
  sent: {},
  failed: { error: "The device did not confirm the alert." },
  refused: { error: "The device refused the alert.", final: true },
};

/**
 * A function that sends a reachable device what is due for it. Nothing is
 * leased: if this process dies, the device reconnects and is served afresh.
 */
export function createDispatcher(services, settle) {
  const { jobs, push } = services;
  // One for each device that is being served or owes an answer.
  const lanes = new Map();

  function closeIfIdle(lane) {
    if (!lane.running && lane.unanswered.size === 0) lanes.delete(lane.key);
  }

  async function finish(lane, parcel, destinationIds, outcome) {
    try {
      if (outcome === "away") return;
      await settle({
        userId: lane.device.userId,
        attempts: [{ rowsIn: parcel.rowsIn, result: RESULTS[outcome] }],
        destinationIds: outcome === "failed" ? destinationIds : [],
      });
    } finally {
      lane.unanswered.delete(parcel);
      // The device may be back already, on another connection.
      if (lane.isCut || lane.running || outcome === "away") serve(lane.device);
      closeIfIdle(lane);
    }
  }

  async function sendRound(lane) {
    const { device, unanswered, hasReturned } = lane;
    lane.wanted = lane.hasReturned = false;
    const { destinationIds, parcels, isCut, isQuiet } = await planRound(
      services,
      device,
      [...unanswered],
      hasReturned,
    );
    lane.isCut = isCut;
    for (const parcel of parcels) {
      unanswered.add(parcel);
      push
        .send(device, parcel.alert)
        .then((outcome) =>
          jobs.track(finish(lane, parcel, destinationIds, outcome)),
        );
    }
    // Whatever quiet hours kept back needs a time to be looked at again.
    if (isQuiet)
      await settle({ userId: device.userId, attempts: [], destinationIds });
  }

  async function run(lane) {
    lane.running = true;
    try {
      while (lane.wanted) await sendRound(lane);
    } finally {
      lane.running = false;
      closeIfIdle(lane);
    }
  }

  function serve(device, { hasReturned = false } = {}) {
    if (jobs.stopping.aborted || !push.reaches(device)) return;
    const key = keyOf(device);
    if (!lanes.has(key)) lanes.set(key, { key, device, unanswered: new Set() });
    const lane = lanes.get(key);
    lane.wanted = true;
    lane.hasReturned ||= hasReturned;
    if (!lane.running) jobs.track(run(lane));
  }

  return serve;
}
