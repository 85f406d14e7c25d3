import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { formatInteger } from '../models/labels.js';
import { LIMITS } from '../models/limits.js';
import { formatInstant } from '../models/primitiveSchemas.js';
import { markStationUsed, mergeServerRecords, planStationImport, resolveRoutes } from '../models/stations.js';
import { userRouteSchema, userStationSchema } from '../models/stationSchema.js';
import { parseUserInput, UserFacingError } from '../models/UserFacingError.js';

const RECORD_SCHEMAS = {
  routes: userRouteSchema.extend({ synced: z.boolean() }),
  stations: userStationSchema.extend({ synced: z.boolean() }),
};
const projectRecordsSchema = z.object({
  routes: z.array(RECORD_SCHEMAS.routes),
  stations: z.array(RECORD_SCHEMAS.stations),
});
const NO_RECORDS = { routes: [], stations: [] };

const mapKinds = (getRecords) => ({ routes: getRecords('routes'), stations: getRecords('stations') });

export const selectStationRecords = (state, projectId) => state.recordsByProjectId[projectId] ?? NO_RECORDS;

/** The participant's routes and stations. Each project's records are one stored value, so a change is atomic. */
export function createStationsStore({ services: { clock }, userId, userApi, storage, projects, onChange }) {
  const store = createStore(() => ({ recordsByProjectId: {} }));
  const enqueue = pLimit(1);
  const getRecords = (projectId) => selectStationRecords(store.getState(), projectId);
  const listProjectIds = () => Object.keys(store.getState().recordsByProjectId);
  const setRecords = (projectId, records) =>
    store.setState((state) => ({
      recordsByProjectId: { ...state.recordsByProjectId, [projectId]: records },
    }));

  async function commitRecords(projectId, records) {
    await storage.commitRecord(`stations/${projectId}`, records, getRecords(projectId));
    setRecords(projectId, records);
  }

  async function loadRoutes(projectId, version = projects.getMembership(projectId)?.downloadedVersion) {
    const download = await projects.loadDownload(projectId, version);
    return download ? resolveRoutes(download, getRecords(projectId)) : [];
  }

  /** Returns the current instant, or one just after `instant` if the clock has been set back. */
  const getLaterInstant = (instant) =>
    formatInstant(Math.max(clock.now(), instant ? Date.parse(instant) + 1 : 0));

  /**
   * Stores the `{routes, stations}` records that `getChanges(resolvedRoutes)` returns. Only an edit advances
   * `updatedAt`, so that reordering or using a station never wins against an edit from another phone.
   */
  const applyChanges = (projectId, getChanges, { version, timestampField = 'updatedAt' } = {}) =>
    enqueue(async () => {
      const changes = { ...NO_RECORDS, ...getChanges(await loadRoutes(projectId, version)) };
      if (changes.routes.length + changes.stations.length === 0) return;
      const mergeChanges = (kind) => {
        const recordsById = new Map(getRecords(projectId)[kind].map((record) => [record.id, record]));
        for (const change of changes[kind]) {
          const previous = recordsById.get(change.id);
          const record = {
            ...change,
            projectId,
            userId,
            updatedAt: previous?.updatedAt ?? formatInstant(0),
            synced: false,
          };
          if (timestampField) record[timestampField] = getLaterInstant(previous?.[timestampField]);
          recordsById.set(change.id, parseUserInput(RECORD_SCHEMAS[kind], record));
        }
        return [...recordsById.values()];
      };
      await commitRecords(projectId, mapKinds(mergeChanges));
      onChange();
    });

  const findStation = (routes, stationId) =>
    routes.flatMap((route) => route.stations).find(({ id }) => id === stationId);

  function createStations(routes, stations) {
    if (routes.flatMap((route) => route.stations).length + stations.length > LIMITS.stationsPerProject) {
      throw new UserFacingError(
        `A project can have up to ${formatInteger(LIMITS.stationsPerProject)} stations.`,
      );
    }
    const lastOrders = new Map(routes.map((route) => [route.id, route.stations.at(-1)?.order]));
    return stations.map((station) => {
      lastOrders.set(station.routeId, (lastOrders.get(station.routeId) ?? 0) + 1);
      return { ...station, id: createUuid(), order: lastOrders.get(station.routeId), edited: true };
    });
  }

  const editStation = (projectId, stationId, getChanges) =>
    applyChanges(projectId, (routes) => {
      const station = findStation(routes, stationId);
      return station && { stations: [{ ...station, ...getChanges(station), edited: true }] };
    });

  async function pullChanges() {
    const [routes, stations] = await Promise.all([userApi.listRoutes(), userApi.listStations()]);
    for (const projectId of new Set([...routes, ...stations].map((record) => record.projectId))) {
      const mergeKind = (kind) =>
        mergeServerRecords(
          getRecords(projectId)[kind],
          { routes, stations }[kind].filter((record) => record.projectId === projectId),
        );
      await enqueue(() => commitRecords(projectId, mapKinds(mergeKind)));
    }
  }

  async function pushProjectChanges(projectId) {
    const pending = mapKinds((kind) => getRecords(projectId)[kind].filter((record) => !record.synced));
    const pushedRecords = new Set([...pending.routes, ...pending.stations]);
    if (pushedRecords.size === 0) return;
    await userApi.setRouteRecords(pending);
    const markSynced = (kind) =>
      getRecords(projectId)[kind].map((record) =>
        pushedRecords.has(record) ? { ...record, synced: true } : record,
      );
    await enqueue(() => commitRecords(projectId, mapKinds(markSynced)));
  }

  const listUnsyncedRecords = () =>
    listProjectIds()
      .flatMap((projectId) => Object.values(getRecords(projectId)).flat())
      .filter(({ synced }) => !synced);

  return {
    ...store,
    loadRoutes,
    pullChanges,

    /** Omits records that only carry `usedInSubmitted`, which can be recomputed from the surveys. */
    countUnsyncedEdits: () =>
      listUnsyncedRecords().filter((record) => record.edited !== false || record.reorderedAt !== null).length,

    load: () =>
      enqueue(async () => {
        for (const key of await storage.records.listKeys('stations/')) {
          setRecords(
            key.split('/')[1],
            (await storage.records.read(key, projectRecordsSchema)) ?? NO_RECORDS,
          );
        }
      }),

    /** Merges the server's records first, so that a stale record never overwrites another phone's edit. */
    async pushChanges() {
      if (listUnsyncedRecords().length === 0) return;
      await pullChanges();
      for (const projectId of listProjectIds()) await pushProjectChanges(projectId);
    },

    /** Creates the route if `routeId` is undefined, else renames it. Resolves with its id. */
    async saveRoute(projectId, { routeId = createUuid(), name }) {
      await applyChanges(projectId, (routes) => {
        if (
          routes.some(
            (route) => route.id !== routeId && route.name.toLowerCase() === name.trim().toLowerCase(),
          )
        ) {
          throw new UserFacingError('This project already has a route with that name.');
        }
        return { routes: [{ id: routeId, name }] };
      });
      return routeId;
    },

    addStation: (projectId, station) =>
      applyChanges(projectId, (routes) => ({ stations: createStations(routes, [station]) })),

    /** Adds the parsed stations of a file in one write, as `planStationImport` groups them. Resolves with the route ids. */
    async importStations(projectId, parsedStations, defaultRouteName) {
      let plans;
      await applyChanges(projectId, (routes) => {
        plans = planStationImport(routes, parsedStations, defaultRouteName).map((plan) => ({
          ...plan,
          id: plan.routeId ?? createUuid(),
        }));
        const stations = plans.flatMap((plan) =>
          plan.stations.map((station) => ({ ...station, routeId: plan.id })),
        );
        return {
          routes: plans.filter((plan) => plan.routeId === null),
          stations: createStations(routes, stations),
        };
      });
      return plans.map((plan) => plan.id);
    },

    updateStation: (projectId, stationId, changes) => editStation(projectId, stationId, () => changes),

    deleteStation: (projectId, stationId) =>
      editStation(projectId, stationId, (station) => {
        if (!station.usedInSubmitted) return { deleted: true };
        const message = `${station.name} is used in a submitted survey, so it can't be deleted.`;
        throw new UserFacingError(message, { code: 'station-in-use' });
      }),

    reorderStation: (projectId, stationId, targetIndex) =>
      applyChanges(
        projectId,
        (routes) => {
          const station = findStation(routes, stationId);
          const stations = routes
            .find(({ id }) => id === station.routeId)
            .stations.filter((other) => other !== station);
          stations.splice(targetIndex, 0, station);
          return {
            stations: stations.flatMap((entry, index) =>
              entry.order === index + 1 ? [] : { ...entry, order: index + 1 },
            ),
          };
        },
        { timestampField: 'reorderedAt' },
      ),

    markStationsUsed: (protocol, stationIds) =>
      applyChanges(
        protocol.id,
        (routes) => {
          // The stored records come last because they include tombstones.
          const candidates = [
            ...routes.flatMap((route) => route.stations),
            ...getRecords(protocol.id).stations,
          ];
          const stationsById = new Map(candidates.map((station) => [station.id, station]));
          const unmarkedStations = stationIds
            .map((id) => stationsById.get(id))
            .filter((station) => station?.usedInSubmitted === false);
          return {
            stations: unmarkedStations.map(markStationUsed),
          };
        },
        { version: protocol.protocolVersion, timestampField: null },
      ),
  };
}
