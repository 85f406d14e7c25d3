import SearchableMap from 'minisearch/SearchableMap';
import { extractTerms, PARTIAL_MATCH_TIER } from './searchTerms.js';
import { tokenizeText } from './searchText.js';

const DEFAULT_RESULT_LIMIT = 30;
const MAX_QUERY_WORD_COUNT = 12;
const MIN_TYPO_WORD_LENGTH = 4;
const RANK_OFFSET = 10;
const WORD_MASK_WIDTH = 31;

function buildPostings(speciesList) {
  const postingsByTerm = new Map();
  speciesList.forEach((species, speciesIndex) => {
    extractTerms(species, (term, termType, wordIndex) => {
      const posting = { speciesIndex, termType, wordMask: 1 << (wordIndex % WORD_MASK_WIDTH) };
      const postings = postingsByTerm.get(term);
      if (postings) postings.push(posting);
      else postingsByTerm.set(term, [posting]);
    });
  });
  return SearchableMap.from(postingsByTerm);
}

/** Creates the search index of `speciesList`. The first query builds it, unless `getTerms` was called earlier. */
export function createSpeciesIndex(speciesList) {
  let terms;
  return { speciesList, getTerms: () => (terms ??= buildPostings(speciesList)) };
}

const findPrefixPostings = (terms, word) => [...terms.atPrefix(word).values()];

function findTypoPostings(terms, word) {
  const postingLists = findPrefixPostings(terms, word);
  if (word.length < MIN_TYPO_WORD_LENGTH) return postingLists;
  for (const [postings] of terms.fuzzyGet(word, 1).values()) postingLists.push(postings);
  for (let index = 1; index < word.length; index += 1) {
    const transposedWord = word.slice(0, index - 1) + word[index] + word[index - 1] + word.slice(index + 1);
    postingLists.push(...findPrefixPostings(terms, transposedWord));
  }
  return postingLists;
}

const countBits = (mask) => (mask === 0 ? 0 : 1 + countBits(mask & (mask - 1)));

function findMatches(terms, words, findPostings) {
  const matches = new Map();
  words.forEach((word, index) => {
    for (const postings of findPostings(terms, word)) {
      for (const { speciesIndex, termType, wordMask } of postings) {
        let match = matches.get(speciesIndex);
        if (!match && index === 0) {
          match = { speciesIndex, tier: PARTIAL_MATCH_TIER, penalty: Infinity, wordMask: 0, wordCount: 0 };
          matches.set(speciesIndex, match);
        }
        if (!match || match.wordCount < index) continue;
        match.wordCount = index + 1;
        match.wordMask |= wordMask;
        if (index === 0) match.penalty = Math.min(match.penalty, termType.penalty);
      }
    }
  });
  for (const { speciesIndex, termType } of terms.get(words.join('')) ?? []) {
    const match = matches.get(speciesIndex);
    if (match) match.tier = Math.min(match.tier, termType.exactTier);
  }
  return [...matches.values()].filter(
    (match) => match.wordCount === words.length && countBits(match.wordMask) >= words.length,
  );
}

/** Returns `searchSpecies(query, limit)`, which lists exact codes first and then the most likely matches. */
export function createSpeciesSearch(index, { rankedSpecies, visibleCodes = [] }) {
  const visibleCodeSet = new Set(visibleCodes);
  let rankByCode;
  return function searchSpecies(query, limit = DEFAULT_RESULT_LIMIT) {
    const words = tokenizeText(query).slice(0, MAX_QUERY_WORD_COUNT);
    if (words.length === 0) {
      return rankedSpecies
        .slice(0, limit + visibleCodeSet.size)
        .filter((species) => !visibleCodeSet.has(species.code))
        .slice(0, limit);
    }
    rankByCode ??= new Map(rankedSpecies.map((species, rank) => [species.code, rank]));
    let matches = findMatches(index.getTerms(), words, findPrefixPostings);
    if (matches.length === 0) matches = findMatches(index.getTerms(), words, findTypoPostings);
    const isOneLetter = words.join('').length === 1;
    return matches
      .map(({ speciesIndex, tier, penalty }) => {
        const species = index.speciesList[speciesIndex];
        const isDemoted = isOneLetter && tier === PARTIAL_MATCH_TIER && visibleCodeSet.has(species.code);
        const cost = (rankByCode.get(species.code) + RANK_OFFSET) * penalty;
        return { species, tier: tier + Number(isDemoted), cost };
      })
      .sort((first, second) => first.tier - second.tier || first.cost - second.cost)
      .slice(0, limit)
      .map((match) => match.species);
  };
}
