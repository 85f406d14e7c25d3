import { Fragment, memo, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, UrlTile } from 'react-native-maps';
import useLatestCallback from 'use-latest-callback';
import { getDestination, getDistanceM } from '../../models/geodesy.js';
import { formatDistance } from '../../models/labels.js';
import { fitCamera, getPixelsPerMetre, getViewportBounds, TILE_SIZE } from '../../models/mapProjection.js';
import { getMaxTileZoom } from '../../models/offlineAreas.js';
import { useTheme } from '../../theme/ThemeContext.js';
import { LabelMarker, NativeObserverMarker, NativePin, toCoordinate, toPosition } from './nativeMarkers.js';
import { MAX_LABELLED_PINS } from './pinGeometry.js';

const READY_TIMEOUT_MS = 5000;
const CAMERA_ANIMATION_MS = 200;
const PIN_OVERLAP_PIXELS = 24;

/** iOS also reports a marker tap as a map tap, once it has ruled out a double tap. */
const MARKER_PRESS_WINDOW_MS = 600;

function getRegion(camera, size) {
  const { north, south } = getViewportBounds({ ...camera, ...size, bearing: 0 });
  const longitudeDelta = (360 * size.width) / (TILE_SIZE * 2 ** camera.zoom);
  return { ...toCoordinate(camera.center), latitudeDelta: north - south, longitudeDelta };
}

/** Android reports a negative `longitudeDelta` across the antimeridian. */
const getRegionZoom = ({ longitudeDelta }, size) =>
  Math.log2((360 * size.width) / (TILE_SIZE * ((longitudeDelta + 360) % 360)));

/** Android terminates when it scales a reply that is not an image, so there only saved tiles are scaled. */
function getTileProps({ source, cache, isSaved }) {
  const maxZoom = getMaxTileZoom(source);
  if (isSaved) {
    return { maximumNativeZ: maxZoom, offlineMode: true, tileCachePath: cache.getDirectoryUri(source) };
  }
  return Platform.OS === 'android' ? { maximumZ: maxZoom } : { maximumNativeZ: maxZoom };
}

/** Orders `keys` by first appearance: on Android, inserting a map child before another corrupts both. */
function useAppendOnlyOrder(keys) {
  const [orderedKeys, setOrderedKeys] = useState(keys);
  const currentKeys = new Set(keys);
  const nextKeys = [...new Set([...orderedKeys.filter((key) => currentKeys.has(key)), ...keys])];
  if (nextKeys.join() !== orderedKeys.join()) setOrderedKeys(nextKeys);
  return nextKeys;
}

