import type { PhotoPicker } from '@/services/photo-picker';

/** Returns JPEG start and end markers around one distinguishing byte. */
export const createJpegBytes = (content = 0) => Uint8Array.of(0xff, 0xd8, 0xff, content, 0xff, 0xd9);

/** Each method returns one photo unless a test sets another result. */
export function createFakePhotoPicker(): jest.Mocked<PhotoPicker> {
  return {
    takePhoto: jest.fn(() => Promise.resolve([createJpegBytes()])),
    choosePhotos: jest.fn((_maxCount) => Promise.resolve([createJpegBytes()])),
  };
}
