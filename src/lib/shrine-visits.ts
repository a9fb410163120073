import type { Visit } from './rows';
import { compareVisits } from './visit-date';

/** Returns the live visits to one shrine, newest first. */
export function getShrineVisits(visits: ReadonlyMap<string, Visit>, shrineId: string): Visit[] {
  return [...visits.values()].filter((visit) => visit.shrineId === shrineId && !visit.deleted).sort(compareVisits);
}
