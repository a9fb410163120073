import type { Notebook } from '@/lib/notebook';
import type { JpegBytes } from '@/services/photo-files';
export function addSamplePhotos(
  notebook: Notebook,
  _photoCount: number,
): { notebook: Notebook; files: Map<string, JpegBytes> } {
  return { notebook, files: new Map() };
}
