import { EMPTY_NOTEBOOK, putRows } from '@/lib/notebook/notebook';
import { NOTEBOOK_LIMITS } from '@/lib/notebook/notebook-limits';
import { createNotebookStore, NOTEBOOK_KEY } from '@/store/notebook-store';
import { createFakeStorage } from '../../dev/fakes/storage';
import { createSampleRecord, createSampleVisit } from '../../dev/sample-notebooks';

const CHANGES = {
  records: [createSampleRecord('izumo-izumo', { seal: true })],
  visits: [createSampleVisit({ shrineId: 'izumo-izumo', date: '2019-05' })],
};

describe('saving changes', () => {
  test('is one write', () => {
    const storage = createFakeStorage();

    createNotebookStore(storage).getState().saveChanges(CHANGES);

    expect(storage.writeCount).toBe(1);
  });

  test('survives a restart, with the queue', () => {
    const storage = createFakeStorage();
    createNotebookStore(storage).getState().saveChanges(CHANGES);

    const { notebook } = createNotebookStore(storage).getState();

    expect([...notebook.visits.values()]).toEqual(CHANGES.visits);
    expect([...notebook.queue.records]).toEqual(['izumo-izumo']);
  });

  test('changes nothing when the write fails', () => {
    const store = createNotebookStore(Object.assign(createFakeStorage(), { isFull: true }));

    expect(store.getState().saveChanges(CHANGES)).toEqual({ cause: 'write' });
    expect(store.getState().notebook).toBe(EMPTY_NOTEBOOK);
  });
});

describe('a notebook at the record limit', () => {
  const records = Array.from({ length: NOTEBOOK_LIMITS.records }, (_, index) =>
    createSampleRecord(`shrine-${index}`, { wanted: true }),
  );
  const createFullStore = () => createNotebookStore(createFakeStorage(putRows(EMPTY_NOTEBOOK, { records })));

  test('refuses an addition', () => {
    expect(createFullStore().getState().saveChanges(CHANGES)).toEqual({ cause: 'limit', table: 'records' });
  });

  test('accepts an update', () => {
    const update = { records: [createSampleRecord('shrine-0', { visited: true })] };

    expect(createFullStore().getState().saveChanges(update)).toBeUndefined();
  });
});

describe('an unreadable stored value', () => {
  const TRUNCATED_TEXT = '{"version":1,"records":[';

  function createUnreadableStore() {
    const storage = createFakeStorage();
    storage.set(NOTEBOOK_KEY, TRUNCATED_TEXT);
    return { storage, store: createNotebookStore(storage) };
  }

  test('is never overwritten', () => {
    const { storage, store } = createUnreadableStore();

    store.getState().saveChanges(CHANGES);

    expect(storage.getString(NOTEBOOK_KEY)).toBe(TRUNCATED_TEXT);
  });

  test('is kept under another key when a new notebook is started', () => {
    const { storage, store } = createUnreadableStore();

    store.getState().archiveUnreadableText();
    store.getState().saveChanges(CHANGES);

    expect([...storage.values.values()]).toEqual([TRUNCATED_TEXT, expect.stringContaining('izumo-izumo')]);
  });
});
