import fc from 'fast-check';
import { createSpeciesGrid, getRecentRow } from '../../../../models/species/grid.js';
import { buildSpeciesList, getCodes, PROPERTY_OPTIONS } from './fixtures.js';

const SPECIES_LIST = buildSpeciesList('ABCDEFGH');

const getSpeciesList = (codes) => [...codes].map((code) => SPECIES_LIST.find((entry) => entry.code === code));
const joinCodes = (speciesList) => getCodes(speciesList).join('');
const buildGrid = (options) =>
  createSpeciesGrid({
    rankedSpecies: getSpeciesList('HGFEDCBA'),
    gridSlotCount: 3,
    recentSlotCount: 2,
    ...options,
  });

describe('createSpeciesGrid', () => {
  test.each([
    ['shows the most likely species in taxonomic order', {}, 'FGH', 'ED'],
    ['shows an unlikely favourite', { favoriteCodes: ['A', 'H'] }, 'AGH', 'FE'],
    ['ignores a favourite that is not listed', { favoriteCodes: ['X'] }, 'FGH', 'ED'],
    ['keeps every favourite when they exceed gridSlotCount', { favoriteCodes: [...'DCBA'] }, 'ABCD', 'HG'],
    ['has no recent row when the list fits in the grid', { gridSlotCount: 8 }, 'ABCDEFGH', ''],
  ])('%s', (_, options, expectedGrid, expectedRow) => {
    const { gridSpecies, recentSpecies } = buildGrid(options);
    expect([joinCodes(gridSpecies), joinCodes(recentSpecies)]).toEqual([expectedGrid, expectedRow]);
  });
});

describe('getRecentRow', () => {
  test.each([
    ['is unchanged by visible species', 'HDE', 'ED'],
    ['replaces the least likely unused species', 'A', 'EA'],
    ['keeps a used species while an unused one remains', 'DA', 'AD'],
    ['replaces the least recently used species', 'ABAC', 'CA'],
  ])('%s', (_, usedCodes, expectedRow) => {
    expect(joinCodes(getRecentRow(buildGrid(), getSpeciesList(usedCodes)))).toBe(expectedRow);
  });

  test('stays empty when recentSlotCount is 0', () => {
    expect(getRecentRow(buildGrid({ recentSlotCount: 0 }), getSpeciesList('A'))).toEqual([]);
  });

  test('shows the last used species exactly once and changes at most one slot', () => {
    const grid = buildGrid();
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...SPECIES_LIST), { minLength: 1 }), (usedSpecies) => {
        const previousRow = getRecentRow(grid, usedSpecies.slice(0, -1));
        const row = getRecentRow(grid, usedSpecies);
        expect([...grid.gridSpecies, ...row].filter((entry) => entry === usedSpecies.at(-1))).toHaveLength(1);
        expect(row.filter((entry, index) => entry !== previousRow[index]).length).toBeLessThanOrEqual(1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
