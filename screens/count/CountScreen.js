import { useEffect, useState } from 'react';
import { EmptyState, LoadingState } from '../../components/EmptyState.js';
import { Screen, ScrollScreen } from '../../components/Screen.js';
import { useLeaveGuard } from '../../components/useLeaveGuard.js';
import { useSensor } from '../../components/useSensor.js';
import { getCurrentStop, getStopState, isOpen } from '../../models/stopLifecycle.js';
import { isEditable } from '../../models/uploadQueue.js';
import { useDownload } from '../../stores/projectHooks.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { useStop, useSurvey } from '../../stores/surveyHooks.js';
import { StopCount } from './StopCount.js';

const LEAVE_QUESTION = {
  title: 'Leave the count?',
  message: 'The timer keeps running and your entries are kept. You can resume from Projects.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep counting',
};

function useIsHistoryLoaded(projectId) {
  const { surveys } = useStores();
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    surveys.loadSpeciesHistory(projectId).then(() => setIsLoaded(true));
  }, [surveys, projectId]);
  return isLoaded;
}

function SurveyCount({ survey, navigation }) {
  const surveyId = survey.id;
  const stopId = useStoreState(
    'surveys',
    (state) => getCurrentStop(state.stopsBySurveyId[surveyId] ?? [])?.id,
  );
  const stop = useStop({ surveyId, id: stopId }, (current) => ({
    state: getStopState(current),
    isOpen: isOpen(current),
    stationId: current.stationId,
  }));
  const download = useDownload(survey.projectId, survey.protocol.protocolVersion);
  const isHistoryLoaded = useIsHistoryLoaded(survey.projectId);
  useSensor('fix');
  useSensor('heading', stop?.isOpen === true);
  // Always active, because a change would re-render the navigator on the tap that starts a count.
  useLeaveGuard(true, stop?.state === 'running' && LEAVE_QUESTION);

  if (download === null || !stop) {
    return (
      <ScrollScreen headerless>
        <EmptyState
          icon="alert-circle-outline"
          title="This count can't be continued"
          message="Part of it can't be read from this phone. What was recorded is still in the checklist."
          action={{ label: 'Review checklist', onPress: () => navigation.navigate('Review', { surveyId }) }}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen headerless>
      {download && isHistoryLoaded ? (
        // The species ranking and the map camera belong to the station, which can change within a stop.
        <StopCount key={`${stopId}/${stop.stationId}`} survey={survey} stopId={stopId} download={download} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function CountScreen({ route, navigation }) {
  const survey = useSurvey(route.params.surveyId);
  return survey && isEditable(survey) ? <SurveyCount survey={survey} navigation={navigation} /> : null;
}
