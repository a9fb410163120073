import fc from 'fast-check';
import { getRegionShrines, SHRINES } from '@/lib/catalog/catalog';
import type { LatLng } from '@/lib/catalog/catalog-types';
import { projectPosition } from '@/lib/map/map-camera';
import { layOutPins, PIN_SPACINGS, PIN_TARGET_SIZE, quantizeScale, type PinPlacement } from '@/lib/map/pin-layout';
import { measureDistance } from '@/lib/map/point-separation';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';

type Pin = PinPlacement<LatLng>;

const ROUNDING_TOLERANCE = 1e-6;

/** The whole catalogue, or what a filter may leave of it. */
const shrineSubsets = fc.oneof(fc.constant(SHRINES), fc.subarray([...SHRINES]));

const measureSeparation = (first: LatLng, second: LatLng, scale: number) =>
  measureDistance(projectPosition(first, scale), projectPosition(second, scale));

function measureClearance(pin: Pin, pins: Pin[], scale: number): number {
  const otherPins = pins.filter((other) => other !== pin);
  return Math.min(...otherPins.map((other) => measureSeparation(pin.position, other.position, scale)));
}

function assertForLayouts(
  scaleRange: { min: number; max: number },
  assertLayout: (pins: Pin[], scale: number) => void,
) {
  fc.assert(
    fc.property(shrineSubsets, fc.integer(scaleRange), (shrines, scale) =>
      assertLayout(layOutPins(shrines, scale), scale),
    ),
    { seed: 1 },
  );
}

/** Returns `count` sites from west to east, about 100 m apart. */
const createCluster = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ lat: 35, lng: 135 + index / 1000 }));

test('a pin has the touch target of every other control', () => {
  expect(PIN_TARGET_SIZE).toBe(TOUCH_TARGET_SIZE);
});

test('every pin keeps the spacing of its size', () => {
  assertForLayouts({ min: 14, max: 160 }, (pins, scale) => {
    const coveredPins = pins.filter(
      (pin) => measureClearance(pin, pins, scale) < PIN_SPACINGS[pin.size] - ROUNDING_TOLERANCE,
    );

    expect(coveredPins).toEqual([]);
  });
});

test('a pin is crowded exactly when another is closer than a touch target', () => {
  assertForLayouts({ min: 14, max: 160 }, (pins, scale) => {
    const expected = pins.map((pin) => measureClearance(pin, pins, scale) < PIN_TARGET_SIZE - ROUNDING_TOLERANCE);

    expect(pins.map((pin) => pin.isCrowded)).toEqual(expected);
  });
});

test('no large pin is crowded', () => {
  assertForLayouts({ min: 80, max: 400 }, (pins) => expect(pins.filter((pin) => pin.isCrowded)).toEqual([]));
});

test.each([
  { min: 14, max: 35, limit: 14 },
  { min: 36, max: 79, limit: 44 },
  { min: 110, max: 400, limit: 44 },
])('at scales from $min to $max, no pin is more than $limit points from its shrine', ({ limit, ...scaleRange }) => {
  assertForLayouts(scaleRange, (pins, scale) => {
    expect(pins.filter(({ site, position }) => measureSeparation(site, position, scale) > limit)).toEqual([]);
  });
});

test.each([
  { size: 'medium', scale: 50, count: 2, expected: false },
  { size: 'medium', scale: 50, count: 3, expected: false },
  { size: 'medium', scale: 50, count: 4, expected: true },
  { size: 'small', scale: 20, count: 2, expected: true },
])('isCrowded is $expected for a group of $count $size pins', ({ size, scale, count, expected }) => {
  const pins = layOutPins(createCluster(count), scale);

  expect(pins).toMatchObject(pins.map(() => ({ size, isCrowded: expected })));
});

test('a pin without neighbours stays on its shrine', () => {
  for (const { site, position } of layOutPins(getRegionShrines('shikoku'), 100)) {
    expect(measureSeparation(site, position, 100)).toBeCloseTo(0);
  }
});

test('every pin is on its shrine at a street scale', () => {
  for (const { site, position } of layOutPins(SHRINES, 6000)) {
    expect(position.lat).toBeCloseTo(site.lat, 6);
    expect(position.lng).toBeCloseTo(site.lng, 6);
  }
});

test('pins with identical coordinates are separated', () => {
  const site = { lat: 35, lng: 135 };

  expect(layOutPins([site, site], 100).map((pin) => pin.isCrowded)).toEqual([false, false]);
});

test('separated pins keep their compass order', () => {
  const [northPin, southPin] = layOutPins(
    [
      { lat: 35.01, lng: 135 },
      { lat: 35, lng: 135 },
    ],
    100,
  );

  expect(northPin?.position.lat).toBeGreaterThan(southPin?.position.lat ?? Infinity);
});

test('quantizeScale ignores rounding noise', () => {
  expect(quantizeScale(100.2)).toBe(quantizeScale(100));
});

test.each([
  { siteCount: 1, expected: false },
  { siteCount: 2, expected: true },
])('large pins of $siteCount adjacent sites have isDisplaced $expected', ({ siteCount, expected }) => {
  const pins = layOutPins(createCluster(siteCount), 100);

  expect(pins.map((pin) => pin.isDisplaced)).toEqual(Array(siteCount).fill(expected));
});
