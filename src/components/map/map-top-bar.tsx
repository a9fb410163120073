import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchLink } from '@/components/search/search-link';
import { RoundButton } from '@/components/ui/round-button';
import { CONTROL_SIZE, SCREEN_PADDING } from '@/tamagui.config';

export const CONTROL_GAP = 8;

/** The distance from the top of the screen to the bottom of the search pill. */
export function useTopBarHeight(): number {
  return useSafeAreaInsets().top + CONTROL_GAP + CONTROL_SIZE;
}

/** The back button and the search pill, with `children` below them. */
export function MapTopBar({ children }: { children: ReactNode }): ReactElement {
  const top = useTopBarHeight() - CONTROL_SIZE;
  return (
    <YStack
      position="absolute"
      t={top}
      l={SCREEN_PADDING}
      r={SCREEN_PADDING}
      gap={CONTROL_GAP}
      pointerEvents="box-none"
    >
      <XStack items="center" gap={10}>
        <RoundButton label="戻る" icon={ChevronLeft} onPress={() => router.back()} />
        <SearchLink />
      </XStack>
      {children}
    </YStack>
  );
}
