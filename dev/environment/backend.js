import { startFaultProxy } from '../servers/faultProxy.js';
import { FIREBASE_PROJECT_ID, getPorts, HOST } from './addresses.js';
import { startEmulators } from './emulators.js';
import { requireEmulatorTools, requireFreePorts } from './prerequisites.js';

/**
 * Starts the emulators and the stand-in servers on the default ports plus PORT_OFFSET or `defaultPortOffset`,
 * and points firebase-admin in this process and its children at them. Returns the ports.
 */
export async function startBackend({ defaultPortOffset, dataDirectory, addCleanup }) {
  process.env.PORT_OFFSET ??= String(defaultPortOffset);
  const ports = getPorts(Number(process.env.PORT_OFFSET));
  requireEmulatorTools();
  await requireFreePorts(ports);
  Object.assign(process.env, {
    GCLOUD_PROJECT: FIREBASE_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });

  addCleanup((await startFaultProxy({ port: ports.faultProxy, targetPort: ports.firestore })).close);
  await startEmulators({ ports, environment: {}, dataDirectory, addCleanup });
  return ports;
}
