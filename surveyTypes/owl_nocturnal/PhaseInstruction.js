import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Row } from '../../components/Stack.js';
import { formatDuration } from '../../models/labels.js';
import { getPhaseAt } from '../../models/timer.js';
import { useElapsedSeconds } from '../../stores/surveyHooks.js';
import { LARGE_TEXT_SCALE, SPACING } from '../../theme/tokens.js';

export function PhaseInstruction({ stopRef, protocol }) {
  const phase = getPhaseAt(protocol.phases, useElapsedSeconds(stopRef));
  if (protocol.phases.length === 0) return null;
  return (
    <Row style={styles.row}>
      <AppText
        variant="caption"
        role="status"
        maxFontSizeMultiplier={LARGE_TEXT_SCALE}
        style={styles.instruction}
      >
        {phase ? phase.instruction || phase.name : 'The last period is over.'}
      </AppText>
      {phase && (
        <AppText variant="caption" bold maxFontSizeMultiplier={LARGE_TEXT_SCALE}>
          {formatDuration(phase.remainingSeconds)} left
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 28, paddingHorizontal: SPACING.sm },
  instruction: { flex: 1 },
});
