import { getRegionShrines, SHRINES } from '@/lib/catalog/catalog';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { joinDate } from '@/lib/dates/visit-date';
import { createBlankRecord, setFlags } from '@/lib/notebook/flags';
import { EMPTY_NOTEBOOK, putRows, type Notebook } from '@/lib/notebook/notebook';
import type { Flags, ShrineRecord, Visit } from '@/lib/notebook/rows';
import { buildVisit, type VisitInput } from '@/lib/notebook/visit-edits';

const SAMPLE_TIME_MS = Date.parse('2026-01-01T00:00:00.000Z');

const VISITED_COUNTS = { hokkaido: 1, tohoku: 3, kanto: 10, chubu: 9, kinki: 12, chugoku: 2, kyushu: 1 };
const WANTED_IDS = ['awa-susaki', 'izumo-izumo', 'aki-itsukushima', 'iyo-oyamazumi', 'buzen-usa', 'ryukyu-naminoue'];
const DATED_VISITS = [
  { shrineId: 'hitachi-kashima', date: '2024-11-03', note: '朝いちばんの奥参道。要石まで歩いた。' },
  { shrineId: 'shimosa-katori', date: '2024-11-03' },
  { shrineId: 'kazusa-tamasaki', date: '2024-04' },
  { shrineId: 'hitachi-kashima', date: '2019-05', note: '連休に家族で。御手洗池の茶屋で休憩。' },
  { shrineId: 'yamashiro-kamigamo', date: '2018-04-08' },
  { shrineId: 'yamashiro-shimogamo', date: '2018-04-08' },
  { shrineId: 'ezo-hokkaido', date: '2016' },
];

export function createSampleUuid(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createSampleRecord(shrineId: string, flags: Partial<Flags>): ShrineRecord {
  return setFlags(createBlankRecord(shrineId), flags, SAMPLE_TIME_MS);
}

export function createSampleVisit(input: Omit<VisitInput, 'id'>, index = 0): Visit {
  return buildVisit(EMPTY_NOTEBOOK, { id: createSampleUuid(index), ...input }, SAMPLE_TIME_MS + index);
}

function createVisitedRecords(shrines: readonly Shrine[]): ShrineRecord[] {
  return shrines.map((shrine, index) => createSampleRecord(shrine.id, { visited: true, seal: index % 5 !== 3 }));
}

/** 38 visited shrines, 6 wanted ones and a few dated visits. */
export function createInProgressNotebook(): Notebook {
  const visitedShrines = Object.entries(VISITED_COUNTS).flatMap(([regionId, count]) =>
    getRegionShrines(regionId)
      .filter((shrine) => !WANTED_IDS.includes(shrine.id))
      .slice(0, count),
  );
  const wantedRecords = WANTED_IDS.map((shrineId) => createSampleRecord(shrineId, { wanted: true }));
  return putRows(EMPTY_NOTEBOOK, {
    records: [...createVisitedRecords(visitedShrines), ...wantedRecords],
    visits: DATED_VISITS.map(createSampleVisit),
  });
}

/** Every shrine visited, with `visitCount` visits spread over the shrines and over 2011 to 2025. */
export function createLargeNotebook(visitCount: number): Notebook {
  const visits = Array.from({ length: visitCount }, (_, index) =>
    createSampleVisit(
      {
        shrineId: SHRINES[index % SHRINES.length]?.id ?? '',
        date: joinDate({ year: 2011 + (index % 15), month: 1 + ((index * 7) % 12), day: 1 + ((index * 11) % 28) }),
        note: index % 4 === 0 ? '参道の杉並木が見事だった。' : undefined,
      },
      index,
    ),
  );
  return putRows(EMPTY_NOTEBOOK, { records: createVisitedRecords(SHRINES), visits });
}

export function createCompleteNotebook(): Notebook {
  return createLargeNotebook(SHRINES.length);
}
