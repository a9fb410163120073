import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ProvinceSeal } from '@/components/shrine/province-seal';
import { Card, Divider } from '@/components/ui/card';
import { BodyText, MinchoText } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useNotebook } from '@/hooks/use-notebook';
import { SHRINES } from '@/lib/catalog/catalog';
import { formatEraYear } from '@/lib/dates/japanese-era';
import { formatDate } from '@/lib/dates/visit-date';
import { buildTimeline, getDateRange } from '@/lib/notebook/timeline';

/** The 満願 page, shown once every shrine is visited. */
export function CompletionCard(): ReactElement {
  const visits = useNotebook((notebook) => notebook.visits);
  const isLargeText = useIsLargeText();
  const dateRange = getDateRange(buildTimeline(SHRINES, visits));
  return (
    <Card p={6}>
      <YStack gap={16} py={20} rounded={11} borderWidth={1} borderColor="$accent">
        <YStack items="center" gap={4} px="$cardPadding">
          <XStack items="center" gap={18}>
            <MinchoText role="heading" fontSize={56} lineHeight={76} letterSpacing={6} allowFontScaling={false}>
              満願
            </MinchoText>
            <YStack rotate="-4deg">
              <ProvinceSeal provinceStem="諸国" state="seal" size={60} />
            </YStack>
          </XStack>
          <BodyText size="footnote" secondary text="center">
            全{SHRINES.length}社の巡拝、おめでとうございます。
          </BodyText>
        </YStack>
        {dateRange && (
          <>
            <Divider />
            <XStack flexDirection={isLargeText ? 'column' : 'row'} justify="space-around" rowGap={12} px={4}>
              <LabeledDate label="最初の参拝" date={dateRange.first} />
              <LabeledDate label="最近の参拝" date={dateRange.last} />
            </XStack>
          </>
        )}
      </YStack>
    </Card>
  );
}

function LabeledDate({ label, date }: { label: string; date: string }): ReactElement {
  return (
    <YStack shrink={1} items="center">
      <BodyText size="metadata" color="$accent" bold>
        {label}
      </BodyText>
      <MinchoText text="center">{formatDate(date)}</MinchoText>
      <BodyText size="metadata" secondary text="center">
        {formatEraYear(date)}
      </BodyText>
    </YStack>
  );
}
