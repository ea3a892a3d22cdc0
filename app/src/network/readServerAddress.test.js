import readServerAddress from "./readServerAddress";

test.each([
  ["inbox.example.org", "https://inbox.example.org"],
  [" Inbox.Example.org/ ", "https://inbox.example.org"],
  ["https://inbox.example.org/app/sources", "https://inbox.example.org"],
  ["http://inbox.example.org:8080", "http://inbox.example.org:8080"],
  ["192.168.1.20:8080", "http://192.168.1.20:8080"],
  ["localhost:8080", "http://localhost:8080"],
  ["nas.local:8080/app/", "http://nas.local:8080"],
  ["", null],
  ["my server", null],
  ["me@example.org", null],
  ["ftp://inbox.example.org", null],
])("%j means %j", (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});
