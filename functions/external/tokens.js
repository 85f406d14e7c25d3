import { setTimeout as sleep } from 'node:timers/promises';
import { getProfileRef, getTokensRef } from '../documents.js';
import { getInstant, isInFuture } from '../instants.js';
import { ProviderError } from './ProviderError.js';

const EXPIRY_MARGIN_MS = 30000;
const REFRESH_LEASE_MS = 30000;
const REFRESH_POLL_INTERVAL_MS = 250;

/** A failure is only logged: an unreachable provider must not block unlinking or account deletion. */
export async function revokeTokens({ provider, logger }, userId, tokens) {
  try {
    await provider?.revokeTokens(tokens);
  } catch (error) {
    logger.warn('Token revocation failed', { userId, reason: error.message });
  }
}

/** Deletes the tokens and updates the profile, unless the stored link is no longer `linkId`. */
export function removeLink({ firestore }, userId, { linkId, externalRelinkRequired }) {
  return firestore.runTransaction(async (transaction) => {
    const [tokens, profile] = await transaction.getAll(
      getTokensRef(firestore, userId),
      getProfileRef(firestore, userId),
    );
    if (linkId !== undefined && tokens.get('linkId') !== linkId) return;
    transaction.delete(tokens.ref);
    if (!profile.exists) return;
    transaction.update(profile.ref, {
      externalLinked: false,
      externalUsername: null,
      externalRelinkRequired,
    });
  });
}

function requireTokens(snapshot) {
  if (!snapshot.exists) throw new ProviderError('relink-required', `${snapshot.ref.path} does not exist`);
  return snapshot.data();
}

/** Returns false, and writes nothing, if the link `linkId` has been removed or replaced. */
const updateTokens = (tokensRef, linkId, changes) =>
  tokensRef.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(tokensRef)).get('linkId') !== linkId) return false;
    transaction.update(tokensRef, changes);
    return true;
  });

/**
 * A rotating refresh token is valid once, so concurrent runs for one user refresh under a lease. Resolves with
 * `acquired: true`, or with the tokens that another run stored in place of `staleTokens`.
 */
async function acquireRefreshLease(tokensRef, staleTokens) {
  while (true) {
    const result = await tokensRef.firestore.runTransaction(async (transaction) => {
      const tokens = requireTokens(await transaction.get(tokensRef));
      if (tokens.accessToken !== staleTokens.accessToken) return { tokens, acquired: false };
      if (isInFuture(tokens.refreshLeaseExpiresAt)) return null;
      transaction.update(tokensRef, { refreshLeaseExpiresAt: getInstant(REFRESH_LEASE_MS) });
      return { tokens, acquired: true };
    });
    if (result) return result;
    await sleep(REFRESH_POLL_INTERVAL_MS);
  }
}

async function refreshTokens(context, userId, staleTokens) {
  if (!staleTokens.refreshToken) throw new ProviderError('relink-required', 'The link has no refresh token');
  const tokensRef = getTokensRef(context.firestore, userId);
  const { tokens, acquired } = await acquireRefreshLease(tokensRef, staleTokens);
  if (!acquired) return tokens;

  const releaseLease = (changes) =>
    updateTokens(tokensRef, tokens.linkId, { ...changes, refreshLeaseExpiresAt: null });
  const refreshedTokens = await context.provider.refreshTokens(tokens.refreshToken).catch(async (error) => {
    await releaseLease();
    throw error;
  });
  if (await releaseLease(refreshedTokens)) return { ...tokens, ...refreshedTokens };
  await revokeTokens(context, userId, refreshedTokens);
  return requireTokens(await tokensRef.get());
}

const hasExpired = ({ accessTokenExpiresAt }) =>
  accessTokenExpiresAt !== null && !isInFuture(accessTokenExpiresAt, EXPIRY_MARGIN_MS);

/**
 * Calls `sendRequest(accessToken)`, with one refresh if the token has expired or is rejected. A revoked grant
 * removes the link and rejects with `relink-required`.
 */
export async function sendAuthorizedRequest(context, userId, sendRequest) {
  let tokens = requireTokens(await getTokensRef(context.firestore, userId).get());
  if (!hasExpired(tokens)) {
    try {
      return await sendRequest(tokens.accessToken);
    } catch (error) {
      if (error.code !== 'token-rejected') throw error;
    }
  }
  try {
    tokens = await refreshTokens(context, userId, tokens);
    return await sendRequest(tokens.accessToken);
  } catch (error) {
    if (error.code !== 'token-rejected' && error.code !== 'relink-required') throw error;
    await removeLink(context, userId, { linkId: tokens.linkId, externalRelinkRequired: true });
    throw new ProviderError('relink-required', error.message);
  }
}
