import { startSite } from "./site.js";

export async function deliveriesOf(owner, card) {
  return (await owner.get(`/notifications/${card.id}`)).deliveries;
}

/** A card's deliveries by kind, with their attempts: `{phone: "sent 1"}`. */
export async function statusesOf(owner, card) {
  const deliveries = await deliveriesOf(owner, card);
  return Object.fromEntries(
    deliveries.map(({ kind, status, attempts }) => [
      kind,
      `${status} ${attempts}`,
    ]),
  );
}

/** Adds a destination of `kind` whose receiver gives these answers in turn. */
export async function addReceiver(
  t,
  owner,
  { kind = "webhook", path = "/hook", answers = ["ok"] } = {},
) {
  const site = await startSite(t);
  const target = site.serve(path, ...answers);
  return {
    ...site,
    destination: await owner.post("/destinations", { kind, target }),
    payloads: () => site.requests.map(({ body }) => JSON.parse(body)),
  };
}
