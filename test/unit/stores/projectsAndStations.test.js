import { ORIGIN, SPECIES_LIST } from '../../support/builders.js';
import {
  createJoinedPhone,
  createSignedInPhone,
  flushPromises,
  PROJECT_ID,
  publishTestProject,
} from '../../support/TestPhone.js';

const VERSION_2 = {
  protocolVersion: 2,
  countMinutes: 10,
  stationCount: 3,
  species: SPECIES_LIST.slice(0, 2),
};

const listStations = async (phone) =>
  (await phone.stores.stations.loadRoutes(PROJECT_ID)).flatMap((route) => route.stations);
const listDownloadKeys = (phone) => phone.stores.storage.records.listKeys('downloads/');

async function describeDownload({ stores: { projects } }) {
  const { project, species } = await projects.loadDownload(
    PROJECT_ID,
    projects.getMembership(PROJECT_ID).downloadedVersion,
  );
  return `version ${project.protocolVersion}, ${species.length} species`;
}

describe('downloads', () => {
  test.each([0, 1, 2, 3])(
    'an Update that is terminated at write %d leaves a whole version, and can run twice',
    async (writeIndex) => {
      const phone = await createJoinedPhone();
      publishTestProject(phone.server, VERSION_2);
      phone.writeFaults = [...Array(writeIndex).fill(null), 'terminate'];
      phone.stores.projects.downloadProject(PROJECT_ID);
      await flushPromises();
      phone.writeFaults = [];
      await phone.launchApp();
      expect(['version 1, 4 species', 'version 2, 2 species']).toContain(await describeDownload(phone));
      await Promise.all([1, 2].map(() => phone.stores.projects.downloadProject(PROJECT_ID)));
      expect(await describeDownload(phone)).toBe('version 2, 2 species');
      expect(await listDownloadKeys(phone)).toEqual([`downloads/${PROJECT_ID}/2`]);
    },
  );

  test('a publish during the download fails it and keeps the previous version', async () => {
    const phone = await createJoinedPhone();
    phone.server.getFault = ({ path }) =>
      void (path.endsWith('/stations') && publishTestProject(phone.server, { protocolVersion: 2 }));
    await phone.stores.projects.downloadProject(PROJECT_ID);
    expect(phone.stores.projects.getState().errorByProjectId[PROJECT_ID]).toMatch('being updated');
    expect(await describeDownload(phone)).toBe('version 1, 4 species');
  });

  test('a survey keeps its version through Update and Leave until it is synced', async () => {
    const phone = await createJoinedPhone();
    const surveyId = await phone.startSurvey({ firstStationId: 'station-8' });
    publishTestProject(phone.server, VERSION_2);
    await phone.stores.projects.downloadProject(PROJECT_ID);
    await phone.stores.projects.leaveProject(PROJECT_ID);
    await phone.launchApp();
    await phone.surveys.startNextStop(phone.getCurrentStop(surveyId));
    expect(phone.getCurrentStop(surveyId).stationName).toBe('Station 9');
    await phone.submitSurvey(surveyId);
    await phone.launchApp();
    expect(phone.surveys.getSurvey(surveyId).protocol.countMinutes).toBe(5);
    expect(await listDownloadKeys(phone)).toEqual([]);
  });
});

