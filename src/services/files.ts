import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import attempt from 'lodash-es/attempt';

export type PickedFile = {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
  /** Deletes the app's copy, never the user's original. It does not throw. */
  removeCopy(): void;
};

export type Files = {
  /**
   * Writes the file, in place of any earlier export, and opens the share sheet.
   * It also resolves when the user closes the sheet without sharing.
   */
  shareJson(fileName: string, text: string): Promise<void>;
  /** Deletes what `shareJson` wrote. It does not throw. */
  removeExports(): void;
  /** Resolves to undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
};

const getExportDirectory = (): Directory => new Directory(Paths.cache, 'exports');

// `delete` throws for a missing entry. The system purges the cache eventually, so other failures are ignored too.
function deleteCacheEntry(entry: File | Directory): void {
  attempt(() => entry.delete());
}

export const nativeFiles: Files = {
  async shareJson(fileName, text) {
    const directory = getExportDirectory();
    deleteCacheEntry(directory);
    directory.create({ idempotent: true });
    // The file stays in the cache, because the receiving app may read it after the sheet has closed.
    const file = new File(directory, fileName);
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  removeExports: () => deleteCacheEntry(getExportDirectory()),
  async pickFile() {
    // Android document providers disagree on the MIME type of JSON, so the content is validated instead.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readText: () => file.text(),
      removeCopy: () => deleteCacheEntry(file),
    };
  },
};
