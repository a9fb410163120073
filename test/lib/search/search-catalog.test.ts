import { findRegion, getInnerShrines, SHRINES } from '@/lib/catalog/catalog';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { formatAddress, formatProvinceStem } from '@/lib/catalog/shrine-labels';
import { searchShrines } from '@/lib/search';
import { PREFECTURE_READINGS } from '@/lib/search/search-tables';

type ListQueries = (shrine: Shrine) => (string | undefined)[];

const HALF_WIDTH_KANA = Array.from({ length: 58 }, (_, index) => String.fromCharCode(0xff66 + index));
const HALF_WIDTH_FORMS = new Map(HALF_WIDTH_KANA.map((kana) => [kana.normalize('NFKC'), kana]));
const ALL_DEITIES = SHRINES.flatMap(({ deities }) => deities);

const convertToKatakana = (text: string) =>
  text.replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 0x60));

const convertToHalfWidth = (text: string) =>
  [...convertToKatakana(text).normalize('NFD')].map((kana) => HALF_WIDTH_FORMS.get(kana) ?? kana).join('');

/** Exchanges the two characters of each pair in `pairs`, in both directions. */
function swapCharacters(text: string, pairs: string) {
  const swaps = pairs.split(' ');
  const swap = (character: string) => swaps.find((pair) => pair.includes(character))?.replace(character, '');
  return [...text].map((character) => swap(character) ?? character).join('');
}

const listSubstrings = (text: string, length: number) =>
  Array.from({ length: text.length - length + 1 }, (_, start) => text.slice(start, start + length));

const listNames = (shrine: Shrine) => [
  shrine.nameJa,
  shrine.oldProvince,
  shrine.prefecture,
  shrine.municipality,
  ...shrine.deities.map(({ name }) => name),
];

const listReadings = (shrine: Shrine) => [
  shrine.reading,
  shrine.oldProvinceReading,
  shrine.municipalityReading,
  ...shrine.deities.map(({ reading }) => reading),
];

const listMountains = (shrine: Shrine) => getInnerShrines(shrine.id).flatMap(({ mountain }) => mountain ?? []);

const QUERY_KINDS: Record<string, ListQueries> = {
  'its name, old province, prefecture, municipality and each deity': listNames,
  'the readings of those': listReadings,
  'any two characters of those': (shrine) => listNames(shrine).flatMap((name) => listSubstrings(name, 2)),
  'any three kana of its reading': (shrine) => listSubstrings(shrine.reading, 3),
  'the reading of its prefecture': (shrine) => [PREFECTURE_READINGS[shrine.prefecture] ?? 'missing'],
  'its region': (shrine) => [findRegion(shrine.regionId)?.nameJa],
  'each alias': (shrine) => shrine.aliases.flatMap(({ name, reading }) => [name, reading]),
  'each inner shrine': (shrine) => getInnerShrines(shrine.id).flatMap(({ nameJa, reading }) => [nameJa, reading]),
  'each mountain': (shrine) => listMountains(shrine).flatMap(({ name, reading }) => [name, reading]),
  katakana: (shrine) => listReadings(shrine).map(convertToKatakana),
  'half-width katakana': (shrine) => listReadings(shrine).map(convertToHalfWidth),
  'combining voicing marks': (shrine) => listReadings(shrine).map((reading) => reading.normalize('NFD')),
  'づ, ぢ and を exchanged with ず, じ and お': (shrine) =>
    listReadings(shrine).map((reading) => swapCharacters(reading, 'づず ぢじ をお')),
  'its reading without の and が': (shrine) => [shrine.reading.replace(/[のが]/g, '')],
  'old and new kanji forms exchanged': (shrine) =>
    listNames(shrine).map((name) =>
      swapCharacters(name, '鹽塩 竈釜 氣気 國国 嚴厳 嶋島 彌弥 與与 體体 眞真 龍竜 賣売'),
    ),
  '々 expanded': (shrine) => listNames(shrine).map((name) => name.replace(/(.)々/g, '$1$1')),
  'each spelling of ヶ': (shrine) =>
    listMountains(shrine).flatMap(({ name }) => ['ケ', 'が', 'ｹ', ''].map((form) => name.replace('ヶ', form))),
  'each spelling of 之': (shrine) =>
    listNames(shrine).flatMap((name) => ['之', 'ノ', 'の', ''].map((form) => name.replace(/[之ノの]/g, form))),
  "another shrine's spelling of its deity": (shrine) =>
    ALL_DEITIES.filter(({ reading }) => shrine.deities.some((deity) => deity.reading === reading)).map(
      ({ name }) => name,
    ),
  'a deity with another honorific': (shrine) =>
    shrine.deities.flatMap(({ name }) => ['命', '尊', '大神'].map((title) => name.replace(/(命|尊|大神)$/, title))),
  'two words in either order': (shrine) => [
    `${shrine.nameJa}　${shrine.prefecture}`,
    `${shrine.oldProvince} ${shrine.reading}`,
  ],
  'two words without a space': (shrine) => [formatAddress(shrine), formatProvinceStem(shrine) + shrine.nameJa],
  'its old province and 一宮': (shrine) => [
    `${formatProvinceStem(shrine)}　一宮`,
    `${shrine.oldProvince}一之宮`,
    `${shrine.oldProvinceReading}いちのみや`,
    `${shrine.oldProvince}一の宮${shrine.nameJa}`,
  ],
  'surrounding spaces': (shrine) => [`　${shrine.nameJa} `],
  'unfinished romaji at the end': (shrine) =>
    ['m', 'ｓｈ', 'ky', 'tt'].map((tail) => shrine.reading.slice(0, 2) + tail),
};

test.each(Object.entries(QUERY_KINDS))('every shrine is found by %s', (_, listQueries) => {
  const missedQueries = SHRINES.flatMap((shrine) =>
    [...new Set(listQueries(shrine))]
      .filter((query) => query !== undefined && !searchShrines(query).some((result) => result.shrine === shrine))
      .map((query) => `${shrine.id}: ${query}`),
  );

  expect(missedQueries).toEqual([]);
});

test.each(['nameJa', 'reading'] as const)('an exact %s is ranked first', (key) => {
  const firstValues = SHRINES.map((shrine) => searchShrines(shrine[key])[0]?.shrine[key]);

  expect(firstValues).toEqual(SHRINES.map((shrine) => shrine[key]));
});
