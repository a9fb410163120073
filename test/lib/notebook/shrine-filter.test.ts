import { getRegionShrines } from '@/lib/catalog/catalog';
import { filterShrines } from '@/lib/notebook/shrine-filter';

// The fourth shrine of 四国, tosa-tosa, has no record.
const RECORDS = new Map([
  ['awa-oasahiko', { visited: true, seal: true, wanted: true }],
  ['sanuki-tamura', { visited: true, seal: false, wanted: false }],
  ['iyo-oyamazumi', { visited: false, seal: false, wanted: true }],
]);

test.each([
  ['all', ['awa-oasahiko', 'sanuki-tamura', 'iyo-oyamazumi', 'tosa-tosa']],
  ['unvisited', ['iyo-oyamazumi', 'tosa-tosa']],
  ['wanted', ['awa-oasahiko', 'iyo-oyamazumi']],
  ['visited', ['awa-oasahiko', 'sanuki-tamura']],
  ['sealMissing', ['sanuki-tamura', 'iyo-oyamazumi', 'tosa-tosa']],
] as const)('the %s filter keeps its shrines in catalogue order', (filter, expectedIds) => {
  expect(filterShrines(getRegionShrines('shikoku'), RECORDS, filter).map(({ id }) => id)).toEqual(expectedIds);
});
