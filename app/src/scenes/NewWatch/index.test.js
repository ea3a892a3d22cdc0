import { fireEventAsync, screen } from "@testing-library/react-native";

import { fakeServer, refusal } from "~testing/fakeServer";
import { renderScreen } from "~testing/renderScreen";
import { aWatch } from "~testing/watches";

import NewWatch from ".";

test("a read that fails keeps the sentence for the next try", async () => {
  const draft = aWatch({ state: "draft", confirmable: true });
  const answers = [refusal(429, { message: "Wait a minute." }), draft];
  const requests = fakeServer({
    "POST /watches": () => answers.shift(),
    "GET /watches/w1": draft,
  });
  await renderScreen(NewWatch);

  await fireEventAsync.changeText(
    screen.getByTestId("watch-sentence"),
    ` ${draft.sentence}\n`,
  );
  await fireEventAsync.press(screen.getByText("Read"));
  await screen.findByText("Wait a minute.");
  await fireEventAsync.press(screen.getByText("Read"));

  expect(await screen.findByTestId("watch-confirm")).toBeEnabled();
  expect(requests[1].body.sentence).toBe(draft.sentence);
});
