import api from "~/network/api";

const currentEntitlement = () => api.get("/me");

/**
 * How plans are bought. No vendor is involved: the server's local store answers.
 * An entitlement is the user, with `plan` and `planExpiresAt`.
 */
export default {
  /** Gives `{products, billing}`, where `billing` is "local" or "off". */
  getProducts: () => api.get("/billing/products"),
  purchase: (productId) => api.post("/billing/purchase", { productId }),
  // The account is the only record of a local purchase, so there is no receipt to send.
  restore: currentEntitlement,
  currentEntitlement,
};
