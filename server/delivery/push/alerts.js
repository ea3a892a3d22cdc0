import { ALERT_BODY_MAX_CHARS } from "@webhook-inbox/contract/limits";
import { cutText } from "../../policy/text.js";
import { digestText } from "../channels/digestText.js";

/** What a device is told of one card or digest. */
export function alertOf(id, content) {
  const { type, title, reach, critical, count } = content;
  const common = { id, type, title, reach, critical, count };
  if (type === "digest")
    return {
      ...common,
      digestId: content.id,
      body: digestText(content, ALERT_BODY_MAX_CHARS),
    };
  return {
    ...common,
    ...(!content.test && { notificationId: content.id }),
    sourceName: content.sourceName,
    body: cutText(content.body, ALERT_BODY_MAX_CHARS),
  };
}

/** One alert in place of `count` missed cards, naming the `latest` contents. */
export function backlogAlert(id, latest, count, { reach, critical }) {
  const named = [
    ...new Map(latest.map((content) => [content.id, content])).values(),
  ];
  const more = named.reduce(
    (left, content) => left - (content.type === "digest" ? content.count : 1),
    count,
  );
  const lines = named.map(({ title }) => title);
  if (more > 0) lines.push(`and ${more} more`);
  return {
    id,
    type: "backlog",
    title: `${count} notification${count === 1 ? "" : "s"} while you were away`,
    body: lines.join("\n"),
    reach,
    critical,
    count,
  };
}
