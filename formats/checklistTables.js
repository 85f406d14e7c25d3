// The tables of the CSV and GeoJSON exports. A table is `{columnNames, createRecord(context)}`; a record may have
// further keys for the weather and stop fields of its own protocol version.
import { getBandBounds } from '../models/distanceBands.js';
import { getFieldDefinition } from '../models/fieldDefinitions.js';
import { countIndividuals, getObservedSpecies, getSurveyDurationMinutes } from '../models/surveyTotals.js';
import { createFieldColumns, createRecord } from './columns.js';

const copySurveyFields = (...names) => createFieldColumns(({ survey }) => survey, names);
const copyProtocolFields = (...names) => createFieldColumns(({ survey }) => survey.protocol, names);
const copyStopFields = (...names) => createFieldColumns(({ stop }) => stop, names);
const copyObservationFields = (...names) => createFieldColumns(({ observation }) => observation, names);

/** The portal sets `invalidObservationCount`; a stop with omitted records is no evidence of absence. */
export function getStopStatus(stop) {
  if (stop.skipped) return 'skipped';
  if (stop.endedAt === null) return 'in_progress';
  if (stop.invalidObservationCount > 0) return 'invalid_records';
  return stop.observations.length > 0 ? 'detections' : 'nothing_detected';
}

const getObservationBounds = ({ survey, observation: { distanceBand } }) =>
  distanceBand === null ? {} : getBandBounds(survey.protocol.distanceBands, distanceBand);

const SURVEY_COLUMNS = {
  ...copySurveyFields('id', 'userId', 'projectId'),
  projectName: ({ survey }) => survey.protocol.name,
  ...copySurveyFields('routeId', 'routeName', 'date', 'startTime', 'timeZone', 'observers'),
  ...copyProtocolFields('surveyType', 'protocolVersion', 'countMinutes', 'radiusMeters', 'targetSpeciesOnly'),
  distanceBands: ({ survey }) => survey.protocol.distanceBands.join('|'),
  phases: ({ survey }) =>
    survey.protocol.phases.map((phase) => `${phase.id}:${phase.durationSeconds}`).join('|'),
  ...copySurveyFields('effortType', 'travelDistanceM', 'allSpeciesReported', 'completeChecklist'),
  durationMinutes: ({ survey, stops }) => getSurveyDurationMinutes(stops, survey.protocol),
  ...createFieldColumns(
    ({ survey }) => survey.summary,
    ['stopCount', 'skippedStopCount', 'observationCount', 'individualCount', 'speciesCount'],
  ),
  ...copySurveyFields('comment', 'status', 'externalStatus', 'updatedAt', 'correctedAt'),
};

const STOP_COLUMNS = {
  ...copyStopFields('id', 'surveyId'),
  ...copySurveyFields('date', 'routeName'),
  ...copyStopFields('stationId', 'stationName', 'order'),
  stopStatus: ({ stop }) => getStopStatus(stop),
  ...copyStopFields('skipped', 'skipReason', 'localDate', 'localTime', 'startedAt', 'endedAt'),
  ...copyStopFields('elapsedSeconds', 'effortSeconds'),
  ...copyProtocolFields('countMinutes', 'radiusMeters'),
  ...copyStopFields('lat', 'lng', 'accuracyM', 'positionSource'),
  observationCount: ({ stop }) => (stop.skipped ? null : stop.observations.length),
  individualCount: ({ stop }) => (stop.skipped ? null : countIndividuals(stop.observations)),
};

/** The stop and survey values that each observation row repeats. */
const OBSERVATION_CONTEXT_COLUMNS = {
  stopId: STOP_COLUMNS.id,
  surveyId: SURVEY_COLUMNS.id,
  ...copySurveyFields('date', 'routeName'),
  ...copyStopFields('stationId', 'stationName'),
  stopOrder: STOP_COLUMNS.order,
  ...copyStopFields('effortSeconds'),
  ...copyProtocolFields('countMinutes'),
};

const DETECTION_COLUMNS = {
  ...copyObservationFields('speciesCode'),
  ...createFieldColumns(
    ({ stop, observation }) => getObservedSpecies(stop, observation),
    ['commonName', 'scientificName'],
  ),
  ...copyObservationFields('count', 'detection', 'distanceBand'),
  bandLowerM: (context) => getObservationBounds(context).lowerM,
  bandUpperM: (context) => getObservationBounds(context).upperM,
  ...copyObservationFields('manualBand', 'distanceM', 'lat', 'lng', 'minuteOfCount', 'late', 'phaseId'),
  repeatPhaseIds: ({ observation }) => observation.repeatPhaseIds.join('|'),
  ...copyObservationFields('breedingCode', 'sex', 'age', 'comment', 'createdAt'),
};

