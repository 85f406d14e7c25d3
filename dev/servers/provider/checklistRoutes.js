import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { sendJson } from '../httpServer.js';
import { ALL_USERS } from './tokenStore.js';

export const REFUSAL_MESSAGE = 'This account cannot add checklists at the moment.';

/** Strict, so that a field outside the documented contract is refused. */
const checklistSchema = z.strictObject({
  project: z.string(),
  date: z.iso.date(),
  startTime: z.iso.time({ precision: -1 }),
  timeZone: z.string(),
  location: z.strictObject({ name: z.string().nullable(), latitude: z.number(), longitude: z.number() }),
  effort: z.strictObject({
    type: z.enum(['stationary', 'traveling', 'incidental']),
    durationSeconds: z.int().min(0),
    distanceM: z.int().nullable(),
    observerCount: z.int().min(1),
  }),
  complete: z.boolean(),
  species: z.array(
    z.strictObject({
      code: z.string(),
      commonName: z.string(),
      scientificName: z.string(),
      count: z.int().min(1),
    }),
  ),
});

/** Responses of the modes in which a checklist is not stored. */
const FAULT_RESPONDERS = {
  refuse: (response) => sendJson(response, 422, { message: REFUSAL_MESSAGE }),
  error: (response) => sendJson(response, 503, { message: 'Injected server error' }),
  'rate-limit': (response) =>
    sendJson(response.setHeader('retry-after', '1'), 429, { message: 'Injected rate limit' }),
  stall: () => {},
};

export const MODES = ['accept', 'drop-response', ...Object.keys(FAULT_RESPONDERS)];

export function createChecklistRoutes({ tokenStore, requestLog, checklists, settingsByUsername }) {
  const requireAccessToken = (handleRequest) => (request, response) => {
    const claims = tokenStore.verifyToken(
      request.headers.authorization?.match(/^Bearer (.+)$/)?.[1],
      'access',
    );
    if (claims) return handleRequest(request, response, claims.username);
    response.setHeader('www-authenticate', 'Bearer error="invalid_token"');
    return sendJson(response, 401, { message: 'The access token is invalid.' });
  };

  function consumeMode(username) {
    const settings = settingsByUsername.get(username) ?? settingsByUsername.get(ALL_USERS);
    return settings.nextModes.shift() ?? settings.mode;
  }

  async function handleChecklist(request, response, username) {
    const { data, error } = checklistSchema.safeParse(await json(request).catch(() => null));
    const idempotencyKey = request.headers['idempotency-key'];
    requestLog.push({ type: 'checklist', username });
    if (!idempotencyKey) {
      return sendJson(response, 400, { message: 'The Idempotency-Key header is missing.' });
    }
    if (error) return sendJson(response, 422, { message: z.prettifyError(error) });
    const mode = consumeMode(username);
    if (mode in FAULT_RESPONDERS) return FAULT_RESPONDERS[mode](response);

    const existing = checklists.find(
      (entry) => entry.username === username && entry.idempotencyKey === idempotencyKey,
    );
    const id = existing?.id ?? randomUUID();
    if (!existing) checklists.push({ id, username, idempotencyKey, ...data });
    return mode === 'drop-response' ? response.destroy() : sendJson(response, existing ? 200 : 201, { id });
  }

  return {
    'GET /account': requireAccessToken((_request, response, username) =>
      sendJson(response, 200, { username }),
    ),
    'POST /checklists': requireAccessToken(handleChecklist),
  };
}
