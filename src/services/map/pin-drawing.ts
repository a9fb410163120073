import { PIN_DIAMETERS, PIN_TARGET_SIZE, type PinSize } from '@/lib/map/pin-layout';
import type { ShrineState } from '@/lib/notebook/flags';
import type { ColorName, Palette } from '@/tamagui.config';

/** `site` marks a position that has no record, such as an inner shrine. */
export type PinKind = ShrineState | 'site';

// All coordinates are relative to the centre of a disc of this diameter.
const DISC_DIAMETER = 28;

export const LEADER_LINE_WIDTH = 1.5;

const TORII_PATH = 'M-7-5.6Q0-3.8 7-5.6M-5.4-.8H5.4M-3.4-4.4-4 6.4M3.4-4.4 4 6.4';
const CHECK_PATH = 'M-5.2.4-1.6 4 5.4-3.8';
const BOOKMARK_PATH = 'M-3.8-5.4H3.8V5.8L0 3-3.8 5.8Z';

export const PIN_APPEARANCES: Record<PinKind, { fill: ColorName; glyph: string; strokeWidth: number }> = {
  unmarked: { fill: 'unmarked', glyph: TORII_PATH, strokeWidth: 1.8 },
  wanted: { fill: 'wanted', glyph: BOOKMARK_PATH, strokeWidth: 1.8 },
  visited: { fill: 'visited', glyph: CHECK_PATH, strokeWidth: 2.6 },
  seal: { fill: 'visited', glyph: CHECK_PATH, strokeWidth: 2.6 },
  site: { fill: 'accent', glyph: TORII_PATH, strokeWidth: 1.8 },
};

/**
 * Returns SVG markup. The outline map draws it, and `scripts/generate-map-assets.ts` rasterises it for native maps.
 * The image of a native marker is its touch target, so transparency pads every size to `PIN_TARGET_SIZE`.
 */
export function drawPin(kind: PinKind, size: PinSize, palette: Palette): string {
  const { fill, glyph, strokeWidth } = PIN_APPEARANCES[kind];
  const viewBoxSize = (PIN_TARGET_SIZE * DISC_DIAMETER) / PIN_DIAMETERS[size];
  const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(' ');
  // On a dark map, a white border would outshine the colour of a small pin.
  const border = `stroke="${size === 'small' ? palette.onFilled : palette.pinBorder}"`;
  const glyphColor = kind === 'unmarked' ? palette.pinBorder : palette.onFilled;
  const glyphFill = kind === 'wanted' ? glyphColor : 'none';
  const sealBadge = `<rect x="5.5" y="-17" width="11.5" height="11.5" rx="3" fill="${palette.accent}" ${border} stroke-width="1.6"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PIN_TARGET_SIZE}" height="${PIN_TARGET_SIZE}" viewBox="${viewBox}">
    <circle cy="1.2" r="15.6" fill-opacity="0.07"/>
    <circle cy="0.9" r="14.6" fill-opacity="0.12"/>
    <circle r="13" fill="${palette[fill]}" ${border} stroke-width="2"/>
    <path d="${glyph}" fill="${glyphFill}" stroke="${glyphColor}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
    ${kind === 'seal' ? sealBadge : ''}
  </svg>`;
}
