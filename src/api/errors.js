/**
 * @typedef {object} ApiError
 * @property {number} status The HTTP status, or 0 when the server did not answer.
 * @property {import("./generated/types").ErrorCode | "network_error"} code
 * @property {string} message Technical English. The interface chooses its wording by `code`.
 * @property {string} [field] The request field at fault.
 */

/** @type {ApiError} */
export const NETWORK_ERROR = { status: 0, code: "network_error", message: "The server did not answer." };

/**
 * A body without `code` came from a proxy or a captive portal, so the API itself was not reached.
 * @returns {ApiError}
 */
export function parseErrorResponse(status, body) {
  return typeof body?.code === "string" ? { ...body, status } : NETWORK_ERROR;
}

export function isNetworkError(error) {
  return error?.code === NETWORK_ERROR.code;
}

/** Whether the unchanged request can succeed later. After a 401 it can, once the same account signs in again. */
export function isRetryable(error) {
  return isNetworkError(error) || error.status >= 500 || error.status === 401 || error.code === "rate_limited";
}
