import type { Shrine } from '@/lib/catalog/catalog-types';
import { removeVoicing } from '@/lib/search/search-folding';
import {
  getSearchIndex,
  removeSuffix,
  SEARCH_FIELDS,
  type IndexEntry,
  type SearchFieldName,
  type SearchTerm,
} from '@/lib/search/search-index';
import { isIchinomiyaWord, listWordSplits, parseQuery } from '@/lib/search/search-query';

/** The catalogue value `text` that the folded query word `word` matched. */
export type SearchMatch = { field: SearchFieldName; text: string; word: string };

export type SearchResult = { shrine: Shrine; matches: SearchMatch[] };

type QueryWord = {
  text: string;
  unvoicedText: string;
  /** `text` without the suffix of each field, in the order of `SEARCH_FIELDS`. */
  stems: string[];
  /** A prefix of `text` and of all its `stems`. */
  shortestStem: string;
};

/** A lower rank is listed first. */
type Ranked<Value> = { value: Value; rank: number };

const MATCH_LEVELS = { exact: 0, prefix: 1, substring: 2, variant: 3, none: 4 };
const UNMATCHED_RANK = MATCH_LEVELS.none * SEARCH_FIELDS.length;
// These fields describe a shrine without naming or locating it, so 八幡 lists the 八幡宮 before the deity 八幡大神.
const DESCRIPTIVE_FIELDS = new Set<SearchFieldName>(['deity', 'mountain', 'innerShrine', 'designation']);
// Breaks a tie, so 出雲 lists 出雲大社 in 出雲国 before 出雲大神宮 in 丹波国.
const OLD_PROVINCE_BONUS = 0.5;
// Shorter words would match by chance.
const SYNONYM_PREFIX_MIN_LENGTH = 2;
const LOOSE_READING_MIN_LENGTH = 4;

function createQueryWord(text: string): QueryWord {
  const stems = SEARCH_FIELDS.map((field) => removeSuffix(text, field));
  const shortestStem = text.slice(0, Math.min(...stems.map((stem) => stem.length)));
  return { text, unvoicedText: removeVoicing(text), stems, shortestStem };
}

function isVariant({ stems, synonyms, looseReadings }: SearchTerm, word: QueryWord, wordStem: string): boolean {
  const { text, unvoicedText } = word;
  return (
    stems.includes(wordStem) ||
    synonyms.includes(wordStem) ||
    (text.length >= SYNONYM_PREFIX_MIN_LENGTH && synonyms.some((synonym) => synonym.startsWith(text))) ||
    (text.length >= LOOSE_READING_MIN_LENGTH && looseReadings.some((reading) => reading.includes(unvoicedText)))
  );
}

function getMatchLevel(term: SearchTerm, word: QueryWord, wordStem: string): number {
  const { field, keys, stems } = term;
  if (!keys.some((key) => key.includes(word.text))) {
    return isVariant(term, word, wordStem) ? MATCH_LEVELS.variant : MATCH_LEVELS.none;
  }
  if (DESCRIPTIVE_FIELDS.has(field)) return MATCH_LEVELS.substring;
  if (keys.includes(word.text) || stems.includes(word.text)) return MATCH_LEVELS.exact;
  return keys.some((key) => key.startsWith(word.text)) ? MATCH_LEVELS.prefix : MATCH_LEVELS.substring;
}

/** The match level decides first, then the field. */
function findBestMatch({ terms, joinedText }: IndexEntry, word: QueryWord): Ranked<SearchMatch> | undefined {
  if (!joinedText.includes(word.shortestStem) && !joinedText.includes(word.unvoicedText)) return undefined;
  let bestMatch: Ranked<SearchMatch> | undefined;
  for (const term of terms) {
    const fieldIndex = SEARCH_FIELDS.indexOf(term.field);
    const level = getMatchLevel(term, word, word.stems[fieldIndex] ?? word.text);
    const rank = level * SEARCH_FIELDS.length + fieldIndex;
    if (rank < (bestMatch?.rank ?? UNMATCHED_RANK)) {
      bestMatch = { value: { field: term.field, text: term.text, word: word.text }, rank };
    }
  }
  return bestMatch;
}

function isOldProvince({ terms }: IndexEntry, word: QueryWord): boolean {
  return terms.some((term) => term.field === 'oldProvince' && term.stems.includes(word.text));
}

function matchEntry(entry: IndexEntry, words: readonly QueryWord[]): Ranked<SearchResult> | undefined {
  const matches: SearchMatch[] = [];
  let rank = 0;
  for (const word of words) {
    const match = findBestMatch(entry, word);
    if (!match && !isIchinomiyaWord(word.text)) return undefined;
    if (match && !matches.some(({ text }) => text === match.value.text)) matches.push(match.value);
    rank += match?.rank ?? UNMATCHED_RANK;
    if (isOldProvince(entry, word)) rank -= OLD_PROVINCE_BONUS;
  }
  return { value: { shrine: entry.shrine, matches }, rank };
}

function searchWords(words: readonly string[]): SearchResult[] {
  const queryWords = words.map(createQueryWord);
  return getSearchIndex()
    .flatMap((entry) => matchEntry(entry, queryWords) ?? [])
    .sort((first, second) => first.rank - second.rank)
    .map(({ value }) => value);
}

/**
 * Returns the shrines that match every word of `query`, best first and otherwise in catalogue order.
 * A blank query matches none.
 */
export function searchShrines(query: string): SearchResult[] {
  const words = parseQuery(query);
  if (words.length === 0) return [];
  // Beside other words, 一宮 neither selects nor ranks a shrine.
  const selectiveWords = words.every(isIchinomiyaWord) ? words : words.filter((word) => !isIchinomiyaWord(word));
  for (const candidateWords of [selectiveWords, ...listWordSplits(selectiveWords)]) {
    const results = searchWords(candidateWords);
    if (results.length > 0) return results;
  }
  return [];
}
