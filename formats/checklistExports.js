import { STANDALONE_OBSERVATION_TABLE } from './checklistTables.js';
import { serializeRecords, serializeRows } from './csvWriter.js';
import { serializeEbird } from './ebird.js';
import { serializeGeoJson } from './geoJson.js';

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

function serializeObservationsCsv(checklists) {
  const { columnNames, createRecord } = STANDALONE_OBSERVATION_TABLE;
  const records = checklists.flatMap(({ survey, stops }) =>
    stops.flatMap((stop) =>
      stop.observations.length === 0
        ? [createRecord({ survey, stop })]
        : stop.observations.map((observation) => createRecord({ survey, stop, observation })),
    ),
  );
  const names = new Set(columnNames);
  for (const record of records) Object.keys(record).forEach((name) => names.add(name));
  return BYTE_ORDER_MARK + serializeRows([[...names]]) + serializeRecords(records, [...names]);
}

/** `serialize` takes an array of `createChecklist` results, of any status, and returns the file's text. */
export const CHECKLIST_EXPORT_FORMATS = {
  csv: { extension: 'csv', mimeType: 'text/csv', serialize: serializeObservationsCsv },
  geojson: { extension: 'geojson', mimeType: 'application/geo+json', serialize: serializeGeoJson },
  ebird: { extension: 'csv', mimeType: 'text/csv', serialize: serializeEbird },
};
