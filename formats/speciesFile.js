import { formatInteger } from '../models/labels.js';
import { LIMITS } from '../models/limits.js';
import { speciesSchema } from '../models/projectSchema.js';
import { getSeparatorHint, isMissingValue, parseNumber, parseWholeNumber } from './cellValues.js';
import { readCsvTable } from './csvReader.js';
import { parseTextFile, quoteValue } from './textFile.js';

const TABLE = {
  columns: {
    code: {
      required: true,
      headers: ['code', 'speciescode', 'alphacode', 'bandingcode', '4lettercode', 'taxoncode', 'spec'],
    },
    commonName: {
      required: true,
      headers: [
        'commonname',
        'englishname',
        'vernacularname',
        'primarycomname',
        'speciesname',
        'name',
        'species',
      ],
    },
    scientificName: { headers: ['scientificname', 'sciname', 'latinname', 'scientific'] },
    aliases: { headers: ['aliases', 'alias', 'othernames', 'synonyms'] },
    detectionFrequency: { headers: ['detectionfrequency', 'frequency'] },
    maxExpectedCount: { headers: ['maxexpectedcount', 'maximumexpectedcount', 'maxcount'] },
  },
  maxRecords: LIMITS.speciesPerProject,
  limitMessage: `A project can have up to ${formatInteger(LIMITS.speciesPerProject)} species.`,
};

const getOptionalText = (text) => (isMissingValue(text) ? '' : text);
const parseOptionalNumber = (text, parseText) => (isMissingValue(text) ? null : parseText(text));

/** A spreadsheet saves a proportion as it displays it: 0.25 or 25%. */
const parseProportion = (text) => parseNumber(text.replace(/%$/, 'e-2'));

/** Parses species.csv into `{species, problems, ignoredHeaders}`. Row order is `sortOrder`. */
export function parseSpeciesFile(bytes) {
  const {
    records,
    problems,
    ignoredHeaders = [],
  } = parseTextFile(bytes, (text) => readCsvTable(text, TABLE));
  const rowsByCode = new Map();
  const species = records.map(({ row, values }, index) => {
    const { data, error } = speciesSchema.safeParse({
      ...values,
      sortOrder: index + 1,
      scientificName: getOptionalText(values.scientificName),
      aliases: getOptionalText(values.aliases)
        .split('|')
        .filter((alias) => alias.trim() !== ''),
      detectionFrequency: parseOptionalNumber(values.detectionFrequency, parseProportion),
      maxExpectedCount: parseOptionalNumber(values.maxExpectedCount, parseWholeNumber),
    });
    for (const { path, message } of error?.issues ?? []) {
      const text = values[path[0]];
      problems.push({ row, message: `${path[0]} ${quoteValue(text)}: ${message}${getSeparatorHint(text)}` });
    }
    const codeKey = values.code.toUpperCase();
    if (rowsByCode.has(codeKey)) {
      problems.push({
        row,
        message: `Duplicate code ${quoteValue(values.code)}, first used in row ${rowsByCode.get(codeKey)}.`,
      });
    } else if (codeKey !== '') {
      rowsByCode.set(codeKey, row);
    }
    return data;
  });
  if (records.length === 0 && problems.length === 0) {
    problems.push({ row: null, message: 'This file has a header row but no species.' });
  }
  problems.sort((left, right) => left.row - right.row);
  return { species: problems.length > 0 ? [] : species, problems, ignoredHeaders };
}
