import { getLiveRows, type Notebook } from '@/lib/notebook/notebook';
import { NOTEBOOK_LIMITS } from '@/lib/notebook/notebook-limits';

export const MAX_PHOTO_SIDE_PX = 2048;
/** The server's upload limit. */
export const MAX_PHOTO_MB = 5;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MB * 1024 * 1024;
/** Limits additions only: a shrine can have more after two devices have synced. */
export const MAX_PHOTOS_PER_SHRINE = 4;

/** Returns how many more photos fit both the shrine's limit and the notebook's. */
export function countAddablePhotos(notebook: Notebook, shrineId: string): number {
  const photos = getLiveRows(notebook.photos);
  const shrinePhotoCount = photos.filter((photo) => photo.shrineId === shrineId).length;
  return Math.max(0, Math.min(MAX_PHOTOS_PER_SHRINE - shrinePhotoCount, NOTEBOOK_LIMITS.photos - photos.length));
}
