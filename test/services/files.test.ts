import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { nativeFiles } from '@/services/files';

const mockContentsByUri = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments: string[]) {
    const uri = segments.join('/');
    return {
      uri,
      size: mockContentsByUri.get(uri)?.length,
      text: () => Promise.resolve(mockContentsByUri.get(uri)),
      write: (text: string) => Promise.resolve().then(() => mockContentsByUri.set(uri, text)),
    };
  },
}));

test('the file is shared as JSON', async () => {
  await nativeFiles.shareJson('a.json', '{}');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.json', { mimeType: 'application/json', UTI: 'public.json' });
});

test('each of two exports with one name is written before it is shared', async () => {
  const sharedContents: unknown[] = [];
  jest.mocked(shareAsync).mockImplementation((uri) => {
    sharedContents.push(mockContentsByUri.get(uri));
    return Promise.resolve();
  });

  await nativeFiles.shareJson('b.json', 'first');
  await nativeFiles.shareJson('b.json', 'second');

  expect(sharedContents).toEqual(['first', 'second']);
});

test('a picked file has its name, size and text, also when the picker reports no size', async () => {
  const asset = { name: 'c.json', uri: 'file:///cache/picked', lastModified: 0 };
  mockContentsByUri.set(asset.uri, '{}');
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const file = await nativeFiles.pickFile();

  expect([file?.name, file?.byteCount, await file?.readText()]).toEqual(['c.json', 2, '{}']);
});

test('cancelling the picker gives undefined', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickFile()).toBeUndefined();
});
