import { onDocumentCreated } from 'firebase-functions/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';
import { deleteUserAccount, purgeAccount } from './account/deletion.js';
import { clientSecret, getContext } from './context.js';
import { forwardSurvey } from './external/forwarding.js';
import { FORWARDING_TIMEOUT_SECONDS, requestRetry } from './external/forwardingState.js';
import { beginLink, completeLink, describeProvider, unlinkAccount } from './external/linking.js';

const SURVEY_PATH = 'users/{userId}/surveys/{surveyId}';
const PROVIDER_OPTIONS = { secrets: [clientSecret] };
const FORWARDING_OPTIONS = { ...PROVIDER_OPTIONS, timeoutSeconds: FORWARDING_TIMEOUT_SECONDS, retry: true };
const DELETION_OPTIONS = { ...PROVIDER_OPTIONS, timeoutSeconds: 540 };

/** Defines a callable for signed-in users. `parameters` maps each field of the request to its schema. */
function defineCallable(handleRequest, { parameters = {}, options = {} } = {}) {
  const requestSchema = z.object(parameters);
  return onCall(options, ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
    const request = requestSchema.safeParse(data ?? {});
    if (request.error) throw new HttpsError('invalid-argument', z.prettifyError(request.error));
    return handleRequest(getContext(), {
      ...request.data,
      userId: auth.uid,
      authTimeSeconds: auth.token.auth_time,
    });
  });
}

const handleForwardingEvent = ({ params: { userId, surveyId }, time }) =>
  forwardSurvey(getContext(), { userId, surveyId, eventTime: time });

export const getExternalProvider = defineCallable(describeProvider);

export const beginExternalLink = defineCallable(beginLink, { parameters: { returnUrl: z.string() } });

export const completeExternalLink = defineCallable(completeLink, {
  parameters: { callbackUrl: z.url().max(8192) },
  options: PROVIDER_OPTIONS,
});

export const unlinkExternalAccount = defineCallable(unlinkAccount, { options: PROVIDER_OPTIONS });

export const retryExternalSync = defineCallable(requestRetry, {
  parameters: { surveyId: z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,99}$/) },
});

export const deleteAccount = defineCallable(deleteUserAccount, { options: DELETION_OPTIONS });

export const forwardCreatedSurvey = onDocumentCreated(
  { ...FORWARDING_OPTIONS, document: SURVEY_PATH },
  handleForwardingEvent,
);

export const forwardRetriedSurvey = onDocumentCreated(
  { ...FORWARDING_OPTIONS, document: `${SURVEY_PATH}/retryRequests/{requestId}` },
  async (event) => {
    await handleForwardingEvent(event);
    await event.data.ref.delete();
  },
);

/** The marker blocks the user's writes, so an interrupted deletion must finish without a second request. */
export const finishAccountDeletion = onDocumentCreated(
  { ...DELETION_OPTIONS, document: 'deletedAccounts/{userId}', retry: true },
  (event) => purgeAccount(getContext(), event.params.userId),
);
