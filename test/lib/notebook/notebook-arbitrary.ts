import fc from 'fast-check';
import { setFlags } from '@/lib/notebook/flags';
import { EMPTY_NOTEBOOK, getRecord, putRows, type Notebook } from '@/lib/notebook/notebook';
import { FLAGS } from '@/lib/notebook/rows';
import { deleteVisit, saveVisit } from '@/lib/notebook/visit-edits';
import { createSampleUuid } from '../../../dev/sample-notebooks';

// Few ids, so that two generated notebooks have rows in common.
const SHRINE_IDS = ['hitachi-kashima', 'nagato-sumiyoshi', 'chikuzen-sumiyoshi', 'not-in-catalogue'];

const dateArbitrary = fc
  .tuple(
    fc.date({ min: new Date('0600-01-01'), max: new Date('2026-12-31'), noInvalidDate: true }),
    fc.constantFrom('YYYY', 'YYYY-MM', 'YYYY-MM-DD'),
  )
  .map(([date, format]) => date.toISOString().slice(0, format.length));

const editArbitrary = fc.record({
  kind: fc.constantFrom('setFlag', 'saveVisit', 'deleteVisit'),
  shrineId: fc.constantFrom(...SHRINE_IDS),
  flag: fc.constantFrom(...FLAGS),
  isOn: fc.boolean(),
  id: fc.nat(7).map(createSampleUuid),
  date: fc.option(dateArbitrary, { nil: undefined }),
  note: fc.string({ unit: 'binary', maxLength: 500 }),
  nowMs: fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2099-01-01') }),
});

/** Any notebook that edits in the app can produce, under a clock that jumps in both directions. */
export const notebookArbitrary = fc.array(editArbitrary, { maxLength: 30, size: 'max' }).map((edits) =>
  edits.reduce((notebook: Notebook, { kind, flag, isOn, nowMs, ...visit }) => {
    if (kind === 'saveVisit') return putRows(notebook, saveVisit(notebook, visit, nowMs));
    if (kind === 'deleteVisit') return putRows(notebook, deleteVisit(notebook, visit.id, nowMs));
    return putRows(notebook, { records: [setFlags(getRecord(notebook, visit.shrineId), { [flag]: isOn }, nowMs)] });
  }, EMPTY_NOTEBOOK),
);
