import { normalizeText, tokenizeText } from './searchText.js';

/** The tier of a match that is not the whole of a code or a name. Lower tiers come first. */
export const PARTIAL_MATCH_TIER = 5;

/**
 * `exactTier` applies when the whole query equals the term. Within a tier, `penalty` multiplies a species'
 * likelihood rank: observers mostly type the start of a code, of a common name or of a group name ("sparrow").
 */
export const TERM_TYPES = {
  code: { exactTier: 0, penalty: 1, isCode: true },
  aliasCode: { exactTier: 1, penalty: 2, isCode: true },
  commonName: { exactTier: 2, penalty: 1, isCode: false },
  otherName: { exactTier: 2, penalty: 16, isCode: false },
  groupName: { exactTier: 3, penalty: 2, isCode: false },
  scientificCode: { exactTier: 4, penalty: 16, isCode: true },
  shortGroupName: { exactTier: PARTIAL_MATCH_TIER, penalty: 2, isCode: false },
  commonWord: { exactTier: PARTIAL_MATCH_TIER, penalty: 8, isCode: false },
  otherWord: { exactTier: PARTIAL_MATCH_TIER, penalty: 32, isCode: false },
};

/** A shorter group name ("Tit") is too often the start of another word ("Titmouse") to take precedence. */
const MIN_GROUP_NAME_LENGTH = 4;

/** Thai, decomposed Hangul, kana and Han: scripts that write a species name without spaces. */
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff]/;
const ELIDED_ARTICLE = /(?:^|\s)[dl]['’](\S+)/i;
const UPPER_CASE_CODE = /^[A-Z\d]+$/;
const QUALIFIER = /\s\(.*$/;

function getCommonWordTypes(commonName, words) {
  // The group name of "Dark-eyed Junco (Oregon)" is "Junco".
  const baseWords = QUALIFIER.test(commonName) ? tokenizeText(commonName.replace(QUALIFIER, '')) : words;
  return words.map((word, index) => {
    if (index !== baseWords.length - 1) return TERM_TYPES.commonWord;
    return word.length < MIN_GROUP_NAME_LENGTH ? TERM_TYPES.shortGroupName : TERM_TYPES.groupName;
  });
}

/**
 * Calls `addTerm(term, termType, wordIndex)` for each search term of `species`. `wordIndex` numbers the words of
 * all its names, common name first; terms that start at the same word share it, and the code has index 0.
 */
export function extractTerms(species, addTerm) {
  let wordCount = 0;

  function addName(name, words, nameType, wordTypes = []) {
    addTerm(words.join(''), nameType, wordCount);
    for (const [index, word] of words.entries()) {
      addTerm(word, wordTypes[index] ?? TERM_TYPES.otherWord, wordCount++);
      if (!UNSPACED_SCRIPT.test(word)) continue;
      for (let offset = 1; offset < word.length; offset += 1) {
        addTerm(word.slice(offset), TERM_TYPES.commonWord, wordCount++);
      }
    }
    const elision = ELIDED_ARTICLE.exec(name);
    if (elision) addTerm(normalizeText(elision[1]), TERM_TYPES.otherWord, wordCount++);
  }

  addTerm(normalizeText(species.code), TERM_TYPES.code, 0);

  const commonWords = tokenizeText(species.commonName);
  const commonWordTypes = getCommonWordTypes(species.commonName, commonWords);
  addName(species.commonName, commonWords, TERM_TYPES.commonName, commonWordTypes);
  // A compound group name is often typed as one word: "screechowl".
  if (commonWords.length > 2) {
    addTerm(commonWords.slice(-2).join(''), TERM_TYPES.commonWord, commonWords.length - 2);
  }

  const scientificWords = tokenizeText(species.scientificName);
  const [genus, epithet] = scientificWords;
  if (epithet) addTerm(genus.slice(0, 3) + epithet.slice(0, 3), TERM_TYPES.scientificCode, wordCount);
  addName(species.scientificName, scientificWords, TERM_TYPES.otherName);

  for (const alias of species.aliases ?? []) {
    if (!alias.includes(' ')) addTerm(normalizeText(alias), TERM_TYPES.aliasCode, wordCount);
    if (!UPPER_CASE_CODE.test(alias)) addName(alias, tokenizeText(alias), TERM_TYPES.otherName);
  }
}
