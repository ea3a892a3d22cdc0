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
