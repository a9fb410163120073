import { putRows } from '@/lib/notebook/notebook';
import { deletePhoto } from '@/lib/photo/photo-edits';
import { countAddablePhotos } from '@/lib/photo/photo-limits';
import { createSampleUuid } from '../../../dev/sample-notebooks';
import { createPhotoNotebook, repeatShrineId } from '../../fixtures/photo-notebook';

test.each([
  { shrineCount: 0, otherCount: 0, expectedCount: 4 },
  { shrineCount: 3, otherCount: 10, expectedCount: 1 },
  { shrineCount: 6, otherCount: 0, expectedCount: 0 },
  { shrineCount: 0, otherCount: 498, expectedCount: 2 },
  { shrineCount: 0, otherCount: 501, expectedCount: 0 },
])(
  '$expectedCount photos can be added with $shrineCount on the shrine and $otherCount elsewhere',
  ({ shrineCount, otherCount, expectedCount }) => {
    const notebook = createPhotoNotebook([
      ...repeatShrineId('hitachi-kashima', shrineCount),
      ...repeatShrineId('ezo-hokkaido', otherCount),
    ]);

    expect(countAddablePhotos(notebook, 'hitachi-kashima')).toBe(expectedCount);
  },
);

test('a deleted photo does not count towards the limit', () => {
  const notebook = createPhotoNotebook(repeatShrineId('hitachi-kashima', 4));
  const changes = deletePhoto(notebook, createSampleUuid(0), Date.now());

  expect(countAddablePhotos(putRows(notebook, changes), 'hitachi-kashima')).toBe(1);
});
