import { parseCorrectionFile } from '../formats/correctionFile.js';
import { FORMAT_VERSION } from '../models/limits.js';
import { formatInstant } from '../models/primitiveSchemas.js';
import { speciesSnapshotSchema } from '../models/surveySchema.js';
import { planSurveyCorrections } from './corrections/surveyPlan.js';
import { PortalError } from './PortalError.js';
import { createSurveyQuery, decodeSnapshot, readProject, readSurveys } from './surveyQueries.js';

function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) groups.set(getKey(item), [...(groups.get(getKey(item)) ?? []), item]);
  return groups;
}

async function readProjectSpecies(firestore, projectId) {
  const { docs } = await firestore.collection(`projects/${projectId}/species`).get();
  return docs.map((document) => speciesSnapshotSchema.parse(document.data()));
}

const getAuditRecords = ({ docs }) => docs.map((snapshot) => snapshot.data());

/** Returns null if the survey no longer exists. */
async function planInTransaction(transaction, surveyReference, context) {
  const survey = await transaction.get(surveyReference);
  if (!survey.exists) return null;
  const plan = planSurveyCorrections({
    ...context,
    surveyDocument: decodeSnapshot(survey),
    stopDocuments: (await transaction.get(surveyReference.collection('stops'))).docs.map(decodeSnapshot),
    auditRecords: getAuditRecords(await transaction.get(surveyReference.collection('corrections'))),
  });
  return { ...plan, survey };
}

function findProblems(corrections, outcomes) {
  const outcomesByRow = groupBy(outcomes, ({ correction }) => correction.row);
  return corrections.flatMap(({ row, observationId }) => {
    const [outcome, ...otherOutcomes] = outcomesByRow.get(row) ?? [];
    if (!outcome) return { row, message: `No observation with id "${observationId}" was found.` };
    if (otherOutcomes.length > 0) {
      return {
        row,
        message: `Several observations have the id "${observationId}". Add a stopId column to select one.`,
      };
    }
    return outcome.status === 'invalid' ? { row, message: outcome.message } : [];
  });
}

const isChanged = ({ status }) => status === 'changed';

/** Plans again inside the transaction, so that a concurrent correction or account deletion is not overwritten. */
const commitSurvey = (firestore, surveyReference, context) =>
  firestore.runTransaction(async (transaction) => {
    const plan = await planInTransaction(transaction, surveyReference, context);
    if (!plan || plan.outcomes.some(({ status }) => status === 'invalid')) {
      throw new PortalError(`${surveyReference.path} changed after validation. Run the command again.`);
    }
    if (plan.stopUpdates.length === 0) return;
    const { survey } = plan;
    // Phones compare correctedAt with the value that they hold, so it must differ from the previous one.
    const correctedAt = formatInstant(Math.max(Date.now(), (Date.parse(survey.get('correctedAt')) || 0) + 1));
    transaction.update(surveyReference, { summary: plan.summary, correctedAt });
    for (const { path, update } of plan.stopUpdates) transaction.update(firestore.doc(path), update);
    for (const { auditId, change, correction } of plan.outcomes.filter(isChanged)) {
      const { observationId, field, reason } = correction;
      transaction.create(surveyReference.collection('corrections').doc(auditId), {
        formatVersion: FORMAT_VERSION,
        id: auditId,
        projectId: survey.get('projectId'),
        surveyId: survey.id,
        observationId,
        field,
        reason,
        correctedAt,
        ...change,
      });
    }
  });

/**
 * Applies the corrections CSV in `bytes`, in one transaction per survey. Writes nothing with `dryRun` or if any
 * row has a problem. `from` and `to` limit the surveys that are searched. Returns
 * `{changes, unchangedCount, problems}`; a change has `row, observationId, field, previousValue, newValue`.
 */
export async function correctProject(firestore, { projectId, bytes, from, to, dryRun = false }) {
  const query = createSurveyQuery(firestore, { projectId, from, to });
  const { corrections, problems: fileProblems } = parseCorrectionFile(bytes);
  if (corrections.length === 0) return { changes: [], unchangedCount: 0, problems: fileProblems };

  await readProject(firestore, projectId);
  const context = {
    correctionsById: groupBy(corrections, ({ observationId }) => observationId),
    projectSpecies: await readProjectSpecies(firestore, projectId),
  };
  const outcomes = [];
  const changedSurveys = [];
  // Observations are embedded and exempt from indexing, so they are located by a scan.
  for await (const documents of readSurveys(query)) {
    const { path, data } = documents.surveyDocument;
    const auditRecords = data.correctedAt
      ? getAuditRecords(await firestore.collection(`${path}/corrections`).get())
      : [];
    const plan = planSurveyCorrections({ ...context, ...documents, auditRecords });
    outcomes.push(...plan.outcomes);
    if (plan.stopUpdates.length > 0) changedSurveys.push(firestore.doc(path));
  }
  const problems = [...fileProblems, ...findProblems(corrections, outcomes)].sort(
    (left, right) => left.row - right.row,
  );
  if (problems.length > 0) return { changes: [], unchangedCount: 0, problems };

  if (!dryRun) {
    for (const surveyReference of changedSurveys) await commitSurvey(firestore, surveyReference, context);
  }
  const changes = outcomes
    .filter(isChanged)
    .map(({ correction: { row, observationId, field }, change: { previousValue, newValue } }) => ({
      row,
      observationId,
      field,
      previousValue,
      newValue,
    }))
    .sort((left, right) => left.row - right.row);
  return { changes, unchangedCount: corrections.length - changes.length, problems };
}