/** Field values are stored as text. A canonical number becomes a number, so "-4" is not escaped; "007" stays. */
const parseFieldValue = (text) =>
  Number.isFinite(Number(text)) && String(Number(text)) === text ? Number(text) : text;

function createFieldValues(prefix, protocol, fieldIds, values) {
  const record = {};
  const valuesById = new Map(Object.entries(values));
  for (const id of new Set([...fieldIds, ...valuesById.keys()])) {
    record[`${prefix}_${id}`] = valuesById.has(id) ? parseFieldValue(valuesById.get(id)) : null;
    const { unit } = getFieldDefinition(protocol, id);
    if (unit) record[`${prefix}Unit_${id}`] = unit;
  }
  return record;
}

const getWeatherValues = ({ survey: { protocol, weather, endWeather } }) => ({
  ...createFieldValues('weather', protocol, protocol.weatherFields, weather),
  ...createFieldValues('endWeather', protocol, protocol.weatherFields, endWeather),
});

const getStopFieldValues = ({ survey: { protocol }, stop }) =>
  createFieldValues('stop', protocol, protocol.stopFields, stop.stopFieldValues);

const createTable = (columns, getFieldValues) => ({
  columnNames: Object.keys(columns),
  createRecord: (context) => Object.assign(createRecord(columns, context), getFieldValues?.(context)),
});

export const SURVEY_TABLE = createTable(SURVEY_COLUMNS, getWeatherValues);
export const STOP_TABLE = createTable(STOP_COLUMNS, getStopFieldValues);
export const OBSERVATION_TABLE = createTable({
  ...copyObservationFields('id'),
  ...OBSERVATION_CONTEXT_COLUMNS,
  ...DETECTION_COLUMNS,
});

const pickColumns = (columns, ...names) => Object.fromEntries(names.map((name) => [name, columns[name]]));

/** What a file without a surveys table needs to say about the survey of a stop. */
const SURVEY_CONTEXT_COLUMNS = {
  ...pickColumns(SURVEY_COLUMNS, 'projectId', 'projectName', 'protocolVersion', 'startTime', 'timeZone'),
  ...pickColumns(SURVEY_COLUMNS, 'observers', 'effortType', 'travelDistanceM', 'completeChecklist', 'userId'),
  surveyStatus: SURVEY_COLUMNS.status,
  surveyComment: SURVEY_COLUMNS.comment,
};

const fieldValuesByStop = new WeakMap();

/** Every observation row of a stop repeats these values, so they are computed once per stop. */
function getAllFieldValues(context) {
  if (!fieldValuesByStop.has(context.stop)) {
    fieldValuesByStop.set(context.stop, { ...getWeatherValues(context), ...getStopFieldValues(context) });
  }
  return fieldValuesByStop.get(context.stop);
}

export const STANDALONE_STOP_TABLE = createTable(
  { ...STOP_COLUMNS, ...SURVEY_CONTEXT_COLUMNS },
  getAllFieldValues,
);

/** Makes `columns` empty in a row without an observation. */
const allowMissingObservation = (columns) =>
  Object.fromEntries(
    Object.entries(columns).map(([name, getValue]) => [
      name,
      (context) => context.observation && getValue(context),
    ]),
  );

/** One row per observation, or a single row, without `observation` in its context, for a stop that has none. */
export const STANDALONE_OBSERVATION_TABLE = createTable(
  {
    ...pickColumns(OBSERVATION_CONTEXT_COLUMNS, 'date', 'routeName', 'stationName', 'stopOrder'),
    ...pickColumns(STOP_COLUMNS, 'stopStatus', 'localDate', 'localTime', 'effortSeconds', 'countMinutes'),
    ...allowMissingObservation(DETECTION_COLUMNS),
    count: ({ stop, observation }) => (getStopStatus(stop) === 'nothing_detected' ? 0 : observation?.count),
    stopLat: STOP_COLUMNS.lat,
    stopLng: STOP_COLUMNS.lng,
    ...pickColumns(STOP_COLUMNS, 'accuracyM', 'positionSource', 'skipped', 'skipReason', 'radiusMeters'),
    ...pickColumns(STOP_COLUMNS, 'startedAt', 'endedAt', 'elapsedSeconds'),
    ...SURVEY_CONTEXT_COLUMNS,
    ...pickColumns(OBSERVATION_CONTEXT_COLUMNS, 'surveyId', 'stationId', 'stopId'),
    id: ({ observation }) => observation?.id,
  },
  getAllFieldValues,
);
