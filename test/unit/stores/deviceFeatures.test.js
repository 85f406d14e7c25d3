import { createManualClock } from '../../../dev/node/createManualClock.js';
import { createNodeDevice } from '../../../dev/node/createNodeDevice.js';
import { createExternalLinkActions } from '../../../stores/createExternalLinkActions.js';
import { createLocationStore } from '../../../stores/createLocationStore.js';
import { ORIGIN } from '../../support/builders.js';
import { flushPromises } from '../../support/TestPhone.js';

test('the GPS starts when services are enabled mid-count, expires its fix and stops with its last holder', async () => {
  const clock = createManualClock(0);
  const remove = jest.fn();
  const location = {
    requestAccess: async () => 'disabled',
    getAccess: jest.fn(async () => 'disabled'),
    watchPosition: jest.fn(async () => ({ remove })),
  };
  const store = createLocationStore({ location, clock });
  const runAndFlush = (action) => Promise.resolve(action()).then(flushPromises);
  const releases = [store.acquireSensor('fix'), store.acquireSensor('fix')];
  await flushPromises();
  expect([store.getState().access, location.watchPosition.mock.calls.length]).toEqual(['disabled', 0]);

  location.getAccess.mockResolvedValue('granted');
  await runAndFlush(() => clock.advanceBy(3000));
  location.watchPosition.mock.calls[0][0]({ ...ORIGIN, accuracyM: 5, timestamp: clock.now() });
  expect(store.getState().fix).toMatchObject(ORIGIN);
  await runAndFlush(() => clock.advanceBy(31000));
  expect(store.getState().fix).toBeNull();

  await runAndFlush(releases[0]);
  expect(remove).not.toHaveBeenCalled();
  await runAndFlush(releases[1]);
  expect([location.watchPosition.mock.calls.length, remove.mock.calls.length]).toEqual([1, 1]);
});

test.each([null, 'pipitpoint://external-link?code=1&state=2'])(
  'a deep link completes linking once when the browser session reports %s',
  async (sessionResult) => {
    const callbackUrl = 'pipitpoint://external-link?code=1&state=2';
    const device = createNodeDevice();
    const functionsApi = {
      beginExternalLink: async () => ({ authorizationUrl: 'https://provider.example/' }),
      completeExternalLink: jest.fn(async () => {}),
    };
    const openAuthSession = async () => {
      device.openDeepLink(callbackUrl);
      return sessionResult;
    };
    const refreshProfile = jest.fn();
    const services = {
      functionsApi,
      clock: device.clock,
      authBrowser: { ...device.adapters.authBrowser, openAuthSession },
    };
    await createExternalLinkActions({ services, refreshProfile }).linkAccount();
    expect(functionsApi.completeExternalLink.mock.calls).toEqual([[{ callbackUrl }]]);
    expect(refreshProfile).toHaveBeenCalled();
  },
);
