import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from "node:crypto";
import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";

export const SECRET_FILE = "secret.key";
const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Drawn in bulk, because one draw costs more than sealing a send. */
function* randomNonces() {
  for (;;) {
    const pool = randomBytes(256 * NONCE_BYTES);
    for (let start = 0; start < pool.length; start += NONCE_BYTES)
      yield pool.subarray(start, start + NONCE_BYTES);
  }
}

function storedSecret(dataDir) {
  const file = join(dataDir, SECRET_FILE);
  if (!existsSync(file)) {
    // Renamed into place, so that a crash cannot leave half a secret.
    writeFileSync(`${file}.new`, randomBytes(32).toString("hex"), {
      mode: 0o600,
      flush: true,
    });
    renameSync(`${file}.new`, file);
  }
  return readFileSync(file, "utf8").trim();
}

export function createSecrets({ secretKey, dataDir }) {
  const root = secretKey ?? storedSecret(dataDir);
  const derive = (use) => Buffer.from(hkdfSync("sha256", root, "", use, 32));
  const sealingKey = createSecretKey(derive("sealing"));
  const digestKey = createSecretKey(derive("digests"));
  const nonces = randomNonces();

  return {
    tokenKey: derive("tokens").toString("hex"),

    /** A keyed hash, for values too short to survive a plain one. */
    digest: (text) =>
      createHmac("sha256", digestKey).update(text).digest("hex"),

    seal(text) {
      const nonce = nonces.next().value;
      const cipher = createCipheriv(CIPHER, sealingKey, nonce);
      const parts = [
        nonce,
        cipher.update(text),
        cipher.final(),
        cipher.getAuthTag(),
      ];
      return Buffer.concat(parts).toString("base64");
    },

    unseal(sealed) {
      const bytes = Buffer.from(sealed, "base64");
      const decipher = createDecipheriv(
        CIPHER,
        sealingKey,
        bytes.subarray(0, NONCE_BYTES),
      );
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const text = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
      return Buffer.concat([text, decipher.final()]).toString();
    },
  };
}
