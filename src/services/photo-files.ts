import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type JpegBytes = Uint8Array<ArrayBuffer>;

/** The JPEG files on this device, by photo id. */
export type PhotoFiles = {
  listIds(): string[];
  getUri(photoId: string): string;
  /** Rejects when the write fails, and then leaves no file. */
  write(photoId: string, bytes: JpegBytes): Promise<void>;
  /** Does nothing when the file does not exist. */
  remove(photoId: string): void;
  share(photoId: string): Promise<void>;
};

const JPEG_EXTENSION = '.jpg';

// File.delete throws for a missing file.
function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

export function createNativePhotoFiles(): PhotoFiles {
  const directory = new Directory(Paths.document, 'photos');
  const getFile = (photoId: string): File => new File(directory, photoId + JPEG_EXTENSION);

  return {
    listIds: () =>
      (directory.exists ? directory.list() : [])
        .filter(({ name }) => name.endsWith(JPEG_EXTENSION))
        .map(({ name }) => name.slice(0, -JPEG_EXTENSION.length)),
    getUri: (photoId) => getFile(photoId).uri,
    async write(photoId, bytes) {
      // The move keeps a partly written file out of the photo directory.
      const temporaryFile = new File(Paths.cache, photoId + JPEG_EXTENSION);
      try {
        // Created here, not at launch, so that a full disk cannot prevent the app from starting.
        directory.create({ idempotent: true });
        await temporaryFile.write(bytes);
        await temporaryFile.move(getFile(photoId), { overwrite: true });
      } catch (error) {
        deleteIfExists(temporaryFile);
        throw error;
      }
    },
    remove: (photoId) => deleteIfExists(getFile(photoId)),
    share: (photoId) => shareAsync(getFile(photoId).uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
  };
}
