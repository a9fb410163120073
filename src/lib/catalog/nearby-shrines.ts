import { RADIANS_PER_DEGREE } from '@/lib/map/map-camera';
import { SHRINES } from './catalog';
import type { LatLng, Shrine } from './catalog-types';

const EARTH_RADIUS_KM = 6371;
const NEARBY_SHRINE_COUNT = 3;

export type NearbyShrine = { shrine: Shrine; distanceKm: number };

/** Returns the great-circle distance, by the haversine formula. */
export function measureDistanceKm(from: LatLng, to: LatLng): number {
  const computeHaversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const parallelFactor = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const centralHaversine = computeHaversine(to.lat - from.lat) + parallelFactor * computeHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(centralHaversine));
}

/** Returns the shrines closest to `origin` in any region, nearest first. */
export function findNearbyShrines(origin: Shrine): NearbyShrine[] {
  return SHRINES.filter((shrine) => shrine.id !== origin.id)
    .map((shrine) => ({ shrine, distanceKm: measureDistanceKm(origin, shrine) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, NEARBY_SHRINE_COUNT);
}

/** Rounds to 0.1 km below 10 km, and to 1 km from there. */
export function formatDistance(distanceKm: number): string {
  return `${Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0))}km`;
}
