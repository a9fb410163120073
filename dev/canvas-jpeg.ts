import type { JpegBytes } from '@/services/photo-files';

/** Runs `draw` on a new browser canvas, and encodes the result. */
export function drawJpeg(width: number, height: number, draw: (context: CanvasRenderingContext2D) => void): JpegBytes {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a 2D context for a ${width} × ${height} canvas.`);
  draw(context);
  const [, base64 = ''] = canvas.toDataURL('image/jpeg', 0.8).split(',');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
