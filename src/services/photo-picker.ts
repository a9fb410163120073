import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import attempt from 'lodash-es/attempt';
import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PX } from '@/lib/photo/photo-limits';
import { hasErrorCode } from './error-code';
import type { JpegBytes } from './photo-files';

/**
 * Each method resolves to JPEGs without metadata, within `MAX_PHOTO_SIDE_PX` and `MAX_PHOTO_BYTES`,
 * or to an empty array when the user cancels. It rejects when an image cannot be read.
 */
export type PhotoPicker = {
  /** Requests the camera permission first. */
  takePhoto: () => Promise<JpegBytes[] | 'denied'>;
  /** The system picker needs no permission. */
  choosePhotos: (maxCount: number) => Promise<JpegBytes[]>;
};

// The second quality is used only for an image that exceeds MAX_PHOTO_BYTES at the first.
const JPEG_QUALITIES = [0.8, 0.5];

// The system purges the cache eventually, so a failed deletion must not discard the photo.
function deleteCacheFile(uri: string): void {
  attempt(() => new File(uri).delete());
}

async function encodeJpeg(image: ImageRef): Promise<JpegBytes> {
  for (const compress of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const bytes = await new File(uri).bytes().finally(() => deleteCacheFile(uri));
    if (bytes.byteLength <= MAX_PHOTO_BYTES) return bytes;
  }
  throw new Error(`The JPEG exceeds ${MAX_PHOTO_BYTES} bytes at qualities ${JPEG_QUALITIES.join(' and ')}.`);
}

/** Only the pixels are kept: the EXIF orientation is applied, and the location is dropped. */
async function reencodeImage(uri: string): Promise<JpegBytes> {
  // These bounds downsample while decoding, and never upscale.
  const context = ImageManipulator.manipulate(uri, { maxWidth: MAX_PHOTO_SIDE_PX, maxHeight: MAX_PHOTO_SIDE_PX });
  const image = await context.renderAsync().finally(() => context.release());
  return encodeJpeg(image).finally(() => image.release());
}

async function reencodeAssets(result: ImagePickerResult): Promise<JpegBytes[]> {
  const assets = result.assets ?? [];
  try {
    const photos: JpegBytes[] = [];
    // Sequential, so that one bitmap is in memory at a time.
    for (const asset of assets) photos.push(await reencodeImage(asset.uri));
    return photos;
  } finally {
    // An image is a copy in the cache. For an asset of unknown type, Android returns the URI of the user's original.
    for (const asset of assets) if (asset.type === 'image') deleteCacheFile(asset.uri);
  }
}

export const nativePhotoPicker: PhotoPicker = {
  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
    try {
      return await reencodeAssets(await launchCameraAsync({ mediaTypes: 'images' }));
    } catch (error) {
      // Below Android 10, launchCameraAsync also requests the storage permission, and rejects when that is denied.
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return 'denied';
      throw error;
    }
  },
  async choosePhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return reencodeAssets(result);
  },
};
