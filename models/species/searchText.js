const DIACRITICS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʻʼ]/g;
const WORD_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/u;
const NON_ASCII_CHARACTER = /[^ -~]/;

/** Letters that NFD does not decompose. */
const LETTER_REPLACEMENTS = { æ: 'ae', œ: 'oe', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ς: 'σ' };
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` in lower case, without accents or apostrophes. */
export function normalizeText(text) {
  const lowerCaseText = text.toLowerCase().replace(APOSTROPHES, '');
  if (!NON_ASCII_CHARACTER.test(lowerCaseText)) return lowerCaseText;
  // NFKD is reported to crash React Native on Android.
  return lowerCaseText
    .normalize('NFD')
    .replace(DIACRITICS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter]);
}

/** Splits a name or a query into normalized words. */
export const tokenizeText = (text) => normalizeText(text).split(WORD_SEPARATORS).filter(Boolean);
