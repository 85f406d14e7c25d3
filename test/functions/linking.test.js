import { beginLink, describeProvider, unlinkAccount } from '../../functions/external/linking.js';
import { getInstant } from '../../functions/instants.js';
import { createTestProvider, createUser, setUpContext } from './support/handlerEnvironment.js';
import { RETURN_URL, submitSignInForm } from './support/providerClient.js';

const context = setUpContext();
const createUnlinkedUser = () => createUser(context, { linked: false });
const getWrongSecretContext = () => ({
  ...context,
  provider: createTestProvider(context.providerServer.origin, { getClientSecret: () => 'wrong-secret' }),
});

test('linking stores the tokens apart from the profile', async () => {
  const user = await createUnlinkedUser();
  const callbackUrl = await user.getCallbackUrl({ username: 'mésange' });
  expect(callbackUrl).toMatch(/^pipitpoint:\/\/external-link\?code=.+&state=.+$/);
  expect(await user.completeLink(callbackUrl)).toEqual({ externalUsername: 'mésange' });
  expect(await user.getProfile()).toEqual({
    id: user.userId,
    autoSyncExternal: true,
    externalLinked: true,
    externalUsername: 'mésange',
    externalRelinkRequired: false,
  });
  expect(await context.provider.fetchUsername((await user.getTokens()).accessToken)).toBe('mésange');
  expect(await user.listLinkStates()).toEqual([]);
});

test('cancelling changes nothing, and the same authorization URL still works', async () => {
  const user = await createUnlinkedUser();
  const { authorizationUrl } = await user.beginLink();
  const callbackUrl = await submitSignInForm(authorizationUrl, { decision: 'cancel' });
  await expect(user.completeLink(callbackUrl)).rejects.toMatchObject({ code: 'cancelled' });
  expect(await user.getProfile()).toEqual({ id: user.userId, autoSyncExternal: true });

  await user.completeLink(await submitSignInForm(authorizationUrl, { username: 'observer' }));
  expect(await user.getProfile()).toMatchObject({ externalLinked: true });
});

test('linking another external account revokes the previous one, and linking the same one does not', async () => {
  const user = await createUser(context);
  await user.completeLink(await user.getCallbackUrl());
  expect((await user.control.getStatus()).requestCounts.revocation).toBe(0);
  await user.completeLink(await user.getCallbackUrl({ username: 'second-account' }));
  expect((await user.control.getStatus()).requestCounts.revocation).toBe(1);
  expect(await user.getProfile()).toMatchObject({ externalUsername: 'second-account' });
});

test('a wrong client secret gives unavailable and no link', async () => {
  const user = await createUnlinkedUser();
  await expect(user.completeLink(await user.getCallbackUrl(), getWrongSecretContext())).rejects.toMatchObject(
    { code: 'unavailable' },
  );
  expect(await user.getTokens()).toBeUndefined();
});

