import { getFailureReason } from '../errorMessages.js';

/** Reasons for which the server certainly did not apply the request. */
const DEFINITE_REASONS = ['rejected', 'session'];

/** Sends `payload` once. Resolves with null if the server holds it, else with `{reason, isOutcomeUnknown}`. */
export async function attemptUpload(userApi, payload) {
  try {
    await userApi.uploadSurvey(payload);
    return null;
  } catch (error) {
    if (error.code === 'permission-denied') {
      // The rules deny a replay once the portal has corrected the survey.
      const storedSurvey = await userApi.getSurvey(payload.survey.id).catch(() => null);
      if (storedSurvey?.submissionId === payload.survey.submissionId) return null;
    }
    const reason = getFailureReason(error);
    return { reason, isOutcomeUnknown: !DEFINITE_REASONS.includes(reason) };
  }
}
