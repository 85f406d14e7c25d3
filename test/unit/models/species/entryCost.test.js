import { measureEntryCost } from '../../../../bench/support/entryCost.js';
import { buildSpeciesList } from './fixtures.js';

/** Measures one survey. AA starts in the grid and AB in the recent row. */
const measureStops = (...stops) =>
  measureEntryCost({
    project: { radiusMeters: 100 },
    speciesList: buildSpeciesList(['AA', 'AB', 'BA', 'BB', 'BC', 'BD', 'BE']),
    layout: { gridSlotCount: 1, recentSlotCount: 1 },
    queryField: 'commonName',
    surveys: [
      {
        routeName: 'Route',
        stops: stops.map((records, index) => ({
          stationName: `Station ${index}`,
          detections: records.map((record) => ({ speciesCode: 'AA', distanceM: null, ...record })),
        })),
      },
    ],
  });

describe('measureEntryCost', () => {
  test.each([
    ['a visible species', [{}], 1],
    ['a species found by one keystroke', [{ speciesCode: 'BD' }], 3],
    ['a species found by two keystrokes, then repeated', [{ speciesCode: 'BE' }, { speciesCode: 'BE' }], 5],
    ['two seen birds', [{ detection: 'seen' }, { detection: 'seen' }], 3],
    ['two flyovers and a heard bird', [{ detection: 'flyover' }, { detection: 'flyover' }, {}], 5],
    ['a pair', [{ count: 2 }], 2],
    ['a flock of 40', [{ count: 40 }], 4],
    ['a pin at twice the radius', [{ distanceM: 200 }], 2],
    ['a far pin', [{ distanceM: 201 }], 3],
  ])('counts the taps of %s', (_, records, expectedTapCount) => {
    expect(measureStops(records).tapsPerFullRecordWithoutDrag).toBeCloseTo(expectedTapCount / records.length);
  });

  test('resets the detection type at each stop', () => {
    expect(measureStops([{ detection: 'seen' }], [{ detection: 'seen' }]).tapsPerFullRecord).toBe(2);
  });

  test('applies the drag shortcut to visible species only', () => {
    expect(measureStops([{ distanceM: 50 }]).tapsPerFullRecord).toBe(1);
    expect(measureStops([{ speciesCode: 'BA', distanceM: 50 }]).tapsPerFullRecord).toBe(4);
  });

  test('ranks a stop from earlier stops only', () => {
    expect(measureStops([{ speciesCode: 'BA' }], [{ speciesCode: 'BA' }]).tapsPerDetection).toBe(2);
  });

  test('rejects an unlisted speciesCode', () => {
    expect(() => measureStops([{ speciesCode: 'ZZ' }])).toThrow('speciesCode "ZZ"');
  });
});
