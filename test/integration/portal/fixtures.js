import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';
import { connectFirestore } from '../../../portal/firestoreConnection.js';
import { buildProtocol, buildStation, buildUploadPayload, SPECIES_LIST } from '../../support/builders.js';

export const PROJECT_ID = 'test-project';

/** Gives each test an empty `directory` and a `firestore` in its own Firebase project, where no trigger fires. */
export function setUpPortalContext() {
  const context = {};
  beforeEach(() => {
    if (!process.env.FIRESTORE_EMULATOR_HOST) {
      throw new Error('FIRESTORE_EMULATOR_HOST is not set. Use "npm run test:functions".');
    }
    context.firebaseProjectId = `demo-portal-${randomUUID().slice(0, 8)}`;
    context.firestore = connectFirestore(context);
    context.directory = mkdtempSync(path.join(tmpdir(), 'pipitpoint-test-'));
  });
  afterEach(async () => {
    await context.firestore.terminate();
    rmSync(context.directory, { recursive: true });
  });
  return context;
}

export const buildDefinition = (overrides) => ({
  project: buildProtocol(),
  species: SPECIES_LIST,
  stations: [buildStation(1), buildStation(2)],
  routes: [{ id: 'route-1', name: 'Mill Road' }],
  ...overrides,
});

/** Stores a `buildUploadPayload(overrides)` survey, after `editPayload`, and returns its reference. */
export async function storeSurvey(firestore, overrides, editPayload) {
  const { survey, stops } = buildUploadPayload(overrides);
  editPayload?.({ survey, stops });
  const surveyReference = firestore.doc(`users/${survey.userId}/surveys/${survey.id}`);
  const batch = firestore.batch().set(surveyReference, survey);
  for (const stop of stops) batch.set(surveyReference.collection('stops').doc(stop.id), stop);
  await batch.commit();
  return surveyReference;
}

export const readCollection = async (collection) =>
  (await collection.get()).docs.map((document) => document.data());

export const parseCsv = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

export const readCsv = (...segments) => parseCsv(readFileSync(path.join(...segments), 'utf8'));
