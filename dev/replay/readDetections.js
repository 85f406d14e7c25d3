import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { getHeaderKey, readCsvTable } from '../../formats/csvReader.js';
import { parseTextFile } from '../../formats/textFile.js';
import { createNumberInputSchema, dateInputSchema } from '../../models/formSchemas.js';
import { defaultToNull, nameSchema } from '../../models/primitiveSchemas.js';
import { observationSchema } from '../../models/surveySchema.js';
import { PrerequisiteError } from '../environment/prerequisites.js';

const REQUIRED_FIELDS = ['date', 'route', 'station', 'stopOrder', 'speciesCode'];

const rowSchema = z.object({
  date: dateInputSchema,
  route: defaultToNull(nameSchema),
  station: nameSchema,
  stopOrder: createNumberInputSchema(z.int().min(0)),
  speciesCode: defaultToNull(observationSchema.shape.speciesCode),
  count: defaultToNull(createNumberInputSchema(observationSchema.shape.count)),
  detection: defaultToNull(z.string().toLowerCase().pipe(observationSchema.shape.detection)),
  distanceM: defaultToNull(createNumberInputSchema(z.number().min(0))),
  minuteOfCount: defaultToNull(createNumberInputSchema(observationSchema.shape.minuteOfCount)),
});

const COLUMNS = Object.fromEntries(
  Object.keys(rowSchema.shape).map((field) => [
    field,
    { headers: [getHeaderKey(field)], required: REQUIRED_FIELDS.includes(field) },
  ]),
);

const createFileError = (filePath, { row, message }) =>
  new PrerequisiteError(`${filePath}${row ? `, row ${row}` : ''}: ${message}`);

function parseRow(filePath, { row, values }) {
  const result = rowSchema.safeParse(Object.fromEntries(Object.entries(values).filter(([, text]) => text)));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const [field] = issue.path;
  throw createFileError(filePath, { row, message: `invalid ${field} "${values[field]}". ${issue.message}` });
}

function groupSurveys(rows) {
  const surveysByKey = new Map();
  for (const { date, route, station, stopOrder, ...detection } of rows) {
    const surveyKey = JSON.stringify([date, route]).toLowerCase();
    if (!surveysByKey.has(surveyKey)) {
      surveysByKey.set(surveyKey, { date, routeName: route, stopsByKey: new Map() });
    }
    const { stopsByKey } = surveysByKey.get(surveyKey);
    const stopKey = JSON.stringify([station, stopOrder]).toLowerCase();
    if (!stopsByKey.has(stopKey)) {
      stopsByKey.set(stopKey, { stopOrder, stationName: station, detections: [] });
    }
    if (detection.speciesCode !== null) stopsByKey.get(stopKey).detections.push(detection);
  }
  return [...surveysByKey.values()].map(({ stopsByKey, ...survey }) => ({
    ...survey,
    stops: [...stopsByKey.values()]
      .sort((first, second) => first.stopOrder - second.stopOrder)
      .map(({ stationName, detections }) => ({ stationName, detections })),
  }));
}

/**
 * Reads detections.csv of `directory`. Returns one survey per date and route, in file order:
 * `{date, routeName, stops: [{stationName, detections: [{speciesCode, count, detection, distanceM, minuteOfCount}]}]}`.
 * An empty cell is null, and a row without `speciesCode` is a stop with nothing detected. Throws at the first
 * invalid row.
 */
export async function readDetections(directory) {
  const filePath = path.join(directory, 'detections.csv');
  const { records, problems } = parseTextFile(await readFile(filePath), (text) =>
    readCsvTable(text, { columns: COLUMNS, maxRecords: Infinity }),
  );
  if (problems.length > 0) throw createFileError(filePath, problems[0]);
  return groupSurveys(records.map((record) => parseRow(filePath, record)));
}
