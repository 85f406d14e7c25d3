import { PROJECT_FIELD_NAMES } from '../models/projectSchema.js';
import { isEqualData } from './isEqualData.js';
import { inheritPublishedIds } from './stableIds.js';

function diffRecords(records, publishedRecords, idField) {
  const publishedById = new Map(publishedRecords.map((record) => [record[idField], record]));
  const ids = new Set(records.map((record) => record[idField]));
  const getPublished = (record) => publishedById.get(record[idField]);
  return {
    added: records.filter((record) => !getPublished(record)),
    updated: records.filter((record) => getPublished(record) && !isEqualData(record, getPublished(record))),
    removed: publishedRecords.filter((record) => !ids.has(record[idField])),
  };
}

const hasChanges = (diff) => Object.values(diff).some((records) => records.length > 0);

/**
 * Compares a definition with the `published` project document (null if there is none), species and stations.
 * In the result, `species` and `stations` are `{added, updated, removed}` and `fields` lists
 * `{name, previousValue, value}` for each changed protocol field.
 */
export function createPublishPlan(definition, published) {
  const { project } = definition;
  const { document } = published;
  const templates = inheritPublishedIds(definition, {
    routes: document?.routes ?? [],
    stations: published.stations,
  });
  const species = diffRecords(definition.species, published.species, 'code');
  const stations = diffRecords(templates.stations, published.stations, 'id');
  const routeChanges = diffRecords(templates.routes, document?.routes ?? [], 'id');
  const fields = PROJECT_FIELD_NAMES.filter(
    (name) => document && name !== 'protocolVersion' && !isEqualData(project[name], document[name]),
  ).map((name) => ({ name, previousValue: document[name], value: project[name] }));

  const previousVersion = document?.protocolVersion ?? 0;
  const wasInterrupted = document?.publishing === true;
  const changed =
    project.protocolVersion > previousVersion ||
    wasInterrupted ||
    fields.length > 0 ||
    !isEqualData(templates.routes, document.routes) ||
    [species, stations].some(hasChanges);
  return {
    changed,
    protocolVersion: changed ? Math.max(previousVersion + 1, project.protocolVersion) : previousVersion,
    previousVersion,
    wasInterrupted,
    fields,
    species,
    stations,
    routeChanges,
    routes: templates.routes,
  };
}
