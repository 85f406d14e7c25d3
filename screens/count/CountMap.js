import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SurveyMap } from '../../components/map/SurveyMap.js';
import { createObservationPin, useStopMapProps } from '../../components/observations/stopMap.js';
import { getPosition, hasPosition } from '../../models/geodesy.js';
import { formatDistanceAndBearing } from '../../models/labels.js';
import { getStopState } from '../../models/stopLifecycle.js';
import { useNearbyPositions } from '../../stores/projectHooks.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import {
  findObservation,
  useActiveObservation,
  useCount,
  useCurrentStop,
  useViewState,
} from './CountContext.js';
import { MIN_MAP_HEIGHT } from './countLayout.js';
import { QuickChoices } from './QuickChoices.js';
import { useEntryActions } from './useEntryActions.js';

function formatMapLabel({ stop, observation, isPlacingStop, directions }) {
  if (isPlacingStop) return 'Tap the map where you are standing';
  if (stop.state === 'waiting') {
    return directions ? `${directions} to ${stop.stationName}` : 'Start the count when you arrive';
  }
  if (stop.state === 'skipped') return 'Not surveyed';
  if (!observation) return stop.state === 'ended' ? 'Nothing detected' : 'Tap a species, or drag it here';
  if (!hasPosition(observation)) return `Tap the map to place ${observation.speciesCode}`;
  return `${observation.speciesCode}: ${formatDistanceAndBearing(stop, observation)}`;
}

export function CountMap({ mapRef }) {
  const { surveys } = useStores();
  const { protocol, stopRef, routes, view } = useCount();
  const { placeEntry, showEntries } = useEntryActions();
  const stop = useCurrentStop((current) => ({
    ...getPosition(current),
    stationName: current.stationName,
    state: getStopState(current),
  }));
  const placedObservations = useCurrentStop((current) => current.observations.filter(hasPosition));
  const observation = useActiveObservation();
  const selectedId = useViewState((state) => state.selectedObservationId);
  const target = useCurrentStop((current) => findObservation(current, selectedId));
  const expectsFix = useStoreState('location', ({ access }) => access === 'granted' || access === 'unknown');
  const isPlacingStop = useViewState((state) => state.isPlacingStop) || (!hasPosition(stop) && !expectsFix);
  const directions = useStoreState(
    'location',
    ({ fix }) => stop.state === 'waiting' && stop.stationName && fix && formatDistanceAndBearing(fix, stop),
  );

  const nearbyPositions = useNearbyPositions(routes);
  const fallbackPositions = useMemo(() => {
    const previousStop = surveys.getStops(stopRef.surveyId).findLast(hasPosition);
    return previousStop ? [previousStop] : nearbyPositions;
  }, [surveys, stopRef, nearbyPositions]);
  const pins = useMemo(() => placedObservations.map(createObservationPin), [placedObservations]);
  const action = useMemo(
    () => ({ icon: 'list', label: 'Entries at this stop', onPress: showEntries }),
    [showEntries],
  );

  const showPin = (pressedPinId) => view.setState({ pressedPinId, quickField: null });

  /** A tap that follows a press on another pin is a second try at placing the same bird. */
  async function handlePress(position) {
    view.setState({ isPlacingStop: false, pressedPinId: null, quickField: null });
    if (isPlacingStop) await surveys.setStopPosition(stopRef, position, 'map');
    else if (target && (target === observation || !hasPosition(target))) {
      await placeEntry(target.id, position);
    }
  }

  function handlePinDragEnd(observationId, position) {
    showPin(observationId);
    return placeEntry(observationId, position);
  }

  return (
    <View style={styles.frame}>
      <SurveyMap
        ref={mapRef}
        {...useStopMapProps(stop, protocol, fallbackPositions)}
        rotatable
        pins={pins}
        selectedPinId={observation && hasPosition(observation) ? observation.id : null}
        label={formatMapLabel({ stop, observation, isPlacingStop, directions })}
        action={action}
        onPress={handlePress}
        onPinPress={showPin}
        onPinDragEnd={handlePinDragEnd}
        style={StyleSheet.absoluteFill}
      />
      <QuickChoices />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT } });
