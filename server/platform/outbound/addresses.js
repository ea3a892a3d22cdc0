import ipaddr from "ipaddr.js";

const GLOBAL_IPV6 = ipaddr.parseCIDR("2000::/3");
// How a network without IPv4 reaches the IPv4 address in the last four bytes.
const NAT64 = ipaddr.parseCIDR("64:ff9b::/96");

const isWithin = (address, range) =>
  address.kind() === range[0].kind() && address.match(range);

function isPublic(address) {
  if (isWithin(address, NAT64))
    return isPublic(ipaddr.fromByteArray(address.toByteArray().slice(-4)));
  return (
    address.range() === "unicast" &&
    (address.kind() === "ipv4" || isWithin(address, GLOBAL_IPV6))
  );
}

/** A test of whether an IP address is public, or in one of the CIDR ranges. */
export function createAddressPolicy(allowedRanges) {
  const ranges = allowedRanges.map((range) => ipaddr.parseCIDR(range));
  return (text) => {
    const address = ipaddr.process(text);
    return (
      isPublic(address) || ranges.some((range) => isWithin(address, range))
    );
  };
}
