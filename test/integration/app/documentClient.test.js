// The fault tests run on createMemoryServer. This suite holds it and the emulator to the same contract.
import { inMemoryPersistence } from 'firebase/auth';
import { v4 as createUuid } from 'uuid';
import { getFirebaseOptions } from '../../../dev/environment/addresses.js';
import { createCredentials } from '../../../dev/node/launchApp.js';
import { connectFirebase } from '../../../services/firebase/connectFirebase.js';
import { createAuthService } from '../../../services/firebase/createAuthService.js';
import { createDocumentClient } from '../../../services/firebase/createDocumentClient.js';
import { createUserApi } from '../../../services/firebase/createUserApi.js';
import { attemptUpload } from '../../../services/sync/attemptUpload.js';
import { controlFaultProxy, ports } from '../../support/backend.js';
import { buildUploadPayload } from '../../support/builders.js';
import { createMemoryServer } from '../../support/createMemoryServer.js';
import { waitUntil } from '../../support/waitUntil.js';

async function connectEmulator() {
  const { auth, firestore, disconnect } = connectFirebase({
    ...getFirebaseOptions(ports),
    appName: createUuid(),
    authPersistence: inMemoryPersistence,
  });
  const userId = await createAuthService(auth).createAccount(createCredentials());
  return {
    userId,
    disconnect,
    client: createDocumentClient(firestore),
    setFault: (mode) => controlFaultProxy(userId, mode),
  };
}

function connectMemoryServer() {
  const server = createMemoryServer();
  const client = server.createClient({ getUserId: () => 'user-a', isConnected: () => true });
  return { userId: 'user-a', client, setFault: (mode) => Object.assign(server, { getFault: () => mode }) };
}

describe.each([
  ['emulator', connectEmulator],
  ['memory server', connectMemoryServer],
])('%s', (_name, connect) => {
  let backend;
  let userApi;
  let payload;
  beforeEach(async () => {
    backend = await connect();
    userApi = createUserApi(backend.client, backend.userId);
    payload = buildUploadPayload({
      userId: backend.userId,
      stops: Array(5).fill({ observations: [{ speciesCode: 'AMRO' }] }),
    });
  });
  afterEach(() => backend.disconnect?.());

  test('accepts an upload and its replay, rejects a changed one, and pages a collection', async () => {
    expect([await attemptUpload(userApi, payload), await attemptUpload(userApi, payload)]).toEqual([
      null,
      null,
    ]);
    const changedPayload = { ...payload, survey: { ...payload.survey, submissionId: 'other' } };
    expect(await attemptUpload(userApi, changedPayload)).toEqual({
      reason: 'rejected',
      isOutcomeUnknown: false,
    });
    expect(
      await backend.client.readCollection(`users/${backend.userId}/surveys/survey-1/stops`, { pageSize: 2 }),
    ).toEqual(payload.stops);
  });

  test("denies access to another user's documents", async () => {
    await expect(createUserApi(backend.client, 'other').listSurveys()).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test.each([
    ['error', 'server', 0],
    ['drop-response', 'network', 5],
  ])('after the fault "%s" it holds the whole survey or none', async (mode, reason, stopCount) => {
    await backend.setFault(mode);
    expect(await attemptUpload(userApi, payload)).toEqual({ reason, isOutcomeUnknown: true });
    await backend.setFault('none');
    expect([(await userApi.listSurveys()).length, (await userApi.listStops('survey-1')).length]).toEqual([
      Math.sign(stopCount),
      stopCount,
    ]);
  });
});

test('a stalled write times out and still commits later', async () => {
  const { userId, client, setFault, disconnect } = await connectEmulator();
  const route = {
    formatVersion: 1,
    id: 'route',
    projectId: 'project',
    userId,
    name: 'Route',
    updatedAt: new Date().toISOString(),
  };
  const path = `users/${userId}/routes/project:route`;
  await setFault('stall');
  await expect(client.writeDocuments([{ path, data: route }], 200)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
  await waitUntil(async () => (await setFault()).commits.length === 1);
  await setFault('none');
  expect(await waitUntil(() => client.readDocument(path))).toEqual(route);
  await disconnect();
});
