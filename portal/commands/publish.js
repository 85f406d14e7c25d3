import { formatInteger } from '../../models/labels.js';
import { publishProject } from '../publishProject.js';
import { openTarget } from './openTarget.js';
import { readValidDefinition } from './validate.js';

const LISTED_RECORD_COUNT = 8;

function printDiff(heading, diff, labelField) {
  for (const [kind, records] of Object.entries(diff)) {
    if (records.length === 0) continue;
    const labels = records.slice(0, LISTED_RECORD_COUNT).map((record) => record[labelField]);
    if (records.length > labels.length) labels.push('…');
    console.log(`  ${heading} ${kind}: ${formatInteger(records.length)} (${labels.join(', ')})`);
  }
}

function printPlan(projectId, plan) {
  if (!plan.changed) return;
  const origin = plan.previousVersion === 0 ? 'new project' : `version ${plan.previousVersion}`;
  console.log(`${projectId}: ${origin} -> version ${plan.protocolVersion}`);
  if (plan.wasInterrupted) console.log('  An earlier publish did not finish; this one replaces it.');
  for (const { name, previousValue, value } of plan.fields) {
    console.log(`  ${name}: ${JSON.stringify(previousValue)} -> ${JSON.stringify(value)}`);
  }
  printDiff('Species', plan.species, 'code');
  printDiff('Routes', plan.routeChanges, 'name');
  printDiff('Stations', plan.stations, 'name');
}

export async function runPublish(directory, options) {
  const definition = await readValidDefinition(directory);
  if (!definition) return;
  const projectId = definition.project.id;
  const { changed, protocolVersion } = await publishProject(await openTarget(options), definition, {
    dryRun: options.dryRun,
    onPlan: (plan) => printPlan(projectId, plan),
  });
  if (!changed) console.log(`Nothing changed. ${projectId} stays at version ${protocolVersion}.`);
  else if (options.dryRun) console.log('Dry run: nothing was written.');
  else console.log(`Published ${projectId} version ${protocolVersion}.`);
}
