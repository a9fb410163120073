import { createVisitFormSchema } from '@/lib/notebook/visit-form';

const schema = createVisitFormSchema('2027-01-11');

test('accepts a note of 500 code points outside the Basic Multilingual Plane', () => {
  expect(schema.isValidSync({ dateText: '', note: '𠮷'.repeat(500) })).toBe(true);
});

test('refuses a note of 501 code points', () => {
  expect(() => schema.validateSync({ dateText: '', note: '𠮷'.repeat(501) })).toThrow('メモは500文字以内');
});

test('refuses a date with the message of the parser', () => {
  expect(() => schema.validateSync({ dateText: '2027/1/12', note: '' })).toThrow('未来の日付は記録できません。');
});
