import { router } from 'expo-router';

export function openRegion(regionId: string): void {
  router.navigate({ pathname: '/regions/[regionId]', params: { regionId } });
}
