import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ShrineName } from '@/components/shrine/shrine-name';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { InnerShrine } from '@/lib/catalog/catalog-types';
import { getReachabilityAppearance, UNKNOWN_TIME_LABEL } from './reachability';

type Props = { innerShrine: InnerShrine; overline?: string };

export function InnerShrineRow({ innerShrine, overline }: Props): ReactElement {
  const appearance = getReachabilityAppearance(innerShrine);
  const time = innerShrine.timeRequired ?? `所要時間は${UNKNOWN_TIME_LABEL}`;
  return (
    <Touchable
      label={[overline, innerShrine.nameJa, appearance.label, time].filter(Boolean).join('、')}
      onPress={() =>
        router.navigate({ pathname: '/inner-shrines/[innerShrineId]', params: { innerShrineId: innerShrine.id } })
      }
    >
      <XStack items="center" gap={8} px="$cardPadding" py={12}>
        <YStack flex={1}>
          {overline !== undefined && (
            <BodyText size="metadata" secondary>
              {overline}
            </BodyText>
          )}
          <ShrineName name={innerShrine.nameJa} />
          <XStack items="center" flexWrap="wrap" columnGap={8} rowGap={4} mt={5}>
            <Badge {...appearance} />
            <BodyText shrink={1} size="metadata" secondary>
              {time}
            </BodyText>
          </XStack>
        </YStack>
        <Icon icon={ChevronRight} color="unmarked" size={18} />
      </XStack>
    </Touchable>
  );
}
