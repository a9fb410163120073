import type { Shrine } from '@/lib/catalog/catalog-types';
import type { Flags } from './rows';

export type ShrineFilter = 'all' | 'unvisited' | 'wanted' | 'visited' | 'sealMissing';

const FILTER_PREDICATES: Record<ShrineFilter, (flags: Flags | undefined) => boolean | undefined> = {
  all: () => true,
  unvisited: (flags) => !flags?.visited,
  wanted: (flags) => flags?.wanted,
  visited: (flags) => flags?.visited,
  sealMissing: (flags) => !flags?.seal,
};

export function filterShrines(
  shrines: readonly Shrine[],
  records: ReadonlyMap<string, Flags>,
  filter: ShrineFilter,
): Shrine[] {
  return shrines.filter((shrine) => FILTER_PREDICATES[filter](records.get(shrine.id)));
}
