import { parseDecimal } from '../models/parseDecimal.js';

export const MAX_NUMBER_LENGTH = 60;

/** True for an empty cell and for the markers that R, databases and people write for a missing value. */
export const isMissingValue = (text = '') => /^(|NA|#?[Nn]\/[Aa]|NULL|null|NaN|[-–—])$/.test(text);

/** Parses a decimal number with an optional exponent, such as "2,5E-01". Returns NaN for any other text. */
export function parseNumber(text) {
  if (text.length > MAX_NUMBER_LENGTH) return NaN;
  const [, mantissa, exponent] = /^(.+)e([+-]?\d{1,3})$/i.exec(text) ?? [];
  return mantissa ? Number(`${parseDecimal(mantissa)}e${exponent}`) : parseDecimal(text);
}

/** Parses a cell that must be an integer, so "2,500" is 2500. "2,000" is NaN, since it can also mean 2. */
export function parseWholeNumber(text) {
  if (/^[1-9]\d{0,2}[.,]000$/.test(text)) return NaN;
  return /^[1-9]\d{0,2}([.,'’ ]\d{3}){1,4}$/.test(text) ? Number(text.replace(/\D/g, '')) : parseNumber(text);
}

/** Returns the sentence to append to the message about a cell that `parseWholeNumber` found ambiguous. */
export const getSeparatorHint = (text) => (/^\d+[.,]000$/.test(text) ? ' Write it without a separator.' : '');
