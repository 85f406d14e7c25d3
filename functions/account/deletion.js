import { HttpsError } from 'firebase-functions/https';
import { getDeletionMarkerRef, getProfileRef } from '../documents.js';
import { unlinkAccount } from '../external/linking.js';
import { deleteLinkStates } from '../external/linkStates.js';
import { getInstant } from '../instants.js';

const MAX_SIGN_IN_AGE_SECONDS = 300;

/** Removes all but the deletion marker. Each step is idempotent, and the Auth account is last. */
export async function purgeAccount(context, userId) {
  const { auth, firestore } = context;
  await unlinkAccount(context, { userId });
  await deleteLinkStates(firestore, userId);
  await firestore.recursiveDelete(getProfileRef(firestore, userId));
  await auth.deleteUser(userId).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

/** `authTimeSeconds` is the ID token's `auth_time`. Resuming a deletion does not need a recent sign-in. */
export async function deleteUserAccount(context, { userId, authTimeSeconds }) {
  const markerRef = getDeletionMarkerRef(context.firestore, userId);
  if (!(await markerRef.get()).exists) {
    const isRecentSignIn = Date.now() / 1000 - authTimeSeconds <= MAX_SIGN_IN_AGE_SECONDS;
    if (!isRecentSignIn) {
      throw new HttpsError('failed-precondition', `auth_time is older than ${MAX_SIGN_IN_AGE_SECONDS} s.`);
    }
    await markerRef.set({ deletedAt: getInstant() });
  }
  await purgeAccount(context, userId);
}
