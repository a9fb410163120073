import chunk from 'lodash-es/chunk';
import type { ReactElement } from 'react';
import type { CardGroup } from '@/components/ui/card-list';
import { ListHeading } from '@/components/ui/list-heading';
import { useFlaggedShrines, useNotebook } from '@/hooks/use-notebook';
import { groupByRegion, SHRINES } from '@/lib/catalog/catalog';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { formatEraYear } from '@/lib/dates/japanese-era';
import { UNDATED_LABEL } from '@/lib/dates/visit-date';
import { buildTimeline, type TimelineEntry, type TimelineGroup } from '@/lib/notebook/timeline';
import { SealBookHeading, SealBookRow, useSealColumnCount } from './seal-book-row';
import { TimelineRow } from './timeline-row';

/** The three views of 記録 share one list, so that the header above them stays in place. */
export type RecordsView = 'regions' | 'timeline' | 'sealBook';

type RecordsRow = { id: string } & ({ type: 'visit'; entry: TimelineEntry } | { type: 'seals'; shrines: Shrine[] });

// These groups hold no record: each cell subscribes to its own, so a toggle does not render the list again.
function createSealBookGroups(columnCount: number): CardGroup<RecordsRow>[] {
  return groupByRegion(SHRINES).map(({ region, rows }) => ({
    key: `${region.id}-heading`,
    heading: <SealBookHeading region={region} />,
    rows: chunk(rows, columnCount).map((shrines, index) => ({ type: 'seals', id: `${region.id}-${index}`, shrines })),
  }));
}

function createYearGroup({ year, entries }: TimelineGroup): CardGroup<RecordsRow> {
  const title = year ? String(Number(year)) : UNDATED_LABEL;
  return {
    key: title,
    heading: <ListHeading title={title} subtitle={year && formatEraYear(year)} detail={`${entries.length}件`} />,
    rows: entries.map((entry) => ({ type: 'visit', id: entry.id, entry })),
  };
}

/** Returns the virtualised rows of `view`. The nine rows of 地方別 are part of the list header instead. */
export function useRecordGroups(view: RecordsView): CardGroup<RecordsRow>[] {
  const visitedShrines = useFlaggedShrines('visited');
  const visits = useNotebook((notebook) => notebook.visits);
  const sealBookGroups = createSealBookGroups(useSealColumnCount());
  if (view === 'timeline') return buildTimeline(visitedShrines, visits).map(createYearGroup);
  return view === 'sealBook' ? sealBookGroups : [];
}

export function renderRecordsRow(row: RecordsRow): ReactElement {
  switch (row.type) {
    case 'visit':
      return <TimelineRow shrine={row.entry.shrine} visit={row.entry.visit} />;
    case 'seals':
      return <SealBookRow shrines={row.shrines} />;
  }
}
