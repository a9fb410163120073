import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type JpegBytes = Uint8Array<ArrayBuffer>;

/** The JPEG files on this device, by photo id. */
export type PhotoFiles = {
  listIds(): string[];
  getUri(photoId: string): string;
  write(photoId: string, bytes: JpegBytes): Promise<void>;
  remove(photoId: string): void;
  share(photoId: string): Promise<void>;
};

const JPEG_EXTENSION = '.jpg';

export function createNativePhotoFiles(): PhotoFiles {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  const getFile = (photoId: string): File => new File(directory, photoId + JPEG_EXTENSION);

  return {
    listIds: () => directory.list().map((file) => file.name.slice(0, -JPEG_EXTENSION.length)),
    getUri: (photoId) => getFile(photoId).uri,
    async write(photoId, bytes) {
      // The move keeps a partly written file out of the photo directory.
      const temporaryFile = new File(Paths.cache, photoId + JPEG_EXTENSION);
      await temporaryFile.write(bytes);
      await temporaryFile.move(getFile(photoId), { overwrite: true });
    },
    remove: (photoId) => getFile(photoId).delete(),
    share: (photoId) => shareAsync(getFile(photoId).uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
  };
}
