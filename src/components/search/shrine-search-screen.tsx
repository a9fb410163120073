import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN_STYLE } from '@/components/ui/screen-layout';
import { TextButton } from '@/components/ui/text-button';
import { isBlankQuery } from '@/lib/search/search-query';
import { SearchField } from './search-field';
import { SEARCH_PLACEHOLDER } from './search-link';
import { SearchResultList } from './search-result-list';
import { SearchSuggestions } from './search-suggestions';

export function ShrineSearchScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  // The field is uncontrolled, so each chosen suggestion remounts it under a new key.
  const [suggestion, setSuggestion] = useState({ key: 0, query: '' });

  function selectSuggestion(suggestedQuery: string): void {
    Keyboard.dismiss();
    setSuggestion({ key: suggestion.key + 1, query: suggestedQuery });
    setQuery(suggestedQuery);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[CONTENT_COLUMN_STYLE, { flex: 1, paddingTop: insets.top }]}>
      <XStack items="center" gap={10} px="$screenPadding" py={8}>
        <YStack flex={1}>
          <SearchField
            key={suggestion.key}
            label="一の宮を検索"
            placeholder={SEARCH_PLACEHOLDER}
            defaultQuery={suggestion.query}
            autoFocus={suggestion.query === ''}
            onQueryChange={setQuery}
          />
        </YStack>
        <TextButton variant="plain" label="閉じる" onPress={() => router.back()} />
      </XStack>
      {isBlankQuery(query) ? <SearchSuggestions onSelect={selectSuggestion} /> : <SearchResultList query={query} />}
    </KeyboardAvoidingView>
  );
}
