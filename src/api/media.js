import { selectToken } from "../store/sessionSlice";
import { baseApi } from "./baseApi";
import { reportOutcome } from "./baseQuery";
import { NETWORK_ERROR, parseErrorResponse } from "./errors";

const STALL_TIMEOUT_MS = 30_000;

/** @type {import("./errors").ApiError} */
const MISSING_PHOTO_ERROR = { status: 0, code: "photo_missing", message: "The photo's file is not on the device." };

/** @type {import("./errors").ApiError} */
const OVERSIZED_PHOTO_ERROR = { status: 413, code: "payload_too_large", message: "The photo exceeds the size limit." };

/** A large photo on a slow connection may take minutes, so the timeout restarts with each progress event. */
async function sendPhoto({ apiUrl, photoFiles }, token, { path, purpose, onProgress }, signal) {
  const controller = new AbortController();
  signal.addEventListener("abort", () => controller.abort());
  const startTimeout = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  let timeoutId = startTimeout();
  try {
    const { status, body } = await photoFiles.upload(path, {
      url: `${apiUrl}/media`,
      headers: { Authorization: `Bearer ${token}` },
      parameters: { purpose },
      signal: controller.signal,
      onProgress: (fraction) => {
        clearTimeout(timeoutId);
        timeoutId = startTimeout();
        onProgress?.(fraction);
      },
    });
    // A proxy's size limit answers without JSON, and repeating the upload would never succeed.
    if (status === OVERSIZED_PHOTO_ERROR.status) return { error: OVERSIZED_PHOTO_ERROR };
    const data = JSON.parse(body);
    return status < 300 ? { data } : { error: parseErrorResponse(status, data) };
  } catch {
    // There was no response, or one that is not JSON and so did not come from the API.
    return { error: NETWORK_ERROR };
  } finally {
    clearTimeout(timeoutId);
  }
}

export const mediaApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /**
     * Takes `{path, purpose, onProgress?}` and returns an `Image`. It replaces the generated
     * `uploadMedia`, because `fetch` reports no upload progress.
     */
    uploadPhoto: build.mutation({
      async queryFn(upload, { dispatch, extra: { services }, getState, signal }) {
        if (!(await services.photoFiles.exists(upload.path))) return { error: MISSING_PHOTO_ERROR };
        const result = await sendPhoto(services, selectToken(getState()), upload, signal);
        if (!signal.aborted) dispatch(reportOutcome(result.error));
        return result;
      },
    }),
  }),
});

export const { useUploadPhotoMutation } = mediaApi;
