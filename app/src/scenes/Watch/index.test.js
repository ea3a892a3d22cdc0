import { fireEventAsync, screen } from "@testing-library/react-native";

import { fakeServer, refusal } from "~testing/fakeServer";
import { renderScreen } from "~testing/renderScreen";
import { aWatch, checksOf } from "~testing/watches";

import Watch from ".";

function openWatch(routes) {
  fakeServer({
    "GET /watches/w1": aWatch(),
    "GET /watches/w1/checks": { items: checksOf(["3", "12", "7"]) },
    ...routes,
  });
  return renderScreen(Watch, { params: { id: "w1" } });
}

test("a numeric watch has its chart, with the figures as text", async () => {
  await openWatch();
  await screen.findByRole("img", { name: "Chart of the values over time" });
  expect(screen.getByTestId("watch-chart-highest")).toHaveTextContent(
    "Highest12",
  );
});

test("a pause that fails is reported, and the watch still reads Active", async () => {
  await openWatch({
    "POST /watches/w1/pause": refusal(503, {
      message: "The database is away.",
    }),
  });
  await fireEventAsync.press(await screen.findByText("Pause"));
  await screen.findByText("The database is away.");
  expect(screen.getByText("Active")).toBeOnTheScreen();
});

test("a link to a draft leads to its preview", async () => {
  const { visits } = await openWatch({
    "GET /watches/w1": aWatch({ state: "draft" }),
  });
  await screen.findByText("Draft");
  expect(visits).toEqual([{ name: "NewWatch", params: { draft: "w1" } }]);
});
