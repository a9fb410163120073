import dayjs from 'dayjs';
import { foldDateCharacters, normalizeDateNotation } from '@/lib/dates/date-notation';
import { getWeekday } from '@/lib/dates/date-reading';
import { ERAS, type Era } from '@/lib/dates/japanese-era';
import {
  EARLIEST_YEAR,
  formatDate,
  getPrecision,
  isFutureDate,
  isValidDate,
  joinDate,
  splitDate,
} from '@/lib/dates/visit-date';

export type RefusalCause =
  'unreadable' | 'missingYear' | 'missingEra' | 'outsideEra' | 'nonexistent' | 'tooEarly' | 'future' | 'wrongWeekday';

export type DateRefusal = { cause: RefusalCause; message: string };

/** Blank text has neither `date` nor `refusal`: it stands for an unknown date. */
export type DateInputResult = { date?: string; refusal?: DateRefusal };

const DAYS_AGO = new Map([
  ['今日', 0],
  ['きょう', 0],
  ['本日', 0],
  ['昨日', 1],
  ['きのう', 1],
  ['一昨日', 2],
  ['おととい', 2],
]);

const ERA_READINGS: Record<string, string> = {
  M: 'めいじ',
  T: 'たいしょう',
  S: 'しょうわ',
  H: 'へいせい',
  R: 'れいわ',
};
const IMPERIAL_CALENDAR_NAME = '皇紀';
const IMPERIAL_YEAR_OFFSET = 660;

const WORSHIP_SUFFIX = /\s*[参奉登]拝$/;
const WEEKDAY_SUFFIX =
  /\(\s*(?:祝日?[・/])?([日月火水木金土]?)(?:曜日?)?[・/]?(?:祝日?)?\s*\)$|([日月火水木金土])曜日?$/;
const SEPARATED_DATE = /^(\D*)(\d{1,4})(?:年|[年-](\d{1,2})(?:月|[月-](\d{1,2})日?)?)?$/;
// Six digits without an era are not read: 201105 could be 2011-05 or 2020-11-05.
const COMPACT_DATE = /^(\D*)(\d{4}|\d{2})(\d{2})(\d{2})$/;
const DATE_WITHOUT_YEAR = /^(0?[1-9]|1[0-2])(月|[月-]\d{1,2}日?)$/;
// 1103 is far more likely November 3 than the year 1103, which can be written 1103年.
const COMPACT_DATE_WITHOUT_YEAR = /^(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])$/;

function createRefusal(cause: RefusalCause, message: string): DateInputResult {
  return { refusal: { cause, message } };
}

const UNREADABLE = createRefusal('unreadable', '日付として読み取れません。\n年・月・日の順に入力してください。');

function findEra(prefix: string): Era | undefined {
  const name = prefix.toUpperCase().replace(/-$/, '');
  return ERAS.find((era) => [era.name, era.name[0], era.initial, ERA_READINGS[era.initial]].includes(name));
}

/** Returns the Gregorian year as a `date` of year precision. `prefix` is the text before `digits`. */
function parseYear(prefix: string, digits: string): DateInputResult {
  const year = Number(digits);
  if (prefix === '') {
    return digits.length > 2
      ? { date: joinDate({ year }) }
      : createRefusal('missingEra', '元号がありません。\n元号を付けるか、西暦4桁にしてください。');
  }
  if (prefix === IMPERIAL_CALENDAR_NAME) return { date: joinDate({ year: Math.max(year - IMPERIAL_YEAR_OFFSET, 0) }) };

  const era = findEra(prefix);
  if (!era) return UNREADABLE;
  // Only the year is checked against the era, because 平成31年5月 was written before 令和 was announced.
  const yearOffset = splitDate(era.firstDay).year - 1;
  const lastEraYear = splitDate(era.lastDay).year - yearOffset;
  if (year < 1) return createRefusal('outsideEra', `${era.name}は元年（1年）からです。`);
  if (year > lastEraYear) return createRefusal('outsideEra', `${era.name}は${lastEraYear}年までです。`);
  return { date: joinDate({ year: year + yearOffset }) };
}

function parseNotation(notation: string): DateInputResult {
  if (DATE_WITHOUT_YEAR.test(notation) || COMPACT_DATE_WITHOUT_YEAR.test(notation)) {
    return createRefusal('missingYear', '年がありません。\n年から入力してください。');
  }
  const match = SEPARATED_DATE.exec(notation) ?? COMPACT_DATE.exec(notation);
  if (!match) return UNREADABLE;
  const [, prefix = '', yearDigits = '', month, day] = match;
  const { date: year, refusal } = parseYear(prefix, yearDigits);
  if (refusal) return { refusal };
  return {
    date: joinDate({
      year: Number(year),
      month: month ? Number(month) : undefined,
      day: day ? Number(day) : undefined,
    }),
  };
}

function validateDate(date: string, weekday: string | undefined, today: string): DateInputResult {
  if (splitDate(date).year < EARLIEST_YEAR) {
    return createRefusal('tooEarly', `西暦${EARLIEST_YEAR}年より前の日付は記録できません。`);
  }
  if (!isValidDate(date)) return createRefusal('nonexistent', `存在しない日付です。\n（${formatDate(date)}）`);
  if (isFutureDate(date, today)) return createRefusal('future', '未来の日付は記録できません。');
  if (weekday && getPrecision(date) === 'day' && weekday !== getWeekday(date)) {
    return createRefusal('wrongWeekday', `曜日が合いません。\n${formatDate(date)}は${getWeekday(date)}曜日です。`);
  }
  return { date };
}

/** Reads a date typed in 西暦 or 和暦 at any precision; docs/dates.md lists the forms. `today` is `YYYY-MM-DD`. */
export function parseDateInput(text: string, today: string): DateInputResult {
  const trimmedText = foldDateCharacters(text).trim();
  if (trimmedText === '') return {};

  const dateText = trimmedText.replace(WORSHIP_SUFFIX, '');
  const daysAgo = DAYS_AGO.get(dateText);
  if (daysAgo !== undefined) return { date: dayjs(today).subtract(daysAgo, 'day').format('YYYY-MM-DD') };

  const [, bracketedWeekday, plainWeekday] = WEEKDAY_SUFFIX.exec(dateText) ?? [];
  const { date, refusal } = parseNotation(normalizeDateNotation(dateText.replace(WEEKDAY_SUFFIX, '')));
  return date === undefined ? { refusal } : validateDate(date, bracketedWeekday ?? plainWeekday, today);
}

/** Returns the text that `parseDateInput` reads back as `date`. */
export function formatDateInput(date: string | undefined): string {
  return date === undefined ? '' : formatDate(date);
}
