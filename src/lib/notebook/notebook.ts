import { createBlankRecord } from './flags';
import type { RowBatch, SealPhoto, ShrineRecord, Visit } from './rows';

/** The keys of what the server has not acknowledged yet. */
export type PendingQueue = {
  records: ReadonlySet<string>;
  visits: ReadonlySet<string>;
  photos: ReadonlySet<string>;
  photoFiles: ReadonlySet<string>;
};

/** Which backup the rows belong to, and how far it has been pulled. Empty before the first sign-in. */
export type BackupLink = { accountId?: string; backupId?: string; cursor?: string };

/** All user data on this device. It is immutable, and is stored as one value so that each action is one write. */
export type Notebook = {
  records: ReadonlyMap<string, ShrineRecord>;
  visits: ReadonlyMap<string, Visit>;
  photos: ReadonlyMap<string, SealPhoto>;
  queue: PendingQueue;
  backup: BackupLink;
};

export const EMPTY_NOTEBOOK: Notebook = {
  records: new Map(),
  visits: new Map(),
  photos: new Map(),
  queue: { records: new Set(), visits: new Set(), photos: new Set(), photoFiles: new Set() },
  backup: {},
};

/** Reports whether `notebook` has synced with a backup that was not deleted on this device since. */
export function hasBackup(notebook: Notebook): boolean {
  return notebook.backup.backupId !== undefined;
}

export function getRecord(notebook: Notebook, shrineId: string): ShrineRecord {
  return notebook.records.get(shrineId) ?? createBlankRecord(shrineId);
}

// An untouched table keeps its identity, so the components that select it do not render again.
function putEntries<Row>(table: ReadonlyMap<string, Row>, entries: [string, Row][]): ReadonlyMap<string, Row> {
  if (entries.length === 0) return table;
  const nextTable = new Map(table);
  for (const [key, row] of entries) nextTable.set(key, row);
  return nextTable;
}

/** Inserts or replaces rows without queueing them. */
export function putRows(notebook: Notebook, { records = [], visits = [], photos = [] }: Partial<RowBatch>): Notebook {
  return {
    ...notebook,
    records: putEntries(
      notebook.records,
      records.map((record) => [record.shrineId, record]),
    ),
    visits: putEntries(
      notebook.visits,
      visits.map((visit) => [visit.id, visit]),
    ),
    photos: putEntries(
      notebook.photos,
      photos.map((photo) => [photo.id, photo]),
    ),
  };
}

/** Inserts or replaces rows that were edited on this device, and queues them for the next push. */
export function applyLocalChanges(notebook: Notebook, changes: Partial<RowBatch>): Notebook {
  const { records = [], visits = [], photos = [] } = changes;
  const photoFiles = new Set(notebook.queue.photoFiles);
  for (const photo of photos) {
    if (photo.deleted) photoFiles.delete(photo.id);
    else photoFiles.add(photo.id);
  }
  return {
    ...putRows(notebook, changes),
    queue: {
      records: new Set([...notebook.queue.records, ...records.map((record) => record.shrineId)]),
      visits: new Set([...notebook.queue.visits, ...visits.map((visit) => visit.id)]),
      photos: new Set([...notebook.queue.photos, ...photos.map((photo) => photo.id)]),
      photoFiles,
    },
  };
}

export function getLiveRows<Row extends { deleted: boolean }>(table: ReadonlyMap<string, Row>): Row[] {
  return [...table.values()].filter((row) => !row.deleted);
}
