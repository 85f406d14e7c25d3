import { sendJson, startHttpServer } from '../httpServer.js';
import { createChecklistRoutes } from './checklistRoutes.js';
import { createControlRoutes } from './controlRoutes.js';
import { createOAuthRoutes } from './oauthRoutes.js';
import { ALL_USERS, createTokenStore } from './tokenStore.js';

/** Starts the stand-in checklist provider that docs/external-checklists.md describes. Returns `{origin, close}`. */
export function startProvider({ port }) {
  const state = {
    tokenStore: createTokenStore(),
    requestLog: [],
    checklists: [],
    settingsByUsername: new Map([[ALL_USERS, { mode: 'accept', nextModes: [] }]]),
  };
  const routes = {
    ...createOAuthRoutes(state),
    ...createChecklistRoutes(state),
    ...createControlRoutes(state),
  };

  return startHttpServer(port, (request, response, url) => {
    const route = `${request.method} ${url.pathname}`;
    if (!routes[route]) return sendJson(response, 404, { message: `No route matches ${route}.` });
    return routes[route](request, response, url.searchParams);
  });
}
