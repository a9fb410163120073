import type { Shrine } from './catalog-types';

/** Returns the old province without its suffix: 常陸 for 常陸国. */
export function formatProvinceStem(shrine: Shrine): string {
  return shrine.oldProvince.replace(/国$/, '');
}

export function formatAddress(shrine: Shrine): string {
  return shrine.prefecture + shrine.municipality;
}

export function formatProvinceAndPrefecture(shrine: Shrine): string {
  return `${shrine.oldProvince}・${shrine.prefecture}`;
}

export function formatProvinceAndAddress(shrine: Shrine): string {
  return `${shrine.oldProvince}・${formatAddress(shrine)}`;
}

export function formatDesignation(shrine: Shrine): string {
  return `${shrine.oldProvince} ${shrine.designation === 'new' ? '新一の宮' : '一の宮'}`;
}

/** Splits a name where a line may break: before a precinct, between two joint shrines, and before a parenthesis. */
export function splitNameIntoLines(name: string): string[] {
  return name.replace('・', '・ ').replace('（', ' （').split(' ');
}

const CAPTION_LINE_LENGTH = 6;

/**
 * Shortens the name to lines of `CAPTION_LINE_LENGTH` by removing a trailing 神社.
 * If a line is still too long, a short alias replaces the name.
 */
export function formatCaptionName(shrine: Shrine): string {
  const lines = shrine.nameJa
    .split(/[ ・]/)
    .map((line) => (line.length > CAPTION_LINE_LENGTH ? line.replace(/神社$/, '') : line));
  const fitsCaptionLine = (line: string): boolean => line.length <= CAPTION_LINE_LENGTH;
  if (lines.every(fitsCaptionLine)) return lines.join('\n');
  return shrine.aliases.map((alias) => alias.name).find(fitsCaptionLine) ?? shrine.nameJa;
}

const READING_LINE_LENGTH = 17;

/** Breaks a reading that exceeds one line where the name breaks: after its first 神社 or 神宮. */
export function formatReading({ reading }: Shrine): string {
  return reading.length > READING_LINE_LENGTH ? reading.replace(/(じんじゃ|じんぐう)(?=.)/, '$1\n') : reading;
}
