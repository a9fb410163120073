import { useDeferredNotebook } from '@/hooks/use-notebook';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { layOutPins } from '@/lib/map/pin-layout';
import { describeFlags, getShrineState } from '@/lib/notebook/flags';
import type { MapPin } from '@/services/map/map-service';

export type ShrinePin = MapPin & { isCrowded: boolean };

/** Returns one pin for each of `shrines`, laid out for `scale`, that follows its record. */
export function useShrinePins(shrines: readonly Shrine[], scale: number): ShrinePin[] {
  const records = useDeferredNotebook((notebook) => notebook.records);
  const placements = layOutPins(shrines, scale);
  return placements.map(({ site: { id, nameJa }, ...placement }) => {
    const record = records.get(id);
    const role = placement.isCrowded ? '周辺を拡大' : '地図のピン';
    return {
      ...placement,
      id,
      name: nameJa,
      kind: getShrineState(record),
      accessibilityLabel: `${role}：${nameJa}（${describeFlags(record)}）`,
    };
  });
}
