import { REFUSAL_MESSAGE } from '../../dev/servers/provider/checklistRoutes.js';
import { getProgressRef, getRetryRequestsRef } from '../../functions/documents.js';
import { RETRY_POLICY } from '../../functions/external/forwarding.js';
import { requestRetry, startRun } from '../../functions/external/forwardingState.js';
import { unlinkAccount } from '../../functions/external/linking.js';
import { getInstant } from '../../functions/instants.js';
import {
  addProviderHook,
  createTestProvider,
  createUser,
  setUpContext,
} from './support/handlerEnvironment.js';

const THREE_STOPS = { stops: [{}, {}, {}] };
const SENT = { status: 'synced', externalStatus: 'sent', externalErrorCode: null, externalErrorDetail: null };
const UNAVAILABLE = { status: 'synced', externalStatus: 'failed', externalErrorCode: 'unavailable' };

const context = setUpContext();
let user;

beforeEach(async () => {
  user = await createUser(context);
});

async function getProviderCounts() {
  const { checklists, requestCounts } = await user.control.getStatus();
  return { checklistCount: checklists.length, requestCount: requestCounts.checklist };
}

describe('content', () => {
  test('is one checklist per counted stop, with totals and effort and without bird positions', async () => {
    const observations = [
      { speciesCode: 'AMRO', count: 2, distanceM: 80, comment: 'At the nest' },
      { speciesCode: 'SOSP' },
      { speciesCode: 'AMRO' },
    ];
    const survey = await user.createSurvey({
      observers: 2,
      stops: [{ observations, durationSeconds: 500 }, { skipReason: 'Road closed' }, {}],
    });
    expect(await survey.deliverEvent()).toMatchObject(SENT);
    expect((await user.control.getStatus()).checklists).toEqual([
      {
        id: expect.any(String),
        idempotencyKey: expect.stringMatching(/^[0-9a-f]{64}$/),
        username: user.userId,
        project: 'Test project',
        date: '2027-06-01',
        startTime: '06:00',
        timeZone: 'America/Toronto',
        location: { name: 'Station 1', latitude: survey.stops[0].lat, longitude: survey.stops[0].lng },
        effort: { type: 'stationary', durationSeconds: 300, distanceM: null, observerCount: 2 },
        complete: true,
        species: [
          { code: 'AMRO', commonName: 'American Robin', scientificName: 'Turdus migratorius', count: 3 },
          { code: 'SOSP', commonName: 'Song Sparrow', scientificName: 'Melospiza melodia', count: 1 },
        ],
      },
      expect.objectContaining({ startTime: '06:20', species: [] }),
    ]);
  });

  test('gives the distance of a traveling checklist and marks an incomplete one', async () => {
    const survey = await user.createSurvey({
      effortType: 'traveling',
      travelDistanceM: 1500,
      allSpeciesReported: false,
    });
    await survey.deliverEvent();
    expect((await user.control.getStatus()).checklists).toMatchObject([
      { complete: false, effort: { type: 'traveling', distanceM: 1500 } },
    ]);
  });

  test('that is malformed fails its own stop only', async () => {
    const survey = await user.createSurvey(THREE_STOPS);
    await survey.ref
      .collection('stops')
      .doc(survey.stops[0].id)
      .update({ observations: [null] });
    expect(await survey.deliverEvent()).toMatchObject({
      externalStatus: 'failed',
      externalErrorCode: 'refused',
    });
    expect(await getProviderCounts()).toEqual({ checklistCount: 2, requestCount: 2 });
  });
});

describe('externalStatus is off', () => {
  test.each([
    ['without a link', () => unlinkAccount(context, user)],
    ['with auto-sync off', () => user.profileRef.update({ autoSyncExternal: false })],
    ['without a profile', () => user.profileRef.delete()],
  ])('%s, also on a redelivery after that has changed', async (_description, disableForwarding) => {
    const profile = await user.getProfile();
    await disableForwarding();
    const survey = await user.createSurvey();
    expect(await survey.deliverEvent()).toMatchObject({ externalStatus: 'off' });
    await user.profileRef.set(profile);
    expect(await survey.deliverEvent()).toMatchObject({ externalStatus: 'off' });
    expect(await getProviderCounts()).toEqual({ checklistCount: 0, requestCount: 0 });
  });

  test('without a configured provider', async () => {
    const survey = await user.createSurvey();
    expect(await survey.deliverEvent({ ...context, provider: null })).toMatchObject({
      externalStatus: 'off',
    });
  });
});

