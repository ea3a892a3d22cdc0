import {
  errorAnswer,
  input,
  text,
} from "@webhook-inbox/contract/schemas/common";
import { send, sendAnswer } from "@webhook-inbox/contract/schemas/sends";

const key = { ...text, description: "The source's key" };
// The empty alternative stands for `?key=`.
const security = [{ sourceKey: [] }, {}];

const sending = {
  consumes: [
    "application/json",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "text/plain",
  ],
  headers: {
    type: "object",
    properties: {
      "Idempotency-Key": {
        ...text,
        description:
          "A repeat within three days is answered as before and stored once.",
      },
    },
  },
  response: { 200: sendAnswer, "4xx": errorAnswer },
};

export const sendSchema = {
  ...sending,
  summary: "Send a notification",
  description:
    "Plain text is the body. The query fills in fields that the body leaves out.",
  security,
  querystring: input({ key, ...send.properties }),
  body: { anyOf: [send, text] },
};

export const hookSchema = {
  ...sending,
  summary: "Take a service's webhook",
  security: [],
  params: input({ key }, ["key"]),
  body: { description: "Whatever the service posts" },
};

export const mcpSchema = {
  summary: "Call a tool over the Model Context Protocol",
  description: "Streamable HTTP, with send_notification and create_watch.",
  security,
  querystring: input({ key }),
  body: { type: "object", description: "A JSON-RPC message" },
  response: {
    200: { description: "The JSON-RPC answer, as JSON or as an event stream" },
    "4xx": errorAnswer,
  },
};
