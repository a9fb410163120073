import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { FONT_SIZES, LINE_HEIGHTS } from '@/tamagui.config';
import { BodyText } from './text';

type Props = Omit<ComponentProps<typeof BodyText>, 'size' | 'fontSize' | 'lineHeight'> & {
  maxFontScale: number;
  size?: keyof typeof FONT_SIZES;
  fontSize?: number;
  lineHeight?: number;
};

/**
 * Follows the system text size up to `maxFontScale`. Use it instead of `maxFontSizeMultiplier`, which Android does not
 * apply to the line height.
 */
export function CappedText({ maxFontScale, size = 'body', fontSize, lineHeight, ...props }: Props): ReactElement {
  const scale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  return (
    <BodyText
      allowFontScaling={false}
      fontSize={(fontSize ?? FONT_SIZES[size]) * scale}
      lineHeight={(lineHeight ?? LINE_HEIGHTS[size]) * scale}
      {...props}
    />
  );
}
