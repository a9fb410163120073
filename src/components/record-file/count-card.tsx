import { XStack, YStack } from '@tamagui/stacks';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { FlagIcon } from '@/components/shrine/flag-icons';
import { GroupedList } from '@/components/ui/card';
import { GroupedRow } from '@/components/ui/grouped-row';
import { Icon } from '@/components/ui/icon';
import { BodyText, MinchoText } from '@/components/ui/text';
import { FLAG_LABELS } from '@/lib/notebook/flags';
import { FLAGS } from '@/lib/notebook/rows';
import type { AdditionCounts } from '@/lib/record-file/import-summary';

type Props = { fileName: string; counts: AdditionCounts };

/** A file's name, and the flags and visits that it holds or adds. */
export function CountCard({ fileName, counts }: Props): ReactElement {
  return (
    <GroupedList>
      <GroupedRow icon={FileText} title={fileName} />
      <YStack py={6}>
        {FLAGS.map((flag) => (
          <CountRow key={flag} label={FLAG_LABELS[flag]} count={counts[flag]} unit="社">
            <FlagIcon flag={flag} size={20} />
          </CountRow>
        ))}
        <CountRow label="参拝日とメモ" count={counts.addedVisits} unit="件">
          <Icon icon={CalendarDays} color="textSecondary" />
        </CountRow>
        {counts.updatedVisits > 0 && (
          <CountRow label="新しい内容に更新" count={counts.updatedVisits} unit="件">
            <Icon icon={RefreshCw} color="textSecondary" />
          </CountRow>
        )}
      </YStack>
    </GroupedList>
  );
}

type CountRowProps = { label: string; count: number; unit: string; children: ReactNode };

function CountRow({ label, count, unit, children }: CountRowProps): ReactElement {
  return (
    <XStack accessible aria-label={`${label} ${count}${unit}`} items="center" gap={12} px="$cardPadding" py={7}>
      {children}
      <BodyText flex={1}>{label}</BodyText>
      <XStack items="baseline" gap={4}>
        <MinchoText size="title" secondary={count === 0}>
          {count.toLocaleString('ja-JP')}
        </MinchoText>
        <BodyText size="footnote" secondary>
          {unit}
        </BodyText>
      </XStack>
    </XStack>
  );
}
