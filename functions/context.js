import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { defineSecret } from 'firebase-functions/params';
import { parseProviderConfiguration, parseReturnUrls } from './configuration.js';
import { RETRY_POLICY } from './external/forwarding.js';
import { createProvider } from './external/provider.js';

export const clientSecret = defineSecret('EXTERNAL_CLIENT_SECRET');

/** An invalid configuration is logged and disables the provider, so that account deletion still works. */
function loadProvider() {
  try {
    const configuration = parseProviderConfiguration(process.env);
    return configuration && createProvider(configuration, { getClientSecret: () => clientSecret.value() });
  } catch (error) {
    logger.error(error.message);
    return null;
  }
}

function createContext() {
  const app = initializeApp();
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    logger,
    provider: loadProvider(),
    returnUrls: parseReturnUrls(process.env),
    retryPolicy: RETRY_POLICY,
  };
}

let context;

/** Returns the handlers' dependencies. They are created on first use: deployment loads this module too. */
export const getContext = () => (context ??= createContext());
