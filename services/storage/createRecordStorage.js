import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { FORMAT_VERSION } from '../../models/limits.js';

/** AsyncStorage on iOS keeps shorter values in one manifest file that it rewrites on every change. */
const MIN_VALUE_LENGTH = 1025;

/** AsyncStorage on Android cannot read a row over about 2 MB. */
const MAX_VALUE_LENGTH = 400000;
const READ_ATTEMPT_COUNT = 3;
const CHUNK_SEPARATOR = '#';
const CORRUPT_PREFIX = 'corrupt/';

function splitText(text) {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    const endsInsideSurrogatePair = text.codePointAt(start + MAX_VALUE_LENGTH - 1) > 0xffff;
    const end = start + MAX_VALUE_LENGTH - (endsInsideSurrogatePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * JSON records under `v{FORMAT_VERSION}/{namespace}/` in an AsyncStorage-compatible `keyValueStorage`.
 * Writes run one at a time and each replaces its record atomically: an oversized record is written as new
 * chunks first and a pointer to them last.
 */
export function createRecordStorage({ keyValueStorage, namespace, onCorruptKeysChange }) {
  const prefix = `v${FORMAT_VERSION}/${namespace}/`;
  const enqueue = pLimit(1);
  const corruptKeys = new Set();
  let isClosed = false;

  const getItem = (key, attemptNumber = 1) =>
    keyValueStorage
      .getItem(prefix + key)
      .catch((error) =>
        attemptNumber < READ_ATTEMPT_COUNT ? getItem(key, attemptNumber + 1) : Promise.reject(error),
      );
  const setItem = (key, text) => keyValueStorage.setItem(prefix + key, text.padEnd(MIN_VALUE_LENGTH));

  async function listItemKeys(keyPrefix) {
    const itemKeys = await keyValueStorage.getAllKeys();
    return itemKeys
      .filter((key) => key.startsWith(prefix + keyPrefix))
      .map((key) => key.slice(prefix.length));
  }

  async function removeItems(keys) {
    for (const key of keys) await keyValueStorage.removeItem(prefix + key);
  }

  async function readText(key) {
    const text = await getItem(key);
    if (!text?.startsWith('{"chunkKeys":')) return text;
    return (await Promise.all(JSON.parse(text).chunkKeys.map((chunkKey) => getItem(chunkKey)))).join('');
  }

  async function writeText(key, text) {
    if (text.length <= MAX_VALUE_LENGTH) return setItem(key, text);
    const staleChunkKeys = await listItemKeys(key + CHUNK_SEPARATOR);
    const chunkKeys = [];
    for (const chunk of splitText(text)) {
      chunkKeys.push(key + CHUNK_SEPARATOR + createUuid());
      await setItem(chunkKeys.at(-1), chunk);
    }
    await setItem(key, JSON.stringify({ chunkKeys }));
    await removeItems(staleChunkKeys);
  }

  const readCorruptText = (key) => readText(key).catch(() => getItem(key));

  /** Runs `mutate` after every earlier write. A corrupt record is copied before it is replaced or removed. */
  const enqueueMutation = (key, mutate) =>
    enqueue(async () => {
      if (isClosed) throw new Error(`Record storage "${namespace}" is closed; key "${key}" was not written`);
      if (corruptKeys.has(key)) await writeText(CORRUPT_PREFIX + key, await readCorruptText(key));
      corruptKeys.delete(key);
      await mutate();
    });

  const listKeys = async (keyPrefix) =>
    (await listItemKeys(keyPrefix)).filter((key) => !key.includes(CHUNK_SEPARATOR));

  return {
    listKeys,

    /** Returns the record parsed by `schema`, or null if it is absent or corrupt. A corrupt one is kept. */
    async read(key, schema) {
      try {
        const text = await readText(key);
        const record = text === null ? null : schema.parse(JSON.parse(text));
        if (corruptKeys.delete(key)) onCorruptKeysChange([...corruptKeys]);
        return record;
      } catch {
        corruptKeys.add(key);
        onCorruptKeysChange([...corruptKeys]);
        return null;
      }
    },

    write: (key, record) => enqueueMutation(key, () => writeText(key, JSON.stringify(record))),

    remove: (key) =>
      enqueueMutation(key, async () => removeItems([key, ...(await listItemKeys(key + CHUNK_SEPARATOR))])),

    /** Returns the stored text of every corrupt record and of the records in `additionalKeys`, by key. */
    async readCorruptRecords(additionalKeys) {
      const keys = [...corruptKeys, ...additionalKeys, ...(await listKeys(CORRUPT_PREFIX))];
      const texts = await Promise.all(keys.map((key) => readCorruptText(key).catch(String)));
      return Object.fromEntries(keys.map((key, index) => [key, texts[index]?.trimEnd()]));
    },

    /** Completes the queued writes and rejects every later one. */
    close: () =>
      enqueue(() => {
        isClosed = true;
      }),

    /** Descending key order removes `surveys/` before `stops/` and `memberships/` before `downloads/`. */
    clear: () => enqueue(async () => removeItems((await listItemKeys('')).sort().reverse())),
  };
}
