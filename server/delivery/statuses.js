/** The latest that `counts` of each destination's deliveries of a card, a digest or both. */
export async function deliveryStatuses(
  db,
  { notificationId, digestId },
  counts = () => true,
) {
  const rows = await db("deliveries")
    .join("destinations", "destinations.id", "destinationId")
    .where((subject) => {
      if (notificationId) subject.orWhere({ notificationId });
      if (digestId) subject.orWhere({ digestId });
    })
    .orderBy("deliveries.id")
    .select(
      "deliveries.id",
      "destinationId",
      "notificationId",
      "digestId",
      "kind",
      { label: "target" },
      "status",
      "attempts",
      "error",
    );
  return [
    ...new Map(
      rows.filter(counts).map((row) => [row.destinationId, row]),
    ).values(),
  ];
}
