import ipaddr from "ipaddr.js";

const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

export function isLoopback(host) {
  const address = host.replace(/^\[|\]$/g, "");
  return ipaddr.isValid(address)
    ? ipaddr.process(address).range() === "loopback"
    : address.toLowerCase() === "localhost";
}

/** False when a proxy, a tunnel or a public name led to a loopback server. */
export function isDirectlyLocal({ hostname, headers }) {
  return (
    isLoopback(hostname) &&
    !Object.keys(headers).some((name) => PROXY_HEADER.test(name))
  );
}
