import { foldWidth } from '@/lib/text-width';

test('full-width letters, digits, symbols and spaces become ASCII', () => {
  expect(foldWidth('Ｈ２８．５／３　ｓｈ！～')).toBe('H28.5/3 sh!~');
});

test('kana and kanji are unchanged', () => {
  expect(foldWidth('令和元年 ｶｼﾏ カシマ 𠮷')).toBe('令和元年 ｶｼﾏ カシマ 𠮷');
});
