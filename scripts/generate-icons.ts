import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

/** Draws the app icon and the splash mark: a white torii and its path inside the vermilion seal. */

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/icons');
const IMAGE_SIZE = 1024;
const VERMILION = '#BF3A26';

// All shapes are in a 100 × 100 view box.
const TORII_AND_PATH = `
  <path d="M20 23.5Q50 30 80 23.5L78 31Q50 35.5 22 31Z"/>
  <path d="M26.5 40H73.5V44.6H26.5Z"/>
  <path d="M47.8 32H52.2V41H47.8Z"/>
  <path d="M33.6 31H38.8L37 66H31Z"/>
  <path d="M61.2 31H66.4L69 66H63Z"/>
  <path d="M50.5 53C46 57.5 47 60.5 51.5 64C58.5 69.5 61.5 75 59.5 87.5H36C48.5 78 51.5 72 47 66C43 60.5 44 56.5 50.5 53Z"/>`;
const SEAL_BORDER =
  '<rect x="12" y="12" width="76" height="76" rx="12" fill="none" stroke="#FFFFFF" stroke-width="2"/>';

function drawMark(scale: number): string {
  const offset = 50 * (1 - scale);
  return `<g fill="#FFFFFF" transform="translate(${offset} ${offset}) scale(${scale})">${SEAL_BORDER}${TORII_AND_PATH}</g>`;
}

const ICONS = {
  'icon.png': `<rect width="100" height="100" fill="${VERMILION}"/>${drawMark(1)}`,
  // Android masks an adaptive icon to a circle of 61% of its width. The monochrome form uses this image's alpha.
  'adaptive-icon.png': drawMark(0.6),
  // Android 12 masks the splash icon to a circle as well, so the seal leaves a margin.
  'splash.png': `<rect x="14" y="14" width="72" height="72" rx="13" fill="${VERMILION}"/>${drawMark(0.82)}`,
};

async function writeIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, shapes] of Object.entries(ICONS)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="0 0 100 100">${shapes}</svg>`;
    await sharp(Buffer.from(svg)).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void writeIcons();
