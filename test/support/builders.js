// Valid records for tests, built through the same model functions as the app uses.
import { getDestination } from '../../models/geodesy.js';
import { FORMAT_VERSION } from '../../models/limits.js';
import { addObservation, updateObservation } from '../../models/observations.js';
import { formatInstant } from '../../models/primitiveSchemas.js';
import { projectSchema, speciesSchema } from '../../models/projectSchema.js';
import { createStop, endStop, skipStop, startStop } from '../../models/stopLifecycle.js';
import { createUploadPayload } from '../../models/surveyDocuments.js';
import { localSurveySchema } from '../../models/surveySchema.js';

export const START_TIME = Date.parse('2027-06-01T10:00:00Z');
export const ORIGIN = { lat: 45.5, lng: -76.25 };

export const SPECIES_LIST = [
  ['BADO', 'Barred Owl', 'Strix varia'],
  ['BCCH', 'Black-capped Chickadee', 'Poecile atricapillus'],
  ['AMRO', 'American Robin', 'Turdus migratorius'],
  ['SOSP', 'Song Sparrow', 'Melospiza melodia'],
].map(([code, commonName, scientificName], index) =>
  speciesSchema.parse({ code, commonName, scientificName, sortOrder: index + 1 }),
);

export const getSpecies = (code) => SPECIES_LIST.find((species) => species.code === code);

export const buildProtocol = (overrides) =>
  projectSchema.parse({
    id: 'test-project',
    name: 'Test project',
    surveyType: 'point_count',
    region: 'Ontario',
    seasonStart: '2027-05-15',
    seasonEnd: '2027-07-15',
    countMinutes: 5,
    radiusMeters: 100,
    distanceBands: [50, 100],
    multiStop: true,
    maxStops: 200,
    weatherFields: ['temperature', 'wind'],
    ...overrides,
  });

export const buildStation = (order, overrides) => ({
  id: `station-${order}`,
  projectId: 'test-project',
  routeId: 'route-1',
  name: `Station ${order}`,
  order,
  ...getDestination(ORIGIN, (order - 1) * 800, 90),
  active: true,
  ...overrides,
});

export function buildSurvey({ protocol = buildProtocol(), ...overrides } = {}) {
  return localSurveySchema.parse({
    formatVersion: FORMAT_VERSION,
    id: 'survey-1',
    userId: 'user-1',
    projectId: protocol.id,
    date: '2027-06-01',
    startTime: '06:00',
    timeZone: 'America/Toronto',
    observers: 1,
    protocol,
    status: 'in_progress',
    createdAt: formatInstant(START_TIME),
    updatedAt: formatInstant(START_TIME),
    ...overrides,
  });
}

/**
 * Builds an ended stop; stops start ten minutes apart. Each entry of `observations` is
 * `{speciesCode, atSeconds?, distanceM?, ...other observation fields}`.
 */
export function buildStop(
  survey,
  order,
  { observations = [], durationSeconds = 300, skipReason, station } = {},
) {
  const startedAt = Date.parse(survey.createdAt) + (order - 1) * 600000;
  let stop = createStop({
    id: `${survey.id}-stop-${order}`,
    survey,
    order,
    station: buildStation(order, station),
  });
  if (skipReason !== undefined) return skipStop(stop, skipReason, startedAt);
  stop = startStop(stop, startedAt);
  for (const [index, { speciesCode, atSeconds = 0, distanceM, ...changes }] of observations.entries()) {
    const id = `${stop.id}-observation-${index + 1}`;
    const now = startedAt + atSeconds * 1000;
    stop = addObservation(stop, survey.protocol, {
      id,
      species: getSpecies(speciesCode),
      detection: 'heard',
      now,
    });
    const position = distanceM === undefined ? undefined : getDestination(stop, distanceM, 45);
    stop = updateObservation(stop, survey.protocol, id, { ...changes, position });
  }
  return endStop(stop, startedAt + durationSeconds * 1000);
}

/** Builds the `{survey, stops}` documents that the app uploads. `stops` lists `buildStop` options. */
export function buildUploadPayload({
  stops = [{ observations: [{ speciesCode: 'AMRO' }] }],
  ...overrides
} = {}) {
  const survey = buildSurvey({ submissionId: 'submission-1', allSpeciesReported: true, ...overrides });
  return createUploadPayload(
    survey,
    stops.map((options, index) => buildStop(survey, index + 1, options)),
  );
}
