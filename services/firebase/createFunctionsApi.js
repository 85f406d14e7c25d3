import { httpsCallable } from 'firebase/functions';
import { REQUEST_TIMEOUT_MS, withTimeout } from './withTimeout.js';

const CALLABLE_NAMES = [
  'getExternalProvider',
  'beginExternalLink',
  'completeExternalLink',
  'unlinkExternalAccount',
  'retryExternalSync',
  'deleteAccount',
];

/** The SDK's own timeout starts after the ID token is fetched, so `withTimeout` bounds the whole call. */
export function createFunctionsApi(functions) {
  const createCaller = (name) => async (data) =>
    (await withTimeout(httpsCallable(functions, name, { timeout: REQUEST_TIMEOUT_MS })(data))).data;
  return Object.fromEntries(CALLABLE_NAMES.map((name) => [name, createCaller(name)]));
}
