import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";

/** The directory that the system may purge. It holds images, exports, and the libraries' copies of picked photos. */
export const fileCache = {
  /** Streams the body of a `fetch` response to a file and resolves to its URI. */
  async saveResponse(response, fileName) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await response.body.pipeTo(file.writableStream());
    return file.uri;
  },

  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    // Entries that belong to the system cannot be deleted, and must not stop the others from being.
    await Promise.allSettled(Paths.cache.list().map(async (entry) => entry.delete()));
  },
};
