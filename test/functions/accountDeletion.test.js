import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { FIREBASE_PROJECT_ID } from '../../dev/environment/addresses.js';
import { deleteUserAccount } from '../../functions/account/deletion.js';
import { getDeletionMarkerRef } from '../../functions/documents.js';
import { getInstant } from '../../functions/instants.js';
import { addProviderHook, createUser, setUpContext } from './support/handlerEnvironment.js';

const context = setUpContext();

afterEach(() => jest.restoreAllMocks());

const deleteAccount = ({ userId }, signInAgeSeconds = 0) =>
  deleteUserAccount(context, { userId, authTimeSeconds: Date.now() / 1000 - signInAgeSeconds });

/** Creates an Auth account with a link, an unused link state and a document in each collection. */
async function createPopulatedUser() {
  const user = await createUser(context);
  await context.auth.createUser({ uid: user.userId });
  await user.beginLink();
  const survey = await user.createSurvey({ stops: [{}, {}] });
  await Promise.all([
    survey.ref.collection('corrections').add({}),
    ...['memberships', 'routes', 'stations'].map((name) => user.profileRef.collection(name).add({})),
  ]);
  return { ...user, survey };
}

async function expectDeleted(user, { auth, firestore } = context) {
  await expect(auth.getUser(user.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await user.listDocumentPaths()).toEqual([]);
  expect((await getDeletionMarkerRef(firestore, user.userId).get()).data()).toEqual({
    deletedAt: expect.any(String),
  });
}

test("deletion removes the account, its documents and its grant, and none of another user's", async () => {
  const [user, otherUser] = await Promise.all([createPopulatedUser(), createPopulatedUser()]);
  await user.survey.deliverEvent();
  await deleteAccount(user);
  await expectDeleted(user);
  expect((await user.control.getStatus()).requestCounts.revocation).toBe(1);
  expect(await otherUser.listDocumentPaths()).toHaveLength(10);
});

test('deletion can be repeated after it has finished', async () => {
  const user = await createPopulatedUser();
  await deleteAccount(user);
  await deleteAccount(user);
  await expectDeleted(user);
});

test.each([301, NaN])('a sign-in age of %d s is rejected and changes nothing', async (signInAgeSeconds) => {
  const user = await createPopulatedUser();
  await expect(deleteAccount(user, signInAgeSeconds)).rejects.toMatchObject({ code: 'failed-precondition' });
  expect(await user.listDocumentPaths()).toHaveLength(10);
  expect((await getDeletionMarkerRef(context.firestore, user.userId).get()).exists).toBe(false);
});

test.each([
  ['the tokens', 'firestore', 'runTransaction'],
  ['the documents', 'firestore', 'recursiveDelete'],
  ['the Auth account', 'auth', 'deleteUser'],
])(
  'a deletion interrupted before removing %s finishes when repeated',
  async (_step, serviceName, methodName) => {
    const user = await createPopulatedUser();
    jest.spyOn(context[serviceName], methodName).mockRejectedValueOnce(new Error('Injected error'));
    await expect(deleteAccount(user)).rejects.toThrow('Injected error');
    expect(await context.auth.getUser(user.userId)).toMatchObject({ uid: user.userId });
    await deleteAccount(user, 3000);
    await expectDeleted(user);
  },
);

test('the deployed trigger finishes a deletion that stopped after writing the marker', async () => {
  const app = initializeApp({ projectId: FIREBASE_PROJECT_ID }, randomUUID());
  const deployedContext = { ...context, auth: getAuth(app), firestore: getFirestore(app) };
  try {
    const user = await createUser(deployedContext, { linked: false });
    await deployedContext.auth.createUser({ uid: user.userId });
    await getDeletionMarkerRef(deployedContext.firestore, user.userId).set({ deletedAt: getInstant() });
    await pRetry(() => expectDeleted(user, deployedContext), { retries: 450, factor: 1, minTimeout: 200 });
  } finally {
    await deployedContext.firestore.terminate();
    await deleteApp(app);
  }
});

test.each(['refreshTokens', 'postChecklist'])(
  'a forwarding run in %s recreates no document',
  async (methodName) => {
    const user = await createPopulatedUser();
    await user.control.expireTokens();
    await user.survey.deliverEvent(addProviderHook(context, methodName, () => deleteAccount(user)));
    await expectDeleted(user);
  },
);

test('a link that completes during deletion is revoked and not stored', async () => {
  const user = await createUser(context, { linked: false });
  const deletingContext = addProviderHook(context, 'fetchUsername', () => deleteAccount(user));
  await expect(user.completeLink(await user.getCallbackUrl(), deletingContext)).rejects.toMatchObject({
    code: 'failed-precondition',
  });
  await expectDeleted(user);
  expect((await user.control.getStatus()).requestCounts.revocation).toBe(1);
});

test('the marker alone stops events and callables from creating documents', async () => {
  const user = await createUser(context);
  const survey = await user.createSurvey();
  const expectedPaths = await user.listDocumentPaths();
  await getDeletionMarkerRef(context.firestore, user.userId).set({ deletedAt: getInstant() });
  await survey.deliverEvent();
  await expect(survey.requestRetry()).rejects.toMatchObject({ code: 'not-found' });
  await expect(user.beginLink()).rejects.toMatchObject({ code: 'failed-precondition' });
  expect(await user.listDocumentPaths()).toEqual(expectedPaths);
});
