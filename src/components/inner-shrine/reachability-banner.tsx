import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/icon';
import { BodyText } from '@/components/ui/text';
import { TONE_COLORS } from '@/components/ui/tone';
import type { InnerShrine } from '@/lib/catalog/catalog-types';
import { getReachabilityAppearance, UNKNOWN_TIME_LABEL } from './reachability';

/** The time is rendered beside the status, and moves below it when the two do not fit one line. */
export function ReachabilityBanner({ innerShrine }: { innerShrine: InnerShrine }): ReactElement {
  const { label, tone, icon } = getReachabilityAppearance(innerShrine);
  const { fill, text } = TONE_COLORS[tone];
  return (
    <XStack items="center" gap={12} p="$cardPadding" rounded="$card" bg={`$${fill}`}>
      <Icon icon={icon} color={text} size={30} />
      <XStack flex={1} items="center" justify="space-between" flexWrap="wrap" columnGap={16} rowGap={4}>
        <BodyText size="rowTitle" fontSize={18} bold color={`$${text}`}>
          {label}
        </BodyText>
        <YStack shrink={1}>
          <BodyText size="caption" color={`$${text}`}>
            所要時間
          </BodyText>
          <BodyText bold color={`$${text}`}>
            {innerShrine.timeRequired ?? UNKNOWN_TIME_LABEL}
          </BodyText>
        </YStack>
      </XStack>
    </XStack>
  );
}
