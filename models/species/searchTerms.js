import { tokenizeText } from './searchText.js';

/** The tier of a match that is not the whole of a code or a name. Lower tiers come first. */
export const PARTIAL_MATCH_TIER = 5;

/**
 * `exactTier` applies when the whole query equals the term. Within a tier, `penalty` multiplies a species'
 * likelihood rank: observers mostly type the start of a code, of a name or of a group name ("sparrow").
 */
const TERM_TYPES = {
  code: { exactTier: 0, penalty: 1 },
  aliasCode: { exactTier: 1, penalty: 2 },
  commonName: { exactTier: 2, penalty: 1 },
  otherName: { exactTier: 2, penalty: 16 },
  groupName: { exactTier: 3, penalty: 2 },
  shortGroupName: { exactTier: PARTIAL_MATCH_TIER, penalty: 2 },
  scientificCode: { exactTier: 4, penalty: 16 },
  commonWord: { exactTier: PARTIAL_MATCH_TIER, penalty: 8 },
  otherWord: { exactTier: PARTIAL_MATCH_TIER, penalty: 32 },
};

/** A shorter group name ("Tit") is too often the start of another word ("Titmouse") to take precedence. */
const MIN_GROUP_NAME_LENGTH = 4;

/** Thai, kana, Han and decomposed Hangul: scripts that write a bird's name without spaces. */
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff]/;
const ELIDED_ARTICLE = /(?:^|\s)[dl]['’](\S+)/i;

/**
 * Calls `addTerm(term, termType, wordIndex)` for each search term of `species`. Terms that start at the same
 * word of a name share `wordIndex`; the code counts as the first word of the common name.
 */
export function extractTerms(species, addTerm) {
  let wordCount = 0;

  // Each word is indexed together with the rest of its name, so "bluejay" and "screechowl" are prefixes too.
  function addName(name, words, nameType, getWordType) {
    words.forEach((word, index) => {
      const wordIndex = wordCount + index;
      addTerm(word, getWordType(word, index), wordIndex);
      if (index === 0) addTerm(words.join(''), nameType, wordIndex);
      else if (nameType === TERM_TYPES.commonName && index < words.length - 1) {
        addTerm(words.slice(index).join(''), TERM_TYPES.commonWord, wordIndex);
      }
      if (!UNSPACED_SCRIPT.test(word)) return;
      for (let offset = 1; offset < word.length; offset += 1) {
        addTerm(word.slice(offset), TERM_TYPES.otherWord, wordIndex + offset);
      }
    });
    wordCount += words.length;
    const [elidedWord] = tokenizeText(ELIDED_ARTICLE.exec(name)?.[1] ?? '');
    if (elidedWord) addTerm(elidedWord, TERM_TYPES.otherWord, wordCount++);
  }

  addTerm(tokenizeText(species.code).join(''), TERM_TYPES.code, 0);

  const commonWords = tokenizeText(species.commonName);
  addName(species.commonName, commonWords, TERM_TYPES.commonName, (word, index) => {
    if (index < commonWords.length - 1) return TERM_TYPES.commonWord;
    return word.length < MIN_GROUP_NAME_LENGTH ? TERM_TYPES.shortGroupName : TERM_TYPES.groupName;
  });

  const scientificWords = tokenizeText(species.scientificName);
  const [genus, epithet] = scientificWords;
  if (epithet) addTerm(genus.slice(0, 3) + epithet.slice(0, 3), TERM_TYPES.scientificCode, wordCount);
  addName(species.scientificName, scientificWords, TERM_TYPES.otherName, () => TERM_TYPES.otherWord);

  for (const alias of species.aliases) {
    const words = tokenizeText(alias);
    const nameType = words.length === 1 ? TERM_TYPES.aliasCode : TERM_TYPES.otherName;
    addName(alias, words, nameType, () => TERM_TYPES.otherWord);
  }
}
