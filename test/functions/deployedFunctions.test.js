// The exports of functions/index.js in the Functions emulator, called through the client SDK as the app calls them.
import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  getAuth,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  setDoc,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { FIREBASE_PROJECT_ID, getOrigin, getPorts, HOST } from '../../dev/environment/addresses.js';
import { REFUSAL_MESSAGE } from '../../dev/servers/provider/checklistRoutes.js';
import { PROVIDER_NAME } from '../../dev/servers/provider/functionsConfiguration.js';
import { surveyDocumentSchema } from '../../models/surveySchema.js';
import { buildUploadPayload } from '../support/builders.js';
import { waitUntil } from '../support/waitUntil.js';
import { createProviderControl, RETURN_URL, submitSignInForm } from './support/providerClient.js';

const PASSWORD = 'test-password';
const ports = getPorts(Number(process.env.PORT_OFFSET));

beforeAll(() => setLogLevel('silent'));
afterAll(() => Promise.all(getApps().map(deleteApp)));

function createClient() {
  const app = initializeApp({ projectId: FIREBASE_PROJECT_ID, apiKey: 'test-key' }, randomUUID());
  const [auth, firestore, functions] = [getAuth(app), getFirestore(app), getFunctions(app)];
  connectAuthEmulator(auth, getOrigin(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, ports.firestore);
  connectFunctionsEmulator(functions, HOST, ports.functions);
  const callFunction = async (name, data) => (await httpsCallable(functions, name)(data)).data;
  return { auth, firestore, callFunction };
}

async function createSignedInClient() {
  const client = createClient();
  const email = `${randomUUID()}@example.com`;
  const userId = (await createUserWithEmailAndPassword(client.auth, email, PASSWORD)).user.uid;
  const profileRef = doc(client.firestore, 'users', userId);
  const profile = {
    formatVersion: 1,
    id: userId,
    email,
    displayName: 'Test observer',
    createdAt: new Date().toISOString(),
    autoSyncExternal: true,
  };
  await setDoc(profileRef, profile);
  const control = createProviderControl(getOrigin(ports.provider), userId);
  await control.setMode('accept');
  return { ...client, userId, profile, profileRef, control };
}

async function linkAccount({ callFunction, userId }, returnUrl = RETURN_URL) {
  const { authorizationUrl } = await callFunction('beginExternalLink', { returnUrl });
  const callbackUrl = await submitSignInForm(authorizationUrl, { username: userId });
  return callFunction('completeExternalLink', { callbackUrl });
}

async function uploadSurvey({ firestore, profileRef, userId }) {
  const { survey, stops } = buildUploadPayload({ userId });
  const surveyRef = doc(profileRef, 'surveys', survey.id);
  const batch = writeBatch(firestore).set(surveyRef, survey, { merge: true });
  for (const stop of stops) batch.set(doc(surveyRef, 'stops', stop.id), stop);
  await batch.commit();
  return surveyRef;
}

const waitForFinalStatus = (surveyRef) =>
  waitUntil(async () => {
    const survey = (await getDoc(surveyRef)).data();
    return survey.externalStatus && survey.externalStatus !== 'pending' && surveyDocumentSchema.parse(survey);
  });

test('every callable rejects an anonymous client', async () => {
  const { callFunction } = createClient();
  const names = [
    'getExternalProvider',
    'beginExternalLink',
    'completeExternalLink',
    'unlinkExternalAccount',
    'retryExternalSync',
    'deleteAccount',
  ];
  const codes = await Promise.all(names.map((name) => callFunction(name).catch((error) => error.code)));
  expect(codes).toEqual(names.map(() => 'functions/unauthenticated'));
});

test.each([
  ['beginExternalLink', undefined],
  ['beginExternalLink', { returnUrl: 'otherapp://external-link' }],
  ['completeExternalLink', { callbackUrl: 'not a URL' }],
  ['retryExternalSync', { surveyId: 'survey-1/stops/stop-1' }],
])('%s rejects the argument %j', async (name, data) => {
  const { callFunction } = await createSignedInClient();
  await expect(callFunction(name, data)).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});

test('getExternalProvider names the configured provider', async () => {
  const { callFunction } = await createSignedInClient();
  expect(await callFunction('getExternalProvider')).toEqual({ available: true, name: PROVIDER_NAME });
});

test('an upload without a link gets externalStatus off', async () => {
  const surveyRef = await uploadSurvey(await createSignedInClient());
  expect(await waitForFinalStatus(surveyRef)).toMatchObject({ status: 'synced', externalStatus: 'off' });
});

test('an upload is forwarded once, and its replay preserves sent', async () => {
  const client = await createSignedInClient();
  expect(await linkAccount(client)).toEqual({ externalUsername: client.userId });
  expect(await waitForFinalStatus(await uploadSurvey(client))).toMatchObject({ externalStatus: 'sent' });

  expect((await getDoc(await uploadSurvey(client))).get('externalStatus')).toBe('sent');
  expect((await client.control.getStatus()).requestCounts.checklist).toBe(1);
});

test('a refusal leaves the survey synced, and a retry with an expired token sends it', async () => {
  const client = await createSignedInClient();
  await linkAccount(client, `${getOrigin(ports.preview)}/external-link`);
  await client.control.setMode('refuse');
  const surveyRef = await uploadSurvey(client);
  expect(await waitForFinalStatus(surveyRef)).toMatchObject({
    status: 'synced',
    externalStatus: 'failed',
    externalErrorCode: 'refused',
    externalErrorDetail: REFUSAL_MESSAGE,
  });

  await client.control.setMode('accept');
  await client.control.expireTokens();
  await client.callFunction('retryExternalSync', { surveyId: surveyRef.id });
  expect(await waitForFinalStatus(surveyRef)).toMatchObject({
    externalStatus: 'sent',
    externalErrorCode: null,
  });
  expect((await client.control.getStatus()).checklists).toHaveLength(1);
});

test('unlinkExternalAccount acts on the caller, whatever userId the request names', async () => {
  const [client, otherClient] = [await createSignedInClient(), await createSignedInClient()];
  await linkAccount(client);
  await linkAccount(otherClient);
  await client.callFunction('unlinkExternalAccount', { userId: otherClient.userId });
  expect((await getDoc(client.profileRef)).get('externalLinked')).toBe(false);
  expect((await client.control.getStatus()).requestCounts.revocation).toBe(1);
  expect((await getDoc(otherClient.profileRef)).get('externalLinked')).toBe(true);
});

test('after deleteAccount the remaining ID token cannot recreate data, and sign-in fails', async () => {
  const client = await createSignedInClient();
  await linkAccount(client);
  const surveyRef = await uploadSurvey(client);
  await waitForFinalStatus(surveyRef);
  await client.callFunction('deleteAccount');

  expect((await getDoc(surveyRef)).exists()).toBe(false);
  expect((await client.control.getStatus()).requestCounts.revocation).toBeGreaterThan(0);
  await expect(setDoc(client.profileRef, client.profile)).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await expect(uploadSurvey(client)).rejects.toMatchObject({ code: 'permission-denied' });
  await expect(signInWithEmailAndPassword(client.auth, client.profile.email, PASSWORD)).rejects.toMatchObject(
    { code: 'auth/user-not-found' },
  );
});
