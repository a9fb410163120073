import { SHRINES } from '@/lib/catalog/catalog';
import type { Shrine } from '@/lib/catalog/catalog-types';
import type { Notebook } from '@/lib/notebook/notebook';
import type { SealPhoto } from '@/lib/notebook/rows';

export type BookPhoto = { id: string; shrine: Shrine };

/** Returns the live photos of one shrine, oldest first. */
export function getShrinePhotos(photos: Notebook['photos'], shrineId: string): SealPhoto[] {
  return [...photos.values()]
    .filter((photo) => photo.shrineId === shrineId && !photo.deleted)
    .sort((first, second) => (first.createdAt + first.id < second.createdAt + second.id ? -1 : 1));
}

/** Orders the live photos by shrine as in the catalogue, then oldest first. Unknown shrines are left out. */
export function listBookPhotos(photos: Notebook['photos']): BookPhoto[] {
  return SHRINES.flatMap((shrine) => getShrinePhotos(photos, shrine.id).map(({ id }) => ({ id, shrine })));
}

/** A selected photo, and the index that it had when it was selected. */
export type PhotoSelection = { photoId: string | undefined; index: number };

/**
 * Returns the current index of the selected photo. After its deletion, that is the index of the next photo,
 * or of the last one. Returns -1 when `photos` is empty or the selection never matched.
 */
export function resolvePhotoIndex(photos: readonly BookPhoto[], selection: PhotoSelection): number {
  const index = photos.findIndex(({ id }) => id === selection.photoId);
  return index >= 0 ? index : Math.min(selection.index, photos.length - 1);
}
