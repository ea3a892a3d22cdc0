import { bodyBelowTitle, excerptOf } from "./cardText";

test.each([
  ["Backup failed", "", ""],
  [
    "Backup failed\n\n  no space\nexit 11",
    "  no space\nexit 11",
    "no space · exit 11",
  ],
  ["Backup failed twice", "Backup failed twice", "Backup failed twice"],
  ['{\n  "disk": 1\n}', '{\n  "disk": 1\n}', '{ "disk": 1 }'],
])("under the title Backup failed, %j reads as %j", (body, below, excerpt) => {
  const card = { title: "Backup failed", body };
  expect(bodyBelowTitle(card)).toBe(below);
  expect(excerptOf(card)).toBe(excerpt);
});
