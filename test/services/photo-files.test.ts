import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createNativePhotoFiles } from '@/services/photo-files';
import { createJpegBytes } from '../fakes/photo-picker';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PHOTO_ID = '00000000-0000-4000-8000-000000000001';

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

async function createFilesWithPhoto() {
  const photoFiles = createNativePhotoFiles();
  await photoFiles.write(PHOTO_ID, createJpegBytes());
  return photoFiles;
}

test('a fresh install lists no photos', () => {
  expect(createNativePhotoFiles().listIds()).toEqual([]);
});

test('a photo is stored under its id in the documents directory', async () => {
  await createFilesWithPhoto();

  expect(await new File(Paths.document, 'photos', `${PHOTO_ID}.jpg`).bytes()).toEqual(createJpegBytes());
});

test('a written photo is listed after a restart', async () => {
  await createFilesWithPhoto();

  expect(createNativePhotoFiles().listIds()).toEqual([PHOTO_ID]);
});

test('a file that is not a JPEG is not listed', async () => {
  const photoFiles = await createFilesWithPhoto();
  new File(new Directory(Paths.document, 'photos'), '.DS_Store').create();

  expect(photoFiles.listIds()).toEqual([PHOTO_ID]);
});

test('a second write replaces the file', async () => {
  const photoFiles = await createFilesWithPhoto();

  await photoFiles.write(PHOTO_ID, createJpegBytes(1));

  expect(await new File(photoFiles.getUri(PHOTO_ID)).bytes()).toEqual(createJpegBytes(1));
});

test('a write that fails partway leaves no file', async () => {
  const photoFiles = createNativePhotoFiles();
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File) {
    this.writeSync('partial');
    return Promise.reject(new Error('ENOSPC'));
  });

  await expect(photoFiles.write(PHOTO_ID, createJpegBytes())).rejects.toThrow('ENOSPC');

  expect(photoFiles.listIds()).toEqual([]);
  expect(Paths.cache.list()).toEqual([]);
});

test('remove deletes the file', async () => {
  const photoFiles = await createFilesWithPhoto();

  photoFiles.remove(PHOTO_ID);

  expect(photoFiles.listIds()).toEqual([]);
});

test('remove ignores a missing file', () => {
  expect(() => createNativePhotoFiles().remove(PHOTO_ID)).not.toThrow();
});

test('share passes the file to the share sheet as a JPEG', async () => {
  const photoFiles = await createFilesWithPhoto();

  await photoFiles.share(PHOTO_ID);

  expect(shareAsync).toHaveBeenCalledWith(photoFiles.getUri(PHOTO_ID), { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
});
