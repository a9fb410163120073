import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { CappedText } from './capped-text';
import { CONTENT_COLUMN_STYLE } from './screen-layout';

/** The title row of a tab. `children` are rendered at its right. */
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
      <CappedText fontFamily="$mincho" role="heading" size="heading" maxFontScale={1.5}>
        {title}
      </CappedText>
      {children}
    </XStack>
  );
}
