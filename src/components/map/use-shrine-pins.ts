import { useDeferredNotebook } from '@/hooks/use-notebook';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { layOutPins, type PinPlacement } from '@/lib/map/pin-layout';
import { describeFlags, getShrineState } from '@/lib/notebook/flags';
import type { MapPin } from '@/services/map/map-service';

export type ShrinePin = MapPin & PinPlacement<Shrine>;

/** Returns one pin for each of `shrines`, laid out for `scale`, that follows its record. */
export function useShrinePins(shrines: readonly Shrine[], scale: number): ShrinePin[] {
  const records = useDeferredNotebook((notebook) => notebook.records);
  const placements = layOutPins(shrines, scale);
  return placements.map((placement) => {
    const { id, nameJa } = placement.site;
    const record = records.get(id);
    const labelPrefix = placement.isCrowded ? '周辺を拡大' : '地図のピン';
    return {
      ...placement,
      id,
      name: nameJa,
      kind: getShrineState(record),
      accessibilityLabel: `${labelPrefix}：${nameJa}（${describeFlags(record)}）`,
    };
  });
}
