import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { listAreaTiles } from '../../../models/offlineAreas.js';
import { getSpecies } from '../../support/builders.js';
import { createMemoryServer } from '../../support/createMemoryServer.js';
import {
  createJoinedPhone,
  createSignedInPhone,
  flushPromises,
  PROJECT_ID,
} from '../../support/TestPhone.js';

const countObservations = (phone) =>
  Object.values(phone.surveys.getState().stopsBySurveyId)
    .flat()
    .flatMap((stop) => stop.observations).length;

const findKey = (phone, text) => [...phone.device.items.keys()].find((key) => key.includes(text));

test('termination at each write of a 10-stop route keeps every acknowledged entry', async () => {
  let wasTerminated = true;
  let writeCount = 0;
  for (; wasTerminated; writeCount += 1) {
    const phone = await createJoinedPhone({ stationCount: 10 });
    phone.writeFaults = [...Array(writeCount).fill(null), 'terminate'];
    let acknowledgedCount = 0;
    const runRoute = async () => {
      const surveyId = await phone.startSurvey();
      for (let index = 0; index < 10; index += 1) {
        await phone.tapSpecies(surveyId, 'AMRO');
        acknowledgedCount += 1;
        await phone.surveys.startNextStop(phone.getCurrentStop(surveyId));
      }
    };
    runRoute();
    await flushPromises();
    wasTerminated = phone.run.isTerminated;
    phone.writeFaults = [];
    await phone.launchApp();
    expect(countObservations(phone)).toBe(acknowledgedCount);
  }
  expect(writeCount).toBeGreaterThan(30);
});

test('a tap is one write, and editing an observation does not grow its record', async () => {
  const phone = await createJoinedPhone();
  const surveyId = await phone.startSurvey();
  phone.writes = [];
  const { id } = await phone.tapSpecies(surveyId, 'AMRO');
  for (let index = 0; index < 10; index += 1) {
    await phone.surveys.updateObservation(phone.getCurrentStop(surveyId), id, { count: 2 + (index % 2) });
  }
  expect(phone.writes).toHaveLength(11);
  expect(new Set(phone.writes.map(({ key, value }) => `${key} ${value.trimEnd().length}`)).size).toBe(1);
});

test('a failed write is not acknowledged, stays visible and is retried', async () => {
  const phone = await createJoinedPhone();
  const stop = phone.getCurrentStop(await phone.startSurvey());
  phone.writeFaults = ['fail'];
  expect(await phone.surveys.addObservation(stop, { species: getSpecies('AMRO') })).toBe(false);
  expect([phone.stores.storage.getState().hasUnsavedChanges, countObservations(phone)]).toEqual([true, 1]);
  await phone.advanceSeconds(3);
  expect(phone.stores.storage.getState().hasUnsavedChanges).toBe(false);
  await phone.launchApp();
  expect(countObservations(phone)).toBe(1);
});

test.each(['fail', 'fail-after-write'])(
  'a Submit whose write ends in "%s" leaves the draft',
  async (fault) => {
    const phone = await createJoinedPhone();
    const surveyId = await phone.startSurvey();
    await phone.surveys.saveDraft(surveyId);
    phone.writeFaults = [fault];
    await expect(phone.submitSurvey(surveyId)).rejects.toMatchObject({ code: 'storage' });
    await phone.launchApp();
    expect([phone.surveys.getSurvey(surveyId).status, phone.listServerDocuments('surveys')]).toEqual([
      'draft',
      [],
    ]);
  },
);

test('an unparsable survey is kept, reported and exported, and the others upload', async () => {
  const phone = await createJoinedPhone();
  await phone.setOnline(false);
  const [corruptId] = [await phone.submitCount(), await phone.submitCount(), await phone.submitCount()];
  phone.device.items.set(findKey(phone, `surveys/${corruptId}`), '{"trunc');
  await phone.launchApp();
  await phone.setOnline(true);
  expect(phone.listServerDocuments('surveys')).toHaveLength(2);
  expect(phone.stores.storage.getState().corruptKeys).toEqual([`surveys/${corruptId}`]);
  await expect(phone.stores.account.signOut()).rejects.toMatchObject({ code: 'unsynced-data' });

  await phone.stores.files.exportAllData();
  const { corruptRecords } = JSON.parse(
    strFromU8(unzipSync(phone.device.sharedFiles[0].content)['records.json']),
  );
  expect(Object.values(corruptRecords)).toEqual(['{"trunc', expect.stringContaining('AMRO')]);
});

test('a survey with a corrupt stop is not uploaded in part', async () => {
  const phone = await createJoinedPhone();
  await phone.setOnline(false);
  const surveyId = await phone.submitCount();
  phone.device.items.set(findKey(phone, `stops/${surveyId}`), '');
  await phone.launchApp();
  await phone.setOnline(true);
  expect(phone.surveys.getSurvey(surveyId)).toMatchObject({ status: 'failed', lastError: 'corrupt' });
  expect(phone.listServerDocuments('surveys')).toEqual([]);
});

