import memoize from 'lodash-es/memoize';
import { SHRINES } from '@/lib/catalog/catalog';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { putRows, type Notebook } from '@/lib/notebook/notebook';
import { addPhotos } from '@/lib/photo/photo-edits';
import type { JpegBytes } from '@/services/photo-files';
import { getPreviewParameter } from './preview-parameters';
import { createSampleUuid } from './sample-notebooks';
import { drawSealPicture } from './sample-seal-picture';

const FIRST_SHRINE_ID = 'hitachi-kashima';
const FIRST_PHOTO_TIME_MS = Date.parse('2026-01-02T00:00:00.000Z');
// Later photos share one picture per shrine, which keeps a large sample fast to create.
const DISTINCT_PICTURE_COUNT = 24;

function listSealedShrines(notebook: Notebook): Shrine[] {
  return [
    ...SHRINES.filter(({ id }) => id === FIRST_SHRINE_ID),
    ...SHRINES.filter(({ id }) => id !== FIRST_SHRINE_ID && notebook.records.get(id)?.seal),
  ];
}

/**
 * Distributes `photoCount` photos round-robin over 鹿島神宮 and the sealed shrines. Photo ids are `createSampleUuid(index)`.
 * With `?missingPhotos=N`, the last N photos have no file, as before a download.
 */
export function addSamplePhotos(
  initialNotebook: Notebook,
  photoCount: number,
): { notebook: Notebook; files: Map<string, JpegBytes> } {
  const shrines = listSealedShrines(initialNotebook);
  const fileCount = photoCount - Number(getPreviewParameter('missingPhotos') ?? 0);
  const getSharedPicture = memoize((shrine: Shrine) => drawSealPicture(shrine, shrines.indexOf(shrine)));
  const files = new Map<string, JpegBytes>();
  let notebook = initialNotebook;

  shrines.forEach((shrine, shrineIndex) => {
    const photoIds: string[] = [];
    for (let index = shrineIndex; index < photoCount; index += shrines.length) {
      const photoId = createSampleUuid(index);
      photoIds.push(photoId);
      if (index >= fileCount) continue;
      files.set(photoId, index < DISTINCT_PICTURE_COUNT ? drawSealPicture(shrine, index) : getSharedPicture(shrine));
    }
    if (photoIds.length === 0) return;
    notebook = putRows(notebook, addPhotos(notebook, { shrineId: shrine.id, photoIds }, FIRST_PHOTO_TIME_MS));
  });
  return { notebook, files };
}
