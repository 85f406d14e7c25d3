import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { getDistanceM, hasPosition } from '../../models/geodesy.js';
import { formatDistance } from '../../models/labels.js';
import { getActiveStations } from '../../models/stations.js';
import { isOpen } from '../../models/stopLifecycle.js';
import { ACCURACY_WARNING_M, findStationAtFix, STATION_TOLERANCE_M } from '../../models/stopPosition.js';
import { isCounted } from '../../models/surveyTotals.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { useElapsedSeconds } from '../../stores/surveyHooks.js';
import { useCount, useCurrentStop } from './CountContext.js';
import { usePositionActions } from './usePositionActions.js';

/** A first fix usually arrives within this time, and a notice that flashes would shift the map. */
const FIX_GRACE_SECONDS = 5;

const ACCESS_MESSAGES = {
  denied: 'Location access is off.',
  disabled: 'Location services are off.',
  coarse: 'Precise location is off.',
};

/**
 * Explains where the stop's position comes from whenever it is not a good GPS fix, and offers the station at
 * which the observer has arrived out of order. It never blocks the count.
 */
export function PositionNotice() {
  const { surveys } = useStores();
  const { stopRef, route } = useCount();
  const stop = useCurrentStop((current) => current);
  const access = useStoreState('location', (state) => state.access);
  const fix = useStoreState('location', (state) => state.fix);
  const elapsedSeconds = useElapsedSeconds(stopRef);
  const { applyStationPosition, startPlacingStop, choosePosition } = usePositionActions();

  function getNotice() {
    const accuracyM = stop.positionSource === 'gps' ? stop.accuracyM : !stop.positionLocked && fix?.accuracyM;
    if (accuracyM > ACCURACY_WARNING_M) {
      const message = `Weak GPS: accurate to only ${formatDistance(accuracyM)}.`;
      return { message, actions: [{ label: 'Set position', onPress: choosePosition }] };
    }
    if (stop.positionLocked || stop.positionSource === 'gps') return null;
    const actions = [
      hasPosition(stop)
        ? { label: 'Use station', onPress: applyStationPosition }
        : { label: 'Other ways', onPress: choosePosition },
      { label: 'Tap the map', onPress: startPlacingStop },
    ];
    if (!hasPosition(stop)) actions.reverse();
    // An observer who has used a station's position once is not asked again at each station.
    const previousStop = surveys
      .getStops(stop.surveyId)
      .findLast((other) => other.order < stop.order && isCounted(other));
    if (ACCESS_MESSAGES[access] && hasPosition(stop) && previousStop?.positionSource === 'station') {
      return null;
    }
    if (ACCESS_MESSAGES[access]) {
      return { message: `${ACCESS_MESSAGES[access]} Choose this stop's position.`, actions };
    }
    if (!fix) {
      return (
        elapsedSeconds >= FIX_GRACE_SECONDS && {
          message: "No GPS fix yet. Wait, or choose this stop's position.",
          actions,
        }
      );
    }
    const fixAction = {
      label: 'Use my position',
      onPress: () => surveys.setStopPosition(stopRef, fix, 'gps'),
    };
    if (!hasPosition(stop)) {
      return (
        elapsedSeconds >= FIX_GRACE_SECONDS && {
          message: 'This stop has no position yet.',
          actions: [fixAction, actions[1]],
        }
      );
    }
    const distanceM = getDistanceM(stop, fix);
    const message = `You are ${formatDistance(distanceM)} from ${stop.stationName}. Recording at the station.`;
    return distanceM > STATION_TOLERANCE_M && { message, actions: [fixAction] };
  }

  function getArrivalNotice() {
    const station = findStationAtFix(getActiveStations(route), fix);
    if (!station || surveys.getStops(stop.surveyId).some(({ stationId }) => stationId === station.id)) {
      return null;
    }
    const actions = [{ label: 'Count here', onPress: () => surveys.goToStation(stop.surveyId, station) }];
    return { tone: 'link', message: `You are at ${station.name}.`, actions };
  }

  const notice = isOpen(stop) && (isCounted(stop) ? getNotice() : getArrivalNotice());
  return notice ? <Banner tone="warning" style={styles.notice} {...notice} /> : null;
}

const styles = StyleSheet.create({ notice: { borderRadius: 0 } });
