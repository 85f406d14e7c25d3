import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/Button.js';
import { Row, Stack } from '../../components/Stack.js';
import { formatDuration, formatStopName, joinLabels } from '../../models/labels.js';
import { getStopState } from '../../models/stopLifecycle.js';
import { getPhaseAt, isExpired, isTimed } from '../../models/timer.js';
import { useElapsedSeconds } from '../../stores/surveyHooks.js';
import { createThemedStyles } from '../../theme/ThemeContext.js';
import { FONT_SIZES, LARGE_TEXT_SCALE, SPACING } from '../../theme/tokens.js';
import { useCount, useCurrentStop } from './CountContext.js';
import { useCountMenu } from './useCountMenu.js';
import { useRouteProgress } from './useRouteActions.js';

const STATE_LABELS = { waiting: 'Not started', paused: 'Paused', ended: 'Ended', skipped: 'Skipped' };
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: LARGE_TEXT_SCALE };

function StopStatus() {
  const styles = useStyles();
  const { survey, protocol, stopRef } = useCount();
  const { name, state } = useCurrentStop((stop) => ({
    name: formatStopName(stop),
    state: getStopState(stop),
  }));
  const { stopNumber, plannedStopCount } = useRouteProgress();
  const elapsedSeconds = useElapsedSeconds(stopRef);
  const hasExpired = isExpired(protocol, elapsedSeconds);
  const shownSeconds = isTimed(protocol)
    ? Math.abs(protocol.countMinutes * 60 - elapsedSeconds)
    : elapsedSeconds;
  const progress =
    protocol.multiStop && survey.routeId !== null && `Stop ${stopNumber} of ${plannedStopCount}`;
  const timerColor = hasExpired ? 'danger' : 'text';
  const timerLabel = STATE_LABELS[state] ?? (hasExpired && "Time's up");
  return (
    <>
      <Stack gap="none" fill>
        <AppText role="heading" bold {...TEXT_PROPS}>
          {name}
        </AppText>
        <AppText variant="compact" color="mutedText" {...TEXT_PROPS}>
          {joinLabels(progress, getPhaseAt(protocol.phases, elapsedSeconds)?.name) || protocol.name}
        </AppText>
      </Stack>
      <Stack gap="none" style={styles.timer}>
        <AppText role="timer" variant="title" color={timerColor} style={styles.digits} {...TEXT_PROPS}>
          {(hasExpired ? '+' : '') + formatDuration(shownSeconds)}
        </AppText>
        {timerLabel && (
          <AppText variant="compact" color={timerColor} {...TEXT_PROPS}>
            {timerLabel}
          </AppText>
        )}
      </Stack>
    </>
  );
}

export function CountHeader() {
  const styles = useStyles();
  const navigation = useNavigation();
  const showMenu = useCountMenu();
  return (
    <Row gap="none" style={styles.header}>
      <IconButton icon="chevron-back" label="Back" color="link" onPress={() => navigation.goBack()} />
      <StopStatus />
      <IconButton icon="ellipsis-vertical" label="More" color="link" onPress={showMenu} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  timer: { alignItems: 'flex-end', marginLeft: SPACING.xs },
  digits: { lineHeight: FONT_SIZES.title * textScale, fontVariant: ['tabular-nums'] },
}));
