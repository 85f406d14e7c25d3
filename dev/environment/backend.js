import { startFaultProxy } from '../servers/faultProxy.js';
import { getProviderEnvironment, writeEmulatorSecret } from '../servers/provider/functionsConfiguration.js';
import { startProvider } from '../servers/provider/index.js';
import { startTileServer } from '../servers/tileServer.js';
import { FIREBASE_PROJECT_ID, getOrigin, getPorts, HOST } from './addresses.js';
import { startEmulators } from './emulators.js';
import { requireEmulatorTools, requireFreePorts } from './prerequisites.js';

const getFunctionsEnvironment = (ports) => ({
  ...getProviderEnvironment(getOrigin(ports.provider)),
  EXTERNAL_RETURN_URLS: [
    'pipitpoint://external-link',
    `${getOrigin(ports.preview)}/external-link`,
    `http://localhost:${ports.preview}/external-link`,
  ].join(','),
});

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
  addCleanup((await startProvider({ port: ports.provider })).close);
  addCleanup((await startTileServer({ port: ports.tiles })).close);
  writeEmulatorSecret();
  await startEmulators({ ports, environment: getFunctionsEnvironment(ports), dataDirectory, addCleanup });
  return ports;
}
