import { isObject } from "../body/json.js";
import { alertmanager } from "./alertmanager.js";
import { composeCard } from "./compose.js";
import { genericCard } from "./generic.js";
import { github } from "./github.js";
import { gitlab } from "./gitlab.js";
import { grafana } from "./grafana.js";
import { netlify } from "./netlify.js";
import { pagerduty } from "./pagerduty.js";
import { sentry } from "./sentry.js";
import { slack } from "./slack.js";
import { statuspage } from "./statuspage.js";
import { stripe } from "./stripe.js";
import { uptimeKuma } from "./uptimeKuma.js";
import { words } from "./wording.js";

// Each has `recognises`, `describe` and perhaps `deliveryId`, all taking
// (payload, headers). `describe` gives {what, subject, place, lines, links, event}.
// The first to recognise a payload gets it, so the loosest shapes come last.
const MAPPERS = [
  github,
  gitlab,
  stripe,
  sentry,
  netlify,
  pagerduty,
  statuspage,
  grafana,
  alertmanager,
  uptimeKuma,
  slack,
];

function mapKnown(payload, headers) {
  try {
    const mapper = MAPPERS.find(({ recognises }) =>
      recognises(payload, headers),
    );
    return (
      mapper && {
        fields: composeCard(mapper.describe(payload, headers)),
        deliveryId: words(mapper.deliveryId?.(payload, headers)),
      }
    );
  } catch {
    // Services change their payloads. The generic card still shows what came.
    return null;
  }
}

/** A webhook's message fields, and the id that its service repeats on a retry. */
export function mapWebhook(payload, headers, sourceName) {
  const known = isObject(payload) ? mapKnown(payload, headers) : null;
  return {
    fields: known?.fields ?? genericCard(payload, sourceName),
    deliveryId:
      headers["x-github-delivery"] ||
      headers["webhook-id"] ||
      known?.deliveryId ||
      undefined,
  };
}
