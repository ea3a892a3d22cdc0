// webhooks/index.json lists each payload with its headers and the words that
// its card must mention.
import { readFile } from "node:fs/promises";
import path from "node:path";
import { readHook } from "../../server/intake/body/hook.js";
import { mapWebhook } from "../../server/intake/mappers/index.js";
import { normaliseMessage } from "../../server/policy/message.js";

function faultsOf({ title, body, event }, mustMention) {
  const text = `${title}\n${body}`.toLowerCase();
  return [
    title.startsWith("Webhook from") && "is the generic card",
    /^\s*(?:\[\s*)?\{\s*"/.test(body) && "is a JSON dump",
    !event && "has no event",
    ...mustMention.map(
      (word) => !text.includes(word.toLowerCase()) && `lacks "${word}"`,
    ),
  ].filter(Boolean);
}

export default async function scoreWebhooks(dir) {
  const read = (file) => readFile(path.join(dir, "webhooks", file));
  const samples = JSON.parse(await read("index.json"));
  const failures = [];
  for (const { file, headers, mustMention } of samples) {
    const payload = await readHook(await read(file), headers["content-type"]);
    const { message } = normaliseMessage(
      mapWebhook(payload, headers, "Score").fields,
    );
    const faults = faultsOf(message, mustMention);
    if (faults.length > 0) failures.push(`${file} ${faults.join(", ")}`);
  }
  return [
    {
      name: "Webhook payloads that give a readable card",
      passed: samples.length - failures.length,
      total: samples.length,
      ok: failures.length === 0,
      failures,
    },
  ];
}
