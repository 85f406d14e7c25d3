import { setTimeout as sleep } from 'node:timers/promises';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { connectFirestore } from '../../portal/firestoreConnection.js';
import { runTool } from '../../scripts/runTool.js';
import { DEMO_ACCOUNT } from '../demoAccount.js';
import { FIREBASE_PROJECT_ID, getOrigin } from '../environment/addresses.js';
import { startBackend } from '../environment/backend.js';
import { runCommand } from '../environment/runCommand.js';
import { seedProjects } from '../environment/seedProjects.js';

async function seedDemoAccount() {
  const auth = getAuth(initializeApp({ projectId: FIREBASE_PROJECT_ID }, 'seed'));
  await auth.createUser(DEMO_ACCOUNT).catch((error) => {
    if (error.code !== 'auth/email-already-exists') throw error;
  });
}

async function announcePreview(url) {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(300);
  console.log(`\nPipitpoint is running at ${url}`);
  console.log(
    `Create an account, or sign in as ${DEMO_ACCOUNT.email} with password ${DEMO_ACCOUNT.password}. Ctrl-C stops it.\n`,
  );
}

await runCommand(async (addCleanup) => {
  console.log('Starting the Firebase emulators…');
  const ports = await startBackend({
    defaultPortOffset: 0,
    dataDirectory: '.cache/emulator-data',
    addCleanup,
  });
  await Promise.all([seedProjects(connectFirestore(), ports), seedDemoAccount()]);
  announcePreview(getOrigin(ports.preview));
  process.exitCode = await runTool(
    'expo',
    ['start', 'dev', '--web', '--localhost', '--port', String(ports.preview)],
    {
      addCleanup,
      stdio: ['ignore', 'inherit', 'inherit'],
      // `--localhost` must resolve to the same IPv4 address as the other servers.
      environment: { BROWSER: 'none', NODE_OPTIONS: '--dns-result-order=ipv4first' },
    },
  );
});
