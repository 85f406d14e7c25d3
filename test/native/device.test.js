import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import { Vibration } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import MapView from 'react-native-maps';
import { ORIGIN } from '../support/builders.js';
import { advanceTime, pressControls, productionServices, renderCount } from './support/renderApp.js';

const countWakeLocks = () => activateKeepAwakeAsync.mock.calls.length - deactivateKeepAwake.mock.calls.length;

async function countActiveSensors() {
  const results = [Location.watchPositionAsync, Location.watchHeadingAsync].flatMap(
    (watch) => watch.mock.results,
  );
  return (await Promise.all(results.map(({ value }) => value))).filter(
    ({ remove }) => remove.mock.calls.length === 0,
  ).length;
}

async function advanceSeconds(seconds) {
  for (let elapsed = 0; elapsed < seconds; elapsed += 1) await advanceTime(1000);
}

test('timer ticks render neither the map nor the species grid, and write nothing', async () => {
  await renderCount();
  await act(async () => screen.getByTestId('native-map').props.onMapReady({}));
  // React creates a new props object whenever the parent renders.
  const getProps = () =>
    [
      screen.UNSAFE_getByType(MapView),
      ...['map', 'grid-of-species', 'species-AMRO'].map((id) => screen.getByTestId(id)),
    ].map(({ props }) => props);
  const initialProps = getProps();
  AsyncStorage.setItem.mockClear();
  await advanceSeconds(10);
  expect(screen.getByText('3:40')).toBeOnTheScreen();
  expect(getProps().map((props, index) => props === initialProps[index])).toEqual([true, true, true, true]);
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('a tap gesture adds one bird', async () => {
  const { getStop } = await renderCount();
  await act(async () => {
    fireGestureHandler(getByGestureTestId('tap-SOSP'));
  });
  await advanceTime();
  expect(getStop().observations.map(({ speciesCode }) => speciesCode)).toEqual(['AMRO', 'SOSP']);
});

test('an entry pulses, and a phase change and expiry each vibrate once in their own pattern', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  const phases = [180, 120].map((durationSeconds, index) => ({
    id: `phase-${index}`,
    name: 'Phase',
    durationSeconds,
  }));
  await renderCount({ protocol: { phases } });
  await pressControls(/^Song Sparrow, 0/);
  expect([impactAsync.mock.calls.length, vibrate.mock.calls.length]).toEqual([1, 0]);
  for (const expectedCount of [1, 2, 2]) {
    await advanceTime(115000);
    await advanceSeconds(5);
    expect(vibrate).toHaveBeenCalledTimes(expectedCount);
  }
  expect(vibrate.mock.calls[0]).not.toEqual(vibrate.mock.calls[1]);
});

test.each([
  [['Pause'], 2],
  [['End stop'], 1],
  [['Next stop'], 2],
  [['More', 'Review checklist'], 0],
  [['More', 'Finish survey'], 0],
  [['Back', 'Leave'], 0],
])('after %j the wake lock is released and %d sensors run', async (controls, sensorCount) => {
  await renderCount();
  await advanceTime(1000);
  expect([countWakeLocks(), await countActiveSensors()]).toEqual([1, 2]);
  await pressControls(...controls);
  expect([countWakeLocks(), await countActiveSensors()]).toEqual([0, sensorCount]);
});

test('the GPS is watched without a distance filter or a settings dialog, and its fix reaches the stop', async () => {
  const { getStop } = await renderCount();
  const [options, emitLocation] = Location.watchPositionAsync.mock.lastCall;
  expect(options).toMatchObject({
    accuracy: Location.Accuracy.Highest,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
  await pressControls('More', 'Restart count', 'Restart', /^Song Sparrow, 0/);
  await act(async () =>
    emitLocation({
      coords: { latitude: ORIGIN.lat, longitude: ORIGIN.lng, accuracy: 4.2 },
      timestamp: Date.now(),
    }),
  );
  await advanceTime();
  expect(getStop()).toMatchObject({ positionSource: 'gps', accuracyM: 5 });
  expect(NetInfo.addEventListener).toHaveBeenCalledTimes(1);
});

test.each([
  [{ status: 'denied' }, true, 'denied'],
  [{ status: 'granted' }, false, 'disabled'],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, true, 'coarse'],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, true, 'coarse'],
])('the permission %j with services enabled=%s is "%s"', async (permission, isEnabled, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(permission);
  await Location.hasServicesEnabledAsync.withImplementation(
    async () => isEnabled,
    async () => expect(await productionServices.location.getAccess()).toBe(expected),
  );
});

test('the file system writes, replaces and deletes files by relative path', async () => {
  const { fileSystem } = productionServices;
  await fileSystem.writeFile('tiles/source/1/2/3', new Uint8Array(2));
  await fileSystem.writeFile('tiles/source/1/2/3', new Uint8Array(5));
  expect([
    await fileSystem.getFileSize('tiles/source/1/2/3'),
    await fileSystem.getFileUri('tiles/source/1/2/3'),
  ]).toEqual([5, 'file:///mock/document/tiles/source/1/2/3']);
  await fileSystem.deleteDirectory('tiles/source');
  expect(await fileSystem.getFileUri('tiles/source/1/2/3')).toBeNull();
});
