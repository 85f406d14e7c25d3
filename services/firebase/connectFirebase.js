import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

/** `emulators` is `{host, authPort, firestorePort, functionsPort}`, or undefined for a deployed project. */
export function connectFirebase({ firebaseConfig, appName, authPersistence, emulators }) {
  const app = initializeApp(firebaseConfig, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  if (emulators) {
    connectAuthEmulator(auth, `http://${emulators.host}:${emulators.authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, emulators.host, emulators.firestorePort);
    connectFunctionsEmulator(functions, emulators.host, emulators.functionsPort);
  }
  return { auth, firestore, functions, disconnect: () => deleteApp(app) };
}
