import assert from "node:assert/strict";
import { test } from "node:test";
import { connectDevice } from "../server/testing/socket.js";
import {
  cardTitled,
  eventually,
  openApp,
  screenshot,
  shown,
  startWithSource,
} from "./support/index.js";

test("a card's detail has its text, link, reason, occurrences and live deliveries", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const phone = await connectDevice(t, server, owner, { acks: false });
  const url = `${server.url}/health`;
  await source.send({ title: "Deploy", body: "v1 is out" });
  await source.send({ title: "Deploy", body: "<b>v2</b> is out", url });
  const page = await openApp(t, server, { owner, height: 1200 });
  await cardTitled(page, "Deploy").click();

  await shown(page, "delivery-phone-pending").waitFor();
  const text = (testID) => shown(page, testID).innerText();
  assert.equal(await text("notification-body"), "<b>v2</b> is out");
  assert.match(await text("notification-reason"), /reach is Banner/);
  const [latest, first] = await shown(
    page,
    "notification-occurrence",
  ).allInnerTexts();
  assert.match(latest, /\d\d:\d\d:\d\d\s+#2\s+<b>v2/);
  assert.match(first, /#1\s+v1 is out/);
  await screenshot(page, "notification");

  phone.send("ack", await phone.next("alert"));
  await shown(page, "delivery-phone-sent").waitFor();

  const opening = page.context().waitForEvent("page");
  await shown(page, "notification-link").click();
  await (await opening).waitForURL(url);
});

test("opening a card reads it; it can be marked unread and deleted", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  await source.send({ title: "Deploy" });
  const page = await openApp(t, server, { owner });
  const expectRead = (flags) =>
    eventually(async () =>
      assert.deepEqual(
        (await owner.cards()).map(({ read }) => read),
        flags,
      ),
    );

  await cardTitled(page, "Deploy").click();
  await expectRead([true]);
  await shown(page, "notification-mark").getByText("Mark unread").click();
  await expectRead([false]);
  await shown(page, "header-back").click();
  await shown(page, "card-unread").waitFor();

  await cardTitled(page, "Deploy").click();
  await shown(page, "notification-delete").click();
  await shown(page, "confirm-yes").click();
  await shown(page, "inbox-empty").waitFor();
  await expectRead([]);
});

test("a held card says until when, stays in its digest and then names it", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  await owner.post("/quiet/start", { minutes: 60 });
  const { id } = await source.send({ title: "Disk at 80%" });
  const page = await openApp(t, server, { owner, path: `notifications/${id}` });

  await shown(page, "notification-held-until").waitFor();
  await screenshot(page, "notification-held");
  await owner.post("/quiet/end");
  await shown(page, "notification-digest").getByText("1 held").waitFor();
});

test("a card that was deleted elsewhere says so", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const { id } = await source.send({ title: "Deploy" });
  const page = await openApp(t, server, { owner, path: `notifications/${id}` });
  await shown(page, "notification-title").waitFor();

  await owner.delete(`/notifications/${id}`);
  await shown(page, "notification-gone").getByText("Back").click();
  await shown(page, "inbox-empty").waitFor();
});
