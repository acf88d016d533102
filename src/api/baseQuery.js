import { fetchBaseQuery } from "@reduxjs/toolkit/query";

import { reachabilityChanged } from "../store/deviceSlice";
import { selectToken, sessionEnded } from "../store/sessionSlice";
import { isNetworkError, parseErrorResponse } from "./errors";

const REQUEST_TIMEOUT_MS = 15_000;
const END_REASONS_BY_ERROR_CODE = { unauthorized: "expired", account_banned: "banned" };

/** Records what a finished request implies for the connection and the session. `error` is undefined on success. */
export function reportOutcome(error) {
  return (dispatch, getState) => {
    const isReachable = !isNetworkError(error);
    if (isReachable !== getState().device.isServerReachable) dispatch(reachabilityChanged(isReachable));

    const endReason = END_REASONS_BY_ERROR_CODE[error?.code];
    if (endReason && selectToken(getState())) dispatch(sessionEnded(endReason));
  };
}

/** Sends a request with the session's token, and converts every failure to an `ApiError`. */
export async function baseQuery(request, api, extraOptions) {
  const { apiUrl, fetch } = api.extra.services;
  const token = selectToken(api.getState());
  const sendRequest = fetchBaseQuery({
    baseUrl: apiUrl,
    fetchFn: fetch,
    timeout: REQUEST_TIMEOUT_MS,
    prepareHeaders: (headers) => {
      if (token) headers.set("Authorization", `Bearer ${token}`);
    },
  });

  const result = await sendRequest(request, api, extraOptions);
  const error = result.error && parseErrorResponse(result.error.status, result.error.data);
  // A request that its caller cancelled says nothing about the connection.
  if (!api.signal.aborted) api.dispatch(reportOutcome(error));
  return error ? { error } : { data: result.data };
}
