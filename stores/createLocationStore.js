import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { isRecentFix } from '../models/stopPosition.js';

const ACCESS_CHECK_INTERVAL_MS = 3000;
const HEADING_STEP_DEGREES = 3;

/**
 * GPS and compass, which run only while a screen holds them. `access` is `unknown`, `granted`, `coarse`,
 * `disabled` or `denied`. `fix` is null unless it is recent.
 */
export function createLocationStore({ location, clock }) {
  const store = createStore(() => ({ access: 'unknown', fix: null, heading: null }));
  const enqueue = pLimit(1);
  let cancelCheck;
  let hasRequestedAccess = false;

  function setFix(fix) {
    if (isRecentFix(fix, clock.now())) store.setState({ fix });
  }

  function setHeading(degrees) {
    const heading = (Math.round(degrees / HEADING_STEP_DEGREES) * HEADING_STEP_DEGREES) % 360;
    if (heading !== store.getState().heading) store.setState({ heading });
  }

  const sensors = {
    fix: {
      referenceCount: 0,
      subscription: null,
      subscribe: () => location.watchPosition(setFix, () => stopSensor('fix')),
    },
    heading: { referenceCount: 0, subscription: null, subscribe: () => location.watchHeading(setHeading) },
  };
  const hasReferences = () => Object.values(sensors).some((sensor) => sensor.referenceCount > 0);

  /** The next access check restarts a sensor that stopped with an error. */
  function stopSensor(stateKey) {
    sensors[stateKey].subscription?.remove();
    sensors[stateKey].subscription = null;
    store.setState({ [stateKey]: null });
  }

  /** Polls the access state, because switching location on from quick settings raises no event. */
  async function updateSensors() {
    cancelCheck?.();
    if (hasReferences()) {
      const accessRequest = hasRequestedAccess ? location.getAccess() : location.requestAccess();
      hasRequestedAccess = true;
      store.setState({ access: await accessRequest.catch(() => 'disabled') });
    }
    for (const [stateKey, sensor] of Object.entries(sensors)) {
      if (sensor.referenceCount > 0 && store.getState().access === 'granted') {
        sensor.subscription ??= await sensor.subscribe().catch(() => null);
      } else {
        stopSensor(stateKey);
      }
    }
    if (!isRecentFix(store.getState().fix, clock.now())) store.setState({ fix: null });
    if (hasReferences()) {
      cancelCheck = clock.setTimeout(() => enqueue(updateSensors), ACCESS_CHECK_INTERVAL_MS);
    }
  }

  function adjustReferenceCount(stateKey, count) {
    sensors[stateKey].referenceCount += count;
    enqueue(updateSensors);
  }

  return {
    ...store,

    /** Starts the sensor that provides `stateKey` (`fix` or `heading`). Returns a function that releases it. */
    acquireSensor(stateKey) {
      adjustReferenceCount(stateKey, 1);
      return () => adjustReferenceCount(stateKey, -1);
    },
  };
}
