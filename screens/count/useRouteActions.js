import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { TextPromptSheet } from '../../components/forms/TextPromptSheet.js';
import { Dialog } from '../../components/overlays/Dialog.js';
import { MenuSheet } from '../../components/overlays/MenuSheet.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { hasPosition } from '../../models/geodesy.js';
import { formatDistanceAndBearing, formatStopName } from '../../models/labels.js';
import { getActiveStations, getPlannedStopCount, getStopLimit } from '../../models/stations.js';
import { isOpen } from '../../models/stopLifecycle.js';
import { fieldValueSchema } from '../../models/surveySchema.js';
import { isCounted } from '../../models/surveyTotals.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { useCount } from './CountContext.js';
import { usePositionActions } from './usePositionActions.js';

export function useRouteProgress() {
  const { survey, route, stopRef } = useCount();
  // Only the sequence of stations matters, so a new observation does not recompute the progress.
  const stationIds = useStoreState(
    'surveys',
    useShallow((state) => state.stopsBySurveyId[survey.id].map((stop) => stop.stationId)),
  );
  const stopIndex = useStoreState('surveys', (state) =>
    state.stopsBySurveyId[survey.id].findIndex(({ id }) => id === stopRef.id),
  );
  const plannedStopCount = useMemo(
    () =>
      getPlannedStopCount(
        survey,
        route,
        stationIds.map((stationId) => ({ stationId })),
      ),
    [survey, route, stationIds],
  );
  return { stopNumber: stopIndex + 1, plannedStopCount, hasNextStop: stationIds.length < plannedStopCount };
}

/** The count screen's actions that leave the current stop. */
export function useRouteActions() {
  const { surveys, location } = useStores();
  const { survey, protocol, stopRef, route } = useCount();
  const { choosePosition } = usePositionActions();
  const navigation = useNavigation();
  const showOverlay = useOverlay();

  const showReview = () => navigation.navigate('Review', { surveyId: survey.id });

  function showReviewIfComplete() {
    const stops = surveys.getStops(survey.id);
    if (!stops.some(isOpen) && stops.length >= getPlannedStopCount(survey, route, stops)) showReview();
  }

  /** A started stop cannot end without a position, so the observer is asked for one instead. */
  const requirePosition =
    (action) =>
    async (...parameters) => {
      const stop = surveys.getStop(stopRef);
      await (isCounted(stop) && !hasPosition(stop) ? choosePosition() : action(...parameters));
    };

  const goToStation = requirePosition((station) => surveys.goToStation(survey.id, station));

  async function selectStation(station) {
    const stop = surveys.getStop(stopRef);
    if (!isOpen(stop) || !isCounted(stop)) return goToStation(station);
    const name = station?.name ?? 'a spot off the route';
    const canAddStop = surveys.getStops(survey.id).length < getStopLimit(protocol);
    const choice = await showOverlay(Dialog, {
      title: `You are counting at ${formatStopName(stop)}`,
      message: 'Is this count at the wrong station, or are you moving on?',
      actions: [
        canAddStop && { label: `End it and go to ${name}`, value: 'advance', variant: 'primary' },
        { label: `This count is at ${name}`, value: 'reassign' },
      ],
    });
    if (choice === 'advance') return goToStation(station);
    return choice === 'reassign' && surveys.setStopStation(stopRef, station);
  }

  function chooseStation() {
    const stops = surveys.getStops(survey.id);
    const { fix } = location.getState();
    const items = getActiveStations(route).map((station) => {
      const stop = stops.find(({ stationId }) => stationId === station.id);
      const title = station.name;
      if (stop?.skipped) return { title, icon: 'remove-circle-outline', subtitle: 'Skipped' };
      if (stop) {
        return {
          title,
          icon: 'locate',
          completed: !isOpen(stop),
          subtitle: isOpen(stop) ? 'Current stop' : 'Counted',
        };
      }
      return {
        title,
        icon: 'ellipse-outline',
        subtitle: fix && formatDistanceAndBearing(fix, station),
        onPress: () => selectStation(station),
      };
    });
    const progress = stops.filter((stop) => !isOpen(stop)).length / getPlannedStopCount(survey, route, stops);
    return showOverlay(MenuSheet, {
      title: 'Choose station',
      header: <ProgressBar label="Route progress" progress={progress} />,
      items: [...items, { title: 'A spot off the route', icon: 'add', onPress: () => selectStation(null) }],
    });
  }

  return {
    showReview,
    chooseStation,
    endStop: requirePosition(() => surveys.endStop(stopRef).then(showReviewIfComplete)),
    startNextStop: requirePosition(() => surveys.startNextStop(stopRef)),
    finishSurvey: requirePosition(() => surveys.endStop(stopRef).then(showReview)),
    skipStop: () =>
      showOverlay(TextPromptSheet, {
        title: `Skip ${formatStopName(surveys.getStop(stopRef))}?`,
        message: 'It will be recorded as not surveyed.',
        label: 'Reason (optional)',
        schema: fieldValueSchema,
        submitLabel: 'Skip station',
        onSave: (reason) => surveys.skipStop(stopRef, reason).then(showReviewIfComplete),
      }),
  };
}
