import { joined } from "./wording.js";

const MESSAGE_FIELDS = new Set(
  "text blocks attachments channel username icon_emoji icon_url mrkdwn link_names parse thread_ts unfurl_links unfurl_media as_user response_type replace_original delete_original".split(
    " ",
  ),
);
const REFERENCE = /<((?:https?:|mailto:|[@#!])[^<>|]*)(?:\|([^<>]*))?>/g;
const BOLD = /(?<![\w*])\*{1,2}([^*\s](?:[^*\n]*[^*\s])?)\*{1,2}(?![\w*])/g;
const LINK = /https?:\/\/[^\s<>|]+/;

const listOf = (value) => (Array.isArray(value) ? value : []);
const textOf = (node) => node?.text ?? node;

const unescaped = (text) =>
  text.replaceAll("&lt;", "<").replaceAll("&gt;", ">").replaceAll("&amp;", "&");

function withoutMarkup(markup) {
  return unescaped(
    markup
      .replace(
        REFERENCE,
        (match, target, label) => label || target.replace(/^!/, "@"),
      )
      .replace(BOLD, "$1"),
  );
}

function blockText(block) {
  if (block.type === "actions") return "";
  if (block.elements) {
    const isOneLine = block.type === "rich_text_section";
    return joined(block.elements.map(blockText), isOneLine ? "" : "\n");
  }
  return joined(
    [textOf(block.text) ?? block.url, ...listOf(block.fields).map(textOf)],
    "\n",
  );
}

function attachmentText(attachment) {
  const { pretext, title, text, fields, blocks, fallback, footer } = attachment;
  const content = joined(
    [
      pretext,
      title,
      text,
      ...listOf(fields).map((field) =>
        joined([field.title, field.value], ": "),
      ),
      ...listOf(blocks).map(blockText),
    ],
    "\n",
  );
  return joined([content || fallback, footer], "\n");
}

const buttonLinks = (block) =>
  [block.accessory, ...listOf(block.elements)].map((element) => element?.url);

function isSlackShaped(payload) {
  const { blocks, attachments } = payload;
  return (
    listOf(blocks).some((block) =>
      ["section", "header"].includes(block?.type),
    ) ||
    listOf(attachments).some((item) => item?.fallback ?? item?.color) ||
    // Many payloads have a `text`; beside fields of their own it isn't the whole story.
    Object.keys(payload).every((name) => MESSAGE_FIELDS.has(name))
  );
}

export const slack = {
  recognises: isSlackShaped,
  describe(payload) {
    const blocks = listOf(payload.blocks);
    const attachments = listOf(payload.attachments);
    const markup = joined(
      [
        payload.text,
        ...blocks.map(blockText),
        ...attachments.map(attachmentText),
      ],
      "\n",
    );
    const [subject, ...lines] = withoutMarkup(markup).trim().split("\n");
    return {
      subject,
      // With blocks, `text` is a summary that often repeats the header.
      lines: lines[0] === subject ? lines.slice(1) : lines,
      links: [
        ...attachments.map((attachment) => attachment.title_link),
        unescaped(LINK.exec(markup)?.[0] ?? ""),
        ...blocks.flatMap(buttonLinks),
      ],
      event: "message",
    };
  },
};
