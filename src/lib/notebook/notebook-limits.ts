import { getLiveRows, type Notebook } from './notebook';

/** The server's limits per account. */
export const BACKUP_LIMITS = { records: 1000, visits: 50_000, photos: 1000 } as const;

/** Half of `BACKUP_LIMITS`, so the app never queues a row that the server would refuse. */
export const NOTEBOOK_LIMITS = {
  records: BACKUP_LIMITS.records / 2,
  visits: BACKUP_LIMITS.visits / 2,
  photos: BACKUP_LIMITS.photos / 2,
} as const;

export type LimitedTable = keyof typeof NOTEBOOK_LIMITS;

// Visit tombstones count towards the limit; photo tombstones do not.
function countRows(notebook: Notebook, table: LimitedTable): number {
  return table === 'photos' ? getLiveRows(notebook.photos).length : notebook[table].size;
}

/** Returns the table that an edit would grow past its limit. Updates and deletions never exceed one. */
export function findExceededLimit(before: Notebook, after: Notebook): LimitedTable | undefined {
  return (['records', 'visits', 'photos'] as const).find(
    (table) => countRows(after, table) > Math.max(NOTEBOOK_LIMITS[table], countRows(before, table)),
  );
}
