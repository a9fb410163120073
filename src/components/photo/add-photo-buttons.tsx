import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { BodyText } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import type { PhotoSource } from '@/hooks/use-add-photos';
import { usePalette } from '@/hooks/use-palette';

const ROW_MIN_HEIGHT = 54;
const BUTTON_STYLE = { flex: 1, padding: 8 };

type Props = { isBusy: boolean; onPress: (source: PhotoSource) => void };

export function AddPhotoButtons({ isBusy, onPress }: Props): ReactElement {
  const palette = usePalette();
  if (isBusy) {
    return (
      <XStack items="center" justify="center" gap={10} minH={ROW_MIN_HEIGHT} px="$cardPadding">
        <ActivityIndicator aria-hidden color={palette.textSecondary} />
        <BodyText aria-live="polite" shrink={1} secondary>
          写真を読み込んでいます
        </BodyText>
      </XStack>
    );
  }
  return (
    <XStack minH={ROW_MIN_HEIGHT}>
      <TextButton
        variant="plain"
        label="撮影する"
        icon={Camera}
        style={BUTTON_STYLE}
        onPress={() => onPress('camera')}
      />
      <View width={1} my={14} bg="$divider" />
      <TextButton
        variant="plain"
        label="写真を選ぶ"
        icon={Images}
        style={BUTTON_STYLE}
        onPress={() => onPress('library')}
      />
    </XStack>
  );
}
