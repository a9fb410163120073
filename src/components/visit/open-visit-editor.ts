import { router } from 'expo-router';

/** Without `visitId` the editor adds a visit. */
export function openVisitEditor(shrineId: string, visitId?: string): void {
  router.push({ pathname: '/visit', params: { shrineId, ...(visitId !== undefined && { visitId }) } });
}
