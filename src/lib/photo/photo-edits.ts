import { setFlags } from '@/lib/notebook/flags';
import { getRecord, type Notebook } from '@/lib/notebook/notebook';
import { getNextTimestamp, type RowBatch } from '@/lib/notebook/rows';

export type PhotoInput = { shrineId: string; photoIds: readonly string[] };

/** Adding a photo also sets `seal`. `createdAt` rises by 1 ms per photo, which keeps the order of `photoIds`. */
export function addPhotos(notebook: Notebook, { shrineId, photoIds }: PhotoInput, nowMs: number): Partial<RowBatch> {
  return {
    records: [setFlags(getRecord(notebook, shrineId), { seal: true }, nowMs)],
    photos: photoIds.map((id, index) => {
      const createdAt = new Date(nowMs + index).toISOString();
      return { id, shrineId, createdAt, updatedAt: createdAt, deleted: false };
    }),
  };
}

export function deletePhoto(notebook: Notebook, photoId: string, nowMs: number): Partial<RowBatch> {
  const photo = notebook.photos.get(photoId);
  if (!photo) return {};
  return { photos: [{ ...photo, updatedAt: getNextTimestamp(photo.updatedAt, nowMs), deleted: true }] };
}
