import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createAddressPolicy } from "./addresses.js";

const mayReach = createAddressPolicy([]);

test("private, local and special addresses are refused", () => {
  const refused = `
    0.0.0.0 10.1.2.3 100.64.0.1 127.0.0.1 127.255.0.9 169.254.1.1 172.16.0.1
    172.31.255.255 192.0.0.8 192.168.1.1 198.18.0.1 224.0.0.1 240.0.0.1
    255.255.255.255 :: ::1 ::a00:1 fc00::1 fd12::1 fe80::1 fec0::1 ff02::1
    2002:a00:1:: 2001::1 64:ff9b:1::1`;
  assert.deepEqual(refused.trim().split(/\s+/).filter(mayReach), []);
});

test("public addresses are allowed", () => {
  for (const address of ["9.9.9.9", "172.32.0.1", "2620:fe::fe"])
    assert.ok(mayReach(address), address);
});

test("an IPv4 address is judged the same inside an IPv6 one", () => {
  fc.assert(
    fc.property(
      fc.ipV4(),
      fc.constantFrom("::ffff:", "64:ff9b::"),
      (address, prefix) => mayReach(prefix + address) === mayReach(address),
    ),
    { seed: 1 },
  );
});

test("the operator's ranges open only themselves", () => {
  const opened = createAddressPolicy(["10.1.0.0/16", "fd12::/16"]);
  assert.deepEqual(
    ["10.1.9.9", "10.2.0.1", "fd12::5", "fd13::5", "127.0.0.1"].filter(opened),
    ["10.1.9.9", "fd12::5"],
  );
});
