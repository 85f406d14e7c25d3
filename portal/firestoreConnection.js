import { once } from 'node:events';
import { createConnection } from 'node:net';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { PortalError } from './PortalError.js';

const DEFAULT_EMULATOR_HOST = '127.0.0.1:8080';
const DEFAULT_EMULATOR_PROJECT_ID = 'demo-pipitpoint';
const CONNECTION_TIMEOUT_MS = 3000;

/** Firebase reserves the prefix for projects that exist only in the emulators. */
const isDemoProject = (projectId) => Boolean(projectId?.startsWith('demo-'));

/** Returns `{projectId, emulatorHost}`. Only an explicit `firebaseProjectId` selects a real project. */
export function resolveTarget({ firebaseProjectId } = {}, environment = process.env) {
  const { FIRESTORE_EMULATOR_HOST, GCLOUD_PROJECT } = environment;
  if (firebaseProjectId && !isDemoProject(firebaseProjectId)) {
    if (FIRESTORE_EMULATOR_HOST) {
      throw new PortalError(
        `Unset FIRESTORE_EMULATOR_HOST to use the Firebase project "${firebaseProjectId}".`,
      );
    }
    return { projectId: firebaseProjectId, emulatorHost: null };
  }
  return {
    projectId: [firebaseProjectId, GCLOUD_PROJECT].find(isDemoProject) ?? DEFAULT_EMULATOR_PROJECT_ID,
    emulatorHost: FIRESTORE_EMULATOR_HOST || DEFAULT_EMULATOR_HOST,
  };
}

export const formatTarget = ({ projectId, emulatorHost }) =>
  emulatorHost ? `Firestore emulator at ${emulatorHost} (${projectId})` : `Firebase project ${projectId}`;

/** Fails at once if nothing listens on `emulatorHost`; firebase-admin would retry for minutes. */
export async function requireEmulator(emulatorHost) {
  let socket;
  try {
    const { hostname, port } = new URL(`http://${emulatorHost}`);
    socket = createConnection({ host: hostname.replace(/^\[|\]$/g, ''), port: Number(port) });
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECTION_TIMEOUT_MS) });
  } catch (cause) {
    throw new PortalError(
      `No Firestore emulator is listening on ${emulatorHost}. Start "npm run dev", or pass --firebase-project <id>.`,
      { cause },
    );
  } finally {
    socket?.destroy();
  }
}

/** Returns the admin Firestore of `resolveTarget(options)`. It opens no connection until the first request. */
export function connectFirestore(options) {
  const { projectId, emulatorHost } = resolveTarget(options);
  if (emulatorHost) {
    Object.assign(process.env, { FIRESTORE_EMULATOR_HOST: emulatorHost, METADATA_SERVER_DETECTION: 'none' });
  }
  const appName = `portal:${projectId}`;
  return getFirestore(getApps().find((app) => app.name === appName) ?? initializeApp({ projectId }, appName));
}
