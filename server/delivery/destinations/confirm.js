import { CODE_LIFETIME_MS } from "@webhook-inbox/contract/limits";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { issueCode, redeemCode } from "../../accounts/codes.js";
import { invalid, refusal } from "../../platform/errors.js";
import { sendMail } from "../channels/email.js";
import { editDestination } from "./manage.js";
import { stateOf } from "./state.js";

// By address, so that removing and adding it again does not reset the limits.
const purposeFor = ({ userId, target }) => `confirm ${userId} ${target}`;

function checkAwaitsCode(services, destination) {
  if (stateOf(services, destination) !== "unconfirmed")
    throw refusal("conflict", {
      message: "This destination is not waiting for a code.",
    });
}

export async function mailConfirmationCode(services, owner, destination) {
  checkAwaitsCode(services, destination);
  const code = await issueCode(services, purposeFor(destination), owner.id);
  const { error } = await sendMail(services, destination, {
    subject: `Your confirmation code is ${code}`,
    text: `${owner.email} wants Webhook Inbox to send notifications to this address. To agree, enter ${code} in the app within ${CODE_LIFETIME_MS / MINUTE_MS} minutes.\n\nIf you do nothing, no notifications are sent here.\n`,
  });
  if (error)
    throw refusal("unavailable", {
      message: `The code could not be mailed. ${error}`,
    });
}

export async function confirmDestination(services, destination, code) {
  checkAwaitsCode(services, destination);
  await redeemCode(services, purposeFor(destination), code).catch((error) => {
    // To a signed-in app, a 401 would mean that it has been signed out.
    throw error.code === "wrong_code" ? invalid(error.message, "code") : error;
  });
  return editDestination(services, destination.userId, destination.id, {
    allowed: true,
  });
}
