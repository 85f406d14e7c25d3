// Browser adapters for the Expo modules that have no web implementation, and for storage beyond 5 MB.
import { createStore, del, get, keys, set } from 'idb-keyval';

const fileStore = createStore('files', 'entries');
const recordStore = createStore('records', 'entries');
const objectUrlsByPath = new Map();

export const browserFileSystem = {
  async getFileUri(path) {
    const bytes = await get(path, fileStore);
    if (!bytes) return null;
    if (!objectUrlsByPath.has(path)) objectUrlsByPath.set(path, URL.createObjectURL(new Blob([bytes])));
    return objectUrlsByPath.get(path);
  },
  getFileSize: async (path) => (await get(path, fileStore))?.length ?? null,
  writeFile: (path, bytes) => set(path, bytes, fileStore),
  deleteFile: (path) => del(path, fileStore),
  deleteDirectory: (path) => del(IDBKeyRange.bound(`${path}/`, `${path}/\uffff`), fileStore),
  async getFreeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
  readPickedFile: async (asset) => new Uint8Array(await asset.file.arrayBuffer()),
};

export const browserSharing = {
  async shareFile({ fileName, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  /** Downloads belong to the browser. */
  async deleteSharedFiles() {},
};

export const indexedDbStorage = {
  getItem: async (key) => (await get(key, recordStore)) ?? null,
  setItem: (key, value) => set(key, value, recordStore),
  removeItem: (key) => del(key, recordStore),
  getAllKeys: () => keys(recordStore),
};
