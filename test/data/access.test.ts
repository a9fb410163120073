import { getSources, SHRINES } from '@/lib/catalog/catalog';
import type { Access } from '@/lib/catalog/catalog-types';
import { findIds } from './catalog-helpers';

function hasText({ transport, parking, approach, sealGuidance }: Access) {
  return [transport, parking, approach, sealGuidance].some(Boolean);
}

function hasOfficialSourceOrTwoHosts({ sourceIds }: Access) {
  const sources = getSources(sourceIds);
  const hosts = new Set(sources.flatMap(({ url }) => (url ? new URL(url).hostname.replace(/^www\./, '') : [])));
  return sources.some((source) => source.kind !== 'other') || hosts.size >= 2;
}

test('at least 90 access blocks are verified', () => {
  expect(SHRINES.filter(({ access }) => access.verified).length).toBeGreaterThanOrEqual(90);
});

test('a verified block cites an official source or two hosts', () => {
  expect(findIds(SHRINES, ({ access }) => access.verified && !hasOfficialSourceOrTwoHosts(access))).toEqual([]);
});

test('a verified block has text', () => {
  expect(findIds(SHRINES, ({ access }) => access.verified && !hasText(access))).toEqual([]);
});

test('an unverified block has no text', () => {
  expect(findIds(SHRINES, ({ access }) => !access.verified && hasText(access))).toEqual([]);
});
