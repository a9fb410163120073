import { useThemeName } from '@tamagui/core';
import { PALETTES, type ColorScheme, type Palette } from '@/tamagui.config';

export function useColorSchemeName(): ColorScheme {
  return useThemeName() === 'dark' ? 'dark' : 'light';
}

/** Returns plain colour values, for props that do not take Tamagui tokens. */
export function usePalette(): Palette {
  return PALETTES[useColorSchemeName()];
}
