import type { Shrine } from '@/lib/catalog/catalog-types';
import { getLiveRows, type Notebook } from './notebook';
import type { Visit } from './rows';
import { compareVisits } from './shrine-visits';

/** A visit, or a visited shrine that has none. */
export type TimelineEntry = { id: string; shrine: Shrine; visit?: Visit };

/** `year` is undefined for the undated entries. */
export type TimelineGroup = { year: string | undefined; entries: TimelineEntry[] };

/** Groups by year, newest first, with the undated entries last. Only visits to `visitedShrines` are listed. */
export function buildTimeline(visitedShrines: readonly Shrine[], visits: Notebook['visits']): TimelineGroup[] {
  const shrinesById = new Map(visitedShrines.map((shrine) => [shrine.id, shrine]));
  const shrinesWithoutVisit = new Set(visitedShrines);
  const groups: TimelineGroup[] = [];

  function appendEntry(entry: TimelineEntry): void {
    const year = entry.visit?.date?.slice(0, 4);
    const lastGroup = groups.at(-1);
    if (lastGroup && lastGroup.year === year) lastGroup.entries.push(entry);
    else groups.push({ year, entries: [entry] });
  }

  for (const visit of getLiveRows(visits).sort(compareVisits)) {
    const shrine = shrinesById.get(visit.shrineId);
    if (!shrine) continue;
    appendEntry({ id: visit.id, shrine, visit });
    shrinesWithoutVisit.delete(shrine);
  }
  for (const shrine of shrinesWithoutVisit) appendEntry({ id: shrine.id, shrine });
  return groups;
}

/** Returns the earliest and the latest date in `timeline`, or undefined when nothing is dated. */
export function getDateRange(timeline: readonly TimelineGroup[]): { first: string; last: string } | undefined {
  const dates = timeline.flatMap((group) => group.entries.flatMap((entry) => entry.visit?.date ?? []));
  const [first, last] = [dates.at(-1), dates.at(0)];
  return first && last ? { first, last } : undefined;
}
