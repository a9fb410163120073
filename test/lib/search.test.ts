import fc from 'fast-check';
import { REGIONS, SHRINES } from '@/lib/catalog/catalog';
import { searchShrines } from '@/lib/search';
import { highlightMatch } from '@/lib/search/search-highlight';
import { listOldProvinces, SUGGESTED_DEITIES } from '@/lib/search/search-suggestions';
import searchCases from '../fixtures/search-cases.json';

const searchIds = (query: string) => searchShrines(query).map(({ shrine }) => shrine.id);

describe('the model-labelled cases', () => {
  test.each(searchCases)('$kind: "$query" lists the expected shrines', ({ query, expectedIds }) => {
    expect(searchIds(query)).toEqual(expect.arrayContaining(expectedIds));
  });

  test.each(searchCases.filter((searchCase) => searchCase.expectedFirstIds))(
    '$kind: "$query" ranks an expected shrine first',
    ({ query, expectedFirstIds }) => {
      expect(expectedFirstIds).toContain(searchIds(query)[0]);
    },
  );
});

describe('a query that matches nothing', () => {
  test.each(['', '　 ', '・', 'ぬるぽ', 'あいうえお', 'zzzz', '.*', '[', '\\', '😀', '鹿島 沖縄'])('"%s"', (query) => {
    expect(searchIds(query)).toEqual([]);
  });

  test.each(['伊勢神宮', '明治神宮', '八坂神社', '春日大社'])('%s, which is not an ichinomiya', (query) => {
    expect(searchIds(query)).toEqual([]);
  });
});

describe('ranking', () => {
  test('exact names precede the same name with another suffix', () => {
    expect(searchIds('住吉神社')).toEqual(['nagato-sumiyoshi', 'chikuzen-sumiyoshi', 'settsu-sumiyoshi']);
  });

  test('a match in the name precedes a match in a deity', () => {
    const fields = searchShrines('八幡').map(({ matches }) => matches[0]?.field);

    expect(fields.lastIndexOf('name')).toBeLessThan(fields.indexOf('deity'));
  });

  test('a deity as typed precedes its other names', () => {
    const texts = searchShrines('大国主').map(({ matches }) => matches[0]?.text);

    expect(texts.lastIndexOf('大国主命')).toBeLessThan(texts.indexOf('大己貴命'));
  });
});

describe('一宮', () => {
  test.each(['一宮', '一の宮', '一之宮', 'いちのみや'])('%s alone lists every shrine', (query) => {
    expect(searchIds(query)).toHaveLength(SHRINES.length);
  });

  test('一宮市 is a municipality', () => {
    expect(searchIds('一宮市')).toEqual(['owari-masumida', 'owari-omiwa']);
  });

  test('新一の宮 lists only the shrines with that designation', () => {
    const expectedIds = SHRINES.filter(({ designation }) => designation === 'new').map(({ id }) => id);

    expect(searchIds('新一の宮')).toEqual(expectedIds);
  });
});

test.each([
  ['a wrong suffix', '鹿島神社', 'hitachi-kashima'],
  ['wrong voicing', 'たまざき', 'kazusa-tamasaki'],
  ['a name and a precinct without a space', '諏訪大社春宮', 'shinano-suwa-harumiya'],
  ['a compatibility ideograph', '寒川\uFA19\uFA4C', 'sagami-samukawa'],
  ['a variation selector', '大山祇\u{E0100}神社', 'iyo-oyamazumi'],
  ['a spelling that the catalogue lacks', '木花咲耶姫命', 'suruga-sengen'],
  ['unfinished romaji as a second word', '寒川 ｋ', 'sagami-samukawa'],
])('%s: "%s" ranks %s first', (_, query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

describe('the matched field', () => {
  test.each([
    ['鹿島', 'name', { before: '', highlighted: '鹿島', after: '神宮' }],
    ['ｶｼﾏ', 'reading', { before: '', highlighted: 'かしま', after: 'じんぐう' }],
    ['上賀茂', 'alias', { before: '', highlighted: '上賀茂', after: '神社' }],
    ['棚倉', 'municipality', { before: '東白川郡', highlighted: '棚倉', after: '町' }],
    ['タケミカヅチ', 'deity', { before: '', highlighted: '武甕槌', after: '神' }],
    ['駒ケ岳', 'mountain', { before: '', highlighted: '駒ヶ岳', after: '' }],
    ['蕨岡口の宮', 'alias', { before: '', highlighted: '蕨岡口ノ宮', after: '' }],
  ])('of "%s" is %s', (query, field, expectedText) => {
    const matches = searchShrines(query)[0]?.matches ?? [];

    expect(matches.map((match) => [match.field, highlightMatch(match)])).toEqual([[field, expectedText]]);
  });

  test('is reported for each word', () => {
    expect(searchShrines('住吉 福岡')[0]?.matches.map(({ field }) => field)).toEqual(['name', 'prefecture']);
  });
});

describe('suggestions', () => {
  test.each(SUGGESTED_DEITIES)('$name lists several shrines', ({ name }) => {
    expect(searchIds(name).length).toBeGreaterThan(1);
  });

  test('an old province lists exactly its shrines', () => {
    for (const { name: oldProvince } of REGIONS.flatMap((region) => listOldProvinces(region.id))) {
      const expectedIds = SHRINES.filter((shrine) => shrine.oldProvince === oldProvince).map(({ id }) => id);

      expect(searchIds(oldProvince)).toEqual(expectedIds);
    }
  });
});

test('for any text, each highlight keeps the whole catalogue value', () => {
  const catalogueCharacter = fc.constantFrom(...'の之ヶ々ﾞｶか神社宮山一 （k');
  const queries = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: catalogueCharacter, maxLength: 4 }));

  fc.assert(
    fc.property(queries, (query) =>
      searchShrines(query)
        .flatMap(({ matches }) => matches)
        .every((match) => {
          const { before, highlighted, after } = highlightMatch(match);
          return highlighted !== '' && before + highlighted + after === match.text;
        }),
    ),
    { seed: 109, numRuns: 300 },
  );
});

test.each(['出雲', 'いずも'])('%s lists the shrine in that old province first', (query) => {
  expect(searchShrines(query)[0]?.shrine.id).toBe('izumo-izumo');
});

test('a travel area lists the shrines of its prefectures', () => {
  const prefectures = new Set(searchShrines('山陰').map(({ shrine }) => shrine.prefecture));

  expect(prefectures).toEqual(new Set(['鳥取県', '島根県']));
});
