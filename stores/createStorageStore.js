import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { UserFacingError } from '../models/UserFacingError.js';
import { createRecordStorage } from '../services/storage/createRecordStorage.js';

const WRITE_RETRY_DELAY_MS = 3000;

export const createStorageError = (cause) =>
  new UserFacingError("This phone couldn't save that. Free some storage space and try again.", {
    code: 'storage',
    cause,
  });

/** Record storage with retries of failed writes. Its state drives the "Not saved" and corrupt-data banners. */
export function createStorageStore({ keyValueStorage, clock }, namespace) {
  const store = createStore(() => ({ hasUnsavedChanges: false, corruptKeys: [] }));
  const onCorruptKeysChange = (corruptKeys) => store.setState({ corruptKeys });
  const records = createRecordStorage({ keyValueStorage, namespace, onCorruptKeysChange });
  const pendingRecords = new Map();
  const enqueue = pLimit(1);
  let cancelRetry;
  let isClosed = false;

  const applyRecord = (key, record) => (record === null ? records.remove(key) : records.write(key, record));

  async function flushPendingRecords() {
    let hasUnsavedChanges = false;
    for (const [key, record] of [...pendingRecords]) {
      try {
        await applyRecord(key, record);
        pendingRecords.delete(key);
      } catch {
        hasUnsavedChanges = true;
      }
    }
    cancelRetry?.();
    if (hasUnsavedChanges && !isClosed) {
      cancelRetry = clock.setTimeout(() => enqueue(flushPendingRecords), WRITE_RETRY_DELAY_MS);
    }
    if (hasUnsavedChanges !== store.getState().hasUnsavedChanges) store.setState({ hasUnsavedChanges });
    return !hasUnsavedChanges;
  }

  return {
    ...store,
    records,

    /**
     * Writes `record`, or removes `key` if it is null, and retries until that succeeds. Resolves with true only
     * if it and every earlier write are stored.
     */
    saveRecord: (key, record) =>
      enqueue(() => {
        pendingRecords.set(key, record);
        return flushPendingRecords();
      }),

    /** Writes `record` after every earlier write, or rejects and leaves `previousRecord` in effect. */
    commitRecord: (key, record, previousRecord = null) =>
      enqueue(async () => {
        if (!(await flushPendingRecords())) throw createStorageError();
        try {
          await applyRecord(key, record);
        } catch (cause) {
          // On iOS a rejected write can still reach the disk later.
          pendingRecords.set(key, previousRecord);
          await flushPendingRecords();
          throw createStorageError(cause);
        }
      }),

    close() {
      isClosed = true;
      return enqueue(async () => {
        await flushPendingRecords();
        await records.close();
      });
    },
  };
}
