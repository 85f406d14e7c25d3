import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'simulation';

/** The simulated phone's conditions. They survive a reload, as a phone's survive a restart of the app. */
export const simulation = createStore(() => ({
  isAirplaneMode: false,
  /** The first station of each demo project. */
  lat: 45.39,
  lng: -76.18,
  accuracyM: 5,
  heading: 0,
  hasGpsSignal: true,
  /** An access state of the location store, or `browser` for the browser's own position. */
  locationAccess: 'granted',
  clockOffsetMs: 0,
  failsStorageWrites: false,
  /** Read at start-up. IndexedDB holds more than the 5 MB of AsyncStorage's localStorage. */
  usesIndexedDb: false,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
}));

simulation.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
