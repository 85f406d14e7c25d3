import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SurveyMap } from '../../components/map/SurveyMap.js';
import { createObservationPin } from '../../components/observations/stopMap.js';
import { getPosition, hasPosition } from '../../models/geodesy.js';
import { formatQuantity, formatStopName } from '../../models/labels.js';
import { getObservedSpecies, isRecorded, isCounted } from '../../models/surveyTotals.js';
import { CORNER_RADIUS } from '../../theme/tokens.js';

/** Every placed observation, and every counted stop under its number. */
export function ReviewMap({ survey: { protocol }, stops }) {
  const [selectedPinId, setSelectedPinId] = useState(null);
  const { pins, focus, placedCount } = useMemo(() => {
    const stopPins = stops.filter(isRecorded).flatMap((stop, index) =>
      isCounted(stop) && hasPosition(stop)
        ? {
            ...getPosition(stop),
            id: stop.id,
            label: String(index + 1),
            title: formatStopName(stop),
            dimmed: true,
          }
        : [],
    );
    const observationPins = stops.flatMap((stop) =>
      stop.observations.filter(hasPosition).map((observation) => ({
        ...createObservationPin(observation),
        title: `${getObservedSpecies(stop, observation).commonName} ×${observation.count}, ${formatStopName(stop)}`,
      })),
    );
    const positions = [...stopPins, ...observationPins];
    return {
      pins: positions,
      focus: { positions, radiusM: protocol.radiusMeters / 2 },
      placedCount: observationPins.length,
    };
  }, [stops, protocol]);

  if (pins.length === 0) return null;
  return (
    <SurveyMap
      focus={focus}
      pins={pins}
      selectedPinId={selectedPinId}
      tileSource={protocol.tileSource}
      label={pins.find(({ id }) => id === selectedPinId)?.title ?? formatQuantity(placedCount, 'pin')}
      onPinPress={setSelectedPinId}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 240, borderRadius: CORNER_RADIUS } });
