import fc from 'fast-check';
import { formatShortName, SHORT_NAME_LINE_LENGTH, wrapLines } from '../../../../models/species/shortName.js';
import { PROPERTY_OPTIONS, readDemoProject } from './fixtures.js';

describe('formatShortName', () => {
  test.each([
    ['American Robin', 'American Robin'],
    ['Black-throated Green Warbler', 'Black-throated Green Warbler'],
    ['Wintergoldhähnchen', 'Wintergoldhähnchen'],
    ['Northern Rough-winged Swallow', 'N. Rough-winged Swallow'],
    ['Chestnut-collared Longspur', 'Chestnut-coll. Longspur'],
    ['Lesser Antillean Flycatcher', 'Lesser Antill. Flycatcher'],
  ])('labels "%s" as "%s"', (commonName, expectedLabel) => {
    expect(formatShortName(commonName)).toBe(expectedLabel);
  });

  test('gives each species of the demo list a different label', async () => {
    const { species } = await readDemoProject('valley-point-counts');
    expect(species.length).toBeGreaterThanOrEqual(170);
    expect(new Set(species.map(({ commonName }) => formatShortName(commonName))).size).toBe(species.length);
  });

  test('fits any name of several words into two lines', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[a-zé]{1,18}([ -][a-zя]{1,18}){1,5}$/, { size: 'max' }),
        (commonName) => {
          const lines = wrapLines(formatShortName(commonName));
          expect(lines.length).toBeLessThanOrEqual(2);
          for (const line of lines) expect(line.trimEnd().length).toBeLessThanOrEqual(SHORT_NAME_LINE_LENGTH);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
