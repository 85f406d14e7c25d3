import fc from 'fast-check';
import { rankSpecies } from '../../../../models/species/ranking.js';
import { createSpeciesIndex, createSpeciesSearch } from '../../../../models/species/search.js';
import { buildSpeciesList, getCodes, PROPERTY_OPTIONS, readDemoProject } from './fixtures.js';

/** Returns a search that gives codes. The `visibleCount` most likely species have a button. */
function createCodeSearch(speciesList, visibleCount = 0) {
  const rankedSpecies = rankSpecies({ speciesList });
  const visibleCodes = getCodes(rankedSpecies.slice(0, visibleCount));
  const searchSpecies = createSpeciesSearch(createSpeciesIndex(speciesList), { rankedSpecies, visibleCodes });
  return (query, limit) => getCodes(searchSpecies(query, limit));
}

describe('search in the demo list', () => {
  let speciesList;
  let searchCodes;

  beforeAll(async () => {
    speciesList = (await readDemoProject('valley-point-counts')).species;
    searchCodes = createCodeSearch(speciesList, 24);
  });

  const QUERIES_BY_CODE = {
    AMRO: [
      'AMRO',
      ' amro ',
      'turmig',
      'Turdus mig',
      'robin',
      'robn',
      'robni',
      'merle d’Amérique',
      'merle amerique',
    ],
    BAOW: ['BAOW', 'BADO', 'bdow', 'owl', 'barred owl', 'chouette rayee'],
    BCCH: [
      'bl cap chick',
      'mesange',
      'MÉSANGE',
      'me\u0301sange',
      'chikadee',
      'chikad',
      'blackcapped',
      'black–cap',
    ],
    COHA: ['coopers', "Cooper's", 'Cooper’s', 'hawk cooper'],
    SOSP: ['song sp', 'sparrow', 'song sparow', 'so'],
    AMCR: ['crow'],
    BLJA: ['bluejay', 'jay'],
    RWBL: ['red-winged', 'redwing', 'red wing black bird'],
    EASO: ['screechowl', 'screech-owl'],
    BTNW: ['black thr gr'],
  };

  test.each(
    Object.entries(QUERIES_BY_CODE).flatMap(([code, queries]) => queries.map((query) => [query, code])),
  )('"%s" lists %s first', (query, expectedCode) => {
    expect(searchCodes(query)[0]).toBe(expectedCode);
  });

  test.each(['code', 'commonName', 'scientificName'])('the %s of every species lists it first', (field) => {
    expect(speciesList.map((species) => searchCodes(species[field])[0])).toEqual(getCodes(speciesList));
  });

  test('an ambiguous code lists each match, most likely first', () => {
    expect(searchCodes('CEWA')).toEqual(['CEDW', 'CERW']);
  });

  test.each(['CACH', 'AMRX', 'penguin', '?', '-'])('"%s" matches nothing', (query) => {
    expect(searchCodes(query)).toEqual([]);
  });

  test('a lower limit returns the start of the same distinct results', () => {
    const queryArbitrary = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[abcerw ]{0,5}$/));
    fc.assert(
      fc.property(queryArbitrary, fc.nat(10), (query, limit) => {
        const allCodes = searchCodes(query, speciesList.length);
        expect(new Set(allCodes).size).toBe(allCodes.length);
        expect(searchCodes(query, limit)).toEqual(allCodes.slice(0, limit));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('result order', () => {
  const searchCodes = createCodeSearch(
    buildSpeciesList([
      { code: 'RCKI', commonName: 'Ruby-crowned Kinglet', aliases: ['RUFF'] },
      { code: 'RUGR', commonName: 'Ruffed Grouse' },
      { code: 'RUFF', commonName: 'Ruff' },
      { code: 'AMCR', commonName: 'American Crow (Northwestern)' },
      { code: 'RU-G', commonName: 'Hybrid' },
    ]),
    1,
  );

  test('is own code, then alias code, then name', () => {
    expect(searchCodes('ruff')).toEqual(['RUFF', 'RCKI', 'RUGR']);
  });

  test('puts a code with punctuation first', () => {
    expect(searchCodes('ru-g')[0]).toBe('RU-G');
  });

  test('puts a group name before a more likely partial match', () => {
    expect(searchCodes('crow')).toEqual(['AMCR', 'RCKI']);
  });

  test('omits visible species for an empty query', () => {
    expect(searchCodes(' ', 2)).toEqual(['RUGR', 'RUFF']);
  });

  test('demotes visible species for a single letter only', () => {
    expect(searchCodes('r').at(-1)).toBe('RCKI');
    expect(searchCodes('ru')[0]).toBe('RCKI');
  });

  test('does not match two query words to one word of a name', () => {
    expect(searchCodes('king king')).toEqual([]);
  });
});

describe('names in other alphabets', () => {
  const searchCodes = createCodeSearch(
    buildSpeciesList([
      { code: 'S1', commonName: 'Большая синица' },
      { code: 'S2', commonName: 'ニュウナイスズメ' },
      { code: 'S3', commonName: '大山雀' },
      { code: 'S4', commonName: 'Rødstrupe', aliases: ['Œdicnème criard'] },
      { code: 'S5', commonName: 'घरेलू गौरैया' },
    ]),
  );

  test.each([
    ['СИН', 'S1'],
    ['сеница', 'S1'],
    ['スズメ', 'S2'],
    ['山雀', 'S3'],
    ['rodstr', 'S4'],
    ['oedic', 'S4'],
    ['गौरै', 'S5'],
  ])('"%s" finds %s', (query, expectedCode) => {
    expect(searchCodes(query)).toEqual([expectedCode]);
  });
});
