import type { ReactElement } from 'react';
import { BodyText } from '@/components/ui/text';

/** A message rendered instead of a picker. */
export function PickerNotice({ message }: { message: string }): ReactElement {
  return (
    <BodyText py={14} size="footnote" lineHeight={21} secondary text="center">
      {message}
    </BodyText>
  );
}
