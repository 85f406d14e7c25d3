// References to the documents that the functions use. Clients can read only the profile and the survey.

export const getProfileRef = (firestore, userId) => firestore.collection('users').doc(userId);

export const getSurveyRef = (firestore, userId, surveyId) =>
  getProfileRef(firestore, userId).collection('surveys').doc(surveyId);

/** `{leaseId, leaseExpiresAt, sentStopIds}` */
export const getProgressRef = (surveyRef) => surveyRef.collection('forwarding').doc('progress');

/** Each document is `{requestedAt}`; its creation triggers a forwarding run. */
export const getRetryRequestsRef = (surveyRef) => surveyRef.collection('retryRequests');

/** `{linkId, username, accessToken, accessTokenExpiresAt, refreshToken, refreshLeaseExpiresAt}` */
export const getTokensRef = (firestore, userId) => firestore.collection('externalTokens').doc(userId);

/** Each document is `{userId, codeVerifier, returnUrl, expiresAt}`, and its id is the OAuth `state`. */
export const getLinkStatesRef = (firestore) => firestore.collection('externalLinkStates');

/** `{deletedAt}`. firestore.rules denies the user's writes while it exists. */
export const getDeletionMarkerRef = (firestore, userId) =>
  firestore.collection('deletedAccounts').doc(userId);
