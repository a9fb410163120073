import type { LatLng } from '@/lib/catalog/catalog-types';

export type ScreenPoint = { x: number; y: number };
export type Size = { width: number; height: number };
export type Insets = { top: number; right: number; bottom: number; left: number };

/** A north-up Web Mercator view. `scale` is in screen points per degree of longitude. */
export type Camera = { center: LatLng; scale: number };

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns Web Mercator coordinates at `scale` points per degree of longitude. `y` grows southward. */
export function projectPosition({ lat, lng }: LatLng, scale: number): ScreenPoint {
  const mercatorLat = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return { x: lng * scale, y: -mercatorLat * scale };
}

/** The inverse of `projectPosition`. */
export function unprojectPoint({ x, y }: ScreenPoint, scale: number): LatLng {
  return { lat: Math.atan(Math.sinh((-y / scale) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE, lng: x / scale };
}

/** Returns where `position` appears, measured from the top left corner of `viewport`. */
export function getViewportPoint(position: LatLng, camera: Camera, viewport: Size): ScreenPoint {
  const point = projectPosition(position, camera.scale);
  const center = projectPosition(camera.center, camera.scale);
  return { x: point.x - center.x + viewport.width / 2, y: point.y - center.y + viewport.height / 2 };
}

/** Returns the camera that shows the image of `camera` scaled by `factor` about its centre, then moved by `offset`. */
export function transformCamera(camera: Camera, offset: ScreenPoint, factor: number): Camera {
  const scale = camera.scale * factor;
  const center = projectPosition(camera.center, scale);
  return { center: unprojectPoint({ x: center.x - offset.x, y: center.y - offset.y }, scale), scale };
}

/** Keeps a single position from being magnified without limit. */
const MINIMUM_SPAN_DEGREES = 1.6;
/** Keeps the scale positive in a split-screen window that is smaller than its padding. In points. */
const MINIMUM_FIT_LENGTH = 80;

/** Returns the closest camera that shows all `positions` inside `padding`. */
export function fitCamera(positions: readonly LatLng[], viewport: Size, padding: Insets): Camera {
  const points = positions.map((position) => projectPosition(position, 1));
  const horizontal = measureRange(points.map((point) => point.x));
  const vertical = measureRange(points.map((point) => point.y));
  const width = Math.max(viewport.width - padding.left - padding.right, MINIMUM_FIT_LENGTH);
  const height = Math.max(viewport.height - padding.top - padding.bottom, MINIMUM_FIT_LENGTH);
  const scale = Math.min(
    width / Math.max(horizontal.span, MINIMUM_SPAN_DEGREES),
    height / Math.max(vertical.span, MINIMUM_SPAN_DEGREES),
  );
  const center = unprojectPoint({ x: horizontal.midpoint, y: vertical.midpoint }, 1);
  const offset = { x: (padding.left - padding.right) / 2, y: (padding.top - padding.bottom) / 2 };
  return transformCamera({ center, scale }, offset, 1);
}

function measureRange(values: number[]): { midpoint: number; span: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { midpoint: (minimum + maximum) / 2, span: maximum - minimum };
}

// A native map rounds the region that it is given, so cameras are compared with a tolerance.
const CENTER_TOLERANCE = 32;
const SCALE_TOLERANCE = 0.15;

export function isSimilarCamera(camera: Camera, reference: Camera): boolean {
  const offset = getViewportPoint(camera.center, reference, { width: 0, height: 0 });
  return (
    Math.hypot(offset.x, offset.y) < CENTER_TOLERANCE && Math.abs(camera.scale / reference.scale - 1) < SCALE_TOLERANCE
  );
}
