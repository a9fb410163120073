import { INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '@/lib/sync/backoff';
import { createJpegBytes } from '../fakes/photo-picker';
import { advanceTimers, createDevicePair, createSignedInDevice, SHRINE_ID } from '../support/sync-device';

beforeEach(() => jest.useFakeTimers());

describe('a full device', () => {
  async function sendPhotoToFullTablet() {
    const { phone, tablet } = await createDevicePair();
    tablet.photoFiles.isFull = true;
    const photoId = await phone.addPhoto();
    await advanceTimers();
    return { tablet, photoId };
  }

  test('reports the failure', async () => {
    const { tablet } = await sendPhotoToFullTablet();

    expect(tablet.getSyncState()).toMatchObject({ status: 'error', failure: { cause: 'write' } });
  });

  test('downloads the file once it has space', async () => {
    const { tablet, photoId } = await sendPhotoToFullTablet();

    tablet.photoFiles.isFull = false;
    await advanceTimers(MAX_RETRY_DELAY_MS);

    expect(tablet.photoFiles.files.has(photoId)).toBe(true);
  });
});

test('a full server disk is reported, and the file stays queued', async () => {
  const device = await createSignedInDevice();
  device.transport.fault = { endpoint: 'uploadPhoto', refuse: { status: 507, code: 'storageFull' } };

  await device.addPhoto();
  await advanceTimers();

  expect(device.getSyncState()).toMatchObject({ status: 'error', pendingChanges: 1, failure: { code: 'storageFull' } });
});

describe('at the photo limit', () => {
  async function addPhotoPastLimit() {
    const pair = await createDevicePair();
    pair.server.limits.photos = 0;
    await pair.phone.addPhoto();
    await advanceTimers(INITIAL_RETRY_DELAY_MS);
    return pair;
  }

  test('the photo is reported as pending, with the limit as the cause', async () => {
    const { phone } = await addPhotoPastLimit();

    expect(phone.getSyncState()).toMatchObject({ pendingChanges: 1, failure: { code: 'photoLimitExceeded' } });
  });

  test('no file is sent', async () => {
    const { phone } = await addPhotoPastLimit();

    expect(phone.countRequests('uploadPhoto')).toBe(0);
  });

  test('the record still syncs', async () => {
    const { tablet } = await addPhotoPastLimit();

    expect(tablet.getRecord().seal).toBe(true);
  });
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

  test('is reported with its shrine', async () => {
    const { phone } = await addInvalidPhoto();

    expect(phone.getSyncState().failure).toEqual({ cause: 'invalidPhoto', shrineId: SHRINE_ID });
  });

  test('is sent only once', async () => {
    const { phone } = await addInvalidPhoto();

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
