import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { toJson } from "../platform/database/rows.js";
import { invalid } from "../platform/errors.js";
import { checkRules } from "../policy/checkRules.js";
import { cleanText, isVisible, oneLine } from "../policy/text.js";

function destinationLists({ destinationIds, rules = [] }) {
  return [
    { ids: destinationIds, field: "destinationIds", subject: "destinationIds" },
    ...rules.map((rule, index) => ({
      ids: rule.then.destinationIds,
      field: `rules[${index}].then.destinationIds`,
      subject: `Rule ${index + 1}`,
    })),
  ].filter(({ ids }) => ids);
}

async function checkDestinations(trx, source, wanted) {
  // A destination that was removed since must not block an unrelated edit.
  const stored = destinationLists({
    destinationIds: JSON.parse(source.destinationIds ?? null),
    rules: JSON.parse(source.rules ?? "[]"),
  });
  const own = await trx("destinations")
    .where({ userId: source.userId })
    .pluck("id");
  const allowed = new Set([...own, ...stored.flatMap(({ ids }) => ids)]);
  for (const { ids, field, subject } of destinationLists(wanted)) {
    if (!ids.every((id) => allowed.has(id)))
      throw invalid(
        `${subject} names a destination that you do not have.`,
        field,
      );
  }
}

/** The columns that store the owner's `wanted` choices for `source`. Throws 422. */
export async function columnsFor({ clock, secrets }, trx, source, wanted) {
  const { name, rules, destinationIds, mutedUntil, signingSecret, ...columns } =
    wanted;
  await checkDestinations(trx, source, wanted);

  if (name !== undefined) {
    columns.name = oneLine(cleanText(name));
    if (!isVisible(columns.name))
      throw invalid("name must not be empty.", "name");
  }
  if (rules !== undefined) {
    checkRules(rules);
    columns.rules = toJson(rules);
  }
  if (destinationIds !== undefined)
    columns.destinationIds = toJson(destinationIds);
  if (mutedUntil !== undefined) {
    columns.mutedUntil = mutedUntil && Date.parse(mutedUntil);
    if (Number.isNaN(columns.mutedUntil))
      throw invalid(
        "mutedUntil must be a time such as 2027-01-31T07:00:00Z.",
        "mutedUntil",
      );
  }
  if (signingSecret !== undefined) {
    if (signingSecret && source.kind !== "webhook")
      throw invalid(
        "Only a webhook source can have a signing secret.",
        "signingSecret",
      );
    if (signingSecret?.trim() === "")
      throw invalid("signingSecret must not be empty.", "signingSecret");
    columns.signingSecretEnc =
      signingSecret && secrets.seal(signingSecret.trim());
  }
  const { expectEveryMin } = wanted;
  if (
    expectEveryMin !== undefined &&
    expectEveryMin !== source.expectEveryMin
  ) {
    columns.overdueAt =
      expectEveryMin && clock.now() + expectEveryMin * MINUTE_MS;
  }
  return columns;
}
