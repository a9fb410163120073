import fc from 'fast-check';
import { SHRINES } from '@/lib/catalog/catalog';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { getViewportPoint } from '@/lib/map/map-camera';
import { layOutPins, PIN_TARGET_SIZE, quantizeScale, type PinPlacement } from '@/lib/map/pin-layout';
import { CROWDED_PIN_SCALE, findIntendedPin } from '@/lib/map/pin-press';

type Pin = PinPlacement<Shrine>;

const VIEWPORT = { width: 320, height: 384 };
const CENTER = { lat: 35, lng: 135 };

test('a touch on a crowded pin chooses it, whichever overlapping target reports the press', () => {
  fc.assert(
    fc.property(fc.integer({ min: 11, max: 79 }), fc.constantFrom(...SHRINES), (scale, shrine) => {
      const camera = { center: CENTER, scale };
      const pins = layOutPins(SHRINES, scale);
      const getPoint = (pin: Pin) => getViewportPoint(pin.position, camera, VIEWPORT);
      const touchedPin = pins[SHRINES.indexOf(shrine)] as Pin;
      const touchPoint = getPoint(touchedPin);
      const isTargetTouched = (pin: Pin) =>
        Math.max(Math.abs(getPoint(pin).x - touchPoint.x), Math.abs(getPoint(pin).y - touchPoint.y)) <=
        PIN_TARGET_SIZE / 2;

      for (const reportedPin of pins.filter(isTargetTouched)) {
        expect(findIntendedPin({ reportedPin, touchPoint }, pins, camera, VIEWPORT)).toBe(touchedPin);
      }
    }),
    { seed: 1 },
  );
});

test.each([
  { description: 'no touch', touchPoint: undefined },
  { description: 'an earlier touch elsewhere', touchPoint: { x: 0, y: 0 } },
])('with $description, the reported pin is chosen', ({ touchPoint }) => {
  const camera = { center: CENTER, scale: 20 };
  const pins = layOutPins(SHRINES, camera.scale);
  const reportedPin = pins.find(({ site }) => site.id === 'yamashiro-kamigamo') as Pin;

  expect(findIntendedPin({ reportedPin, touchPoint }, pins, camera, VIEWPORT)).toBe(reportedPin);
});

test.each([
  { namePrefix: '諏訪大社', expectedCount: 4 },
  { namePrefix: '若狭', expectedCount: 2 },
])('a zoom to any pin of $namePrefix shows all $expectedCount, ready to open', ({ namePrefix, expectedCount }) => {
  const pins = layOutPins(SHRINES, quantizeScale(CROWDED_PIN_SCALE));
  const groupPins = pins.filter(({ site }) => site.nameJa.startsWith(namePrefix));

  for (const { site } of groupPins) {
    const camera = { center: site, scale: CROWDED_PIN_SCALE };
    const selectablePins = groupPins.filter(({ position, isCrowded }) => {
      const { x, y } = getViewportPoint(position, camera, { width: 0, height: 0 });
      return !isCrowded && Math.hypot(x, y) < VIEWPORT.width / 2 - PIN_TARGET_SIZE;
    });
    expect(selectablePins).toHaveLength(expectedCount);
  }
  expect(groupPins).toHaveLength(expectedCount);
});

test('after a zoom, no pin of the catalogue is crowded', () => {
  expect(layOutPins(SHRINES, quantizeScale(CROWDED_PIN_SCALE)).filter((pin) => pin.isCrowded)).toEqual([]);
});
