import { INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '@/lib/sync/backoff';
import { NOTEBOOK_KEY } from '@/store/notebook-store';
import { advanceTimers, createDevice, createSignedInDevice } from '../support/sync-device';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T00:00:00.000Z') }));
afterEach(() => jest.restoreAllMocks());

test('without an account, an edit is queued and nothing is sent', async () => {
  const device = createDevice();

  device.setFlags({ visited: true });
  await advanceTimers(MAX_RETRY_DELAY_MS);

  expect(device.getSyncState()).toMatchObject({ status: 'noAccount', pendingChanges: 1 });
  expect(device.transport.requests).toEqual([]);
});

test('a sync records its time', async () => {
  const device = await createSignedInDevice();
  await advanceTimers(60_000);

  device.getSyncState().syncNow();
  await advanceTimers();

  expect(device.getSyncState()).toMatchObject({ status: 'idle', lastSyncAt: '2027-01-11T00:01:00.000Z' });
});

test('a first sync whose push fails records no time', async () => {
  const device = createDevice();
  device.setFlags({ visited: true });
  device.transport.fault = { endpoint: 'pushChanges', refuse: { status: 503 } };

  await device.signIn();

  expect(device.getSyncState()).toMatchObject({ status: 'error', pendingChanges: 1, lastSyncAt: undefined });
});

test('the queue and the time of the last sync survive a restart', async () => {
  const device = await createSignedInDevice();
  device.network.setOnline(false);
  device.setFlags({ visited: true });

  device.restart();

  expect(device.getSyncState()).toMatchObject({
    status: 'offline',
    pendingChanges: 1,
    lastSyncAt: '2027-01-11T00:00:00.000Z',
  });
});

test('a slow server gives the status offline after 15 s', async () => {
  const device = await createSignedInDevice();
  device.transport.fault = { delayMs: 60_000 };
  device.setFlags({ visited: true });

  await advanceTimers(14_999);
  expect(device.getSyncState().status).toBe('syncing');
  await advanceTimers(1);
  expect(device.getSyncState()).toMatchObject({ status: 'offline', pendingChanges: 1 });
});

test.each([400, 403, 429, 500, 503])('status %i gives the status error and keeps the queue', async (status) => {
  const device = await createSignedInDevice();
  device.transport.fault = { refuse: { status } };

  device.setFlags({ visited: true });
  await advanceTimers();

  expect(device.getSyncState()).toMatchObject({ status: 'error', pendingChanges: 1, failure: { status } });
});

test('a 401 gives the status noAccount and keeps the records', async () => {
  const device = await createSignedInDevice();
  device.transport.fault = { refuse: { status: 401 } };

  device.setFlags({ visited: true });
  await advanceTimers();

  expect(device.getSyncState()).toMatchObject({ status: 'noAccount', pendingChanges: 1 });
  expect(device.getRecord().visited).toBe(true);
});

test('the delay between retries doubles', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const device = await createSignedInDevice();
  device.transport.fault = { fail: 'request' };
  device.setFlags({ visited: true });

  const pushCounts = [];
  for (let step = 0; step < 7; step += 1) {
    await advanceTimers(INITIAL_RETRY_DELAY_MS);
    pushCounts.push(device.countRequests('pushChanges'));
  }

  expect(pushCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
});

test('a retry sends the queue once the server is back', async () => {
  const device = await createSignedInDevice();
  device.transport.fault = { refuse: { status: 503 } };
  device.setFlags({ visited: true });
  await advanceTimers();

  device.transport.fault = {};
  await advanceTimers(INITIAL_RETRY_DELAY_MS);

  expect(device.getSyncState()).toMatchObject({ status: 'idle', pendingChanges: 0, failure: undefined });
});

test('a failed sync is not retried in the background', async () => {
  const device = await createSignedInDevice();
  device.transport.fault = { fail: 'request' };
  device.setFlags({ visited: true });

  device.lifecycle.setForeground(false);
  await advanceTimers(MAX_RETRY_DELAY_MS);

  expect(device.countRequests('pushChanges')).toBe(1);
});

test('a failed write of the notebook gives the status error', async () => {
  const device = await createSignedInDevice();
  device.setFlags({ visited: true });

  device.storage.isFull = true;
  await advanceTimers();

  expect(device.getSyncState()).toMatchObject({ status: 'error', pendingChanges: 1, failure: { cause: 'write' } });
});

test('a sync without changes is one request and does not write the notebook', async () => {
  const device = await createSignedInDevice();
  const notebook = device.getNotebook();

  device.getSyncState().syncNow();
  await advanceTimers();

  expect(device.transport.requests).toEqual(['pullChanges']);
  expect(device.getNotebook()).toBe(notebook);
});

test('syncing an edit writes the notebook once', async () => {
  const device = await createSignedInDevice();
  device.saveVisit();
  const setValue = jest.spyOn(device.storage, 'set');

  await advanceTimers();

  expect(setValue.mock.calls.filter(([key]) => key === NOTEBOOK_KEY)).toHaveLength(1);
});

describe('with an unreadable notebook', () => {
  async function createUnreadableDevice() {
    const device = await createSignedInDevice();
    device.setFlags({ visited: true });
    await advanceTimers();
    device.storage.set(NOTEBOOK_KEY, '{"version":');
    device.transport.requests.length = 0;
    device.restart();
    await advanceTimers();
    return device;
  }

  test('nothing is sent', async () => {
    expect((await createUnreadableDevice()).transport.requests).toEqual([]);
  });

  test('starting a new notebook restores the backup', async () => {
    const device = await createUnreadableDevice();

    device.getNotebookState().archiveUnreadableText();
    await advanceTimers();

    expect(device.getRecord().visited).toBe(true);
  });
});
