import { styled, View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

export const Card = styled(YStack, {
  bg: '$surface',
  rounded: '$card',
  variants: { padded: { true: { p: '$cardPadding' } } } as const,
});

export const Divider = styled(View, { height: 1, mx: '$cardPadding', bg: '$divider' });

/** A card with a divider between its children. */
export function GroupedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

type CardSegmentProps = { isFirst: boolean; isLast: boolean; hasDivider?: boolean; children: ReactNode };

/** One row of a virtualised list. Consecutive segments look like one `GroupedList`. */
export function CardSegment({ isFirst, isLast, hasDivider = true, children }: CardSegmentProps): ReactElement {
  const topRadius = isFirst ? '$card' : 0;
  const bottomRadius = isLast ? '$card' : 0;
  return (
    <YStack
      bg="$surface"
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {hasDivider && !isFirst && <Divider />}
      {children}
    </YStack>
  );
}
