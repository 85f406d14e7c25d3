import { v4 as createUuid } from 'uuid';
import { formatInstant } from '../../models/primitiveSchemas.js';
import { localSurveySchema } from '../../models/surveySchema.js';
import { summarizeStops } from '../../models/surveyTotals.js';
import { canRevertToDraft, isEditable, markDraft, markQueued } from '../../models/uploadQueue.js';
import { parseUserInput, UserFacingError } from '../../models/UserFacingError.js';
import { closeOpenStops } from './createRouteActions.js';

/** Actions on a survey as a whole. `onSubmitted(surveyId)` runs after a survey is stored as queued. */
export function createChecklistActions(repository, { onSubmitted }) {
  const { enqueue, editSurvey, getSurvey, getStops, saveSurvey, commitSurvey } = repository;

  async function finishStops(surveyId, now) {
    if (summarizeStops(getStops(surveyId)).stopCount === 0) {
      throw new UserFacingError('A checklist needs at least one stop. Start the count first.');
    }
    await closeOpenStops(repository, surveyId, now);
  }

  return {
    updateSurvey: (surveyId, changes) =>
      editSurvey(surveyId, (survey, now) =>
        saveSurvey({
          ...parseUserInput(localSurveySchema, { ...survey, ...changes, updatedAt: formatInstant(now) }),
          // Keeps the identity of `protocol`, on which the count screen's memoized values depend.
          protocol: survey.protocol,
        }),
      ),

    saveDraft: (surveyId) =>
      editSurvey(surveyId, async (survey, now) => {
        await finishStops(surveyId, now);
        await commitSurvey({ ...survey, status: 'draft', updatedAt: formatInstant(now) });
      }),

    /** Freezes the content and queues the upload. Does nothing for a survey that is already submitted. */
    async submitSurvey(surveyId) {
      const now = repository.readClock();
      await enqueue(async () => {
        if (!isEditable(getSurvey(surveyId))) return;
        await finishStops(surveyId, now);
        await commitSurvey({
          ...markQueued(getSurvey(surveyId), now),
          submissionId: createUuid(),
          summary: summarizeStops(getStops(surveyId)),
          updatedAt: formatInstant(now),
        });
      });
      await onSubmitted(surveyId);
    },

    revertToDraft: (surveyId) =>
      enqueue(async () => {
        const survey = getSurvey(surveyId);
        if (isEditable(survey)) return;
        if (!canRevertToDraft(survey)) {
          throw new UserFacingError(
            "This checklist may already be on the server, so it can't be changed here.",
          );
        }
        await commitSurvey(markDraft(survey));
      }),

    deleteSurvey: (surveyId) => editSurvey(surveyId, () => repository.removeSurvey(surveyId)),
  };
}
