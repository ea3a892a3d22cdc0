import findZones from "./findZones";

const ZONES = [
  ["America/Los_Angeles", "United States", "Pacific PST PDT", -480],
  ["America/Indiana/Knox", "United States", "Central CST CDT", -360],
  ["America/St_Johns", "Canada", "Newfoundland NST NDT", -210],
  ["America/Sao_Paulo", "Brazil", "", -180],
  ["UTC", null, "GMT", 0],
  ["Asia/Kolkata", "India", "IST", 330],
].map(([name, country, keywords, utcOffsetMin]) => ({
  name,
  country,
  keywords,
  utcOffsetMin,
}));

test.each([
  [" los ang", "America/Los_Angeles"],
  ["America/Los_Angeles", "America/Los_Angeles"],
  ["PST", "America/Los_Angeles"],
  ["Pacific Standard Time", "America/Los_Angeles"],
  ["São Paulo", "America/Sao_Paulo"],
  ["St. John’s", "America/St_Johns"],
  ["india", "Asia/Kolkata"],
  ["UTC+5:30", "Asia/Kolkata"],
  ["gmt -0330", "America/St_Johns"],
  ["utc", "UTC"],
])("%s finds %s first", (search, name) => {
  expect(findZones(ZONES, search)[0].name).toBe(name);
});

test("an unknown place finds nothing", () => {
  expect(findZones(ZONES, "Atlantis")).toEqual([]);
});
