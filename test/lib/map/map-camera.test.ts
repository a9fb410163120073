import fc from 'fast-check';
import { getRegionShrines, REGIONS, SHRINES } from '@/lib/catalog/catalog';
import {
  fitCamera,
  getViewportPoint,
  isSimilarCamera,
  projectPosition,
  transformCamera,
  unprojectPoint,
} from '@/lib/map/map-camera';

const VIEWPORT = { width: 390, height: 500 };
const PADDING = { top: 130, right: 70, bottom: 30, left: 30 };
const CAMERA = { center: { lat: 35, lng: 135 }, scale: 100 };

test('unprojectPoint inverts projectPosition', () => {
  const positions = fc.record({
    lat: fc.double({ min: -80, max: 80, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(positions, (position) => {
      const { lat, lng } = unprojectPoint(projectPosition(position, 100), 100);
      expect(lat).toBeCloseTo(position.lat, 6);
      expect(lng).toBeCloseTo(position.lng, 6);
    }),
    { seed: 1 },
  );
});

test('a position to the north-east appears above and right of the centre', () => {
  const { x, y } = getViewportPoint({ lat: 36, lng: 136 }, CAMERA, VIEWPORT);

  expect(x).toBeCloseTo(195 + 100);
  expect(y).toBeCloseTo(250 - 122.8, 1);
});

test('transformCamera scales about the centre, then applies the offset', () => {
  const camera = transformCamera(CAMERA, { x: 10, y: -20 }, 2);

  const { x, y } = getViewportPoint({ lat: 35, lng: 136 }, camera, VIEWPORT);
  expect(x).toBeCloseTo(195 + 200 + 10);
  expect(y).toBeCloseTo(250 - 20);
});

test.each([...REGIONS.map(({ id }) => ({ id, shrines: getRegionShrines(id) })), { id: 'Japan', shrines: SHRINES }])(
  'fitCamera keeps every shrine of $id inside the padding',
  ({ shrines }) => {
    const camera = fitCamera(shrines, VIEWPORT, PADDING);

    for (const { x, y } of shrines.map((shrine) => getViewportPoint(shrine, camera, VIEWPORT))) {
      expect(Math.round(x)).toBeGreaterThanOrEqual(PADDING.left);
      expect(Math.round(x)).toBeLessThanOrEqual(VIEWPORT.width - PADDING.right);
      expect(Math.round(y)).toBeGreaterThanOrEqual(PADDING.top);
      expect(Math.round(y)).toBeLessThanOrEqual(VIEWPORT.height - PADDING.bottom);
    }
  },
);

test('fitCamera shows more than a degree around a single shrine', () => {
  const { scale } = fitCamera(getRegionShrines('okinawa'), VIEWPORT, PADDING);

  expect(VIEWPORT.width / scale).toBeGreaterThan(1);
});

test('fitCamera returns a positive scale when the padding exceeds the viewport', () => {
  expect(fitCamera(SHRINES, { width: 390, height: 100 }, PADDING).scale).toBeGreaterThan(0);
});

test.each([
  { change: 'rounding', offset: { x: 3, y: 3 }, factor: 1.02, expected: true },
  { change: 'a pan', offset: { x: 80, y: 0 }, factor: 1, expected: false },
  { change: 'a zoom', offset: { x: 0, y: 0 }, factor: 2, expected: false },
])('isSimilarCamera is $expected after $change', ({ offset, factor, expected }) => {
  expect(isSimilarCamera(transformCamera(CAMERA, offset, factor), CAMERA)).toBe(expected);
});
