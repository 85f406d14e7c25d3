import Papa from 'papaparse';
import { normalizeText, quoteValue, rejectFile } from './textFile.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 50;
const MAX_HEADER_LENGTH = 8192;

/** Ignores letter case, accents, punctuation and a unit in brackets: "Latitude (°N)" gives "latitude". */
export const getHeaderKey = (text) =>
  text
    .slice(0, 200)
    .normalize('NFD')
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]/g, '')
    .replace(/#\s*$/, 'number')
    .replace(/[^a-z0-9]/g, '');

function matchColumns(cells, columns) {
  const keys = cells.map(getHeaderKey);
  return Object.entries(columns).flatMap(([field, { headers, required }]) => {
    const key = headers.find((header) => keys.includes(header));
    if (!key) return [];
    const index = keys.indexOf(key);
    return [{ field, index, required, isRepeated: keys.lastIndexOf(key) !== index }];
  });
}

/** Returns the delimiter and the row that match the most required columns, then the most columns. */
function findHeader(text, columns) {
  let header = { score: 0, matches: [] };
  let offset = 0;
  // Parsing restarts at each line, so that a quotation mark in a title cannot absorb the header.
  for (const [index, line] of text.split('\n', HEADER_SEARCH_ROWS).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = Papa.parse(text.slice(offset, offset + MAX_HEADER_LENGTH), {
        delimiter,
        newline: '\n',
        preview: 1,
      }).data;
      const matches = matchColumns(cells, columns);
      const score = matches.reduce((sum, match) => sum + (match.required ? 100 : 1), 0);
      if (score > header.score) header = { score, matches, delimiter, cells, offset, row: index + 1 };
    }
    offset += line.length + 1;
  }
  return header;
}

function findHeaderProblem({ matches, cells }, columns) {
  const missingLabels = Object.entries(columns)
    .filter(([field, { required }]) => required && !matches.some((match) => match.field === field))
    .map(([field, { label = field }]) => `"${label}"`);
  if (missingLabels.length > 0) {
    return `No column is headed ${missingLabels.join(' or ')}. Add a header row that names the columns.`;
  }
  const repeated = matches.find((match) => match.isRepeated);
  return repeated && `Two columns are headed ${quoteValue(cells[repeated.index])}. Remove or rename one.`;
}

/**
 * Reads a table as a spreadsheet saves it. `columns` maps each field to `{headers, required?, label?}`, with
 * `headers` as `getHeaderKey` results in order of preference. Returns `records`, `problems`, the `headers`
 * found for each field, and `ignoredHeaders`. A record is `{row, values}`: its row number in a spreadsheet, and
 * the text of each field that the file has.
 */
export function readCsvTable(fileText, { columns, maxRecords, limitMessage }) {
  const text = fileText.replace(/\r{1,2}\n|\r/g, '\n');
  const header = findHeader(text, columns);
  const headerProblem = findHeaderProblem(header, columns);
  if (headerProblem) return rejectFile(headerProblem, header.row);

  const headerCells = header.cells.map(normalizeText);
  const records = [];
  const problems = [];
  const exceedsLimit = () => records.length + problems.length > maxRecords;
  let row = header.row - 1;
  Papa.parse(text.slice(header.offset), {
    delimiter: header.delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, which would delay the limit check.
    fastMode: false,
    step({ data, errors }, parser) {
      row += 1;
      if (row === header.row || data.every((cell) => cell.trim() === '')) return;
      const cells = data.map(normalizeText);
      // Concatenated files repeat the header.
      if (header.matches.every(({ index }) => cells[index] === headerCells[index])) return;
      if (errors.length > 0) {
        problems.push({ row, message: 'A quotation mark is not closed, or has text after it.' });
      } else if (cells.slice(headerCells.length).some(Boolean)) {
        const message =
          'There are more values than columns. Put quotation marks around a value that contains the separator.';
        problems.push({ row, message });
      } else {
        const entries = header.matches.map(({ field, index }) => [field, cells[index] ?? '']);
        records.push({ row, values: Object.fromEntries(entries) });
      }
      if (exceedsLimit()) parser.abort();
    },
  });
  if (exceedsLimit()) return rejectFile(limitMessage);
  const isIgnored = (cell, index) => cell !== '' && !header.matches.some((match) => match.index === index);
  const headers = Object.fromEntries(header.matches.map(({ field, index }) => [field, headerCells[index]]));
  return { records, problems, headers, ignoredHeaders: headerCells.filter(isIgnored) };
}
