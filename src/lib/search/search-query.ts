import { foldWidth } from '@/lib/text-width';
import { foldText } from './search-folding';
import { removeSuffix } from './search-index';

/** Longer than any name with its address. The rest of a query is ignored, which bounds the work for a long paste. */
const QUERY_LENGTH_LIMIT = 100;

// What a romaji IME shows before the next kana is complete: m, sh, ky, tt or ssh.
const UNFINISHED_ROMAJI = /(^|[^ -~] *)([b-df-hj-np-tv-z])\2?[hsy]?$/i;
const WORD_SEPARATOR = /[\s、,]+/;
// 一宮市 and 一宮町 are municipalities. The group makes `split` keep the word.
const ICHINOMIYA = /(新?一宮(?![市町])|(?:しん)?いちのみや(?!し|まち))/;
const KANA_ONLY = /^[ぁ-ゖ]+$/;

/** Returns the folded words of `query`. 一宮 is always a word of its own, also in 常陸国一宮. */
export function parseQuery(query: string): string[] {
  return foldWidth(query.trim().slice(0, QUERY_LENGTH_LIMIT))
    .replace(UNFINISHED_ROMAJI, '$1')
    .split(WORD_SEPARATOR)
    .flatMap((word) => foldText(word).split(ICHINOMIYA))
    .filter((word) => word !== '');
}

/** Reports whether `query` has nothing to search for yet: only spaces, punctuation or unfinished romaji. */
export function isBlankQuery(query: string): boolean {
  return parseQuery(query).length === 0;
}

/** Reports whether `word` is 一宮, which describes every shrine in the catalogue. */
export function isIchinomiyaWord(word: string): boolean {
  return word === '一宮' || word === 'いちのみや';
}

// Shorter parts match by chance, and so does a bare 神宮: 明治神宮 is not 北海道神宮, which enshrines 明治天皇.
function isDistinctiveWord(word: string): boolean {
  return word.length >= (KANA_ONLY.test(word) ? 3 : 2) && removeSuffix(word, 'name') !== '';
}

/** Lists each way to read one of `words` as two words without a space, such as 摂津住吉大社, longest head first. */
export function listWordSplits(words: readonly string[]): string[][] {
  return words.flatMap((word, wordIndex) =>
    Array.from({ length: word.length }, (_, tailLength) => word.length - tailLength)
      .map((headLength) => [word.slice(0, headLength), word.slice(headLength)])
      .filter((parts) => parts.every(isDistinctiveWord))
      .map((parts) => [...words.slice(0, wordIndex), ...parts, ...words.slice(wordIndex + 1)]),
  );
}
