import { INITIAL_RETRY_DELAY_MS } from '@/lib/sync/backoff';
import { createFakeServer } from '../../dev/backup/fake-server';
import { createLargeNotebook, createSampleUuid } from '../../dev/sample-notebooks';
import { advanceTimers, createDevicePair, createSignedInDevice } from '../support/sync-device';

const HOUR_MS = 3_600_000;
const VISIT_ID = createSampleUuid(1);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T10:00:00.000Z') }));

test('an edit reaches another device through its live connection', async () => {
  const { phone, tablet } = await createDevicePair();

  phone.saveVisit({ id: VISIT_ID, date: '2019-05', note: '晴れ' });
  await advanceTimers();

  expect(tablet.getNotebook().visits.get(VISIT_ID)).toMatchObject({ date: '2019-05', note: '晴れ' });
});

test('a device in the background pulls only when it returns', async () => {
  const { phone, tablet } = await createDevicePair();
  tablet.lifecycle.setForeground(false);
  phone.setFlags({ visited: true });
  await advanceTimers(HOUR_MS);
  expect(tablet.getRecord().visited).toBe(false);

  tablet.lifecycle.setForeground(true);
  await advanceTimers();

  expect(tablet.getRecord().visited).toBe(true);
});

test('a deleted visit syncs as a tombstone', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.saveVisit({ id: VISIT_ID, date: '2019' });
  await advanceTimers();

  tablet.deleteVisit(VISIT_ID);
  await advanceTimers();

  expect(phone.getNotebook().visits.get(VISIT_ID)).toMatchObject({ deleted: true, precision: 'unknown' });
});

test('an edit that is uploaded hours late still reaches a device that synced in between', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.network.setOnline(false);
  phone.setFlags({ visited: true });
  await advanceTimers(HOUR_MS);
  tablet.setFlags({ wanted: true }, 'izumo-izumo');
  await advanceTimers(HOUR_MS);

  phone.network.setOnline(true);
  await advanceTimers();

  expect(tablet.getRecord().visited).toBe(true);
});

test('a flag written by a clock in 2099 can be turned off by another device', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.clockSkewMs = Date.parse('2099-01-01') - Date.now();
  phone.setFlags({ wanted: true });
  await advanceTimers();

  tablet.setFlags({ wanted: false });
  await advanceTimers();

  expect([phone.getRecord().wanted, tablet.getRecord().wanted]).toEqual([false, false]);
});

test("a stale device's later wanted flag does not erase a seal", async () => {
  const { phone, tablet } = await createDevicePair();
  tablet.network.setOnline(false);
  phone.setFlags({ seal: true });
  await advanceTimers(HOUR_MS);
  tablet.setFlags({ wanted: true });

  tablet.network.setOnline(true);
  await advanceTimers();

  expect(phone.getRecord()).toMatchObject({ visited: true, seal: true, wanted: true });
  expect(tablet.getRecord()).toEqual(phone.getRecord());
});

test('an edit made during a push is pushed afterwards', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.transport.fault = { delayMs: 1_000 };
  phone.setFlags({ wanted: true });
  await advanceTimers(500);

  phone.setFlags({ wanted: false });
  await advanceTimers(10_000);

  expect(tablet.getRecord()).toEqual(phone.getRecord());
  expect(tablet.getRecord().wanted).toBe(false);
});

test('edits made during a push share the next push', async () => {
  const device = await createSignedInDevice();
  device.transport.fault = { delayMs: 1_000 };

  for (const shrineId of ['first', 'second', 'third', 'fourth']) device.setFlags({ visited: true }, shrineId);
  await advanceTimers(10_000);

  expect(device.countRequests('pushChanges')).toBe(2);
});

test('a push whose response was lost is repeated without a duplicate', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.transport.fault = { fail: 'response' };
  phone.saveVisit();
  await advanceTimers();

  phone.transport.fault = {};
  await advanceTimers(INITIAL_RETRY_DELAY_MS);

  expect(phone.getSyncState().pendingChanges).toBe(0);
  expect(tablet.getNotebook().visits.size).toBe(1);
});

test('a device still pulls while its pushes are refused', async () => {
  const { phone, tablet } = await createDevicePair();
  tablet.transport.fault = { endpoint: 'pushChanges', refuse: { status: 500 } };
  tablet.setFlags({ wanted: true }, 'izumo-izumo');

  phone.setFlags({ visited: true });
  await advanceTimers();

  expect(tablet.getRecord().visited).toBe(true);
});

test('an accepted push leaves the queue even when the pull fails', async () => {
  const device = await createSignedInDevice();
  device.transport.fault = { endpoint: 'pullChanges', fail: 'request' };

  device.setFlags({ visited: true });
  await advanceTimers();

  expect(device.getSyncState()).toMatchObject({ status: 'offline', pendingChanges: 0 });
});

test('a new phone gets a notebook that needs several batches and pages', async () => {
  const server = createFakeServer({ pageSize: 400 });
  const oldPhone = await createSignedInDevice(server, createLargeNotebook(1_200));

  const newPhone = await createSignedInDevice(server);

  expect(newPhone.getNotebook().visits).toEqual(oldPhone.getNotebook().visits);
  expect(newPhone.getNotebook().records.size).toBe(109);
});

test('an account at its record limit still backs up visits', async () => {
  const { phone, tablet, server } = await createDevicePair();
  server.limits.records = 0;

  phone.saveVisit();
  await advanceTimers();

  expect(phone.getSyncState()).toMatchObject({ pendingChanges: 1, failure: { code: 'recordLimitExceeded' } });
  expect(tablet.getNotebook().visits.size).toBe(1);
});

test('an account at its visit limit still backs up records', async () => {
  const { phone, tablet, server } = await createDevicePair();
  server.limits.visits = 0;

  phone.saveVisit();
  await advanceTimers();

  expect(phone.getSyncState()).toMatchObject({ pendingChanges: 1, failure: { code: 'visitLimitExceeded' } });
  expect(tablet.getRecord().visited).toBe(true);
});

test('after a server restore, a device uploads the rows that the dump lacks', async () => {
  const phone = await createSignedInDevice();
  const dump = phone.server.createDump();
  phone.setFlags({ seal: true });
  await advanceTimers();
  phone.server.restoreDump(dump);
  await advanceTimers();

  await phone.signIn();

  expect((await createSignedInDevice(phone.server)).getRecord().seal).toBe(true);
});

test('after a server restore, a device pulls rows that precede its old cursor', async () => {
  const { phone, tablet, server } = await createDevicePair();
  const dump = server.createDump();
  phone.setFlags({ visited: true }, 'izumo-izumo');
  await advanceTimers();
  server.restoreDump(dump);
  const newPhone = await createSignedInDevice(server);
  newPhone.setFlags({ seal: true });
  await advanceTimers();

  await tablet.signIn();

  expect(tablet.getRecord().seal).toBe(true);
});
