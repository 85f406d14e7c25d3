import { randomUUID } from 'node:crypto';
import { HttpsError } from 'firebase-functions/https';
import { getDeletionMarkerRef, getProfileRef, getTokensRef } from '../documents.js';
import { consumeLinkState, issueLinkState } from './linkStates.js';
import { ProviderError } from './ProviderError.js';
import { removeLink, revokeTokens } from './tokens.js';

function requireProvider({ provider }) {
  if (!provider) throw new HttpsError('failed-precondition', 'No external provider is configured.');
  return provider;
}

export const describeProvider = ({ provider }) => ({
  available: provider !== null,
  name: provider?.name ?? null,
});

export async function beginLink(context, { userId, returnUrl }) {
  const provider = requireProvider(context);
  if (!context.returnUrls.includes(returnUrl)) {
    throw new HttpsError('invalid-argument', 'returnUrl is not listed in EXTERNAL_RETURN_URLS.');
  }
  const linkState = await issueLinkState(context.firestore, userId, returnUrl);
  if (!linkState) throw new HttpsError('failed-precondition', `Account ${userId} is deleted.`);
  return {
    authorizationUrl: await provider.createAuthorizationUrl(linkState),
    expiresAt: linkState.expiresAt,
  };
}

/** Returns the tokens of the link that this one replaces, if any. */
function storeLink(firestore, userId, tokens, username) {
  return firestore.runTransaction(async (transaction) => {
    const [previousTokens, profile, deletionMarker] = await transaction.getAll(
      getTokensRef(firestore, userId),
      getProfileRef(firestore, userId),
      getDeletionMarkerRef(firestore, userId),
    );
    if (!profile.exists || deletionMarker.exists) {
      throw new HttpsError('failed-precondition', `Account ${userId} has no profile or is deleted.`);
    }
    transaction.set(previousTokens.ref, {
      ...tokens,
      username,
      linkId: randomUUID(),
      refreshLeaseExpiresAt: null,
    });
    transaction.update(profile.ref, {
      externalLinked: true,
      externalUsername: username,
      externalRelinkRequired: false,
    });
    return previousTokens.data();
  });
}

export async function completeLink(context, { userId, callbackUrl }) {
  const provider = requireProvider(context);
  const callbackParameters = new URL(callbackUrl).searchParams;
  if (callbackParameters.get('error') === 'access_denied') {
    throw new HttpsError('cancelled', 'callbackUrl has error=access_denied.');
  }
  const linkState = await consumeLinkState(context.firestore, userId, callbackParameters.get('state'));
  if (!linkState) {
    throw new HttpsError(
      'permission-denied',
      'state is unknown, used, expired or was issued to another user.',
    );
  }

  let tokens;
  try {
    tokens = await provider.exchangeCode({ ...linkState, callbackParameters });
    const externalUsername = await provider.fetchUsername(tokens.accessToken);
    const previousTokens = await storeLink(context.firestore, userId, tokens, externalUsername);
    // Old and new tokens of one external account can share a grant, which revocation would end.
    if (previousTokens && previousTokens.username !== externalUsername) {
      await revokeTokens(context, userId, previousTokens);
    }
    return { externalUsername };
  } catch (error) {
    if (tokens) await revokeTokens(context, userId, tokens);
    if (!(error instanceof ProviderError)) throw error;
    context.logger.warn('Linking failed', { userId, reason: error.message });
    const code = error.code === 'unavailable' ? 'unavailable' : 'permission-denied';
    throw new HttpsError(code, 'The provider did not complete the authorization.');
  }
}

/** Revokes before deleting, so that a repetition after an interruption still has the tokens. */
export async function unlinkAccount(context, { userId }) {
  const tokens = (await getTokensRef(context.firestore, userId).get()).data();
  if (tokens) await revokeTokens(context, userId, tokens);
  await removeLink(context, userId, { externalRelinkRequired: false });
}
