import fc from 'fast-check';
import { applyLocalChanges, EMPTY_NOTEBOOK } from '@/lib/notebook/notebook';
import { parseNotebook, serializeNotebook } from '@/lib/notebook/notebook-serialization';
import { createSampleRecord, createSampleVisit } from '../../../dev/sample-notebooks';
import storedNotebook from '../../fixtures/stored-notebook-version-1.json';

test('a stored value of version 1 opens whole', () => {
  const notebook = parseNotebook(JSON.stringify(storedNotebook));

  expect(JSON.parse(serializeNotebook(notebook))).toEqual(storedNotebook);
});

test('any saved note and shrine id survive a round trip', () => {
  const shrineId = fc.oneof(fc.stringMatching(/^[a-z0-9-]{1,64}$/), fc.constant('constructor'));
  const note = fc.string({ unit: fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code)) });

  fc.assert(
    fc.property(fc.array(fc.record({ shrineId, note })), (inputs) => {
      const notebook = applyLocalChanges(EMPTY_NOTEBOOK, {
        records: inputs.map((input) => createSampleRecord(input.shrineId, { visited: true })),
        visits: inputs.map(createSampleVisit),
      });
      expect(parseNotebook(serializeNotebook(notebook))).toEqual(notebook);
    }),
    { seed: 1 },
  );
});

test.each([
  ['a newer version', { version: 2 }],
  ['a missing table', { visits: undefined }],
  ['a missing queue', { queue: undefined }],
  ['an impossible date', { visits: [{ ...storedNotebook.visits[0], date: '2019-02-30' }] }],
  ['a flag that is not a boolean', { records: [{ ...storedNotebook.records[0], seal: 'yes' }] }],
])('%s is refused', (_, overrides) => {
  expect(() => parseNotebook(JSON.stringify({ ...storedNotebook, ...overrides }))).toThrow(TypeError);
});
