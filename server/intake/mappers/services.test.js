import assert from "node:assert/strict";
import { test } from "node:test";
import { mapWebhook } from "./index.js";

const url = "https://example.org/1";

function maps(name, payload, expected, headers = {}) {
  test(name, () => {
    const { fields, deliveryId } = mapWebhook(payload, headers, "Tests");
    const card = { ...fields, deliveryId };
    assert.deepEqual(card, { ...card, ...expected });
  });
}

const stripeEvent = (type, object) => ({
  id: "evt_1",
  object: "event",
  livemode: true,
  type,
  data: { object },
});

for (const [currency, amount] of [
  ["usd", "12.50 USD"],
  ["jpy", "1,250 JPY"],
  ["kwd", "1.250 KWD"],
]) {
  maps(
    `Stripe: an amount in ${currency}`,
    stripeEvent("charge.failed", {
      id: "ch_1",
      object: "charge",
      amount: 1250,
      currency,
      failure_message: "Declined",
    }),
    {
      title: `Charge failed: ${amount} (ch_1)`,
      body: "Declined",
      url: "https://dashboard.stripe.com/payments/ch_1",
      event: "charge.failed",
      deliveryId: "evt_1 charge.failed",
    },
  );
}

maps(
  "Stripe: an open-ended event takes its outcome from the status",
  stripeEvent("charge.dispute.closed", { id: "dp_1", status: "lost" }),
  { title: "Charge dispute closed, now lost (dp_1)" },
);

maps(
  "Stripe: a thin event",
  {
    id: "evt_1",
    object: "v2.core.event",
    type: "v1.billing.meter.no_meter_found",
    related_object: { id: "mtr_1" },
  },
  { title: "Billing meter no meter found (mtr_1)" },
);

maps(
  "Sentry: an issue",
  {
    action: "resolved",
    data: {
      issue: { title: "Boom", shortId: "WEB-1", culprit: "main", web_url: url },
    },
  },
  {
    title: "Issue resolved: Boom (WEB-1)",
    body: "In main",
    url,
    event: "issue.resolved",
    deliveryId: "r1",
  },
  { "sentry-hook-resource": "issue", "request-id": "r1" },
);

maps(
  "Sentry: a metric alert",
  {
    action: "critical",
    data: {
      metric_alert: { alert_rule: { name: "Errors" } },
      description_text: "90 events",
    },
  },
  { title: "Metric alert critical: Errors", body: "90 events" },
  { "sentry-hook-resource": "metric_alert" },
);

maps(
  "Sentry: the older plugin",
  {
    project_name: "web",
    culprit: "",
    message: "",
    url,
    event: { title: "Boom" },
  },
  { title: "Alert triggered: Boom (web)", url },
);

const labels = { alertname: "DiskFull", instance: "db-1" };
const group = {
  status: "firing",
  commonLabels: labels,
  alerts: [{ labels, annotations: { summary: "95% used" }, generatorURL: url }],
};

maps("Alertmanager: a group", group, {
  title: "Firing: DiskFull (db-1)",
  body: "95% used\nLabels: instance=db-1",
  url,
  event: "alert.firing",
});

maps(
  "Grafana: the status outranks the state, and a custom message leads",
  {
    ...group,
    orgId: 1,
    status: "resolved",
    state: "alerting",
    message: "All clear",
  },
  {
    title: "Resolved: DiskFull (db-1)",
    body: "All clear\n95% used\nLabels: instance=db-1",
  },
);

maps(
  "Grafana: a dashboard alert with no usable link",
  { ruleName: "Load", state: "no_data", ruleUrl: "localhost:3000/d" },
  { title: "No data: Load", url: undefined },
);

maps(
  "PagerDuty: a note on an incident",
  {
    event: {
      id: "e1",
      event_type: "incident.annotated",
      resource_type: "incident",
      data: {
        content: "On it",
        incident: { summary: "Outage", html_url: url },
      },
    },
  },
  { title: "Incident annotated: Outage", body: "On it", url, deliveryId: "e1" },
);

maps(
  "PagerDuty: a version 2 batch",
  {
    messages: [
      {
        event: "incident.resolve",
        incident: { incident_number: 1, title: "Outage" },
      },
      {
        event: "incident.trigger",
        incident: { incident_number: 2, title: "Slow" },
      },
    ],
  },
  {
    title: "Incident #1 resolved: Outage",
    body: "Also incident #2 triggered: Slow",
  },
);

maps(
  "Statuspage: a component, linked without the unsubscribe token",
  {
    meta: { unsubscribe: "https://status.example.org/?unsubscribe=t" },
    page: { id: "p" },
    component: { name: "API" },
    component_update: { new_status: "major_outage" },
  },
  {
    title: "Major outage: API (status.example.org)",
    url: "https://status.example.org/",
  },
);

maps(
  "Statuspage: an incident",
  {
    page: { id: "p" },
    incident: {
      name: "Delays",
      status: "monitoring",
      incident_updates: [{ body: "Fixed" }, { body: "Looking" }],
    },
  },
  { title: "Incident monitoring: Delays", body: "Fixed" },
);

maps(
  "Netlify: a deploy without its header",
  {
    site_id: "s",
    build_id: "b",
    state: "ready",
    name: "docs",
    branch: "main",
    deploy_ssl_url: url,
  },
  { title: "Deploy succeeded: docs on main", url },
);

maps(
  "Netlify: a form",
  { form_name: "contact", number: 7, data: { topic: "Hello" } },
  { title: "Form submission #7: contact", body: "topic: Hello" },
  { "x-netlify-event": "submission_created" },
);

maps(
  "Uptime Kuma: a monitor goes down",
  {
    heartbeat: { status: 0, msg: "Timeout" },
    monitor: { name: "Shop", url },
    msg: "",
  },
  { title: "Down: Shop", body: "Timeout", url, event: "monitor.down" },
);

maps(
  "Uptime Kuma: a test",
  { heartbeat: null, monitor: null, msg: "Testing" },
  { title: "Uptime Kuma: Testing" },
);

maps(
  "Slack: text loses its markup",
  { text: `*web_1* is <${url}?a=1&amp;b=2|live>\n<!here> 2 * 3 * 4 &lt; 25` },
  {
    title: "web_1 is live",
    body: "@here 2 * 3 * 4 < 25",
    url: `${url}?a=1&b=2`,
  },
);

maps(
  "Slack: blocks",
  {
    text: "Deployed",
    blocks: [
      { type: "header", text: { text: "Deployed" } },
      { type: "divider" },
      { type: "section", fields: [{ text: "*Env:* live" }] },
      { type: "actions", elements: [{ text: { text: "Open" }, url }] },
    ],
  },
  { title: "Deployed", body: "Env: live", url },
);

maps(
  "Slack: attachments",
  {
    attachments: [
      {
        fallback: "x",
        title: "Build failed",
        title_link: url,
        fields: [{ title: "Branch", value: "main" }],
      },
    ],
  },
  { title: "Build failed", body: "Branch: main", url },
);

maps(
  "a text beside other fields is not Slack's",
  { text: "Hi", order: 7 },
  { title: "Webhook from Tests" },
);
