import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { FIREBASE_PROJECT_ID } from './addresses.js';
import { PrerequisiteError } from './prerequisites.js';

const START_TIMEOUT_MS = 300000;

/** The CLI resolves paths against the configuration file, so the copy is written beside firebase.json. */
function writeConfiguration(ports) {
  const configuration = JSON.parse(readFileSync('firebase.json', 'utf8'));
  for (const [name, emulator] of Object.entries(configuration.emulators)) {
    if (emulator.port) emulator.port = ports[name];
  }
  configuration.emulators.firestore.websocketPort = ports.firestoreWebsocket;
  const configurationPath = `firebase.${ports.hub}.local.json`;
  writeFileSync(configurationPath, JSON.stringify(configuration));
  return configurationPath;
}

/** Starts the Auth, Firestore and Functions emulators. With `dataDirectory`, their data survives a restart. */
export async function startEmulators({ ports, environment, dataDirectory, addCleanup }) {
  const configurationPath = writeConfiguration(ports);
  // The CLI locates its hub through a file in TMPDIR; concurrent instances must not share it.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'pipitpoint-'));
  const logPath = `.cache/emulators-${ports.hub}.log`;
  mkdirSync(dataDirectory ?? '.cache', { recursive: true });
  const logDescriptor = openSync(logPath, 'w');

  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--non-interactive',
      '--project',
      FIREBASE_PROJECT_ID,
      '--config',
      configurationPath,
      ...(dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : []),
    ],
    {
      // Detached, so that Ctrl-C reaches the CLI once: a second SIGINT aborts its export.
      detached: true,
      stdio: ['ignore', logDescriptor, logDescriptor],
      env: {
        ...process.env,
        ...environment,
        TMPDIR: temporaryDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        NO_UPDATE_NOTIFIER: '1',
      },
    },
  );
  const exit = once(child, 'exit');
  addCleanup(async () => {
    child.kill('SIGINT');
    await exit;
    rmSync(configurationPath, { force: true });
    rmSync(temporaryDirectory, { recursive: true, force: true });
  });

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!readFileSync(logPath, 'utf8').includes('All emulators ready')) {
    if (child.exitCode !== null || Date.now() > deadline) {
      throw new PrerequisiteError(`The Firebase emulators did not start. See ${logPath}.`);
    }
    await sleep(200);
  }
}
