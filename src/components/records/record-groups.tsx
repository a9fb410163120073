import chunk from 'lodash-es/chunk';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import type { CardGroup } from '@/components/ui/card-list';
import { getRegionShrines, REGIONS, SHRINES } from '@/lib/catalog';
import type { Region } from '@/lib/catalog-types';
import { formatEraYear } from '@/lib/japanese-era';
import type { Notebook } from '@/lib/notebook';
import { groupPhotosByShrine } from '@/lib/photo-edits';
import { countProgress, isComplete } from '@/lib/progress';
import { buildTimeline, type TimelineEntry } from '@/lib/timeline';
import { RegionProgressRow } from './region-progress-row';
import { SealBookRow, SEALS_PER_ROW, type SealBookEntry } from './seal-book-row';
import { TimelineRow } from './timeline-row';

/** The three views of 記録 share one list, so that the header above them stays in place. */
export type RecordsView = 'regions' | 'timeline' | 'sealBook';

export type RecordsRow = { id: string } & (
  | { type: 'region'; region: Region }
  | { type: 'visit'; entry: TimelineEntry }
  | { type: 'seals'; entries: SealBookEntry[] }
);

type Tables = Pick<Notebook, 'records' | 'visits' | 'photos'>;

function buildRegionGroups(): CardGroup<RecordsRow>[] {
  return [{ key: 'regions', rows: REGIONS.map((region) => ({ type: 'region', id: region.id, region })) }];
}

function buildTimelineGroups({ records, visits }: Tables): CardGroup<RecordsRow>[] {
  const visitedShrines = SHRINES.filter((shrine) => records.get(shrine.id)?.visited);
  return buildTimeline(visitedShrines, visits).map(({ year, entries }) => ({
    key: year ?? 'undated',
    heading: {
      title: year ? String(Number(year)) : '日付未設定',
      subtitle: year && formatEraYear(year),
      detail: `${entries.length}件`,
    },
    rows: entries.map((entry) => ({ type: 'visit', id: entry.id, entry })),
  }));
}

function buildSealBookGroups({ records, photos }: Tables): CardGroup<RecordsRow>[] {
  const photosByShrine = groupPhotosByShrine(photos);
  return REGIONS.map((region) => {
    const shrines = getRegionShrines(region.id);
    const progress = countProgress(records, shrines);
    const entries = shrines.map((shrine) => ({ shrine, photoId: photosByShrine.get(shrine.id)?.[0]?.id }));
    return {
      key: `${region.id}-heading`,
      heading: {
        title: region.nameJa,
        detail: `御朱印 ${progress.seal} / ${progress.total}`,
        children: isComplete(progress) && <Badge tone="positive" icon={CircleCheck} label="全社参拝" />,
      },
      rows: chunk(entries, SEALS_PER_ROW).map((rowEntries, index) => ({
        type: 'seals',
        id: `${region.id}-${index}`,
        entries: rowEntries,
      })),
    };
  });
}

export const GROUP_BUILDERS: Record<RecordsView, (tables: Tables) => CardGroup<RecordsRow>[]> = {
  regions: buildRegionGroups,
  timeline: buildTimelineGroups,
  sealBook: buildSealBookGroups,
};

export function renderRecordsRow(row: RecordsRow): ReactElement {
  switch (row.type) {
    case 'region':
      return <RegionProgressRow region={row.region} />;
    case 'visit':
      return <TimelineRow shrine={row.entry.shrine} visit={row.entry.visit} />;
    case 'seals':
      return <SealBookRow entries={row.entries} />;
  }
}
