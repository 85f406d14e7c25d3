import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { program } from 'commander';
import { exportProject } from '../../portal/exportProject.js';
import { connectFirestore } from '../../portal/firestoreConnection.js';
import { startBackend } from '../environment/backend.js';
import { runCommand } from '../environment/runCommand.js';
import { publishDirectory } from '../environment/seedProjects.js';
import { createNodeDevice } from '../node/createNodeDevice.js';
import { createCredentials, launchApp } from '../node/launchApp.js';
import { readDetections } from '../replay/readDetections.js';
import { readServerTotals } from '../replay/readServerTotals.js';
import { recordSurvey } from '../replay/recordSurvey.js';

const REPLAY_PORT_OFFSET = 20000;
const EXPORT_NAMES = { csv: 'csv', geojson: 'observations.geojson', dwca: 'darwin-core.zip' };

/** Records every survey offline, restarts the stores, then reconnects and uploads. Resolves with the user id. */
async function recordAndUpload(ports, projectId, sourceSurveys) {
  const device = createNodeDevice({ timeZone: 'UTC' });
  const credentials = createCredentials();
  const app = await launchApp(device, ports);
  await app.account.createAccount(credentials);
  await app.joinProject(projectId);

  device.setOnline(false);
  const stores = app.getStores();
  for (const sourceSurvey of sourceSurveys) {
    await stores.surveys.submitSurvey(
      await recordSurvey({ stores, clock: device.clock, projectId }, sourceSurvey),
    );
  }
  await app.stop();

  const restartedApp = await launchApp(device, ports);
  device.setOnline(true);
  await restartedApp.account.signIn(credentials);
  await restartedApp.getStores().surveys.uploadQueuedSurveys();
  await restartedApp.stop();
  return restartedApp.account.getState().user.id;
}

function compareTotals(totals, expectedPath) {
  const expected = JSON.parse(readFileSync(expectedPath, 'utf8'));
  const differingKeys = Object.keys(expected).filter((key) => !isDeepStrictEqual(totals[key], expected[key]));
  for (const key of differingKeys) {
    console.error(`${key}: expected ${JSON.stringify(expected[key])}, found ${JSON.stringify(totals[key])}`);
    process.exitCode = 1;
  }
  if (differingKeys.length === 0) console.log(`Firestore matches ${expectedPath}.`);
}

program
  .name('npm run replay --')
  .description("Records a directory's detections.csv through the app's stores, uploads it and reads it back.")
  .argument('<directory>', 'project directory with detections.csv')
  .option('--expected <file>', 'totals to compare with (default: expected.json in the directory, if present)')
  .option('--export <output_directory>', 'also write the three portal exports')
  .parse();

await runCommand(async (addCleanup) => {
  const [directory] = program.args;
  const { expected: expectedPath, export: outputDirectory } = program.opts();
  const sourceSurveys = await readDetections(directory);
  const ports = await startBackend({ defaultPortOffset: REPLAY_PORT_OFFSET, addCleanup });
  const firestore = connectFirestore();
  const projectId = (await publishDirectory(firestore, directory)).project.id;
  const totals = await readServerTotals(firestore, await recordAndUpload(ports, projectId, sourceSurveys));

  if (outputDirectory) {
    mkdirSync(outputDirectory, { recursive: true });
    for (const [format, name] of Object.entries(EXPORT_NAMES)) {
      const outputPath = path.join(outputDirectory, name);
      const { problems } = await exportProject(firestore, { projectId, format, outputPath });
      if (problems.length > 0) {
        throw new Error(`The ${format} export reported problems: ${JSON.stringify(problems)}`);
      }
      console.log(`Wrote ${outputPath}`);
    }
  }
  const defaultExpectedPath = path.join(directory, 'expected.json');
  if (expectedPath || existsSync(defaultExpectedPath)) {
    compareTotals(totals, expectedPath ?? defaultExpectedPath);
  }
  console.log(JSON.stringify(totals));
});
