import { INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '@/lib/sync/backoff';
import { createJpegBytes } from '../fakes/photo-picker';
import { advanceTimers, createDevicePair, createSignedInDevice, SHRINE_ID } from '../support/sync-device';

beforeEach(() => jest.useFakeTimers());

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
  ['is too large', Uint8Array.of(...createJpegBytes(), 0)],
  ['is no JPEG', Uint8Array.of(0x89, 0x50)],
])('a file that %s', (_description, bytes) => {
  async function addInvalidPhoto() {
    const pair = await createDevicePair();
    pair.server.limits.photoBytes = createJpegBytes().length;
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
