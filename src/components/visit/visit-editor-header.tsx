import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

export function VisitEditorHeader(): ReactElement {
  const insets = useSafeAreaInsets();
  // An iOS modal is a sheet that starts below the status bar; an Android modal fills the screen.
  const topPadding = (Platform.OS === 'ios' ? 0 : insets.top) + 8;
  return (
    <XStack items="center" gap={8} px="$screenPadding" pt={topPadding}>
      <YStack flex={1} items="flex-start">
        <Touchable label="キャンセル" onPress={() => router.back()}>
          <BodyText secondary>キャンセル</BodyText>
        </Touchable>
      </YStack>
      <BodyText role="heading" size="rowTitle" bold>
        参拝日
      </BodyText>
      <YStack flex={1} />
    </XStack>
  );
}
