import { getRegionShrines } from '@/lib/catalog/catalog';
import type { NamedReading } from '@/lib/catalog/catalog-types';
import { formatProvinceStem } from '@/lib/catalog/shrine-labels';

/** Well-known deities that several shrines of the catalogue enshrine. Each `name` is a query. */
export const SUGGESTED_DEITIES: readonly NamedReading[] = [
  { name: '大国主', reading: 'おおくにぬし' },
  { name: '素盞嗚', reading: 'すさのお' },
  { name: '伊弉諾', reading: 'いざなぎ' },
  { name: '日本武尊', reading: 'やまとたける' },
  { name: '武甕槌', reading: 'たけみかづち' },
  { name: '猿田彦', reading: 'さるたひこ' },
  { name: '大山祇', reading: 'おおやまつみ' },
  { name: '玉依姫', reading: 'たまよりひめ' },
  { name: '八幡大神', reading: 'はちまん' },
];

/** Returns each old province of a region once, in catalogue order. */
export function listOldProvinces(regionId: string): { name: string; stem: string }[] {
  const stemsByName = new Map(
    getRegionShrines(regionId).map((shrine) => [shrine.oldProvince, formatProvinceStem(shrine)]),
  );
  return [...stemsByName].map(([name, stem]) => ({ name, stem }));
}
