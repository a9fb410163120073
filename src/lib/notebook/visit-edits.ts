import { getPrecision } from '@/lib/dates/visit-date';
import { setFlags } from './flags';
import { removeUnstorableCharacters } from './note';
import { getRecord, type Notebook } from './notebook';
import { getNextTimestamp, type RowBatch, type Visit } from './rows';

export type VisitInput = Pick<Visit, 'id' | 'shrineId' | 'date' | 'note'>;

/** Returns the row for a new, edited or restored visit. */
export function buildVisit(notebook: Notebook, { id, shrineId, date, note = '' }: VisitInput, nowMs: number): Visit {
  const previous = notebook.visits.get(id);
  const updatedAt = getNextTimestamp(previous?.updatedAt, nowMs);
  const storableNote = removeUnstorableCharacters(note).trim();
  return {
    id,
    shrineId,
    ...(date !== undefined && { date }),
    precision: getPrecision(date),
    ...(storableNote !== '' && { note: storableNote }),
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
    deleted: false,
  };
}

/** Saving a visit also sets `visited`. */
export function saveVisit(notebook: Notebook, input: VisitInput, nowMs: number): Partial<RowBatch> {
  return {
    records: [setFlags(getRecord(notebook, input.shrineId), { visited: true }, nowMs)],
    visits: [buildVisit(notebook, input, nowMs)],
  };
}

/** Replaces the visit with a tombstone, which has no date or note. `visited` is left as it is. */
export function deleteVisit(notebook: Notebook, visitId: string, nowMs: number): Partial<RowBatch> {
  const visit = notebook.visits.get(visitId);
  if (!visit) return {};
  return { visits: [{ ...buildVisit(notebook, { id: visitId, shrineId: visit.shrineId }, nowMs), deleted: true }] };
}
