import { XStack } from '@tamagui/stacks';
import type { ComponentProps, ReactElement } from 'react';
import { MinchoText } from '@/components/ui/text';
import { splitNameIntoLines } from '@/lib/shrine-labels';

type Props = { name: string } & Pick<ComponentProps<typeof MinchoText>, 'size' | 'fontSize' | 'color'>;

/** A name that wraps between its parts, such as before a precinct, and not inside a word. */
export function ShrineName({ name, size = 'rowTitle', ...textProps }: Props): ReactElement {
  return (
    <XStack shrink={1} flexWrap="wrap" columnGap={name.includes(' ') ? 6 : 0}>
      {splitNameIntoLines(name).map((part, index) => (
        <MinchoText key={index} shrink={1} size={size} {...textProps}>
          {part}
        </MinchoText>
      ))}
    </XStack>
  );
}
