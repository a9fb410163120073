import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { FlagIcons } from '@/components/shrine/flag-icons';
import { ShrineName } from '@/components/shrine/shrine-name';
import { GroupedList } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { BodyText } from '@/components/ui/text';
import { formatProvinceAndPrefecture } from '@/lib/catalog/shrine-labels';
import { FLAG_LABELS } from '@/lib/notebook/flags';
import { FLAGS } from '@/lib/notebook/rows';
import type { ShrineAdditions } from '@/lib/record-file/import-summary';

/** What an import adds to each shrine. */
export function AddedShrineList({ shrines }: { shrines: readonly ShrineAdditions[] }): ReactElement {
  return (
    <Section title={`内訳（${shrines.length}社）`}>
      <GroupedList>
        {shrines.map((additions) => (
          <AddedShrineRow key={additions.shrine.id} {...additions} />
        ))}
      </GroupedList>
    </Section>
  );
}

function AddedShrineRow({ shrine, counts }: ShrineAdditions): ReactElement {
  const flags = { visited: counts.visited > 0, seal: counts.seal > 0, wanted: counts.wanted > 0 };
  const subtitle = [
    formatProvinceAndPrefecture(shrine),
    counts.addedVisits > 0 && `参拝日${counts.addedVisits}件`,
    counts.updatedVisits > 0 && `更新${counts.updatedVisits}件`,
  ]
    .filter(Boolean)
    .join('・');
  const flagLabels = FLAGS.filter((flag) => flags[flag]).map((flag) => FLAG_LABELS[flag]);
  return (
    <XStack
      accessible
      aria-label={[shrine.nameJa, subtitle, ...flagLabels].join('、')}
      items="center"
      gap={12}
      px="$cardPadding"
      py={10}
    >
      <YStack flex={1}>
        <ShrineName name={shrine.nameJa} />
        <BodyText size="metadata" secondary>
          {subtitle}
        </BodyText>
      </YStack>
      <FlagIcons flags={flags} />
    </XStack>
  );
}
