import { memo, useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import {
  clampZoom,
  fitCamera,
  getPositionAtPoint,
  getScreenPoint,
  getViewportBounds,
} from '../../models/mapProjection.js';
import { GridLines, ObserverMarker, PinDots, PinMarker, Rings, ScaleBar } from './gridShapes.js';
import { MAX_LABELLED_PINS } from './pinGeometry.js';
import { TileLayer } from './TileLayer.js';
import { useMapGestures } from './useMapGestures.js';

const OFFSCREEN_MARGIN = 40;

/** A browser would follow the touch with a click on whatever sheet the tap has just opened. */
const preventEmulatedClick = (event) => event.cancelable && event.preventDefault();

function Pins({ viewport, pins, activePin }) {
  const isVisible = ({ x, y }) => Math.min(x, y, viewport.width - x, viewport.height - y) > -OFFSCREEN_MARGIN;
  const markers = pins
    .filter((pin) => pin.id !== activePin?.id)
    .map((pin) => ({ pin, point: getScreenPoint(viewport, pin) }))
    .filter(({ point }) => isVisible(point));
  return (
    <>
      {markers.length > MAX_LABELLED_PINS ? (
        <PinDots points={markers.map(({ point }) => point)} />
      ) : (
        markers.map((marker) => <PinMarker key={marker.pin.id} {...marker} />)
      )}
      {activePin && <PinMarker pin={activePin} point={getScreenPoint(viewport, activePin)} selected />}
    </>
  );
}

/** The renderer that needs no map SDK, key or connection. SurveyMap documents the props. */
export const GridMap = memo(function GridMap({
  ref,
  size,
  focus,
  bearing,
  rings,
  observer,
  tiles,
  onBoundsChange,
  ...pinProps
}) {
  // The camera follows `focus` until the user moves it, and again after recentring or a new `focus.key`.
  const [userCamera, setUserCamera] = useState(null);
  const fittedCamera = useMemo(() => fitCamera(focus, size), [focus, size]);
  const resolveCamera = (candidate) =>
    candidate && candidate.focusKey === focus.key ? candidate : fittedCamera;
  const { center, zoom } = resolveCamera(userCamera);
  const viewport = useMemo(() => ({ ...size, center, zoom, bearing }), [size, center, zoom, bearing]);

  const updateViewport = (update) =>
    setUserCamera((current) => ({
      ...update({ ...resolveCamera(current), ...size, bearing }),
      focusKey: focus.key,
    }));
  const { gesture, draggedPin } = useMapGestures({ viewport, updateViewport, ...pinProps });

  useImperativeHandle(ref, () => ({
    recenterMap: () => setUserCamera(null),
    changeZoom: (step) => updateViewport((current) => ({ ...current, zoom: clampZoom(current.zoom + step) })),
    getPositionAtPoint: async (point) => getPositionAtPoint(viewport, point),
  }));

  useEffect(() => {
    onBoundsChange?.(getViewportBounds(viewport));
  }, [onBoundsChange, viewport]);

  const { pins, selectedPinId } = pinProps;
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="grid-map"
        onTouchEnd={preventEmulatedClick}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.layers}>
          <Svg {...size} style={styles.layers}>
            <GridLines viewport={viewport} origin={fittedCamera.center} />
          </Svg>
          {tiles && <TileLayer viewport={viewport} tiles={tiles} />}
          <Svg {...size} style={styles.layers}>
            {rings && <Rings viewport={viewport} rings={rings} />}
            {observer && <ObserverMarker viewport={viewport} observer={observer} />}
            <Pins
              viewport={viewport}
              pins={pins}
              activePin={draggedPin ?? pins.find(({ id }) => id === selectedPinId)}
            />
            <ScaleBar viewport={viewport} />
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ layers: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
