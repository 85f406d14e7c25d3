import { formatInteger } from '../models/labels.js';
import { observationSchema } from '../models/surveySchema.js';
import { getSeparatorHint, parseNumber, parseWholeNumber } from './cellValues.js';
import { getHeaderKey, readCsvTable } from './csvReader.js';
import { parseTextFile, quoteValue } from './textFile.js';

/** The `field` of a correction that removes the observation. */
export const RETRACT = 'retract';

const MAX_CORRECTIONS = 10000;
const MAX_REASON_LENGTH = 1000;

const TABLE = {
  columns: {
    observationId: {
      required: true,
      headers: ['observationid', 'occurrenceid', 'observation', 'recordid', 'id'],
    },
    field: { required: true, headers: ['field', 'fieldname', 'column'] },
    newValue: { required: true, headers: ['newvalue', 'correctedvalue', 'value'] },
    reason: { required: true, headers: ['reason'] },
    stopId: { headers: ['stopid'] },
  },
  maxRecords: MAX_CORRECTIONS,
  limitMessage: `A file can hold up to ${formatInteger(MAX_CORRECTIONS)} corrections.`,
};

const allowEmpty = (parseText) => (text) => (text === '' || text === 'NA' ? null : parseText(text));
const convertToLowerCase = (text) => text.toLowerCase();

const VALUE_PARSERS = {
  speciesCode: String,
  count: parseWholeNumber,
  detection: convertToLowerCase,
  distanceBand: allowEmpty(parseWholeNumber),
  lat: allowEmpty(parseNumber),
  lng: allowEmpty(parseNumber),
  minuteOfCount: parseWholeNumber,
  phaseId: allowEmpty(String),
  repeatPhaseIds: (text) => text.split(/ ?\| ?/).filter(Boolean),
  breedingCode: allowEmpty(String),
  sex: allowEmpty(convertToLowerCase),
  age: allowEmpty(convertToLowerCase),
  comment: String,
};

const FIELD_NAMES = [...Object.keys(VALUE_PARSERS), RETRACT];

const FIELDS_BY_KEY = new Map([
  ...FIELD_NAMES.map((name) => [name.toLowerCase(), name]),
  ...Object.entries({ species: 'speciesCode', latitude: 'lat', longitude: 'lng', retracted: RETRACT }),
]);

/** Returns `{field, value}` or `{message}`. */
function parseChange({ field: fieldText, newValue }) {
  const field = FIELDS_BY_KEY.get(getHeaderKey(fieldText));
  if (!field) {
    return {
      message: `The field ${quoteValue(fieldText)} cannot be corrected. Use one of: ${FIELD_NAMES.join(', ')}.`,
    };
  }
  if (field === RETRACT) {
    if (/^(|NA|true|yes|1)$/i.test(newValue)) return { field, value: null };
    return { message: `newValue must be empty to retract a record, not ${quoteValue(newValue)}.` };
  }
  const { data, error } = observationSchema.shape[field].safeParse(VALUE_PARSERS[field](newValue));
  return error
    ? { message: `${field} ${quoteValue(newValue)}: ${error.issues[0].message}${getSeparatorHint(newValue)}` }
    : { field, value: data };
}

const isConflict = (left, right) =>
  (!left.stopId || !right.stopId || left.stopId === right.stopId) &&
  (left.field === right.field || left.field === RETRACT || right.field === RETRACT);

/**
 * Parses a corrections CSV into `{corrections, problems}`. `corrections` has the valid rows, as
 * `{row, observationId, stopId, field, value, reason}`; `stopId` is null unless the file gives it.
 */
export function parseCorrectionFile(bytes) {
  const { records, problems } = parseTextFile(bytes, (text) => readCsvTable(text, TABLE));
  const corrections = [];
  const correctionsById = new Map();
  for (const { row, values } of records) {
    const { observationId, reason } = values;
    const { field, value, message } = parseChange(values);
    const correction = { row, observationId, stopId: values.stopId || null, field, value, reason };
    const earlierCorrections = correctionsById.get(observationId) ?? [];
    const conflict = field && earlierCorrections.find((earlier) => isConflict(earlier, correction));
    const messages = [
      observationId === '' && 'observationId is empty.',
      message,
      reason === '' && 'reason is empty. Every correction needs one.',
      reason.length > MAX_REASON_LENGTH && `reason is longer than ${MAX_REASON_LENGTH} characters.`,
      conflict && `This row conflicts with row ${conflict.row} (${conflict.field}) for the same observation.`,
    ].filter(Boolean);
    problems.push(...messages.map((text) => ({ row, message: text })));
    if (messages.length > 0) continue;
    corrections.push(correction);
    correctionsById.set(observationId, [...earlierCorrections, correction]);
  }
  if (records.length === 0 && problems.length === 0) {
    problems.push({ row: null, message: 'This file has a header row but no corrections.' });
  }
  return { corrections, problems: problems.sort((left, right) => left.row - right.row) };
}
