import { shown } from "./app.js";

/** What a person does on `page`, by testID. */
export function stepsOn(page) {
  async function press(...testIDs) {
    for (const testID of testIDs) await shown(page, testID).click();
  }

  return {
    press,
    type: (testID, text) => shown(page, testID).fill(text),
    sees: (testID, hasText) =>
      shown(page, testID).filter({ hasText }).first().waitFor(),
    /** Opens a row's sheet, chooses `option` and waits for the sheet to go. */
    async pick(testID, option, optionsID = testID) {
      await press(testID, `${optionsID}-${option}`);
      await page.getByRole("dialog").waitFor({ state: "detached" });
    },
  };
}
