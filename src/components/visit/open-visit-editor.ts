import { router } from 'expo-router';

/** Without `visitId` the editor adds a visit. */
export function openVisitEditor(shrineId: string, visitId?: string): void {
  router.navigate({ pathname: '/visit', params: { shrineId, ...(visitId !== undefined && { visitId }) } });
}

/** Adds a visit whose date starts empty instead of today. */
export function openUndatedVisitEditor(shrineId: string): void {
  router.navigate({ pathname: '/visit', params: { shrineId, undated: 'true' } });
}