describe('event delivery', () => {
  test('repeated after success posts nothing', async () => {
    const survey = await user.createSurvey(THREE_STOPS);
    await survey.deliverEvent();
    expect(await survey.deliverEvent()).toMatchObject(SENT);
    expect(await getProviderCounts()).toEqual({ checklistCount: 3, requestCount: 3 });
  });

  test('twice concurrently posts each stop once', async () => {
    const survey = await user.createSurvey(THREE_STOPS);
    await Promise.allSettled([survey.deliverEvent(), survey.deliverEvent()]);
    expect(await survey.getDocument()).toMatchObject(SENT);
    expect(await getProviderCounts()).toEqual({ checklistCount: 3, requestCount: 3 });
  });

  test('after a crashed run is rejected until the lease expires, then sends', async () => {
    const survey = await user.createSurvey();
    await startRun(context, { userId: user.userId, surveyId: survey.ref.id });
    await expect(survey.deliverEvent()).rejects.toThrow('is leased until');
    expect(await survey.getDocument()).toMatchObject({ externalStatus: 'pending' });
    await getProgressRef(survey.ref).update({ leaseExpiresAt: getInstant(-1) });
    expect(await survey.deliverEvent()).toMatchObject(SENT);
  });

  test('later than maxEventAgeMs fails without a request', async () => {
    const survey = await user.createSurvey();
    expect(await survey.deliverEvent(context, getInstant(-RETRY_POLICY.maxEventAgeMs))).toMatchObject(
      UNAVAILABLE,
    );
    expect(await getProviderCounts()).toEqual({ checklistCount: 0, requestCount: 0 });
  });

  test('that throws an unexpected error fails, and the retry creates no duplicate', async () => {
    const survey = await user.createSurvey();
    const failingContext = addProviderHook(context, 'postChecklist', () =>
      Promise.reject(new TypeError('Injected error')),
    );
    expect(await survey.deliverEvent(failingContext)).toMatchObject(UNAVAILABLE);
    await survey.requestRetry();
    expect(await survey.deliverEvent()).toMatchObject(SENT);
    expect(await getProviderCounts()).toEqual({ checklistCount: 1, requestCount: 2 });
  });
});

describe('transient failures', () => {
  test.each(['error', 'drop-response'])('in mode %s are retried without a duplicate', async (mode) => {
    await user.control.setMode('accept', [mode, mode]);
    expect(await (await user.createSurvey()).deliverEvent()).toMatchObject(SENT);
    expect(await getProviderCounts()).toEqual({ checklistCount: 1, requestCount: 3 });
  });

  test('end the run after four attempts', async () => {
    await user.control.setMode('error');
    expect(await (await user.createSurvey(THREE_STOPS)).deliverEvent()).toMatchObject(UNAVAILABLE);
    expect(await getProviderCounts()).toEqual({ checklistCount: 0, requestCount: 4 });
  });

  test('include a timeout', async () => {
    await user.control.setMode('stall');
    const provider = createTestProvider(context.providerServer.origin, { requestTimeoutMs: 50 });
    jest.spyOn(provider, 'postChecklist');
    expect(await (await user.createSurvey()).deliverEvent({ ...context, provider })).toMatchObject(
      UNAVAILABLE,
    );
    expect(provider.postChecklist).toHaveBeenCalledTimes(4);
  });

  test('with HTTP 429 wait for Retry-After', async () => {
    await user.control.setMode('accept', ['rate-limit']);
    const survey = await user.createSurvey();
    const startTime = performance.now();
    expect(await survey.deliverEvent()).toMatchObject(SENT);
    expect(performance.now() - startTime).toBeGreaterThanOrEqual(1000);
  });

  test('with a Retry-After above maxRetryAfterMs are not retried', async () => {
    await user.control.setMode('rate-limit');
    const retryPolicy = { ...context.retryPolicy, maxRetryAfterMs: 999 };
    expect(await (await user.createSurvey()).deliverEvent({ ...context, retryPolicy })).toMatchObject(
      UNAVAILABLE,
    );
    expect(await getProviderCounts()).toEqual({ checklistCount: 0, requestCount: 1 });
  });
});

describe('a retry request', () => {
  test('after partial success posts only the refused stop', async () => {
    await user.control.setMode('accept', ['accept', 'refuse']);
    const survey = await user.createSurvey(THREE_STOPS);
    const expected = {
      status: 'synced',
      externalStatus: 'failed',
      externalErrorCode: 'refused',
      externalErrorDetail: REFUSAL_MESSAGE,
    };
    expect(await survey.deliverEvent()).toMatchObject(expected);
    expect(await survey.deliverEvent()).toMatchObject(expected);
    expect(await getProviderCounts()).toEqual({ checklistCount: 2, requestCount: 3 });

    expect(await survey.requestRetry()).toEqual({ externalStatus: 'pending' });
    expect(await survey.getDocument()).toMatchObject({ externalStatus: 'pending', externalErrorCode: null });
    expect(await survey.deliverEvent()).toMatchObject(SENT);
    expect(await getProviderCounts()).toEqual({ checklistCount: 3, requestCount: 4 });
  });

  test('starts no run while one is active or after the survey is sent', async () => {
    const survey = await user.createSurvey();
    await survey.deliverEvent(addProviderHook(context, 'postChecklist', survey.requestRetry));
    expect(await survey.requestRetry()).toEqual({ externalStatus: 'sent' });
    expect((await getRetryRequestsRef(survey.ref).get()).size).toBe(0);
  });

  test('fails if the provider is removed from the configuration before the run', async () => {
    const survey = await user.createSurvey();
    await survey.requestRetry();
    expect(await survey.deliverEvent({ ...context, provider: null })).toMatchObject(UNAVAILABLE);
  });

  test('requires a link', async () => {
    await user.control.setMode('refuse');
    const survey = await user.createSurvey();
    await survey.deliverEvent();
    await unlinkAccount(context, user);
    await expect(survey.requestRetry()).rejects.toMatchObject({ code: 'failed-precondition' });
    expect(await survey.getDocument()).toMatchObject({ externalStatus: 'failed' });
  });

  test("does not find another user's survey", async () => {
    const survey = await (await createUser(context)).createSurvey();
    await expect(
      requestRetry(context, { userId: user.userId, surveyId: survey.ref.id }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });
});
