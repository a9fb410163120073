import { XStack, YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { FlagIcons } from '@/components/shrine/flag-icons';
import { ShrineName } from '@/components/shrine/shrine-name';
import { Icon } from '@/components/ui/icon';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { formatProvinceAndPrefecture } from '@/lib/catalog/shrine-labels';
import { formatDate } from '@/lib/dates/visit-date';
import { describeFlags } from '@/lib/notebook/flags';
import type { Flags } from '@/lib/notebook/rows';

const CHECKBOX_SIZE = 26;
const CHECKBOX_GAP = 12;

/** The distance from the left edge of the checkbox to the shrine's name. */
export const NAME_INDENT = CHECKBOX_SIZE + CHECKBOX_GAP;

type Props = {
  shrine: Shrine;
  flags: Flags | undefined;
  /** Newest first. */
  storedDates: readonly string[];
  isChecked: boolean;
  onPress: () => void;
};

function describeStoredDates([newestDate, ...olderDates]: readonly string[]): string | undefined {
  if (newestDate === undefined) return undefined;
  return `${formatDate(newestDate)}${olderDates.length === 0 ? '' : ` ほか${olderDates.length}件`}`;
}

/** The checkbox of a row, with what is already recorded for its shrine. */
export function BulkRowSummary({ shrine, flags, storedDates, isChecked, onPress }: Props): ReactElement {
  const subtitle = formatProvinceAndPrefecture(shrine);
  const datesText = describeStoredDates(storedDates);
  const label = [shrine.nameJa, subtitle, describeFlags(flags), datesText].filter(Boolean).join('、');
  return (
    <Touchable role="checkbox" label={label} aria-checked={isChecked} onPress={onPress}>
      <XStack items="center" gap={CHECKBOX_GAP} px="$cardPadding" py={10}>
        <YStack
          width={CHECKBOX_SIZE}
          height={CHECKBOX_SIZE}
          items="center"
          justify="center"
          rounded="$pill"
          borderWidth={2}
          borderColor={isChecked ? '$visited' : '$unmarked'}
          bg={isChecked ? '$visited' : undefined}
        >
          {isChecked && <Icon icon={Check} color="onFilled" size={16} strokeWidth={3} />}
        </YStack>
        <YStack flex={1}>
          <ShrineName name={shrine.nameJa} />
          <XStack flexWrap="wrap" columnGap={10}>
            <BodyText size="metadata" secondary>
              {subtitle}
            </BodyText>
            {datesText !== undefined && (
              <BodyText size="metadata" color="$visited">
                {datesText}
              </BodyText>
            )}
          </XStack>
        </YStack>
        <FlagIcons flags={flags} />
      </XStack>
    </Touchable>
  );
}
