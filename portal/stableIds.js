import { v5 as createNameBasedUuid } from 'uuid';

const ID_NAMESPACE = '3d0f6c1e-8a57-4b6e-9c42-5b1f7e2a90d4';

export const createStableId = (...parts) => createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);

/**
 * Returns `records` with the ids of the `publishedRecords` that they match. Each function of `keyFunctions` pairs
 * the records that the functions before it left unmatched.
 */
function inheritIds(records, publishedRecords, keyFunctions) {
  const idsByRecord = new Map();
  const usedIds = new Set();
  for (const getKey of keyFunctions) {
    const idsByKey = new Map();
    for (const record of publishedRecords.filter(({ id }) => !usedIds.has(id))) {
      idsByKey.set(getKey(record), [...(idsByKey.get(getKey(record)) ?? []), record.id]);
    }
    for (const record of records.filter((candidate) => !idsByRecord.has(candidate))) {
      const id = idsByKey.get(getKey(record))?.shift();
      if (!id) continue;
      idsByRecord.set(record, id);
      usedIds.add(id);
    }
  }
  // A renamed record keeps the id derived from its former name, which a new record may now have.
  const getUnusedId = (id) => (usedIds.has(id) ? getUnusedId(createStableId(id)) : id);
  return records.map((record) => ({ ...record, id: idsByRecord.get(record) ?? getUnusedId(record.id) }));
}

const createKeyFunction =
  (...fields) =>
  (record) =>
    JSON.stringify(fields.map((field) => record[field])).toLowerCase();
const getPositionKey = createKeyFunction('lat', 'lng');

function inheritRouteIds({ routes, stations }, published) {
  const routeIdsByPosition = new Map(
    published.stations.map((station) => [getPositionKey(station), station.routeId]),
  );
  const formerIds = new Map();
  for (const station of stations) {
    if (!formerIds.get(station.routeId)) {
      formerIds.set(station.routeId, routeIdsByPosition.get(getPositionKey(station)));
    }
  }
  return inheritIds(
    routes.map((route) => ({ ...route, formerId: formerIds.get(route.id) })),
    published.routes.map((route) => ({ ...route, formerId: route.id })),
    [createKeyFunction('name'), createKeyFunction('formerId')],
  ).map(({ id, name }) => ({ id, name }));
}

/**
 * Returns `{routes, stations}` with the ids that they have in `published`. Surveys and participants' edits refer
 * to these ids, so a station keeps its id when it is renamed, moved or reordered, and a route when it is renamed.
 */
export function inheritPublishedIds(definition, published) {
  const routes = inheritRouteIds(definition, published);
  const routeIds = new Map(definition.routes.map((route, index) => [route.id, routes[index].id]));
  const stations = inheritIds(
    definition.stations.map((station) => ({
      ...station,
      routeId: routeIds.get(station.routeId) ?? station.routeId,
    })),
    published.stations,
    [
      createKeyFunction('routeId', 'name', 'lat', 'lng', 'order'),
      createKeyFunction('routeId', 'name', 'lat', 'lng'),
      createKeyFunction('routeId', 'lat', 'lng'),
      createKeyFunction('routeId', 'name'),
      getPositionKey,
    ],
  );
  return { routes, stations };
}
