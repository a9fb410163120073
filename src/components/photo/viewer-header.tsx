import { XStack, YStack } from '@tamagui/stacks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useReturnToShrine } from '@/components/shrine/return-to-shrine';
import { ShrineName } from '@/components/shrine/shrine-name';
import { Icon } from '@/components/ui/icon';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { formatProvinceAndPrefecture } from '@/lib/catalog/shrine-labels';
import { VIEWER_BUTTON_SIZE, ViewerBar, ViewerButton } from './viewer-bar';

type Props = { shrine: Shrine | undefined; onClose: () => void };

export function ViewerHeader({ shrine, onClose }: Props): ReactElement {
  const returnToShrine = useReturnToShrine();
  return (
    <ViewerBar edge="top">
      <ViewerButton label="閉じる" icon={X} onPress={onClose} />
      {shrine && (
        <Touchable
          role="link"
          label={shrine.nameJa}
          style={{ flex: 1, marginRight: VIEWER_BUTTON_SIZE }}
          onPress={() => returnToShrine(shrine.id)}
        >
          <YStack items="center">
            <ShrineName isCentered name={shrine.nameJa} color="$onPhotoBackdrop" />
            <XStack items="center" gap={2} opacity={0.8}>
              <BodyText shrink={1} size="metadata" color="$onPhotoBackdrop">
                {formatProvinceAndPrefecture(shrine)}
              </BodyText>
              <Icon icon={ChevronRight} color="onPhotoBackdrop" size={13} />
            </XStack>
          </YStack>
        </Touchable>
      )}
    </ViewerBar>
  );
}
