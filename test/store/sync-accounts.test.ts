import { createFakeServer } from '../../dev/backup/fake-server';
import {
  advanceTimers,
  createDevice,
  createDevicePair,
  createSignedInDevice,
  createSyncedPair,
} from '../support/sync-device';

beforeEach(() => jest.useFakeTimers());

describe('signing in', () => {
  test('adds the records made before the first sign-in to the account', async () => {
    const phone = createDevice();
    phone.setFlags({ seal: true });

    await phone.signIn();

    expect((await createSignedInDevice(phone.server)).getRecord().seal).toBe(true);
  });

  test('lasts across a restart', async () => {
    const device = await createSignedInDevice();

    device.restart();
    await advanceTimers();

    expect(device.getSyncState().status).toBe('idle');
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['failed', 'platform'],
  ] as const)('sends nothing when the system sheet has %s', async (result, cause) => {
    const device = createDevice();
    device.backup.identity.result = result;

    expect(await device.signIn()).toEqual({ cause });
    expect(device.transport.requests).toEqual([]);
  });

  test('fails when the server is unreachable', async () => {
    const device = createDevice();
    device.network.setOnline(false);

    expect(await device.signIn()).toEqual({ cause: 'unreachable' });
    expect(device.getSyncState().status).toBe('noAccount');
  });

  test('fails when the session cannot be stored', async () => {
    const device = createDevice();
    device.backup.secureStorage.set = () => Promise.reject(new Error('The keychain is unavailable.'));

    expect(await device.signIn()).toEqual({ cause: 'write' });
    expect(device.getSyncState().status).toBe('noAccount');
  });
});

describe('signing out', () => {
  test('keeps the records and the photos', async () => {
    const { phone } = await createSyncedPair();

    await phone.getSyncState().signOut();

    expect(phone.getRecord().seal).toBe(true);
    expect(phone.photoFiles.files.size).toBe(1);
  });

  test('revokes the session on the server', async () => {
    const device = await createSignedInDevice();

    await device.getSyncState().signOut();

    expect(device.transport.requests).toEqual(['deleteSession']);
  });

  test('works offline and lasts across a restart', async () => {
    const device = await createSignedInDevice();
    device.network.setOnline(false);

    await device.getSyncState().signOut();
    device.restart();

    expect(device.getSyncState().status).toBe('noAccount');
  });

  test('discards the response to an earlier request', async () => {
    const { phone, tablet } = await createDevicePair();
    tablet.transport.fault = { delayMs: 1_000 };
    phone.setFlags({ visited: true });
    await advanceTimers(500);

    await tablet.getSyncState().signOut();
    await advanceTimers(1_000);

    expect(tablet.getRecord().visited).toBe(false);
  });

  test("follows a revocation of the app's access on the platform", async () => {
    const device = await createSignedInDevice();

    device.backup.identity.revokeAccess();
    await advanceTimers();

    expect(device.getSyncState().status).toBe('noAccount');
  });
});

describe('signing in to a different account', () => {
  const OTHER_SHRINE_ID = 'izumo-izumo';

  async function createConflict() {
    const server = createFakeServer();
    const otherDevice = createDevice(server);
    otherDevice.setFlags({ visited: true }, OTHER_SHRINE_ID);
    await otherDevice.signIn('other');
    const phone = await createSignedInDevice(server);
    phone.setFlags({ seal: true });
    await advanceTimers();
    await phone.getSyncState().signOut();
    await phone.signIn('other');
    return { phone, otherDevice };
  }

  test('syncs nothing until the user chooses, also after a restart', async () => {
    const { phone } = await createConflict();
    phone.transport.requests.length = 0;

    phone.restart();
    phone.setFlags({ wanted: true });
    phone.getSyncState().syncNow();
    await advanceTimers();

    expect(phone.getSyncState()).toMatchObject({ status: 'noAccount', hasAccountConflict: true });
    expect(phone.transport.requests).toEqual([]);
  });

  test('merging gives both devices both notebooks', async () => {
    const { phone, otherDevice } = await createConflict();

    phone.getSyncState().mergeNotebook();
    await advanceTimers();

    expect(phone.getNotebook().records.size).toBe(2);
    expect(otherDevice.getNotebook().records).toEqual(phone.getNotebook().records);
  });

  test("erasing leaves only the new account's records", async () => {
    const { phone, otherDevice } = await createConflict();

    phone.getSyncState().eraseNotebook();
    await advanceTimers();

    for (const device of [phone, otherDevice]) {
      expect([...device.getNotebook().records.keys()]).toEqual([OTHER_SHRINE_ID]);
    }
  });

  test('cancelling lets the first account resume', async () => {
    const { phone } = await createConflict();

    await phone.getSyncState().signOut();
    await phone.signIn('pilgrim');

    expect(phone.getSyncState()).toMatchObject({ status: 'idle', hasAccountConflict: false });
  });
});
