import { randomUUID } from 'node:crypto';
import { buildBulkChanges, type BulkEntry } from '@/lib/bulk-entry/bulk-entry';
import { EMPTY_NOTEBOOK, putRows } from '@/lib/notebook/notebook';
import type { RowBatch } from '@/lib/notebook/rows';
import { createSampleRecord, createSampleVisit } from '../../../dev/sample-notebooks';

const shrineId = 'hitachi-kashima';
const storedVisit = createSampleVisit({ shrineId, date: '2019-05' });

function buildChanges(entry: Partial<BulkEntry>, storedRows: Partial<RowBatch> = {}) {
  const entries = [{ shrineId, seal: false, dates: [], ...entry }];
  return buildBulkChanges(putRows(EMPTY_NOTEBOOK, storedRows), entries, { nowMs: Date.now(), createUuid: randomUUID });
}

test('an entry without a date marks the shrine and creates no visit', () => {
  expect(buildChanges({})).toMatchObject({ records: [{ shrineId, visited: true, seal: false }], visits: [] });
});

test('a seal also marks the shrine visited', () => {
  expect(buildChanges({ seal: true }).records).toMatchObject([{ visited: true, seal: true }]);
});

test('a stored seal stays on', () => {
  const records = [createSampleRecord(shrineId, { seal: true })];

  expect(buildChanges({ seal: false }, { records }).records).toMatchObject([{ seal: true }]);
});

test('a first visit clears the wanted flag', () => {
  const records = [createSampleRecord(shrineId, { wanted: true })];

  expect(buildChanges({}, { records }).records).toMatchObject([{ wanted: false }]);
});

test('a stored date is not added again', () => {
  const { visits } = buildChanges({ dates: ['2019-05', '2016'] }, { visits: [storedVisit] });

  expect(visits).toMatchObject([{ date: '2016', precision: 'year' }]);
});

test('a date entered twice is added once', () => {
  expect(buildChanges({ dates: ['2016', '2016'] }).visits).toHaveLength(1);
});

test('the same date at another shrine is added', () => {
  const { visits } = buildChanges({ shrineId: 'shimosa-katori', dates: ['2019-05'] }, { visits: [storedVisit] });

  expect(visits).toMatchObject([{ shrineId: 'shimosa-katori', date: '2019-05' }]);
});
