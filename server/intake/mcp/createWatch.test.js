import assert from "node:assert/strict";
import { test } from "node:test";
import { DRAFTS_MAX } from "@webhook-inbox/contract/limits";
import { PROTOCOLS, connectAgent } from "../../testing/agent.js";
import { startTestServer } from "../../testing/server.js";
import { startSite } from "../../testing/site.js";

async function startWithAgent(t, { plan = "watch", protocol } = {}) {
  const server = await startTestServer(t);
  const owner = await server.signIn({ plan });
  const source = await owner.addSource({ name: "Coder", kind: "agent" });
  const { call } = await connectAgent(t, source.agentConfig, protocol);
  return {
    server,
    owner,
    site: await startSite(t),
    propose: (sentence) => call("create_watch", { sentence }),
    watches: async () => (await owner.get("/watches")).items,
  };
}

for (const protocol of PROTOCOLS) {
  test(`a ${protocol} agent's watch is a draft in its name until the owner confirms`, async (t) => {
    const { owner, site, propose, watches } = await startWithAgent(t, {
      protocol,
    });
    const result = await propose(
      `tell me when ${site.serve("/health", "Fine")} goes down`,
    );
    assert.equal(result.isError, false);
    const [{ id, state, agentName }] = await watches();
    assert.deepEqual(
      [id, state, agentName],
      [result.structuredContent.id, "draft", "Coder"],
    );
    assert.equal((await owner.post(`/watches/${id}/confirm`)).state, "active");
  });
}

test("an agent learns nothing that the address holds, whether or not it could be read", async (t) => {
  const { site, propose } = await startWithAgent(t);
  const page = site.serve(
    "/page",
    "<title>Zebra</title><main><h1>Zebra crossing</h1><p>The zebra costs $731.55 today.</p></main>",
  );
  const json = site.serve("/stats.json", {
    json: { queue: { depth: 731.55 }, zebra: 1 },
  });
  const broken = site.serve("/broken", { status: 500, body: "Zebra" });

  for (const [sentence, isError, report] of [
    [`tell me when ${page} changes`, false, /^The watch is saved/],
    [
      `tell me when ${page} no longer says "crossing"`,
      false,
      /^The watch is saved/,
    ],
    [
      `tell me when queue.depth at ${json} goes above 5`,
      false,
      /^The watch is saved/,
    ],
    [
      `tell me when queue.width at ${json} goes above 5`,
      true,
      /^Missing condition/,
    ],
    [`tell me when ${broken} changes`, false, /^Missing value/],
  ]) {
    const result = await propose(sentence);
    assert.match(result.text, report);
    assert.equal(result.isError, isError);
    assert.doesNotMatch(JSON.stringify(result), /zebra|731\.55/i);
  }
});

test("a sentence that leaves a line open is an error that names it, and saves nothing", async (t) => {
  const { site, propose, watches } = await startWithAgent(t);
  for (const [sentence, cause] of [
    [
      "tell me when the price drops below 50",
      /Missing target: Add the address/,
    ],
    [`tell me when the price on ${site.url} drops below`, /Missing condition/],
    [undefined, /sentence is required/],
    ["x".repeat(301), /at most 300/],
  ]) {
    const { isError, text } = await propose(sentence);
    assert.match(text, cause);
    assert.equal(isError, true);
  }
  assert.deepEqual(await watches(), []);
});

test("the Send plan, and a key that is not an agent's, are refused before any fetch", async (t) => {
  const { server, owner, site, propose } = await startWithAgent(t, {
    plan: "send",
  });
  const sentence = `tell me when ${site.url} goes down`;
  const { key } = await owner.addSource({ kind: "token" });
  const script = await connectAgent(t, {
    mcpServers: { inbox: { url: `${server.url}/mcp?key=${key}` } },
  });

  for (const [result, cause] of [
    [await propose(sentence), /Watch plan/],
    [await script.call("create_watch", { sentence }), /Agent source/],
  ]) {
    assert.match(result.text, cause);
    assert.equal(result.isError, true);
  }
  assert.deepEqual(site.requests, []);
});

test("an agent in a loop stops at the cap on drafts", async (t) => {
  const { site, propose, watches } = await startWithAgent(t);
  const sentences = Array(DRAFTS_MAX + 2).fill(
    `tell me when ${site.serve("/", "Fine")} goes down`,
  );
  const refused = (await Promise.all(sentences.map(propose))).filter(
    (result) => result.isError,
  );
  assert.equal(refused.length, 2);
  assert.match(refused[0].text, /drafts are waiting/);
  assert.equal((await watches()).length, DRAFTS_MAX);
});
