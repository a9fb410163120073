import { findInnerShrine, findShrine } from '@/lib/catalog/catalog';
import type { InnerShrine } from '@/lib/catalog/catalog-types';
import { getMapTarget } from '@/lib/catalog/inner-shrine-location';

const PARENT = findShrine('noto-keta')!;
const WORSHIP_POINT = { name: '遥拝所', note: '', lat: 36.1, lng: 136.1, isApproximate: false };

function getTarget(overrides: Partial<InnerShrine>) {
  return getMapTarget({ ...findInnerShrine('noto-keta-okumiya')!, reachability: 'walkable', ...overrides }, PARENT);
}

test.each(['noEntry', 'hallOnlyBeyondForbidden'] as const)('a %s site leads to its worship point', (reachability) => {
  expect(getTarget({ reachability, distantWorship: WORSHIP_POINT }).position).toBe(WORSHIP_POINT);
});

test('an open site leads to the site even when it has a worship point', () => {
  expect(getTarget({ lat: 37, distantWorship: WORSHIP_POINT }).position.lat).toBe(37);
});

test('an approximate position is presented as the parent shrine', () => {
  expect(getTarget({ isApproximate: true })).toMatchObject({
    name: '氣多大社',
    caveat: '正確な位置は未確認のため、地図は氣多大社の位置を示します。',
  });
});

test('a position on a mountain route warns against driving to it', () => {
  expect(getTarget({ isApproximate: false, isMountainRoute: true }).caveat).toContain('カーナビの目的地にはせず');
});
