import type { LatLng } from '@/lib/catalog/catalog-types';

export const HIRAGANA_PATTERN = /^[ぁ-ゖー]+$/;

/** Returns the ids of the entries that match, so that a failed assertion names them. */
export function findIds<Entry extends { id: string }>(entries: readonly Entry[], isMatch: (entry: Entry) => unknown) {
  return entries.filter(isMatch).map((entry) => entry.id);
}

export function findDuplicates(values: readonly string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Tests against the bounding box of Japan, from 与那国島 to 北海道. */
export function isInJapan({ lat, lng }: LatLng) {
  return lat > 24 && lat < 46 && lng > 122 && lng < 146;
}
