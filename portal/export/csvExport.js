import { appendFileSync, createReadStream, createWriteStream, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { OBSERVATION_TABLE, STOP_TABLE, SURVEY_TABLE } from '../../formats/checklistTables.js';
import { serializeRecords, serializeRows } from '../../formats/csvWriter.js';

/** readline also splits at U+2028 and U+2029, which JSON.stringify leaves unescaped. */
const serializeJsonLine = (record) =>
  `${JSON.stringify(record).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;

/** Spools records to disk, because the field columns are known only after the last protocol version is read. */
function createSpooledTable(table, csvPath) {
  const spoolPath = `${csvPath}.spool`;
  const columnNames = new Set(table.columnNames);
  writeFileSync(spoolPath, '');
  return {
    appendRows(contexts) {
      const records = contexts.map(table.createRecord);
      for (const record of records) Object.keys(record).forEach((name) => columnNames.add(name));
      appendFileSync(spoolPath, records.map(serializeJsonLine).join(''));
    },
    writeCsv: () =>
      pipeline(async function* () {
        const names = [...columnNames];
        yield serializeRows([names]);
        for await (const line of createInterface({ input: createReadStream(spoolPath) })) {
          yield serializeRecords([JSON.parse(line)], names);
        }
      }, createWriteStream(csvPath)),
  };
}

export function createCsvWriter({ outputPath, getStagingPath }) {
  const fileNames = ['surveys.csv', 'stops.csv', 'observations.csv'];
  const [surveysPath, stopsPath, observationsPath] = fileNames.map(getStagingPath);
  const surveyTable = createSpooledTable(SURVEY_TABLE, surveysPath);
  const stopTable = createSpooledTable(STOP_TABLE, stopsPath);
  writeFileSync(observationsPath, serializeRows([OBSERVATION_TABLE.columnNames]));
  return {
    writeChecklist({ survey, stops }) {
      surveyTable.appendRows([{ survey, stops }]);
      stopTable.appendRows(stops.map((stop) => ({ survey, stop })));
      const records = stops.flatMap((stop) =>
        stop.observations.map((observation) => OBSERVATION_TABLE.createRecord({ survey, stop, observation })),
      );
      appendFileSync(observationsPath, serializeRecords(records, OBSERVATION_TABLE.columnNames));
    },
    async finishFiles() {
      await surveyTable.writeCsv();
      await stopTable.writeCsv();
      return fileNames.map((fileName) => [getStagingPath(fileName), path.join(outputPath, fileName)]);
    },
  };
}
