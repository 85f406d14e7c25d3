import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDistanceAndBearing } from '../../models/labels.js';
import { Button } from '../Button.js';
import { SurveyMap } from '../map/SurveyMap.js';
import { Sheet } from '../overlays/Sheet.js';
import { usePinConfirmation, useStopMapProps } from './stopMap.js';

const PIN_ID = 'pin';

/** Closes with the chosen position, or with null to remove the pin. */
export function PinSheet({ stop, protocol, label, value, onClose }) {
  const [position, setPosition] = useState(value);
  const confirmPin = usePinConfirmation(protocol);
  const pins = useMemo(() => (position ? [{ ...position, id: PIN_ID, label }] : []), [position, label]);
  const acceptPosition = async () => (await confirmPin(stop, position)) && onClose(position);
  const footer = (
    <>
      <Button variant="primary" label="Use this position" disabled={!position} onPress={acceptPosition} />
      {value && <Button variant="link" label="Remove the pin" onPress={() => onClose(null)} />}
    </>
  );
  return (
    <Sheet title="Pin" scrollable={false} fullHeight footer={footer} onClose={onClose}>
      <SurveyMap
        {...useStopMapProps(stop, protocol)}
        pins={pins}
        selectedPinId={PIN_ID}
        label={position ? formatDistanceAndBearing(stop, position) : 'Tap the map to place the pin'}
        onPress={setPosition}
        onPinDragEnd={(_pinId, draggedPosition) => setPosition(draggedPosition)}
        style={styles.map}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
