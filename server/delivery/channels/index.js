import { deliverToChat } from "./chat.js";
import { deliverByEmail } from "./email.js";
import { deliverToWebhook } from "./webhook.js";

/**
 * `deliver(services, destination, {id, content})` gives `{}` once the other side
 * has accepted it, else `{error, retryAfterMs?, final?}`; `final` means that the
 * address is gone for good. One message at a time keeps them in order.
 */
export const CHANNELS = {
  // All mail goes through one server, which limits its connections.
  email: { deliver: deliverByEmail, messagesAtOnce: 1, destinationsAtOnce: 20 },
  chat: { deliver: deliverToChat, messagesAtOnce: 1, destinationsAtOnce: 500 },
  webhook: {
    deliver: deliverToWebhook,
    messagesAtOnce: 16,
    destinationsAtOnce: 500,
  },
};
