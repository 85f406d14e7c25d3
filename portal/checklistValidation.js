// The security rules cannot check list items, so stored documents are validated when they are read.
// A document is `{path, data}` and a problem is `{path, message}`.
import { z } from 'zod';
import { findProtocolViolations } from '../models/observations.js';
import {
  observationSchema,
  speciesSnapshotSchema,
  stopDocumentSchema,
  surveyDocumentSchema,
} from '../models/surveySchema.js';
import { summarizeStops } from '../models/surveyTotals.js';

const stopHeaderSchema = stopDocumentSchema.extend({
  species: z.array(z.unknown()),
  observations: z.array(z.unknown()),
});

const formatIssues = (error) =>
  error.issues.map(({ path, message }) => [path.join('.'), message].filter(Boolean).join(': ')).join('; ');

/** Returns `{observation}`, or `{message}` with every reason why `data` is not a valid observation of `stop`. */
export function validateObservation(data, stop, protocol) {
  const { data: observation, error } = observationSchema.safeParse(data);
  if (error) return { message: formatIssues(error) };
  const messages = [
    ...findProtocolViolations(observation, protocol).map(({ field, message }) => `${field}: ${message}`),
    (observation.lat === null) !== (observation.lng === null) && 'A pin needs both lat and lng.',
    observation.stopId !== stop.id && 'stopId: It differs from the id of the stop that contains the record.',
    stop.skipped && 'A skipped stop cannot have observations.',
    !stop.species.some(({ code }) => code === observation.speciesCode) &&
      `speciesCode: "${observation.speciesCode}" is not in the stop's species list.`,
  ].filter(Boolean);
  return messages.length > 0 ? { message: messages.join('; ') } : { observation };
}

/** Returns `{stop, problems}`. `stop` has only the valid observations, and is null if the stop is invalid. */
export function validateStop({ path, data }, protocol) {
  const { data: header, error } = stopHeaderSchema.safeParse(data);
  if (error) return { stop: null, problems: [{ path, message: `Stop omitted. ${formatIssues(error)}` }] };

  const species = header.species.flatMap((entry) => speciesSnapshotSchema.safeParse(entry).data ?? []);
  const stop = { ...header, species, observations: [] };
  const problems = [];
  const observationIds = new Set();
  for (const [index, entry] of header.observations.entries()) {
    const { observation, message = 'id: An earlier record of this stop has the same id.' } =
      validateObservation(entry, stop, protocol);
    if (observation && !observationIds.has(observation.id)) {
      observationIds.add(observation.id);
      stop.observations.push(observation);
    } else {
      const subject =
        typeof entry?.id === 'string' ? `Observation ${JSON.stringify(entry.id)}` : 'Observation';
      problems.push({ path: `${path}/observations[${index}]`, message: `${subject} omitted. ${message}` });
    }
  }
  return { stop: { ...stop, invalidObservationCount: problems.length }, problems };
}

/** Returns `{checklist, problems}`. `checklist` holds the valid records, and is null if the survey is invalid. */
export function validateChecklist({ path, data }, stopDocuments) {
  const { data: survey, error } = surveyDocumentSchema.safeParse(data);
  if (error) {
    return {
      checklist: null,
      problems: [{ path, message: `Survey omitted with its stops. ${formatIssues(error)}` }],
    };
  }
  const results = stopDocuments.map((document) => validateStop(document, survey.protocol));
  const problems = results.flatMap((result) => result.problems);
  if (stopDocuments.length !== survey.summary.stopCount) {
    const message = `summary.stopCount is ${survey.summary.stopCount}, but the number of stop documents is ${stopDocuments.length}.`;
    problems.push({ path, message });
  }
  const stops = results.flatMap(({ stop }) => stop ?? []).sort((left, right) => left.order - right.order);
  return { checklist: { survey: { ...survey, summary: summarizeStops(stops) }, stops }, problems };
}
