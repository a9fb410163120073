import fc from 'fast-check';
import { EMPTY_NOTEBOOK } from '@/lib/notebook/notebook';
import { isShrineRecord, isVisit } from '@/lib/notebook/row-validation';
import { IMPORT_SIZE_LIMIT_BYTES, parseImportText, readImportFile } from '@/lib/record-file/import-file';
import { buildImportChanges } from '@/lib/record-file/import-merge';
import sampleExport from '../../fixtures/export-schema-1.json';
import { formatExport } from '../../support/record-file';

const NOW_MS = Date.parse('2027-01-11T03:00:00.000Z');
const SAMPLE_TEXT = JSON.stringify(sampleExport, undefined, 2);
const SAMPLE_RESULT = { rows: { records: sampleExport.records, visits: sampleExport.visits } };
const [sampleRecord] = sampleExport.records;
const [sampleVisit] = sampleExport.visits;

const parseVisit = (overrides: object) =>
  parseImportText(formatExport({ records: [], visits: [{ ...sampleVisit, ...overrides }] }), NOW_MS);
const createVisitResult = (overrides: object) => ({
  rows: { records: [], visits: [{ ...sampleVisit, ...overrides }] },
});

test.each([
  ['a byte-order mark', `\uFEFF${SAMPLE_TEXT}`],
  ['CRLF', SAMPLE_TEXT.replaceAll('\n', '\r\n')],
  ['other indentation', JSON.stringify(sampleExport, undefined, '\t')],
  ['an unknown top-level key', formatExport({ device: 'phone' })],
  ['an unknown key in a record', SAMPLE_TEXT.replaceAll('"seal"', '"flagUpdatedAt": 1, "seal"')],
  ['an unknown key in a visit', SAMPLE_TEXT.replaceAll('"precision"', '"weather": "晴", "precision"')],
])('%s makes no difference', (_, text) => {
  expect(parseImportText(text, NOW_MS)).toEqual(SAMPLE_RESULT);
});

test.each([
  [{ id: sampleVisit?.id.toUpperCase() }, {}],
  [{ updatedAt: '2026-11-05T18:00:00+09:00' }, {}],
  [{ updatedAt: '2026-11-05 09:00:00.000999Z' }, {}],
  [{ updatedAt: '2026-11-05T01:00:00-0800' }, {}],
  [{ note: ' 要石　' }, { note: '要石' }],
  [{ note: null }, { note: undefined }],
  [{ note: '要\0石\uD800' }, { note: '要石' }],
  [
    { date: null, precision: 'unknown' },
    { date: undefined, precision: 'unknown' },
  ],
])('a visit with %j is normalised', (overrides, expectedOverrides) => {
  expect(parseVisit(overrides)).toEqual(createVisitResult(expectedOverrides));
});

test.each([
  ['a note of 500 code points', { note: '𠮷'.repeat(500) }],
  ['a date that is today in another time zone', { date: '2027-01-12' }],
  ['a date saved under a clock in the future', { date: '2099-01-01', updatedAt: '2099-01-01T00:00:00.000Z' }],
])('%s is accepted', (_, overrides) => {
  expect(parseVisit(overrides)).toEqual(createVisitResult(overrides));
});

test.each([
  ['a blank file', ' \n', { cause: 'empty' }],
  ['CSV', '神社,参拝日', { cause: 'notJson' }],
  ["another app's file", formatExport({ app: 'another-app' }), { cause: 'otherApp' }],
  ['a JSON array', '[]', { cause: 'otherApp' }],
  ['a newer schema', formatExport({ schema: 2, records: {} }), { cause: 'newerSchema' }],
  ['a missing schema', formatExport({ schema: undefined }), { cause: 'invalidKey', key: 'schema' }],
  ['a missing table', formatExport({ visits: undefined }), { cause: 'invalidKey', key: 'visits' }],
  ['undecodable bytes', SAMPLE_TEXT.replace('奥参道', '\uFFFD'), { cause: 'encoding' }],
  ['a row that is null', formatExport({ records: [null] }), { cause: 'invalidRow', table: 'records', rowIndex: 0 }],
])('%s is refused', (_, text, refusal) => {
  expect(parseImportText(text, NOW_MS)).toEqual({ refusal });
});

