import { INNER_SHRINES, SHRINES } from '@/lib/catalog/catalog';

const PARAGRAPHS = [
  ...SHRINES.flatMap(({ note, access }) => [
    note,
    access.transport,
    access.parking,
    access.approach,
    access.sealGuidance,
  ]),
  ...INNER_SHRINES.flatMap((site) => [
    site.season,
    site.route,
    site.cautions,
    site.distantWorship?.note,
    ...site.history.map((claim) => claim.text),
  ]),
].filter((paragraph) => paragraph !== undefined);

test.each([
  ['fare or fee', /\d円|無料|有料/],
  ['parking capacity', /\d台/],
  ['phone number', /0\d{1,4}-\d{1,4}-\d{4}|0\d{9}/],
  ['full-width digit', /[０-９]/],
  ['half-width parenthesis', /[()]/],
])('no paragraph contains a %s', (_description, pattern) => {
  expect(PARAGRAPHS.filter((paragraph) => pattern.test(paragraph))).toEqual([]);
});

test('every paragraph ends with 。', () => {
  expect(PARAGRAPHS.filter((paragraph) => !paragraph.endsWith('。'))).toEqual([]);
});
