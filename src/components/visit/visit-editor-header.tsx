import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CappedText } from '@/components/ui/capped-text';
import { Touchable } from '@/components/ui/touchable';

// Like a system navigation bar, the header stays on one line at any text size.
const MAX_FONT_SCALE = 1.3;

export function VisitEditorHeader(): ReactElement {
  const insets = useSafeAreaInsets();
  // An iOS modal is a sheet that starts below the status bar; an Android modal fills the screen.
  const topPadding = (Platform.OS === 'ios' ? 0 : insets.top) + 8;
  return (
    <XStack items="center" gap={8} px="$screenPadding" pt={topPadding}>
      <YStack flex={1} items="flex-start">
        <Touchable label="キャンセル" onPress={() => router.back()}>
          <CappedText secondary maxFontScale={MAX_FONT_SCALE}>
            キャンセル
          </CappedText>
        </Touchable>
      </YStack>
      <CappedText role="heading" size="rowTitle" bold maxFontScale={MAX_FONT_SCALE}>
        参拝日
      </CappedText>
      <YStack flex={1} />
    </XStack>
  );
}