function NativeMapView({
  ref,
  size,
  focus,
  bearing,
  rings,
  observer,
  tiles,
  pins,
  selectedPinId,
  ...handlers
}) {
  const { colors, isDark } = useTheme();
  const mapRef = useRef(null);
  const markerPressTimeRef = useRef(-Infinity);
  const [initialRegion] = useState(() => getRegion(fitCamera(focus, size), size));
  const regionRef = useRef(initialRegion);
  const [isReady, setIsReady] = useState(false);
  const [dragCounts, setDragCounts] = useState({});

  // A marker is remounted when its look changes, and after a drag so that a refused position is reverted.
  const pinsByKey = new Map(
    pins.map((pin) => [
      [pin.id, pin.label, pin.dimmed, pin.id === selectedPinId, dragCounts[pin.id]].join('/'),
      pin,
    ]),
  );
  const pinKeys = useAppendOnlyOrder([...pinsByKey.keys()]);

  const applyBearing = useLatestCallback(() => mapRef.current?.setCamera({ heading: bearing }));

  /** Moving to a region turns the map north-up, so the bearing is applied again afterwards. */
  function moveToRegion(region) {
    mapRef.current.animateToRegion(region, CAMERA_ANIMATION_MS);
    if (bearing !== 0) setTimeout(applyBearing, 2 * CAMERA_ANIMATION_MS);
  }

  const recenterMap = () => moveToRegion(getRegion(fitCamera(focus, size), size));

  useImperativeHandle(ref, () => ({
    recenterMap,
    async changeZoom(step) {
      const { zoom, altitude } = await mapRef.current.getCamera();
      mapRef.current.setCamera(
        Platform.OS === 'ios' ? { altitude: altitude / 2 ** step } : { zoom: zoom + step },
      );
    },
    getPositionAtPoint: async (point) => toPosition(await mapRef.current.coordinateForPoint(point)),
  }));

  const { onUnavailable } = handlers;
  useEffect(() => {
    const timeoutId = isReady ? undefined : setTimeout(onUnavailable, READY_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isReady, onUnavailable]);

  const handleFocusChange = useEffectEvent(recenterMap);
  useEffect(() => {
    if (isReady) handleFocusChange();
  }, [isReady, focus.key]);

  useEffect(() => {
    if (isReady) applyBearing();
  }, [isReady, bearing, applyBearing]);

  function handleRegionChange(region) {
    regionRef.current = region;
    const zoom = getRegionZoom(region, size);
    handlers.onBoundsChange?.(getViewportBounds({ center: toPosition(region), zoom, bearing: 0, ...size }));
  }

  function handleMapPress({ nativeEvent, timeStamp }) {
    const followsMarkerPress = timeStamp - markerPressTimeRef.current < MARKER_PRESS_WINDOW_MS;
    if (nativeEvent.action !== 'marker-press' && !followsMarkerPress) {
      handlers.onPress(toPosition(nativeEvent.coordinate));
    }
  }

  /** Ring labels and the observer are markers too. Their event has the marker's position, not the finger's. */
  function handleDecorationPress({ timeStamp }) {
    markerPressTimeRef.current = timeStamp;
    handlers.onPress(null);
  }

  function handlePinPress(pressedPin, { timeStamp }) {
    markerPressTimeRef.current = timeStamp;
    const zoom = getRegionZoom(regionRef.current, size);
    const overlapM = PIN_OVERLAP_PIXELS / getPixelsPerMetre(pressedPin, zoom);
    handlers.onPinsPress(
      pins.filter((pin) => getDistanceM(pin, pressedPin) <= overlapM).map((pin) => pin.id),
    );
  }

  async function handlePinDragEnd(pinId, position) {
    handlers.onPinDrag(null);
    await handlers.onPinDragEnd(pinId, position);
    setDragCounts((counts) => ({ ...counts, [pinId]: (counts[pinId] ?? 0) + 1 }));
  }

  return (
    <MapView
      ref={mapRef}
      testID="native-map"
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      toolbarEnabled={false}
      showsCompass={false}
      pitchEnabled={false}
      rotateEnabled={bearing !== 0}
      onMapReady={() => setIsReady(true)}
      onPress={handleMapPress}
      onRegionChangeComplete={handleRegionChange}
    >
      {tiles && <UrlTile urlTemplate={tiles.source.urlTemplate} zIndex={-1} {...getTileProps(tiles)} />}
      {rings?.radiiM.map((radiusM) => (
        <Fragment key={radiusM}>
          <Circle
            center={toCoordinate(rings.center)}
            radius={radiusM}
            strokeColor={colors.link}
            strokeWidth={radiusM === rings.countRadiusM ? 2 : 1}
          />
          <LabelMarker
            position={getDestination(rings.center, radiusM, 180)}
            label={formatDistance(radiusM)}
            onPress={handleDecorationPress}
          />
        </Fragment>
      ))}
      <NativeObserverMarker
        observer={observer}
        fallbackPosition={toPosition(initialRegion)}
        rotation={(observer?.heading ?? 0) - bearing}
        onPress={handleDecorationPress}
      />
      {pinKeys.map((key) => (
        <NativePin
          key={key}
          pin={pinsByKey.get(key)}
          selected={pinsByKey.get(key).id === selectedPinId}
          labelled={pins.length <= MAX_LABELLED_PINS}
          onPress={(event) => handlePinPress(pinsByKey.get(key), event)}
          onDrag={handlers.onPinDrag}
          onDragEnd={handlers.onPinDragEnd && handlePinDragEnd}
        />
      ))}
    </MapView>
  );
}

/**
 * The react-native-maps renderer. SurveyMap documents the props. Tile props take effect only at mount and fixed
 * children must precede the pins, so a change to either remounts the map.
 */
export const NativeMap = memo(function NativeMap(props) {
  const { id: themeId } = useTheme();
  const { tiles, rings, pins } = props;
  const key = [
    themeId,
    tiles?.source.urlTemplate,
    tiles?.isSaved,
    rings?.radiiM,
    pins.length <= MAX_LABELLED_PINS,
  ].join('/');
  return <NativeMapView key={key} {...props} />;
});