test('a file that is truncated anywhere is refused as malformed', () => {
  const results = [...SAMPLE_TEXT].map((_, index) => parseImportText(SAMPLE_TEXT.slice(0, index + 1), NOW_MS));

  expect(new Set(results.map((result) => JSON.stringify(result)))).toEqual(
    new Set([JSON.stringify({ refusal: { cause: 'malformed' } })]),
  );
});

test('an invalid record is reported with its index, field and shrine', () => {
  const text = formatExport({ records: [sampleRecord, { ...sampleRecord, seal: 'true' }] });

  expect(parseImportText(text, NOW_MS)).toEqual({
    refusal: { cause: 'invalidRow', table: 'records', rowIndex: 1, field: 'seal', shrineId: 'hitachi-kashima' },
  });
});

test.each([
  ['id', '1'],
  ['shrineId', '鹿島神宮'],
  ['date', '2019-02-30'],
  ['date', '0599-12-31'],
  ['date', '2027-01-13'],
  ['precision', 'month'],
  ['note', '𠮷'.repeat(501)],
  ['createdAt', '2026-02-30T00:00:00.000Z'],
  ['updatedAt', '2026-11-05T09:00:00'],
  ['updatedAt', '2026-11-05T25:00:00Z'],
  ['updatedAt', '3000-01-01T00:00:00.000Z'],
  ['deleted', 0],
])('an invalid %s in a visit is refused (case %#)', (field, value) => {
  expect(parseVisit({ [field]: value })).toMatchObject({ refusal: { cause: 'invalidRow', table: 'visits', field } });
});

test.each([
  ['records', sampleRecord],
  ['visits', sampleVisit],
])('any JSON value in a field of %s is refused or gives rows that can be stored', (table, sampleRow) => {
  const anyValue = fc.oneof(fc.jsonValue(), fc.constantFrom(...Object.values<unknown>(sampleRow ?? {})));
  let acceptedCount = 0;

  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(sampleRow ?? {})), anyValue, (field, value) => {
      const result = parseImportText(formatExport({ [table]: [{ ...sampleRow, [field]: value }] }), NOW_MS);
      if ('refusal' in result) return;
      acceptedCount += 1;
      const { records, visits } = buildImportChanges(EMPTY_NOTEBOOK, result.rows);
      expect(records.filter((record) => !isShrineRecord(record))).toEqual([]);
      expect([...result.rows.visits, ...visits].filter((visit) => !isVisit(visit))).toEqual([]);
    }),
    { seed: 109, numRuns: 500 },
  );

  expect(acceptedCount).toBeGreaterThan(0);
});

describe('readImportFile', () => {
  test('reads a file of exactly the size limit', async () => {
    const source = { byteCount: IMPORT_SIZE_LIMIT_BYTES, readText: () => Promise.resolve(SAMPLE_TEXT) };

    expect(await readImportFile(source, NOW_MS)).toEqual(SAMPLE_RESULT);
  });

  test('refuses a larger file without reading it', async () => {
    const source = { byteCount: IMPORT_SIZE_LIMIT_BYTES + 1, readText: jest.fn() };

    expect(await readImportFile(source, NOW_MS)).toEqual({ refusal: { cause: 'tooLarge' } });
    expect(source.readText).not.toHaveBeenCalled();
  });

  test('refuses a file that cannot be read', async () => {
    const source = { byteCount: 1, readText: () => Promise.reject(new Error('Permission denied.')) };

    expect(await readImportFile(source, NOW_MS)).toEqual({ refusal: { cause: 'unreadable' } });
  });
});
