import noop from 'lodash-es/noop';
import type { Files, PickedFile } from '@/services/files';

function downloadJson(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

function pickWithFileInput(): Promise<PickedFile | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file && { name: file.name, byteCount: file.size, readText: () => file.text(), removeCopy: noop });
    };
    input.click();
  });
}

/** A download replaces the share sheet, and a file input the document picker. Neither leaves a copy to remove. */
export function createPreviewFiles(): Files {
  return { shareJson: downloadJson, removeExports: noop, pickFile: pickWithFileInput };
}
