import diffPlaces from "./diffPlaces";

const [same, removed, added] = ["same", "removed", "added"].map(
  (op) => (text) => ({ op, text }),
);

const inWords = (diff) =>
  diffPlaces(diff).map((sides) =>
    sides.map(({ name, parts }) => [
      name,
      parts.map(({ text }) => text).join(""),
    ]),
  );

test("a replacement reads whole both before and after", () => {
  expect(
    inWords([same("Open to "), removed("five"), added("six"), same(".")]),
  ).toEqual([
    [
      ["before", "Open to five."],
      ["after", "Open to six."],
    ],
  ]);
});

test("places are told apart, and a remark stands alone", () => {
  const diff = [
    removed("Closed"),
    same("\n\nFees\n"),
    added("None"),
    same("\n\n… and more"),
  ];
  expect(inWords(diff)).toEqual([
    [["removed", "Closed"]],
    [["added", "Fees\nNone"]],
    [[undefined, "… and more"]],
  ]);
});

test("the space between an old and a new value does not indent the new one", () => {
  const [[, after]] = inWords([removed("$5"), same(" "), added("$4")]);
  expect(after).toEqual(["after", "$4"]);
});
