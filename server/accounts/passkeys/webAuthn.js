import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from "@simplewebauthn/server";
import {
  decodeAttestationObject,
  decodeClientDataJSON,
  isoBase64URL,
} from "@simplewebauthn/server/helpers";
import { CHALLENGE_LIFETIME_MS } from "@webhook-inbox/contract/limits";

const rpIdOf = ({ publicUrl }) => new URL(publicUrl).hostname;

/** The challenge is the one that the credential names: the caller redeems it. */
function expectations(config, response) {
  const { challenge } = decodeClientDataJSON(response.response.clientDataJSON);
  return {
    response,
    expectedChallenge: String(challenge),
    expectedRPID: rpIdOf(config),
    expectedOrigin: [config.publicUrl, config.androidOrigin].filter(Boolean),
  };
}

// None is asked for, and checking one would fetch the addresses written in it.
function bringsCertificates({ response }) {
  const attestation = decodeAttestationObject(
    isoBase64URL.toBuffer(response.attestationObject),
  );
  return (
    !["none", "packed"].includes(attestation.get("fmt")) ||
    attestation.get("attStmt").has("x5c")
  );
}

export async function optionsToAdd(config, user, credentialIds) {
  // The app's library raises a browser alert for an extension that goes unanswered.
  const { extensions, ...options } = await generateRegistrationOptions({
    rpName: "Webhook Inbox",
    rpID: rpIdOf(config),
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.email,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: credentialIds.map((id) => ({ id })),
    authenticatorSelection: {
      residentKey: "required",
      userVerification: "required",
    },
  });
  return options;
}

export function optionsToSignIn(config) {
  return generateAuthenticationOptions({
    rpID: rpIdOf(config),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: "required",
  });
}

/** Gives the challenge and the passkey's columns, or throws. */
export async function verifyNew(config, response) {
  if (bringsCertificates(response)) throw new Error("Unwanted attestation");
  const expected = expectations(config, response);
  const { verified, registrationInfo } =
    await verifyRegistrationResponse(expected);
  if (!verified) throw new Error("Wrong signature");
  const { id, publicKey, counter } = registrationInfo.credential;
  if (id !== response.id) throw new Error("Wrong credential id");
  return {
    challenge: expected.expectedChallenge,
    credentialId: id,
    publicKey: isoBase64URL.fromBuffer(publicKey),
    counter,
  };
}

/** Gives the challenge and the passkey's new counter, or throws. */
export async function verifyUse(config, response, passkey) {
  const expected = expectations(config, response);
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expected,
    credential: {
      id: passkey.credentialId,
      publicKey: isoBase64URL.toBuffer(passkey.publicKey),
      counter: passkey.counter,
    },
  });
  if (!verified) throw new Error("Wrong signature");
  return {
    challenge: expected.expectedChallenge,
    counter: authenticationInfo.newCounter,
  };
}
