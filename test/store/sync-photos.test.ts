import { INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '@/lib/sync/backoff';
import { createSampleUuid } from '../../dev/sample-notebooks';
import { createJpegBytes } from '../fakes/photo-picker';
import { advanceTimers, createDevicePair, createSignedInDevice } from '../support/sync-device';

beforeEach(() => jest.useFakeTimers());

test('a photo added offline reaches another device', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.network.setOnline(false);
  const photoId = await phone.addPhoto();

  phone.network.setOnline(true);
  await advanceTimers();

  expect(tablet.photoFiles.files.get(photoId)).toEqual(createJpegBytes());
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

describe('a file that has not been uploaded yet', () => {
  async function syncTabletBeforeUpload() {
    const { phone, tablet } = await createDevicePair();
    phone.transport.fault = { endpoint: 'uploadPhoto', fail: 'request' };
    await phone.addPhoto();
    await advanceTimers();
    tablet.getSyncState().syncNow();
    await advanceTimers();
    return tablet;
  }

  test('is no error', async () => {
    const tablet = await syncTabletBeforeUpload();

    expect(tablet.getSyncState().status).toBe('idle');
  });

  test('is not requested on each sync', async () => {
    const tablet = await syncTabletBeforeUpload();

    expect(tablet.countRequests('downloadPhoto')).toBe(1);
  });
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

describe.each(['uploadPhoto', 'downloadPhoto'] as const)('a file whose %s always fails', (endpoint) => {
  test.each([0, 1])('does not block another that fails %i times', async (failureCount) => {
    const { phone, tablet, server } = await createDevicePair();
    const [brokenPhotoId, photoId] = [createSampleUuid(1), createSampleUuid(2)];
    const handleRequest = server.api[endpoint].bind(server.api);
    let remainingFailureCount = failureCount;
    Object.assign(server.api, {
      [endpoint]: (token: string, requestedId: string, fileUri: string) =>
        requestedId === brokenPhotoId || remainingFailureCount-- > 0
          ? Promise.resolve({ failure: { cause: 'refused', status: 500 } })
          : handleRequest(token, requestedId, fileUri),
    });
    await phone.addPhoto(createJpegBytes(), brokenPhotoId);

    await phone.addPhoto(createJpegBytes(), photoId);
    await advanceTimers(MAX_RETRY_DELAY_MS);

    expect([...tablet.photoFiles.files.keys()]).toEqual([photoId]);
  });
});

test('after a server restore, a device that downloaded a photo uploads it again', async () => {
  const { phone, tablet, server } = await createDevicePair();
  const dump = server.createDump();
  const photoId = await phone.addPhoto();
  await advanceTimers();
  server.restoreDump(dump);

  await tablet.signIn();

  expect((await createSignedInDevice(server)).photoFiles.files.get(photoId)).toEqual(createJpegBytes());
});
