// All that is specific to the checklist provider. docs/external-checklists.md gives the HTTP contract.
import * as oauth from 'oauth4webapi';
import { z } from 'zod';
import { isLoopbackUrl } from '../configuration.js';
import { getInstant } from '../instants.js';
import { ProviderError } from './ProviderError.js';

/** Linking makes up to three sequential requests within the app's 30 s timeout. */
const REQUEST_TIMEOUT_MS = 8000;
const MAX_DETAIL_LENGTH = 300;
/** 409 reports that a request with the same idempotency key is still being processed. */
const TRANSIENT_CLIENT_STATUSES = [408, 409, 429];

const accountSchema = z.object({ username: z.string().min(1).max(320) });

const formatChecklist = ({ survey, stop, speciesTotals }) => ({
  project: survey.protocol.name,
  date: stop.localDate,
  startTime: stop.localTime,
  timeZone: survey.timeZone,
  location: { name: stop.stationName, latitude: stop.lat, longitude: stop.lng },
  effort: {
    type: survey.effortType,
    durationSeconds: stop.effortSeconds,
    // travelDistanceM covers the whole survey, so it describes a stop only if there is no other.
    distanceM:
      survey.effortType === 'traveling' && survey.summary.stopCount === 1 ? survey.travelDistanceM : null,
    observerCount: survey.observers,
  },
  complete: survey.completeChecklist,
  species: speciesTotals,
});

/** Retry-After holds either seconds or an HTTP date. */
function parseRetryAfterMs(response) {
  const header = response.headers.get('retry-after');
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

async function readRefusalDetail(response) {
  const body = await response.json().catch(() => null);
  return typeof body?.message === 'string' ? [...body.message].slice(0, MAX_DETAIL_LENGTH).join('') : null;
}

async function createResourceError(response) {
  const { status, url } = response;
  const message = `${url} returned HTTP ${status}`;
  if (status === 401) return new ProviderError('token-rejected', message);
  if (status >= 400 && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status)) {
    return new ProviderError('refused', message, { detail: await readRefusalDetail(response) });
  }
  return new ProviderError('unavailable', message, { retryAfterMs: parseRetryAfterMs(response) });
}

/** The library's error is not kept as `cause`, because it can hold a token response. */
function translateError(error) {
  if (error instanceof ProviderError) return error;
  if (error.error === 'invalid_grant') {
    return new ProviderError('relink-required', 'The token endpoint returned invalid_grant');
  }
  const reason = error.error ?? error.cause?.status ?? error.cause?.code ?? error.name;
  return new ProviderError('unavailable', `Provider request failed (${reason}): ${error.message}`, {
    retryAfterMs: error.response ? parseRetryAfterMs(error.response) : 0,
  });
}

const translateErrors =
  (sendRequest) =>
  (...requestArguments) =>
    sendRequest(...requestArguments).catch((error) => Promise.reject(translateError(error)));

const mapTokenResponse = (response, currentRefreshToken = null) => ({
  accessToken: response.access_token,
  accessTokenExpiresAt: response.expires_in === undefined ? null : getInstant(response.expires_in * 1000),
  refreshToken: response.refresh_token ?? currentRefreshToken,
});

/** Each request method makes one attempt and rejects only with a ProviderError. */
export function createProvider(configuration, { getClientSecret, requestTimeoutMs = REQUEST_TIMEOUT_MS }) {
  const { authorizationUrl, tokenUrl, revocationUrl, accountUrl, checklistsUrl } = configuration;
  const server = {
    issuer: configuration.issuer,
    token_endpoint: tokenUrl,
    revocation_endpoint: revocationUrl,
  };
  const client = { client_id: configuration.clientId };
  const getClientArguments = () => [server, client, oauth.ClientSecretBasic(getClientSecret())];
  const getRequestOptions = (url) => ({
    signal: AbortSignal.timeout(requestTimeoutMs),
    [oauth.allowInsecureRequests]: isLoopbackUrl(url),
  });

  async function requestResource(accessToken, method, url, { headers, body } = {}) {
    const response = await oauth
      .protectedResourceRequest(
        accessToken,
        method,
        new URL(url),
        new Headers({ accept: 'application/json', ...headers }),
        body,
        getRequestOptions(url),
      )
      .catch((error) => {
        if (error instanceof oauth.WWWAuthenticateChallengeError) return error.response;
        throw error;
      });
    if (!response.ok) throw await createResourceError(response);
    return response;
  }

  async function createAuthorizationUrl({ state, codeVerifier, returnUrl }) {
    const url = new URL(authorizationUrl);
    const parameters = {
      response_type: 'code',
      client_id: client.client_id,
      redirect_uri: returnUrl,
      state,
      code_challenge: await oauth.calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
      ...(configuration.scope && { scope: configuration.scope }),
    };
    for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
    return url.href;
  }

  async function exchangeCode({ callbackParameters, state, codeVerifier, returnUrl }) {
    const response = await oauth.authorizationCodeGrantRequest(
      ...getClientArguments(),
      oauth.validateAuthResponse(server, client, callbackParameters, state),
      returnUrl,
      codeVerifier,
      getRequestOptions(tokenUrl),
    );
    return mapTokenResponse(await oauth.processAuthorizationCodeResponse(server, client, response));
  }

  async function refreshTokens(refreshToken) {
    const options = getRequestOptions(tokenUrl);
    const response = await oauth.refreshTokenGrantRequest(...getClientArguments(), refreshToken, options);
    return mapTokenResponse(await oauth.processRefreshTokenResponse(server, client, response), refreshToken);
  }

  async function revokeTokens({ accessToken, refreshToken }) {
    if (!revocationUrl) return;
    const options = getRequestOptions(revocationUrl);
    await oauth.processRevocationResponse(
      await oauth.revocationRequest(...getClientArguments(), refreshToken ?? accessToken, options),
    );
  }

  async function fetchUsername(accessToken) {
    const response = await requestResource(accessToken, 'GET', accountUrl);
    return accountSchema.parse(await response.json()).username;
  }

  async function postChecklist(accessToken, checklist) {
    const response = await requestResource(accessToken, 'POST', checklistsUrl, {
      headers: { 'content-type': 'application/json', 'idempotency-key': checklist.idempotencyKey },
      body: JSON.stringify(formatChecklist(checklist)),
    });
    await response.body?.cancel();
  }

  return {
    name: configuration.name,
    createAuthorizationUrl,
    exchangeCode: translateErrors(exchangeCode),
    refreshTokens: translateErrors(refreshTokens),
    revokeTokens: translateErrors(revokeTokens),
    fetchUsername: translateErrors(fetchUsername),
    postChecklist: translateErrors(postChecklist),
  };
}
