import assert from "node:assert/strict";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { addReceiver } from "./deliveries.js";
import { periodsOn } from "./quietModel.js";
import { connectDevice } from "./socket.js";

/** A webhook that refuses the first attempt of every fourth message. */
async function addFlakyReceiver(t, server, owner) {
  const [attempts, accepted, seen] = [[], [], new Set()];
  let refusedAt;
  function answer({ body }) {
    const { type, data } = JSON.parse(body);
    const isRetry = seen.has(data.id);
    seen.add(data.id);
    attempts.push({ type, ...data });
    if (!isRetry && seen.size % 4 === 0) {
      refusedAt = server.clock.now();
      return { status: 503 };
    }
    accepted.push(...(data.items ?? [data]).map(({ title }) => title));
    return "ok";
  }
  await addReceiver(t, owner, { answers: [answer] });
  return {
    attempts,
    accepted,
    hasJustRefused: () => refusedAt === server.clock.now(),
  };
}

/**
 * A user with a phone and a webhook, who works out from the model when it
 * should be quiet and holds the server to that.
 */
export async function addSleeper(t, server, firstSettings) {
  const email = `${crypto.randomUUID()}@example.org`;
  let owner = await server.signIn({ email, plan: "send" });
  let phone = await connectDevice(t, server, owner);
  const webhook = await addFlakyReceiver(t, server, owner);
  const ordinary = await owner.addSource();
  const pager = await owner.addSource({ name: "Pager", reach: "breakthrough" });

  const { now } = server.clock;
  const sent = [];
  let settings, givenUp, quietUntil, releasedAt;
  let [heldCount, toldToPhone] = [0, 0];
  const isQuiet = () =>
    quietUntil > now() ||
    periodsOn(settings, now()).some((date) => !givenUp.includes(date));
  const breaksThrough = ({ reach, critical }) =>
    reach === "breakthrough" && (settings.quietHours.allowCritical || critical);
  const wasAskedFor = ({ type }) => type === "digest" && releasedAt === now();

  async function sendOne({ loud, critical }) {
    const { send, reach } = loud ? pager : ordinary;
    const title = `Job ${sent.length}`;
    const isHeld = isQuiet() && !breaksThrough({ reach, critical });
    sent.push(title);
    heldCount += isHeld;
    const { state } = await send({ title, critical });
    assert.equal(state, isHeld ? "held" : "delivered");
  }

  function edit(changed) {
    [settings, givenUp] = [changed, []];
    return owner.put("/settings", settings);
  }
  await edit(firstSettings);

  return {
    edit,
    switchOff: () =>
      edit({
        ...settings,
        quietHours: { ...settings.quietHours, enabled: false },
      }),
    beQuiet(minutes) {
      quietUntil = now() + minutes * MINUTE_MS;
      return owner.post("/quiet/start", { minutes });
    },
    endQuiet() {
      [quietUntil, givenUp] = [0, periodsOn(settings, now())];
      return owner.post("/quiet/end");
    },
    release() {
      releasedAt = now();
      return owner.post("/quiet/release");
    },
    sendAll: (sends) => Promise.all(sends.map(sendOne)),
    async openApp() {
      owner = await server.signIn({ email });
      phone = await connectDevice(t, server, owner);
    },
    async nextEdge() {
      const { until, next } = await owner.get("/quiet");
      return Date.parse(until ?? next?.start) || Infinity;
    },

    /** While it is quiet nothing else has alerted; while it is not, nothing is held. */
    async check() {
      await phone.roundTrip();
      if (phone.alerts.length > 0) await phone.settle();
      for (const { count } of phone.alerts) toldToPhone += count;
      const heard = [...phone.alerts.splice(0), ...webhook.attempts.splice(0)];
      const waking = heard.filter(
        (each) => !breaksThrough(each) && !wasAskedFor(each),
      );
      if (waking.length > 0)
        assert.ok(!isQuiet(), `woken by ${waking[0].title}`);
      const isBehind =
        webhook.accepted.length !== sent.length && !webhook.hasJustRefused();
      if (isBehind || toldToPhone !== sent.length)
        assert.ok(isQuiet(), "a card is late");
    },
    /** Every card has arrived exactly once. Gives how many had been held. */
    finish() {
      assert.deepEqual(webhook.accepted.toSorted(), sent.toSorted());
      return heldCount;
    },
  };
}
