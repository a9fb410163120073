import { Dimensions } from 'react-native';

/** Sets the system text size, in a window of 390 × 844 points. */
export const setFontScale = (fontScale: number) =>
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
