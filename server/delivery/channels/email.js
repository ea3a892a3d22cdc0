import { FETCH_TIMEOUT_MS } from "@webhook-inbox/contract/limits";
import { digestText, headline } from "./digestText.js";

const DIGEST_MAX_CHARS = 50_000;

// The server's own words are left out: they can quote its address or user name.
function failureOf({ responseCode }) {
  return {
    error: responseCode
      ? `The mail server refused it with code ${responseCode}.`
      : "The mail server could not be reached.",
  };
}

/** Mails a destination and gives a channel's result, within the usual timeout. */
export function sendMail({ mailer }, destination, message) {
  return new Promise((resolve) => {
    // The mailer's own timeouts are for each step, and could add up past a lease.
    const deadline = setTimeout(resolve, FETCH_TIMEOUT_MS, {
      error: "The mail server did not answer in time.",
    });
    mailer
      .sendMail({
        to: { address: destination.target },
        // Keeps out-of-office replies from coming back.
        headers: { "Auto-Submitted": "auto-generated" },
        ...message,
      })
      .then(() => ({}), failureOf)
      .then(resolve)
      .finally(() => clearTimeout(deadline));
  });
}

export function deliverByEmail(services, destination, { id, content }) {
  const { publicUrl } = services.config;
  const isDigest = content.type === "digest";
  const paragraphs = isDigest
    ? [
        digestText(content, DIGEST_MAX_CHARS, { withLinks: true }),
        `Open this digest: ${publicUrl}/app/digests/${content.id}`,
      ]
    : [
        content.body || content.title,
        content.url,
        `Source: ${content.sourceName}`,
      ];
  const footer = `-- \nTo pause these messages, open Settings in Webhook Inbox: ${publicUrl}/app/\n`;
  return sendMail(services, destination, {
    // The same on every attempt, so that a mailbox can drop a repeat.
    messageId: `<${id}@${new URL(publicUrl).hostname}>`,
    date: new Date(content.at),
    subject: isDigest ? content.title : headline(content),
    text: [...paragraphs.filter(Boolean), footer].join("\n\n"),
  });
}
