import { EMPTY_NOTEBOOK, putRows } from '@/lib/notebook/notebook';
import { summarizeImport } from '@/lib/record-file/import-summary';
import { createSampleVisit } from '../../../dev/sample-notebooks';
import { createLocalRecord, SHRINE_ID } from '../../support/record-file';

const EARLIER = '2026-03-01T00:00:00.000Z';
const LATER = '2026-06-01T00:00:00.000Z';
const SAMPLE_VISIT = createSampleVisit({ shrineId: SHRINE_ID, date: '2019-05' });

const sealRecord = createLocalRecord({ seal: true }, LATER);

test('counts only the flags that are off here', () => {
  const notebook = putRows(EMPTY_NOTEBOOK, { records: [createLocalRecord({ visited: true }, EARLIER)] });

  expect(summarizeImport(notebook, { records: [sealRecord], visits: [] }).totals).toMatchObject({
    visited: 0,
    seal: 1,
  });
});

test('counts added and updated visits apart', () => {
  const notebook = putRows(EMPTY_NOTEBOOK, { visits: [SAMPLE_VISIT] });
  const visits = [SAMPLE_VISIT, createSampleVisit({ shrineId: SHRINE_ID }, 1)];

  expect(summarizeImport(notebook, { records: [], visits }).totals).toMatchObject({
    addedVisits: 1,
    updatedVisits: 1,
  });
});

test('counts a shrine that the catalogue lacks apart from the totals', () => {
  const records = [{ ...sealRecord, shrineId: 'not-in-catalogue' }];

  expect(summarizeImport(EMPTY_NOTEBOOK, { records, visits: [] })).toMatchObject({
    totals: { visited: 0 },
    unknownRowCount: 1,
  });
});
