import type { LatLng } from '@/lib/catalog/catalog-types';
import { projectPosition, unprojectPoint, type ScreenPoint } from './map-camera';
import { measureDistance, separatePoints } from './point-separation';

export type PinSize = 'small' | 'medium' | 'large';

export const PIN_DIAMETERS: Record<PinSize, number> = { small: 10.5, medium: 21, large: 28 };

/** The side of the square touch target of a pin of any size, in points. */
export const PIN_TARGET_SIZE = 44;

/** The least distance between the centres of two pins, in points. */
export const PIN_SPACINGS: Record<PinSize, number> = { small: 8, medium: 22, large: PIN_TARGET_SIZE };

/** A medium pin with at most this many neighbours is spread like a large one. Denser groups would leave the land. */
const SPREAD_NEIGHBOR_LIMIT = 2;

const MEDIUM_PIN_SCALE = 36;
const LARGE_PIN_SCALE = 80;
const SCALE_STEPS_PER_DOUBLING = 8;

export type PinPlacement<Site> = {
  site: Site;
  /** Where the pin is drawn. It differs from the position of `site` only as far as other pins require. */
  position: LatLng;
  size: PinSize;
  /** True when another pin is closer than `PIN_TARGET_SIZE`, so that a tap cannot choose between them. */
  isCrowded: boolean;
  /** True when a medium or large pin has moved so far that it no longer covers `site`. */
  isDisplaced: boolean;
};

/** Rounds `scale` down to a fixed step, so that the rounding noise of a pan does not change the layout. */
export function quantizeScale(scale: number): number {
  return 2 ** (Math.floor(Math.log2(scale) * SCALE_STEPS_PER_DOUBLING) / SCALE_STEPS_PER_DOUBLING);
}

/** Chooses the pin size for `scale`, and moves pins apart to the spacing of that size. */
export function layOutPins<Site extends LatLng>(sites: readonly Site[], scale: number): PinPlacement<Site>[] {
  const size = getPinSize(scale);
  const points = sites.map((site) => ({ site, spacing: PIN_SPACINGS[size], ...projectPosition(site, scale) }));
  if (size === 'medium') {
    for (const point of points) {
      if (countNeighbors(point, points) <= SPREAD_NEIGHBOR_LIMIT) point.spacing = PIN_TARGET_SIZE;
    }
  }
  separatePoints(points);
  return points.map((point) => ({
    site: point.site,
    position: unprojectPoint(point, scale),
    size,
    isCrowded: countNeighbors(point, points) > 0,
    isDisplaced:
      size !== 'small' && measureDistance(point, projectPosition(point.site, scale)) > PIN_DIAMETERS[size] / 2,
  }));
}

function getPinSize(scale: number): PinSize {
  if (scale >= LARGE_PIN_SCALE) return 'large';
  return scale >= MEDIUM_PIN_SCALE ? 'medium' : 'small';
}

function countNeighbors(point: ScreenPoint, points: readonly ScreenPoint[]): number {
  return points.filter((other) => other !== point && measureDistance(point, other) < PIN_TARGET_SIZE).length;
}
