import { generateRandomCodeVerifier, generateRandomState } from 'oauth4webapi';
import { getDeletionMarkerRef, getLinkStatesRef } from '../documents.js';
import { getInstant, isInFuture } from '../instants.js';

const STATE_LIFETIME_MS = 30 * 60000;
const STATE_PATTERN = /^[A-Za-z0-9_-]{43}$/;

const listLinkStates = async (firestore, userId) =>
  (await getLinkStatesRef(firestore).where('userId', '==', userId).get()).docs;

const deleteDocuments = (snapshots) => Promise.all(snapshots.map((snapshot) => snapshot.ref.delete()));

export const deleteLinkStates = async (firestore, userId) =>
  deleteDocuments(await listLinkStates(firestore, userId));

/**
 * Returns `{state, codeVerifier, returnUrl, expiresAt}`, or null for a deleted account. A state with more than
 * half of its lifetime left is reused and expired ones are deleted, which bounds their number without
 * invalidating a sign-in in progress.
 */
export async function issueLinkState(firestore, userId, returnUrl) {
  const snapshots = await listLinkStates(firestore, userId);
  await deleteDocuments(snapshots.filter((snapshot) => !isInFuture(snapshot.get('expiresAt'))));
  const reusable = snapshots.find(
    (snapshot) =>
      snapshot.get('returnUrl') === returnUrl && isInFuture(snapshot.get('expiresAt'), STATE_LIFETIME_MS / 2),
  );
  if (reusable) return { ...reusable.data(), state: reusable.id };

  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(getDeletionMarkerRef(firestore, userId))).exists) return null;
    const state = generateRandomState();
    const codeVerifier = generateRandomCodeVerifier();
    const linkState = { userId, codeVerifier, returnUrl, expiresAt: getInstant(STATE_LIFETIME_MS) };
    transaction.create(getLinkStatesRef(firestore).doc(state), linkState);
    return { ...linkState, state };
  });
}

/** Deletes and returns the record of `state`. Returns null if it is unknown, expired or another user's. */
export async function consumeLinkState(firestore, userId, state) {
  if (!STATE_PATTERN.test(state)) return null;
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getLinkStatesRef(firestore).doc(state));
    if (snapshot.get('userId') !== userId) return null;
    transaction.delete(snapshot.ref);
    return isInFuture(snapshot.get('expiresAt')) ? { ...snapshot.data(), state } : null;
  });
}
