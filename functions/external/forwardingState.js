// Transitions of `externalStatus`: absent → off | pending, pending → sent | failed, failed → pending.
// Documents are created only in a transaction that reads the deletion marker, so none outlives its account.
import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import {
  getDeletionMarkerRef,
  getProfileRef,
  getProgressRef,
  getRetryRequestsRef,
  getSurveyRef,
} from '../documents.js';
import { getInstant, isInFuture } from '../instants.js';

/** Also the lease duration, so a lease outlasts the invocation that holds it. */
export const FORWARDING_TIMEOUT_SECONDS = 540;

const getStatusFields = (externalStatus, failure) => ({
  externalStatus,
  externalErrorCode: failure?.code ?? null,
  externalErrorDetail: failure?.detail ?? null,
});

async function readState(transaction, { firestore, provider }, { userId, surveyId }) {
  const surveyRef = getSurveyRef(firestore, userId, surveyId);
  const [survey, progress, profile, deletionMarker] = await transaction.getAll(
    surveyRef,
    getProgressRef(surveyRef),
    getProfileRef(firestore, userId),
    getDeletionMarkerRef(firestore, userId),
  );
  return {
    survey,
    progress,
    isDeleted: !survey.exists || deletionMarker.exists,
    isLeased: isInFuture(progress.get('leaseExpiresAt')),
    isLinked: provider !== null && profile.get('externalLinked') === true,
    isAutoSyncOn: profile.get('autoSyncExternal') === true,
  };
}

/**
 * Returns `{leaseId, surveyRef, survey, sentStopIds}`, or null if there is nothing to forward. Rejects while
 * another run holds the lease: that run may have crashed, so the event must be delivered again.
 */
export function startRun(context, surveyKey) {
  return context.firestore.runTransaction(async (transaction) => {
    const { survey, progress, ...state } = await readState(transaction, context, surveyKey);
    const status = survey.get('externalStatus');
    if (state.isDeleted || (status !== undefined && status !== 'pending')) return null;
    if (status === undefined && !(state.isLinked && state.isAutoSyncOn)) {
      transaction.update(survey.ref, getStatusFields('off'));
      return null;
    }
    if (state.isLeased) {
      throw new Error(`${survey.ref.path} is leased until ${progress.get('leaseExpiresAt')}`);
    }

    const leaseId = randomUUID();
    const leaseExpiresAt = getInstant(FORWARDING_TIMEOUT_SECONDS * 1000);
    const sentStopIds = progress.get('sentStopIds') ?? [];
    transaction.set(progress.ref, { leaseId, leaseExpiresAt, sentStopIds });
    transaction.update(survey.ref, getStatusFields('pending'));
    return { leaseId, surveyRef: survey.ref, survey: survey.data(), sentStopIds };
  });
}

export const recordSentStop = ({ surveyRef }, stopId) =>
  getProgressRef(surveyRef).update({ sentStopIds: FieldValue.arrayUnion(stopId) });

/** Releases the lease and sets `sent`, or `failed` if `failure` is `{code, detail}`. */
export function finishRun({ leaseId, surveyRef }, failure) {
  return surveyRef.firestore.runTransaction(async (transaction) => {
    const [survey, progress] = await transaction.getAll(surveyRef, getProgressRef(surveyRef));
    if (!survey.exists || progress.get('leaseId') !== leaseId) return;
    transaction.update(progress.ref, { leaseId: null, leaseExpiresAt: null });
    transaction.update(surveyRef, getStatusFields(failure ? 'failed' : 'sent', failure));
  });
}

/**
 * Sets `pending` and creates the document that triggers a run; unlike a callable, a trigger is redelivered
 * after a crash. Changes nothing if the survey is sent or a run is active. Returns `{externalStatus}`.
 */
export function requestRetry(context, surveyKey) {
  return context.firestore.runTransaction(async (transaction) => {
    const { survey, isDeleted, isLeased, isLinked } = await readState(transaction, context, surveyKey);
    if (isDeleted) throw new HttpsError('not-found', `Survey ${surveyKey.surveyId} does not exist.`);
    if (survey.get('externalStatus') === 'sent') return { externalStatus: 'sent' };
    if (!isLinked) throw new HttpsError('failed-precondition', 'No external account is linked.');
    if (!isLeased) {
      transaction.update(survey.ref, getStatusFields('pending'));
      transaction.create(getRetryRequestsRef(survey.ref).doc(), { requestedAt: getInstant() });
    }
    return { externalStatus: 'pending' };
  });
}
