import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";

const ROOT_DIRECTORY_NAME = "photos";

// iOS moves the app's container on an update, so callers store a path relative to this directory.
function getFile(path) {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function getAccountDirectory(accountId) {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, accountId);
}

/** Photos that wait on the device for their upload. A `path` is `<accountId>/<uuid>.jpg`. */
export const photoFiles = {
  /** Moves the temporary file at `uri` into the account's directory and resolves to its path. */
  async save(accountId, uri) {
    const path = `${accountId}/${randomUUID()}.jpg`;
    getAccountDirectory(accountId).create({ intermediates: true, idempotent: true });
    await new File(uri).move(getFile(path));
    return path;
  },

  getUri(path) {
    return getFile(path).uri;
  },

  async exists(path) {
    return getFile(path).exists;
  },

  async remove(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async removeAccount(accountId) {
    const directory = getAccountDirectory(accountId);
    if (directory.exists) directory.delete();
  },

  /**
   * Posts the photo as the multipart field `file`. Resolves to `{status, body}` for any HTTP
   * response and rejects when there is none. `onProgress` receives a fraction from 0 to 1.
   */
  upload(path, { url, headers, parameters, signal, onProgress }) {
    return getFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      // The documented default is "file", but the native code falls back to the file's name.
      fieldName: "file",
      mimeType: "image/jpeg",
      // A background session waits for a connection instead of failing, which would stall the caller.
      sessionType: "foreground",
      headers,
      parameters,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
  },
};
