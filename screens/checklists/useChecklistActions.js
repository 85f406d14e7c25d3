import { useNavigation } from '@react-navigation/native';
import { Dialog, useConfirmation } from '../../components/overlays/Dialog.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { showToast } from '../../components/toasts.js';
import { summarizeStops } from '../../models/surveyTotals.js';
import { useStores } from '../../stores/StoresContext.js';
import { getCompletenessQuestion, UNREADABLE_STOPS_QUESTION } from './questions.js';
import { formatTotals } from './summaryLabels.js';

/** The review screen's actions on the checklist as a whole. */
export function useChecklistActions(surveyId) {
  const { surveys } = useStores();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const confirmAction = useConfirmation();

  function showChecklists(message) {
    navigation.popTo('Tabs', { screen: 'Checklists' });
    showToast(message);
  }

  return {
    continueCount: () => navigation.popTo('Count', { surveyId }),

    async submitChecklist() {
      const survey = surveys.getSurvey(surveyId);
      if (survey.allSpeciesReported === null) {
        const allSpeciesReported = await showOverlay(Dialog, {
          title: getCompletenessQuestion(survey.protocol),
          message: 'If you are, researchers can tell that the other species were not found.',
          actions: [
            { label: 'Yes, submit', value: true, variant: 'primary' },
            { label: 'No, submit anyway', value: false },
          ],
        });
        if (allSpeciesReported === undefined) return;
        await surveys.updateSurvey(surveyId, { allSpeciesReported });
      }
      try {
        await surveys.submitSurvey(surveyId);
      } catch (error) {
        if (error.code !== 'unreadable-stops') throw error;
        if (!(await confirmAction(UNREADABLE_STOPS_QUESTION))) return;
        await surveys.submitSurvey(surveyId, { omitUnreadableStops: true });
      }
      showChecklists('Checklist submitted.');
    },

    async saveDraft() {
      await surveys.saveDraft(surveyId);
      showChecklists('Draft saved.');
    },

    async deleteChecklist() {
      const totals = formatTotals(
        summarizeStops(surveys.getStops(surveyId)),
        surveys.getSurvey(surveyId).protocol,
      );
      const message = `Everything in it (${totals}) will be deleted. This can't be undone.`;
      if (
        !(await confirmAction({
          title: 'Delete this checklist?',
          message,
          confirmLabel: 'Delete',
          destructive: true,
        }))
      ) {
        return;
      }
      await surveys.deleteSurvey(surveyId);
      showChecklists('Checklist deleted.');
    },
  };
}
