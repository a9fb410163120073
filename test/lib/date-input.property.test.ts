import fc from 'fast-check';
import { formatDateInput, parseDateInput } from '@/lib/date-input';
import { isValidDate, splitDate } from '@/lib/dates/visit-date';

fc.configureGlobal({ seed: 109, numRuns: 500 });

const TODAY = '2027-01-11';

const createDayArbitrary = (min: string, max: string) =>
  fc
    .date({ min: new Date(min), max: new Date(max), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));

const pastDateArbitrary = fc
  .tuple(createDayArbitrary('0600-01-01', TODAY), fc.constantFrom('YYYY', 'YYYY-MM', 'YYYY-MM-DD'))
  .map(([day, format]) => day.slice(0, format.length));

// ICU is an independent reference for the eras. It counts 明治 from a later day, so the range starts in 1869.
const eraDayArbitrary = createDayArbitrary('1869-01-01', TODAY);
const eraFormat = new Intl.DateTimeFormat('ja-JP-u-ca-japanese', { dateStyle: 'full', timeZone: 'UTC' });
const kanjiFormat = new Intl.NumberFormat('ja-JP-u-nu-hanidec');

const formatPositionalKanji = (digits: string) => kanjiFormat.format(Number(digits));

function formatUnitKanji(digits: string) {
  const [ones = '', tens = '〇'] = [...formatPositionalKanji(digits)].reverse();
  return `${tens}十`.replace(/〇十|一/, '') + ones.replace('〇', '');
}

test('reads back the text that a picker writes', () => {
  fc.assert(
    fc.property(pastDateArbitrary, (date) => {
      expect(parseDateInput(formatDateInput(date), TODAY)).toEqual({ date });
    }),
  );
});

test('reads a 西暦 date with any separator', () => {
  const separatedDateArbitrary = pastDateArbitrary.filter((date) => date.includes('-'));
  fc.assert(
    fc.property(
      separatedDateArbitrary,
      fc.constantFrom('-', '/', '.', ' ', '／', '．', '　', ' / '),
      (date, separator) => {
        const text = Object.values(splitDate(date)).filter(Boolean).join(separator);
        expect(parseDateInput(text, TODAY)).toEqual({ date });
      },
    ),
  );
});

test('reads the 和暦 date and weekday that ICU writes, in any numerals', () => {
  const numeralFormatterArbitrary = fc.constantFrom<(digits: string) => string>(
    String,
    formatPositionalKanji,
    formatUnitKanji,
  );
  fc.assert(
    fc.property(eraDayArbitrary, numeralFormatterArbitrary, (date, format) => {
      const text = eraFormat.format(new Date(date)).replace(/\d+/g, format);
      expect(parseDateInput(text, TODAY)).toEqual({ date });
    }),
  );
});

test('refuses every day after today', () => {
  fc.assert(
    fc.property(createDayArbitrary('2027-01-12', '9999-12-31'), (date) => {
      expect(parseDateInput(date, TODAY).refusal?.cause).toBe('future');
    }),
  );
});

test('any text that is not blank is refused or gives a date that can be stored', () => {
  const tokenArbitrary = fc.constantFrom(
    ...'0123456789〇一二十廿千年月日元/. ()金',
    '2019',
    '平成',
    'R',
    '皇紀',
    '吉日',
    '元旦',
  );
  const textArbitrary = fc.oneof(fc.string({ unit: tokenArbitrary, maxLength: 8 }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(
      textArbitrary.filter((value) => value.trim() !== ''),
      (value) => {
        const { date, refusal } = parseDateInput(value, TODAY);
        expect(date === undefined ? refusal !== undefined : isValidDate(date) && date <= TODAY).toBe(true);
      },
    ),
    { numRuns: 5000 },
  );
});
