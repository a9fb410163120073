import type { ScreenPoint } from './map-camera';

/** Two points keep the larger of their two values of `spacing` between them. */
export type SpacedPoint = ScreenPoint & { spacing: number };

const RELAXATION_PASS_COUNT = 48;
/** The share of its displacement that a point gives back in the first pass. It falls to zero by the last. */
const INITIAL_PULL = 0.6;
/** A pair moves this much further apart than its spacing, so that the iteration ends. In points. */
const SEPARATION_MARGIN = 0.5;
const FINAL_PASS_LIMIT = 400;

/** Moves `points` in place until every pair has its spacing, and keeps each near its origin. */
export function separatePoints(points: readonly SpacedPoint[]): void {
  const origins = points.map((point) => ({ point, x: point.x, y: point.y }));
  // The spacing grows gradually, because a full push would make points jump over their neighbours.
  for (let pass = 1; pass <= RELAXATION_PASS_COUNT; pass++) {
    const progress = pass / RELAXATION_PASS_COUNT;
    const pull = INITIAL_PULL * (1 - progress);
    for (const { point, x, y } of origins) {
      point.x += (x - point.x) * pull;
      point.y += (y - point.y) * pull;
    }
    separatePairs(points, Math.min(1, 2 * progress));
  }
  for (let pass = 0; pass < FINAL_PASS_LIMIT; pass++) {
    if (separatePairs(points, 1) === 0) return;
  }
}

/** Moves each pair that is closer than its spacing times `spacingFactor` apart. Returns the number of such pairs. */
function separatePairs(points: readonly SpacedPoint[], spacingFactor: number): number {
  let pairCount = 0;
  const largestSpacing = Math.max(...points.map((point) => point.spacing)) * spacingFactor;
  const sortedPoints = [...points].sort((first, second) => first.x - second.x);
  sortedPoints.forEach((point, index) => {
    for (let otherIndex = index + 1; otherIndex < points.length; otherIndex++) {
      const other = sortedPoints[otherIndex];
      if (!other || other.x - point.x >= largestSpacing) break;
      const overlap = Math.max(point.spacing, other.spacing) * spacingFactor - measureDistance(point, other);
      if (overlap <= 0) continue;
      const angle = Math.atan2(other.y - point.y, other.x - point.x);
      const shiftX = (Math.cos(angle) * (overlap + SEPARATION_MARGIN)) / 2;
      const shiftY = (Math.sin(angle) * (overlap + SEPARATION_MARGIN)) / 2;
      point.x -= shiftX;
      point.y -= shiftY;
      other.x += shiftX;
      other.y += shiftY;
      pairCount++;
    }
  });
  return pairCount;
}

export function measureDistance(first: ScreenPoint, second: ScreenPoint): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}
