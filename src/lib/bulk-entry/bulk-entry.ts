import { parseDateInput } from '@/lib/date-input';
import { setFlags } from '@/lib/notebook/flags';
import { getLiveRows, getRecord, type Notebook } from '@/lib/notebook/notebook';
import type { RowBatch } from '@/lib/notebook/rows';
import { buildVisit } from '@/lib/notebook/visit-edits';
import { getCheckedRows, type BulkDraft } from './bulk-draft';

export type BulkEntry = { shrineId: string; seal: boolean; dates: string[] };

/** Returns one entry for each checked row. They may be saved only if `refusedShrineIds` is empty. */
export function parseDraft(draft: BulkDraft, today: string): { entries: BulkEntry[]; refusedShrineIds: string[] } {
  const refusedShrineIds: string[] = [];
  const entries = getCheckedRows(draft).map(({ shrineId, seal = draft.defaultSeal, dates }) => {
    const results = dates.map(({ text }) => parseDateInput(text, today));
    if (results.some(({ refusal }) => refusal)) refusedShrineIds.push(shrineId);
    return { shrineId, seal, dates: results.flatMap(({ date }) => date ?? []) };
  });
  return { entries, refusedShrineIds };
}

/** Only adds: it never turns `visited` or `seal` off, and skips a date that the shrine already has. */
export function buildBulkChanges(
  notebook: Notebook,
  entries: readonly BulkEntry[],
  { nowMs, createUuid }: { nowMs: number; createUuid: () => string },
): Pick<RowBatch, 'records' | 'visits'> {
  const storedKeys = new Set(getLiveRows(notebook.visits).map(({ shrineId, date }) => `${shrineId}/${date}`));
  return {
    records: entries.map(({ shrineId, seal }) =>
      setFlags(getRecord(notebook, shrineId), seal ? { seal } : { visited: true }, nowMs),
    ),
    visits: entries.flatMap(({ shrineId, dates }) =>
      [...new Set(dates)]
        .filter((date) => !storedKeys.has(`${shrineId}/${date}`))
        .map((date) => buildVisit(notebook, { id: createUuid(), shrineId, date }, nowMs)),
    ),
  };
}
