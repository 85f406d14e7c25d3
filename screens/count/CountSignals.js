import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { getStopState } from '../../models/stopLifecycle.js';
import { getPhaseAt, isExpired } from '../../models/timer.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { useElapsedSeconds } from '../../stores/surveyHooks.js';
import { useCount, useCurrentStop } from './CountContext.js';

/** Connects the stop to the device: GPS fixes, the wake lock, and one vibration per phase change and at expiry. */
export function CountSignals() {
  const { surveys, device } = useStores();
  const { protocol, stopRef } = useCount();
  const isRunning = useCurrentStop((stop) => getStopState(stop) === 'running');
  const fix = useStoreState('location', (state) => state.fix);
  const elapsedSeconds = useElapsedSeconds(stopRef);
  const phaseIndex = getPhaseAt(protocol.phases, elapsedSeconds)?.index ?? protocol.phases.length;
  const stage = isExpired(protocol, elapsedSeconds) ? Infinity : phaseIndex;
  const previousStageRef = useRef(stage);

  useFocusEffect(
    useCallback(() => (isRunning ? device.keepAwake.acquire() : undefined), [device, isRunning]),
  );

  useEffect(() => {
    // The action rejects only if the stop was dropped or submitted in the meantime.
    if (fix) surveys.applyFix(stopRef, fix).catch(() => {});
  }, [surveys, stopRef, fix]);

  useEffect(() => {
    if (stage > previousStageRef.current) {
      if (stage === Infinity) device.haptics.signalExpiry();
      else device.haptics.signalPhaseChange();
    }
    previousStageRef.current = stage;
  }, [device, stage]);

  return null;
}
