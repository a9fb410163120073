import type { ReactElement } from 'react';
import { BodyText } from '@/components/ui/text';

type Props = { date: string | undefined; storedDates: readonly string[] };

/** Says that the shrine already has a visit on `date`. */
export function RecordedDateNote({ date, storedDates }: Props): ReactElement | null {
  if (date === undefined || !storedDates.includes(date)) return null;
  return (
    <BodyText px={4} size="metadata" secondary>
      この日付は記録済みです。
    </BodyText>
  );
}
