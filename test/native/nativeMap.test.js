import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import MapView, { Circle, Marker, UrlTile } from 'react-native-maps';
import { getDestination } from '../../models/geodesy.js';
import { ORIGIN } from '../support/builders.js';
import { advanceTime, pressControls, renderApp, renderCount } from './support/renderApp.js';

const getMap = () => screen.UNSAFE_getByType(MapView);
const getPins = () => screen.UNSAFE_getAllByType(Marker).filter(({ props }) => props.testID === 'pin');

function createEvent(distanceM, fields) {
  const { lat, lng } = getDestination(ORIGIN, distanceM, 90);
  return { timeStamp: Date.now(), nativeEvent: { coordinate: { latitude: lat, longitude: lng }, ...fields } };
}

async function emitEvent(instance, handlerName, event) {
  await act(async () => void instance.props[handlerName](event));
  await advanceTime();
}

const emitMapReady = () => emitEvent(screen.getByTestId('native-map'), 'onMapReady', {});

async function renderReadyCount() {
  const stores = await renderCount();
  await emitMapReady();
  return stores;
}

test('the map has labelled rings, default draggable pins and no camera or tap side effects', async () => {
  await renderReadyCount();
  expect(getMap().props).toMatchObject({
    moveOnMarkerPress: false,
    poiClickEnabled: false,
    initialRegion: { latitude: ORIGIN.lat },
  });
  expect(getMap().props.provider).toBeUndefined();
  expect(screen.UNSAFE_getAllByType(Circle).map(({ props }) => props.radius)).toEqual([50, 100]);
  expect(screen.getByText('50 m')).toBeOnTheScreen();
  expect(getPins().map(({ props }) => [props.children, props.draggable, props.stopPropagation])).toEqual([
    [undefined, true, true],
  ]);

  expect(screen.UNSAFE_getAllByType(Marker).filter(({ props }) => props.zIndex)).toEqual([]);
  const customMarkers = screen.UNSAFE_getAllByType(Marker).filter(({ props }) => props.children);
  for (const marker of customMarkers) await emitEvent(marker.props.children, 'onLayout');
  await advanceTime(500);
  expect(screen.UNSAFE_getAllByType(Marker).filter(({ props }) => props.tracksViewChanges)).toEqual([]);
});

test('a map press places the last bird, and a press on a pin places none', async () => {
  const { getStop } = await renderReadyCount();
  await pressControls(/^Song Sparrow, 0/);
  await emitEvent(getMap(), 'onPress', createEvent(30));
  await pressControls(/^Barred Owl, 0/);
  await emitEvent(getMap(), 'onPress', createEvent(10, { action: 'marker-press' }));
  await emitEvent(getPins()[0], 'onPress', createEvent(80));
  await advanceTime(350);
  await emitEvent(getMap(), 'onPress', createEvent(10));
  expect(getStop().observations.map(({ distanceM }) => distanceM)).toEqual([80, 30, null]);
});

test('a late map press places the bird that was active when the finger came down', async () => {
  const { getStop } = await renderReadyCount();
  await pressControls(/^Song Sparrow, 0/);
  await emitEvent(screen.getByTestId('map'), 'onTouchStart', { nativeEvent: {} });
  await pressControls(/^Barred Owl, 0/);
  await emitEvent(getMap(), 'onPress', createEvent(30));
  expect(getStop().observations.map(({ distanceM }) => distanceM)).toEqual([80, 30, null]);
});

test('a press on a ring label places the bird under the finger, not on the ring', async () => {
  const { getStop } = await renderReadyCount();
  await pressControls(/^Song Sparrow, 0/);
  screen
    .getByTestId('map')
    .parent.instance.measure.mockImplementationOnce((callback) => callback(0, 0, 390, 300, 0, 100));
  const coordinateForPoint = jest
    .spyOn(getMap().instance, 'coordinateForPoint')
    .mockResolvedValue(createEvent(57).nativeEvent.coordinate);
  await emitEvent(screen.getByTestId('map'), 'onTouchStart', { nativeEvent: { pageX: 200, pageY: 320 } });
  await emitEvent(screen.UNSAFE_getAllByType(Marker)[0], 'onPress', createEvent(50));
  expect(coordinateForPoint).toHaveBeenCalledWith({ x: 200, y: 220 });
  expect(getStop().observations[1].distanceM).toBe(57);
});

test('a marker that changes is appended after the others, and a refused far drag is reverted', async () => {
  const { getStop } = await renderReadyCount();
  for (const [name, distanceM] of [
    [/^Song Sparrow, 0/, 30],
    [/^Barred Owl, 0/, 150],
  ]) {
    await pressControls(name);
    await emitEvent(getMap(), 'onPress', createEvent(distanceM));
  }
  await emitEvent(getPins()[0], 'onDrag', createEvent(45));
  expect(screen.getByTestId('map-label')).toHaveTextContent('45 m E (90°)');
  await emitEvent(getPins()[0], 'onDragEnd', createEvent(45));
  expect(getPins().map(({ props }) => props.accessibilityLabel)).toEqual(['SOSP', 'BADO', 'AMRO']);

  const draggedMarker = getPins()[1].instance;
  await emitEvent(getPins()[1], 'onDragEnd', createEvent(900));
  await pressControls('Cancel');
  expect(getStop().observations[0]).toMatchObject({ distanceM: 45, distanceBand: 0 });
  expect(getPins().some(({ instance }) => instance === draggedMarker)).toBe(false);
});

test('saved tiles are read in offline mode and scaled past the deepest saved zoom', async () => {
  const tileSource = {
    urlTemplate: 'https://tiles.example/{z}/{x}/{y}.png',
    maxZoom: 9,
    attribution: 'Example',
  };
  await renderApp({ protocol: { tileSource } });
  act(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false }));
  await pressControls('Resume');
  await emitMapReady();
  expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({
    offlineMode: true,
    maximumNativeZ: 9,
    tileCachePath: expect.stringMatching(/^file:\/\/\/mock\/document\/tiles\/v1\/user-a\/[\w-]+$/),
  });
  expect(screen.getByText(tileSource.attribution)).toBeOnTheScreen();
});

test('the map is unmounted while its screen is not focused', async () => {
  await renderReadyCount();
  await pressControls('More', 'Review checklist');
  expect(screen.UNSAFE_getAllByType(MapView)).toHaveLength(1);
});

test.each([
  ['never becomes ready', () => advanceTime(5000)],
  [
    'has neither a connection nor saved tiles',
    () => act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false })),
  ],
  ['is switched off', () => pressControls('More', 'Theme and display', 'Always use the simple map', 'Close')],
  [
    'would be too bright for the night theme',
    () => pressControls('More', 'Theme and display', 'Night', 'Close'),
  ],
])('when the native map %s, rings, pins and placement work on the grid', async (_name, triggerFallback) => {
  const { getStop } = await renderCount();
  await triggerFallback();
  expect(screen.queryByTestId('native-map')).toBeNull();
  expect(screen.getByTestId('ring-100')).toBeOnTheScreen();
  await pressControls(/^Song Sparrow, 0/);
  const ringRadius = screen.getByTestId('ring-100').props.r;
  await act(async () =>
    fireGestureHandler(
      getByGestureTestId('map-tap'),
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: 195 - 0.6 * ringRadius, y: 150 })),
    ),
  );
  await advanceTime();
  expect(getStop().observations[1].distanceM).toBe(60);
  expect(screen.getAllByTestId('pin')).toHaveLength(2);
});
