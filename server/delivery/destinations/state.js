import { DEVICE_KINDS } from "@webhook-inbox/contract/enums";

const SKIP_REASONS = {
  ready: null,
  not_allowed: "Notifications are not allowed on this device.",
  signed_out: "The device is signed out.",
  unconfirmed: "The address is not confirmed yet.",
  mail_off: "Mail is not set up on this server.",
};

export const isDevice = ({ kind }) => DEVICE_KINDS.includes(kind);

/** Whether a destination could be delivered to, paused or not. */
export function stateOf({ mailer }, destination) {
  const { kind, allowed, deviceToken } = destination;
  if (isDevice(destination)) {
    if (!deviceToken) return "signed_out";
    return allowed ? "ready" : "not_allowed";
  }
  if (kind === "email" && !mailer) return "mail_off";
  return allowed ? "ready" : "unconfirmed";
}

/** Why nothing goes to this destination at present, or null. */
export function reasonToSkip(services, destination) {
  return destination.paused
    ? "The destination was paused."
    : SKIP_REASONS[stateOf(services, destination)];
}

export function presentDestination(services, row) {
  return {
    ...row,
    // A chat address lets anyone post, so it is never shown again.
    target:
      row.kind === "webhook" ? services.secrets.unseal(row.urlEnc) : row.target,
    paused: Boolean(row.paused),
    allowed: Boolean(row.allowed),
    state: stateOf(services, row),
  };
}
