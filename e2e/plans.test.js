import assert from "node:assert/strict";
import { test } from "node:test";
import { TRIAL_NOTIFICATIONS } from "@webhook-inbox/contract/limits";
import {
  eventually,
  openApp,
  screenshot,
  shown,
  startTestServer,
} from "./support/index.js";
import { stepsOn } from "./support/steps.js";

async function startWithTrialUsed(t, options) {
  const server = await startTestServer(t, options);
  const owner = await server.signIn();
  const source = await owner.addSource();
  for (let count = 1; count <= TRIAL_NOTIFICATIONS; count += 1)
    await source.send({ title: `Backup ${count}` });
  const sendStatus = async () =>
    (await source.trySend({ title: "One more" })).status;
  return { server, owner, sendStatus };
}

test("acceptance 8: Trial notification limit", async (t) => {
  const { server, owner, sendStatus } = await startWithTrialUsed(t);
  const page = await openApp(t, server, { owner });
  const { press, sees } = stepsOn(page);
  await sees("card-title", "Backup 10");
  assert.equal(await shown(page, "paywall").count(), 0);

  assert.equal(await sendStatus(), 402);
  await sees("paywall-limit", "Your 10 free notifications are used up");
  await sees("paywall-billing", "takes no money");
  await sees("paywall-product-watch_yearly", "$59.99 yearly");
  assert.equal(await shown(page, "paywall").getByRole("radio").count(), 4);
  await screenshot(page, "paywall");

  await press("paywall-product-send_yearly", "paywall-purchase");
  await page.getByText("You now have the Send plan.").waitFor();
  assert.equal(await sendStatus(), 200);
  await sees("card-title", "One more");
});

test("a send refused while the app was closed opens the Paywall at one start", async (t) => {
  const { server, owner, sendStatus } = await startWithTrialUsed(t, {
    env: { BILLING: "off" },
  });
  await sendStatus();
  const page = await openApp(t, server, { owner, width: 320, dark: true });
  const { press, sees } = stepsOn(page);
  await sees("paywall-billing", "Purchases are turned off");
  assert.ok(await shown(page, "paywall-purchase").isDisabled());
  await screenshot(page, "paywall-off");
  await eventually(async () =>
    assert.equal((await owner.get("/me")).paywallDue, false),
  );

  await press("header-back");
  await page.goto("./settings");
  await sees("plan-notifications", "10 of 10 used");
  await sees("plan-watches", "0 of 3 used");
  assert.equal(await shown(page, "paywall").count(), 0);
  await shown(page, "account-sign-out").scrollIntoViewIfNeeded();
  await screenshot(page, "plan-trial");
});

test("a plan is declined, bought, restored and ended, on every device", async (t) => {
  const server = await startTestServer(t);
  const { billing } = server.services;
  const owner = await server.signIn();
  const page = await openApp(t, server, { owner, path: "settings" });
  const other = await openApp(t, server, {
    owner: await server.signIn(),
    path: "settings",
  });
  const { press, sees } = stepsOn(page);
  await press("plan-restore");
  await page.getByText("no running plan to restore").waitFor();

  billing.refusePurchases(true);
  await press("plan-choose", "paywall-product-watch_monthly");
  await press("paywall-purchase");
  await page.getByText("The purchase was declined").waitFor();
  await sees("plan-current", "Free trial");
  await screenshot(page, "paywall-declined");

  billing.refusePurchases(false);
  await press("paywall-purchase");
  await sees("plan-watches", "Unlimited");
  await stepsOn(other).sees("plan-watches", "Unlimited");
  await stepsOn(other).press("plan-restore");
  await other.getByText("Your Watch plan is restored.").waitFor();
  await screenshot(other, "plan-watch");

  await billing.expire(owner.user);
  await sees("plan-current", "Your paid plan ended");
  await stepsOn(other).sees("plan-notifications", "0 of 10 used");
});
