import Papa from 'papaparse';

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. Numbers are unchanged. */
const escapeFormula = (value) =>
  typeof value === 'string' && /^\s*[=+\-@]/.test(value) ? `'${value}` : value;

/** Serializes arrays of values unchanged. Every row ends with `newline`, so results can be concatenated. */
export const serializeRawRows = (rows, newline) =>
  rows.length === 0 ? '' : Papa.unparse(rows, { newline }) + newline;

/** Serializes arrays of values for a file that may be opened in a spreadsheet. */
export const serializeRows = (rows) =>
  serializeRawRows(
    rows.map((row) => row.map(escapeFormula)),
    '\r\n',
  );

export const serializeRecords = (records, columnNames) =>
  serializeRows(records.map((record) => columnNames.map((name) => record[name])));
