import chunk from 'lodash-es/chunk';
import { getLiveRows, type Notebook, type PendingQueue } from '@/lib/notebook/notebook';
import type { RowBatch } from '@/lib/notebook/rows';

/** The server's limit. 500 visits with the longest notes also stay under its limit of 2 MB. */
export const PUSH_ROW_LIMIT = 500;

export const EMPTY_BATCH: RowBatch = { records: [], visits: [], photos: [] };

export function hasQueuedRows({ records, visits, photos }: PendingQueue): boolean {
  return records.size + visits.size + photos.size > 0;
}

/** A photo counts once, until the server has both its row and its file. */
export function countPendingChanges({ records, visits, photos, photoFiles }: PendingQueue): number {
  return records.size + visits.size + new Set([...photos, ...photoFiles]).size;
}

function chunkRows<Row>(table: ReadonlyMap<string, Row>, keys: ReadonlySet<string>): Row[][] {
  const rows = [...keys].flatMap((key) => table.get(key) ?? []);
  return chunk(rows, PUSH_ROW_LIMIT);
}

/** A push is all or nothing, so each batch holds one table: a table at its limit then delays no other. */
export function createPushBatches(notebook: Notebook): RowBatch[] {
  const { queue } = notebook;
  return [
    ...chunkRows(notebook.records, queue.records).map((records) => ({ ...EMPTY_BATCH, records })),
    ...chunkRows(notebook.visits, queue.visits).map((visits) => ({ ...EMPTY_BATCH, visits })),
    ...chunkRows(notebook.photos, queue.photos).map((photos) => ({ ...EMPTY_BATCH, photos })),
  ];
}

/** Dequeues the pushed rows that are unchanged since. Rows are immutable, so an edited row is another object. */
export function acknowledgeBatches(notebook: Notebook, batches: readonly RowBatch[]): Notebook {
  if (batches.length === 0) return notebook;
  const pushedRows = new Set(batches.flatMap(({ records, visits, photos }) => [...records, ...visits, ...photos]));
  const getRemainingKeys = (table: keyof RowBatch): Set<string> =>
    new Set(
      [...notebook.queue[table]].filter((key) => {
        const row = notebook[table].get(key);
        return row !== undefined && !pushedRows.has(row);
      }),
    );
  return {
    ...notebook,
    queue: {
      ...notebook.queue,
      records: getRemainingKeys('records'),
      visits: getRemainingKeys('visits'),
      photos: getRemainingKeys('photos'),
    },
  };
}

/** Returns `notebook` itself when none of `photoIds` is queued. */
export function dequeuePhotoFiles(notebook: Notebook, photoIds: readonly string[]): Notebook {
  if (!photoIds.some((photoId) => notebook.queue.photoFiles.has(photoId))) return notebook;
  const photoFiles = new Set(notebook.queue.photoFiles);
  for (const photoId of photoIds) photoFiles.delete(photoId);
  return { ...notebook, queue: { ...notebook.queue, photoFiles } };
}

/** Links `notebook` to `accountId` with no cursor, and queues every row and photo file. */
export function resetBackupLink(notebook: Notebook, accountId: string): Notebook {
  return {
    ...notebook,
    queue: {
      records: new Set(notebook.records.keys()),
      visits: new Set(notebook.visits.keys()),
      photos: new Set(notebook.photos.keys()),
      photoFiles: new Set(getLiveRows(notebook.photos).map((photo) => photo.id)),
    },
    backup: { accountId },
  };
}
