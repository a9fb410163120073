import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type PickedFile = { name: string; byteCount: number; readText(): Promise<string> };

export type Files = {
  /** Writes the file and opens the share sheet. It also resolves when the user closes the sheet without sharing. */
  shareJson(fileName: string, text: string): Promise<void>;
  /** Resolves to undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
};

export const nativeFiles: Files = {
  async shareJson(fileName, text) {
    // The file stays in the cache, because the receiving app may read it after the sheet has closed.
    const file = new File(Paths.cache, fileName);
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickFile() {
    // Android document providers disagree on the MIME type of JSON, so the content is validated instead.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readText: () => file.text() };
  },
};
