import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { buildProtocol } from '../../support/builders.js';
import { PROJECT_ID, readCsv, setUpPortalContext, storeSurvey } from './fixtures.js';

const context = setUpPortalContext();

const writeTextFile = (name, text) => writeFileSync(path.join(context.directory, name), text);

function runPortal(commandLine, environment) {
  const options = {
    cwd: context.directory,
    env: { ...process.env, GCLOUD_PROJECT: context.firebaseProjectId, ...environment },
  };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [path.resolve('portal/index.js'), ...commandLine.split(' ')],
      options,
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

beforeEach(() => {
  writeTextFile('project.json', JSON.stringify(buildProtocol()));
  writeTextFile('species.csv', 'code,commonName\nAMRO,American Robin\n');
  writeTextFile('stations.csv', 'name,lat,lng\nGate,45.5,-76.25\n');
});

test('validate prints JSON, or each problem with exit code 1', async () => {
  expect(JSON.parse((await runPortal('validate . --json')).stdout)).toMatchObject({
    project: { id: PROJECT_ID },
    species: [{ code: 'AMRO' }],
    stations: [{ name: 'Gate', order: 1, lat: 45.5 }],
  });
  writeTextFile('stations.csv', 'name,lat,lng\nGate,95,-76.25\n');
  expect(await runPortal('validate . --json')).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^stations.csv, row 2: The latitude "95"/),
  });
});

test('publishes, reports an invalid record on export, and exports its correction', async () => {
  const published = await runPortal('publish .');
  expect(published.stderr).toMatch(new RegExp(`Target: Firestore emulator .*${context.firebaseProjectId}`));
  expect(published.stdout).toMatch(/Stations added: 1 \(Gate\)\nPublished test-project version 1/);

  await storeSurvey(context.firestore, {}, ({ stops }) =>
    Object.assign(stops[0].observations[0], { count: 0 }),
  );
  const exportCommand = `export ${PROJECT_ID} --format csv --output tables`;
  expect(await runPortal(exportCommand)).toMatchObject({
    exitCode: 2,
    stderr: expect.stringMatching(/\(100%\)\n.*observations\[0\]: .*count/),
  });

  writeTextFile(
    'corrections.csv',
    'observationId,field,newValue,reason\nsurvey-1-stop-1-observation-1,count,3,Typo\n',
  );
  expect((await runPortal(`correct ${PROJECT_ID} corrections.csv`)).stdout).toMatch(
    /count 0 -> 3\nApplied 1 correction/,
  );
  expect((await runPortal(exportCommand)).exitCode).toBe(0);
  expect(readCsv(context.directory, 'tables', 'observations.csv')).toMatchObject([{ count: '3' }]);
});

test('fails with one line when the emulator has stopped', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const environment = { FIRESTORE_EMULATOR_HOST: `127.0.0.1:${server.address().port}` };
  await once(server.close(), 'close');
  expect(await runPortal('publish .', environment)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^No Firestore emulator is listening.*\n$/),
  });
});
