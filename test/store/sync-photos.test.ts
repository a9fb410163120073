import { INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '@/lib/sync/backoff';
import { advanceTimers, createDevicePair, createSignedInDevice, JPEG_BYTES, SHRINE_ID } from './sync-device';

beforeEach(() => jest.useFakeTimers());

test('a photo added offline reaches another device', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.network.setOnline(false);
  const photoId = await phone.addPhoto();

  phone.network.setOnline(true);
  await advanceTimers();

  expect(tablet.photoFiles.files.get(photoId)).toEqual(JPEG_BYTES);
  expect(phone.getSyncState()).toMatchObject({ status: 'idle', pendingChanges: 0 });
});

test("a deletion removes the other device's file", async () => {
  const { phone, tablet } = await createDevicePair();
  const photoId = await phone.addPhoto();
  await advanceTimers();

  phone.deletePhoto(photoId);
  await advanceTimers();

  expect(tablet.photoFiles.files.size).toBe(0);
});

test('a photo is pending until its file is uploaded', async () => {
  const device = await createSignedInDevice();
  device.transport.fault = { endpoint: 'uploadPhoto', delayMs: 60_000 };

  await device.addPhoto();
  await advanceTimers(30_000);

  expect(device.getSyncState()).toMatchObject({ status: 'syncing', pendingChanges: 1 });
});

test('a slow upload does not delay a record', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.transport.fault = { endpoint: 'uploadPhoto', delayMs: 60_000 };
  await phone.addPhoto();
  await advanceTimers(1_000);

  phone.setFlags({ wanted: true });
  await advanceTimers();

  expect(tablet.getRecord().wanted).toBe(true);
});

test.each(['request', 'response'] as const)('an upload that loses its %s is retried', async (fail) => {
  const { phone, tablet } = await createDevicePair();
  phone.transport.fault = { endpoint: 'uploadPhoto', fail };
  const photoId = await phone.addPhoto();
  await advanceTimers();
  expect(phone.getSyncState()).toMatchObject({ status: 'offline', pendingChanges: 1 });

  phone.transport.fault = {};
  await advanceTimers(MAX_RETRY_DELAY_MS);

  expect(phone.getSyncState()).toMatchObject({ status: 'idle', pendingChanges: 0 });
  expect(tablet.photoFiles.files.has(photoId)).toBe(true);
});

test('the live message of an upload whose response was lost does not cut its backoff short', async () => {
  const device = await createSignedInDevice();
  device.transport.fault = { endpoint: 'uploadPhoto', fail: 'response' };

  await device.addPhoto();
  await advanceTimers();

  expect(device.countRequests('uploadPhoto')).toBe(1);
});

test('a manual sync retries a failed upload at once', async () => {
  const device = await createSignedInDevice();
  device.transport.fault = { endpoint: 'uploadPhoto', fail: 'request' };
  await device.addPhoto();
  await advanceTimers();

  device.transport.fault = {};
  device.getSyncState().syncNow();
  await advanceTimers();

  expect(device.getSyncState().pendingChanges).toBe(0);
});

test('an upload that is interrupted by a restart is sent again', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.transport.fault = { endpoint: 'uploadPhoto', fail: 'request' };
  const photoId = await phone.addPhoto();
  await advanceTimers();

  phone.transport.fault = {};
  phone.restart();
  await advanceTimers();

  expect(tablet.photoFiles.files.has(photoId)).toBe(true);
});

test('a file that has not been uploaded yet is no error, and is not requested on each sync', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.transport.fault = { endpoint: 'uploadPhoto', fail: 'request' };
  await phone.addPhoto();
  await advanceTimers();

  tablet.getSyncState().syncNow();
  await advanceTimers();

  expect(tablet.getSyncState().status).toBe('idle');
  expect(tablet.countRequests('downloadPhoto')).toBe(1);
});

test('a file that arrives while its 404 is in flight is fetched', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.transport.fault = { endpoint: 'uploadPhoto', fail: 'request' };
  tablet.transport.fault = { endpoint: 'downloadPhoto', delayMs: 10_000 };
  const photoId = await phone.addPhoto();
  await advanceTimers();

  phone.transport.fault = {};
  await advanceTimers(20_000);

  expect(tablet.photoFiles.files.has(photoId)).toBe(true);
});

