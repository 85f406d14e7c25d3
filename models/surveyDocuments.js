import { formatInstant } from './primitiveSchemas.js';
import { stopDocumentSchema, surveyContentSchema } from './surveySchema.js';
import { getEffortSeconds, isCompleteChecklist, isRecorded, summarizeStops } from './surveyTotals.js';

const pickSchemaFields = (schema, record) =>
  Object.fromEntries(Object.keys(schema.shape).map((fieldName) => [fieldName, record[fieldName]]));

/** Offsets the survey's local start by the time between the two instants; no time zone database is involved. */
function getLocalStart(survey, stop) {
  const createdAtMs = Date.parse(survey.createdAt);
  const offsetMs = Date.parse(stop.startedAt) - (createdAtMs - (createdAtMs % 60000));
  const localStart = formatInstant(Date.parse(`${survey.date}T${survey.startTime}:00Z`) + offsetMs);
  return { localDate: localStart.slice(0, 10), localTime: localStart.slice(11, 16) };
}

/**
 * Maps a local survey to the checklist `{survey, stops}` that is uploaded and exported. The result depends only
 * on the arguments, so every upload attempt sends the same payload. In a survey in progress, the open stop has
 * a null `endedAt` and may have no position.
 */
export function createChecklist(survey, stops) {
  return {
    survey: {
      ...pickSchemaFields(surveyContentSchema, survey),
      completeChecklist: isCompleteChecklist(survey),
      summary: summarizeStops(stops),
    },
    stops: stops.filter(isRecorded).map((stop, index) =>
      pickSchemaFields(stopDocumentSchema, {
        ...stop,
        ...getLocalStart(survey, stop),
        order: index + 1,
        formatVersion: survey.formatVersion,
        userId: survey.userId,
        projectId: survey.projectId,
        surveyDate: survey.date,
        effortSeconds: getEffortSeconds(stop, survey.protocol),
      }),
    ),
  };
}

export function createUploadPayload(survey, stops) {
  return createChecklist({ ...survey, status: 'synced', lastError: null }, stops);
}
