import { getRegionShrines, REGIONS } from './catalog';
import type { Region, Shrine } from './catalog-types';
import { searchShrines } from './search';

export type BulkListItem =
  | { kind: 'region'; region: Region; shrines: Shrine[] }
  | { kind: 'shrine'; shrine: Shrine; isFirst: boolean; isLast: boolean };

function createShrineItems(shrines: Shrine[]): BulkListItem[] {
  return shrines.map((shrine, index) => ({
    kind: 'shrine',
    shrine,
    isFirst: index === 0,
    isLast: index === shrines.length - 1,
  }));
}

/** Groups the shrines under region headings. Without `shrineIds` it lists the whole catalogue. */
export function listShrinesByRegion(shrineIds?: readonly string[]): BulkListItem[] {
  return REGIONS.flatMap((region) => {
    const shrines = getRegionShrines(region.id).filter((shrine) => shrineIds?.includes(shrine.id) ?? true);
    return shrines.length === 0 ? [] : [{ kind: 'region', region, shrines }, ...createShrineItems(shrines)];
  });
}

/** Keeps the order of the search, so the best match is the row under the filter. */
export function listMatchingShrines(query: string): BulkListItem[] {
  return createShrineItems(searchShrines(query).map((result) => result.shrine));
}
