import { router } from 'expo-router';

export function openShrine(shrineId: string): void {
  router.navigate({ pathname: '/shrines/[shrineId]', params: { shrineId } });
}
