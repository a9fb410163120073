import { difference } from 'lodash-es';
import { INNER_SHRINES, SHRINES, SOURCES } from '@/lib/catalog/catalog';
import { findDuplicates, findIds } from './catalog-helpers';

const SOURCE_IDS = SOURCES.map((source) => source.id);
const CITED_SOURCE_IDS = [...SHRINES, ...SHRINES.map((shrine) => shrine.access), ...INNER_SHRINES].flatMap(
  (entry) => entry.sourceIds,
);

test('source ids are unique', () => {
  expect(findDuplicates(SOURCE_IDS)).toEqual([]);
});

test('every cited source resolves', () => {
  expect(difference(CITED_SOURCE_IDS, SOURCE_IDS)).toEqual([]);
});

test('every source is cited', () => {
  expect(difference(SOURCE_IDS, CITED_SOURCE_IDS)).toEqual([]);
});

test('every shrine and inner shrine cites a source', () => {
  expect(findIds([...SHRINES, ...INNER_SHRINES], (entry) => entry.sourceIds.length === 0)).toEqual([]);
});

test('every source has a known kind', () => {
  expect(findIds(SOURCES, (source) => !['shrine', 'public', 'operator', 'other'].includes(source.kind))).toEqual([]);
});

test('every title has 1 to 40 characters', () => {
  expect(findIds(SOURCES, ({ title }) => title.length === 0 || title.length > 40)).toEqual([]);
});

test('no title contains a file name or a commit hash', () => {
  expect(findIds(SOURCES, ({ title }) => /\.(json|js|csv|html)\b|[0-9a-f]{12}/.test(title))).toEqual([]);
});

test('every URL is http(s) with no trailing dot in its host', () => {
  const urls = [...SOURCES, ...SHRINES.flatMap((shrine) => shrine.socials)].flatMap(({ url }) => url ?? []);

  expect(urls.filter((url) => !/^https?:\/\/[a-z0-9.-]+[a-z](\/\S*)?$/.test(url))).toEqual([]);
});
