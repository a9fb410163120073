import { SHRINES } from '@/lib/catalog/catalog';
import { layOutPins, PIN_SPACINGS, quantizeScale } from '@/lib/map/pin-layout';

test.each([14, 18, 24, 36, 50, 80, 100, 400, 2400])('no two of the 109 pins cover each other at scale %d', (scale) => {
  const coveredPins = layOutPins(SHRINES, scale).filter(({ clearance, size }) => clearance < PIN_SPACINGS[size] - 1);

  expect(coveredPins).toEqual([]);
});

test.each([36, 80, 140])('every pin can be chosen at scale %d', (scale) => {
  expect(layOutPins(SHRINES, scale).filter((pin) => pin.isCrowded)).toEqual([]);
});

test.each([
  { shrineId: 'yamashiro-kamigamo', expected: true },
  { shrineId: 'ryukyu-naminoue', expected: false },
])('at the national scale, isCrowded is $expected for $shrineId', ({ shrineId, expected }) => {
  expect(layOutPins(SHRINES, 20).find((pin) => pin.site.id === shrineId)?.isCrowded).toBe(expected);
});

test('every pin is on its shrine at a street scale', () => {
  for (const { site, position } of layOutPins(SHRINES, 6000)) {
    expect(position.lat).toBeCloseTo(site.lat, 6);
    expect(position.lng).toBeCloseTo(site.lng, 6);
  }
});

test('pins with identical coordinates are separated', () => {
  const site = { lat: 35, lng: 135 };

  expect(layOutPins([site, site], 100)[0]?.clearance).toBeCloseTo(PIN_SPACINGS.large);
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
