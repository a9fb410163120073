import fc from 'fast-check';
import { EMPTY_NOTEBOOK, getLiveRows, putRows, type Notebook } from '@/lib/notebook/notebook';
import { formatExportFileName, selectExportedRows, serializeExport } from '@/lib/record-file/export-file';
import { parseImportText } from '@/lib/record-file/import-file';
import { buildImportChanges } from '@/lib/record-file/import-merge';
import { createNotebookStore } from '@/store/notebook-store';
import { createFakeStorage } from '../../../dev/fakes/storage';
import { createSampleVisit } from '../../../dev/sample-notebooks';
import sampleExport from '../../fixtures/export-schema-1.json';
import { notebookArbitrary } from '../notebook/notebook-arbitrary';

const NOW_MS = Date.parse(sampleExport.exportedAt);

/** Imports `text` into an empty store, and returns what a restart would load. */
function importIntoEmptyStore(text: string) {
  const result = parseImportText(text, NOW_MS);
  if ('refusal' in result) throw new Error(`The file was refused: ${JSON.stringify(result.refusal)}`);
  const storage = createFakeStorage();
  createNotebookStore(storage).getState().saveChanges(buildImportChanges(EMPTY_NOTEBOOK, result.rows));
  return createNotebookStore(storage).getState().notebook;
}

const listMarkedRecords = (notebook: Notebook) =>
  selectExportedRows(notebook).records.filter(({ visited, wanted }) => visited || wanted);

test('the file name has the date without separators', () => {
  expect(formatExportFileName('2027-01-01')).toBe('ichinomiya-20270101.json');
});

test('a schema 1 file imports whole', () => {
  const notebook = importIntoEmptyStore(JSON.stringify(sampleExport));

  expect(selectExportedRows(notebook)).toEqual({ records: sampleExport.records, visits: sampleExport.visits });
});

test('a note with U+FFFD is not taken for a wrong encoding', () => {
  const visit = createSampleVisit({ shrineId: 'hitachi-kashima', note: '要\uFFFD石' });

  const notebook = importIntoEmptyStore(serializeExport(putRows(EMPTY_NOTEBOOK, { visits: [visit] }), NOW_MS));

  expect(getLiveRows(notebook.visits)).toEqual([visit]);
});

test('export, then import into an empty store, restores every flag and live visit', () => {
  fc.assert(
    fc.property(notebookArbitrary, (notebook) => {
      const restored = importIntoEmptyStore(serializeExport(notebook, NOW_MS));

      expect(listMarkedRecords(restored)).toEqual(listMarkedRecords(notebook));
      expect([...restored.visits.values()]).toEqual(getLiveRows(notebook.visits));
    }),
    { seed: 109 },
  );
});
