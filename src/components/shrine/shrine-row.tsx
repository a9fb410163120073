import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useShrineRecord } from '@/hooks/use-notebook';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { formatProvinceAndAddress, formatProvinceStem } from '@/lib/catalog/shrine-labels';
import { describeFlags, getShrineState } from '@/lib/notebook/flags';
import { FlagIcons } from './flag-icons';
import { openShrine } from './open-shrine';
import { ProvinceMark } from './province-seal';
import { ShrineName } from './shrine-name';

type Props = {
  shrine: Shrine;
  /** Defaults to the old province and the address. */
  subtitle?: string;
  /** Further lines. */
  children?: ReactNode;
  /** What a screen reader says for `children`. */
  childrenLabel?: string;
};

/** Opens Shrine detail. It subscribes to its own record, so a toggle renders no other row. */
export function ShrineRow({ shrine, subtitle, children, childrenLabel }: Props): ReactElement {
  const record = useShrineRecord(shrine.id);
  const subtitleText = subtitle ?? formatProvinceAndAddress(shrine);
  return (
    <Touchable
      label={[shrine.nameJa, subtitleText, childrenLabel, describeFlags(record)].filter(Boolean).join('、')}
      onPress={() => openShrine(shrine.id)}
    >
      <XStack items="center" gap={12} px="$cardPadding" py={10}>
        <ProvinceMark provinceStem={formatProvinceStem(shrine)} state={getShrineState(record)} size={40} />
        <YStack flex={1}>
          <ShrineName name={shrine.nameJa} />
          <BodyText size="metadata" secondary>
            {subtitleText}
          </BodyText>
          {children}
        </YStack>
        <FlagIcons flags={record} />
      </XStack>
    </Touchable>
  );
}
