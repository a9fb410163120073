import innerShrineData from '@assets/data/inner-shrines.json';
import regionData from '@assets/data/regions.json';
import shrineData from '@assets/data/shrines.json';
import sourceData from '@assets/data/sources.json';
import versionData from '@assets/data/version.json';
import type { InnerShrine, Region, Shrine, Source } from './catalog-types';

// JSON imports widen string unions to `string`; test/data checks the values.
export const DATA_VERSION: string = versionData.dataVersion;
export const REGIONS: readonly Region[] = regionData;
/** Ordered by region, then by the traditional order of the old provinces (五畿七道). */
export const SHRINES = shrineData as readonly Shrine[];
export const INNER_SHRINES = innerShrineData as readonly InnerShrine[];
export const SOURCES = sourceData as readonly Source[];

const shrinesById = new Map(SHRINES.map((shrine) => [shrine.id, shrine]));

export function findShrine(shrineId: string): Shrine | undefined {
  return shrinesById.get(shrineId);
}

export function findRegion(regionId: string): Region | undefined {
  return REGIONS.find((region) => region.id === regionId);
}

export function findInnerShrine(innerShrineId: string): InnerShrine | undefined {
  return INNER_SHRINES.find((innerShrine) => innerShrine.id === innerShrineId);
}

export function getRegionShrines(regionId: string): Shrine[] {
  return SHRINES.filter((shrine) => shrine.regionId === regionId);
}

export function getInnerShrines(shrineId: string): InnerShrine[] {
  return INNER_SHRINES.filter((innerShrine) => innerShrine.shrineId === shrineId);
}

/** Returns each source once, official ones first and otherwise in the order of `sourceIds`. */
export function getSources(sourceIds: readonly string[]): Source[] {
  return [...new Set(sourceIds)]
    .flatMap((sourceId) => SOURCES.find((source) => source.id === sourceId) ?? [])
    .sort((first, second) => Number(first.kind === 'other') - Number(second.kind === 'other'));
}

/** Groups shrines or inner shrines in region order, and leaves out the regions that have none. */
export function groupByRegion<Row extends Shrine | InnerShrine>(
  rows: readonly Row[],
): { region: Region; rows: Row[] }[] {
  const getRegionId = (row: Shrine | InnerShrine): string | undefined =>
    ('shrineId' in row ? findShrine(row.shrineId) : row)?.regionId;
  return REGIONS.map((region) => ({ region, rows: rows.filter((row) => getRegionId(row) === region.id) })).filter(
    (group) => group.rows.length > 0,
  );
}
