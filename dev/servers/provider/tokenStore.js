import { createHmac, randomUUID } from 'node:crypto';

export const ALL_USERS = Symbol('all users');

const SIGNING_KEY = 'stand-in-token-signing-key';
const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

const signPayload = (payload) => createHmac('sha256', SIGNING_KEY).update(payload).digest('base64url');

/** Epoch milliseconds with a fraction, so that consecutive requests have distinct timestamps. */
const getTimestamp = () => performance.timeOrigin + performance.now();

function encodeToken(claims) {
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return `${payload}.${signPayload(payload)}`;
}

function decodeToken(token) {
  const [payload, signature] = (token ?? '').split('.');
  return signature === signPayload(payload) ? JSON.parse(Buffer.from(payload, 'base64url')) : null;
}

/** Tokens are signed and so survive a restart; rotation and revocation are held in memory and do not. */
export function createTokenStore() {
  const revokedGrantIds = new Set();
  const generationsByGrantId = new Map();
  const invalidationTimes = { access: new Map(), refresh: new Map() };

  /** Without `grantId` this starts a grant. With it, the grant's previous refresh token becomes invalid. */
  function issueTokens({ username, grantId = randomUUID(), generation = 0 }) {
    const claims = { username, grantId, generation: generation + 1, issuedAt: getTimestamp() };
    const expiresAt = Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000;
    generationsByGrantId.set(grantId, claims.generation);
    return {
      token_type: 'Bearer',
      access_token: encodeToken({ ...claims, type: 'access', expiresAt }),
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      refresh_token: encodeToken({ ...claims, type: 'refresh' }),
    };
  }

  /** Returns the claims of a valid token whose `type` is `access` or `refresh`, or null. */
  function verifyToken(token, type) {
    const claims = decodeToken(token);
    if (claims?.type !== type || revokedGrantIds.has(claims.grantId)) return null;
    const isInvalidated = [claims.username, ALL_USERS].some(
      (username) => claims.issuedAt <= (invalidationTimes[type].get(username) ?? 0),
    );
    const isCurrent =
      type === 'access'
        ? claims.expiresAt > Date.now()
        : claims.generation >= (generationsByGrantId.get(claims.grantId) ?? 0);
    return isCurrent && !isInvalidated ? claims : null;
  }

  /** Returns the claims of `token`, or null if this provider did not issue it. */
  function revokeGrant(token) {
    const claims = decodeToken(token);
    if (claims) revokedGrantIds.add(claims.grantId);
    return claims;
  }

  function invalidateTokens(username, types) {
    for (const type of types) invalidationTimes[type].set(username, getTimestamp());
  }

  return { issueTokens, verifyToken, revokeGrant, invalidateTokens };
}
