import {
  Client,
  StreamableHTTPClientTransport,
} from "@modelcontextprotocol/client";
import { Client as Client2025 } from "@modelcontextprotocol/sdk/client/index.js";
import { StreamableHTTPClientTransport as Transport2025 } from "@modelcontextprotocol/sdk/client/streamableHttp.js";

const LATEST = "2026-07-28";
const CLIENTS = {
  "2025-11-25": [Client2025, Transport2025],
  [LATEST]: [
    Client,
    StreamableHTTPClientTransport,
    { versionNegotiation: { mode: { pin: LATEST } } },
  ],
};
export const PROTOCOLS = Object.keys(CLIENTS);

/**
 * An official MCP client, set up only from the config that the app shows.
 * `call` gives a tool's result with its `text`.
 */
export async function connectAgent(t, agentConfig, protocol = LATEST) {
  const [{ url, headers }] = Object.values(agentConfig.mcpServers);
  const [AgentClient, Transport, options] = CLIENTS[protocol];
  const client = new AgentClient({ name: "test", version: "1.0.0" }, options);
  await client.connect(
    new Transport(new URL(url), { requestInit: { headers } }),
  );
  t.after(() => client.close());
  return {
    client,
    async call(name, given) {
      const result = await client.callTool({ name, arguments: given });
      return { ...result, text: result.content[0].text };
    },
  };
}
