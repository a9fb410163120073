import type { Notebook } from '@/lib/notebook/notebook';
import { isJsonObject, isSealPhoto, isShrineRecord, isVisit } from '@/lib/notebook/row-validation';
import type { RowBatch } from '@/lib/notebook/rows';
import { mergePulledRows } from './merge';
import { dequeuePhotoFiles, resetBackupLink } from './queue';

export type PulledPage = RowBatch & { cursor: string; hasMore: boolean; backupId: string };

function isArrayOf(value: unknown, isItem: (item: unknown) => boolean): boolean {
  return Array.isArray(value) && value.every(isItem);
}

/** One invalid row would make the stored notebook unreadable, so a page is checked before it is merged. */
export function isPulledPage(value: unknown): value is PulledPage {
  return (
    isJsonObject(value) &&
    typeof value.cursor === 'string' &&
    typeof value.hasMore === 'boolean' &&
    typeof value.backupId === 'string' &&
    isArrayOf(value.records, isShrineRecord) &&
    isArrayOf(value.visits, isVisit) &&
    isArrayOf(value.photos, isSealPhoto)
  );
}

/**
 * Merges the page that answered `notebook.backup.cursor`, and returns `notebook` itself when nothing changes.
 * A backup with another `backupId` may lack any row, so every row is queued again and the cursor is discarded.
 */
export function applyPulledPage(notebook: Notebook, page: PulledPage, accountId: string): Notebook {
  const { backupId } = page;
  const isSameBackup = backupId === notebook.backup.backupId;
  const cursor = isSameBackup || notebook.backup.cursor === undefined ? page.cursor : undefined;
  const deletedPhotoIds = page.photos.filter((photo) => photo.deleted).map((photo) => photo.id);

  const linkedNotebook = isSameBackup ? notebook : resetBackupLink(notebook, accountId);
  const mergedNotebook = dequeuePhotoFiles(mergePulledRows(linkedNotebook, page), deletedPhotoIds);
  if (isSameBackup && cursor === notebook.backup.cursor) return mergedNotebook;
  return { ...mergedNotebook, backup: { accountId, backupId, cursor } };
}
