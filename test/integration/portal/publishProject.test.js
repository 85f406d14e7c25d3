import { projectSchema, publicationSchema, speciesSchema } from '../../../models/projectSchema.js';
import { publishProject } from '../../../portal/publishProject.js';
import { buildProtocol, buildStation, SPECIES_LIST } from '../../support/builders.js';
import { buildDefinition, PROJECT_ID, readCollection, setUpPortalContext } from './fixtures.js';

const context = setUpPortalContext();

const UPDATED_DEFINITION = buildDefinition({
  project: buildProtocol({ countMinutes: 10 }),
  species: SPECIES_LIST.slice(0, 2),
  stations: [buildStation(1, { id: 'renamed', name: 'Gate' })],
});

async function readPublished() {
  const reference = context.firestore.doc(`projects/${PROJECT_ID}`);
  const snapshot = await reference.get();
  return {
    document: snapshot.data(),
    updateTime: snapshot.updateTime,
    speciesCodes: (await readCollection(reference.collection('species'))).map(({ code }) => code),
    stations: await readCollection(reference.collection('stations')),
  };
}

/** Returns a Firestore that awaits `callback` before its transaction number `transactionNumber`. */
function interceptTransaction(transactionNumber, callback) {
  let transactionCount = 0;
  return {
    collection: (name) => context.firestore.collection(name),
    async runTransaction(updateFunction) {
      transactionCount += 1;
      if (transactionCount === transactionNumber) await callback();
      return context.firestore.runTransaction(updateFunction);
    },
  };
}

const failLastTransaction = () => interceptTransaction(3, () => Promise.reject(new Error('Connection lost')));

test('writes a project larger than one transaction, and nothing when it is unchanged', async () => {
  const species = Array.from({ length: 520 }, (_, index) =>
    speciesSchema.parse({ code: `S${index}`, commonName: `Species ${index}`, sortOrder: index }),
  );
  const definition = buildDefinition({ species });
  expect(await publishProject(context.firestore, definition)).toMatchObject({
    changed: true,
    protocolVersion: 1,
  });
  const published = await readPublished();
  expect(projectSchema.parse(published.document)).toEqual(definition.project);
  expect(publicationSchema.parse(published.document)).toMatchObject({
    speciesCount: 520,
    stationCount: 2,
    publishing: false,
  });
  expect(published.speciesCodes).toHaveLength(520);

  expect(await publishProject(context.firestore, definition)).toMatchObject({
    changed: false,
    protocolVersion: 1,
  });
  expect(await readPublished()).toEqual(published);
});

test('previews a change without writing, then publishes it with the same station id', async () => {
  await publishProject(context.firestore, buildDefinition());
  const published = await readPublished();
  expect(await publishProject(context.firestore, UPDATED_DEFINITION, { dryRun: true })).toMatchObject({
    protocolVersion: 2,
    fields: [{ name: 'countMinutes', previousValue: 5, value: 10 }],
    stations: { added: [], updated: [{ name: 'Gate' }], removed: [{ name: 'Station 2' }] },
  });
  expect(await readPublished()).toEqual(published);

  await publishProject(context.firestore, UPDATED_DEFINITION);
  expect(await readPublished()).toMatchObject({
    document: { protocolVersion: 2, countMinutes: 10, speciesCount: 2 },
    speciesCodes: ['BADO', 'BCCH'],
    stations: [{ id: 'station-1', name: 'Gate' }],
  });
  expect((await publishProject(context.firestore, UPDATED_DEFINITION)).changed).toBe(false);
});

test('keeps an interrupted first publish out of the project list', async () => {
  await expect(publishProject(failLastTransaction(), buildDefinition())).rejects.toThrow('Connection lost');
  expect(await readCollection(context.firestore.collection('projects'))).toEqual([]);
  await publishProject(context.firestore, UPDATED_DEFINITION);
  expect(await readPublished()).toMatchObject({
    document: { protocolVersion: 1 },
    speciesCodes: ['BADO', 'BCCH'],
  });
});

test('leaves an interrupted update marked as publishing until it runs again', async () => {
  const definition = buildDefinition({ species: SPECIES_LIST.slice(0, 1) });
  await publishProject(context.firestore, buildDefinition());
  await expect(publishProject(failLastTransaction(), definition)).rejects.toThrow('Connection lost');
  expect((await readPublished()).document).toMatchObject({ publishing: true, protocolVersion: 1 });
  await publishProject(context.firestore, definition);
  expect((await readPublished()).document).toMatchObject({
    publishing: false,
    protocolVersion: 2,
    speciesCount: 1,
  });
});

test.each([2, 3])(
  'aborts a publish that another supersedes before transaction %i',
  async (transactionNumber) => {
    await publishProject(context.firestore, buildDefinition());
    const firestore = interceptTransaction(transactionNumber, () =>
      publishProject(context.firestore, UPDATED_DEFINITION),
    );
    await expect(
      publishProject(firestore, buildDefinition({ species: SPECIES_LIST.slice(2) })),
    ).rejects.toThrow(/superseded/);
    expect(await readPublished()).toMatchObject({
      document: { publishing: false, protocolVersion: 2, countMinutes: 10 },
      speciesCodes: ['BADO', 'BCCH'],
    });
  },
);
