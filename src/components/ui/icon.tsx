import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { usePalette } from '@/hooks/use-palette';
import type { ColorName } from '@/tamagui.config';

type Props = { icon: LucideIcon; color?: ColorName; size?: number; strokeWidth?: number; isFilled?: boolean };

/** A decorative icon: the control around it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 20,
  strokeWidth = 2,
  isFilled,
}: Props): ReactElement {
  const colorValue = usePalette()[color];
  return (
    <Glyph
      aria-hidden
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      size={size}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
}
