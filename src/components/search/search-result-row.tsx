import { Text } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ShrineRow } from '@/components/shrine/shrine-row';
import { BodyText } from '@/components/ui/text';
import { formatProvinceAndPrefecture } from '@/lib/catalog/shrine-labels';
import type { SearchMatch, SearchResult } from '@/lib/search';
import { highlightMatch } from '@/lib/search/search-highlight';
import type { SearchFieldName } from '@/lib/search/search-index';

const FIELD_LABELS: Record<SearchFieldName, string> = {
  name: '社名',
  reading: '読み',
  alias: '別称',
  oldProvince: '旧国',
  prefecture: '所在地',
  municipality: '所在地',
  region: '地方',
  deity: '祭神',
  mountain: '山',
  innerShrine: '奥宮・聖地',
  designation: '区分',
};

export function SearchResultRow({ result: { shrine, matches } }: { result: SearchResult }): ReactElement {
  return (
    <ShrineRow
      shrine={shrine}
      subtitle={formatProvinceAndPrefecture(shrine)}
      childrenLabel={matches
        .filter(({ field }) => field !== 'name')
        .map(({ field, text }) => `${FIELD_LABELS[field]} ${text}`)
        .join('、')}
    >
      {matches.map((match, index) => (
        <MatchedField key={index} match={match} />
      ))}
    </ShrineRow>
  );
}

function MatchedField({ match }: { match: SearchMatch }): ReactElement {
  const { before, highlighted, after } = highlightMatch(match);
  return (
    <XStack items="flex-start" gap={6} pt={2}>
      <YStack px={7} py={1.5} rounded="$pill" bg="$screenBackground">
        <BodyText size="caption" bold secondary>
          {FIELD_LABELS[match.field]}
        </BodyText>
      </YStack>
      <BodyText flex={1} size="footnote">
        {before}
        <Text color="$accent" fontWeight="700">
          {highlighted}
        </Text>
        {after}
      </BodyText>
    </XStack>
  );
}
