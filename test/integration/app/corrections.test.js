import { v4 as createUuid } from 'uuid';
import { publishDirectory } from '../../../dev/environment/seedProjects.js';
import { createNodeDevice } from '../../../dev/node/createNodeDevice.js';
import { createCredentials, launchApp } from '../../../dev/node/launchApp.js';
import { recordSurvey } from '../../../dev/replay/recordSurvey.js';
import { correctProject } from '../../../portal/correctProject.js';
import { firestore, ports } from '../../support/backend.js';

test("the phone shows the portal's correction and retraction after a refresh", async () => {
  const projectId = createUuid();
  await publishDirectory(firestore, 'dev/projects/valley-point-counts', {
    id: projectId,
    name: 'Correction test',
  });
  const device = createNodeDevice();
  const app = await launchApp(device, ports);
  await app.account.createAccount(createCredentials());
  await app.joinProject(projectId);
  const stores = app.getStores();
  const detections = ['AMRO', 'SOSP'].map((speciesCode) => ({
    speciesCode,
    count: 2,
    distanceM: 80,
    minuteOfCount: 6,
  }));
  const surveyId = await recordSurvey(
    { stores, clock: device.clock, projectId },
    { date: '2027-06-01', routeName: 'Marsh Loop', stops: [{ stationName: 'Cedar Swamp', detections }] },
  );
  await stores.surveys.submitSurvey(surveyId);
  await stores.surveys.uploadQueuedSurveys();

  const [robin, sparrow] = stores.surveys.getStops(surveyId)[0].observations;
  const rows = [
    'observation id,field,new value,reason',
    `${robin.id},speciesCode,WOTH,Recording checked`,
    `${sparrow.id},retract,,Duplicate`,
  ];
  expect(await correctProject(firestore, { projectId, bytes: Buffer.from(rows.join('\n')) })).toMatchObject({
    problems: [],
  });
  await stores.sync.refreshAccount();

  expect(stores.surveys.getSurvey(surveyId)).toMatchObject({
    correctedAt: expect.any(String),
    summary: { individualCount: 2 },
  });
  expect(stores.surveys.getStops(surveyId)).toMatchObject([
    {
      species: [{ commonName: 'Wood Thrush' }],
      observations: [{ speciesCode: 'WOTH', distanceBand: 1, late: true }],
    },
  ]);
  await app.stop();
  await firestore.recursiveDelete(firestore.doc(`projects/${projectId}`));
});
