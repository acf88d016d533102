import { randomUUID } from "node:crypto";

/** `paths` is what the device holds. An upload reaches `fetch` as `POST /media` with the body `{path, purpose}`. */
export function createFakePhotoFiles({ fetch }) {
  const paths = new Set();
  return {
    paths,
    getUri: (path) => `file:///documents/photos/${path}`,
    exists: async (path) => paths.has(path),
    remove: async (path) => paths.delete(path),

    async save(accountId) {
      const path = `${accountId}/${randomUUID()}.jpg`;
      paths.add(path);
      return path;
    },

    async removeAccount(accountId) {
      [...paths].filter((path) => path.startsWith(`${accountId}/`)).forEach((path) => paths.delete(path));
    },

    async upload(path, { url, headers, parameters, signal, onProgress }) {
      onProgress(0.5);
      const response = await Promise.race([
        fetch(url, { method: "POST", headers, body: JSON.stringify({ path, ...parameters }) }),
        new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
      ]);
      return { status: response.status, body: await response.text() };
    },
  };
}
