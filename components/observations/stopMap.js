// What every map of a stop shares: its rings, its pins and the far-pin question.
import { useCallback, useMemo } from 'react';
import { getDistanceM, getPosition, hasPosition } from '../../models/geodesy.js';
import { formatDistance } from '../../models/labels.js';
import { isFarPin } from '../../models/observations.js';
import { useConfirmation } from '../overlays/Dialog.js';

/** Leaves room to place a pin beyond the count radius. */
const FOCUS_RADIUS_FACTOR = 1.18;

/** Returns the `focus`, `rings` and `tileSource` props of SurveyMap. Without a position it shows `fallbackPositions`. */
export function useStopMapProps({ lat, lng }, protocol, fallbackPositions) {
  return useMemo(() => {
    const center = hasPosition({ lat, lng }) ? { lat, lng } : null;
    const { radiusMeters, distanceBands, tileSource } = protocol;
    const positions = center ? [center] : fallbackPositions;
    return {
      tileSource,
      focus: { key: Boolean(center), positions, radiusM: radiusMeters * FOCUS_RADIUS_FACTOR },
      rings: center && {
        center,
        radiiM: [...new Set([...distanceBands, radiusMeters])],
        countRadiusM: radiusMeters,
      },
    };
  }, [lat, lng, protocol, fallbackPositions]);
}

export const createObservationPin = (observation) => ({
  ...getPosition(observation),
  id: observation.id,
  label: observation.speciesCode,
});

/** Returns `confirmPin(stop, position)`, which asks only if the pin is beyond twice the count radius. */
export function usePinConfirmation(protocol) {
  const confirmAction = useConfirmation();
  return useCallback(
    (stop, position) =>
      !isFarPin(stop, protocol, position) ||
      confirmAction({
        title: `Place it ${formatDistance(getDistanceM(stop, position))} away?`,
        message: `That is more than twice the count radius of ${formatDistance(protocol.radiusMeters)}.`,
        confirmLabel: 'Place pin',
      }),
    [confirmAction, protocol],
  );
}
