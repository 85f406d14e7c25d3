import { stopDocumentSchema, surveyDocumentSchema } from '../../../models/surveySchema.js';
import { correctProject } from '../../../portal/correctProject.js';
import { publishProject } from '../../../portal/publishProject.js';
import { buildProtocol } from '../../support/builders.js';
import { buildDefinition, PROJECT_ID, readCollection, setUpPortalContext, storeSurvey } from './fixtures.js';

const context = setUpPortalContext();

const ROBIN_ID = 'survey-1-stop-1-observation-1';
const OWL_ID = 'survey-1-stop-1-observation-2';

let surveyReference;

beforeEach(async () => {
  const phases = [
    { id: 'first', name: 'First', durationSeconds: 180 },
    { id: 'second', name: 'Second', durationSeconds: 120 },
  ];
  const observations = [
    { speciesCode: 'AMRO', distanceM: 30 },
    { speciesCode: 'BADO', atSeconds: 310 },
  ];
  await publishProject(context.firestore, buildDefinition());
  surveyReference = await storeSurvey(context.firestore, {
    protocol: buildProtocol({ phases }),
    stops: [{ observations, durationSeconds: 400 }],
  });
});

function runCorrections(rows, options) {
  const bytes = Buffer.from(['observationId,field,newValue,reason,stopId', ...rows].join('\n'));
  return correctProject(context.firestore, { projectId: PROJECT_ID, bytes, ...options });
}

async function readStoredSurvey() {
  const [stop] = await readCollection(surveyReference.collection('stops'));
  return {
    survey: surveyDocumentSchema.parse((await surveyReference.get()).data()),
    stop: stopDocumentSchema.parse(stop),
    auditRecords: await readCollection(surveyReference.collection('corrections').orderBy('field')),
  };
}

const CORRECTION_ROWS = [
  `${ROBIN_ID},count,4,Flock`,
  `${ROBIN_ID},speciesCode,sosp,Recording`,
  `${OWL_ID},retract,,A dog`,
];

test('updates the stop, the summary and the audit trail', async () => {
  const [robin, owl] = (await readStoredSurvey()).stop.observations;
  expect((await runCorrections(CORRECTION_ROWS)).changes).toHaveLength(3);
  expect(await readStoredSurvey()).toMatchObject({
    survey: {
      correctedAt: expect.any(String),
      summary: { observationCount: 1, individualCount: 4, speciesCount: 1 },
    },
    stop: {
      observations: [{ ...robin, speciesCode: 'SOSP', count: 4 }],
      species: [{ commonName: 'Song Sparrow' }],
    },
    auditRecords: [
      { field: 'count', previousValue: 1, newValue: 4, reason: 'Flock', originalObservation: robin },
      { field: 'retract', reason: 'A dog', originalObservation: owl },
      { field: 'speciesCode', previousValue: 'AMRO', newValue: 'SOSP' },
    ],
  });
});

test('changes nothing when a file runs again, even after a later correction', async () => {
  await runCorrections(CORRECTION_ROWS);
  const firstState = await readStoredSurvey();
  await runCorrections([`${ROBIN_ID},count,6,Photograph`]);
  const secondState = await readStoredSurvey();
  expect(secondState.survey.correctedAt).not.toBe(firstState.survey.correctedAt);
  expect(await runCorrections(CORRECTION_ROWS)).toEqual({ changes: [], unchangedCount: 3, problems: [] });
  expect(await readStoredSurvey()).toEqual(secondState);
});

test('recomputes distance, band, late, phase and effort', async () => {
  await runCorrections([
    `${ROBIN_ID},lat,45.501,Pin`,
    `${ROBIN_ID},lng,-76.25,Pin`,
    `${OWL_ID},minuteOfCount,4,Entered late`,
    `${OWL_ID},distanceBand,1,Estimate`,
  ]);
  expect((await readStoredSurvey()).stop).toMatchObject({
    effortSeconds: 300,
    observations: [
      { distanceM: 111, distanceBand: 2 },
      { late: false, phaseId: 'second', distanceBand: 1, manualBand: true },
    ],
  });
});

test('writes nothing in a dry run', async () => {
  const initialState = await readStoredSurvey();
  expect((await runCorrections(CORRECTION_ROWS, { dryRun: true })).changes).toHaveLength(3);
  expect(await readStoredSurvey()).toEqual(initialState);
});

test.each([
  ['unknown-id,count,2,Typo', /No observation/],
  [`${OWL_ID},count,0,Typo`, /1 to 999/],
  [`${OWL_ID},speciesCode,DODO,Typo`, /not in the project's species list/],
  [`${OWL_ID},distanceBand,3,Typo`, /no such distance band/],
  [`${OWL_ID},breedingCode,S,Typo`, /no such breeding code/],
  [`${OWL_ID},lat,45.5,Typo`, /both lat and lng/],
  [`${OWL_ID},minuteOfCount,8,Typo`, /ended in minute 7/],
])('writes nothing if the file has the row %s', async (line, pattern) => {
  const initialState = await readStoredSurvey();
  const { problems } = await runCorrections([CORRECTION_ROWS[0], line]);
  expect(problems).toEqual([{ row: 3, message: expect.stringMatching(pattern) }]);
  expect(await readStoredSurvey()).toEqual(initialState);
});

test('repairs an invalid observation and preserves another invalid one', async () => {
  const { stop } = await readStoredSurvey();
  const stopReference = surveyReference.collection('stops').doc(stop.id);
  await stopReference.update({ observations: [{ ...stop.observations[0], count: 5000 }, null] });
  await runCorrections([`${ROBIN_ID},count,5,Typo`]);
  expect((await stopReference.get()).get('observations')).toMatchObject([{ count: 5 }, null]);
});

test('requires stopId when another survey reuses an observation id', async () => {
  const otherReference = await storeSurvey(
    context.firestore,
    { id: 'survey-2', userId: 'user-2' },
    ({ stops }) => {
      stops[0].observations[0].id = ROBIN_ID;
    },
  );
  expect((await runCorrections([CORRECTION_ROWS[0]])).problems[0].message).toMatch(/Add a stopId column/);
  await runCorrections([`${CORRECTION_ROWS[0]},survey-1-stop-1`]);
  expect((await readStoredSurvey()).stop.observations[0].count).toBe(4);
  expect((await otherReference.get()).get('correctedAt')).toBeUndefined();
});
