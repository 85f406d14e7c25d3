import { useCallback, useContext, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useShallow } from 'zustand/react/shallow';
import { formatCoordinates, formatDistanceAndBearing } from '../../models/labels.js';
import { isPositionSaved } from '../../models/offlineAreas.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext.js';
import { ScreenFocusContext } from '../Screen.js';
import { reportErrors } from '../toasts.js';
import { GridMap } from './GridMap.js';
import { MapControls, MapLabel } from './MapControls.js';

const NO_PINS = [];

/** iOS reports a map tap late; within this interval it goes to the `onPress` that was current at touch-down. */
const MAX_PRESS_DELAY_MS = 1000;

const selectObserver = ({ fix, heading }) => fix && { lat: fix.lat, lng: fix.lng, heading };

function useTiles(source, positions) {
  const { tileCache: cache } = useStores().offlineAreas;
  const isOnline = useStoreState('network', (state) => state.isOnline);
  const areas = useStoreState('offlineAreas', (state) => state.areas);
  const revision = useStoreState('offlineAreas', (state) => state.tileRevision);
  const isSaved = useMemo(
    () =>
      Boolean(source) &&
      positions.length > 0 &&
      positions.every((position) => isPositionSaved(areas, source, position)),
    [areas, source, positions],
  );
  const tiles = useMemo(
    () => source && { source, cache, revision, isOnline, isSaved },
    [source, cache, revision, isOnline, isSaved],
  );
  return { tiles, hasBaseMap: isOnline || isSaved };
}

/** After a fallback the grid stays, so that a weak signal cannot swap renderers back and forth during a count. */
function useRenderer(hasBaseMap) {
  const { NativeMap } = useStores().device;
  const preferGridMap = useStoreState('settings', (state) => state.preferGridMap);
  const { allowsNativeMap } = useTheme();
  const isFocused = useContext(ScreenFocusContext);
  const [hasFallenBack, setHasFallenBack] = useState(!hasBaseMap);
  if (!hasBaseMap && !hasFallenBack) setHasFallenBack(true);
  const onUnavailable = useCallback(() => setHasFallenBack(true), []);
  if (!NativeMap || !allowsNativeMap || preferGridMap || hasFallenBack) return { Renderer: GridMap };
  // Android mishandles changes to the children of a map whose screen is detached.
  return { Renderer: isFocused ? NativeMap : null, onUnavailable };
}

/**
 * A map with two interchangeable renderers, NativeMap and GridMap.
 *
 * @param focus Memoized `{key, positions, radiusM}` to fit on screen; a new `key` recentres the map.
 * @param rings Memoized `{center, radiiM, countRadiusM}`.
 * @param pins Memoized list of `{id, lat, lng, label, dimmed}`.
 * @param onPress Receives a position. A press on a pin calls `onPinPress(id)` instead, and repeated presses
 *   cycle through overlapping pins.
 * @param onPinDragEnd Receives `(id, position)`. Pins are draggable only if it is given.
 * @param ref Offers `getPositionAtPagePoint(point)` and `previewPosition(position)` for drags from outside.
 */
export function SurveyMap({
  ref,
  focus,
  rings,
  pins = NO_PINS,
  selectedPinId,
  tileSource,
  label,
  action,
  rotatable,
  style,
  ...handlers
}) {
  const styles = useStyles();
  const frameRef = useRef(null);
  const rendererRef = useRef(null);
  const touchStartRef = useRef(null);
  const [size, setSize] = useState(null);
  const [dragPosition, setDragPosition] = useState(null);
  const observer = useStoreState('location', useShallow(selectObserver));
  const headingUp = useStoreState('settings', (state) => state.headingUp);
  const { tiles, hasBaseMap } = useTiles(tileSource, focus.positions);
  const { Renderer, onUnavailable } = useRenderer(hasBaseMap);
  const bearing = (rotatable && headingUp && observer?.heading) || 0;

  async function getPositionAtPagePoint({ pageX, pageY }) {
    const [, , width, height, left, top] = await new Promise((resolve) =>
      frameRef.current.measure((...frame) => resolve(frame)),
    );
    const [x, y] = [pageX - left, pageY - top];
    return Math.min(x, y, width - x, height - y) >= 0
      ? rendererRef.current.getPositionAtPoint({ x, y })
      : null;
  }

  useImperativeHandle(ref, () => ({ previewPosition: setDragPosition, getPositionAtPagePoint }));

  // A renderer reports null if it does not know the position of a press.
  const handlePress = useLatestCallback((reportedPosition) => {
    const touch =
      performance.now() - touchStartRef.current?.time < MAX_PRESS_DELAY_MS ? touchStartRef.current : null;
    touchStartRef.current = null;
    reportErrors(async () => {
      const position = reportedPosition ?? (touch && (await getPositionAtPagePoint(touch)));
      if (position) await (touch ?? handlers).onPress?.(position);
    });
  });
  const handleTouchStart = useLatestCallback(({ nativeEvent: { pageX, pageY } }) => {
    touchStartRef.current = { pageX, pageY, time: performance.now(), onPress: handlers.onPress };
  });
  const handlePinsPress = useLatestCallback((pinIds) =>
    handlers.onPinPress?.(pinIds.at(pinIds.includes(selectedPinId) ? pinIds.indexOf(selectedPinId) - 1 : -1)),
  );
  const handlePinDragEnd = useLatestCallback((pinId, position) =>
    reportErrors(() => handlers.onPinDragEnd(pinId, position)),
  );

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden map reports a zero size.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  const dragLabel =
    dragPosition &&
    (rings ? formatDistanceAndBearing(rings.center, dragPosition) : formatCoordinates(dragPosition));
  return (
    <View
      ref={frameRef}
      testID="map"
      role="group"
      aria-label="Map"
      onLayout={handleLayout}
      onTouchStart={handleTouchStart}
      style={[styles.frame, style]}
    >
      {size && Renderer && (
        <>
          <Renderer
            ref={rendererRef}
            {...{ size, focus, bearing, rings, observer, tiles, pins, selectedPinId, onUnavailable }}
            onPress={handlePress}
            onPinsPress={handlePinsPress}
            onPinDrag={setDragPosition}
            onPinDragEnd={handlers.onPinDragEnd && handlePinDragEnd}
            onBoundsChange={handlers.onBoundsChange}
          />
          <MapLabel text={dragLabel ?? label} />
          <MapControls
            {...{ rendererRef, rotatable, bearing, action }}
            height={size.height}
            attribution={tileSource?.attribution}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.mapBackground },
}));
