import { toNodeHandler } from "@modelcontextprotocol/node";
import {
  ProtocolError,
  ProtocolErrorCode,
  Server,
  createMcpHandler,
} from "@modelcontextprotocol/server";
import { VERSION } from "../../platform/version.js";
import { createWatch } from "./createWatch.js";
import { sendNotification } from "./sendNotification.js";

// Each `run(arguments, caller)` gives `{text, data, isError?}` or throws a Refusal.
const TOOLS = [sendNotification, createWatch];
const LISTING = { tools: TOOLS.map((tool) => tool.definition) };

async function callTool({ name, arguments: given = {} }, caller) {
  const tool = TOOLS.find(({ definition }) => definition.name === name);
  if (!tool)
    throw new ProtocolError(ProtocolErrorCode.InvalidParams, "Unknown tool.");
  try {
    const { text, data, isError } = await tool.run(given, caller);
    return {
      content: [{ type: "text", text }],
      structuredContent: data,
      isError,
    };
  } catch (error) {
    const { message } = await caller.door.refuse(caller.request, error);
    return { content: [{ type: "text", text: message }], isError: true };
  }
}

/**
 * The SDK's low-level server leaves arguments to the tools, so an agent gets
 * the leniency of /send and its mistakes show in the source's activity.
 */
function serverFor({ authInfo }) {
  const server = new Server(
    { name: "webhook-inbox", version: VERSION },
    { capabilities: { tools: {} } },
  );
  server.setRequestHandler("tools/list", () => LISTING);
  server.setRequestHandler("tools/call", ({ params }) =>
    callTool(params, authInfo.extra),
  );
  return server;
}

const handle = toNodeHandler(createMcpHandler(serverFor));

/** Answers one JSON-RPC message of a 2025 or 2026 client. No session is kept. */
export function answerAgent(message, { door, request, reply }) {
  request.raw.auth = { extra: { door, request } };
  return handle(request.raw, reply.hijack().raw, message);
}
