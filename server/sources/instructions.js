/** What the owner pastes to start using a key. It is shown once. */
export function instructionsFor(kind, key, publicUrl) {
  const authorization = `Bearer ${key}`;
  return {
    token: {
      curl: `curl ${publicUrl}/send -H "Authorization: ${authorization}" -d "Build done"`,
    },
    webhook: { webhookUrl: `${publicUrl}/hook/${key}` },
    agent: {
      agentConfig: {
        mcpServers: {
          "webhook-inbox": {
            type: "http",
            url: `${publicUrl}/mcp`,
            headers: { Authorization: authorization },
          },
        },
      },
    },
  }[kind];
}
