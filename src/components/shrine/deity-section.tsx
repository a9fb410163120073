import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { GroupedList } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { BodyText, MinchoText } from '@/components/ui/text';
import type { NamedReading } from '@/lib/catalog/catalog-types';

export function DeitySection({ deities }: { deities: readonly NamedReading[] }): ReactElement {
  return (
    <Section title="御祭神">
      <GroupedList>
        {deities.map(({ name, reading }) => (
          <XStack key={name} items="baseline" flexWrap="wrap" columnGap={14} px="$cardPadding" py={13}>
            <MinchoText size="rowTitle" fontSize={18}>
              {name}
            </MinchoText>
            <BodyText size="footnote" secondary>
              {reading}
            </BodyText>
          </XStack>
        ))}
      </GroupedList>
    </Section>
  );
}
