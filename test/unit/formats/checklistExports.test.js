import fc from 'fast-check';
import Papa from 'papaparse';
import { CHECKLIST_EXPORT_FORMATS } from '../../../formats/checklistExports.js';
import { addObservation } from '../../../models/observations.js';
import { createStop, startStop } from '../../../models/stopLifecycle.js';
import { createChecklist } from '../../../models/surveyDocuments.js';
import {
  buildProtocol,
  buildSurvey,
  buildUploadPayload,
  getSpecies,
  START_TIME,
} from '../../support/builders.js';

const { csv, geojson, ebird } = CHECKLIST_EXPORT_FORMATS;

const exportCsv = (...checklists) =>
  Papa.parse(csv.serialize(checklists), { header: true, skipEmptyLines: true }).data;
const exportFeatures = (...checklists) => JSON.parse(geojson.serialize(checklists)).features;
/** Splits without a CSV parser, as the format has no quoting. */
const exportEbird = (...checklists) =>
  ebird
    .serialize(checklists)
    .split('\r\n')
    .slice(0, -1)
    .map((line) => line.split(','));

const ROUTE_CHECKLIST = buildUploadPayload({
  routeName: 'Mill Road',
  weather: { temperature: '-4.5' },
  stops: [
    {
      observations: [
        { speciesCode: 'AMRO', count: 2, distanceM: 80 },
        { speciesCode: 'BADO', distanceM: 150 },
        { speciesCode: 'AMRO', atSeconds: 310 },
      ],
      durationSeconds: 590,
    },
    {},
    { skipReason: 'Road closed' },
  ],
});

function buildOpenChecklist(speciesCode) {
  const survey = buildSurvey({ allSpeciesReported: true });
  const stop = startStop(createStop({ id: 'stop-1', survey, order: 1 }), START_TIME);
  const entry = { id: 'observation-1', species: getSpecies(speciesCode), detection: 'seen', now: START_TIME };
  return createChecklist(survey, [speciesCode ? addObservation(stop, survey.protocol, entry) : stop]);
}

describe('observations CSV', () => {
  test('distinguishes observations, nothing detected, skipped and open stops', () => {
    expect(exportCsv(ROUTE_CHECKLIST, buildOpenChecklist())).toMatchObject([
      { date: '2027-06-01', commonName: 'American Robin', count: '2', bandLowerM: '50', bandUpperM: '100' },
      { stationName: 'Station 1', scientificName: 'Strix varia', bandLowerM: '100', bandUpperM: '' },
      { stopStatus: 'detections', late: 'true', effortSeconds: '360', lat: '', stopLat: '45.5' },
      { stopStatus: 'nothing_detected', speciesCode: '', count: '0', effortSeconds: '300' },
      { stopStatus: 'skipped', count: '', skipReason: 'Road closed', effortSeconds: '0' },
      { stopStatus: 'in_progress', count: '', stopLat: '', endedAt: '' },
    ]);
  });

  test.each(['=1+1', '+1', '-5', '@SUM(A1)', '=A1\nB', '\t=1'])(
    'keeps %j as text and negative numbers as numbers',
    (comment) => {
      const [row] = exportCsv({ ...ROUTE_CHECKLIST, survey: { ...ROUTE_CHECKLIST.survey, comment } });
      expect(row).toMatchObject({
        surveyComment: `'${comment}`,
        stopLng: '-76.25',
        weather_temperature: '-4.5',
      });
    },
  );

  test('has the field columns and units of every protocol version', () => {
    const protocol = buildProtocol({
      weatherFields: ['temperature', 'moon'],
      fieldDefinitions: { temperature: { unit: '°F' } },
    });
    const rows = exportCsv(
      buildUploadPayload(),
      buildUploadPayload({ protocol, weather: { temperature: '28', moon: '007' } }),
    );
    expect(rows).toMatchObject([
      { weatherUnit_temperature: '°C', weather_moon: '' },
      { weatherUnit_temperature: '°F', weather_temperature: '28', weather_moon: '007' },
    ]);
  });
});

describe('GeoJSON', () => {
  test('has each stop and each pin, with longitude first', () => {
    const features = exportFeatures(ROUTE_CHECKLIST);
    expect(features[0].geometry).toEqual({ type: 'Point', coordinates: [-76.25, 45.5] });
    expect(features.map(({ properties }) => properties)).toMatchObject([
      { featureType: 'stop', speciesTotals: 'BADO:1|AMRO:3' },
      { featureType: 'observation', distanceM: 80 },
      { featureType: 'observation', distanceM: 150 },
      { stopStatus: 'nothing_detected', individualCount: 0 },
      { stopStatus: 'skipped', individualCount: null },
    ]);
  });

  test('gives a stop without a position a null geometry', () => {
    expect(exportFeatures(buildOpenChecklist('AMRO'))).toMatchObject([{ geometry: null }]);
  });
});

describe('eBird Record Format', () => {
  test('writes one row per species of each counted stop', () => {
    const checklistCells =
      'Mill Road - Station 1,45.5,-76.25,06/01/2027,06:00,,,Stationary,1,6,Y,,,Test project stop 1 | Temperature: -4.5 °C';
    expect(ebird.serialize([ROUTE_CHECKLIST])).toBe(
      `Barred Owl,Strix,varia,1,,${checklistCells}\r\nAmerican Robin,Turdus,migratorius,3,,${checklistCells}\r\n`,
    );
  });

  test('separates stops with the same location, date and time', () => {
    const rows = exportEbird(buildUploadPayload(), buildUploadPayload({ id: 'survey-2' }));
    expect(rows.map((row) => row[5])).toEqual(['Station 1', 'Station 1 (2)']);
  });

  test('dates a stop after midnight on the next day', () => {
    const stops = [{}, { observations: [{ speciesCode: 'BADO' }] }];
    const [row] = exportEbird(buildUploadPayload({ startTime: '23:55', stops }));
    expect(row.slice(8, 10)).toEqual(['06/02/2027', '00:05']);
  });

  test.each([
    ['a traveling count', { effortType: 'traveling', travelDistanceM: 3219 }, 'Traveling,1,5,Y,2'],
    ['an incidental list', { effortType: 'incidental' }, 'Incidental,1,5,N,'],
    [
      'a target-species survey',
      { protocol: buildProtocol({ surveyType: 'owl_nocturnal' }) },
      'Stationary,1,5,N,',
    ],
  ])('reports the effort of %s', (_, overrides, expectedCells) => {
    expect(exportEbird(buildUploadPayload(overrides))[0].slice(12, 17).join()).toBe(expectedCells);
  });

  test('exports an open stop without a position as incomplete', () => {
    const [row] = exportEbird(buildOpenChecklist('AMRO'));
    expect([...row.slice(5, 8), row[15]]).toEqual(['Test project stop 1', '', '', 'N']);
  });

  test('has 19 unquoted columns and no formula for any user text', () => {
    const userText = fc.string({ unit: fc.constantFrom(...'=+-@",\r\n\t aé') });
    fc.assert(
      fc.property(userText, (comment) => {
        const stop = { station: { name: `${comment}A` }, observations: [{ speciesCode: 'AMRO', comment }] };
        const rows = exportEbird(buildUploadPayload({ comment, stops: [stop] }));
        expect(rows.map((row) => row.length)).toEqual([19]);
        for (const index of [4, 5, 18]) expect(rows[0][index]).not.toMatch(/^[=+\-@]|["\r\n]/);
      }),
      { seed: 20270601, numRuns: 100 },
    );
  });
});
