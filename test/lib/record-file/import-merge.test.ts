import fc from 'fast-check';
import { EMPTY_NOTEBOOK, getLiveRows, getRecord, putRows, type Notebook } from '@/lib/notebook/notebook';
import { FLAGS, type Flags, type ShrineRecord, type Visit } from '@/lib/notebook/rows';
import { selectExportedRows, type ExportedRows } from '@/lib/record-file/export-file';
import { buildImportChanges } from '@/lib/record-file/import-merge';
import { createSampleVisit } from '../../../dev/sample-notebooks';
import { createLocalRecord, SHRINE_ID } from '../../support/record-file';
import { notebookArbitrary } from '../notebook/notebook-arbitrary';

const EARLIER = '2026-03-01T00:00:00.000Z';
const LATER = '2026-06-01T00:00:00.000Z';
const LATER_PLUS_1_MS = '2026-06-01T00:00:00.001Z';
const SAMPLE_VISIT = createSampleVisit({ shrineId: SHRINE_ID, date: '2019-05' });

const importRows = (notebook: Notebook, rows: Partial<ExportedRows>) =>
  putRows(notebook, buildImportChanges(notebook, { records: [], visits: [], ...rows }));

function importFlags(local: ShrineRecord | undefined, flags: Partial<Flags>, updatedAt: string) {
  const notebook = putRows(EMPTY_NOTEBOOK, { records: local && [local] });
  const imported = { shrineId: SHRINE_ID, visited: false, seal: false, wanted: false, ...flags, updatedAt };
  return getRecord(importRows(notebook, { records: [imported] }), SHRINE_ID);
}

function importVisit(local: Partial<Visit>, imported: Partial<Visit>) {
  const notebook = putRows(EMPTY_NOTEBOOK, { visits: [{ ...SAMPLE_VISIT, ...local }] });
  return importRows(notebook, { visits: [{ ...SAMPLE_VISIT, ...imported }] }).visits.get(SAMPLE_VISIT.id);
}

describe('flags', () => {
  test("only the flags that are on are timestamped, with the file's updatedAt", () => {
    expect(importFlags(undefined, { wanted: true }, EARLIER)).toMatchObject({
      updatedAt: EARLIER,
      flagUpdatedAt: { visited: null, seal: null, wanted: EARLIER },
    });
  });

  test('a seal implies visited', () => {
    expect(importFlags(undefined, { seal: true }, EARLIER)).toMatchObject({ seal: true, visited: true });
  });

  test('visited does not clear wanted', () => {
    const local = createLocalRecord({ wanted: true }, EARLIER);

    expect(importFlags(local, { visited: true }, LATER)).toMatchObject({ visited: true, wanted: true });
  });

  test('a flag that overrides a later local edit is timestamped 1 ms after that edit', () => {
    const local = createLocalRecord({ wanted: false }, LATER);

    expect(importFlags(local, { wanted: true }, EARLIER).flagUpdatedAt.wanted).toBe(LATER_PLUS_1_MS);
  });

  test('a new seal also timestamps a visited flag that is already on', () => {
    const local = createLocalRecord({ visited: true }, EARLIER);

    expect(importFlags(local, { seal: true }, LATER).flagUpdatedAt).toMatchObject({ visited: LATER, seal: LATER });
  });
});

describe('visits', () => {
  test('a newer version replaces the local one', () => {
    expect(importVisit({ updatedAt: EARLIER }, { note: 'file', updatedAt: LATER })?.note).toBe('file');
  });

  test('an older version is ignored', () => {
    expect(importVisit({ note: 'local', updatedAt: LATER }, { updatedAt: EARLIER })?.note).toBe('local');
  });

  test('a deleted visit is restored 1 ms after its tombstone', () => {
    const restored = importVisit({ deleted: true, updatedAt: LATER }, { updatedAt: EARLIER });

    expect(restored).toEqual({ ...SAMPLE_VISIT, updatedAt: LATER_PLUS_1_MS });
  });

  test('a tombstone in the file deletes nothing', () => {
    expect(importVisit({ updatedAt: EARLIER }, { deleted: true, updatedAt: LATER })?.deleted).toBe(false);
  });

  test('a visit does not set visited', () => {
    expect(importRows(EMPTY_NOTEBOOK, { visits: [SAMPLE_VISIT] }).records.size).toBe(0);
  });

  test('the newest of two rows with one id is kept', () => {
    const newest = { ...SAMPLE_VISIT, updatedAt: LATER };

    expect(getLiveRows(importRows(EMPTY_NOTEBOOK, { visits: [newest, SAMPLE_VISIT] }).visits)).toEqual([newest]);
  });
});

describe('for any notebook and any export', () => {
  function assertProperty(check: (notebook: Notebook, rows: ExportedRows) => void) {
    fc.assert(fc.property(notebookArbitrary, notebookArbitrary.map(selectExportedRows), check), { seed: 109 });
  }

  test('importing twice changes nothing', () => {
    assertProperty((notebook, rows) => {
      expect(buildImportChanges(importRows(notebook, rows), rows)).toEqual({ records: [], visits: [] });
    });
  });

  test('every flag that is on in either stays on', () => {
    assertProperty((notebook, rows) => {
      const merged = importRows(notebook, rows);
      for (const record of [...notebook.records.values(), ...rows.records]) {
        expect(FLAGS.filter((flag) => record[flag] && !getRecord(merged, record.shrineId)[flag])).toEqual([]);
      }
    });
  });

  test('the live visits are those of both', () => {
    assertProperty((notebook, rows) => {
      const collectIds = (visits: Visit[]) => new Set(visits.map(({ id }) => id));

      expect(collectIds(getLiveRows(importRows(notebook, rows).visits))).toEqual(
        collectIds([...getLiveRows(notebook.visits), ...rows.visits]),
      );
    });
  });
});
