import type { Files } from '@/services/files';
export function createPreviewFiles(): Files {
  return { shareJson: () => Promise.resolve(), pickFile: () => Promise.resolve(undefined) };
}
