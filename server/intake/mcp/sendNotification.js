import { send } from "@webhook-inbox/contract/schemas/sends";
import { pickFields } from "../body/fields.js";

function outcomeOf({ discarded, state, count }) {
  if (discarded) return "One of the user's rules discarded this notification.";
  if (state === "held") return "Stored, and held until quiet hours end.";
  return count > 1
    ? `Merged into a card with the same title, now ×${count}.`
    : "Stored in the user's inbox.";
}

export const sendNotification = {
  definition: {
    name: "send_notification",
    title: "Send a notification",
    description:
      "Notify the user, such as when a long task ends or you need their input. Give a title or a body. Equal titles within ten minutes merge into one card without a new alert.",
    inputSchema: send,
    annotations: { destructiveHint: false, openWorldHint: false },
  },

  async run(payload, { door, request }) {
    const fields = pickFields(payload);
    const answer = await door.send(request, { fields, payload });
    const lines = [outcomeOf(answer), ...(answer.warnings ?? [])];
    return { text: lines.join("\n"), data: answer };
  },
};
