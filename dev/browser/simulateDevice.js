import { indexedDbStorage } from './browserFiles.js';
import { simulation } from './simulation.js';

const SENSOR_INTERVAL_MS = 1000;

const { getState, subscribe } = simulation;

/** Advancing the clock also fires the timeouts that become due. */
function simulateClock(clock) {
  const getNow = () => clock.now() + getState().clockOffsetMs;

  function setSimulatedTimeout(callback, delayMs) {
    const dueAt = getNow() + delayMs;
    let cancelTimeout;
    const cancelAll = () => {
      unsubscribe();
      cancelTimeout();
    };
    const scheduleCallback = () => {
      cancelTimeout?.();
      cancelTimeout = clock.setTimeout(
        () => {
          cancelAll();
          callback();
        },
        Math.min(delayMs, dueAt - getNow()),
      );
    };
    const unsubscribe = subscribe(scheduleCallback);
    scheduleCallback();
    return cancelAll;
  }

  return { ...clock, now: getNow, setTimeout: setSimulatedTimeout };
}

/** Airplane mode also fails requests, as it does on a phone. The control panel's own requests pass. */
function simulateConnectivity(connectivity) {
  const browserFetch = window.fetch;
  window.fetch = (url, options) =>
    getState().isAirplaneMode && !String(url).endsWith('/control')
      ? Promise.reject(new TypeError('Failed to fetch'))
      : browserFetch(url, options);
  return {
    subscribe(listener) {
      let isConnected = true;
      const notifyListener = () => listener(isConnected && !getState().isAirplaneMode);
      const unsubscribeFromSimulation = subscribe(notifyListener);
      const unsubscribeFromNetwork = connectivity.subscribe((value) => {
        isConnected = value;
        notifyListener();
      });
      notifyListener();
      return () => {
        unsubscribeFromSimulation();
        unsubscribeFromNetwork();
      };
    },
  };
}

function simulateLocation(location, clock) {
  async function startSensor(emitReading) {
    const intervalId = setInterval(emitReading, SENSOR_INTERVAL_MS);
    const unsubscribe = subscribe(emitReading);
    emitReading();
    return {
      remove() {
        clearInterval(intervalId);
        unsubscribe();
      },
    };
  }

  const simulatedLocation = {
    getAccess: async () => getState().locationAccess,
    requestAccess: async () => getState().locationAccess,
    watchHeading: (onHeading) => startSensor(() => onHeading(getState().heading)),
    watchPosition: (onFix) =>
      startSensor(() => {
        const { lat, lng, accuracyM, hasGpsSignal, locationAccess } = getState();
        if (hasGpsSignal && locationAccess === 'granted') {
          onFix({ lat, lng, accuracyM, timestamp: clock.now() });
        }
      }),
  };

  /** A phone reports its position every second; a browser reports only changes. */
  async function watchBrowserPosition(onFix) {
    let fix;
    const subscriptions = [
      await location.watchPosition((browserFix) => (fix = browserFix)),
      await startSensor(() => fix && onFix({ ...fix, timestamp: clock.now() })),
    ];
    return { remove: () => subscriptions.forEach((subscription) => subscription.remove()) };
  }

  return getState().locationAccess === 'browser'
    ? { ...location, watchPosition: watchBrowserPosition }
    : simulatedLocation;
}

function simulateStorage(asyncStorage) {
  const storage = getState().usesIndexedDb ? indexedDbStorage : asyncStorage;
  return {
    ...storage,
    setItem: (key, value) =>
      getState().failsStorageWrites
        ? Promise.reject(new Error(`Injected write failure for key "${key}"`))
        : storage.setItem(key, value),
  };
}

/** Puts the real adapters under the control panel. */
export function simulateDevice(adapters) {
  const clock = simulateClock(adapters.clock);
  return {
    ...adapters,
    clock,
    connectivity: simulateConnectivity(adapters.connectivity),
    location: simulateLocation(adapters.location, clock),
    keyValueStorage: simulateStorage(adapters.keyValueStorage),
  };
}
