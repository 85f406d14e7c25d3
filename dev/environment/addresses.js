// Shared by the Node scripts and the browser preview, so it imports nothing.

export const FIREBASE_PROJECT_ID = 'demo-pipitpoint';
export const HOST = '127.0.0.1';

/** The emulator entries equal those of firebase.json. */
const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  preview: 8081,
  faultProxy: 8085,
  provider: 8086,
  tiles: 8087,
};

/** Each command adds its own `portOffset`, so tests can run while `npm run dev` is running. */
export const getPorts = (portOffset) =>
  Object.fromEntries(Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + portOffset]));

export const getOrigin = (port) => `http://${HOST}:${port}`;

/** The `firebase` options of `createServices`. Firestore requests pass through the fault proxy. */
export const getFirebaseOptions = (ports) => ({
  firebaseConfig: { apiKey: 'demo-api-key', projectId: FIREBASE_PROJECT_ID },
  emulators: {
    host: HOST,
    authPort: ports.auth,
    firestorePort: ports.faultProxy,
    functionsPort: ports.functions,
  },
});

/** Sets the fault mode of the proxy or the provider at `url`, or reads its state if `mode` is undefined. */
export async function callControlApi(url, mode) {
  const response = await fetch(url, mode && { method: 'PUT', body: JSON.stringify({ mode }) });
  return response.json();
}
