import { createStore } from 'zustand/vanilla';

/** A small record whose state is persisted whole under `key`. `schema` supplies the defaults. */
export function createPreferencesStore(storage, key, schema) {
  const store = createStore(() => schema.parse({}));

  function setPreferences(changes) {
    store.setState(changes);
    return storage.saveRecord(key, store.getState());
  }

  return {
    ...store,
    setPreferences,
    setPreferenceEntry: (mapName, entryKey, value) =>
      setPreferences({ [mapName]: { ...store.getState()[mapName], [entryKey]: value } }),

    async load() {
      store.setState((await storage.records.read(key, schema)) ?? {});
    },
  };
}
