import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';

export const VIEWER_BUTTON_SIZE = 48;
const BAR_PADDING = 8;

type BarProps = { edge: 'top' | 'bottom'; children: ReactNode };

/** A row of controls over the photo, on a scrim that keeps them legible. */
export function ViewerBar({ edge, children }: BarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const placement = edge === 'top' ? { t: 0, pt: insets.top + BAR_PADDING } : { b: 0, pb: insets.bottom + BAR_PADDING };
  return (
    <XStack position="absolute" l={0} r={0} z={1} items="center" p={BAR_PADDING} {...placement}>
      <View position="absolute" inset={0} z={-1} bg="$photoBackdrop" opacity={0.7} />
      {children}
    </XStack>
  );
}

type ButtonProps = { label: string; icon: LucideIcon; disabled?: boolean; onPress: () => void };

export function ViewerButton({ icon, ...props }: ButtonProps): ReactElement {
  return (
    <Touchable style={{ width: VIEWER_BUTTON_SIZE, height: VIEWER_BUTTON_SIZE, alignItems: 'center' }} {...props}>
      <Icon icon={icon} color="onPhotoBackdrop" size={24} />
    </Touchable>
  );
}
