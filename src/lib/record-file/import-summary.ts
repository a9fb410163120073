import { findShrine, SHRINES } from '@/lib/catalog/catalog';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { getRecord, type Notebook } from '@/lib/notebook/notebook';
import { FLAGS, type Flag } from '@/lib/notebook/rows';
import type { ExportedRows } from './export-file';

/** How many flags of each kind are turned on, and how many visits are added or replaced by a newer version. */
export type AdditionCounts = Record<Flag | 'addedVisits' | 'updatedVisits', number>;

export type ShrineAdditions = { shrine: Shrine; counts: AdditionCounts };

export type ImportSummary = {
  /** The sum over `shrines`. */
  totals: AdditionCounts;
  /** The shrines that gain something, in catalogue order. */
  shrines: ShrineAdditions[];
  /** Rows whose `shrineId` this catalogue lacks. They are kept, but are not part of `totals`. */
  unknownRowCount: number;
};

const ZERO_COUNTS: AdditionCounts = { visited: 0, seal: 0, wanted: 0, addedVisits: 0, updatedVisits: 0 };

/** Describes what saving `changes` would add to `notebook`. */
export function summarizeImport(notebook: Notebook, changes: ExportedRows): ImportSummary {
  const totals = { ...ZERO_COUNTS };
  const countsByShrineId = new Map<string, AdditionCounts>();

  function countAddition(shrineId: string, kind: keyof AdditionCounts): void {
    if (!findShrine(shrineId)) return;
    const counts = countsByShrineId.get(shrineId) ?? { ...ZERO_COUNTS };
    counts[kind] += 1;
    totals[kind] += 1;
    countsByShrineId.set(shrineId, counts);
  }

  for (const record of changes.records) {
    const local = getRecord(notebook, record.shrineId);
    for (const flag of FLAGS) {
      if (record[flag] && !local[flag]) countAddition(record.shrineId, flag);
    }
  }
  for (const { id, shrineId } of changes.visits) {
    countAddition(shrineId, notebook.visits.get(id)?.deleted === false ? 'updatedVisits' : 'addedVisits');
  }

  return {
    totals,
    shrines: SHRINES.flatMap((shrine) => {
      const counts = countsByShrineId.get(shrine.id);
      return counts ? [{ shrine, counts }] : [];
    }),
    unknownRowCount: [...changes.records, ...changes.visits].filter((row) => !findShrine(row.shrineId)).length,
  };
}

export function isEmptySummary({ shrines, unknownRowCount }: ImportSummary): boolean {
  return shrines.length === 0 && unknownRowCount === 0;
}
