import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { fakeServer, refusal } from "~testing/fakeServer";
import { renderScreen } from "~testing/renderScreen";

import QuietHoursSection from "./QuietHoursSection";

// Android's dialog is a native module, which is needed even to import it.
jest.mock("@react-native-community/datetimepicker", () =>
  require("react-native").Platform.OS === "android"
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual("@react-native-community/datetimepicker"),
);

const QUIET_HOURS = {
  enabled: false,
  start: "22:00",
  end: "07:00",
  allowCritical: true,
};
const SETTINGS = { timeZone: "Europe/Berlin", quietHours: QUIET_HOURS };

const press = async (testID) =>
  fireEventAsync.press(await screen.findByTestId(testID));

/** Answers as the system's own time picker does. */
const pickTime = Platform.select({
  ios: (testID, date) =>
    fireEventAsync(screen.getByTestId(testID), "change", {
      nativeEvent: { timestamp: date.getTime() },
    }),
  android(testID, date) {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
      onValueChange({}, date),
    );
    return press(testID);
  },
});

async function saveNewEnd(answer) {
  const requests = fakeServer({
    "GET /settings": SETTINGS,
    "PUT /settings": answer,
  });
  await renderScreen(QuietHoursSection);
  await press("quiet-hours");
  await pickTime("quiet-hours-end", new Date("2027-01-06T06:30Z"));
  await press("quiet-hours-save");
  return requests;
}

test("the system's picker sets an end, which is saved with the start", async () => {
  const requests = await saveNewEnd(SETTINGS);
  await waitFor(() =>
    expect(
      requests.find(({ route }) => route === "PUT /settings").body,
    ).toEqual({ quietHours: { start: "22:00", end: "06:30" } }),
  );
});

test("a failed save says why and keeps the chosen hours", async () => {
  await saveNewEnd(refusal(503, { message: "The database is busy." }));
  await screen.findByText("The database is busy.");
  expect(screen.getByText("8 h 30 min, ending the next day")).toBeTruthy();
});

test("a long list of who gets through is cut short", async () => {
  const sources = [..."ABCDEFG"].map((name) => ({
    name,
    byRule: name === "B",
  }));
  fakeServer({
    "GET /settings": SETTINGS,
    "GET /quiet/senders": { sources, watches: [{ id: "1" }] },
  });
  await renderScreen(QuietHoursSection);
  expect(
    await screen.findByText(
      "Gets through: A, B (by a rule), C, D, E, 2 more sources, 1 watch.",
    ),
  ).toBeTruthy();
});
