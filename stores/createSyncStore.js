import { createStore } from 'zustand/vanilla';
import { getRetryDelayMs } from '../models/uploadQueue.js';
import { UserFacingError } from '../models/UserFacingError.js';
import { createRetryingTask } from '../services/sync/createRetryingTask.js';

/** Runs every operation to its end, then rejects with the first failure. */
async function awaitAllOperations(operations) {
  await Promise.allSettled(operations);
  await Promise.all(operations);
}

/** Decides when the session's stores talk to the server. Uploads, pushes and pulls never wait for each other. */
export function createSyncStore({ services, canSync, subscribeToCanSync, refreshProfile, stores }) {
  const { clock, appLifecycle } = services;
  const { preferences, projects, stations, surveys } = stores;
  const store = createStore(() => ({ isRestoring: false }));
  let isRestoreRequested = false;
  let hasPulledStations = false;
  let unsubscribers = [];

  const createTask = (getOperations) =>
    createRetryingTask({
      clock,
      getDelayMs: getRetryDelayMs,
      task: () => awaitAllOperations(canSync() ? getOperations() : []),
    });

  /** Reads the whole account: once on a new phone, and again when the user refreshes. */
  async function restoreAccount() {
    if (preferences.getState().isRestored && !isRestoreRequested) return;
    isRestoreRequested = false;
    store.setState({ isRestoring: true });
    try {
      await awaitAllOperations([projects, stations, surveys].map((source) => source.pullChanges()));
      await preferences.setPreferences({ isRestored: true });
    } finally {
      store.setState({ isRestoring: false });
    }
  }

  /** Picks up another phone's station edits once per launch. */
  async function pullStationsOnce() {
    if (!hasPulledStations && preferences.getState().isRestored) await stations.pullChanges();
    hasPulledStations = true;
  }

  const pushTask = createTask(() => [projects.pushChanges(), stations.pushChanges()]);
  const pullTask = createTask(() => [
    refreshProfile(),
    projects.refreshProjects(),
    restoreAccount(),
    pullStationsOnce(),
  ]);

  const syncAccount = () =>
    Promise.all([
      pullTask.requestRun(),
      pushTask.requestRun(),
      surveys.uploadQueuedSurveys({ ignoreBackoff: true }),
      surveys.pollExternalStatus(),
    ]);

  return {
    ...store,
    pushChanges: pushTask.requestRun,
    checkForUpdates: pullTask.requestRun,

    async refreshAccount() {
      if (!canSync()) throw new UserFacingError('Connect and sign in to refresh.');
      isRestoreRequested = true;
      const [pullError] = await syncAccount();
      if (pullError) throw pullError;
    },

    start() {
      let couldSync = canSync();
      const handleChange = () => {
        if (canSync() && !couldSync) syncAccount();
        couldSync = canSync();
      };
      unsubscribers = [subscribeToCanSync(handleChange), appLifecycle.onForeground(syncAccount)];
      return syncAccount();
    },

    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      pushTask.stop();
      pullTask.stop();
    },
  };
}
