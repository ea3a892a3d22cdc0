import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describe, it } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { startSite } from "../../server/testing/site.js";
import { createInstallation } from "../support/installation.js";

const CHECKOUT = new URL("../..", import.meta.url);

// What `npm run` exports would point the inner npm back at the checkout.
const { npm_config_local_prefix, ...env } = process.env;
const npm = (cwd, ...args) => promisify(execFile)("npm", args, { cwd, env });

const ORIGINS = {
  async "a tarball"(folder) {
    const { stdout } = await npm(
      fileURLToPath(CHECKOUT),
      "pack",
      "--json",
      "--pack-destination",
      folder,
    );
    return join(folder, JSON.parse(stdout)[0].filename);
  },
  "a git URL": () => `git+${CHECKOUT.href}`,
};

describe("the installed package", { concurrency: true }, () => {
  for (const [origin, addressIn] of Object.entries(ORIGINS)) {
    it(`from ${origin} serves the app, takes a send and reads a page`, async (t) => {
      const { start } = await createInstallation(t);
      const folder = await mkdtemp(join(tmpdir(), "webhook-inbox-install-"));
      t.after(() => rm(folder, { recursive: true }));
      await writeFile(join(folder, "package.json"), "{}");
      await npm(folder, "install", "--no-audit", await addressIn(folder));

      const server = await start({}, [
        join(folder, "node_modules/.bin/webhook-inbox"),
      ]);

      const page = await (await fetch(server.url)).text();
      const [, script] = /<script src="([^"]+)"/.exec(page);
      const { headers } = await fetch(server.url + script, { method: "HEAD" });
      assert.equal(headers.get("content-encoding"), "gzip");
      assert.match(headers.get("cache-control"), /immutable/);

      const owner = await server.signIn();
      await (await owner.addSource()).send({ title: "Installed" });
      assert.equal((await owner.cards())[0].title, "Installed");

      const shop = (await startSite(t)).serve(
        "/",
        "<h1>Kettle</h1><p>Sold out</p>",
      );
      const draft = await owner.post("/watches", {
        sentence: `${shop} no longer says "Sold out"`,
      });
      assert.match(draft.excerpt, /Sold out/);
    });
  }
});
