import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { BodyText, MinchoText } from './text';

type SectionProps = { title: string; action?: ReactNode; children: ReactNode };

/** A small label above one or more cards. */
export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <YStack gap={action ? 0 : 8}>
      <XStack items="center" justify="space-between" px={4}>
        <BodyText role="heading" size="footnote" secondary bold>
          {title}
        </BodyText>
        {action}
      </XStack>
      {children}
    </YStack>
  );
}

type ListHeadingProps = { title: string; subtitle?: string; children?: ReactNode; detail?: string };

/** The large heading of a group in a long list, such as a region or a year. `children` precede `detail`. */
export function ListHeading({ title, subtitle, children, detail }: ListHeadingProps): ReactElement {
  return (
    <XStack items="center" gap={10} px={4} pt={16} pb={8}>
      <XStack flex={1} items="baseline" flexWrap="wrap" columnGap={10}>
        <MinchoText role="heading" size="title">
          {title}
        </MinchoText>
        <BodyText size="footnote" secondary>
          {subtitle}
        </BodyText>
      </XStack>
      {children}
      <BodyText size="footnote" secondary>
        {detail}
      </BodyText>
    </XStack>
  );
}
