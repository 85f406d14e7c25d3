import { useEffect, useState } from 'react';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Stack.js';
import { canSkipStop, getStopState } from '../../models/stopLifecycle.js';
import { useStores } from '../../stores/StoresContext.js';
import { createThemedStyles } from '../../theme/ThemeContext.js';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens.js';
import { useCount, useCurrentStop } from './CountContext.js';
import { useRouteActions, useRouteProgress } from './useRouteActions.js';

export const CONTROLS_HEIGHT = TOUCH_TARGET + 2 * SPACING.xs + 1;

const DOUBLE_TAP_INTERVAL_MS = 500;

/** The controls change with `state`, so the second tap of a double tap would press another action. */
function useAcceptsTouches(state) {
  const [settledState, setSettledState] = useState(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledState(state), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [state]);
  return settledState === state;
}

export function CountControls() {
  const styles = useStyles();
  const { surveys } = useStores();
  const { protocol, stopRef, route } = useCount();
  const state = useCurrentStop(getStopState);
  const acceptsTouches = useAcceptsTouches(state);
  const canSkip = useCurrentStop((stop) => state === 'waiting' && protocol.multiStop && canSkipStop(stop));
  const { hasNextStop } = useRouteProgress();
  const { endStop, startNextStop, finishSurvey, skipStop, showReview, chooseStation } = useRouteActions();

  const startTimer = () => surveys.startTimer(stopRef);
  const end = { label: 'End stop', variant: protocol.multiStop ? 'secondary' : 'primary', onPress: endStop };
  const closedControls = [
    { label: 'Reopen stop', onPress: () => surveys.reopenStop(stopRef) },
    { ...end, label: 'Review', onPress: showReview },
  ];
  const controlsByState = {
    waiting: [
      { label: 'Start count', variant: 'primary', onPress: startTimer },
      { label: 'Skip', disabled: !canSkip, onPress: skipStop },
    ],
    running: [{ label: 'Pause', onPress: () => surveys.pauseTimer(stopRef) }, end],
    paused: [{ label: 'Resume', onPress: startTimer }, end],
    ended: closedControls,
    skipped: closedControls,
  };
  const advance = hasNextStop
    ? { label: 'Next stop', onPress: startNextStop }
    : { label: 'Finish', onPress: finishSurvey };
  const next =
    state === 'waiting'
      ? { label: 'Choose station', disabled: !route, onPress: chooseStation }
      : { ...advance, variant: 'primary' };
  return (
    <Row style={[styles.controls, !acceptsTouches && styles.inert]}>
      {[...controlsByState[state], ...(protocol.multiStop ? [next] : [])].map((control, index) => (
        <Button key={index} compact {...control} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  inert: { pointerEvents: 'box-only' },
  controls: {
    padding: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
