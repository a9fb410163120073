import type { Files, PickedFile } from '@/services/files';

export type FakeFiles = Files & {
  sharedFiles: { fileName: string; text: string }[];
  /** What the next `pickFile` resolves to. */
  pickedFile?: PickedFile;
};

export function createFakeFiles(): FakeFiles {
  return {
    sharedFiles: [],
    shareJson(fileName, text) {
      this.sharedFiles.push({ fileName, text });
      return Promise.resolve();
    },
    removeExports() {
      this.sharedFiles = [];
    },
    pickFile() {
      return Promise.resolve(this.pickedFile);
    },
  };
}

export function createPickedFile(text: string) {
  return {
    name: 'ichinomiya-20270111.json',
    byteCount: Buffer.byteLength(text),
    readText: () => Promise.resolve(text),
    removeCopy: jest.fn(),
  } satisfies PickedFile;
}