test('a photo that is deleted during its download leaves no file', async () => {
  const { phone, server } = await createDevicePair();
  const photoId = await phone.addPhoto();
  await advanceTimers();
  const tablet = await createSignedInDevice(server);
  tablet.photoFiles.files.clear();
  tablet.transport.fault = { endpoint: 'downloadPhoto', delayMs: 10_000 };
  tablet.restart();
  await advanceTimers(1_000);

  phone.deletePhoto(photoId);
  await advanceTimers(10_000);

  expect(tablet.photoFiles.files.size).toBe(0);
});

test('a photo that another device deleted before its upload leaves the queue', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.transport.fault = { endpoint: 'uploadPhoto', fail: 'request' };
  const photoId = await phone.addPhoto();
  await advanceTimers();

  tablet.deletePhoto(photoId);
  await advanceTimers(INITIAL_RETRY_DELAY_MS);

  expect(phone.getSyncState()).toMatchObject({ status: 'idle', pendingChanges: 0 });
});

test('a full device reports the failure, and downloads the file once it has space', async () => {
  const { phone, tablet } = await createDevicePair();
  tablet.photoFiles.isFull = true;
  const photoId = await phone.addPhoto();
  await advanceTimers();
  expect(tablet.getSyncState()).toMatchObject({ status: 'error', failure: { cause: 'write' } });

  tablet.photoFiles.isFull = false;
  await advanceTimers(MAX_RETRY_DELAY_MS);

  expect(tablet.photoFiles.files.has(photoId)).toBe(true);
});

test('a full server disk is reported, and the file stays queued', async () => {
  const device = await createSignedInDevice();
  device.transport.fault = { endpoint: 'uploadPhoto', refuse: { status: 507, code: 'storageFull' } };

  await device.addPhoto();
  await advanceTimers();

  expect(device.getSyncState()).toMatchObject({ status: 'error', pendingChanges: 1, failure: { code: 'storageFull' } });
});

test('at the photo limit the record still syncs and no file is sent', async () => {
  const { phone, tablet, server } = await createDevicePair();
  server.limits.photos = 0;

  await phone.addPhoto();
  await advanceTimers(INITIAL_RETRY_DELAY_MS);

  expect(phone.getSyncState()).toMatchObject({ pendingChanges: 1, failure: { code: 'photoLimitExceeded' } });
  expect(phone.countRequests('uploadPhoto')).toBe(0);
  expect(tablet.getRecord().seal).toBe(true);
});

describe.each([
  ['is too large', Uint8Array.of(...JPEG_BYTES, 0)],
  ['is no JPEG', Uint8Array.of(0x89, 0x50)],
])('a file that %s', (_description, bytes) => {
  async function addInvalidPhoto() {
    const pair = await createDevicePair();
    pair.server.limits.photoBytes = JPEG_BYTES.length;
    const photoId = await pair.phone.addPhoto(bytes);
    await advanceTimers(MAX_RETRY_DELAY_MS);
    return { ...pair, photoId };
  }

  test('is reported with its shrine and sent only once', async () => {
    const { phone } = await addInvalidPhoto();

    expect(phone.getSyncState().failure).toEqual({ cause: 'invalidPhoto', shrineId: SHRINE_ID });
    expect(phone.countRequests('uploadPhoto')).toBe(1);
  });

  test('does not block later photos', async () => {
    const { phone, tablet } = await addInvalidPhoto();

    const photoId = await phone.addPhoto();
    await advanceTimers();

    expect([...tablet.photoFiles.files.keys()]).toEqual([photoId]);
  });

  test('stops being an error once its photo is deleted', async () => {
    const { phone, photoId } = await addInvalidPhoto();

    phone.deletePhoto(photoId);
    await advanceTimers();

    expect(phone.getSyncState()).toMatchObject({ status: 'idle', pendingChanges: 0 });
  });
});

test('after a server restore, a device that downloaded a photo uploads it again', async () => {
  const { phone, tablet, server } = await createDevicePair();
  const dump = server.createDump();
  const photoId = await phone.addPhoto();
  await advanceTimers();
  server.restoreDump(dump);

  await tablet.signIn();

  expect((await createSignedInDevice(server)).photoFiles.files.get(photoId)).toEqual(JPEG_BYTES);
});
