/** The address as a URL if it is an http or https one, or else null. */
export function parseWebUrl(address, base) {
  const url = URL.parse(address, base);
  return /^https?:$/.test(url?.protocol) ? url : null;
}
