// Runs the functions' handlers in the test process, against the emulators and a provider of the test file's own.
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  CLIENT_SECRET,
  getProviderEnvironment,
} from '../../../dev/servers/provider/functionsConfiguration.js';
import { startProvider } from '../../../dev/servers/provider/index.js';
import { parseProviderConfiguration, parseReturnUrls } from '../../../functions/configuration.js';
import { getLinkStatesRef, getProfileRef, getSurveyRef, getTokensRef } from '../../../functions/documents.js';
import { forwardSurvey, RETRY_POLICY } from '../../../functions/external/forwarding.js';
import { requestRetry } from '../../../functions/external/forwardingState.js';
import { beginLink, completeLink } from '../../../functions/external/linking.js';
import { createProvider } from '../../../functions/external/provider.js';
import { getInstant } from '../../../functions/instants.js';
import { buildUploadPayload } from '../../support/builders.js';
import { createProviderControl, RETURN_URL, submitSignInForm } from './providerClient.js';

/** No function is deployed to this project, so each test decides when an event is delivered. */
const PROJECT_ID = 'demo-pipitpoint-handlers';

/** Registers the Jest hooks and returns the handlers' context, which is populated before the first test. */
export function setUpContext() {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('The emulator host variables are not set. Run: npm run test:functions');
  }
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const context = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    logger: { warn: jest.fn() },
    returnUrls: parseReturnUrls({}),
    retryPolicy: { ...RETRY_POLICY, initialDelayMs: 1 },
  };
  beforeAll(async () => {
    context.providerServer = await startProvider({ port: 0 });
    context.provider = createTestProvider(context.providerServer.origin);
  });
  afterAll(async () => {
    await context.providerServer.close();
    await context.firestore.terminate();
    await deleteApp(app);
  });
  return context;
}

export const createTestProvider = (origin, options) =>
  createProvider(parseProviderConfiguration(getProviderEnvironment(origin)), {
    getClientSecret: () => CLIENT_SECRET,
    ...options,
  });

/** Returns a context that awaits `hook` between each response of the provider's `methodName` and its use. */
export const addProviderHook = (context, methodName, hook) => ({
  ...context,
  provider: {
    ...context.provider,
    async [methodName](...methodArguments) {
      const result = await context.provider[methodName](...methodArguments);
      await hook();
      return result;
    },
  },
});

async function listDocumentPaths(documentRef) {
  const paths = (await documentRef.get()).exists ? [documentRef.path] : [];
  for (const collectionRef of await documentRef.listCollections()) {
    for (const childRef of await collectionRef.listDocuments()) {
      paths.push(...(await listDocumentPaths(childRef)));
    }
  }
  return paths;
}

async function createSurvey(context, userId, options) {
  const { survey, stops } = buildUploadPayload({ id: randomUUID(), userId, ...options });
  const surveyKey = { userId, surveyId: survey.id };
  const ref = getSurveyRef(context.firestore, userId, survey.id);
  const batch = context.firestore.batch().set(ref, survey);
  for (const stop of stops) batch.set(ref.collection('stops').doc(stop.id), stop);
  await batch.commit();
  const getDocument = async () => (await ref.get()).data();
  return {
    ref,
    stops,
    getDocument,
    requestRetry: () => requestRetry(context, surveyKey),
    /** Runs the trigger's handler and returns the survey document. */
    async deliverEvent(eventContext = context, eventTime = getInstant()) {
      await forwardSurvey(eventContext, { ...surveyKey, eventTime });
      return getDocument();
    },
  };
}

/** Creates a profile with auto-sync on. The external username equals the user id. */
export async function createUser(context, { linked = true } = {}) {
  const { firestore } = context;
  const userId = randomUUID();
  const [profileRef, tokensRef] = [getProfileRef(firestore, userId), getTokensRef(firestore, userId)];
  await profileRef.set({ id: userId, autoSyncExternal: true });
  const user = {
    userId,
    profileRef,
    tokensRef,
    control: createProviderControl(context.providerServer.origin, userId),
    getProfile: async () => (await profileRef.get()).data(),
    getTokens: async () => (await tokensRef.get()).data(),
    listLinkStates: async () => (await getLinkStatesRef(firestore).where('userId', '==', userId).get()).docs,
    listDocumentPaths: async () => [
      ...(await listDocumentPaths(profileRef)),
      ...(await listDocumentPaths(tokensRef)),
      ...(await user.listLinkStates()).map((snapshot) => snapshot.ref.path),
    ],
    createSurvey: (options) => createSurvey(context, userId, options),
    beginLink: () => beginLink(context, { userId, returnUrl: RETURN_URL }),
    getCallbackUrl: async (fields) =>
      submitSignInForm((await user.beginLink()).authorizationUrl, { username: userId, ...fields }),
    completeLink: (callbackUrl, linkContext = context) => completeLink(linkContext, { userId, callbackUrl }),
  };
  if (linked) await user.completeLink(await user.getCallbackUrl());
  return user;
}
