import { MINUTE_MS } from "@webhook-inbox/contract/time";
import moment from "moment-timezone";
import { chatText, escapeForDiscord, escapeForSlack } from "./chatText.js";
import { postJson } from "./post.js";

const DISCORD_MAX_CHARS = 2000;
// Readable in a channel, and within what Slack, Mattermost and Google Chat take.
const SLACK_MAX_CHARS = 4000;
// Discord also hands out this address with /slack or /github added.
const DISCORD_PATH = /^\/api(?:\/v\d+)?\/webhooks\/\d+\/[^/]+/;

function readDiscordRefusal({ status, body }) {
  return {
    isGone: status === 404,
    retryAfter: /"retry_after":\s*([\d.]+)/.exec(body)?.[1],
  };
}

/** A retry can arrive after newer cards, and "Down" must not pass for news. */
function withAge(content, now) {
  if (now - content.at < MINUTE_MS) return content;
  return {
    ...content,
    title: `${content.title} (${moment(content.at).from(now)})`,
  };
}

export function deliverToChat(services, destination, delivery) {
  const content = withAge(delivery.content, services.clock.now());
  const url = new URL(services.secrets.unseal(destination.urlEnc));
  const [discordPath] = DISCORD_PATH.exec(url.pathname) ?? [];
  if (!discordPath) {
    const text = chatText(content, SLACK_MAX_CHARS, escapeForSlack);
    return postJson(services, url.href, { body: JSON.stringify({ text }) });
  }

  url.pathname = discordPath;
  // Without this, Discord answers before it knows that the message was saved.
  url.searchParams.set("wait", "true");
  return postJson(services, url.href, {
    body: JSON.stringify({
      content: chatText(content, DISCORD_MAX_CHARS, escapeForDiscord),
      allowed_mentions: { parse: [] },
    }),
    readRefusal: readDiscordRefusal,
  });
}
