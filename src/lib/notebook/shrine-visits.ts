import type { Visit } from './rows';

/** Returns the live visits to one shrine, newest first. */
export function getShrineVisits(visits: ReadonlyMap<string, Visit>, shrineId: string): Visit[] {
  return [...visits.values()].filter((visit) => visit.shrineId === shrineId && !visit.deleted).sort(compareVisits);
}

/** Orders newest first. A month follows its days, a year its months, and undated visits come last. */
export function compareVisits(first: Visit, second: Visit): number {
  return (
    compareDescending(first.date ?? '', second.date ?? '') ||
    compareDescending(first.createdAt, second.createdAt) ||
    compareDescending(first.shrineId, second.shrineId) ||
    compareDescending(first.id, second.id)
  );
}

function compareDescending(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? 1 : -1;
}
