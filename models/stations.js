// Pure functions over a project's template stations and the participant's own station records.

/** Returns the stations that the participant sees, sorted by `order`, without tombstones. */
function resolveStations(templates, userStations) {
  const stationsById = new Map(
    templates.map((template) => [template.id, { ...template, usedInSubmitted: false }]),
  );
  for (const record of userStations) {
    const template = stationsById.get(record.id);
    if (record.deleted) stationsById.delete(record.id);
    else if (record.edited) stationsById.set(record.id, record);
    else if (template) {
      const { order } = record.reorderedAt ? record : template;
      stationsById.set(record.id, { ...record, ...template, order, usedInSubmitted: record.usedInSubmitted });
    }
  }
  return [...stationsById.values()].sort((left, right) => left.order - right.order);
}

/** Returns `{id, name, stations}` for each template route and each of the participant's routes. */
export function resolveRoutes(download, userRecords) {
  const routesById = new Map(
    [...download.project.routes, ...userRecords.routes].map(({ id, name }) => [
      id,
      { id, name, stations: [] },
    ]),
  );
  for (const station of resolveStations(download.stations, userRecords.stations)) {
    // An edited station outlives the removal of its template route.
    if (!routesById.has(station.routeId)) {
      routesById.set(station.routeId, { id: station.routeId, name: 'Former project route', stations: [] });
    }
    routesById.get(station.routeId).stations.push(station);
  }
  return [...routesById.values()];
}

export const getActiveStations = (route) => route?.stations.filter((station) => station.active) ?? [];

/** A used station cannot be a tombstone, so one that was deleted returns as inactive. */
export const markStationUsed = (record) => ({
  ...record,
  usedInSubmitted: true,
  deleted: false,
  active: record.active && !record.deleted,
});

/** Returns the active stations of `route` that no stop has, starting after the last stop's station. */
export function getUnvisitedStations(route, stops) {
  const stations = route?.stations ?? [];
  const visitedIds = new Set(stops.map((stop) => stop.stationId));
  const lastStationId = stops.findLast((stop) => stop.stationId !== null)?.stationId;
  const startIndex = stations.findIndex((station) => station.id === lastStationId) + 1;
  return [...stations.slice(startIndex), ...stations.slice(0, startIndex)].filter(
    (station) => station.active && !visitedIds.has(station.id),
  );
}

export const getStopLimit = (protocol) => (protocol.multiStop ? protocol.maxStops : 1);

/** Returns the number of stops that the survey will have if the rest of its route is surveyed. */
export function getPlannedStopCount(survey, route, stops) {
  const remainingCount = survey.routeId === null ? Infinity : getUnvisitedStations(route, stops).length;
  return Math.min(getStopLimit(survey.protocol), stops.length + remainingCount);
}

/**
 * Merges the server's station or route records into the local ones. The later `updatedAt` wins, `order`
 * follows the later `reorderedAt`, and `usedInSubmitted` is never cleared.
 * A result that differs from the server's record has `synced: false`.
 */
export function mergeServerRecords(localRecords, serverRecords) {
  const recordsById = new Map(localRecords.map((record) => [record.id, record]));
  for (const serverRecord of serverRecords) {
    const localRecord = recordsById.get(serverRecord.id);
    let merged = localRecord?.updatedAt > serverRecord.updatedAt ? localRecord : serverRecord;
    const { order, reorderedAt } =
      localRecord?.reorderedAt > (serverRecord.reorderedAt ?? '') ? localRecord : serverRecord;
    if (reorderedAt !== merged.reorderedAt) merged = { ...merged, order, reorderedAt };
    if ((localRecord?.usedInSubmitted || serverRecord.usedInSubmitted) && !merged.usedInSubmitted) {
      merged = markStationUsed(merged);
    }
    recordsById.set(merged.id, { ...merged, synced: merged === serverRecord });
  }
  return [...recordsById.values()];
}

/**
 * Groups a file's stations as `{name, routeId, stations}` per route. `routeId` is that of the
 * existing route with the same name, or null. A station that the route already has is a duplicate and is omitted.
 */
export function planStationImport(routes, parsedStations, defaultRouteName) {
  const getIdentity = ({ name, lat, lng }) => JSON.stringify([name, lat, lng]);
  const routesByName = new Map(routes.map((route) => [route.name.toLowerCase(), route]));
  const plansByName = new Map();
  for (const { routeName, name, lat, lng } of parsedStations) {
    const planName = routeName ?? defaultRouteName;
    const key = planName.toLowerCase();
    if (!plansByName.has(key)) {
      const route = routesByName.get(key);
      const identities = new Set(route?.stations.map(getIdentity));
      plansByName.set(key, {
        name: planName,
        routeId: route?.id ?? null,
        identities,
        stations: [],
      });
    }
    const plan = plansByName.get(key);
    if (!plan.identities.has(getIdentity({ name, lat, lng }))) plan.stations.push({ name, lat, lng });
  }
  return [...plansByName.values()].map(({ identities: _identities, ...plan }) => plan);
}
