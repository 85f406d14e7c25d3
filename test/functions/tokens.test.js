import { inspect } from 'node:util';
import { unlinkAccount } from '../../functions/external/linking.js';
import { getInstant } from '../../functions/instants.js';
import {
  addProviderHook,
  createTestProvider,
  createUser,
  setUpContext,
} from './support/handlerEnvironment.js';

const SENT = { externalStatus: 'sent' };
const RELINK_REQUIRED = { status: 'synced', externalStatus: 'failed', externalErrorCode: 'relink-required' };

const context = setUpContext();
let user;
let survey;

beforeEach(async () => {
  user = await createUser(context);
  survey = await user.createSurvey({ stops: [{}, {}] });
});

const expireStoredToken = () => user.tokensRef.update({ accessTokenExpiresAt: getInstant(-1) });
const getRequestCounts = async () => (await user.control.getStatus()).requestCounts;

test.each([
  ['past its stored expiry', expireStoredToken],
  ['that the provider rejects', () => user.control.expireTokens()],
])(
  'an access token %s is refreshed, and the rotated refresh token is stored',
  async (_description, expireToken) => {
    await expireToken();
    expect(await survey.deliverEvent()).toMatchObject(SENT);
    await expireToken();
    expect(await (await user.createSurvey()).deliverEvent()).toMatchObject(SENT);
    expect(await getRequestCounts()).toMatchObject({ refresh: 2, checklist: 3 });
  },
);

test('concurrent runs for one user share one refresh', async () => {
  const otherSurvey = await user.createSurvey();
  await expireStoredToken();
  expect(await Promise.all([survey.deliverEvent(), otherSurvey.deliverEvent()])).toMatchObject([SENT, SENT]);
  expect(await getRequestCounts()).toMatchObject({ refresh: 1 });
});

test('the expired refresh lease of a crashed run does not block a refresh', async () => {
  await user.tokensRef.update({
    accessTokenExpiresAt: getInstant(-1),
    refreshLeaseExpiresAt: getInstant(-1),
  });
  expect(await survey.deliverEvent()).toMatchObject(SENT);
});

test('a revoked grant removes the link, and a retry succeeds after linking again', async () => {
  await user.control.revokeGrants();
  expect(await survey.deliverEvent()).toMatchObject(RELINK_REQUIRED);
  expect(await user.getProfile()).toMatchObject({ externalLinked: false, externalRelinkRequired: true });
  expect(await user.getTokens()).toBeUndefined();

  await user.completeLink(await user.getCallbackUrl());
  expect(await user.getProfile()).toMatchObject({ externalLinked: true, externalRelinkRequired: false });
  await survey.requestRetry();
  expect(await survey.deliverEvent()).toMatchObject(SENT);
});

test('an expired access token without a refresh token requires linking again', async () => {
  await user.tokensRef.update({ accessTokenExpiresAt: getInstant(-1), refreshToken: null });
  expect(await survey.deliverEvent()).toMatchObject(RELINK_REQUIRED);
  expect(await user.getProfile()).toMatchObject({ externalRelinkRequired: true });
});

test('an access token that is rejected directly after its refresh requires linking again', async () => {
  await expireStoredToken();
  expect(
    await survey.deliverEvent(addProviderHook(context, 'refreshTokens', user.control.expireTokens)),
  ).toMatchObject(RELINK_REQUIRED);
  expect(await getRequestCounts()).toMatchObject({ refresh: 1 });
});

test('a refresh with a wrong client secret keeps the link and logs no token', async () => {
  await expireStoredToken();
  const tokens = await user.getTokens();
  const provider = createTestProvider(context.providerServer.origin, {
    getClientSecret: () => 'wrong-secret',
  });
  expect(await survey.deliverEvent({ ...context, provider })).toMatchObject({
    externalErrorCode: 'unavailable',
  });
  expect(await user.getTokens()).toEqual(tokens);

  const logText = inspect(context.logger.warn.mock.calls, { depth: null });
  expect(logText).toContain('invalid_client');
  expect(logText).not.toContain(tokens.refreshToken);
});

test('unlinking during a run stops it before the next stop', async () => {
  const unlinkingContext = addProviderHook(context, 'postChecklist', () => unlinkAccount(context, user));
  expect(await survey.deliverEvent(unlinkingContext)).toMatchObject(RELINK_REQUIRED);
  expect(await getRequestCounts()).toMatchObject({ checklist: 1 });
  expect(await user.getProfile()).toMatchObject({ externalRelinkRequired: false });
});

test('unlinking during a refresh revokes the new tokens instead of storing them', async () => {
  await expireStoredToken();
  await survey.deliverEvent(addProviderHook(context, 'refreshTokens', () => unlinkAccount(context, user)));
  expect(await user.getTokens()).toBeUndefined();
  expect(await getRequestCounts()).toEqual({ checklist: 0, refresh: 1, revocation: 2 });
  expect(await user.getProfile()).toMatchObject({ externalRelinkRequired: false });
});
