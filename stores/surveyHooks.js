// Hooks over surveys, their stops and the timer.
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { compareByCreatedAt } from '../models/primitiveSchemas.js';
import { getElapsedMs, getElapsedSeconds } from '../models/timer.js';
import { useStores, useStoreState } from './StoresContext.js';

export const useSurvey = (surveyId) => useStoreState('surveys', (state) => state.surveys[surveyId]);

/** Returns the survey headers that satisfy the module-level function `predicate`, newest first. */
export function useSurveyList(predicate = Boolean) {
  const surveys = useStoreState('surveys', (state) => state.surveys);
  return useMemo(
    () => Object.values(surveys).filter(predicate).sort(compareByCreatedAt).reverse(),
    [surveys, predicate],
  );
}

const isInProgress = (survey) => survey.status === 'in_progress';

export const useSurveysInProgress = () => useSurveyList(isInProgress);

/** Selects from one stop, with shallow comparison of the result. Returns undefined if the stop is gone. */
export const useStop = (stopRef, selector) =>
  useStoreState(
    'surveys',
    useShallow((state) => {
      const stop = state.stopsBySurveyId[stopRef.surveyId]?.findLast(({ id }) => id === stopRef.id);
      return stop && selector(stop);
    }),
  );

/** Re-renders the calling component, and only it, at each second of a running timer. */
export function useElapsedSeconds(stopRef) {
  const { surveys, device } = useStores();
  const timer = useStop(stopRef, (stop) => stop.timer);
  const [tick, setTick] = useState(() => ({ timer, now: device.clock.now() }));
  useEffect(() => {
    if (!timer?.running) return undefined;
    const delayMs = 1000 - (getElapsedMs(timer, device.clock.now()) % 1000);
    return device.clock.setTimeout(() => setTick({ timer, now: surveys.readClock() }), delayMs);
  }, [surveys, device, timer, tick]);
  return getElapsedSeconds(timer, tick.timer === timer ? tick.now : 0);
}
