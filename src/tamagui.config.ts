import { createFont, createTamagui, createTokens } from '@tamagui/core';
import { shorthands } from '@tamagui/shorthands/v4';

const lightPalette = {
  screenBackground: '#F6F3EC',
  surface: '#FFFFFF',
  /** Covers a blur, and is opaque enough to stand alone where the platform draws none. */
  floatingSurface: 'rgba(255, 255, 255, 0.9)',
  /** A shadow does not show on a dark ground, so a floating element has an outline there. */
  floatingBorder: 'transparent',
  divider: '#E6E0D5',
  textPrimary: '#1F1B18',
  textSecondary: '#675F57',
  accent: '#BF3A26',
  accentTint: '#FBEAE5',
  visited: '#2A7650',
  visitedTint: '#DDEEE2',
  wantedText: '#8A5A00',
  wanted: '#C98300',
  wantedTint: '#FCF0D2',
  unmarked: '#8F8A83',
  onFilled: '#FFFFFF',
  /** The accent on a `textPrimary` fill, such as a toast. */
  accentOnInverse: '#F9A08E',
  switchThumb: '#FFFFFF',
  mapSea: '#D9E6EA',
  mapLand: '#F3F0E4',
  pinBorder: '#FFFFFF',
  photoBackdrop: '#000000',
  onPhotoBackdrop: '#FFFFFF',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const darkPalette: Palette = {
  ...lightPalette,
  screenBackground: '#121110',
  surface: '#1F1D1B',
  floatingSurface: 'rgba(42, 39, 36, 0.92)',
  floatingBorder: '#3F3B36',
  divider: '#33302C',
  textPrimary: '#F2EDE4',
  textSecondary: '#A8A095',
  accent: '#F27A63',
  accentTint: '#3A1F1A',
  visited: '#63C08F',
  visitedTint: '#1C3327',
  wantedText: '#E8B24A',
  wanted: '#E8B24A',
  wantedTint: '#3A2D12',
  unmarked: '#7C776F',
  onFilled: '#121110',
  accentOnInverse: '#A82F1D',
  mapSea: '#15222A',
  mapLand: '#2B2925',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

export const MINCHO_FONT_FAMILY = 'ShipporiMincho_700Bold';
export const SCREEN_PADDING = 16;
export const SECTION_GAP = 22;
const CARD_RADIUS = 16;
export const TOUCH_TARGET_SIZE = 44;
/** The diameter of a round button, and the height of the search pill. */
export const CONTROL_SIZE = 46;
export const CONTENT_WIDTH_LIMIT = 640;
export const FLOATING_SHADOW = '0 2px 12px rgba(31, 27, 24, 0.12)';
export const TILE_SHADOW = '0 1px 4px rgba(31, 27, 24, 0.1)';

export const FONT_SIZES = {
  caption: 11,
  metadata: 12,
  footnote: 13,
  body: 15,
  rowTitle: 17,
  title: 22,
  heading: 28,
  display: 34,
};
export const LINE_HEIGHTS = {
  caption: 16,
  metadata: 19,
  footnote: 19,
  body: 23,
  rowTitle: 24,
  title: 30,
  heading: 38,
  display: 44,
};

const fontMetrics = {
  size: { ...FONT_SIZES, true: FONT_SIZES.body },
  lineHeight: { ...LINE_HEIGHTS, true: LINE_HEIGHTS.body },
};

export const tamaguiConfig = createTamagui({
  shorthands,
  themes: PALETTES,
  fonts: {
    body: createFont({ family: 'System', ...fontMetrics }),
    mincho: createFont({ family: MINCHO_FONT_FAMILY, ...fontMetrics }),
  },
  tokens: createTokens({
    space: { true: SCREEN_PADDING, screenPadding: SCREEN_PADDING, cardPadding: 14, cardGap: 12 },
    size: { true: TOUCH_TARGET_SIZE, touchTarget: TOUCH_TARGET_SIZE },
    radius: { true: CARD_RADIUS, card: CARD_RADIUS, cell: 12, pill: 999 },
    zIndex: { true: 0 },
  }),
  settings: { defaultFont: 'body', onlyAllowShorthands: true, styleCompat: 'react-native', disableSSR: true },
});

declare module '@tamagui/core' {
  interface TamaguiCustomConfig extends AppTamaguiConfig {
    themes: AppTamaguiConfig['themes'];
  }
}

type AppTamaguiConfig = typeof tamaguiConfig;
