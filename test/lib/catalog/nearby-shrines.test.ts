import { findShrine } from '@/lib/catalog/catalog';
import { findNearbyShrines, formatDistance, measureDistanceKm } from '@/lib/catalog/nearby-shrines';

function findNearbyIds(shrineId: string) {
  return findNearbyShrines(findShrine(shrineId)!).map(({ shrine }) => shrine.id);
}

test('東京 and 新大阪 stations are 402 km apart', () => {
  expect(measureDistanceKm({ lat: 35.68124, lng: 139.76713 }, { lat: 34.73348, lng: 135.50011 })).toBeCloseTo(402, 0);
});

test('the three nearest other shrines are listed, nearest first', () => {
  expect(findNearbyIds('yamashiro-kamigamo')).toEqual(['yamashiro-shimogamo', 'tanba-izumo', 'omi-takebe']);
});

test('the only shrine of a region has neighbours in another region', () => {
  expect(findNearbyIds('ezo-hokkaido')[0]).toBe('tsugaru-iwakiyama');
});

test.each([
  [1.36, '1.4km'],
  [9.97, '10km'],
  [281.6, '282km'],
])('%d km is written as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
