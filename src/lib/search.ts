import { SHRINES } from './catalog';
import type { Shrine } from './catalog-types';
import { foldWidth } from './text-width';

export type SearchResult = { shrine: Shrine };

/** Returns the shrines that match every word of `query`. A blank query matches none. */
export function searchShrines(query: string): SearchResult[] {
  const words = foldWidth(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];
  return SHRINES.filter((shrine) => {
    const names = [...shrine.aliases, ...shrine.deities].flatMap(({ name, reading }) => [name, reading]);
    const texts = [shrine.nameJa, shrine.reading, shrine.oldProvince, shrine.prefecture, shrine.municipality, ...names];
    return words.every((word) => texts.some((text) => text.includes(word)));
  }).map((shrine) => ({ shrine }));
}