describe('stations', () => {
  test("Update keeps edits and tombstones, and applies the project's change to a station that was only used", async () => {
    const phone = await createJoinedPhone({ stationCount: 3 });
    await phone.submitCount();
    await phone.stores.stations.updateStation(PROJECT_ID, 'station-2', { name: 'Mine' });
    await phone.stores.stations.deleteStation(PROJECT_ID, 'station-3');
    publishTestProject(phone.server, VERSION_2);
    phone.server.documents.get(`projects/${PROJECT_ID}/stations/station-1`).name = 'Corrected';
    await phone.stores.projects.downloadProject(PROJECT_ID);
    expect(await listStations(phone)).toMatchObject([
      { name: 'Corrected', usedInSubmitted: true },
      { name: 'Mine' },
    ]);
    await expect(phone.stores.stations.deleteStation(PROJECT_ID, 'station-1')).rejects.toMatchObject({
      code: 'station-in-use',
    });
  });

  test('usedInSubmitted is recomputed after termination between Submit and the station write', async () => {
    const phone = await createJoinedPhone();
    await phone.setOnline(false);
    const surveyId = await phone.startSurvey();
    await phone.surveys.saveDraft(surveyId);
    phone.writeFaults = [null, 'terminate'];
    phone.submitSurvey(surveyId);
    await flushPromises();
    await phone.launchApp();
    expect((await listStations(phone))[0].usedInSubmitted).toBe(true);
  });

  test('a station deleted offline while another phone used it returns as inactive', async () => {
    const phone = await createJoinedPhone();
    const otherPhone = await createSignedInPhone(phone.server);
    await otherPhone.joinProject();
    await otherPhone.setOnline(false);
    await otherPhone.stores.stations.deleteStation(PROJECT_ID, 'station-1');
    await phone.submitCount();
    await otherPhone.setOnline(true);
    expect(phone.listServerDocuments('stations')).toMatchObject([
      { usedInSubmitted: true, deleted: false, active: false },
    ]);
    expect(await otherPhone.stores.account.getUnsyncedCounts()).toMatchObject({ stationEditCount: 0 });
  });

  test("a reorder keeps another phone's edit and the project's later changes, and Leave reaches the other phone", async () => {
    const phone = await createJoinedPhone({ stationCount: 3 });
    const otherPhone = await createSignedInPhone(phone.server);
    await otherPhone.joinProject();
    await phone.stores.stations.updateStation(PROJECT_ID, 'station-1', { name: 'Mine' });
    await otherPhone.advanceSeconds(60);
    await otherPhone.stores.stations.reorderStation(PROJECT_ID, 'station-3', 0);
    await flushPromises();
    publishTestProject(phone.server, VERSION_2);
    phone.server.documents.get(`projects/${PROJECT_ID}/stations/station-2`).name = 'Corrected';
    await phone.launchApp();
    await phone.stores.projects.downloadProject(PROJECT_ID);
    expect((await listStations(phone)).map(({ name }) => name)).toEqual(['Station 3', 'Mine', 'Corrected']);

    await phone.stores.projects.leaveProject(PROJECT_ID);
    await flushPromises();
    await otherPhone.stores.sync.refreshAccount();
    expect(otherPhone.stores.projects.getMembership(PROJECT_ID)).toBeNull();
  });

  test('an unsynced reorder blocks sign-out', async () => {
    const phone = await createJoinedPhone();
    await phone.setOnline(false);
    await phone.stores.stations.reorderStation(PROJECT_ID, 'station-2', 0);
    await expect(phone.stores.account.signOut()).rejects.toMatchObject({ code: 'unsynced-data' });
  });

  test('importing a file twice adds its stations once, and an import past the limit adds none', async () => {
    const phone = await createJoinedPhone({ stationCount: 1 });
    const importStations = (count) =>
      phone.stores.stations.importStations(
        PROJECT_ID,
        Array.from({ length: count }, (_, index) => ({ ...ORIGIN, routeName: null, name: `Plot ${index}` })),
        'Plots',
      );
    await importStations(3);
    await importStations(3);
    await expect(importStations(5000)).rejects.toThrow('up to 5,000 stations');
    expect(await listStations(phone)).toHaveLength(4);
    await importStations(4999);
    await phone.launchApp();
    expect(await listStations(phone)).toHaveLength(5000);
  });
});

describe('a new phone', () => {
  test('restores memberships, stations and checklists after an interruption, without writing', async () => {
    const phone = await createJoinedPhone();
    const surveyId = await phone.submitCount();
    await phone.stores.stations.updateStation(PROJECT_ID, 'station-2', { name: 'Mine' });
    await flushPromises();
    phone.server.requests = [];
    phone.server.getFault = ({ path }) => (path.endsWith('/stops') ? 'error' : null);
    const newPhone = await createSignedInPhone(phone.server);
    expect(await newPhone.surveys.listSurveys()).toEqual([]);
    phone.server.getFault = () => null;
    await newPhone.launchApp();

    expect(await newPhone.surveys.readChecklist(surveyId)).toEqual(
      await phone.surveys.readChecklist(surveyId),
    );
    expect(phone.server.requests.filter(({ type }) => type === 'write')).toEqual([]);
    await newPhone.stores.projects.downloadProject(PROJECT_ID);
    expect((await listStations(newPhone)).slice(0, 2)).toMatchObject([
      { usedInSubmitted: true },
      { name: 'Mine' },
    ]);
    await newPhone.surveys.loadSpeciesHistory(PROJECT_ID);
    expect(newPhone.surveys.getSpeciesHistory(PROJECT_ID)).toMatchObject([
      { stationId: 'station-1', speciesCodes: ['AMRO'] },
    ]);
  });
});
