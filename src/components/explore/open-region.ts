import { router } from 'expo-router';

export function openRegion(regionId: string): void {
  router.push({ pathname: '/regions/[regionId]', params: { regionId } });
}
