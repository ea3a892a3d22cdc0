import envPaths from "env-paths";
import ipaddr from "ipaddr.js";
import { StartError } from "./platform/errors.js";
import { isLoopback } from "./platform/http/local.js";

const SECRET_KEY_MIN_CHARS = 16;

function refuse(name, expected) {
  throw new StartError(`${name} must be ${expected}.`);
}

/** The settings of one server, or a StartError that names the bad one. */
export function readConfig(env, { demo = false } = {}) {
  const text = (name) => env[name]?.trim() || null;

  function choice(name, values) {
    const value = text(name)?.toLowerCase();
    if (value && !values.includes(value)) refuse(name, values.join(" or "));
    return value;
  }

  function url(name, schemes) {
    const value = text(name);
    const starts = schemes.map((scheme) => `${scheme}://`);
    const fits = (start) => value.toLowerCase().startsWith(start);
    if (value && !(URL.canParse(value) && starts.some(fits))) {
      refuse(name, `an address that starts with ${starts.join(" or ")}`);
    }
    return value;
  }

  function ranges(name) {
    const entries =
      text(name)
        ?.split(/[\s,]+/)
        .filter(Boolean) ?? [];
    return entries.map((entry) => {
      if (ipaddr.isValidCIDR(entry)) return entry;
      if (!ipaddr.isValid(entry))
        refuse(
          name,
          `addresses or CIDR ranges separated by commas, not "${entry}"`,
        );
      return `${entry}/${entry.includes(":") ? 128 : 32}`;
    });
  }

  /** What an Android app gives a passkey in place of a web origin. */
  function androidOrigin(name) {
    const hex = text(name)?.replaceAll(":", "");
    if (!hex) return null;
    if (!/^[0-9a-f]{64}$/i.test(hex))
      refuse(name, "a SHA-256 fingerprint of 64 hexadecimal digits");
    return `android:apk-key-hash:${Buffer.from(hex, "hex").toString("base64url")}`;
  }

  const host = text("HOST") ?? "127.0.0.1";
  const port = Number(text("PORT") ?? 8080);
  if (!Number.isInteger(port) || port < 0 || port > 65535)
    refuse("PORT", "a whole number up to 65535");

  const publicUrl = url("PUBLIC_URL", ["http", "https"]);
  const address = publicUrl && new URL(publicUrl);
  if (address && address.href !== `${address.origin}/`)
    refuse(
      "PUBLIC_URL",
      `an address without a path, such as ${address.origin}`,
    );
  const localOnly =
    isLoopback(host) && (!address || isLoopback(address.hostname));
  if (demo && !localOnly)
    refuse("With --demo, HOST and PUBLIC_URL", "loopback");

  const databaseUrl = demo
    ? null
    : url("DATABASE_URL", ["postgres", "postgresql"]);
  const secretKey = text("SECRET_KEY");
  if (databaseUrl && !secretKey)
    refuse("SECRET_KEY", "set along with DATABASE_URL");
  if (secretKey && secretKey.length < SECRET_KEY_MIN_CHARS)
    refuse("SECRET_KEY", `at least ${SECRET_KEY_MIN_CHARS} characters long`);

  return {
    demo,
    host,
    port,
    // When unset, it is filled in once the port is known.
    publicUrl: address?.origin ?? null,
    localOnly,
    dataDir: text("DATA_DIR") ?? envPaths("webhook-inbox", { suffix: "" }).data,
    databaseUrl,
    secretKey,
    smtpUrl: url("SMTP_URL", ["smtp", "smtps"]),
    mailFrom: text("MAIL_FROM") ?? `inbox@${address?.hostname ?? "localhost"}`,
    allowPrivateTargets: ranges("ALLOW_PRIVATE_TARGETS"),
    trustProxy: ranges("TRUST_PROXY"),
    androidOrigin: androidOrigin("ANDROID_CERT_SHA256"),
    billing: choice("BILLING", ["local", "off"]) ?? null,
    rateLimits: choice("RATE_LIMITS", ["on", "off"]) !== "off",
  };
}
