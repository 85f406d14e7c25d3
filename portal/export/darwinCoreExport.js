import { appendFileSync, createReadStream, writeFileSync } from 'node:fs';
import { Zip, ZipDeflate } from 'fflate';
import { serializeRawRows } from '../../formats/csvWriter.js';
import {
  EML_FILE_NAME,
  extendCoverage,
  serializeDescriptor,
  serializeEml,
} from '../../formats/darwinCore/metadata.js';
import { DARWIN_CORE_TABLES } from '../../formats/darwinCore/tables.js';
import { isCounted } from '../../models/surveyTotals.js';

/** Archive readers split records at line breaks, also inside quotation marks. */
const removeLineBreaks = (value) => (typeof value === 'string' ? value.replace(/[\r\n]+/g, ' ') : value);

async function writeZipFile(zipPath, fileNames, getSourcePath) {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    appendFileSync(zipPath, chunk);
  });
  for (const fileName of fileNames) {
    const entry = new ZipDeflate(fileName);
    zip.add(entry);
    for await (const chunk of createReadStream(getSourcePath(fileName))) entry.push(chunk);
    entry.push(new Uint8Array(), true);
  }
  zip.end();
}

export function createDarwinCoreWriter({ outputPath, getStagingPath, project, publisher, license }) {
  const appendRows = (fileName, rows) =>
    appendFileSync(getStagingPath(fileName), serializeRawRows(rows, '\n'));
  let coverage = null;
  for (const { fileName, terms } of DARWIN_CORE_TABLES) appendRows(fileName, [terms.map(({ name }) => name)]);
  return {
    writeChecklist(checklist) {
      coverage = checklist.stops.filter(isCounted).reduce(extendCoverage, coverage);
      for (const { fileName, terms, createRecords } of DARWIN_CORE_TABLES) {
        const getRow = (record) => terms.map(({ name }) => removeLineBreaks(record[name]));
        appendRows(fileName, createRecords(checklist).map(getRow));
      }
    },
    async finishFiles() {
      const exportedAt = new Date().toISOString();
      writeFileSync(getStagingPath('meta.xml'), serializeDescriptor());
      writeFileSync(
        getStagingPath(EML_FILE_NAME),
        serializeEml({ project, coverage, exportedAt, publisher, license }),
      );
      const zipPath = getStagingPath('archive');
      const fileNames = ['meta.xml', EML_FILE_NAME, ...DARWIN_CORE_TABLES.map(({ fileName }) => fileName)];
      await writeZipFile(zipPath, fileNames, getStagingPath);
      return [[zipPath, outputPath]];
    },
  };
}
