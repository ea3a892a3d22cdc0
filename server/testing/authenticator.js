import { generateKeyPairSync, hash, randomBytes, sign } from "node:crypto";
import { isoCBOR } from "@simplewebauthn/server/helpers";

const FLAGS = { present: 1, verified: 4, hasCredential: 64 };

const sha256 = (data) => hash("sha256", data, "buffer");
const encode = (bytes) => Buffer.from(bytes).toString("base64url");
const cbor = (entries) => isoCBOR.encode(new Map(entries));

function coseKeyOf(publicKey) {
  const { x, y } = publicKey.export({ format: "jwk" });
  return cbor([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, Buffer.from(x, "base64url")],
    [-3, Buffer.from(y, "base64url")],
  ]);
}

/** One passkey in software, used from `origin`. Like a synced one, it counts no uses. */
export function createAuthenticator(origin) {
  const keys = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const id = randomBytes(16);

  const credential = (response) => ({
    id: encode(id),
    rawId: encode(id),
    type: "public-key",
    response: Object.fromEntries(
      Object.entries(response).map(([name, bytes]) => [name, encode(bytes)]),
    ),
  });
  const header = (rpId, flags) =>
    Buffer.concat([sha256(rpId), Buffer.of(flags), Buffer.alloc(4)]);

  return {
    create({ challenge, rp }) {
      const authData = Buffer.concat([
        header(rp.id, FLAGS.present | FLAGS.verified | FLAGS.hasCredential),
        Buffer.alloc(16),
        Buffer.of(0, id.length),
        id,
        coseKeyOf(keys.publicKey),
      ]);
      return credential({
        clientDataJSON: JSON.stringify({
          type: "webauthn.create",
          challenge,
          origin,
        }),
        attestationObject: cbor(
          Object.entries({ fmt: "none", attStmt: new Map(), authData }),
        ),
      });
    },

    get({ challenge, rpId }, { from = origin, unlocked = true } = {}) {
      const clientDataJSON = JSON.stringify({
        type: "webauthn.get",
        challenge,
        origin: from,
      });
      const authenticatorData = header(
        rpId,
        FLAGS.present | (unlocked ? FLAGS.verified : 0),
      );
      const signed = Buffer.concat([authenticatorData, sha256(clientDataJSON)]);
      return credential({
        clientDataJSON,
        authenticatorData,
        signature: sign("sha256", signed, keys.privateKey),
      });
    },
  };
}

export async function addPasskey(owner, authenticator, name) {
  const credential = authenticator.create(
    await owner.post("/passkeys/options"),
  );
  return owner.post("/passkeys", { name, credential });
}
