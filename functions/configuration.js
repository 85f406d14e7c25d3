import { z } from 'zod';

const DEFAULT_RETURN_URL = 'pipitpoint://external-link';
const LOOPBACK_HOSTNAMES = ['127.0.0.1', '[::1]', 'localhost'];

export const isLoopbackUrl = (url) => LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);

const endpointSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(
    (url) => new URL(url).protocol === 'https:' || isLoopbackUrl(url),
    'The URL must use https unless its host is a loopback address',
  );

const providerEnvironmentSchema = z.object({
  EXTERNAL_PROVIDER_NAME: z.string(),
  EXTERNAL_CLIENT_ID: z.string(),
  EXTERNAL_SCOPE: z.string().optional(),
  EXTERNAL_ISSUER: endpointSchema.optional(),
  EXTERNAL_AUTHORIZATION_URL: endpointSchema,
  EXTERNAL_TOKEN_URL: endpointSchema,
  EXTERNAL_REVOCATION_URL: endpointSchema.optional(),
  EXTERNAL_ACCOUNT_URL: endpointSchema,
  EXTERNAL_CHECKLISTS_URL: endpointSchema,
});

/** Returns null without EXTERNAL_PROVIDER_NAME. Throws an error that names each missing or invalid variable. */
export function parseProviderConfiguration(environment) {
  if (!environment.EXTERNAL_PROVIDER_NAME) return null;
  const { data, error } = providerEnvironmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (error) throw new Error(`Invalid external provider configuration:\n${z.prettifyError(error)}`);
  return {
    name: data.EXTERNAL_PROVIDER_NAME,
    clientId: data.EXTERNAL_CLIENT_ID,
    scope: data.EXTERNAL_SCOPE,
    issuer: data.EXTERNAL_ISSUER ?? new URL(data.EXTERNAL_AUTHORIZATION_URL).origin,
    authorizationUrl: data.EXTERNAL_AUTHORIZATION_URL,
    tokenUrl: data.EXTERNAL_TOKEN_URL,
    revocationUrl: data.EXTERNAL_REVOCATION_URL,
    accountUrl: data.EXTERNAL_ACCOUNT_URL,
    checklistsUrl: data.EXTERNAL_CHECKLISTS_URL,
  };
}

export const parseReturnUrls = (environment) =>
  (environment.EXTERNAL_RETURN_URLS || DEFAULT_RETURN_URL)
    .split(',')
    .map((url) => url.trim())
    .filter(Boolean);
