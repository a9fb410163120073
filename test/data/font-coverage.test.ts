import { execFileSync } from 'node:child_process';
import { INNER_SHRINES, SHRINES } from '@/lib/catalog/catalog';

const FONT_PATH = 'node_modules/@expo-google-fonts/shippori-mincho/700Bold/ShipporiMincho_700Bold.ttf';
const SUPPORTED_CHARACTERS = new Set(
  execFileSync(process.execPath, ['test/data/print-font-characters.mjs', FONT_PATH], { encoding: 'utf8' }),
);

test.each([
  ['shrine', SHRINES.map((shrine) => shrine.nameJa)],
  ['deity', SHRINES.flatMap((shrine) => shrine.deities.map((deity) => deity.name))],
  ['province', SHRINES.map((shrine) => shrine.oldProvince)],
  ['inner shrine', INNER_SHRINES.map((site) => site.nameJa)],
  ['distant-worship point', INNER_SHRINES.flatMap((site) => site.distantWorship?.name ?? [])],
])('Shippori Mincho has a glyph for every character of the %s names', (_description, names) => {
  expect([...names.join('')].filter((character) => !SUPPORTED_CHARACTERS.has(character))).toEqual([]);
});
