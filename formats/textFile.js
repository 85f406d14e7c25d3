import './textDecoderPolyfill.js';
import { ensureString } from 'ensure-string';
import { LIMITS } from '../models/limits.js';

/** The result of a reader for a problem of the whole file. */
export const rejectFile = (message, row = null) => ({ records: [], problems: [{ row, message }] });

/** Decodes `bytes` and returns the `{records, problems}` of `parseText`. Refuses an oversized or empty file. */
export function parseTextFile(bytes, parseText) {
  if (bytes.length > LIMITS.importedFileBytes) {
    return rejectFile(`This file is too large. The limit is ${LIMITS.importedFileBytes / 2 ** 20} MB.`);
  }
  const text = ensureString(bytes);
  if (text.includes('\0')) {
    return rejectFile(
      'This is not a text file. Save a workbook as CSV, or a KMZ file as KML, and try again.',
    );
  }
  if (text.trim() === '') return rejectFile('This file is empty.');
  return parseText(text);
}

/** Trims `text`, composes its accents and replaces each run of white space with one space. */
export const normalizeText = (text) =>
  text
    .normalize('NFC')
    .replace(/\u200b/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** Quotes a value of the file for a message. */
export const quoteValue = (text) => `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
