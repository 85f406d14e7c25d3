import { v4 as createUuid } from 'uuid';
import { formatQuantity } from '../../models/labels.js';
import { formatInstant } from '../../models/primitiveSchemas.js';
import { localSurveySchema } from '../../models/surveySchema.js';
import { isCounted, isRecorded, summarizeStops } from '../../models/surveyTotals.js';
import { canRevertToDraft, isEditable, markDraft, markQueued } from '../../models/uploadQueue.js';
import { parseUserInput, UserFacingError } from '../../models/UserFacingError.js';
import { closeOpenStops } from './createRouteActions.js';

/** Actions on a survey as a whole. `onSubmitted(surveyId)` runs after a survey is stored as queued. */
export function createChecklistActions(repository, { onSubmitted }) {
  const { enqueue, editSurvey, getSurvey, getStops, saveSurvey, commitSurvey } = repository;

  async function finishStops(surveyId, now) {
    if (!getStops(surveyId).some(isRecorded)) {
      throw new UserFacingError('A checklist needs at least one stop. Start the count first.');
    }
    await closeOpenStops(repository, surveyId, now);
  }

  return {
    updateSurvey: (surveyId, changes) =>
      editSurvey(surveyId, (survey, now) => {
        const updated = parseUserInput(localSurveySchema, {
          ...survey,
          ...changes,
          updatedAt: formatInstant(now),
        });
        // A corrected start time is that of the first count, which may have been restarted since `createdAt`.
        const firstStop = updated.startTime === survey.startTime ? null : getStops(surveyId).find(isCounted);
        // The count screen's memoized values depend on the identity of `protocol`.
        return saveSurvey({
          ...updated,
          createdAt: firstStop?.startedAt ?? survey.createdAt,
          protocol: survey.protocol,
        });
      }),

    saveDraft: (surveyId) =>
      editSurvey(surveyId, async (survey, now) => {
        await finishStops(surveyId, now);
        await commitSurvey({ ...survey, status: 'draft', updatedAt: formatInstant(now) });
      }),

    /** Freezes the content and queues the upload. Does nothing for a survey that is already submitted. */
    async submitSurvey(surveyId, { omitUnreadableStops = false } = {}) {
      const now = repository.readClock();
      await enqueue(async () => {
        if (!isEditable(getSurvey(surveyId))) return;
        const unreadableCount = await repository.reloadMissingStops(surveyId);
        if (unreadableCount > 0 && !omitUnreadableStops) {
          const message = `${formatQuantity(unreadableCount, 'stop')} of this checklist can't be read from this phone.`;
          throw new UserFacingError(message, { code: 'unreadable-stops' });
        }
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
