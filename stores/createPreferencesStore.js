import { createStore } from 'zustand/vanilla';

/** A small record whose state is persisted whole under `key`. `schema` supplies the defaults. */
export function createPreferencesStore(storage, key, schema) {
  const store = createStore(() => schema.parse({}));
  return {
    ...store,

    async load() {
      store.setState((await storage.records.read(key, schema)) ?? {});
    },

    setPreferences(changes) {
      store.setState(changes);
      return storage.saveRecord(key, store.getState());
    },
  };
}
