import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { BodyText, MinchoText } from './text';

type Props = { title: string; subtitle?: string; children?: ReactNode; detail?: string };

/** The large heading of a group in a long list, such as a region or a year. `children` precede `detail`. */
export function ListHeading({ title, subtitle, children, detail }: Props): ReactElement {
  return (
    <XStack items="center" flexWrap="wrap" columnGap={10} px={4} pt={16} pb={8}>
      <XStack grow={1} shrink={1} items="baseline" flexWrap="wrap" columnGap={10}>
        <MinchoText role="heading" size="title">
          {title}
        </MinchoText>
        <BodyText size="footnote" secondary>
          {subtitle}
        </BodyText>
      </XStack>
      <XStack shrink={1} items="center" flexWrap="wrap" columnGap={10}>
        {children}
        <BodyText size="footnote" secondary>
          {detail}
        </BodyText>
      </XStack>
    </XStack>
  );
}
