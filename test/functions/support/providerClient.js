import { PROVIDER_PASSWORD } from '../../../dev/servers/provider/functionsConfiguration.js';

export const RETURN_URL = 'pipitpoint://external-link';

/** Submits the provider's sign-in form and returns the URL that the browser is redirected to. */
export async function submitSignInForm(authorizationUrl, fields) {
  const body = new URLSearchParams({ password: PROVIDER_PASSWORD, decision: 'allow', ...fields });
  const response = await fetch(authorizationUrl, { method: 'POST', body, redirect: 'manual' });
  return response.headers.get('location');
}

/** The stand-in provider's control API for one external account. */
export function createProviderControl(origin, username) {
  async function sendRequest(method, path, body) {
    const url = `${origin}${path}?${new URLSearchParams({ username })}`;
    const response = await fetch(url, { method, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${method} ${url} returned HTTP ${response.status}`);
    return response.json();
  }
  return {
    getStatus: () => sendRequest('GET', '/control'),
    setMode: (mode, nextModes) => sendRequest('PUT', '/control', { mode, nextModes }),
    expireTokens: () => sendRequest('POST', '/control/expire-tokens'),
    revokeGrants: () => sendRequest('POST', '/control/revoke-grants'),
  };
}
