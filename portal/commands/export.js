import { formatQuantity } from '../../models/labels.js';
import { exportProject } from '../exportProject.js';
import { openTarget } from './openTarget.js';
import { createProgressReporter } from './output.js';

const INVALID_RECORDS_EXIT_CODE = 2;

export async function runExport(projectId, options) {
  const { surveyCount, stopCount, observationCount, problems } = await exportProject(
    await openTarget(options),
    {
      ...options,
      projectId,
      outputPath: options.output,
      onProgress: createProgressReporter(),
    },
  );
  const counts = [
    formatQuantity(surveyCount, 'survey'),
    formatQuantity(stopCount, 'stop'),
    formatQuantity(observationCount, 'observation'),
  ];
  console.log(`Exported ${counts.join(', ')} to ${options.output}`);
  if (problems.length === 0) return;
  for (const { path, message } of problems) console.error(`${path}: ${message}`);
  console.error(
    `${formatQuantity(problems.length, 'invalid record')} found. The export holds the valid records.`,
  );
  process.exitCode = INVALID_RECORDS_EXIT_CODE;
}
