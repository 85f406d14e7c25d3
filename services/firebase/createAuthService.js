import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { withTimeout } from './withTimeout.js';

const AUTH_TIMEOUT_MS = 15000;

export function createAuthService(auth) {
  const signIn = async ({ email, password }) =>
    (await withTimeout(signInWithEmailAndPassword(auth, email, password), AUTH_TIMEOUT_MS)).user.uid;

  return {
    getUserId: () => auth.currentUser?.uid ?? null,

    /** The first call of `listener` can take a minute on a stalled connection. */
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    signIn,

    async createAccount({ email, password }) {
      // An earlier attempt that timed out may have created the account since.
      if (auth.currentUser?.email === email) return signIn({ email, password });
      return (await withTimeout(createUserWithEmailAndPassword(auth, email, password), AUTH_TIMEOUT_MS)).user
        .uid;
    },

    /** Resolves for an unknown `email` too, so that the result does not reveal who has an account. */
    async sendPasswordReset(email) {
      try {
        await withTimeout(sendPasswordResetEmail(auth, email), AUTH_TIMEOUT_MS);
      } catch (error) {
        if (error.code !== 'auth/user-not-found') throw error;
      }
    },

    signOut: () => signOut(auth),
  };
}
