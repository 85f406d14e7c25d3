import { useRef, useState } from 'react';
import { Chip } from '../../components/Chip.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { Row, Stack } from '../../components/Stack.js';
import { getBandOptions } from '../../models/distanceBands.js';
import { DETECTION_LABELS, getOptions } from '../../models/labels.js';
import { useStores } from '../../stores/StoresContext.js';
import { createThemedStyles } from '../../theme/ThemeContext.js';
import { SPACING } from '../../theme/tokens.js';
import { useActiveObservation, useCount, useViewState } from './CountContext.js';

const DIGIT_ROWS = ['12345', '67890'];

/**
 * The first digit replaces the count and each further digit is appended. Every digit is stored as it is typed; a
 * number that is out of range restores the initial count.
 */
function CountKeypad({ value, onChange }) {
  const styles = useStyles();
  const typedCountRef = useRef(0);
  const [initialCount] = useState(value);

  async function appendDigit(digit) {
    const count = typedCountRef.current * 10 + Number(digit);
    typedCountRef.current = count;
    await onChange(count).catch(async (error) => {
      typedCountRef.current = 0;
      await onChange(initialCount);
      throw error;
    });
  }

  return DIGIT_ROWS.map((digits) => (
    <Row key={digits} gap="xs">
      {[...digits].map((digit) => (
        <Chip key={digit} label={digit} onPress={() => appendDigit(digit)} style={styles.digit} />
      ))}
    </Row>
  ));
}

function QuickChoicesPanel({ field }) {
  const styles = useStyles();
  const { surveys } = useStores();
  const { protocol, stopRef, view } = useCount();
  const observation = useActiveObservation();
  if (!observation) return null;

  const setValue = (value) => surveys.updateObservation(stopRef, observation.id, { [field]: value });
  const chooseValue = (value) => {
    view.setState({ quickField: null });
    return setValue(value);
  };
  const groupProps =
    field === 'detection'
      ? { label: 'Detection of this entry', options: getOptions(DETECTION_LABELS) }
      : { label: 'Distance band of this entry', options: getBandOptions(protocol.distanceBands) };
  return (
    <Stack gap="xs" style={styles.panel}>
      {field === 'count' ? (
        <CountKeypad key={observation.id} value={observation.count} onChange={setValue} />
      ) : (
        <ChipGroup {...groupProps} value={observation[field]} onChange={chooseValue} />
      )}
    </Stack>
  );
}

/** The choices of a last-entry chip. They cover the map's lower edge, so the next species stays one tap away. */
export function QuickChoices() {
  const field = useViewState((state) => state.quickField);
  return field && <QuickChoicesPanel field={field} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: SPACING.xs,
    borderTopWidth: 2,
    borderColor: colors.link,
    backgroundColor: colors.page,
  },
  digit: { flex: 1 },
}));
