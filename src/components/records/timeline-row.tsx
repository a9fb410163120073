import { XStack, YStack } from '@tamagui/stacks';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ProvinceMark } from '@/components/shrine/province-seal';
import { ShrineName } from '@/components/shrine/shrine-name';
import { CappedText } from '@/components/ui/capped-text';
import { Icon } from '@/components/ui/icon';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { openUndatedVisitEditor, openVisitEditor } from '@/components/visit/open-visit-editor';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useShrineRecord } from '@/hooks/use-notebook';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { formatProvinceAndPrefecture, formatProvinceStem } from '@/lib/catalog/shrine-labels';
import { formatMonthAndDay, formatVisitDate } from '@/lib/dates/visit-date';
import { getShrineState } from '@/lib/notebook/flags';
import type { Visit } from '@/lib/notebook/rows';

// A wider date column would leave too little width for the name.
const DATE_MAX_FONT_SCALE = 1.4;

type Props = { shrine: Shrine; visit?: Visit };

/** Opens the visit's editor, or adds a visit to a shrine that has none. */
export function TimelineRow({ shrine, visit }: Props): ReactElement {
  const state = getShrineState(useShrineRecord(shrine.id));
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const date = visit?.date;
  const label = [shrine.nameJa, formatVisitDate(date), visit?.note].filter(Boolean).join('、');
  return (
    <Touchable
      label={label}
      onPress={() => (visit ? openVisitEditor(shrine.id, visit.id) : openUndatedVisitEditor(shrine.id))}
    >
      <XStack items="center" gap={10} px="$cardPadding" py={10}>
        <YStack width={58 * Math.min(fontScale, DATE_MAX_FONT_SCALE)}>
          {date ? (
            <CappedText size="metadata" secondary bold maxFontScale={DATE_MAX_FONT_SCALE}>
              {formatMonthAndDay(date) || '月日不明'}
            </CappedText>
          ) : (
            <Icon icon={CalendarPlus} color="unmarked" size={18} />
          )}
        </YStack>
        {!isLargeText && <ProvinceMark provinceStem={formatProvinceStem(shrine)} state={state} size={38} />}
        <YStack flex={1}>
          <ShrineName name={shrine.nameJa} fontSize={16} />
          <BodyText size="metadata" secondary numberOfLines={1}>
            {visit?.note ?? formatProvinceAndPrefecture(shrine)}
          </BodyText>
        </YStack>
      </XStack>
    </Touchable>
  );
}
