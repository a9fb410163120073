import type { LatLng } from '@/lib/catalog/catalog-types';
import { projectPosition, unprojectPoint, type ScreenPoint } from './map-camera';

export type PinSize = 'small' | 'medium' | 'large';

export const PIN_DIAMETERS: Record<PinSize, number> = { small: 10.5, medium: 21, large: 28 };

/** The least distance between the centres of two pins, in points. */
export const PIN_SPACINGS: Record<PinSize, number> = { small: 8.5, medium: 22, large: 30 };

/** A finger cannot choose between pins whose centres are closer than this, in points. */
const SELECTABLE_DISTANCE = 20;

const MEDIUM_PIN_SCALE = 36;
const LARGE_PIN_SCALE = 80;
const SCALE_STEPS_PER_DOUBLING = 8;
const OVERLAP_TOLERANCE = 0.5;
const ITERATION_LIMIT = 200;

export type PinPlacement<Site> = {
  site: Site;
  /** Where the pin is drawn. It differs from the position of `site` only as far as other pins require. */
  position: LatLng;
  size: PinSize;
  /** The distance to the nearest other pin, in points. */
  clearance: number;
  /** True when the map must zoom in before this pin can be chosen. */
  isCrowded: boolean;
};

/** Rounds `scale` down to a fixed step, so that the rounding noise of a pan does not change the layout. */
export function quantizeScale(scale: number): number {
  return 2 ** (Math.floor(Math.log2(scale) * SCALE_STEPS_PER_DOUBLING) / SCALE_STEPS_PER_DOUBLING);
}

/** Chooses the pin size for `scale`, and moves pins apart until none covers another. */
export function layOutPins<Site extends LatLng>(sites: readonly Site[], scale: number): PinPlacement<Site>[] {
  const size = getPinSize(scale);
  const points = sites.map((site) => ({ site, ...projectPosition(site, scale) }));
  for (let iteration = 0; iteration < ITERATION_LIMIT; iteration++) {
    if (separatePoints(points, PIN_SPACINGS[size]) < OVERLAP_TOLERANCE) break;
  }
  return points.map((point) => {
    const clearance = measureClearance(point, points);
    const position = unprojectPoint(point, scale);
    return { site: point.site, position, size, clearance, isCrowded: clearance < SELECTABLE_DISTANCE };
  });
}

function getPinSize(scale: number): PinSize {
  if (scale >= LARGE_PIN_SCALE) return 'large';
  return scale >= MEDIUM_PIN_SCALE ? 'medium' : 'small';
}

/** Moves each pair of `points` that is closer than `spacing` apart, in place. Returns the largest overlap found. */
function separatePoints(points: readonly ScreenPoint[], spacing: number): number {
  let largestOverlap = 0;
  const sortedPoints = [...points].sort((first, second) => first.x - second.x);
  sortedPoints.forEach((point, index) => {
    for (let otherIndex = index + 1; otherIndex < points.length; otherIndex++) {
      const other = sortedPoints[otherIndex];
      if (!other || other.x - point.x >= spacing) break;
      const overlap = spacing - measureDistance(point, other);
      if (overlap <= 0) continue;
      const angle = Math.atan2(other.y - point.y, other.x - point.x);
      const shiftX = (Math.cos(angle) * overlap) / 2;
      const shiftY = (Math.sin(angle) * overlap) / 2;
      point.x -= shiftX;
      point.y -= shiftY;
      other.x += shiftX;
      other.y += shiftY;
      largestOverlap = Math.max(largestOverlap, overlap);
    }
  });
  return largestOverlap;
}

function measureClearance(point: ScreenPoint, points: readonly ScreenPoint[]): number {
  return Math.min(...points.map((other) => (other === point ? Infinity : measureDistance(point, other))));
}

function measureDistance(first: ScreenPoint, second: ScreenPoint): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}
