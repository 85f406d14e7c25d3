import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { strFromU8, unzipSync } from 'fflate';
import { exportProject } from '../../../portal/exportProject.js';
import { publishProject } from '../../../portal/publishProject.js';
import { createSurveyQuery, readSurveys } from '../../../portal/surveyQueries.js';
import { buildProtocol } from '../../support/builders.js';
import {
  buildDefinition,
  parseCsv,
  PROJECT_ID,
  readCsv,
  setUpPortalContext,
  storeSurvey,
} from './fixtures.js';

const context = setUpPortalContext();

const ROUTE_STOPS = [
  { observations: [{ speciesCode: 'AMRO', count: 2, distanceM: 80 }, { speciesCode: 'BADO' }] },
  {},
  { skipReason: 'Road closed' },
];

beforeEach(() => publishProject(context.firestore, buildDefinition()));

async function runExport(format, options) {
  const outputPath = path.join(context.directory, 'output');
  return {
    outputPath,
    ...(await exportProject(context.firestore, { projectId: PROJECT_ID, format, outputPath, ...options })),
  };
}

test('writes CSV tables with the bands and fields of each protocol version', async () => {
  const protocol = buildProtocol({
    protocolVersion: 2,
    distanceBands: [25, 75],
    stopFields: ['vehicles'],
    fieldDefinitions: { vehicles: { type: 'counter' } },
  });
  const comment = 'Fog,\n"dense"\u2028later';
  await storeSurvey(context.firestore, { stops: ROUTE_STOPS, weather: { temperature: '-3' }, comment });
  await storeSurvey(context.firestore, { id: 'survey-2', protocol, stops: ROUTE_STOPS.slice(0, 1) });
  await storeSurvey(context.firestore, { id: 'survey-3', protocol: buildProtocol({ id: 'other-project' }) });

  const { outputPath, ...result } = await runExport('csv');
  expect(result).toEqual({
    surveyCount: 2,
    stopCount: 4,
    skippedStopCount: 1,
    observationCount: 4,
    individualCount: 6,
    problems: [],
  });
  expect(readCsv(outputPath, 'surveys.csv')).toMatchObject([
    { userId: 'user-1', weather_temperature: '-3', comment },
    { protocolVersion: '2', distanceBands: '25|75' },
  ]);
  expect(readCsv(outputPath, 'stops.csv')).toMatchObject([
    { stopStatus: 'detections', individualCount: '3', stop_vehicles: '' },
    { stopStatus: 'nothing_detected', individualCount: '0', effortSeconds: '300' },
    { stopStatus: 'skipped', individualCount: '', skipped: 'true' },
    { surveyId: 'survey-2', stop_vehicles: '0' },
  ]);
  expect(readCsv(outputPath, 'observations.csv').filter((row) => row.distanceM === '80')).toMatchObject([
    { distanceBand: '1', bandLowerM: '50', bandUpperM: '100' },
    { distanceBand: '2', bandLowerM: '75', bandUpperM: '' },
  ]);
});

test('joins each survey in an inclusive date range to its own stops at every page size', async () => {
  // Ids that are prefixes of one another test the cursor bounds.
  const surveys = [
    ['05-31', 'u', 'z'],
    ['06-01', 'u', 'a'],
    ['06-01', 'u', 'a-1'],
    ['06-01', 'u-1', 'B'],
    ['06-02', 'U', 'c'],
    ['06-03', 'A', 'A'],
  ];
  for (const [day, userId, id] of surveys) {
    await storeSurvey(context.firestore, { date: `2027-${day}`, userId, id, stops: [{}, {}] });
  }
  const query = createSurveyQuery(context.firestore, {
    projectId: PROJECT_ID,
    from: '2027-06-01',
    to: '2027-06-02',
  });
  for (const pageSize of [1, 2, 3, 4]) {
    const ids = [];
    for await (const { surveyDocument, stopDocuments } of readSurveys(query, pageSize)) {
      ids.push([surveyDocument, ...stopDocuments].map(({ data }) => data.id));
    }
    expect(ids).toEqual(['a', 'a-1', 'B', 'c'].map((id) => [id, `${id}-stop-1`, `${id}-stop-2`]));
  }
});

