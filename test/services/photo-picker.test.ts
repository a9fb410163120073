import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import type { SaveOptions } from 'expo-image-manipulator';
import { MAX_PHOTO_BYTES } from '@/lib/photo/photo-limits';
import { nativePhotoPicker } from '@/services/photo-picker';
import { createJpegBytes } from '../fakes/photo-picker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } =
  jest.requireMock<
    Record<'launchCameraAsync' | 'launchImageLibraryAsync' | 'requestCameraPermissionsAsync', jest.Mock>
  >('expo-image-picker');
const { manipulate } = jest.requireMock<{ ImageManipulator: { manipulate: jest.Mock } }>(
  'expo-image-manipulator',
).ImageManipulator;

const image = { saveAsync: jest.fn<Promise<{ uri: string }>, [SaveOptions]>(), release: jest.fn() };
const context = { renderAsync: jest.fn(), release: jest.fn() };

function createCacheFile(content: Uint8Array | string) {
  const file = new File(Paths.cache, randomUUID());
  file.writeSync(content);
  return { uri: file.uri };
}

function createPickerResult(assetCount: number) {
  return { assets: Array.from({ length: assetCount }, () => ({ type: 'image', ...createCacheFile('original') })) };
}

beforeEach(() => {
  jest.resetAllMocks();
  for (const entry of Paths.cache.list()) entry.delete();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockImplementation(() => Promise.resolve(createPickerResult(1)));
  launchImageLibraryAsync.mockImplementation(() => Promise.resolve(createPickerResult(2)));
  manipulate.mockReturnValue(context);
  context.renderAsync.mockResolvedValue(image);
  image.saveAsync.mockImplementation(() => Promise.resolve(createCacheFile(createJpegBytes())));
});

describe('takePhoto', () => {
  test('returns the re-encoded JPEG, not the original', async () => {
    expect(await nativePhotoPicker.takePhoto()).toEqual([createJpegBytes()]);
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('does not open the camera when the permission is denied', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await nativePhotoPicker.takePhoto()).toBe('denied');
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('reports a denied storage permission as denied', async () => {
    launchCameraAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }));

    expect(await nativePhotoPicker.takePhoto()).toBe('denied');
  });

  test('rejects when the device has no camera', async () => {
    launchCameraAsync.mockRejectedValue(new Error('No camera'));

    await expect(nativePhotoPicker.takePhoto()).rejects.toThrow('No camera');
  });
});

describe('choosePhotos', () => {
  test('limits the selection to maxCount', async () => {
    await nativePhotoPicker.choosePhotos(3);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
    );
  });

  test('requests no permission', async () => {
    await nativePhotoPicker.choosePhotos(4);

    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('returns no photos when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativePhotoPicker.choosePhotos(4)).toEqual([]);
  });
});

describe('re-encoding', () => {
  test('bounds both sides to 2,048 px', async () => {
    await nativePhotoPicker.takePhoto();

    expect(manipulate).toHaveBeenCalledWith(expect.any(String), { maxWidth: 2048, maxHeight: 2048 });
  });

  test('lowers the quality of a JPEG that exceeds the upload limit', async () => {
    image.saveAsync.mockResolvedValueOnce(createCacheFile(new Uint8Array(MAX_PHOTO_BYTES + 1)));

    expect(await nativePhotoPicker.takePhoto()).toEqual([createJpegBytes()]);
    expect(image.saveAsync).toHaveBeenLastCalledWith({ format: 'jpeg', compress: 0.5 });
  });

  test('rejects a JPEG that exceeds the upload limit at every quality', async () => {
    image.saveAsync.mockImplementation(() => Promise.resolve(createCacheFile(new Uint8Array(MAX_PHOTO_BYTES + 1))));

    await expect(nativePhotoPicker.takePhoto()).rejects.toThrow(`exceeds ${MAX_PHOTO_BYTES} bytes`);
  });

  test('releases the native bitmaps', async () => {
    await nativePhotoPicker.takePhoto();

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(1);
  });
});

describe('temporary files', () => {
  test('are deleted after re-encoding', async () => {
    expect(await nativePhotoPicker.choosePhotos(4)).toHaveLength(2);
    expect(Paths.cache.list()).toEqual([]);
  });

  test('are deleted when the first of two images cannot be decoded', async () => {
    context.renderAsync.mockRejectedValueOnce(new Error('Corrupted image'));

    await expect(nativePhotoPicker.choosePhotos(4)).rejects.toThrow('Corrupted image');
    expect(Paths.cache.list()).toEqual([]);
  });

  test('do not include an asset that the picker returned without copying', async () => {
    const original = new File(Paths.document, 'original');
    original.writeSync('original');
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ type: null, uri: original.uri }] });

    await nativePhotoPicker.choosePhotos(4);

    expect(original.exists).toBe(true);
  });
});
