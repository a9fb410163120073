import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SearchPill } from '@/components/ui/search-pill';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

export const SEARCH_PLACEHOLDER = '社名・地名・祭神・旧国';

/** Looks like the search field and opens the search screen. */
export function SearchLink(): ReactElement {
  return (
    <Touchable label="一の宮を検索" style={{ flex: 1 }} onPress={() => router.navigate('/search')}>
      <SearchPill>
        <BodyText flex={1} secondary numberOfLines={1}>
          {SEARCH_PLACEHOLDER}
        </BodyText>
      </SearchPill>
    </Touchable>
  );
}
