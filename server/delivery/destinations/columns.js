import { isIP } from "node:net";
import { addressOf } from "@webhook-inbox/contract/schemas/destinations";
import { normaliseEmail } from "../../accounts/users.js";
import { invalid } from "../../platform/errors.js";
import { newId } from "../../platform/ids.js";
import { createAddressPolicy } from "../../platform/outbound/addresses.js";
import { OutboundError } from "../../platform/outbound/errors.js";
import {
  cleanAddress,
  cleanText,
  cutText,
  oneLine,
} from "../../policy/text.js";
import { isDevice } from "./state.js";

const DEVICE_NAME_MAX_CHARS = 60;
const UNNAMED = { phone: "Phone", watch: "Paired watch", browser: "Browser" };
// Enough to tell two addresses apart, and too little to use one.
const SHOWN_PATH_CHARS = 4;

const notAnAddress = (kind) =>
  invalid(`target must be ${addressOf[kind].description}.`, "target");

function deviceColumns(
  { secrets },
  { kind, target = "", deviceToken: given, allowed },
) {
  const deviceToken = given ?? newId();
  if (deviceToken !== cleanText(deviceToken))
    throw invalid("deviceToken must be plain text.", "deviceToken");
  const name = cutText(oneLine(cleanText(target)), DEVICE_NAME_MAX_CHARS);
  return {
    target: name || UNNAMED[kind],
    fingerprint: secrets.digest(deviceToken),
    deviceToken,
    allowed: allowed ?? true,
  };
}

function emailColumns({ secrets }, owner, address) {
  const email = normaliseEmail(address);
  return {
    target: email,
    fingerprint: secrets.digest(email),
    allowed: email === owner.email,
  };
}

function urlColumns({ secrets, config }, kind, address) {
  const url = URL.parse(address);
  if (!url) throw notAnAddress(kind);
  if (url.username || url.password)
    throw invalid(
      "Leave the user name and password out of the address.",
      "target",
    );
  // A host name is judged when it is connected to; a number can be at once.
  const host = url.hostname.replace(/^\[|\]$/g, "");
  if (isIP(host) && !createAddressPolicy(config.allowPrivateTargets)(host))
    throw invalid(new OutboundError("private_address").message, "target");
  url.hash = "";
  const ending = url.pathname.slice(1).slice(-SHOWN_PATH_CHARS);
  return {
    target: ending ? `${url.host}/…${ending}` : url.host,
    fingerprint: secrets.digest(url.href),
    urlEnc: secrets.seal(url.href),
  };
}

/** The columns that store a `wanted` destination. Throws 422. */
export function destinationColumns(services, owner, wanted) {
  if (isDevice(wanted)) return deviceColumns(services, wanted);
  const { kind, target = "" } = wanted;
  const address = cleanAddress(target);
  const { pattern, maxLength } = addressOf[kind];
  if (address.length > maxLength || !new RegExp(pattern, "u").test(address))
    throw notAnAddress(kind);
  return kind === "email"
    ? emailColumns(services, owner, address)
    : urlColumns(services, kind, address);
}
