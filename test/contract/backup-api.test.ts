import sharp from 'sharp';
import type { SealPhoto } from '@/lib/notebook/rows';
import { MAX_PHOTO_BYTES } from '@/lib/photo/photo-limits';
import { createSampleRecord, createSampleUuid, createSampleVisit } from '../../dev/sample-notebooks';
import { INVALID_ROWS, PHOTO_MERGES, RECORD_MERGES, VALID_ROWS, VISIT_MERGES } from '../fixtures/sync-vector-cases';
import { startFakeBackend, startRealBackend, type Backend } from './backends';
import { createClient, getValue } from './client';

const RECORD = createSampleRecord('kashima', { seal: true });
const VISIT = createSampleVisit({ shrineId: 'kashima', date: '2019-05' });
const { createdAt } = VISIT;
const PHOTO: SealPhoto = {
  id: createSampleUuid(1),
  shrineId: 'kashima',
  createdAt,
  updatedAt: createdAt,
  deleted: false,
};
const MERGES = [
  ...RECORD_MERGES.map((vector) => ({ ...vector, table: 'records' as const })),
  ...VISIT_MERGES.map((vector) => ({ ...vector, table: 'visits' as const })),
  ...PHOTO_MERGES.map((vector) => ({ ...vector, table: 'photos' as const })),
];

const createRefusal = (status: number, code?: string) => ({ failure: { cause: 'refused', status, code } });
const createRange = (start: number, length: number) => Array.from({ length }, (_, index) => start + index);
const createVisits = (start: number, length: number) =>
  createRange(start, length).map((index) => createSampleVisit({ shrineId: 'kashima' }, index));
const createJpeg = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();

