const SCHEME = /^[a-z][a-z0-9+.-]*:\/\//i;
// Such a host can have no public certificate, so it is taken to speak plain HTTP.
const LOCAL_HOST = /^([^.]+|[\d.]+|.+\.(local|lan|internal|home\.arpa))$/;

/**
 * The base URL that a typed or pasted address means, or null. It may lack its
 * scheme, or be copied from a page of the web app.
 */
export default function readServerAddress(typed) {
  const text = typed.trim();
  if (/\s/.test(text)) return null;
  let url;
  try {
    url = new URL(SCHEME.test(text) ? text : `https://${text}`);
  } catch {
    return null;
  }
  if (!/^https?:$/.test(url.protocol) || url.username) return null;
  if (!SCHEME.test(text) && LOCAL_HOST.test(url.hostname))
    url = new URL(`http://${text}`);
  return url.origin.toLowerCase();
}
