import { foldWidth } from '@/lib/text-width';
import { CHARACTER_PAIRS, HALF_WIDTH_KANA_READINGS } from './search-tables';

const FOLDED_CHARACTERS = new Map(CHARACTER_PAIRS.map((pair) => [pair.charAt(0), pair.charAt(1)]));

const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);
const FIRST_HALF_WIDTH_KANA = 'ｦ'.charCodeAt(0);
const HIRAGANA = /[ぁ-ゖ]/;
const VOICED_KANA = /[がぎぐげござじずぜぞだでどばびぶべぼ]/g;
const PARTICLES = new Set('のがけ');
// Each mark has a combining, a spacing and a half-width form.
const VOICED_MARKS = new Set('\u3099\u309B\uFF9E');
const SEMI_VOICED_MARKS = new Set('\u309A\u309C\uFF9F');
// Spaces, punctuation, zero-width characters, voicing marks and variation selectors.
const IGNORED_CHARACTER = /[\u3099-\u309C\uFE00-\uFE0F\u{E0100}-\u{E01EF}\uFF9E\uFF9F\s・･、。,.()「」『』"\u200B]/u;

function shiftCharacter(character: string, offset: number): string {
  return String.fromCharCode(character.charCodeAt(0) + offset);
}

function convertToHiragana(character: string): string {
  if (character >= 'ァ' && character <= 'ヶ') return shiftCharacter(character, -KATAKANA_OFFSET);
  return HALF_WIDTH_KANA_READINGS.charAt(character.charCodeAt(0) - FIRST_HALF_WIDTH_KANA) || character;
}

// In Unicode, the voiced and the semi-voiced form of a kana directly follow it.
function applyVoicingMark(kana: string, nextCharacter: string): string {
  if (VOICED_MARKS.has(nextCharacter) && /[かきくけこさしすせそたちつてとはひふへほ]/.test(kana)) {
    return shiftCharacter(kana, 1);
  }
  return SEMI_VOICED_MARKS.has(nextCharacter) && /[はひふへほ]/.test(kana) ? shiftCharacter(kana, 2) : kana;
}

function foldCharacter(character: string, index: number, characters: readonly string[]): string {
  const expanded = character === '々' ? (characters[index - 1] ?? '') : character;
  if (expanded === '' || IGNORED_CHARACTER.test(expanded)) return '';
  const composed = applyVoicingMark(convertToHiragana(expanded), characters[index + 1] ?? '');
  return FOLDED_CHARACTERS.get(composed) ?? composed;
}

/** Beside kanji a particle is optional: 鶴ヶ岡 is 鶴岡, and 一之宮 is 一宮. Beside kana it is part of a reading. */
function isOptionalParticle(characters: readonly string[], index: number): boolean {
  if (!PARTICLES.has(characters[index] ?? '')) return false;
  const previous = characters.slice(0, index).findLast(Boolean) ?? '';
  const next = characters.slice(index + 1).find(Boolean) ?? '';
  return previous + next !== '' && !HIRAGANA.test(previous + next);
}

/** Returns the folded form of each code point of `text`. It is empty for a code point that search ignores. */
export function foldCharacters(text: string): string[] {
  const characters = [...foldWidth(text)].map(foldCharacter);
  return characters.map((character, index) => (isOptionalParticle(characters, index) ? '' : character));
}

/** Returns the form in which queries and catalogue text are compared. */
export function foldText(text: string): string {
  return foldCharacters(text).join('');
}

/** Converts たまざき to たまさき. */
export function removeVoicing(foldedText: string): string {
  return foldedText.replace(VOICED_KANA, (kana) => shiftCharacter(kana, -1));
}
