import { RETRACT } from '../../formats/correctionFile.js';
import { getEffortSeconds } from '../../models/surveyTotals.js';
import { validateChecklist, validateStop } from '../checklistValidation.js';
import { isEqualData } from '../isEqualData.js';
import { createStableId } from '../stableIds.js';
import { correctObservation } from './correctObservation.js';

/** A row has the same id on every run, so its audit record shows that it was applied. */
const getAuditId = (stopId, { observationId, field, value, reason }) =>
  createStableId(stopId, observationId, field, value, reason);

const getStoredObservations = ({ data }) => (Array.isArray(data.observations) ? data.observations : []);

/** Returns `{outcomes}` and, if the observation changes, `replacements`: a list that is empty for a retraction. */
function planObservation({ original, corrections, stop, protocol, projectSpecies }) {
  const createChange = (correction, values) => ({
    correction,
    status: 'changed',
    auditId: getAuditId(stop.id, correction),
    change: { stopId: stop.id, originalObservation: original, ...values },
  });
  if (corrections[0].field === RETRACT) {
    return {
      replacements: [],
      outcomes: [createChange(corrections[0], { previousValue: null, newValue: null })],
    };
  }
  const changes = Object.fromEntries(corrections.map(({ field, value }) => [field, value]));
  const { observation, species, message } = correctObservation({
    original,
    changes,
    stop,
    protocol,
    projectSpecies,
  });
  if (!observation) {
    return { outcomes: corrections.map((correction) => ({ correction, status: 'invalid', message })) };
  }
  const outcomes = corrections.map((correction) => {
    const [previousValue, newValue] = [original[correction.field] ?? null, observation[correction.field]];
    return isEqualData(previousValue, newValue)
      ? { correction, status: 'unchanged' }
      : createChange(correction, { previousValue, newValue });
  });
  const isChanged = outcomes.some(({ status }) => status === 'changed');
  return { outcomes, ...(isChanged && { replacements: [observation], species }) };
}

/** Returns `{outcomes, update}`; `update` has the new values of the stop's fields, or is null. */
function planStop({ document, protocol, selectCorrections, auditIds, projectSpecies }) {
  const stop = protocol && validateStop(document, protocol).stop;
  const speciesByCode = new Map(stop?.species.map((species) => [species.code, species]));
  const outcomes = [];
  const observations = getStoredObservations(document).flatMap((original) => {
    const corrections = [];
    for (const correction of selectCorrections(original?.id, document.data.id)) {
      if (!stop) {
        outcomes.push({
          correction,
          status: 'invalid',
          message: `The stop or survey is invalid: ${document.path}`,
        });
      } else if (auditIds.has(getAuditId(stop.id, correction))) {
        outcomes.push({ correction, status: 'unchanged' });
      } else corrections.push(correction);
    }
    if (corrections.length === 0) return [original];
    const plan = planObservation({ original, corrections, stop, protocol, projectSpecies });
    outcomes.push(...plan.outcomes);
    if (plan.species) speciesByCode.set(plan.species.code, plan.species);
    return plan.replacements ?? [original];
  });
  if (!outcomes.some(({ status }) => status === 'changed')) return { outcomes, update: null };

  const usedCodes = new Set(observations.map((observation) => observation?.speciesCode));
  const species = [...speciesByCode.values()].filter(({ code }) => usedCodes.has(code));
  const corrected = validateStop(
    { ...document, data: { ...document.data, observations, species } },
    protocol,
  );
  return {
    outcomes,
    update: { observations, species, effortSeconds: getEffortSeconds(corrected.stop, protocol) },
  };
}

function getRetractedOutcomes({ auditRecords, auditIds, selectCorrections }) {
  return auditRecords
    .filter((record) => record.field === RETRACT)
    .flatMap(({ observationId, stopId, correctedAt }) =>
      selectCorrections(observationId, stopId).map((correction) =>
        correction.field === RETRACT || auditIds.has(getAuditId(stopId, correction))
          ? { correction, status: 'unchanged' }
          : { correction, status: 'invalid', message: `The observation was retracted at ${correctedAt}.` },
      ),
    );
}

/**
 * Computes, without I/O, what the corrections do to one survey. Returns its new `summary`, the `stopUpdates` as
 * `{path, update}`, and an outcome `{correction, status}` for each correction that matches one of its
 * observations. `status` is `changed` (with `change` and `auditId`), `unchanged` or `invalid` (with `message`).
 */
export function planSurveyCorrections({
  surveyDocument,
  stopDocuments,
  auditRecords,
  correctionsById,
  projectSpecies,
}) {
  const selectCorrections = (observationId, stopId) =>
    (correctionsById.get(observationId) ?? []).filter(
      (correction) => (correction.stopId ?? stopId) === stopId,
    );
  const auditIds = new Set(auditRecords.map(({ id }) => id));
  const protocol = validateChecklist(surveyDocument, []).checklist?.survey.protocol;
  const stopPlans = stopDocuments.map((document) => ({
    ...document,
    ...planStop({ document, protocol, selectCorrections, auditIds, projectSpecies }),
  }));
  const correctedDocuments = stopPlans.map(({ path, data, update }) => ({
    path,
    data: { ...data, ...update },
  }));
  return {
    outcomes: [
      ...stopPlans.flatMap(({ outcomes }) => outcomes),
      ...getRetractedOutcomes({ auditRecords, auditIds, selectCorrections }),
    ],
    stopUpdates: stopPlans.filter(({ update }) => update),
    summary: validateChecklist(surveyDocument, correctedDocuments).checklist?.survey.summary,
  };
}
