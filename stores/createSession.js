import { z } from 'zod';
import { isUnsynced } from '../models/uploadQueue.js';
import { createTileCache } from '../services/tiles/createTileCache.js';
import { createExternalLinkActions } from './createExternalLinkActions.js';
import { createFileActions } from './createFileActions.js';
import { createOfflineAreasStore } from './createOfflineAreasStore.js';
import { createPreferencesStore } from './createPreferencesStore.js';
import { createProjectsStore } from './createProjectsStore.js';
import { createStationsStore } from './createStationsStore.js';
import { createStorageStore } from './createStorageStore.js';
import { createSyncStore } from './createSyncStore.js';
import { createSurveysStore } from './surveys/createSurveysStore.js';

const userPreferencesSchema = z.object({
  isRestored: z.boolean().default(false),
  favoriteCodesByProjectId: z.record(z.string(), z.array(z.string())).default({}),
  lastSetupByProjectId: z
    .record(z.string(), z.object({ routeId: z.string().nullable(), observers: z.int() }).partial())
    .default({}),
});

const createUserStorage = (services, userId) => createStorageStore(services, `users/${userId}`);

/**
 * The stores of one signed-in user. Each is bound to `userId` for its lifetime, so a request that completes after
 * an account switch cannot reach the next user's data.
 */
export function createSession({ services, userId, account, network }) {
  let isClosed = false;
  const getUser = () => account.getState().user;
  const canSync = () => !isClosed && network.getState().isOnline && services.auth.getUserId() === userId;
  const subscribeToCanSync = (listener) => {
    const unsubscribers = [network.subscribe(listener), account.subscribe(listener)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  };

  const userApi = services.getUserApi(userId);
  const storage = createUserStorage(services, userId);
  const context = { services, userId, userApi, storage, canSync, onChange: () => sync.pushChanges() };
  const listUnsyncedSurveys = async () => (await surveys.listSurveys()).filter(isUnsynced);

  async function refreshProfile() {
    const profile = await userApi.ensureProfile(getUser());
    if (!isClosed) await account.setUser(profile);
  }

  const preferences = createPreferencesStore(storage, 'user-preferences', userPreferencesSchema);
  const projects = createProjectsStore({
    ...context,
    getUnsyncedProtocols: async () => (await listUnsyncedSurveys()).map((survey) => survey.protocol),
  });
  const stations = createStationsStore({ ...context, projects });
  const surveys = createSurveysStore({
    ...context,
    projects,
    stations,
    isForwardingEnabled: () => !isClosed && getUser().externalLinked && getUser().autoSyncExternal,
  });
  const stores = { storage, preferences, projects, stations, surveys };
  const sync = createSyncStore({ ...context, subscribeToCanSync, refreshProfile, stores });
  const offlineAreas = createOfflineAreasStore(context);
  const externalLink = createExternalLinkActions({ services, refreshProfile });
  const files = createFileActions({ services, getUser, stores });

  return {
    userId,
    stores: { ...stores, sync, offlineAreas, externalLink, files },

    /** Loads what the first screen needs; its cost does not grow with the number of checklists. */
    load: () => Promise.all([preferences.load(), projects.load(), offlineAreas.load()]),

    /** Loads the rest and begins to sync. Resolves without waiting for the network. */
    async start() {
      await Promise.all([stations.load(), surveys.load()]);
      await projects.removeUnusedDownloads();
      if (!isClosed) sync.start();
    },

    async updateProfile(changes) {
      await userApi.updateProfile(changes);
      await refreshProfile();
    },

    getUnsyncedCounts: async () => ({
      checklistCount: (await listUnsyncedSurveys()).length,
      stationEditCount: stations.countUnsyncedEdits(),
      corruptRecordCount: Object.keys(await storage.records.readCorruptRecords([])).length,
    }),

    async close() {
      isClosed = true;
      await Promise.all([sync, surveys, externalLink, offlineAreas].map((store) => store.stop()));
      await storage.close();
    },
  };
}

export const deleteLocalData = (services, userId) =>
  Promise.all([
    createUserStorage(services, userId).records.clear(),
    createTileCache(services.fileSystem, userId).clear(),
    services.sharing.deleteSharedFiles(),
  ]);
