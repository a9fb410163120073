import type { ReactElement } from 'react';
import { Card } from './card';
import { Section } from './section';
import { BodyText } from './text';

export type Prose = { title: string; paragraphs: readonly string[] };

export function ProseSection({ title, paragraphs }: Prose): ReactElement {
  return (
    <Section title={title}>
      <Card padded gap={10}>
        {paragraphs.map((paragraph) => (
          <BodyText key={paragraph} lineHeight={25}>
            {paragraph}
          </BodyText>
        ))}
      </Card>
    </Section>
  );
}
