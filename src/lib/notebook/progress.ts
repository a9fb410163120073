import type { Shrine } from '@/lib/catalog/catalog-types';
import type { Flag, ShrineRecord } from './rows';

/** How many of `total` shrines have each flag on. */
export type Progress = Record<Flag | 'total', number>;

/** Counts only `shrines`, so a record whose id this catalogue lacks is never counted. */
export function countProgress(records: ReadonlyMap<string, ShrineRecord>, shrines: readonly Shrine[]): Progress {
  const countFlag = (flag: Flag): number => shrines.filter((shrine) => records.get(shrine.id)?.[flag]).length;
  return { total: shrines.length, visited: countFlag('visited'), seal: countFlag('seal'), wanted: countFlag('wanted') };
}

export function isComplete(progress: Progress): boolean {
  return progress.visited === progress.total;
}

/** Spells the progress out, for an accessibility label. */
export function describeProgress({ total, visited }: Progress): string {
  return `${total}社中${visited}社を参拝`;
}
