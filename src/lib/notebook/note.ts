export const NOTE_LENGTH_LIMIT = 500;

// With the `u` flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Counts code points, as the server does; `String.length` counts 𠮷 twice. */
export function countNoteLength(note: string): number {
  return [...note].length;
}

/** Removes NUL and lone surrogates, which PostgreSQL cannot store. */
export function removeUnstorableCharacters(note: string): string {
  return note.replace(UNSTORABLE_CHARACTERS, '');
}
