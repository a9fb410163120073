import { XStack, YStack } from '@tamagui/stacks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { openShrine } from '@/components/shrine/open-shrine';
import { Icon } from '@/components/ui/icon';
import { BodyText, MinchoText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Shrine } from '@/lib/catalog-types';
import { formatProvinceAndPrefecture, splitNameIntoLines } from '@/lib/shrine-labels';
import { VIEWER_BUTTON_SIZE, ViewerBar, ViewerButton } from './viewer-bar';

type Props = { shrine: Shrine | undefined; onClose: () => void };

export function ViewerHeader({ shrine, onClose }: Props): ReactElement {
  return (
    <ViewerBar edge="top">
      <ViewerButton label="閉じる" icon={X} onPress={onClose} />
      {shrine && (
        <Touchable
          role="link"
          label={shrine.nameJa}
          style={{ flex: 1, marginRight: VIEWER_BUTTON_SIZE }}
          onPress={() => openShrine(shrine.id)}
        >
          <YStack items="center">
            {/* A long name wraps between its parts, not inside one. */}
            <XStack flexWrap="wrap" justify="center" columnGap={6}>
              {splitNameIntoLines(shrine.nameJa).map((namePart) => (
                <MinchoText key={namePart} shrink={1} size="rowTitle" text="center" color="$onPhotoBackdrop">
                  {namePart}
                </MinchoText>
              ))}
            </XStack>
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
