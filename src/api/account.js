import { selectToken } from "../store/sessionSlice";
import { reportOutcome } from "./baseQuery";
import { NETWORK_ERROR, parseErrorResponse } from "./errors";
import { generatedApi } from "./generated/endpoints";

const EXPORT_FILE_NAME = "koyoi-export.zip";
const EXPORT_TIMEOUT_MS = 10 * 60_000;

// The base query would hold the whole archive in memory.
async function fetchExport({ apiUrl, fetch, fileCache }, token) {
  const response = await fetch(`${apiUrl}/me/export`, {
    headers: { Authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(EXPORT_TIMEOUT_MS),
  });
  if (!response.ok) return { error: parseErrorResponse(response.status, await response.json()) };
  return { data: await fileCache.saveResponse(response, EXPORT_FILE_NAME) };
}

const accountApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to the URI of the downloaded ZIP file. */
    downloadExport: build.mutation({
      async queryFn(_arg, { dispatch, extra, getState }) {
        const token = selectToken(getState());
        const result = await fetchExport(extra.services, token).catch(() => ({ error: NETWORK_ERROR }));
        dispatch(reportOutcome(result.error));
        return result;
      },
    }),
  }),
});

export const {
  useCreateMeMutation,
  useDeleteMeMutation,
  useDownloadExportMutation,
  useGetHandleAvailabilityQuery,
  useStartSignInMutation,
  useVerifySignInMutation,
} = accountApi;
