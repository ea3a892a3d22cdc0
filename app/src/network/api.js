import { FETCH_TIMEOUT_MS } from "@webhook-inbox/contract/limits";
import ky, { TimeoutError } from "ky";

import { t } from "~/i18n";
import createEmitter from "~/lib/createEmitter";

const READ_TIMEOUT_MS = 10_000;
// A write may wait for the server to read a watched page several times.
const WRITE_TIMEOUT_MS = 4 * FETCH_TIMEOUT_MS;

/**
 * Tells the layers above what requests found out: `contact` (whether the
 * server answered), `tokenRefused` and `planLimit`.
 */
export const apiEvents = createEmitter();

let target = { serverUrl: null, token: null };

export function pointApiAt(changes) {
  target = { ...target, ...changes };
}

/** `message` is fit to show. `status` is 0 when there was no answer. */
class ApiError extends Error {
  constructor(status, { message, code, field }) {
    super(message);
    Object.assign(this, { name: "ApiError", status, code, field });
  }
}

async function exchange(url, options) {
  let response;
  try {
    response = await ky(url, { ...options, retry: 0, throwHttpErrors: false });
    const body = response.status === 204 ? null : await response.json();
    return { ok: response.ok, status: response.status, body };
  } catch (error) {
    // An answer that is not JSON is a proxy's or a captive portal's, not ours.
    apiEvents.emit("contact", false);
    const status = response?.status ?? 0;
    const silence = error instanceof TimeoutError ? "slow" : "unreachable";
    throw failure(response ? "unexpected" : silence, status);
  }
}

function failure(cause, status) {
  return new ApiError(status, {
    message: t(`common.errors.${cause}`, { status }),
  });
}

async function request(path, options) {
  const { serverUrl, token } = target;
  const { ok, status, body } = await exchange(serverUrl + path, {
    ...options,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
  apiEvents.emit("contact", true);
  if (ok) return body;

  if (token && token === target.token) {
    if (status === 401) apiEvents.emit("tokenRefused");
    if (status === 402) apiEvents.emit("planLimit", body?.error);
  }
  throw body?.error?.message
    ? new ApiError(status, body.error)
    : failure("unexpected", status);
}

const write =
  (method) =>
  (path, json, { timeout = WRITE_TIMEOUT_MS } = {}) =>
    request(path, { method, json, timeout });

export default {
  get: (path, params = {}) =>
    request(path, {
      searchParams: Object.entries(params).filter(([, value]) => value != null),
      timeout: READ_TIMEOUT_MS,
    }),
  post: write("post"),
  put: write("put"),
  patch: write("patch"),
  delete: write("delete"),
};
