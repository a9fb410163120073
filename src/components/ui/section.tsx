import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { BodyText } from './text';

type SectionProps = { title: string; detail?: string; action?: ReactNode; children: ReactNode };

/** A small label above one or more cards. The label keeps its position when a taller `action` is beside it. */
export function Section({ title, detail, action, children }: SectionProps): ReactElement {
  return (
    <YStack gap={action ? 0 : 8} mt={action ? -12 : 0}>
      <XStack items="center" justify="space-between" px={4}>
        <BodyText role="heading" size="footnote" secondary bold>
          {title}
        </BodyText>
        {detail !== undefined && (
          <BodyText size="footnote" secondary>
            {detail}
          </BodyText>
        )}
        {action}
      </XStack>
      {children}
    </YStack>
  );
}
