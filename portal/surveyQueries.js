import { localDateSchema } from '../models/primitiveSchemas.js';
import { PortalError } from './PortalError.js';

const SURVEYS_PER_PAGE = 100;
const CONCURRENT_READS = 6;

/** Returns the document of a published project. */
export async function readProject(firestore, projectId) {
  const isDocumentId = projectId !== '' && !projectId.includes('/');
  const project = isDocumentId && (await firestore.collection('projects').doc(projectId).get()).data();
  if (!project) throw new PortalError(`No project with id "${projectId}" is published.`);
  return project;
}

/** Selects a project's surveys with `from <= date <= to`. firestore.indexes.json declares the query's index. */
export function createSurveyQuery(firestore, { projectId, from, to }) {
  for (const [name, date] of Object.entries({ from, to })) {
    if (!localDateSchema.optional().safeParse(date).success) {
      throw new PortalError(`--${name} must be a date in the form YYYY-MM-DD, not "${date}".`);
    }
  }
  if (from > to) throw new PortalError(`--from ${from} is after --to ${to}.`);
  let query = firestore.collectionGroup('surveys').where('projectId', '==', projectId);
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  return query.orderBy('date').orderBy('startTime');
}

/**
 * Yields `readDetails(surveySnapshot)` for each survey of `query`, in order. It holds one page of surveys and the
 * details of at most CONCURRENT_READS of them, so memory use does not grow with the project.
 */
export async function* readSurveys(query, readDetails) {
  const pendingReads = [];
  let page = await query.limit(SURVEYS_PER_PAGE).get();
  while (true) {
    for (const snapshot of page.docs) {
      const read = readDetails(snapshot);
      // A rejection is thrown when its result is yielded; until then it must not count as unhandled.
      read.catch(() => {});
      pendingReads.push(read);
      if (pendingReads.length === CONCURRENT_READS) yield pendingReads.shift();
    }
    if (page.size < SURVEYS_PER_PAGE) break;
    page = await query.startAfter(page.docs.at(-1)).limit(SURVEYS_PER_PAGE).get();
  }
  yield* pendingReads;
}

/** Returns `{path, data}`; a snapshot decodes its fields again on every `data()` call. */
export const decodeSnapshot = (snapshot) => ({ path: snapshot.ref.path, data: snapshot.data() });
