import { REGIONS } from '@/lib/catalog/catalog';
import type { Region } from '@/lib/catalog/catalog-types';
import { findDuplicates } from './catalog-helpers';

function listTileCells({ tileRow, tileCol, tileRowSpan, tileColSpan }: Region) {
  return Array.from(
    { length: tileRowSpan * tileColSpan },
    (_, index) => `${tileRow + Math.floor(index / tileColSpan)}:${tileCol + (index % tileColSpan)}`,
  );
}

test('lists nine regions sorted by order', () => {
  expect(REGIONS.map((region) => region.order)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test('region ids are unique', () => {
  expect(findDuplicates(REGIONS.map((region) => region.id))).toEqual([]);
});

test('region tiles do not overlap', () => {
  expect(findDuplicates(REGIONS.flatMap(listTileCells))).toEqual([]);
});
