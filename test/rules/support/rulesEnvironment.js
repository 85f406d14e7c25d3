// Clients use firebase/firestore/lite, as the app does, so the rules see the app's own requests.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  collection,
  collectionGroup,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite';

/** Unique per test file. No function is deployed to this project, so no trigger fires. */
const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
let environment;

export function setUpRules() {
  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  });
  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
    await Promise.all(getApps().map(deleteApp));
  });
}

function createClient(mockUserToken) {
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  const { host, port } = environment.emulators.firestore;
  connectFirestoreEmulator(firestore, host, port, { mockUserToken });
  return {
    getDocument: async (path) => (await getDoc(doc(firestore, path))).data(),
    listDocuments: (path) => getDocs(collection(firestore, path)),
    queryCollectionGroup: (collectionId, userId) =>
      getDocs(
        query(collectionGroup(firestore, collectionId), ...(userId ? [where('userId', '==', userId)] : [])),
      ),
    setDocument: (path, data) => setDoc(doc(firestore, path), data),
    updateDocument: (path, changes) => updateDoc(doc(firestore, path), changes),
    deleteDocument: (path) => deleteDoc(doc(firestore, path)),
    /** Each write is `{path, data, merge?}`. */
    commitBatch(writes) {
      const batch = writeBatch(firestore);
      for (const { path, data, merge = false } of writes) batch.set(doc(firestore, path), data, { merge });
      return batch.commit();
    },
  };
}

export function createUserClient() {
  const userId = randomUUID();
  return { userId, ...createClient({ user_id: userId }) };
}

export const createAnonymousClient = () => createClient(undefined);

/** The emulator exempts the token `owner` from the rules, as Firestore exempts the Admin SDK. */
export const createServerClient = () => createClient('owner');

/** Resolves with `allowed` or `denied`. Any other error, or a denial by the expression limit, rejects. */
export const getOutcome = (request) =>
  request.then(
    () => 'allowed',
    (error) => {
      if (error.code !== 'permission-denied' || /maximum of \d+ expressions/.test(error.message)) throw error;
      return 'denied';
    },
  );

export const expectAllowed = (request) => expect(request.then(() => 'allowed')).resolves.toBe('allowed');
export const expectDenied = (request) => expect(getOutcome(request)).resolves.toBe('denied');
