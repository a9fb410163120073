import { applyLocalChanges, EMPTY_NOTEBOOK } from '@/lib/notebook/notebook';
import { addPhotos } from '@/lib/photo/photo-edits';
import { applyPulledPage, isPulledPage } from '@/lib/sync/pulled-page';
import {
  acknowledgeBatches,
  countPendingChanges,
  createPushBatches,
  EMPTY_BATCH,
  resetBackupLink,
} from '@/lib/sync/queue';
import {
  createLargeNotebook,
  createSampleRecord,
  createSampleUuid,
  createSampleVisit,
} from '../../../dev/sample-notebooks';

const RECORD = createSampleRecord('kashima', { visited: true });
const QUEUED_NOTEBOOK = applyLocalChanges(EMPTY_NOTEBOOK, { records: [RECORD] });

describe('the queue', () => {
  test('is split into batches of at most 500 rows', () => {
    const batches = createPushBatches(resetBackupLink(createLargeNotebook(1_001), 'account'));

    expect(batches.map(({ records, visits }) => records.length + visits.length)).toEqual([109, 500, 500, 1]);
  });

  test('keeps a batch of the longest notes under 2 MB', () => {
    // JSON escapes a control character as six bytes, more than any other code point needs.
    const input = { shrineId: 'a'.repeat(64), date: '2019-05-03', note: '\u0001'.repeat(500) };
    const visits = Array.from({ length: 501 }, (_, index) => createSampleVisit(input, index));

    const [batch] = createPushBatches(applyLocalChanges(EMPTY_NOTEBOOK, { visits }));

    expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThan(2_000_000);
  });

  test('loses a row that was pushed', () => {
    expect(acknowledgeBatches(QUEUED_NOTEBOOK, createPushBatches(QUEUED_NOTEBOOK)).queue.records.size).toBe(0);
  });

  test('keeps a row that was edited after it was pushed', () => {
    const batches = createPushBatches(QUEUED_NOTEBOOK);
    const editedNotebook = applyLocalChanges(QUEUED_NOTEBOOK, { records: [{ ...RECORD, wanted: true }] });

    expect(acknowledgeBatches(editedNotebook, batches).queue.records.size).toBe(1);
  });

  test("counts a photo's row and file as one change", () => {
    const { photos } = addPhotos(EMPTY_NOTEBOOK, { shrineId: 'kashima', photoIds: [createSampleUuid(1)] }, 0);

    expect(countPendingChanges(applyLocalChanges(EMPTY_NOTEBOOK, { photos }).queue)).toBe(1);
  });
});

describe('a pulled page', () => {
  const PAGE = { ...EMPTY_BATCH, records: [{ ...RECORD }], cursor: '2', hasMore: false, backupId: 'backup' };
  const SYNCED_NOTEBOOK = {
    ...QUEUED_NOTEBOOK,
    queue: EMPTY_NOTEBOOK.queue,
    backup: { accountId: 'account', backupId: 'backup', cursor: '1' },
  };

  test('of known rows moves the cursor and keeps the identity of the table', () => {
    const notebook = applyPulledPage(SYNCED_NOTEBOOK, PAGE, 'account');

    expect(notebook.backup.cursor).toBe('2');
    expect(notebook.records).toBe(SYNCED_NOTEBOOK.records);
  });

  test('of another backup discards the cursor and queues every row', () => {
    const notebook = applyPulledPage(SYNCED_NOTEBOOK, { ...PAGE, backupId: 'restored' }, 'account');

    expect(notebook.backup).toEqual({ accountId: 'account', backupId: 'restored' });
    expect([...notebook.queue.records]).toEqual(['kashima']);
  });

  test('does not queue its own rows on the first sync', () => {
    expect(applyPulledPage(EMPTY_NOTEBOOK, PAGE, 'account').queue.records.size).toBe(0);
  });

  test.each([
    ['an HTML page', '<html></html>'],
    ['a page without a cursor', { ...PAGE, cursor: undefined }],
    ['a page with an invalid row', { ...PAGE, records: [{ ...RECORD, updatedAt: 'yesterday' }] }],
  ])('is not %s', (_description, value) => {
    expect(isPulledPage(value)).toBe(false);
  });
});
