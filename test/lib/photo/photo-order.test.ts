import { putRows } from '@/lib/notebook/notebook';
import { deletePhoto } from '@/lib/photo/photo-edits';
import { listBookPhotos, resolvePhotoIndex } from '@/lib/photo/photo-order';
import { createSampleUuid } from '../../../dev/sample-notebooks';
import { createPhotoNotebook, repeatShrineId } from '../../fixtures/photo-notebook';

describe('listBookPhotos', () => {
  test('orders by the catalogue, then oldest first', () => {
    const { photos } = createPhotoNotebook(['ryukyu-naminoue', 'hitachi-kashima', 'ezo-hokkaido', 'hitachi-kashima']);

    expect(listBookPhotos(photos).map(({ id }) => id)).toEqual([2, 1, 3, 0].map(createSampleUuid));
  });

  test('omits a deleted photo', () => {
    const notebook = createPhotoNotebook(['hitachi-kashima']);
    const { photos } = putRows(notebook, deletePhoto(notebook, createSampleUuid(0), Date.now()));

    expect(listBookPhotos(photos)).toEqual([]);
  });

  test('omits a photo of a shrine that the catalogue lacks', () => {
    expect(listBookPhotos(createPhotoNotebook(['unknown-shrine']).photos)).toEqual([]);
  });
});

describe('resolvePhotoIndex', () => {
  const photos = listBookPhotos(createPhotoNotebook(repeatShrineId('hitachi-kashima', 3)).photos);

  test.each([
    ['follows the selected photo when one is inserted before it', { photoId: createSampleUuid(2), index: 1 }, 2],
    ['selects the next photo after a deletion', { photoId: 'deleted', index: 1 }, 1],
    ['selects the previous photo after the last one is deleted', { photoId: 'deleted', index: 3 }, 2],
    ['selects nothing for an id that never matched', { photoId: 'unknown', index: -1 }, -1],
  ])('%s', (_name, selection, expectedIndex) => {
    expect(resolvePhotoIndex(photos, selection)).toBe(expectedIndex);
  });

  test('selects nothing after the only photo is deleted', () => {
    expect(resolvePhotoIndex([], { photoId: 'deleted', index: 0 })).toBe(-1);
  });
});