test.each(['http://127.0.0.1:8081/external-link', `${RETURN_URL}/other`, `${RETURN_URL}?next=other`, ''])(
  'the default allow-list rejects returnUrl %j',
  async (returnUrl) => {
    await expect(beginLink(context, { userId: 'user-1', returnUrl })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  },
);

describe('state', () => {
  const expectDenied = (promise) => expect(promise).rejects.toMatchObject({ code: 'permission-denied' });

  test('is single-use, also with a new code', async () => {
    const user = await createUnlinkedUser();
    const { authorizationUrl } = await user.beginLink();
    await user.completeLink(await submitSignInForm(authorizationUrl, { username: 'first' }));
    await expectDenied(user.completeLink(await submitSignInForm(authorizationUrl, { username: 'second' })));
    expect(await user.getProfile()).toMatchObject({ externalUsername: 'first' });
  });

  test('expires', async () => {
    const user = await createUnlinkedUser();
    const callbackUrl = await user.getCallbackUrl();
    await (await user.listLinkStates())[0].ref.update({ expiresAt: getInstant(-1) });
    await expectDenied(user.completeLink(callbackUrl));
    expect(await user.getTokens()).toBeUndefined();
  });

  test('cannot be completed or consumed by another user', async () => {
    const [user, otherUser] = [await createUnlinkedUser(), await createUnlinkedUser()];
    const callbackUrl = await user.getCallbackUrl();
    await expectDenied(otherUser.completeLink(callbackUrl));
    expect(await otherUser.getTokens()).toBeUndefined();
    expect(await user.completeLink(callbackUrl)).toEqual({ externalUsername: user.userId });
  });

  test('does not redeem the code of another sign-in (PKCE)', async () => {
    const [user, otherUser] = [await createUnlinkedUser(), await createUnlinkedUser()];
    const callbackUrl = new URL(await user.getCallbackUrl());
    callbackUrl.searchParams.set('code', new URL(await otherUser.getCallbackUrl()).searchParams.get('code'));
    await expectDenied(user.completeLink(callbackUrl.href));
  });

  test.each(['code=1', 'code=1&state=', 'code=1&state=a/b', `code=1&state=${'a'.repeat(43)}`])(
    'is rejected in the query %s',
    async (query) => {
      await expectDenied((await createUnlinkedUser()).completeLink(`${RETURN_URL}?${query}`));
    },
  );

  test('is reused by repeated calls', async () => {
    const user = await createUnlinkedUser();
    expect(await user.beginLink()).toEqual(await user.beginLink());
    expect(await user.listLinkStates()).toHaveLength(1);
  });

  test('is not reused near its expiry, and its sign-in can still finish', async () => {
    const user = await createUnlinkedUser();
    const callbackUrl = await user.getCallbackUrl();
    await (await user.listLinkStates())[0].ref.update({ expiresAt: getInstant(5 * 60000) });
    expect(Date.parse((await user.beginLink()).expiresAt)).toBeGreaterThan(Date.now() + 15 * 60000);
    expect(await user.completeLink(callbackUrl)).toEqual({ externalUsername: user.userId });
  });

  test('is deleted by the next call once it has expired', async () => {
    const user = await createUnlinkedUser();
    await user.beginLink();
    const [expiredState] = await user.listLinkStates();
    await expiredState.ref.update({ expiresAt: getInstant(-1) });
    await user.beginLink();
    expect((await expiredState.ref.get()).exists).toBe(false);
  });
});

describe('unlinking', () => {
  const UNLINKED_FIELDS = { externalLinked: false, externalUsername: null, externalRelinkRequired: false };

  test('revokes and deletes the tokens, and can be repeated', async () => {
    const user = await createUser(context);
    const { accessToken } = await user.getTokens();
    await unlinkAccount(context, user);
    await unlinkAccount(context, user);
    expect(await user.getProfile()).toMatchObject(UNLINKED_FIELDS);
    expect(await user.getTokens()).toBeUndefined();
    await expect(context.provider.fetchUsername(accessToken)).rejects.toMatchObject({
      code: 'token-rejected',
    });
  });

  test.each([
    ['revocation fails', getWrongSecretContext],
    ['the provider is no longer configured', () => ({ ...context, provider: null })],
  ])('succeeds when %s', async (_description, getUnlinkContext) => {
    const user = await createUser(context);
    await unlinkAccount(getUnlinkContext(), user);
    expect(await user.getProfile()).toMatchObject(UNLINKED_FIELDS);
    expect(await user.getTokens()).toBeUndefined();
  });
});

test('linking is unavailable without a provider', async () => {
  const unconfiguredContext = { ...context, provider: null };
  expect(describeProvider(unconfiguredContext)).toEqual({ available: false, name: null });
  await expect(
    beginLink(unconfiguredContext, { userId: 'user-1', returnUrl: RETURN_URL }),
  ).rejects.toMatchObject({ code: 'failed-precondition' });
});
