import { existsSync, readFileSync, writeFileSync } from 'node:fs';

export const CLIENT_ID = 'pipitpoint-dev';
export const CLIENT_SECRET = 'stand-in-client-secret';
export const PROVIDER_NAME = 'Demo Bird Lists';
export const PROVIDER_PASSWORD = 'birding-demo';

const SECRET_PATH = 'functions/.secret.local';

/** Returns the variables that point the functions at the stand-in provider on `origin`. */
export const getProviderEnvironment = (origin) => ({
  EXTERNAL_PROVIDER_NAME: PROVIDER_NAME,
  EXTERNAL_CLIENT_ID: CLIENT_ID,
  EXTERNAL_SCOPE: 'checklists:write',
  EXTERNAL_AUTHORIZATION_URL: `${origin}/authorize`,
  EXTERNAL_TOKEN_URL: `${origin}/token`,
  EXTERNAL_REVOCATION_URL: `${origin}/revoke`,
  EXTERNAL_ACCOUNT_URL: `${origin}/account`,
  EXTERNAL_CHECKLISTS_URL: `${origin}/checklists`,
});

/**
 * Without this file the Functions emulator requests the secret from Secret Manager. A current file is not
 * rewritten, because another emulator instance may be reading it.
 */
export function writeEmulatorSecret() {
  const content = `EXTERNAL_CLIENT_SECRET=${CLIENT_SECRET}\n`;
  if (!existsSync(SECRET_PATH) || readFileSync(SECRET_PATH, 'utf8') !== content) {
    writeFileSync(SECRET_PATH, content);
  }
}
