import { useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { clampZoom, getPositionAtPoint, getScreenPoint } from '../../models/mapProjection.js';
import { findPinsAtPoint } from './pinGeometry.js';

const TAP_SLOP = 10;

/** A map that only displays pins lies in a list, and must claim a drag before the list scrolls at 8 dp. */
const LIST_PAN_SLOP = 6;
const MAX_TAP_DURATION_MS = 5000;
const MAX_CENTER_LATITUDE = 84;

/** Tap, pan, pinch and pin dragging for GridMap. `updateViewport` takes a function of the current viewport. */
export function useMapGestures({ viewport, updateViewport, pins, selectedPinId, ...handlers }) {
  const [draggedPin, setDraggedPin] = useState(null);
  const panRef = useRef(null);

  const handleTap = useLatestCallback((point) => {
    const pressedPins = findPinsAtPoint(pins, viewport, point);
    if (pressedPins.length > 0) handlers.onPinsPress(pressedPins.map((pin) => pin.id));
    else handlers.onPress(getPositionAtPoint(viewport, point));
  });

  const handlePanBegin = useLatestCallback(({ x, y }) => {
    const candidates = handlers.onPinDragEnd ? findPinsAtPoint(pins, viewport, { x, y }) : [];
    const pin = candidates.find(({ id }) => id === selectedPinId) ?? candidates.at(-1);
    const tip = pin && getScreenPoint(viewport, pin);
    panRef.current = pin && { pin, offsetX: tip.x - x, offsetY: tip.y - y };
  });

  const getDragPosition = ({ x, y }) =>
    getPositionAtPoint(viewport, { x: x + panRef.current.offsetX, y: y + panRef.current.offsetY });

  const handlePanChange = useLatestCallback((event) => {
    // A second finger turns a drag into a pinch, which must not move the pin.
    if (event.numberOfPointers > 1) panRef.current = null;
    if (panRef.current) {
      const position = getDragPosition(event);
      setDraggedPin({ ...panRef.current.pin, ...position });
      handlers.onPinDrag(position);
      return;
    }
    updateViewport((current) => {
      const center = getPositionAtPoint(current, {
        x: current.width / 2 - event.changeX,
        y: current.height / 2 - event.changeY,
      });
      return Math.abs(center.lat) > MAX_CENTER_LATITUDE ? current : { ...current, center };
    });
  });

  const handlePanEnd = useLatestCallback(async (event, isCompleted) => {
    handlers.onPinDrag(null);
    if (panRef.current && isCompleted) {
      await handlers.onPinDragEnd(panRef.current.pin.id, getDragPosition(event));
    }
    setDraggedPin(null);
  });

  const handlePinchChange = useLatestCallback(({ scaleChange }) =>
    updateViewport((current) => ({ ...current, zoom: clampZoom(current.zoom + Math.log2(scaleChange)) })),
  );

  const panSlop = handlers.onPinDragEnd ? TAP_SLOP : LIST_PAN_SLOP;
  const gesture = useMemo(() => {
    const tap = Gesture.Tap().maxDistance(TAP_SLOP).maxDuration(MAX_TAP_DURATION_MS).onStart(handleTap);
    const pan = Gesture.Pan()
      .minDistance(panSlop)
      .averageTouches(true)
      .onBegin(handlePanBegin)
      .onChange(handlePanChange)
      .onEnd(handlePanEnd);
    const pinch = Gesture.Pinch().onChange(handlePinchChange);
    return Gesture.Race(
      Gesture.Simultaneous(pan.runOnJS(true), pinch.runOnJS(true)),
      tap.runOnJS(true).withTestId('map-tap'),
    );
  }, [panSlop, handleTap, handlePanBegin, handlePanChange, handlePanEnd, handlePinchChange]);

  return { gesture, draggedPin };
}
