// Hooks over memberships, downloads, routes and the preferences of a project.
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { resolveRoutes } from '../models/stations.js';
import { getDownloadKey, selectMembership } from './createProjectsStore.js';
import { selectStationRecords } from './createStationsStore.js';
import { useStores, useStoreState } from './StoresContext.js';

export const useMembership = (projectId) =>
  useStoreState('projects', (state) => selectMembership(state, projectId));

/**
 * Returns `{project, species, stations}` of `version`, by default the membership's. It is undefined while it
 * loads and null if it is not on the device.
 */
export function useDownload(projectId, version) {
  const { projects } = useStores();
  const membershipVersion = useMembership(projectId)?.downloadedVersion;
  const selectedVersion = version ?? membershipVersion;
  const download = useStoreState('projects', (state) =>
    selectedVersion ? state.downloads[getDownloadKey(projectId, selectedVersion)] : null,
  );
  useEffect(() => {
    if (download === undefined) projects.loadDownload(projectId, selectedVersion);
  }, [projects, projectId, selectedVersion, download]);
  return download;
}

export function useRoutes(download) {
  const records = useStoreState('stations', (state) => selectStationRecords(state, download?.project.id));
  return useMemo(() => (download ? resolveRoutes(download, records) : []), [download, records]);
}

const selectJoinedProjects = (state) =>
  Object.values(state.memberships).flatMap(({ left, project }) => (left ? [] : project));

export const useJoinedProjects = () => useStoreState('projects', useShallow(selectJoinedProjects));

const NO_SETUP = {};

/** Returns the project's last `{routeId, observers}` and a function that merges changes into it. */
export function useLastSetup(projectId) {
  const { preferences } = useStores();
  const lastSetup = useStoreState(
    'preferences',
    (state) => state.lastSetupByProjectId[projectId] ?? NO_SETUP,
  );
  return [
    lastSetup,
    (changes) =>
      preferences.setPreferenceEntry('lastSetupByProjectId', projectId, { ...lastSetup, ...changes }),
  ];
}

/** Returns where to open a map that has nothing of its own to show: the first GPS fix, else the stations. */
export function useNearbyPositions(routes) {
  const [firstFix, setFirstFix] = useState(null);
  const fix = useStoreState('location', (state) => firstFix ?? state.fix);
  if (fix && !firstFix) setFirstFix(fix);
  return useMemo(() => (fix ? [fix] : routes.flatMap((route) => route.stations)), [fix, routes]);
}
