import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../components/toasts.js';
import { useStores, useStoreState } from '../stores/StoresContext.js';
import { useSurveysInProgress } from '../stores/surveyHooks.js';
import { getSurveyType } from '../surveyTypes/registry.js';

/**
 * Stores the theme of the survey on screen, or else of the latest one in progress. Because it is stored, a
 * restart during an owl route opens dark, and a theme that the observer chose lasts until the survey ends.
 */
function useSurveyTheme(routeParams) {
  const { settings } = useStores();
  const isLoaded = useStoreState('surveys', (state) => state.isLoaded);
  const surveys = useSurveysInProgress();
  const survey = surveys.find(({ id }) => id === routeParams?.surveyId) ?? surveys[0];
  const surveyType = routeParams?.surveyType ?? survey?.protocol.surveyType;
  const surveyTheme = surveyType ? getSurveyType({ surveyType }).themeId : null;
  useEffect(() => {
    const hasChanged = Boolean(surveyTheme) !== Boolean(settings.getState().surveyTheme);
    if (isLoaded && hasChanged) settings.setPreferences({ surveyTheme });
  }, [settings, isLoaded, surveyTheme]);
}

function useUploadNotices(isCounting) {
  const lastUpload = useStoreState('surveys', (state) => state.lastUpload);
  const showNotice = useEffectEvent(({ status }) => {
    if (isCounting) return;
    if (status === 'synced') showToast('Checklist uploaded.');
    if (status === 'failed') {
      showToast("A checklist couldn't be uploaded. Retry it in My checklists.", 'error');
    }
  });
  useEffect(() => {
    if (lastUpload) showNotice(lastUpload);
  }, [lastUpload]);
}

/** Effects that depend on both the signed-in session and the focused route. */
export function SessionEffects({ route }) {
  useSurveyTheme(route?.params);
  useUploadNotices(route?.name === 'Count');
  return null;
}
