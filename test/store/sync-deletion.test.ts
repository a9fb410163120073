import { EMPTY_NOTEBOOK } from '@/lib/notebook/notebook';
import { advanceTimers, createSignedInDevice, createSyncedPair } from '../support/sync-device';

beforeEach(() => jest.useFakeTimers());

describe('deleting the backup', () => {
  async function createPairWithDeletedBackup() {
    const pair = await createSyncedPair();
    await pair.phone.getSyncState().deleteBackup();
    await advanceTimers();
    return pair;
  }

  test('removes the account from the server', async () => {
    const { server } = await createPairWithDeletedBackup();

    expect(server.accounts.size).toBe(0);
  });

  test('signs every device out', async () => {
    const { phone, tablet } = await createPairWithDeletedBackup();

    expect([phone.getSyncState().status, tablet.getSyncState().status]).toEqual(['noAccount', 'noAccount']);
  });

  test("keeps every device's records", async () => {
    const { phone, tablet } = await createPairWithDeletedBackup();

    expect([phone.getRecord().seal, tablet.getRecord().seal]).toEqual([true, true]);
  });

  test('counts every row as pending again', async () => {
    const { phone } = await createSyncedPair();

    await phone.getSyncState().deleteBackup();

    expect(phone.getSyncState()).toMatchObject({ pendingChanges: 2, lastSyncAt: undefined });
  });

  test('changes nothing when the server is unreachable', async () => {
    const { phone } = await createSyncedPair();
    phone.transport.fault = { fail: 'request' };

    expect(await phone.getSyncState().deleteBackup()).toEqual({ cause: 'unreachable' });
    expect(phone.getSyncState()).toMatchObject({ status: 'idle', pendingChanges: 0 });
  });

  test('lets another device create a complete backup later', async () => {
    const { phone, tablet, server } = await createSyncedPair();
    await phone.getSyncState().deleteBackup();

    await tablet.signIn();

    expect((await createSignedInDevice(server)).photoFiles.files.size).toBe(1);
  });
});

describe('erasing a device', () => {
  async function createErasedPair() {
    const pair = await createSyncedPair();
    await pair.phone.getSyncState().signOut();
    pair.phone.getSyncState().eraseNotebook();
    return pair;
  }

  test('removes its rows, queue, backup link and photo files', async () => {
    const { phone } = await createErasedPair();

    phone.restart();

    expect(phone.getNotebook()).toEqual(EMPTY_NOTEBOOK);
    expect(phone.photoFiles.files.size).toBe(0);
    expect(phone.getSyncState().lastSyncAt).toBeUndefined();
  });

  test('writes no tombstone, so signing in restores everything', async () => {
    const { phone, tablet } = await createErasedPair();

    await phone.signIn();

    expect(phone.getNotebook()).toEqual(tablet.getNotebook());
    expect(phone.photoFiles.files.size).toBe(1);
  });

  test('keeps the photo files when the notebook cannot be written', async () => {
    const { phone } = await createSyncedPair();
    await phone.getSyncState().signOut();
    phone.storage.isFull = true;

    expect(phone.getSyncState().eraseNotebook()).toEqual({ cause: 'write' });
    expect(phone.photoFiles.files.size).toBe(1);
  });
});
