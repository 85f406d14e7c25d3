import { z } from 'zod';
import { createNodeDevice } from '../../../dev/node/createNodeDevice.js';
import { createRecordStorage } from '../../../services/storage/createRecordStorage.js';

function createStorage() {
  const {
    items,
    adapters: { keyValueStorage },
  } = createNodeDevice();
  const onCorruptKeysChange = jest.fn();
  return {
    items,
    keyValueStorage,
    onCorruptKeysChange,
    records: createRecordStorage({ keyValueStorage, namespace: 'test', onCorruptKeysChange }),
  };
}

test('a short record is padded beyond the iOS manifest threshold under a versioned key', async () => {
  const { items, records } = createStorage();
  await records.write('key', 'short');
  expect(items.get('v1/test/key')).toHaveLength(1025);
  expect(await records.read('key', z.string())).toBe('short');
});

test('an oversized record is split without breaking a character, and leaves no stale chunk', async () => {
  const { items, records } = createStorage();
  const text = '🦉'.repeat(500000);
  await records.write('key', `x${text}`);
  await records.write('key', text);
  expect([...items.values()].map((value) => value.length <= 400000 && value.isWellFormed())).toEqual([
    true,
    true,
    true,
    true,
  ]);
  expect((await records.read('key', z.string())) === text).toBe(true);
  expect(await records.listKeys('')).toEqual(['key']);
  await records.remove('key');
  expect(items.size).toBe(0);
});

test.each([0, 1, 2])(
  'an oversized record keeps its previous value if write %d fails',
  async (failingIndex) => {
    const { keyValueStorage, records } = createStorage();
    await records.write('key', 'a'.repeat(500000));
    const { setItem } = keyValueStorage;
    let writeIndex = 0;
    keyValueStorage.setItem = (key, value) =>
      writeIndex++ === failingIndex ? Promise.reject(new Error('Disk full')) : setItem(key, value);
    await expect(records.write('key', 'b'.repeat(500000))).rejects.toThrow('Disk full');
    expect(new Set(await records.read('key', z.string().length(500000)))).toEqual(new Set('a'));
  },
);

test('a corrupt record is reported, and its text survives being overwritten', async () => {
  const { items, records, onCorruptKeysChange } = createStorage();
  items.set('v1/test/key', '{"truncated');
  expect(await records.read('key', z.string())).toBeNull();
  expect(onCorruptKeysChange).toHaveBeenCalledWith(['key']);
  await records.write('key', 'replacement');
  expect(await records.readCorruptRecords([])).toEqual({ 'corrupt/key': '{"truncated' });
});
