import { findShrine, INNER_SHRINES } from '@/lib/catalog/catalog';
import type { InnerShrine } from '@/lib/catalog/catalog-types';
import { measureDistanceKm } from '@/lib/catalog/nearby-shrines';
import { findDuplicates, findIds, HIRAGANA_PATTERN } from './catalog-helpers';

// The farthest site, 白山奥宮, is 33 km from its parent.
const MAX_PARENT_DISTANCE_KM = 40;
const CLOSED_REACHABILITIES = ['noEntry', 'hallOnlyBeyondForbidden'];
const CLOSED_SITES = INNER_SHRINES.filter((site) => CLOSED_REACHABILITIES.includes(site.reachability));
const MOUNTAIN_ROUTES = INNER_SHRINES.filter((site) => site.isMountainRoute);

/** Returns the positions of the site and its worship point, each with its distance from the parent shrine. */
function listPositions(site: InnerShrine) {
  const parent = findShrine(site.shrineId);
  return [site, site.distantWorship].flatMap((position) =>
    parent && position
      ? { isApproximate: position.isApproximate, distanceKm: measureDistanceKm(parent, position) }
      : [],
  );
}

test('lists at least 45 inner shrines', () => {
  expect(INNER_SHRINES.length).toBeGreaterThanOrEqual(45);
});

test.each(CLOSED_REACHABILITIES)('lists at least four %s sites', (reachability) => {
  expect(INNER_SHRINES.filter((site) => site.reachability === reachability).length).toBeGreaterThanOrEqual(4);
});

test('inner shrine ids are unique', () => {
  expect(findDuplicates(INNER_SHRINES.map((site) => site.id))).toEqual([]);
});

test('every shrineId resolves', () => {
  expect(findIds(INNER_SHRINES, (site) => !findShrine(site.shrineId))).toEqual([]);
});

test('every reachability is a known value', () => {
  const values = ['walkable', 'unknown', ...CLOSED_REACHABILITIES];

  expect(findIds(INNER_SHRINES, (site) => !values.includes(site.reachability))).toEqual([]);
});

test('kind is okunoin for siteType 奥の院 and okumiya otherwise', () => {
  expect(findIds(INNER_SHRINES, (site) => site.kind !== (site.siteType === '奥の院' ? 'okunoin' : 'okumiya'))).toEqual(
    [],
  );
});

test('every certainty is a known value', () => {
  const values = ['established', 'likely', 'disputed', 'tradition'];

  expect(findIds(INNER_SHRINES, (site) => site.history.some((claim) => !values.includes(claim.certainty)))).toEqual([]);
});

test('a site reading is hiragana', () => {
  expect(findIds(INNER_SHRINES, ({ reading }) => reading !== undefined && !HIRAGANA_PATTERN.test(reading))).toEqual([]);
});

test('a mountain has a hiragana reading', () => {
  expect(findIds(INNER_SHRINES, ({ mountain }) => mountain && !HIRAGANA_PATTERN.test(mountain.reading))).toEqual([]);
});

test('every position is near the parent shrine', () => {
  expect(
    findIds(INNER_SHRINES, (site) => listPositions(site).some(({ distanceKm }) => distanceKm > MAX_PARENT_DISTANCE_KM)),
  ).toEqual([]);
});

test('a position equals the parent position exactly when it is approximate', () => {
  expect(
    findIds(INNER_SHRINES, (site) =>
      listPositions(site).some(({ isApproximate, distanceKm }) => isApproximate !== (distanceKm === 0)),
    ),
  ).toEqual([]);
});

test('every article has two or more claims', () => {
  expect(findIds(INNER_SHRINES, (site) => site.history.length < 2)).toEqual([]);
});

test('a closed site has a distant-worship point', () => {
  expect(findIds(CLOSED_SITES, (site) => !site.distantWorship)).toEqual([]);
});

test('a closed site has timeRequired', () => {
  expect(findIds(CLOSED_SITES, (site) => !site.timeRequired)).toEqual([]);
});

test('a mountain route has a trailhead', () => {
  expect(findIds(MOUNTAIN_ROUTES, (site) => !site.trailhead)).toEqual([]);
});

test('the cautions of a mountain route say what to confirm', () => {
  expect(findIds(MOUNTAIN_ROUTES, (site) => !site.cautions?.includes('確認'))).toEqual([]);
});

test('timeRequired has at most 20 characters', () => {
  expect(findIds(INNER_SHRINES, ({ timeRequired = '' }) => timeRequired.length > 20)).toEqual([]);
});

test('a name contains 奥宮 only when siteType is 奥宮', () => {
  expect(findIds(INNER_SHRINES, (site) => site.nameJa.includes('奥宮') && site.siteType !== '奥宮')).toEqual([]);
});
