import { PLANS, PRODUCT_IDS } from "../enums.js";
import { input, integer, listOf, oneOf, output, text } from "./common.js";

export const purchaseRequest = input({ productId: oneOf(PRODUCT_IDS) }, [
  "productId",
]);

export const offer = output({
  billing: oneOf(["local", "off"]),
  products: listOf(
    output({
      id: oneOf(PRODUCT_IDS),
      plan: oneOf(PLANS),
      months: integer,
      price: { type: "number" },
      currency: text,
    }),
  ),
});
