import fc from 'fast-check';
import { rankSpecies } from '../../../../models/species/ranking.js';
import { buildSpeciesList, getCodes, PROPERTY_OPTIONS } from './fixtures.js';

const CURRENT_STOP = { surveyId: 'survey-1', routeId: 'route-1', stationId: 'station-1' };
const OTHER_STOP = { surveyId: 'survey-2', routeId: 'route-2', stationId: 'station-2' };
const SEEDED_SPECIES = buildSpeciesList([
  'A',
  { code: 'B', commonName: 'B', detectionFrequency: 0.1 },
  { code: 'C', commonName: 'C', detectionFrequency: 0.6 },
]);

const buildStops = (length, codes, ids) =>
  Array.from({ length }, () => ({ ...OTHER_STOP, ...ids, speciesCodes: [...codes] }));

const rankCodes = (options) =>
  getCodes(rankSpecies({ speciesList: buildSpeciesList('ABC'), ...CURRENT_STOP, ...options })).join('');

describe('rankSpecies', () => {
  test('orders ties by sortOrder, whatever the order of speciesList', () => {
    expect(rankCodes({ speciesList: buildSpeciesList('ABC').reverse() })).toBe('ABC');
    expect(rankCodes({ history: buildStops(1, 'CB') })).toBe('BCA');
  });

  test('starts from detectionFrequency and follows the history as it grows', () => {
    expect(rankCodes({ speciesList: SEEDED_SPECIES, history: [] })).toBe('CBA');
    expect(rankCodes({ speciesList: SEEDED_SPECIES, history: buildStops(4, 'A') })).toBe('CAB');
    expect(rankCodes({ speciesList: SEEDED_SPECIES, history: buildStops(30, 'A') })).toBe('ACB');
  });

  test.each(Object.keys(CURRENT_STOP))('gives more weight to stops with the same %s', (idField) => {
    const history = [...buildStops(3, 'C', { [idField]: CURRENT_STOP[idField] }), ...buildStops(4, 'B')];
    expect(rankCodes({ history })).toBe('CBA');
  });

  test('does not treat stops without a station as the same station', () => {
    const history = [...buildStops(3, 'C', { stationId: null }), ...buildStops(4, 'B')];
    expect(rankCodes({ history, stationId: null })).toBe('BCA');
  });

  test('counts a species once per stop', () => {
    expect(rankCodes({ history: [...buildStops(2, 'C'), ...buildStops(1, 'BBBBB')] })).toBe('CBA');
  });

  test('prefers recent stops to a larger number of old ones', () => {
    expect(rankCodes({ history: [...buildStops(120, 'B'), ...buildStops(100, 'C')] })).toBe('CBA');
  });

  test('returns each species once, also when the history has codes that are no longer listed', () => {
    const stopArbitrary = fc.record({
      stationId: fc.constantFrom('station-1', 'station-2', null),
      speciesCodes: fc.array(fc.constantFrom(...'ABCXY')),
    });
    fc.assert(
      fc.property(fc.array(stopArbitrary), (history) => {
        expect([...rankCodes({ history })].sort()).toEqual(['A', 'B', 'C']);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
