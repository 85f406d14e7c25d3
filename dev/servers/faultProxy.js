import { json, text } from 'node:stream/consumers';
import { getOrigin } from '../environment/addresses.js';
import { sendJson, startHttpServer } from './httpServer.js';

const ALL_USERS = '*';

function getUserId(request) {
  const tokenPayload = request.headers.authorization?.split('.')[1];
  return tokenPayload ? JSON.parse(Buffer.from(tokenPayload, 'base64url')).user_id : null;
}

/**
 * An HTTP proxy in front of the Firestore emulator.
 *
 * `PUT /control?userId=` with `{mode}` sets the fault for one user, or for all users without `userId`:
 * `none`, `error` (HTTP 503), `stall` (held, then forwarded when the mode changes) or `drop-response`
 * (forwarded, then the connection is closed). `GET /control?userId=` returns `{mode, commits}`, where each
 * commit lists the document names of one write request.
 */
export function startFaultProxy({ port, targetPort }) {
  const modes = new Map();
  const commitsByUserId = new Map();
  let modeListeners = [];
  const getMode = (userId) => modes.get(userId) ?? modes.get(ALL_USERS) ?? 'none';

  async function handleControl(request, response, userId) {
    if (request.method === 'PUT') {
      modes.set(userId, (await json(request)).mode);
      modeListeners.forEach((listener) => listener());
      modeListeners = [];
    }
    sendJson(response, 200, { mode: getMode(userId), commits: commitsByUserId.get(userId) ?? [] });
  }

  async function handleFirestoreRequest(request, response, url) {
    const userId = getUserId(request);
    const body = await text(request);
    if (url.pathname.endsWith(':commit')) {
      const documentNames = JSON.parse(body).writes.map(
        (write) => write.update?.name ?? write.delete ?? write.verify,
      );
      commitsByUserId.set(userId, [...(commitsByUserId.get(userId) ?? []), documentNames]);
    }
    while (getMode(userId) === 'stall') await new Promise((resolve) => modeListeners.push(resolve));
    if (getMode(userId) === 'error') {
      sendJson(response, 503, {
        error: { code: 503, status: 'UNAVAILABLE', message: 'Injected server error' },
      });
      return;
    }
    const { authorization } = request.headers;
    const upstream = await fetch(getOrigin(targetPort) + url.pathname + url.search, {
      method: request.method,
      headers: { 'content-type': 'text/plain', ...(authorization && { authorization }) },
      body: body || undefined,
    });
    const upstreamBody = await upstream.text();
    if (getMode(userId) === 'drop-response') response.destroy();
    else response.writeHead(upstream.status, { 'content-type': 'application/json' }).end(upstreamBody);
  }

  return startHttpServer(port, (request, response, url) =>
    url.pathname === '/control'
      ? handleControl(request, response, url.searchParams.get('userId') ?? ALL_USERS)
      : handleFirestoreRequest(request, response, url),
  );
}
