// Browser stand-in for src/services/photoFiles.js. IndexedDB keeps the photos across a reload.
import { randomUUID } from "expo-crypto";

const STORE_NAME = "photos";

const photosByPath = new Map();

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function cachePhoto({ path, blob }) {
  photosByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
}

async function openDatabase() {
  const request = indexedDB.open("koyoi-photos");
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME, { keyPath: "path" });
  const database = await waitForRequest(request);
  const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
  (await waitForRequest(store.getAll())).forEach(cachePhoto);
  return database;
}

const databasePromise = openDatabase();

async function getWritableStore() {
  const database = await databasePromise;
  return database.transaction(STORE_NAME, "readwrite").objectStore(STORE_NAME);
}

export const photoFiles = {
  async save(accountId, uri) {
    const blob = await (await fetch(uri)).blob();
    const photo = { path: `${accountId}/${randomUUID()}.jpg`, blob };
    await waitForRequest((await getWritableStore()).put(photo));
    cachePhoto(photo);
    return photo.path;
  },

  getUri(path) {
    return photosByPath.get(path)?.uri;
  },

  async exists(path) {
    await databasePromise;
    return photosByPath.has(path);
  },

  async remove(path) {
    await waitForRequest((await getWritableStore()).delete(path));
    photosByPath.delete(path);
  },

  async removeAccount(accountId) {
    await databasePromise;
    const paths = [...photosByPath.keys()].filter((path) => path.startsWith(`${accountId}/`));
    await Promise.all(paths.map(photoFiles.remove));
  },

  async upload(path, { url, headers, parameters, signal, onProgress }) {
    await databasePromise;
    const form = new FormData();
    Object.entries(parameters).forEach(([name, value]) => form.append(name, value));
    form.append("file", photosByPath.get(path).blob, "photo.jpg");

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open("POST", url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error(`Upload of ${path} got no response`));
      request.onabort = () => reject(new Error(`Upload of ${path} was aborted`));
      signal.addEventListener("abort", () => request.abort());
      request.send(form);
    });
  },
};
