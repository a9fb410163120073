import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { BodyText } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tone';
import type { Claim } from '@/lib/catalog-types';

const CERTAINTY_BADGES: Record<Claim['certainty'], { label: string; tone: Tone }> = {
  established: { label: '定説', tone: 'positive' },
  likely: { label: '有力', tone: 'positive' },
  disputed: { label: '諸説あり', tone: 'caution' },
  tradition: { label: '伝承', tone: 'neutral' },
};

export function HistorySection({ claims }: { claims: readonly Claim[] }): ReactElement {
  return (
    <Section title="由緒">
      <Card padded gap={16}>
        {claims.map(({ text, certainty }) => (
          <YStack key={text} items="flex-start" gap={5}>
            <Badge {...CERTAINTY_BADGES[certainty]} />
            <BodyText>{text}</BodyText>
          </YStack>
        ))}
      </Card>
    </Section>
  );
}
