import { findShrine, SHRINES } from '@/lib/catalog/catalog';
import { formatCaptionName, formatDesignation, formatReading, splitNameIntoLines } from '@/lib/catalog/shrine-labels';

test.each([
  ['hitachi-kashima', '常陸国 一の宮'],
  ['chichibu-chichibu', '知知夫国 新一の宮'],
])('the designation of %s is %s', (shrineId, expected) => {
  expect(formatDesignation(findShrine(shrineId)!)).toBe(expected);
});

test.each([
  ['鳥海山大物忌神社 蕨岡口之宮', ['鳥海山大物忌神社', '蕨岡口之宮']],
  ['日前神宮・國懸神宮', ['日前神宮・', '國懸神宮']],
  ['奥宮（男体山）', ['奥宮', '（男体山）']],
])('%s breaks into %j', (name, expected) => {
  expect(splitNameIntoLines(name)).toEqual(expected);
});

test('every caption line has at most six characters', () => {
  const lines = SHRINES.flatMap((shrine) => formatCaptionName(shrine).split('\n'));

  expect(lines.filter((line) => line.length > 6)).toEqual([]);
});

test('a long reading breaks before the precinct', () => {
  expect(formatReading(findShrine('dewa-omonoimi-warabioka')!)).toBe(
    'ちょうかいさんおおものいみじんじゃ\nわらびおかくちのみや',
  );
});
