import { useState } from "react";

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/**
 * Follows the rule that was at `number` when the editor opened, while another
 * device may reorder or change the list. `place` is -1 when it is not there,
 * `others` is the rest of the list, and `write` saves a new list.
 */
export default function useRuleSlot(source, save, number) {
  const [original] = useState(source.rules[number - 1]);
  // Our own save must not look like someone else's change.
  const [frozen, setFrozen] = useState(null);
  const rules = frozen ?? source.rules;
  const place =
    original && isSame(rules[number - 1], original)
      ? number - 1
      : rules.findIndex((rule) => isSame(rule, original));

  async function write(wanted) {
    setFrozen(rules);
    try {
      await save({ rules: wanted });
    } catch (error) {
      setFrozen(null);
      throw error;
    }
  }

  return {
    original,
    place,
    others: rules.filter((_, index) => index !== place),
    write,
  };
}