describe.each([
  ['the fake server', startFakeBackend],
  ['the real server', startRealBackend],
])('%s', (_name, startBackend) => {
  let backend: Backend;
  let client: Awaited<ReturnType<typeof createClient>>;

  beforeAll(async () => (backend = await startBackend()));
  afterAll(() => backend.stop());
  beforeEach(async () => (client = await createClient(backend)));

  describe('sessions', () => {
    test('a second sign-in reaches the same account', async () => {
      expect((await createClient(backend, client.subject)).accountId).toBe(client.accountId);
    });

    test("another account's rows are not pulled", async () => {
      await client.pushChanges({ records: [RECORD] });

      expect((await (await createClient(backend)).pullChanges()).records).toEqual([]);
    });

    test('signing out revokes only that session', async () => {
      const otherDevice = await createClient(backend, client.subject);

      getValue(await client.signOut());

      expect(await client.tryPullChanges()).toEqual(createRefusal(401, 'invalidSession'));
      expect((await otherDevice.tryPullChanges()).failure).toBeUndefined();
    });

    test('deleting the account revokes every session', async () => {
      const otherDevice = await createClient(backend, client.subject);

      getValue(await client.deleteAccount());

      expect(await otherDevice.tryPullChanges()).toEqual(createRefusal(401, 'invalidSession'));
    });

    test('a deleted account returns empty', async () => {
      await client.pushChanges({ records: [RECORD] });
      await client.deleteAccount();

      const page = await (await createClient(backend, client.subject)).pullChanges();

      expect(page.records).toEqual([]);
    });

    test('a deleted account returns with a new backupId', async () => {
      const { backupId } = await client.pullChanges();
      await client.deleteAccount();

      const page = await (await createClient(backend, client.subject)).pullChanges();

      expect(page.backupId).not.toBe(backupId);
    });
  });

  describe('rows', () => {
    test.each(VALID_ROWS)('stores unchanged: $name', async ({ table, row }) => {
      await client.pushChanges({ [table]: [row] });

      expect((await client.pullChanges())[table]).toEqual([row]);
    });

    test.each(INVALID_ROWS)('refuses: $name', async ({ table, row }) => {
      expect(await client.tryPushChanges({ [table]: [row] })).toEqual(createRefusal(422, 'invalidRequest'));
    });

    test.each(MERGES)('merges $table: $name', async ({ table, stored, incoming, expected }) => {
      await client.pushChanges({ [table]: [stored] });
      await client.pushChanges({ [table]: [incoming] });

      expect((await client.pullChanges())[table]).toEqual([expected]);
    });

    test('a cursor selects only later changes', async () => {
      await client.pushChanges({ records: [RECORD] });
      const { cursor } = await client.pullChanges();
      await client.pushChanges({ visits: [VISIT] });

      expect(await client.pullChanges(cursor)).toMatchObject({ records: [], visits: [VISIT], hasMore: false });
    });

    test('a repeated push does not move the cursor', async () => {
      await client.pushChanges({ records: [RECORD] });
      const { cursor } = await client.pullChanges();
      await client.pushChanges({ records: [RECORD] });

      expect((await client.pullChanges(cursor)).cursor).toBe(cursor);
    });

    test('a push that loses makes its sender pull the winner', async () => {
      await client.pushChanges({ visits: [VISIT] });
      const { cursor } = await client.pullChanges();
      await client.pushChanges({ visits: [{ ...VISIT, note: '同時の編集' }] });

      expect((await client.pullChanges(cursor)).visits).toEqual([VISIT]);
    });

    test('a pull of more than 2,000 rows has a second page', async () => {
      for (const index of createRange(0, 5)) await client.pushChanges({ visits: createVisits(index * 500, 500) });

      const firstPage = await client.pullChanges();
      const secondPage = await client.pullChanges(firstPage.cursor);

      expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
      expect([...firstPage.visits, ...secondPage.visits]).toEqual(createVisits(0, 2_500));
    });

    test('a push of 501 rows is refused', async () => {
      const outcome = await client.tryPushChanges({ records: [RECORD], visits: createVisits(0, 500) });

      expect(outcome).toEqual(createRefusal(422, 'invalidRequest'));
    });

    test.each([
      ['records', 'recordLimitExceeded', (index: number) => ({ ...RECORD, shrineId: `shrine-${index}` })],
      ['photos', 'photoLimitExceeded', (index: number) => ({ ...PHOTO, id: createSampleUuid(index) })],
    ])('a push past 1,000 %s is refused as a whole', async (table, code, createRow) => {
      for (const start of [0, 500])
        await client.pushChanges({ [table]: createRange(start, 500).map<object>(createRow) });

      expect(await client.tryPushChanges({ visits: [VISIT], [table]: [createRow(1_000)] })).toEqual(
        createRefusal(409, code),
      );
      expect((await client.pullChanges()).visits).toEqual([]);
    });
  });

  describe('photo files', () => {
    beforeEach(() => client.pushChanges({ photos: [PHOTO] }));

    test('an uploaded file is downloaded unchanged', async () => {
      const jpeg = await createJpeg();
      getValue(await client.uploadPhoto(PHOTO.id, jpeg));

      expect([...getValue(await client.downloadPhoto(PHOTO.id))]).toEqual([...jpeg]);
    });

    test('a file that has not been uploaded is 404', async () => {
      expect(await client.downloadPhoto(PHOTO.id)).toEqual(createRefusal(404));
    });

    test('an upload announces its row again', async () => {
      const { cursor } = await client.pullChanges();
      await client.uploadPhoto(PHOTO.id, await createJpeg());

      expect((await client.pullChanges(cursor)).photos).toEqual([PHOTO]);
    });

    test('a tombstone removes the file', async () => {
      await client.uploadPhoto(PHOTO.id, await createJpeg());
      await client.pushChanges({ photos: [{ ...PHOTO, deleted: true }] });

      expect(await client.downloadPhoto(PHOTO.id)).toEqual(createRefusal(404));
    });

    test("another account's photo id is 404", async () => {
      await client.uploadPhoto(PHOTO.id, await createJpeg());
      const otherAccount = await createClient(backend);

      expect(await otherAccount.downloadPhoto(PHOTO.id)).toEqual(createRefusal(404));
      expect(await otherAccount.uploadPhoto(PHOTO.id, await createJpeg())).toEqual(createRefusal(404, 'photoNotFound'));
    });

    test('a file that is no JPEG is refused', async () => {
      expect(await client.uploadPhoto(PHOTO.id, Buffer.from('GIF89a'))).toEqual(createRefusal(415, 'invalidPhoto'));
    });

    test('a file over 5 MB is refused', async () => {
      const bytes = Buffer.concat([await createJpeg()], MAX_PHOTO_BYTES + 1);

      expect(await client.uploadPhoto(PHOTO.id, bytes)).toEqual(createRefusal(413, 'bodyTooLarge'));
    });
  });

  describe('the live connection', () => {
    test('announces a change after connecting and after a push', async () => {
      const connection = client.openConnection();
      expect(await connection.readEvent()).toBe('change');

      await client.pushChanges({ records: [RECORD] });

      expect(await connection.readEvent()).toBe('change');
      connection.close();
    });

    test('closes when its session is revoked', async () => {
      const connection = client.openConnection();
      await connection.readEvent();

      await client.signOut();

      expect(await connection.readEvent()).toBe('invalidSession');
    });
  });
});
