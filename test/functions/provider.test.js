import { sendJson, startHttpServer } from '../../dev/servers/httpServer.js';
import { getProviderEnvironment } from '../../dev/servers/provider/functionsConfiguration.js';
import { startProvider } from '../../dev/servers/provider/index.js';
import { parseProviderConfiguration, parseReturnUrls } from '../../functions/configuration.js';
import { createTestProvider, createUser, setUpContext } from './support/handlerEnvironment.js';

const context = setUpContext();

describe('configuration', () => {
  const environment = getProviderEnvironment('https://provider.example');

  test('has no provider without a name', () => {
    expect(parseProviderConfiguration({})).toBeNull();
    expect(parseProviderConfiguration({ ...environment, EXTERNAL_PROVIDER_NAME: '' })).toBeNull();
  });

  test('treats an empty optional variable as unset', () => {
    expect(
      parseProviderConfiguration({ ...environment, EXTERNAL_ISSUER: '', EXTERNAL_REVOCATION_URL: '' }),
    ).toMatchObject({ issuer: 'https://provider.example', revocationUrl: undefined });
  });

  test.each([
    ['EXTERNAL_CLIENT_ID', ''],
    ['EXTERNAL_ACCOUNT_URL', 'not a URL'],
    ['EXTERNAL_TOKEN_URL', 'http://provider.example/token'],
    ['EXTERNAL_CHECKLISTS_URL', 'http://localhost.provider.example/checklists'],
  ])('names %s when its value is %j', (name, value) => {
    expect(() => parseProviderConfiguration({ ...environment, [name]: value })).toThrow(name);
  });

  test('reads return URLs as a comma-separated list', () => {
    expect(parseReturnUrls({ EXTERNAL_RETURN_URLS: 'first://link, second://link,' })).toEqual([
      'first://link',
      'second://link',
    ]);
  });
});

test.each([
  [400, { message: 'x'.repeat(1000) }, { code: 'refused', detail: 'x'.repeat(300) }],
  [403, { message: { text: 'Not a string' } }, { code: 'refused', detail: null }],
  [401, {}, { code: 'token-rejected' }],
  ...[200, 302, 408, 409, 429, 500].map((status) => [status, {}, { code: 'unavailable' }]),
])('HTTP %d without a username maps to a ProviderError', async (status, body, expected) => {
  const server = await startHttpServer(0, (_request, response) => sendJson(response, status, body));
  const request = createTestProvider(server.origin).fetchUsername('token').finally(server.close);
  await expect(request).rejects.toMatchObject({ name: 'ProviderError', ...expected });
});

describe('the stand-in provider', () => {
  test('accepts a refresh token once', async () => {
    const { refreshToken } = await (await createUser(context)).getTokens();
    await context.provider.refreshTokens(refreshToken);
    await expect(context.provider.refreshTokens(refreshToken)).rejects.toMatchObject({
      code: 'relink-required',
    });
  });

  test('accepts the tokens of another instance, unless they are altered', async () => {
    const user = await createUser(context);
    const { accessToken, refreshToken } = await user.getTokens();
    const server = await startProvider({ port: 0 });
    try {
      const provider = createTestProvider(server.origin);
      expect(await provider.fetchUsername(accessToken)).toBe(user.userId);
      expect(await provider.refreshTokens(refreshToken)).toMatchObject({ accessToken: expect.any(String) });
      await expect(provider.fetchUsername(`x${accessToken}`)).rejects.toMatchObject({
        code: 'token-rejected',
      });
    } finally {
      await server.close();
    }
  });

  test('reports a wrong password and escapes the username', async () => {
    const { authorizationUrl } = await (await createUser(context, { linked: false })).beginLink();
    const body = new URLSearchParams({ username: '"><b>', password: 'wrong' });
    const html = await (await fetch(authorizationUrl, { method: 'POST', body, redirect: 'manual' })).text();
    expect(html).toContain('That password is not right.');
    expect(html).toContain('value="&#34;&#62;&#60;b&#62;"');
  });

  test('lists received checklists with escaped text', async () => {
    const user = await createUser(context);
    const stops = [{ station: { name: '<b>Pond' }, observations: [{ speciesCode: 'BADO', count: 2 }] }];
    await (await user.createSurvey({ stops })).deliverEvent();
    const html = await (await fetch(context.providerServer.origin)).text();
    expect(html).toContain('<h2>&#60;b&#62;Pond</h2>');
    expect(html).toContain('2 × Barred Owl');
  });
});
