import { getRecord, type Notebook } from '@/lib/notebook/notebook';
import { FLAGS, getNextTimestamp, type RowBatch, type ShrineRecord, type Visit } from '@/lib/notebook/rows';
import type { ExportedRecord, ExportedRows } from './export-file';

export type ImportChanges = Pick<RowBatch, 'records' | 'visits'>;

/** Returns `local` with the flags that are on in `imported` turned on, or undefined when all of them are on. */
function addImportedFlags(local: ShrineRecord, imported: ExportedRecord): ShrineRecord | undefined {
  const importedFlags = { ...imported, visited: imported.visited || imported.seal };
  const addedFlags = FLAGS.filter((flag) => importedFlags[flag] && !local[flag]);
  if (addedFlags.length === 0) return undefined;

  const importedMs = Date.parse(imported.updatedAt);
  const flagUpdatedAt = { ...local.flagUpdatedAt };
  const merged = { ...local, flagUpdatedAt, updatedAt: getNextTimestamp(local.updatedAt, importedMs) };
  for (const flag of addedFlags) {
    merged[flag] = true;
    flagUpdatedAt[flag] = getNextTimestamp(local.flagUpdatedAt[flag] ?? undefined, importedMs);
  }
  // If `visited` were older than `seal`, a sync could turn it off alone and leave a seal without a visit.
  if (merged.seal && (flagUpdatedAt.visited ?? '') < (flagUpdatedAt.seal ?? '')) {
    flagUpdatedAt.visited = flagUpdatedAt.seal;
  }
  return merged;
}

/** Returns the visit to store, or undefined when `local` stays. */
function selectImportedVisit(local: Visit | undefined, imported: Visit): Visit | undefined {
  if (imported.deleted) return undefined;
  if (local?.deleted) {
    return { ...imported, updatedAt: getNextTimestamp(local.updatedAt, Date.parse(imported.updatedAt)) };
  }
  return !local || imported.updatedAt > local.updatedAt ? imported : undefined;
}

/**
 * Returns the rows that importing `rows` adds to `notebook` or replaces in it. Nothing is turned off or deleted.
 * Values keep the file's `updatedAt` where they can, so an old file cannot overwrite a newer backup.
 */
export function buildImportChanges(notebook: Notebook, rows: ExportedRows): ImportChanges {
  const records = new Map<string, ShrineRecord>();
  for (const imported of rows.records) {
    const merged = addImportedFlags(records.get(imported.shrineId) ?? getRecord(notebook, imported.shrineId), imported);
    if (merged) records.set(merged.shrineId, merged);
  }
  const visits = new Map<string, Visit>();
  for (const imported of rows.visits) {
    const selected = selectImportedVisit(visits.get(imported.id) ?? notebook.visits.get(imported.id), imported);
    if (selected) visits.set(selected.id, selected);
  }
  return { records: [...records.values()], visits: [...visits.values()] };
}
