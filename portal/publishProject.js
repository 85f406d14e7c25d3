import { randomUUID } from 'node:crypto';
import { FORMAT_VERSION } from '../models/limits.js';
import { publicationSchema } from '../models/projectSchema.js';
import { PortalError } from './PortalError.js';
import { createPublishPlan } from './publishPlan.js';

const WRITES_PER_TRANSACTION = 500;

async function readPublication(projectReference) {
  const [project, species, stations] = await Promise.all([
    projectReference.get(),
    projectReference.collection('species').get(),
    projectReference.collection('stations').get(),
  ]);
  return {
    document: project.data() ?? null,
    species: species.docs.map((document) => ({ ...document.data(), code: document.id })),
    stations: stations.docs.map((document) => ({ ...document.data(), id: document.id })),
  };
}

function createWrites(collection, { added, updated, removed }, idField) {
  const getReference = (record) => collection.doc(record[idField]);
  return [
    ...[...added, ...updated].map((record) => (transaction) => transaction.set(getReference(record), record)),
    ...removed.map((record) => (transaction) => transaction.delete(getReference(record))),
  ];
}

/**
 * Marks a published project as `publishing` and takes its lock from any earlier publish, running or interrupted.
 * Returns a function that commits writes only while this publish still holds the lock.
 */
async function acquireLock(firestore, projectReference) {
  const lockReference = firestore.collection('publishLocks').doc(projectReference.id);
  const fencingToken = randomUUID();
  await firestore.runTransaction(async (transaction) => {
    const [, project] = await transaction.getAll(lockReference, projectReference);
    transaction.set(lockReference, { fencingToken });
    if (project.exists) transaction.update(projectReference, { publishing: true });
  });
  return (writes) =>
    firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(lockReference)).get('fencingToken') !== fencingToken) {
        throw new PortalError(`A later publish of "${projectReference.id}" superseded this one.`);
      }
      for (const write of writes) write(transaction);
    });
}

/**
 * Publishes a result of `readProjectDirectory` and returns the `createPublishPlan` result that it applied.
 * `onPlan` receives the plan before the first write. With `dryRun`, or without changes, nothing is written.
 */
export async function publishProject(firestore, definition, { dryRun = false, onPlan } = {}) {
  const projectReference = firestore.collection('projects').doc(definition.project.id);
  const previewPlan = createPublishPlan(definition, await readPublication(projectReference));
  onPlan?.(previewPlan);
  if (dryRun || !previewPlan.changed) return previewPlan;

  const commitWrites = await acquireLock(firestore, projectReference);
  // Another publish may have written between the first read and the lock.
  const plan = createPublishPlan(definition, await readPublication(projectReference));
  const writes = [
    ...createWrites(projectReference.collection('species'), plan.species, 'code'),
    ...createWrites(projectReference.collection('stations'), plan.stations, 'id'),
  ];
  for (let index = 0; index < writes.length; index += WRITES_PER_TRANSACTION) {
    await commitWrites(writes.slice(index, index + WRITES_PER_TRANSACTION));
  }
  const publication = publicationSchema.parse({
    formatVersion: FORMAT_VERSION,
    speciesCount: definition.species.length,
    stationCount: definition.stations.length,
    routes: plan.routes,
    publishing: false,
  });
  const document = { ...definition.project, protocolVersion: plan.protocolVersion, ...publication };
  await commitWrites([(transaction) => transaction.set(projectReference, document)]);
  return { ...plan, wasInterrupted: previewPlan.wasInterrupted };
}
