import { router } from 'expo-router';

export function openShrine(shrineId: string): void {
  router.push({ pathname: '/shrines/[shrineId]', params: { shrineId } });
}
