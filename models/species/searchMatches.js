// Finds the species that match a query. The index is MiniSearch's radix tree without its relevance scoring,
// because results are ordered by how likely a species is, not by how rare the matched words are.
import SearchableMap from 'minisearch/SearchableMap';
import { extractTerms, PARTIAL_MATCH_TIER, TERM_TYPES } from './searchTerms.js';
import { normalizeText, tokenizeText } from './searchText.js';

const MAX_QUERY_WORD_COUNT = 12;
const MIN_TYPO_WORD_LENGTH = 4;
const MAX_TYPO_WORD_LENGTH = 24;
const TYPO_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const WORD_MASK_WIDTH = 30;
const FIRST_WORD_MASK = 1;
const EMPTY_MATCH = { penalty: 0, wordMask: 0 };

/**
 * Returns a map from each search term to its postings, `{speciesIndex, termType, wordMask}`. The one bit of
 * `wordMask` identifies the word within the species' names.
 */
export function buildTermMap(speciesList) {
  const postingsByTerm = new Map();
  speciesList.forEach((species, speciesIndex) => {
    extractTerms(species, (term, termType, wordIndex) => {
      const posting = { speciesIndex, termType, wordMask: 1 << (wordIndex % WORD_MASK_WIDTH) };
      const postings = postingsByTerm.get(term);
      if (postings) postings.push(posting);
      else if (term !== '') postingsByTerm.set(term, [posting]);
    });
  });
  return SearchableMap.from(postingsByTerm);
}

const findPrefixPostings = (termMap, word) => [...termMap.atPrefix(word).values()];

/** Returns the strings that one deleted, transposed, inserted or replaced letter makes of `word`. */
function listEditVariants(termMap, word) {
  const variants = new Set();
  for (let index = 0; index < word.length; index += 1) {
    const head = word.slice(0, index);
    // Every later variant starts with `head`.
    if (termMap.atPrefix(head).keys().next().done) break;
    const tail = word.slice(index + 1);
    variants.add(head + tail).add(head + tail.slice(0, 1) + word[index] + tail.slice(1));
    for (const letter of TYPO_LETTERS) {
      variants.add(head + letter + tail).add(head + letter + word[index] + tail);
    }
  }
  return [...variants];
}

/**
 * `fuzzyGet` covers whole words in any script; the edit variants add transpositions and unfinished words.
 * A code is never matched with a typo: one different letter is usually the code of another species.
 */
function findTypoPostings(termMap, word) {
  const prefixPostings = findPrefixPostings(termMap, word);
  if (word.length < MIN_TYPO_WORD_LENGTH || word.length > MAX_TYPO_WORD_LENGTH) return prefixPostings;
  const fuzzyPostings = [...termMap.fuzzyGet(word, 1).values()].map(([postings]) => postings);
  const variantPostings = listEditVariants(termMap, word).flatMap((variant) =>
    word.length > MIN_TYPO_WORD_LENGTH ? findPrefixPostings(termMap, variant) : [termMap.get(variant) ?? []],
  );
  const typoPostings = [...new Set([...fuzzyPostings, ...variantPostings])].map((postings) =>
    postings.filter(({ termType }) => !termType.isCode),
  );
  return [...prefixPostings, ...typoPostings];
}

const countBits = (mask) => (mask === 0 ? 0 : 1 + countBits(mask & (mask - 1)));

/** Returns a match for each species in which every one of `words` matches, in as many different words. */
function matchWords(termMap, words, findPostings) {
  let matches = new Map();
  for (const [queryIndex, word] of words.entries()) {
    const previousMatches = matches;
    matches = new Map();
    for (const postings of findPostings(termMap, word)) {
      for (const { speciesIndex, termType, wordMask } of postings) {
        const previous = queryIndex === 0 ? EMPTY_MATCH : previousMatches.get(speciesIndex);
        if (!previous) continue;
        const isOutOfOrder = queryIndex > 0 && wordMask === FIRST_WORD_MASK;
        const penalty = previous.penalty + (isOutOfOrder ? TERM_TYPES.otherWord : termType).penalty;
        const match = matches.get(speciesIndex);
        if (match) {
          match.penalty = Math.min(match.penalty, penalty);
          match.wordMask |= wordMask;
        } else {
          const tier = PARTIAL_MATCH_TIER;
          matches.set(speciesIndex, { speciesIndex, tier, penalty, wordMask: previous.wordMask | wordMask });
        }
      }
    }
    if (matches.size === 0) return [];
  }
  for (const { speciesIndex, termType } of termMap.get(words.join('')) ?? []) {
    const match = matches.get(speciesIndex);
    if (!match) continue;
    match.tier = Math.min(match.tier, termType.exactTier);
    // A whole word ("merle") outranks the start of a longer one ("merlebleu").
    match.penalty = Math.min(match.penalty, TERM_TYPES.commonWord.penalty);
  }
  return [...matches.values()].filter((match) => countBits(match.wordMask) >= words.length);
}

/**
 * Returns `{speciesIndex, tier, penalty}` for each species that matches `query`. The first of these readings
 * that matches anything applies: word prefixes, two words as one ("black bird"), one typo per word.
 */
export function findMatches(termMap, query) {
  // A code can contain punctuation.
  const wholeQuery = normalizeText(query);
  const words = termMap.has(wholeQuery) ? [wholeQuery] : tokenizeText(query).slice(0, MAX_QUERY_WORD_COUNT);
  let matches = matchWords(termMap, words, findPrefixPostings);
  for (let index = 1; index < words.length && matches.length === 0; index += 1) {
    const joinedWords = [...words];
    joinedWords.splice(index - 1, 2, words[index - 1] + words[index]);
    matches = matchWords(termMap, joinedWords, findPrefixPostings);
  }
  return matches.length > 0 ? matches : matchWords(termMap, words, findTypoPostings);
}
