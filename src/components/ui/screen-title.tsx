import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { CONTENT_COLUMN_STYLE } from './screen-layout';
import { MinchoText } from './text';

/** The title row of a tab. `children` stand at its right. */
export function ScreenTitle({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <XStack
      style={CONTENT_COLUMN_STYLE}
      z={1}
      items="center"
      justify="space-between"
      gap={12}
      minH={60}
      pl={20}
      pr="$screenPadding"
    >
      <MinchoText role="heading" size="heading" maxFontSizeMultiplier={1.5}>
        {title}
      </MinchoText>
      {children}
    </XStack>
  );
}
