import { getContent, hasSameContent } from "../../src/store/calendar/localEntry";

const VERSION_CONFLICT = { status: 409, code: "version_conflict" };
const INVALID_PHOTO = { status: 400, code: "invalid_request", field: "photo_url" };

/** The calendar routes of `server/openapi.yaml`, in memory, with the interface that `synchronize` takes. */
export function createFakeCalendarServer({ pageSize = 500 } = {}) {
  const rows = new Map();
  const unattachedUrls = new Set();
  let lastVersion = 0;
  let uploadCount = 0;

  function storeRow(id, fields) {
    lastVersion += 1;
    rows.set(id, { id, version: lastVersion, ...fields });
    return rows.get(id);
  }

  return {
    async listChanges(sinceVersion) {
      const changes = [...rows.values()]
        .filter((row) => row.version > sinceVersion)
        .sort((first, second) => first.version - second.version);
      return { items: changes.slice(0, pageSize), has_more: changes.length > pageSize };
    },

    async putEntry(id, write) {
      const row = rows.get(id);
      if (row && !row.is_deleted) {
        if (hasSameContent(row, write)) return row;
        if (row.version !== write.base_version) throw VERSION_CONFLICT;
      }
      const isNewPhoto = write.photo_url !== null && write.photo_url !== row?.photo_url;
      if (isNewPhoto && !unattachedUrls.delete(write.photo_url)) throw INVALID_PHOTO;
      return storeRow(id, getContent(write));
    },

    async deleteEntry(id, baseVersion) {
      const row = rows.get(id);
      if (!row) throw { status: 404, code: "not_found" };
      if (row.is_deleted) return;
      if (row.version !== baseVersion) throw VERSION_CONFLICT;
      storeRow(id, { is_deleted: true });
    },

    async uploadPhoto() {
      uploadCount += 1;
      const url = `/media/${uploadCount}.jpg`;
      unattachedUrls.add(url);
      return { url };
    },

    listEntries: () => [...rows.values()].filter((row) => !row.is_deleted),
  };
}
