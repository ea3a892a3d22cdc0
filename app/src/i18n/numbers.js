const SHOWN_MAX = 99;

/** A count for a badge: "7", "99+", or null for none. */
export function formatCount(count) {
  if (!count) return null;
  return count > SHOWN_MAX ? `${SHOWN_MAX}+` : String(count);
}

export function formatPrice(amount, currency) {
  return amount.toLocaleString(undefined, { style: "currency", currency });
}
