import { countBy, sortBy } from 'lodash-es';
import { findRegion, REGIONS, SHRINES } from '@/lib/catalog/catalog';
import { findDuplicates, findIds, HIRAGANA_PATTERN, isInJapan } from './catalog-helpers';

// 五畿七道. The provinces of 新一の宮 follow the province that they were part of, or end the list.
const PROVINCE_ORDER = [
  '山城 大和 河内 和泉 摂津',
  '伊賀 伊勢 志摩 尾張 三河 遠江 駿河 伊豆 甲斐 相模 武蔵 知知夫 安房 上総 下総 常陸',
  '近江 美濃 飛騨 信濃 上野 下野 陸奥 岩代 陸中 津軽 出羽',
  '若狭 越前 加賀 能登 越中 越後 佐渡',
  '丹波 丹後 但馬 因幡 伯耆 出雲 石見 隠岐',
  '播磨 美作 備前 備中 備後 安芸 周防 長門',
  '紀伊 淡路 阿波 讃岐 伊予 土佐',
  '筑前 筑後 豊前 豊後 肥前 肥後 日向 大隅 薩摩 壱岐 対馬',
  '蝦夷 琉球',
].flatMap((circuit) => circuit.split(' ').map((province) => `${province}国`));

test('lists 109 shrines', () => {
  expect(SHRINES).toHaveLength(109);
});

test('each region has its expected shrine count', () => {
  expect(countBy(SHRINES, 'regionId')).toEqual({
    hokkaido: 1,
    tohoku: 9,
    kanto: 13,
    chubu: 28,
    kinki: 22,
    chugoku: 16,
    shikoku: 4,
    kyushu: 15,
    okinawa: 1,
  });
});

test('six shrines are designated new and the rest historical', () => {
  expect(countBy(SHRINES, 'designation')).toEqual({ historical: 103, new: 6 });
});

test('shrine ids are unique', () => {
  expect(findDuplicates(SHRINES.map((shrine) => shrine.id))).toEqual([]);
});

test('every regionId resolves', () => {
  expect(findIds(SHRINES, (shrine) => !findRegion(shrine.regionId))).toEqual([]);
});

test('every reading is hiragana', () => {
  const readings = SHRINES.flatMap((shrine) => [
    shrine.reading,
    shrine.oldProvinceReading,
    shrine.municipalityReading,
    ...[...shrine.aliases, ...shrine.deities].map(({ reading }) => reading),
  ]);

  expect(readings.filter((reading) => !HIRAGANA_PATTERN.test(reading))).toEqual([]);
});

test('every shrine has a deity', () => {
  expect(findIds(SHRINES, (shrine) => shrine.deities.length === 0)).toEqual([]);
});

test('every shrine is in Japan', () => {
  expect(findIds(SHRINES, (shrine) => !isInJapan(shrine))).toEqual([]);
});

test('no two shrines share coordinates', () => {
  expect(findDuplicates(SHRINES.map(({ lat, lng }) => `${lat},${lng}`))).toEqual([]);
});

test('every oldProvince is a known province', () => {
  expect(findIds(SHRINES, (shrine) => !PROVINCE_ORDER.includes(shrine.oldProvince))).toEqual([]);
});

test('shrines are sorted by region, then by 五畿七道', () => {
  const expectedOrder = sortBy(
    SHRINES,
    (shrine) => REGIONS.findIndex((region) => region.id === shrine.regionId),
    (shrine) => PROVINCE_ORDER.indexOf(shrine.oldProvince),
  );

  expect(SHRINES.map((shrine) => shrine.id)).toEqual(expectedOrder.map((shrine) => shrine.id));
});

test('every social link has a known kind', () => {
  const kinds = ['web', 'x', 'instagram', 'facebook', 'youtube'];

  expect(findIds(SHRINES, (shrine) => shrine.socials.some(({ kind }) => !kinds.includes(kind)))).toEqual([]);
});

test('a shrine has at most one social link of each kind', () => {
  expect(findIds(SHRINES, (shrine) => findDuplicates(shrine.socials.map(({ kind }) => kind)).length > 0)).toEqual([]);
});
