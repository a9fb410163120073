import { XStack } from '@tamagui/stacks';
import type { ComponentProps, ReactElement } from 'react';
import { MinchoText } from '@/components/ui/text';
import { splitNameIntoLines } from '@/lib/catalog/shrine-labels';

type Props = { name: string; isCentered?: boolean } & Pick<ComponentProps<typeof MinchoText>, 'fontSize' | 'color'>;

/** A name that wraps between its parts, such as before a precinct, and not inside a word. */
export function ShrineName({ name, isCentered, ...textProps }: Props): ReactElement {
  return (
    <XStack
      shrink={1}
      flexWrap="wrap"
      justify={isCentered ? 'center' : 'flex-start'}
      columnGap={name.includes(' ') ? 6 : 0}
    >
      {splitNameIntoLines(name).map((part, index) => (
        <MinchoText key={index} shrink={1} size="rowTitle" text={isCentered ? 'center' : 'left'} {...textProps}>
          {part}
        </MinchoText>
      ))}
    </XStack>
  );
}
