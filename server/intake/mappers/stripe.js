import { SECOND_MS } from "@webhook-inbox/contract/time";
import {
  firstOf,
  joined,
  labelled,
  prefixed,
  spoken,
  words,
} from "./wording.js";

// Stripe's own lists, which differ from ISO 4217's: see docs.stripe.com/currencies.
const NO_DECIMALS =
  "bif clp djf gnf jpy kmf krw mga pyg rwf vnd vuv xaf xof xpf".split(" ");
const THREE_DECIMALS = "bhd jod kwd omr tnd".split(" ");

const DASHBOARD_PAGES = new Map(
  Object.entries({
    charge: "payments",
    payment_intent: "payments",
    customer: "customers",
    dispute: "disputes",
    invoice: "invoices",
    payout: "payouts",
    product: "products",
    subscription: "subscriptions",
  }),
);

function amountOf(object) {
  const amount = firstOf(object, [
    "amount",
    "amount_total",
    "amount_due",
    "unit_amount",
  ]);
  if (typeof amount !== "number" || !object.currency) return "";
  const currency = object.currency.toLowerCase();
  const decimals = NO_DECIMALS.includes(currency)
    ? 0
    : THREE_DECIMALS.includes(currency)
      ? 3
      : 2;
  const figure = (amount / 10 ** decimals).toLocaleString("en", {
    minimumFractionDigits: decimals,
  });
  return `${figure} ${currency.toUpperCase()}`;
}

const dayOf = (seconds) =>
  seconds && new Date(seconds * SECOND_MS).toISOString().slice(0, 10);

function dashboardLink({ id, livemode }, object) {
  const page = object.id && DASHBOARD_PAGES.get(object.object);
  const path = page ? prefixed(`${page}/`, object.id) : prefixed("events/", id);
  return prefixed(
    `https://dashboard.stripe.com/${livemode ? "" : "test/"}`,
    path,
  );
}

function detailsOf(object, plan) {
  const { currency, amount_refunded } = object;
  return [
    object.failure_message ?? object.last_payment_error?.message,
    object.description,
    labelled(
      "Reason",
      spoken(
        firstOf(object, ["failure_reason", "reason", "cancellation_reason"]),
      ),
    ),
    labelled(
      "Refunded",
      amount_refunded > 0 && amountOf({ amount: amount_refunded, currency }),
    ),
    labelled(
      "Price",
      plan &&
        words(
          amountOf(plan),
          prefixed(
            "every ",
            words(
              plan.interval_count > 1 && plan.interval_count,
              plan.interval,
            ),
          ),
        ),
    ),
    labelled("Coupon", firstOf(object.coupon, ["name", "id"])),
    labelled("Number", object.number),
    labelled(
      "Customer",
      object.customer_details?.email ??
        firstOf(object, [
          "customer_email",
          "receipt_email",
          "email",
          "customer",
        ]),
    ),
    labelled(
      "Trial ends",
      object.status === "trialing" && dayOf(object.trial_end),
    ),
    labelled("Respond by", dayOf(object.evidence_details?.due_by)),
  ];
}

export const stripe = {
  recognises: (payload, headers) =>
    typeof payload.type === "string" &&
    ("stripe-signature" in headers ||
      (["event", "v2.core.event"].includes(payload.object) &&
        words(payload.id).startsWith("evt_"))),
  // Stripe's sample events all have one id, so the type is part of ours.
  deliveryId: ({ id, type }) => id && words(id, type),
  describe(event) {
    // A thin event only points at its object.
    const object = event.data?.object ?? event.related_object ?? {};
    const plan = object.plan ?? object.items?.data?.[0]?.plan;
    const changed = Object.keys(event.data?.previous_attributes ?? {});
    // These types don't say how things turned out; the object's status does.
    const isOpenEnded = /[._](?:updated|closed)$/.test(event.type);
    const status = spoken(object.status);
    return {
      what: joined(
        [spoken(event.type.replace(/^v\d\./, "")), isOpenEnded && status],
        ", now ",
      ),
      subject:
        amountOf(object) ||
        firstOf(object, ["name", "email"]) ||
        firstOf(plan, ["nickname", "name"]),
      place: object.id ?? object.customer,
      lines: [
        ...detailsOf(object, plan),
        labelled("Status", event.type.endsWith("created") && status),
        labelled("Changed", changed.map(spoken)),
        event.livemode === false && "Test mode",
      ],
      links: [dashboardLink(event, object)],
      event: event.type,
    };
  },
};
