import type { SearchMatch } from '@/lib/search';
import { foldCharacters } from './search-folding';
import { removeSuffix } from './search-index';

export type HighlightedText = { before: string; highlighted: string; after: string };

/**
 * Splits `text` around the part that `word` matched.
 * For a match by reading or by another spelling, that part is `text` without its suffix: 武甕槌 in 武甕槌大神.
 */
export function highlightMatch({ field, text, word }: SearchMatch): HighlightedText {
  const characters = [...text];
  const foldedCharacters = foldCharacters(text);
  const foldedText = foldedCharacters.join('');
  const target = foldedText.includes(word) ? word : removeSuffix(foldedText, field);
  // For each UTF-16 unit of `foldedText`, the index in `characters` that it came from.
  const sourceIndexes = foldedCharacters.flatMap((folded, index) => Array<number>(folded.length).fill(index));
  const foldedStart = foldedText.indexOf(target);
  const start = sourceIndexes[foldedStart] ?? 0;
  const end = (sourceIndexes[foldedStart + target.length - 1] ?? characters.length) + 1;
  return {
    before: characters.slice(0, start).join(''),
    highlighted: characters.slice(start, end).join(''),
    after: characters.slice(end).join(''),
  };
}
