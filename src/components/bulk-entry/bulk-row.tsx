import { useRecyclingState } from '@shopify/flash-list';
import { XStack, YStack } from '@tamagui/stacks';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Stamp from 'lucide-react-native/icons/stamp';
import type { Dispatch, ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { useNotebook, useShrineRecord } from '@/hooks/use-notebook';
import { useToday } from '@/hooks/use-today';
import type { DraftAction, DraftRow } from '@/lib/bulk-entry/bulk-draft';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { formatDateInput, parseDateInput } from '@/lib/date-input';
import { getShrineVisits } from '@/lib/notebook/shrine-visits';
import { BulkDateField } from './bulk-date-field';
import { BulkRowSummary, NAME_INDENT } from './bulk-row-summary';
import { OptionChip } from './option-chip';

type Props = {
  shrine: Shrine;
  row: DraftRow | undefined;
  defaultSeal: boolean;
  /** The date that 「前と同じ日」 copies. */
  previousDate: string | undefined;
  dispatch: Dispatch<DraftAction>;
  onFocus: (shrineId: string) => void;
  /** Given while the list is filtered. Checking the row then focuses its date, and finishing it calls this. */
  onSubmit: (() => void) | undefined;
};

export function BulkRow(props: Props): ReactElement {
  const { shrine, row, defaultSeal, previousDate, dispatch, onFocus, onSubmit } = props;
  const { id: shrineId, nameJa } = shrine;
  const today = useToday();
  const record = useShrineRecord(shrineId);
  const visits = useNotebook((notebook) => notebook.visits);
  const storedDates = getShrineVisits(visits, shrineId).flatMap((visit) => visit.date ?? []);
  // Reset on recycling, so a row that scrolls back into view does not take the focus again.
  const [shouldFocusDate, setShouldFocusDate] = useRecyclingState(false, [shrineId]);
  const lastDateText = row?.dates.at(-1)?.text ?? '';
  const hasSeal = row?.seal ?? defaultSeal;

  function toggleRow(): void {
    setShouldFocusDate(onSubmit !== undefined);
    dispatch({ type: 'toggleRow', shrineId });
  }

  function copyDate(date: string): void {
    dispatch({ type: 'replaceLastDate', shrineId, text: formatDateInput(date) });
    onSubmit?.();
  }

  function addDate(): void {
    setShouldFocusDate(true);
    dispatch({ type: 'addDate', shrineId });
  }

  return (
    <>
      <BulkRowSummary
        shrine={shrine}
        flags={record}
        storedDates={storedDates}
        isChecked={row?.isChecked ?? false}
        onPress={toggleRow}
      />
      {row?.isChecked && (
        <YStack gap={6} px="$cardPadding" pb={8}>
          {row.dates.map(({ key, text }, index) => (
            <BulkDateField
              key={key}
              label={index === 0 ? `${nameJa}の参拝日` : `${nameJa}の${index + 1}件目の参拝日`}
              initialText={text}
              suggestedDate={previousDate}
              storedDates={storedDates}
              autoFocus={shouldFocusDate && index === row.dates.length - 1}
              onChangeText={(nextText) => dispatch({ type: 'setDateText', shrineId, key, text: nextText })}
              onFocus={() => onFocus(shrineId)}
              onSubmit={onSubmit}
            />
          ))}
          <XStack items="center" flexWrap="wrap" columnGap={6} minH="$touchTarget" pl={NAME_INDENT} mt={-2}>
            {record?.seal ? (
              <Badge tone="accent" icon={Stamp} label="御朱印は記録済み" />
            ) : (
              <OptionChip
                title="御朱印"
                label={`${nameJa}の御朱印`}
                icon={Stamp}
                isChecked={hasSeal}
                onPress={() => dispatch({ type: 'setSeal', shrineId, seal: !hasSeal })}
              />
            )}
            {lastDateText === '' && previousDate !== undefined && (
              <OptionChip
                title="前と同じ日"
                label={`前と同じ日、${formatDateInput(previousDate)}`}
                icon={Copy}
                onPress={() => copyDate(previousDate)}
              />
            )}
            {parseDateInput(lastDateText, today).date !== undefined && (
              <OptionChip title="別の日" label={`${nameJa}に別の日を追加`} icon={Plus} onPress={addDate} />
            )}
          </XStack>
        </YStack>
      )}
    </>
  );
}
