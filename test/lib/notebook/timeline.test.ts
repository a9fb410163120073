import { findShrine } from '@/lib/catalog/catalog';
import type { Visit } from '@/lib/notebook/rows';
import { buildTimeline, getDateRange } from '@/lib/notebook/timeline';
import { createSampleVisit } from '../../../dev/sample-notebooks';

const KASHIMA = findShrine('hitachi-kashima')!;
const KATORI = findShrine('shimosa-katori')!;

const createVisits = (dates: (string | undefined)[]) =>
  dates.map((date, index) => createSampleVisit({ shrineId: KASHIMA.id, date }, index));
const indexById = (visits: Visit[]) => new Map(visits.map((visit) => [visit.id, visit]));

test('years are listed newest first, with undated visits last', () => {
  const timeline = buildTimeline([KASHIMA], indexById(createVisits([undefined, '2016', '2024-11-03', '2019-05'])));

  expect(timeline.map((group) => group.year)).toEqual(['2024', '2019', '2016', undefined]);
});

test('within a year, a month follows its days and the bare year comes last', () => {
  const [group] = buildTimeline([KASHIMA], indexById(createVisits(['2019', '2019-05', '2019-04-30', '2019-05-03'])));

  expect(group?.entries.map((entry) => entry.visit?.date)).toEqual(['2019-05-03', '2019-05', '2019-04-30', '2019']);
});

test('the order of equal dates does not depend on the order of storage', () => {
  const visits = createVisits(['2019-05-03', '2019-05-03', '2019-05-03']);

  expect(buildTimeline([KASHIMA], indexById([...visits].reverse()))).toEqual(
    buildTimeline([KASHIMA], indexById(visits)),
  );
});

test('a visited shrine without a visit is undated', () => {
  expect(buildTimeline([KATORI], new Map())).toEqual([
    { year: undefined, entries: [{ id: KATORI.id, shrine: KATORI }] },
  ]);
});

test('the visits of a shrine that is not marked visited are hidden', () => {
  expect(buildTimeline([], indexById(createVisits(['2019'])))).toEqual([]);
});

test('a deleted visit is hidden', () => {
  const tombstones = createVisits([undefined]).map((visit) => ({ ...visit, deleted: true }));

  expect(buildTimeline([KASHIMA], indexById(tombstones))[0]?.entries).toEqual([{ id: KASHIMA.id, shrine: KASHIMA }]);
});

test('the date range spans the dated visits', () => {
  const timeline = buildTimeline([KASHIMA], indexById(createVisits(['2019-05', undefined, '2024-11-03', '2016'])));

  expect(getDateRange(timeline)).toEqual({ first: '2016', last: '2024-11-03' });
});
