import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { sendJson } from '../httpServer.js';
import { MODES } from './checklistRoutes.js';
import { renderChecklistsPage, sendHtml } from './pages.js';
import { ALL_USERS } from './tokenStore.js';

/** Each checklist request consumes one entry of `nextModes`; `mode` applies once that list is empty. */
const settingsSchema = z.object({
  mode: z.enum(MODES),
  nextModes: z.array(z.enum(MODES)).default(() => []),
});

const getUsername = (query) => query.get('username') || ALL_USERS;

export function createControlRoutes({ tokenStore, requestLog, checklists, settingsByUsername }) {
  function getStatus(query) {
    const username = getUsername(query);
    const matchesUser = (entry) => username === ALL_USERS || entry.username === username;
    const requestCounts = { checklist: 0, refresh: 0, revocation: 0 };
    for (const { type } of requestLog.filter(matchesUser)) requestCounts[type] += 1;
    const { mode } = settingsByUsername.get(username) ?? settingsByUsername.get(ALL_USERS);
    return { mode, checklists: checklists.filter(matchesUser), requestCounts };
  }

  async function updateSettings(request, response, query) {
    const { data, error } = settingsSchema.safeParse(await json(request).catch(() => null));
    if (error) return sendJson(response, 400, { error: z.prettifyError(error) });
    settingsByUsername.set(getUsername(query), data);
    return sendJson(response, 200, getStatus(query));
  }

  const createInvalidationHandler = (tokenTypes) => (_request, response, query) => {
    tokenStore.invalidateTokens(getUsername(query), tokenTypes);
    sendJson(response, 200, getStatus(query));
  };

  return {
    'GET /': (_request, response, query) => sendHtml(response, 200, renderChecklistsPage(getStatus(query))),
    'GET /control': (_request, response, query) => sendJson(response, 200, getStatus(query)),
    'PUT /control': updateSettings,
    'POST /control/expire-tokens': createInvalidationHandler(['access']),
    'POST /control/revoke-grants': createInvalidationHandler(['access', 'refresh']),
  };
}
