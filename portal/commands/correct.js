import { readFile } from 'node:fs/promises';
import { RETRACT } from '../../formats/correctionFile.js';
import { formatQuantity } from '../../models/labels.js';
import { correctProject } from '../correctProject.js';
import { openTarget } from './openTarget.js';
import { reportFileProblems } from './output.js';

const formatChange = ({ field, previousValue, newValue }) =>
  field === RETRACT ? 'retract' : `${field} ${JSON.stringify(previousValue)} -> ${JSON.stringify(newValue)}`;

export async function runCorrect(projectId, file, options) {
  const bytes = await readFile(file);
  const firestore = await openTarget(options);
  const { changes, unchangedCount, problems } = await correctProject(firestore, {
    ...options,
    projectId,
    bytes,
  });
  if (problems.length > 0) {
    reportFileProblems(problems.map((problem) => ({ file, ...problem })));
    return;
  }
  for (const change of changes) {
    console.log(`Row ${change.row}, ${change.observationId}: ${formatChange(change)}`);
  }
  if (unchangedCount > 0) {
    console.log(`${formatQuantity(unchangedCount, 'row')} already applied or without effect.`);
  }
  const total = formatQuantity(changes.length, 'correction');
  console.log(options.dryRun ? `Dry run: ${total} to apply; nothing was written.` : `Applied ${total}.`);
}
