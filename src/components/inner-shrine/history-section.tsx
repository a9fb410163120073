import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { BodyText } from '@/components/ui/text';
import type { Claim } from '@/lib/catalog/catalog-types';
import { CERTAINTY_APPEARANCES } from './certainty';

export function HistorySection({ claims }: { claims: readonly Claim[] }): ReactElement {
  return (
    <Section title="由緒">
      <Card padded gap={16}>
        {claims.map(({ text, certainty }) => (
          <YStack key={text} items="flex-start" gap={5}>
            <Badge {...CERTAINTY_APPEARANCES[certainty]} />
            <BodyText>{text}</BodyText>
          </YStack>
        ))}
      </Card>
    </Section>
  );
}
