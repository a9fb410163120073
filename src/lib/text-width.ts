const FULL_WIDTH_ASCII = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 'Ａ'.charCodeAt(0) - 'A'.charCodeAt(0);
const IDEOGRAPHIC_SPACE = '\u3000';

/**
 * Converts full-width letters, digits, symbols and spaces to ASCII.
 * It avoids `String.normalize`, which has crashed Hermes on Android (facebook/react-native#37671).
 */
export function foldWidth(text: string): string {
  return text
    .replace(FULL_WIDTH_ASCII, (character) => String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replaceAll(IDEOGRAPHIC_SPACE, ' ');
}
