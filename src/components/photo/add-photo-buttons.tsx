import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Divider } from '@/components/ui/card';
import { BodyText } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import type { PhotoSource } from '@/hooks/use-add-photos';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { usePalette } from '@/hooks/use-palette';

const BUSY_MESSAGE = '写真を読み込んでいます';
const ROW_MIN_HEIGHT = 54;

type Props = { isBusy: boolean; onPress: (source: PhotoSource) => void };

export function AddPhotoButtons({ isBusy, onPress }: Props): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  useAnnouncement(isBusy ? BUSY_MESSAGE : undefined);
  if (isBusy) {
    return (
      <XStack items="center" justify="center" gap={10} minH={ROW_MIN_HEIGHT} px="$cardPadding">
        <ActivityIndicator aria-hidden color={palette.textSecondary} />
        <BodyText shrink={1} secondary>
          {BUSY_MESSAGE}
        </BodyText>
      </XStack>
    );
  }
  const buttonStyle = { flex: isLargeText ? undefined : 1, padding: 8 };
  return (
    <XStack flexDirection={isLargeText ? 'column' : 'row'} minH={ROW_MIN_HEIGHT}>
      <TextButton
        variant="plain"
        label="撮影する"
        icon={Camera}
        style={buttonStyle}
        onPress={() => onPress('camera')}
      />
      {isLargeText ? <Divider /> : <View width={1} my={14} bg="$divider" />}
      <TextButton
        variant="plain"
        label="写真を選ぶ"
        icon={Images}
        style={buttonStyle}
        onPress={() => onPress('library')}
      />
    </XStack>
  );
}
