import { createRecorder } from "../inbox/record/index.js";
import { inChunks } from "../platform/database/rows.js";
import { normaliseMessage } from "../policy/message.js";
import { hashKey } from "../sources/keys.js";

const BODY = "Copied 14,203 files (2.1 GB) to the vault, with no errors.";

/** Records "Job 0", "Job 1"… from each `{userId, key}` in turn, without HTTP. */
export async function recordMany(services, senders, count) {
  const record = createRecorder(services);
  function send(number) {
    const { userId, key } = senders[number % senders.length];
    const { message } = normaliseMessage({
      title: `Job ${number}`,
      body: BODY,
    });
    return record({ userId, keyHash: hashKey(key), message });
  }
  for (const numbers of inChunks([...Array(count).keys()]))
    await Promise.all(numbers.map(send));
}