test('reports each invalid record with its path and exports the others', async () => {
  await storeSurvey(context.firestore, { stops: ROUTE_STOPS }, ({ stops }) => {
    const [observation] = stops[0].observations;
    stops[0].observations.push(
      { ...observation, id: 'a', count: NaN },
      { ...observation, id: 'b', distanceBand: 3 },
      observation,
    );
    stops[1].observations = [null];
    stops[2].lat = 91;
  });
  await storeSurvey(context.firestore, { id: 'survey-2' }, ({ survey }) =>
    Object.assign(survey.protocol, { distanceBands: [9, 1] }),
  );
  await storeSurvey(context.firestore, { id: 'survey-3' }, ({ stops }) => stops.pop());

  const { outputPath, problems, observationCount } = await runExport('csv');
  expect(problems.map((problem) => `${problem.path}: ${problem.message}`)).toEqual(
    [
      /^users\/user-1\/surveys\/survey-1\/stops\/survey-1-stop-1\/observations\[2\]: .*count/,
      /observations\[3\]: .*distanceBand/,
      /observations\[4\]: .*same id/,
      /stop-2\/observations\[0\]: Observation omitted/,
      /stop-3: Stop omitted. lat/,
      /survey-2: Survey omitted.*protocol.distanceBands/,
      /survey-3: summary.stopCount is 1/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
  expect(observationCount).toBe(2);
  expect(readCsv(outputPath, 'stops.csv').map((row) => row.stopStatus)).toEqual([
    'invalid_records',
    'invalid_records',
  ]);
});

test('writes valid GeoJSON with and without surveys', async () => {
  const readFeatures = async () =>
    JSON.parse(readFileSync((await runExport('geojson')).outputPath, 'utf8')).features;
  expect(await readFeatures()).toEqual([]);
  await storeSurvey(context.firestore, { stops: ROUTE_STOPS });
  await storeSurvey(context.firestore, { id: 'survey-2' });
  expect((await readFeatures()).map(({ properties }) => properties.featureType)).toEqual([
    'stop',
    'observation',
    'stop',
    'stop',
    'stop',
  ]);
});

test('writes a Darwin Core Archive whose descriptor matches its tables', async () => {
  await storeSurvey(context.firestore, {
    stops: ROUTE_STOPS,
    comment: 'Calm\nnight',
    protocol: buildProtocol({ targetSpeciesOnly: true }),
  });
  const archive = unzipSync(readFileSync((await runExport('dwca', { publisher: 'Owls & <Co>' })).outputPath));
  const findElements = (fileName, tagName) => [
    ...new DOMParser()
      .parseFromString(strFromU8(archive[fileName]), 'text/xml')
      .getElementsByTagName(tagName),
  ];

  const [events, occurrences, humboldtRecords] = findElements('meta.xml', 'location').map((location) => {
    const rows = parseCsv(strFromU8(archive[location.textContent]));
    const fields = [...location.parentNode.parentNode.getElementsByTagName('field')];
    const columns = fields.map((field) => [
      Number(field.getAttribute('index')),
      path.basename(field.getAttribute('term')),
    ]);
    expect(columns).toEqual([...Object.keys(rows[0]).entries()]);
    return rows;
  });
  expect(events).toMatchObject([
    {
      eventID: 'survey-1',
      sampleSizeValue: '10',
      eventRemarks: 'Calm night | Not surveyed: Station 3 (Road closed)',
    },
    { eventID: 'survey-1-stop-1', parentEventID: 'survey-1', decimalLongitude: '-76.25' },
    { eventID: 'survey-1-stop-2', eventRemarks: 'Nothing detected.' },
  ]);
  expect(occurrences).toMatchObject([
    {
      eventID: 'survey-1-stop-1',
      scientificName: 'Turdus migratorius',
      individualCount: '2',
      recordedBy: 'user-1',
    },
    { eventID: 'survey-1-stop-1', scientificName: 'Strix varia', decimalLatitude: '' },
  ]);
  expect(humboldtRecords).toMatchObject(
    events.map(({ eventID }) => ({ eventID, isTaxonomicScopeFullyReported: 'false' })),
  );
  expect(findElements('eml.xml', 'organizationName')[0].textContent).toBe('Owls & <Co>');
});

describe('an interrupted export', () => {
  const onProgress = () => {
    throw new Error('Interrupted');
  };

  beforeEach(() => storeSurvey(context.firestore));

  test.each(['csv', 'geojson', 'dwca'])('leaves no %s file', async (format) => {
    await expect(runExport(format, { onProgress })).rejects.toThrow('Interrupted');
    expect(readdirSync(context.directory)).toEqual([]);
  });

  test('keeps the previous export', async () => {
    const { outputPath } = await runExport('csv');
    await storeSurvey(context.firestore, { id: 'survey-0' });
    await expect(runExport('csv', { onProgress })).rejects.toThrow('Interrupted');
    expect(readdirSync(outputPath).sort()).toEqual(['observations.csv', 'stops.csv', 'surveys.csv']);
    expect(readCsv(outputPath, 'surveys.csv')).toMatchObject([{ id: 'survey-1' }]);
  });
});

test.each([
  [{ projectId: 'misspelt' }, /No project with id "misspelt"/],
  [{ from: '01/06/2027' }, /--from must be a date/],
  [{ from: '2027-06-02', to: '2027-06-01' }, /is after --to/],
  [{ outputPath: '.' }, /--output must be a file/],
])('rejects the options %j', async (options, pattern) => {
  await expect(runExport('geojson', options)).rejects.toThrow(pattern);
});
