import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { formatInstant } from '../models/primitiveSchemas.js';
import { membershipSchema, publishedProjectSchema } from '../models/projectSchema.js';
import { UserFacingError } from '../models/UserFacingError.js';
import { getErrorMessage } from '../services/errorMessages.js';
import { downloadSchema } from '../services/firebase/createProjectApi.js';
import { createStorageError } from './createStorageStore.js';

/** `project` is the latest known version. `left` marks a membership whose deletion is not yet uploaded. */
const localMembershipSchema = membershipSchema.extend({
  project: publishedProjectSchema,
  left: z.boolean().default(false),
  synced: z.boolean().default(false),
});

export const getDownloadKey = (projectId, version) => `downloads/${projectId}/${version}`;

export function selectMembership(state, projectId) {
  const membership = state.memberships[projectId];
  return membership?.left === false ? membership : null;
}

/** Returns one of the five download states. `downloading` is never stored, so an interruption leaves no stale state. */
export const selectDownloadState = (state, projectId) =>
  state.progressByProjectId[projectId] === undefined
    ? (selectMembership(state, projectId)?.downloadState ?? 'none')
    : 'downloading';

/** Memberships and downloaded project versions. `getUnsyncedProtocols` resolves with the versions in use. */
export function createProjectsStore({ services, userId, userApi, storage, getUnsyncedProtocols, onChange }) {
  const { projectApi, clock } = services;
  const store = createStore(() => ({
    memberships: {},
    downloads: {},
    progressByProjectId: {},
    errorByProjectId: {},
  }));
  const getMembership = (projectId) => selectMembership(store.getState(), projectId);
  const listMemberships = () => Object.values(store.getState().memberships);

  function setEntry(mapName, key, value) {
    const { [key]: _previous, ...entries } = store.getState()[mapName];
    store.setState({ [mapName]: value === undefined ? entries : { ...entries, [key]: value } });
  }

  async function saveMembership(projectId, membership) {
    setEntry('memberships', projectId, membership);
    await storage.saveRecord(`memberships/${projectId}`, membership ?? null);
    if (membership && !membership.synced) onChange();
  }

  async function updateMembership(projectId, changes) {
    const membership = getMembership(projectId);
    if (membership) await saveMembership(projectId, { ...membership, ...changes });
  }

  async function removeUnusedDownloads() {
    const storedKeys = await storage.records.listKeys('downloads/');
    const protocols = await getUnsyncedProtocols();
    // An unsaved membership may still refer to its previous version on disk.
    if (storage.getState().hasUnsavedChanges) return;
    const usedKeys = new Set([
      ...protocols.map((protocol) => getDownloadKey(protocol.id, protocol.protocolVersion)),
      ...listMemberships().map(({ projectId, downloadedVersion }) =>
        getDownloadKey(projectId, downloadedVersion),
      ),
    ]);
    const isDownloading = (key) => selectDownloadState(store.getState(), key.split('/')[1]) === 'downloading';
    const unusedKeys = storedKeys.filter((key) => !usedKeys.has(key) && !isDownloading(key));
    unusedKeys.forEach((key) => setEntry('downloads', key, undefined));
    await Promise.allSettled(unusedKeys.map(storage.records.remove));
  }

  /** Replaces the downloaded version only once the new one is stored whole. A failure is recorded in the state. */
  async function downloadProject(projectId) {
    if (selectDownloadState(store.getState(), projectId) === 'downloading') return;
    let isActive = true;
    const setProgress = (progress) => isActive && setEntry('progressByProjectId', projectId, progress);
    setProgress(0);
    setEntry('errorByProjectId', projectId, undefined);
    try {
      const download = await projectApi.downloadProject(projectId, setProgress);
      const { project } = download;
      const key = getDownloadKey(projectId, project.protocolVersion);
      await storage.records.write(key, download).catch((cause) => Promise.reject(createStorageError(cause)));
      setEntry('downloads', key, download);
      const downloadedVersion = project.protocolVersion;
      await updateMembership(projectId, {
        project,
        downloadedVersion,
        downloadState: 'ready',
        synced: false,
      });
    } catch (error) {
      setEntry('errorByProjectId', projectId, getErrorMessage(error));
      await updateMembership(projectId, { downloadState: 'failed' });
    }
    setProgress(undefined);
    isActive = false;
    await removeUnusedDownloads();
  }

  async function refreshProject({ projectId }) {
    // A withdrawn project stays usable in its downloaded version.
    const project = await getProjectIfAvailable(projectId);
    const membership = getMembership(projectId);
    if (!project || !membership || project.protocolVersion <= membership.project.protocolVersion) return;
    const downloadState = membership.downloadedVersion === null ? membership.downloadState : 'outdated';
    await updateMembership(projectId, { project, downloadState });
  }

  const getProjectIfAvailable = (projectId) =>
    projectApi
      .getProject(projectId)
      .catch((error) => (error instanceof UserFacingError ? null : Promise.reject(error)));

  return {
    ...store,
    getMembership,
    downloadProject,
    removeUnusedDownloads,
    listProjects: projectApi.listProjects,

    async load() {
      const keys = await storage.records.listKeys('memberships/');
      const records = await Promise.all(keys.map((key) => storage.records.read(key, localMembershipSchema)));
      store.setState({
        memberships: Object.fromEntries(records.filter(Boolean).map((record) => [record.projectId, record])),
      });
    },

    /** Resolves with `{project, species, stations}`, or null if that version is absent or unreadable. */
    async loadDownload(projectId, version) {
      const key = getDownloadKey(projectId, version);
      if (store.getState().downloads[key] === undefined) {
        const download = await storage.records.read(key, downloadSchema);
        setEntry('downloads', key, store.getState().downloads[key] ?? download);
      }
      return store.getState().downloads[key];
    },

    async joinProject(project) {
      const joinedAt = formatInstant(clock.now());
      const membership = { userId, projectId: project.id, joinedAt, downloadState: 'none', project };
      await Promise.all([
        getMembership(project.id) ?? saveMembership(project.id, localMembershipSchema.parse(membership)),
        downloadProject(project.id),
      ]);
    },

    async leaveProject(projectId) {
      await updateMembership(projectId, { left: true, downloadedVersion: null, synced: false });
      await removeUnusedDownloads();
    },

    refreshProjects: () => Promise.all(listMemberships().map(refreshProject)),

    async pushChanges() {
      for (const membership of listMemberships().filter(({ synced }) => !synced)) {
        const { projectId, left } = membership;
        await (left ? userApi.deleteMembership(projectId) : userApi.setMembership(membership));
        if (store.getState().memberships[projectId] === membership) {
          await saveMembership(projectId, left ? undefined : { ...membership, synced: true });
        }
      }
    },

    /** Adds the server's memberships as not downloaded, and removes those that another phone has left. */
    async pullChanges() {
      const knownMemberships = store.getState().memberships;
      const serverMemberships = await userApi.listMemberships();
      for (const membership of listMemberships()) {
        const { projectId, synced } = membership;
        const wasLeft =
          synced &&
          membership === knownMemberships[projectId] &&
          !serverMemberships.some((other) => other.projectId === projectId);
        if (wasLeft) await saveMembership(projectId, undefined);
      }
      for (const serverMembership of serverMemberships) {
        const { projectId } = serverMembership;
        const project = knownMemberships[projectId] ? null : await getProjectIfAvailable(projectId);
        if (project && !store.getState().memberships[projectId]) {
          const localFields = {
            project,
            downloadedVersion: null,
            downloadState: 'none',
            left: false,
            synced: true,
          };
          await saveMembership(projectId, { ...serverMembership, ...localFields });
        }
      }
    },
  };
}
