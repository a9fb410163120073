import fc from 'fast-check';
import { createBlankRecord, setFlags } from '@/lib/notebook/flags';
import { isSealPhoto, isShrineRecord, isVisit } from '@/lib/notebook/row-validation';
import { FLAGS } from '@/lib/notebook/rows';
import { mergePhoto, mergeRecord, mergeVisit } from '@/lib/sync/merge';
import { INVALID_ROWS, PHOTO_MERGES, RECORD_MERGES, VALID_ROWS, VISIT_MERGES } from '../../fixtures/sync-vector-cases';

describe('the vectors that the server also runs', () => {
  const VALIDATORS = { records: isShrineRecord, visits: isVisit, photos: isSealPhoto };

  test.each(RECORD_MERGES)('record: $name', ({ stored, incoming, expected }) => {
    expect(mergeRecord(incoming, stored)).toEqual(expected);
  });

  test.each(VISIT_MERGES)('visit: $name', ({ stored, incoming, expected }) => {
    expect(mergeVisit(incoming, stored)).toEqual(expected);
  });

  test.each(PHOTO_MERGES)('photo: $name', ({ stored, incoming, expected }) => {
    expect(mergePhoto(incoming, stored)).toEqual(expected);
  });

  test.each(VALID_ROWS)('valid: $name', ({ table, row }) => {
    expect(VALIDATORS[table](row)).toBe(true);
  });

  test.each(INVALID_ROWS)('invalid: $name', ({ table, row }) => {
    expect(VALIDATORS[table](row)).toBe(false);
  });
});

describe('mergeRecord', () => {
  const PARAMETERS = { seed: 109, numRuns: 500 };
  const editArbitrary = fc.record({ flag: fc.constantFrom(...FLAGS), value: fc.boolean(), nowMs: fc.nat(6) });
  const recordArbitrary = fc
    .array(editArbitrary, { maxLength: 4 })
    .map((edits) =>
      edits.reduce(
        (record, { flag, value, nowMs }) => setFlags(record, { [flag]: value }, nowMs),
        createBlankRecord('kashima'),
      ),
    );

  test('does not depend on the order of the records', () => {
    const property = fc.property(recordArbitrary, recordArbitrary, recordArbitrary, (first, second, third) => {
      expect(mergeRecord(mergeRecord(first, second), third)).toEqual(mergeRecord(mergeRecord(third, second), first));
    });
    fc.assert(property, PARAMETERS);
  });

  test('never gives a seal without a visit', () => {
    const property = fc.property(recordArbitrary, recordArbitrary, (first, second) => {
      expect(mergeRecord(first, second)).not.toMatchObject({ seal: true, visited: false });
    });
    fc.assert(property, PARAMETERS);
  });
});
