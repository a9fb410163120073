import { readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import type { PinSize } from '@/lib/map/pin-layout';
import { drawPin, type PinKind } from '@/services/map/pin-drawing';
import { PALETTES, TOUCH_TARGET_SIZE, type ColorScheme } from '@/tamagui.config';

const PIN_DIRECTORY = path.resolve(__dirname, '../../assets/map/pins');
// Allows for antialiasing that differs between builds of the rasteriser.
const CHANNEL_TOLERANCE = 6;

const imageNames = readdirSync(PIN_DIRECTORY)
  .filter((fileName) => !fileName.includes('@'))
  .map((fileName) => path.basename(fileName, '.png'));

test.each(imageNames)('%s.png matches the current drawing and palette', async (name) => {
  const [colorScheme, size, kind] = name.split('-') as [ColorScheme, PinSize, PinKind];
  const readPixels = (input: string | Buffer) => sharp(input).flatten().raw().toBuffer();

  const storedPixels = await readPixels(path.join(PIN_DIRECTORY, `${name}.png`));
  const drawnPixels = await readPixels(Buffer.from(drawPin(kind, size, PALETTES[colorScheme])));

  const differences = [...drawnPixels].map((channel, index) => Math.abs(channel - (storedPixels[index] ?? Infinity)));
  expect(Math.max(...differences)).toBeLessThanOrEqual(CHANNEL_TOLERANCE);
});

test.each([1, 2, 3])('every image at pixel ratio %d is as large as a touch target', async (pixelRatio) => {
  const suffix = pixelRatio === 1 ? '' : `@${pixelRatio}x`;

  for (const name of imageNames) {
    const { width, height } = await sharp(path.join(PIN_DIRECTORY, `${name}${suffix}.png`)).metadata();
    expect([width / pixelRatio, height / pixelRatio]).toEqual([TOUCH_TARGET_SIZE, TOUCH_TARGET_SIZE]);
  }
});

test('each shrine state differs from the others without colour', () => {
  const states = ['unmarked', 'wanted', 'visited', 'seal'] as const;

  const shapes = states.map((state) => drawPin(state, 'large', PALETTES.light).replaceAll(/#\w{6}/g, ''));

  expect(new Set(shapes).size).toBe(states.length);
});
