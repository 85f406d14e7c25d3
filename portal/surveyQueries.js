// firestore.indexes.json declares the composite index of each query in this file.
import { FieldPath } from 'firebase-admin/firestore';
import { localDateSchema } from '../models/primitiveSchemas.js';
import { PortalError } from './PortalError.js';

const SURVEYS_PER_PAGE = 100;

/** Returns the document of a published project. */
export async function readProject(firestore, projectId) {
  const isDocumentId = projectId !== '' && !projectId.includes('/');
  const project = isDocumentId && (await firestore.collection('projects').doc(projectId).get()).data();
  if (!project) throw new PortalError(`No project with id "${projectId}" is published.`);
  return project;
}

/** Selects a project's surveys with `from <= date <= to`. */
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
  return query.orderBy('date').orderBy(FieldPath.documentId());
}

/** Streams the stops from the first survey of `page` up to `nextSurvey`. A path sorts before its descendants. */
function streamStops(firestore, page, nextSurvey) {
  const getCursor = ({ path, data }) => [data.date, firestore.doc(path)];
  const query = firestore
    .collectionGroup('stops')
    .where('projectId', '==', page[0].data.projectId)
    .orderBy('surveyDate')
    .orderBy(FieldPath.documentId())
    .startAfter(...getCursor(page[0]));
  return (
    nextSurvey ? query.endBefore(...getCursor(nextSurvey)) : query.endAt(page.at(-1).data.date)
  ).stream();
}

/** A merge join: surveys and stops are both ordered by date and path. */
async function* joinStops(page, stopSnapshots) {
  const indexesByKey = new Map(page.map(({ path, data }, index) => [`${data.date} ${path}`, index]));
  let currentIndex = 0;
  let stopDocuments = [];
  function* yieldSurveysBefore(endIndex) {
    for (; currentIndex < endIndex; currentIndex += 1) {
      yield { surveyDocument: page[currentIndex], stopDocuments };
      stopDocuments = [];
    }
  }
  for await (const stop of stopSnapshots) {
    const index = indexesByKey.get(`${stop.get('surveyDate')} ${stop.ref.parent.parent?.path}`);
    // The stop's survey was uploaded after the page was read, or is being deleted with its account.
    if (index === undefined) continue;
    yield* yieldSurveysBefore(index);
    stopDocuments.push(decodeSnapshot(stop));
  }
  yield* yieldSurveysBefore(page.length);
}

/**
 * Retains copies. If objects that the SDK's decoder allocated stay alive for a whole page, V8 pretenures that
 * allocation site, and every stop decoded afterwards stays in memory until a major collection.
 */
async function readDocuments(query) {
  const documents = [];
  for await (const snapshot of query.stream()) documents.push(structuredClone(decodeSnapshot(snapshot)));
  return documents;
}

/**
 * Yields `{surveyDocument, stopDocuments}` for each survey of a `createSurveyQuery` result. It makes two requests
 * per page and holds the stops of one survey at a time, so memory use does not grow with the project.
 */
export async function* readSurveys(query, pageSize = SURVEYS_PER_PAGE) {
  const { firestore } = query;
  let pageQuery = query;
  while (pageQuery) {
    const page = await readDocuments(pageQuery.limit(pageSize + 1));
    const [nextSurvey] = page.splice(pageSize);
    if (page.length > 0) yield* joinStops(page, streamStops(firestore, page, nextSurvey));
    pageQuery = nextSurvey && query.startAt(nextSurvey.data.date, firestore.doc(nextSurvey.path));
  }
}

export const decodeSnapshot = (snapshot) => ({ path: snapshot.ref.path, data: snapshot.data() });
