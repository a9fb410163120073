import memoize from 'lodash-es/memoize';
import type { JpegBytes, PhotoFiles } from '@/services/photo-files';

export type FakePhotoFiles = PhotoFiles & {
  files: Map<string, JpegBytes>;
  sharedIds: string[];
  /** While true, `write` rejects. */
  isFull: boolean;
};

// Memoized, because many sample photos share one byte array.
const getDataUri = memoize((bytes: JpegBytes | undefined) => {
  const binaryString = Array.from(bytes ?? [], (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binaryString)}`;
});

/** Keeps the files in memory. */
export function createFakePhotoFiles(files = new Map<string, JpegBytes>()): FakePhotoFiles {
  return {
    files,
    sharedIds: [],
    isFull: false,
    listIds: () => [...files.keys()],
    getUri: (photoId) => getDataUri(files.get(photoId)),
    write(photoId, bytes) {
      if (this.isFull) return Promise.reject(new Error(`Cannot write photo ${photoId}: the fake disk is full.`));
      files.set(photoId, bytes);
      return Promise.resolve();
    },
    remove: (photoId) => void files.delete(photoId),
    share(photoId) {
      this.sharedIds.push(photoId);
      return Promise.resolve();
    },
  };
}
