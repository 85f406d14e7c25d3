import { parseCorrectionFile } from '../../../formats/correctionFile.js';
import { parseProjectFile } from '../../../formats/projectFile.js';
import { parseSpeciesFile } from '../../../formats/speciesFile.js';
import { buildProtocol } from '../../support/builders.js';

const encodeLines = (...lines) => Buffer.from(lines.join('\r\n'), 'latin1');
const createProblem = (row, pattern) => ({ row, message: expect.stringMatching(pattern) });

describe('parseProjectFile', () => {
  test('reports every problem, including unknown keys at any depth', () => {
    const input = {
      ...buildProtocol(),
      radiusMeters: undefined,
      radiusMetres: 100,
      distanceBands: [100, 50],
      phases: [{ id: 'listen', name: 'Listen', durationSeconds: 301, instructions: 'Listen.' }],
    };
    const { project, problems } = parseProjectFile(encodeLines(JSON.stringify(input)));
    expect(project).toBeNull();
    expect(problems).toEqual(
      [
        /^phases.0.instructions: Unknown/,
        /^radiusMetres: Unknown/,
        /^radiusMeters: .*required/,
        /^distanceBands: .*ascending/,
        /^phases: .*longer than countMinutes/,
      ].map((pattern) => createProblem(null, pattern)),
    );
  });

  test('reports the line of a syntax error', () => {
    expect(parseProjectFile(encodeLines('{', '"id": "a",', '}')).problems).toEqual([
      createProblem(3, /Invalid JSON/),
    ]);
  });

  test.each(['null', '[]', '5'])('rejects the document %s', (text) => {
    expect(parseProjectFile(encodeLines(text)).problems).toEqual([createProblem(null, /one JSON object/)]);
  });
});

describe('parseSpeciesFile', () => {
  test('reads a list that a spreadsheet saved', () => {
    const bytes = encodeLines(
      'Species list;;;',
      'Common Name;CODE;Scientific Name;Aliases;Detection frequency;Max expected count;Notes',
      "American Robin;AMRO;Turdus migratorius;Merle d'Amérique | ROBI;45,5%;2.500;x",
      ';;;',
      'Unknown owl;UNOW;NA',
    );
    expect(parseSpeciesFile(bytes)).toMatchObject({
      species: [
        {
          code: 'AMRO',
          sortOrder: 1,
          aliases: ["Merle d'Amérique", 'ROBI'],
          detectionFrequency: 0.455,
          maxExpectedCount: 2500,
        },
        { code: 'UNOW', sortOrder: 2, scientificName: '', aliases: [], maxExpectedCount: null },
      ],
      problems: [],
      ignoredHeaders: ['Notes'],
    });
  });

  test('reports every invalid row', () => {
    const bytes = encodeLines(
      'code,commonName,maxExpectedCount',
      'AMRO,Robin',
      'amro,Robin',
      'A/B,Pair',
      'SOSP,',
      'SNGO,Snow Goose,"2,000"',
    );
    expect(parseSpeciesFile(bytes)).toMatchObject({
      species: [],
      problems: [
        createProblem(3, /Duplicate code "amro".*row 2/),
        createProblem(4, /^code/),
        createProblem(5, /^commonName/),
        createProblem(6, /without a separator/),
      ],
    });
  });
});

describe('parseCorrectionFile', () => {
  test('converts each value to the type of its field', () => {
    const bytes = encodeLines(
      'Observation ID;Field;New Value;Reason',
      'a;Count;3;Typo',
      'a;detection;Seen;Typo',
      'a;Distance band;;Typo',
      'a;lng;-75,5;Typo',
      'b;Retract;;Duplicate',
    );
    const { corrections, problems } = parseCorrectionFile(bytes);
    expect(problems).toEqual([]);
    expect(Object.fromEntries(corrections.map(({ field, value }) => [field, value]))).toEqual({
      count: 3,
      detection: 'seen',
      distanceBand: null,
      lng: -75.5,
      retract: null,
    });
  });

  test.each([
    ['b,count,1000,Typo', /1 to 999/],
    ['b,count,,Typo', /1 to 999/],
    ['b,count,2,', /reason is empty/],
    [',count,2,Typo', /observationId is empty/],
    ['b,late,true,Typo', /cannot be corrected/],
    ['b,retract,false,Typo', /must be empty/],
    ['a,count,4,Typo', /conflicts with row 2/],
    ['a,retract,,Typo', /conflicts with row 2/],
  ])('rejects the row %s', (line, pattern) => {
    const bytes = encodeLines('observationId,field,newValue,reason', 'a,count,3,Typo', line);
    expect(parseCorrectionFile(bytes).problems).toEqual([createProblem(3, pattern)]);
  });
});