async function recordTwoStops(phone) {
  const surveyId = await phone.startSurvey();
  await phone.tapSpecies(surveyId, 'AMRO');
  await phone.surveys.startNextStop(phone.getCurrentStop(surveyId));
  await phone.tapSpecies(surveyId, 'SOSP');
  return surveyId;
}

test('Submit refuses while a stop is unreadable, and includes it once it can be read', async () => {
  const phone = await createJoinedPhone();
  const surveyId = await recordTwoStops(phone);
  phone.stopReadFailureCount = Infinity;
  await phone.launchApp();
  await expect(phone.submitSurvey(surveyId)).rejects.toMatchObject({ code: 'unreadable-stops' });
  phone.stopReadFailureCount = 0;
  await phone.submitSurvey(surveyId);
  expect(phone.listServerDocuments(`surveys/${surveyId}/stops`)).toHaveLength(2);
  expect(phone.stores.storage.getState().corruptKeys).toEqual([]);
});

test.each([
  ['error', 1],
  ['drop-response', 2],
])(
  'after the fault "%s" and corruption of a stop, sending the rest leaves %d stops on the server',
  async (fault, stopCount) => {
    const phone = await createJoinedPhone();
    phone.server.getFault = () => fault;
    const surveyId = await phone.submitSurvey(await recordTwoStops(phone));
    phone.server.getFault = () => null;
    phone.device.items.set(findKey(phone, `stops/${surveyId}`), '');
    await phone.launchApp();
    await phone.surveys.retryUpload(surveyId, { omitUnreadableStops: true });
    expect(phone.surveys.getSurvey(surveyId).status).toBe('synced');
    expect(phone.listServerDocuments(`surveys/${surveyId}/stops`)).toHaveLength(stopCount);
  },
);

test('Submit refuses while an earlier write is still failing', async () => {
  const phone = await createJoinedPhone();
  const surveyId = await phone.startSurvey();
  phone.writeFaults = ['fail', 'fail'];
  await expect(phone.submitSurvey(surveyId)).rejects.toMatchObject({ code: 'storage' });
});

test('a stop whose end was never stored is ended at launch, so entries go to the later stop', async () => {
  const phone = await createJoinedPhone();
  const surveyId = await phone.startSurvey();
  phone.writeFaults = ['fail', 'fail'];
  await phone.surveys.startNextStop(phone.getCurrentStop(surveyId));
  await phone.launchApp();
  expect(phone.getCurrentStop(surveyId).stationName).toBe('Station 2');
});

test('an interrupted sign-out is completed at the next launch', async () => {
  const phone = await createJoinedPhone();
  await phone.startSurvey();
  phone.writeFaults = [null, null, 'terminate'];
  phone.stores.account.signOut({ discardUnsyncedData: true });
  await flushPromises();
  await phone.launchApp();
  expect([phone.stores.account.getState().user, findKey(phone, 'user-a')]).toEqual([null, undefined]);
});

test('the frozen format version 1 fixture opens whole under another document directory', async () => {
  const fixture = JSON.parse(readFileSync('test/fixtures/formatVersion1.json', 'utf8'));
  const phone = await createSignedInPhone(createMemoryServer(fixture.documents), {
    items: new Map(Object.entries(fixture.items)),
    files: new Map(fixture.filePaths.map((path) => [path, new Uint8Array(1)])),
    documentUri: 'file:///moved',
    startTime: fixture.savedAt,
  });
  const { storage, stations, offlineAreas, preferences } = phone.stores;
  await phone.stores.sync.refreshAccount();
  expect(storage.getState().corruptKeys).toEqual([]);
  expect((await phone.surveys.listSurveys()).map(({ id, status }) => `${id}: ${status}`).sort()).toEqual([
    'draft-survey: draft',
    'queued-survey: synced',
    'running-survey: in_progress',
    'server-survey: synced',
  ]);
  for (const surveyId of ['queued-survey', 'server-survey']) {
    const expectedStop = {
      species: [{ commonName: 'American Robin' }],
      observations: [{ count: 3, distanceM: 80, distanceBand: 1, comment: 'Près du pont' }],
    };
    expect(phone.listServerDocuments(`surveys/${surveyId}/stops`)).toMatchObject([expectedStop]);
    expect(await phone.surveys.loadStops(surveyId)).toMatchObject([expectedStop]);
  }
  expect((await phone.tapSpecies('running-survey', 'SOSP')).minuteOfCount).toBe(2);
  expect((await stations.loadRoutes(PROJECT_ID))[0].stations.map(({ name }) => name)).toEqual([
    'Station 1',
    'Renamed',
  ]);
  expect(preferences.getState().favoriteCodesByProjectId).toEqual({ [PROJECT_ID]: ['BADO'] });
  const [area] = offlineAreas.getState().areas;
  expect(await offlineAreas.tileCache.getTileUri(area.tileSource, listAreaTiles(area).at(-1))).toMatch(
    /^file:\/\/\/moved\/tiles\//,
  );
});
