import { MAX_PHOTO_SIDE_PX } from '@/lib/photo/photo-limits';
import type { JpegBytes } from '@/services/photo-files';
import type { PhotoPicker } from '@/services/photo-picker';
import { drawJpeg } from '../canvas-jpeg';
import { getPreviewParameter } from '../preview-parameters';

function selectImageFiles(multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', multiple });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

async function reencodeFile(file: File): Promise<JpegBytes> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  return drawJpeg(width, height, (context) => context.drawImage(bitmap, 0, 0, width, height));
}

async function choosePhotos(maxCount: number): Promise<JpegBytes[]> {
  const files = await selectImageFiles(maxCount > 1);
  return Promise.all(files.slice(0, maxCount).map(reencodeFile));
}

/** The browser's file chooser replaces both the camera and the library. `?camera=denied` denies the permission. */
export function createPreviewPhotoPicker(): PhotoPicker {
  const isCameraDenied = getPreviewParameter('camera') === 'denied';
  return { choosePhotos, takePhoto: async () => (isCameraDenied ? 'denied' : choosePhotos(1)) };
}
