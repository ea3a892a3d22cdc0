import assert from "node:assert/strict";
import { test } from "node:test";
import { PROTOCOLS, connectAgent } from "../../testing/agent.js";
import { activityOf, postRaw } from "../../testing/doors.js";
import { startTestServer, startWithSource } from "../../testing/server.js";

for (const protocol of PROTOCOLS) {
  test(`a ${protocol} agent sends from the pasted config until its key is revoked`, async (t) => {
    const { server, owner, source } = await startWithSource(t, {
      kind: "agent",
    });
    const { client, call } = await connectAgent(
      t,
      source.agentConfig,
      protocol,
    );
    const { tools } = await client.listTools();
    assert.deepEqual(
      tools.map((tool) => tool.name),
      ["send_notification", "create_watch"],
    );

    const sent = {
      title: "Tests pass",
      body: "All 212",
      url: "http://localhost/run/7",
      critical: true,
    };
    const { structuredContent } = await call("send_notification", sent);
    const [card] = await owner.cards();
    assert.deepEqual(card, { ...card, ...sent, ...structuredContent });

    await server.restart();
    assert.match((await call("send_notification", sent)).text, /×2/);

    await owner.post(`/sources/${source.id}/revoke`);
    await assert.rejects(call("send_notification", sent));
    assert.match((await activityOf(owner, source))[0].reason, /revoked/);
  });

  test(`a ${protocol} agent reads why a send was refused, and so does the owner`, async (t) => {
    const owner = await (await startTestServer(t)).signIn();
    const source = await owner.addSource({ kind: "agent" });
    const { call } = await connectAgent(t, source.agentConfig, protocol);
    for (let sent = 0; sent < 10; sent += 1)
      await call("send_notification", { message: `Step ${sent}`, url: null });

    for (const [given, cause] of [
      [undefined, /title or a body/],
      [{ title: ["x"] }, /"title" must be text/],
      [{ title: "One more" }, /used up/],
    ]) {
      const { isError, text } = await call("send_notification", given);
      assert.equal(isError, true);
      assert.match(text, cause);
      assert.equal((await activityOf(owner, source))[0].reason, text);
    }
    assert.equal((await activityOf(owner, source)).length, 13);
    await assert.rejects(call("read_inbox"), { code: -32602 });
  });
}

test("/mcp refuses another origin, an unknown protocol and what is not JSON-RPC", async (t) => {
  const { server, source } = await startWithSource(t, { kind: "agent" });
  const list = '{"jsonrpc":"2.0","id":1,"method":"tools/list"}';
  for (const [text, headers, expected] of [
    [list, { origin: "http://localhost:1" }, 403],
    [list, { "mcp-protocol-version": "1999-01-01" }, 400],
    ["null", {}, 400],
    ['{"jsonrpc":', {}, 422],
    ["[".repeat(100), {}, 422],
  ]) {
    const { status } = await postRaw(
      `${server.url}/mcp?key=${source.key}`,
      text,
      {
        "content-type": "application/json",
        accept: "application/json, text/event-stream",
        ...headers,
      },
    );
    assert.equal(status, expected, text);
  }
});
