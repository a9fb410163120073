import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { BodyText } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { searchShrines } from '@/lib/search';
import { SearchResultRow } from './search-result-row';

const NO_RESULT_TITLE = '該当する一の宮はありません';

export function NoSearchResults(): ReactElement {
  return (
    <EmptyState icon={SearchX} title={NO_RESULT_TITLE} message={'言葉を短くするか、\n地名や祭神でお試しください。'} />
  );
}

export function SearchResultList({ query }: { query: string }): ReactElement {
  const rows = searchShrines(query).map((result) => ({ id: result.shrine.id, result }));
  const summary = rows.length === 0 ? NO_RESULT_TITLE : `${rows.length}社`;

  useAnnouncement(summary);

  const header = (
    <BodyText role="heading" size="footnote" secondary bold px={4} py={8}>
      {summary}
    </BodyText>
  );
  return (
    <CardList
      groups={[{ key: 'results', rows }]}
      renderRow={({ result }) => <SearchResultRow result={result} />}
      filterKey={query}
      header={rows.length > 0 ? header : undefined}
      emptyState={<NoSearchResults />}
    />
  );
}
