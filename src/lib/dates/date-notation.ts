import { foldWidth } from '@/lib/text-width';

/** Rewrites the ways of writing a Japanese date to one notation: ASCII digits with 年, 月, 日 or a hyphen. */

const MONTH_NAMES = [
  '正月|睦月',
  '如月',
  '弥生',
  '卯月',
  '皐月|皋月',
  '水無月',
  '文月',
  '葉月',
  '長月',
  '神無月|神在月',
  '霜月',
  '師走',
];

/** Indexed by value. Each entry lists the common form, then the formal (大字) and old forms. */
const DIGIT_FORMS = ['〇○◯零', '一壱壹', '二弐貳', '三参參', '四肆', '五伍', '六陸', '七漆', '八捌', '九玖'];

type Replacement = [pattern: RegExp, replacement: string];

/** The single characters that an IME offers for an era or a bracketed weekday. */
const LIGATURES: Record<string, string> = {
  '㍾': '明治',
  '㍽': '大正',
  '㍼': '昭和',
  '㍻': '平成',
  '㋿': '令和',
  '㈰': '(日)',
  '㈪': '(月)',
  '㈫': '(火)',
  '㈬': '(水)',
  '㈭': '(木)',
  '㈮': '(金)',
  '㈯': '(土)',
  '㈷': '(祝)',
};

const WORD_REPLACEMENTS: Replacement[] = [
  // 西暦 marks bare digits as a year.
  [/(西暦\s*\d{4})$/, '$1年'],
  // 参拝 is removed before 参 is read as a digit.
  [/西暦|参拝日?:?|奉拝|登拝/g, ''],
  ...MONTH_NAMES.map((names, index): Replacement => [new RegExp(names), `${index + 1}月`]),
  ...DIGIT_FORMS.map((forms, value): Replacement => [new RegExp(`[${forms}]`, 'g'), String(value)]),
  [/拾/g, '十'],
  [/[廿卄]/g, '2十'],
  [/[卅丗]/g, '3十'],
];

const NOTATION_REPLACEMENTS: Replacement[] = [
  // A space separates two numbers, and means nothing anywhere else.
  [/(\d)\s+(?=\d)/g, '$1-'],
  [/\s/g, ''],
  [/[/.,、､。｡・･‐–—―−ーｰ]/g, '-'],
  [/([年月日])-/g, '$1'],
  [/年?\(?[甲乙丙丁戊己庚辛壬癸][子丑寅卯辰巳午未申酉戌亥]\)?[年歳]?/, '年'],
  [/(?<=^|年)(1月)?元[旦日]/, '1月1日'],
  [/(?<=^|年)(12月)?大晦日/, '12月31日'],
  [/朔日?/, '1日'],
  [/元/, '1'],
  [/(吉祥?日|吉旦|[上中下初]旬)?(頃|ごろ)?-?$/, ''],
];

const NUMERAL_WITH_UNITS = /^(?:([1-9]?)千)?(?:([1-9]?)百)?(?:([1-9]?)十)?([1-9])?$/;

/** Converts `2十8` to `28`. A malformed `numeral` is returned unchanged. */
function convertUnitNumeral(numeral: string): string {
  const digits = NUMERAL_WITH_UNITS.exec(numeral)?.slice(1);
  if (!digits) return numeral;
  // An absent unit is a zero, and a unit without a multiplier is a one.
  return String(Number(digits.map((digit: string | undefined) => (digit === '' ? '1' : (digit ?? '0'))).join('')));
}

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

/** Converts full-width forms to ASCII and spells out `LIGATURES`. */
export function foldDateCharacters(text: string): string {
  return [...foldWidth(text)].map((character) => LIGATURES[character] ?? character).join('');
}

/** Converts 平成廿八年皐月朔日 to 平成28年5月1日. `text` comes from `foldDateCharacters`. Unknown words stay. */
export function normalizeDateNotation(text: string): string {
  const textWithDigits = applyReplacements(text, WORD_REPLACEMENTS).replace(/[\d十百千]+/g, convertUnitNumeral);
  return applyReplacements(textWithDigits, NOTATION_REPLACEMENTS);
}
