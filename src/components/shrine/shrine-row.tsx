import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { BodyText, MinchoText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useShrineRecord } from '@/hooks/use-notebook';
import type { Shrine } from '@/lib/catalog-types';
import { describeFlags, getShrineState } from '@/lib/flags';
import { formatProvinceAndAddress, formatProvinceStem } from '@/lib/shrine-labels';
import { FlagIcons } from './flag-icons';
import { openShrine } from './open-shrine';
import { ProvinceMark } from './province-seal';

type Props = {
  shrine: Shrine;
  /** Defaults to the old province and the address. */
  subtitle?: string;
  /** A third line. */
  children?: ReactNode;
};

/** Opens Shrine detail. It subscribes to its own record, so a toggle renders no other row. */
export function ShrineRow({ shrine, subtitle, children }: Props): ReactElement {
  const record = useShrineRecord(shrine.id);
  const subtitleText = subtitle ?? formatProvinceAndAddress(shrine);
  return (
    <Touchable
      label={`${shrine.nameJa}、${subtitleText}、${describeFlags(record)}`}
      onPress={() => openShrine(shrine.id)}
    >
      <XStack items="center" gap={12} px="$cardPadding" py={10}>
        <ProvinceMark provinceStem={formatProvinceStem(shrine)} state={getShrineState(record)} size={40} />
        <YStack flex={1}>
          <MinchoText size="rowTitle">{shrine.nameJa}</MinchoText>
          <BodyText size="footnote" fontSize={12} secondary>
            {subtitleText}
          </BodyText>
          {children}
        </YStack>
        <FlagIcons flags={record} />
      </XStack>
    </Touchable>
  );
}
