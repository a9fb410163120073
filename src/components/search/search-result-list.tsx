import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { CardSegment } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { useContentPadding } from '@/components/ui/screen-layout';
import { BodyText } from '@/components/ui/text';
import { searchShrines, type SearchResult } from '@/lib/search';
import { SearchResultRow } from './search-result-row';

const NO_RESULT_TITLE = '該当する一の宮はありません';

export function SearchResultList({ query }: { query: string }): ReactElement {
  const padding = useContentPadding();
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const results = searchShrines(query);
  const summary = results.length === 0 ? NO_RESULT_TITLE : `${results.length}社`;

  useEffect(() => listRef.current?.scrollToTop(), [query]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(summary), [summary]);

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ shrine }) => shrine.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === results.length - 1}>
          <SearchResultRow result={item} />
        </CardSegment>
      )}
      ListHeaderComponent={
        results.length > 0 ? (
          <BodyText role="heading" aria-level={2} size="footnote" secondary bold px={4} py={8}>
            {summary}
          </BodyText>
        ) : undefined
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={NO_RESULT_TITLE}
          message={'言葉を短くするか、\n地名や祭神でお試しください。'}
        />
      }
      // A new query starts at its best result, not at a row that the previous query also listed.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
    />
  );
}
