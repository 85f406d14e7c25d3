import { createHash, randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { sendJson } from '../httpServer.js';
import { CLIENT_ID, CLIENT_SECRET, PROVIDER_PASSWORD } from './functionsConfiguration.js';
import { renderInvalidRequestPage, renderSignInPage, sendHtml } from './pages.js';

const CODE_LIFETIME_MS = 5 * 60000;
const REDIRECT_URI_PATTERN = /^(pipitpoint:\/\/|http:\/\/(127\.0\.0\.1|localhost):\d+\/)external-link$/;

const readForm = async (request) => new URLSearchParams(await text(request));

const isValidAuthorizationRequest = (query) =>
  query.get('response_type') === 'code' &&
  query.get('client_id') === CLIENT_ID &&
  REDIRECT_URI_PATTERN.test(query.get('redirect_uri')) &&
  query.get('code_challenge_method') === 'S256' &&
  query.has('code_challenge') &&
  query.has('state');

function isAuthenticatedClient(request) {
  const credentials = request.headers.authorization?.match(/^Basic (.+)$/)?.[1] ?? '';
  const [id, secret] = Buffer.from(credentials, 'base64').toString().split(':').map(decodeURIComponent);
  return id === CLIENT_ID && secret === CLIENT_SECRET;
}

const requireValidQuery = (handleRequest) => (request, response, query) =>
  isValidAuthorizationRequest(query)
    ? handleRequest(request, response, query)
    : sendHtml(response, 400, renderInvalidRequestPage());

const requireClient = (handleRequest) => (request, response) =>
  isAuthenticatedClient(request)
    ? handleRequest(request, response)
    : sendJson(response, 401, { error: 'invalid_client' });

function redirectToClient(response, query, result) {
  const parameters = new URLSearchParams({ ...result, state: query.get('state') });
  response.writeHead(303, { location: `${query.get('redirect_uri')}?${parameters}` }).end();
}

export function createOAuthRoutes({ tokenStore, requestLog }) {
  const authorizationsByCode = new Map();

  async function handleSignIn(request, response, query) {
    const form = await readForm(request);
    if (form.get('decision') === 'cancel') {
      return redirectToClient(response, query, { error: 'access_denied' });
    }
    const username = form.get('username')?.trim();
    if (!username || form.get('password') !== PROVIDER_PASSWORD) {
      const errorMessage = username ? 'That password is not right.' : 'Enter a username.';
      return sendHtml(response, 200, renderSignInPage({ username, errorMessage }));
    }
    const code = randomUUID();
    authorizationsByCode.set(code, { username, query, expiresAt: Date.now() + CODE_LIFETIME_MS });
    return redirectToClient(response, query, { code });
  }

  function redeemCode(form) {
    const authorization = authorizationsByCode.get(form.get('code'));
    authorizationsByCode.delete(form.get('code'));
    const codeVerifier = form.get('code_verifier') ?? '';
    const isValid =
      authorization?.expiresAt > Date.now() &&
      authorization.query.get('redirect_uri') === form.get('redirect_uri') &&
      authorization.query.get('code_challenge') ===
        createHash('sha256').update(codeVerifier).digest('base64url');
    return isValid ? { username: authorization.username } : null;
  }

  function redeemRefreshToken(form) {
    const claims = tokenStore.verifyToken(form.get('refresh_token'), 'refresh');
    if (claims) requestLog.push({ type: 'refresh', username: claims.username });
    return claims;
  }

  const redeemersByGrantType = new Map([
    ['authorization_code', redeemCode],
    ['refresh_token', redeemRefreshToken],
  ]);

  async function handleTokenRequest(request, response) {
    const form = await readForm(request);
    const redeemGrant = redeemersByGrantType.get(form.get('grant_type'));
    if (!redeemGrant) return sendJson(response, 400, { error: 'unsupported_grant_type' });
    const grant = redeemGrant(form);
    if (!grant) return sendJson(response, 400, { error: 'invalid_grant' });
    return sendJson(response, 200, tokenStore.issueTokens(grant));
  }

  async function handleRevocation(request, response) {
    const claims = tokenStore.revokeGrant((await readForm(request)).get('token'));
    if (claims) requestLog.push({ type: 'revocation', username: claims.username });
    sendJson(response, 200, {});
  }

  return {
    'GET /authorize': requireValidQuery((_request, response) => sendHtml(response, 200, renderSignInPage())),
    'POST /authorize': requireValidQuery(handleSignIn),
    'POST /token': requireClient(handleTokenRequest),
    'POST /revoke': requireClient(handleRevocation),
  };
}
