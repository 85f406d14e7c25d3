import { LIMITS } from '../models/limits.js';
import { parseDecimal } from '../models/parseDecimal.js';
import { speciesSchema } from '../models/projectSchema.js';
import { isMissingValue, readCsvTable } from './csvReader.js';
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
  limitMessage: `A project can have up to ${LIMITS.speciesPerProject.toLocaleString('en')} species.`,
};

const getOptionalText = (text) => (isMissingValue(text) ? '' : text);
const parseOptionalNumber = (text) => (isMissingValue(text) ? null : parseDecimal(text));

/** A spreadsheet saves a proportion as it displays it: 0.25, 25% or 2.5E-01. */
function parseProportion(text) {
  if (isMissingValue(text)) return null;
  const [, mantissa, exponent = '0'] = /^(.*?)(?:e([+-]?\d+))?$/i.exec(text.replace(/%$/, 'e-2'));
  return Number((parseDecimal(mantissa) * 10 ** Number(exponent)).toPrecision(15));
}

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
      detectionFrequency: parseProportion(values.detectionFrequency),
      maxExpectedCount: parseOptionalNumber(values.maxExpectedCount),
    });
    for (const { path, message } of error?.issues ?? []) {
      problems.push({ row, message: `${path[0]} ${quoteValue(values[path[0]])}: ${message}` });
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
