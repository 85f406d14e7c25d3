import { constants } from 'node:os';
import { Command, Option } from 'commander';
import { runCorrect } from './commands/correct.js';
import { runExport } from './commands/export.js';
import { runPublish } from './commands/publish.js';
import { runValidate } from './commands/validate.js';
import { EXPORT_FORMAT_NAMES } from './exportProject.js';
import { PortalError } from './PortalError.js';

const DIRECTORY_DESCRIPTION = 'holds project.json, species.csv and optionally stations.csv, .gpx or .kml';

const program = new Command('portal').description(
  'Publish Pipitpoint projects, and correct and export their surveys.',
);

const addFirestoreCommand = (name) =>
  program
    .command(name)
    .option('--firebase-project <id>', 'use this Firebase project instead of the emulator');

const addSurveyCommand = (name) =>
  addFirestoreCommand(name)
    .argument('<projectId>', 'the id in project.json')
    .option('--from <date>', 'only surveys on or after this date (YYYY-MM-DD)')
    .option('--to <date>', 'only surveys on or before this date (YYYY-MM-DD)');

program
  .command('validate')
  .description('check a project directory; needs no server')
  .argument('<directory>', DIRECTORY_DESCRIPTION)
  .option('--json', 'print {project, species, stations} as JSON')
  .action(runValidate);

addFirestoreCommand('publish')
  .description('publish a project directory as a new protocol version, if anything changed')
  .argument('<directory>', DIRECTORY_DESCRIPTION)
  .option('--dry-run', 'show the changes and write nothing')
  .action(runPublish);

addSurveyCommand('export')
  .description("export a project's surveys")
  .addOption(new Option('--format <format>', 'output format').choices(EXPORT_FORMAT_NAMES).default('csv'))
  .requiredOption('--output <path>', 'a directory for csv, a file for geojson and dwca')
  .option('--publisher <name>', 'dwca: the publishing organization (default: the project name)')
  .option('--license <text>', 'dwca: the rights statement')
  .action(runExport);

addSurveyCommand('correct')
  .description('correct or retract submitted observations')
  .argument('<file>', 'a CSV file with the columns observationId, field, newValue and reason')
  .option('--dry-run', 'show the changes and write nothing')
  .action(runCorrect);

// The default signal handlers skip `exit` listeners, which remove the files of an unfinished export.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.once(signal, () => process.exit(128 + constants.signals[signal]));
}

try {
  await program.parseAsync();
} catch (error) {
  // File system errors have `syscall` and Firestore errors have a numeric `code`; their messages name the cause.
  const isExpected = error instanceof PortalError || error.syscall || Number.isInteger(error.code);
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
}
