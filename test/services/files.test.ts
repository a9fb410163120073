import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeFiles } from '@/services/files';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => {
  jest.mocked(shareAsync).mockReset();
  for (const entry of Paths.cache.list()) entry.delete();
});

async function pickCopy() {
  const copy = new File(Paths.cache, 'picked');
  await copy.write('{}');
  const asset = { name: 'c.json', uri: copy.uri, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return nativeFiles.pickFile();
}

test('the file is shared as JSON', async () => {
  await nativeFiles.shareJson('a.json', '{}');

  expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'exports', 'a.json').uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('each of two exports with one name is written before it is shared', async () => {
  const sharedContents: unknown[] = [];
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    sharedContents.push(await new File(uri).text());
  });

  await nativeFiles.shareJson('b.json', 'first');
  await nativeFiles.shareJson('b.json', 'second');

  expect(sharedContents).toEqual(['first', 'second']);
});

test('an export removes the previous one', async () => {
  await nativeFiles.shareJson('a.json', '{}');

  await nativeFiles.shareJson('b.json', '{}');

  expect(new Directory(Paths.cache, 'exports').list().map(({ name }) => name)).toEqual(['b.json']);
});

test('removing the exports leaves the rest of the cache', async () => {
  await new File(Paths.cache, 'other').write('');
  await nativeFiles.shareJson('a.json', '{}');

  nativeFiles.removeExports();

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['other']);
});

test('a picked file has its name, size and text, also when the picker reports no size', async () => {
  const file = await pickCopy();

  expect([file?.name, file?.byteCount, await file?.readText()]).toEqual(['c.json', 2, '{}']);
});

test('the copy of a picked file can be removed', async () => {
  const file = await pickCopy();

  file?.removeCopy();

  expect(Paths.cache.list()).toEqual([]);
});

test('cancelling the picker gives undefined', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickFile()).toBeUndefined();
});
