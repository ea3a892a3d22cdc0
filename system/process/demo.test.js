import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { test } from "node:test";
import { signIn } from "../../server/testing/client.js";
import { COMMAND } from "../../server/testing/process.js";
import { createInstallation } from "../support/installation.js";

const demoCode = () => "000000";

test("--demo signs in with 000000, and leaves nothing behind", async (t) => {
  const { env, start } = await createInstallation(t);
  const demo = await start({ TMPDIR: env.DATA_DIR }, [
    process.execPath,
    COMMAND,
    "--demo",
  ]);
  const { user } = await signIn(demo.url, demoCode);
  assert.equal(user.email, "demo@example.org");

  assert.equal(await demo.stop("SIGINT"), 0);
  assert.match(demo.output(), /^.+ is ready.+\n.+ 000000 .+\n$/);
  assert.deepEqual(await readdir(env.DATA_DIR), []);

  const real = await start();
  await assert.rejects(
    signIn(real.url, demoCode, { email: user.email }),
    /401/,
  );
  assert.deepEqual(
    await (await real.signIn({ email: user.email })).cards(),
    [],
  );
});

test("--demo does not start for other machines", async (t) => {
  const { run } = await createInstallation(t);
  const { status, stderr } = await run(["--demo"], {
    PUBLIC_URL: "https://inbox.example.org",
  });
  assert.equal(status, 1);
  assert.match(stderr, /must be loopback/);
});
