import { createManualClock } from './createManualClock.js';

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const createMemoryStorage = (items) => ({
  getItem: async (key) => items.get(key) ?? null,
  setItem: async (key, value) => void items.set(key, value),
  removeItem: async (key) => void items.delete(key),
  getAllKeys: async () => [...items.keys()],
});

const createMemoryFileSystem = (files, documentUri) => ({
  getDirectoryUri: (path) => `${documentUri}/${path}`,
  getFileUri: async (path) => (files.has(path) ? `${documentUri}/${path}` : null),
  getFileSize: async (path) => files.get(path)?.length ?? null,
  writeFile: async (path, bytes) => void files.set(path, bytes),
  deleteFile: async (path) => void files.delete(path),
  deleteDirectory: async (path) =>
    [...files.keys()].filter((key) => key.startsWith(`${path}/`)).forEach((key) => files.delete(key)),
  getFreeBytes: async () => Infinity,
  readPickedFile: async (asset) => asset.bytes,
});

/** An in-memory phone on which the stores run in Node. `adapters` is the `device` of `createServices`. */
export function createNodeDevice({
  startTime = Date.now(),
  timeZone,
  items = new Map(),
  files = new Map(),
  documentUri = 'file:///documents',
} = {}) {
  const [network, foreground, deepLinks] = [createEmitter(), createEmitter(), createEmitter()];
  const clock = createManualClock(startTime, timeZone);
  const sharedFiles = [];
  let isOnline = true;

  return {
    clock,
    items,
    files,
    sharedFiles,
    isOnline: () => isOnline,
    enterForeground: foreground.emit,
    openDeepLink: deepLinks.emit,

    setOnline(value) {
      isOnline = value;
      network.emit(value);
    },

    adapters: {
      clock,
      keyValueStorage: createMemoryStorage(items),
      fileSystem: createMemoryFileSystem(files, documentUri),
      connectivity: {
        subscribe(listener) {
          listener(isOnline);
          return network.subscribe(listener);
        },
      },
      appLifecycle: { onForeground: foreground.subscribe },
      authBrowser: { getReturnUrl: () => 'pipitpoint://external-link', onDeepLink: deepLinks.subscribe },
      sharing: {
        shareFile: async (file) => void sharedFiles.push(file),
        deleteSharedFiles: async () => void sharedFiles.splice(0),
      },
    },
  };
}
