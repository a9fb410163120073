import { layOutLabels } from '@/lib/map/label-layout';

const BOUNDS = { x: 0, y: 0, width: 300, height: 300 };

function createAnchor(id: string, x: number, y: number) {
  return { id, text: '鹿島神宮', x, y, radius: 14 };
}

test('a label is centred below a pin that has room', () => {
  expect(layOutLabels([createAnchor('a', 150, 150)], BOUNDS)).toMatchObject([{ x: 128, y: 166, width: 44 }]);
});

test('a label moves to the right when another pin is below', () => {
  const [label] = layOutLabels([createAnchor('a', 150, 150), createAnchor('b', 150, 180)], BOUNDS);

  expect(label).toMatchObject({ id: 'a', x: 166, y: 143 });
});

test('a label that fits nowhere inside the bounds is omitted', () => {
  expect(layOutLabels([createAnchor('a', 20, 20)], { x: 0, y: 0, width: 40, height: 40 })).toEqual([]);
});

test('a label avoids an earlier label', () => {
  const [firstLabel, secondLabel] = layOutLabels([createAnchor('a', 150, 150), createAnchor('b', 195, 150)], BOUNDS);

  expect([firstLabel?.y, secondLabel?.y]).toEqual([166, 143]);
});

test('a label avoids an area that a control covers', () => {
  const coveredArea = { x: 0, y: 170, width: 300, height: 130 };

  expect(layOutLabels([createAnchor('a', 150, 150)], BOUNDS, [coveredArea])).toMatchObject([{ x: 166, y: 143 }]);
});
