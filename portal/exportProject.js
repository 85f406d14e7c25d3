import { validateChecklist } from './checklistValidation.js';
import { createCsvWriter } from './export/csvExport.js';
import { createDarwinCoreWriter } from './export/darwinCoreExport.js';
import { createGeoJsonWriter } from './export/geoJsonExport.js';
import { writeStagedOutput } from './export/stagedOutput.js';
import { PortalError } from './PortalError.js';
import { createSurveyQuery, readProject, readSurveys } from './surveyQueries.js';

/** A writer is `{writeChecklist(checklist), finishFiles()}`; the latter returns the files to rename. */
const EXPORT_FORMATS = {
  csv: { createWriter: createCsvWriter, isDirectory: true },
  geojson: { createWriter: createGeoJsonWriter, isDirectory: false },
  dwca: { createWriter: createDarwinCoreWriter, isDirectory: false },
};

export const EXPORT_FORMAT_NAMES = Object.keys(EXPORT_FORMATS);

const SUMMED_COUNTS = ['stopCount', 'skippedStopCount', 'observationCount', 'individualCount'];

/**
 * Writes the surveys with `from <= date <= to` to `outputPath`: a directory for csv, a file otherwise. Returns
 * `surveyCount`, the SUMMED_COUNTS of the exported records, and `problems`: `{path, message}` for each invalid
 * record. `onProgress` receives `{completedCount, totalCount}` in surveys. `publisher` and `license` are for dwca.
 */
export async function exportProject(
  firestore,
  { projectId, format, outputPath, from, to, publisher, license, onProgress },
) {
  if (!EXPORT_FORMAT_NAMES.includes(format)) {
    throw new PortalError(`--format must be one of ${EXPORT_FORMAT_NAMES.join(', ')}, not "${format}".`);
  }
  const { createWriter, isDirectory } = EXPORT_FORMATS[format];
  const query = createSurveyQuery(firestore, { projectId, from, to });
  const project = await readProject(firestore, projectId);
  const initialCount = onProgress ? (await query.count().get()).data().count : 0;

  const result = {
    surveyCount: 0,
    ...Object.fromEntries(SUMMED_COUNTS.map((name) => [name, 0])),
    problems: [],
  };
  await writeStagedOutput({ outputPath, isDirectory }, async (getStagingPath) => {
    const writer = createWriter({ outputPath, getStagingPath, project, publisher, license });
    let completedCount = 0;
    for await (const { surveyDocument, stopDocuments } of readSurveys(query)) {
      const { checklist, problems } = validateChecklist(surveyDocument, stopDocuments);
      for (const problem of problems) result.problems.push(problem);
      if (checklist) {
        writer.writeChecklist(checklist);
        result.surveyCount += 1;
        for (const name of SUMMED_COUNTS) result[name] += checklist.survey.summary[name];
      }
      completedCount += 1;
      onProgress?.({ completedCount, totalCount: Math.max(initialCount, completedCount) });
    }
    return writer.finishFiles();
  });
  return result;
}
