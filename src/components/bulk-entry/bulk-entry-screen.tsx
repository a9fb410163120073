import { YStack } from '@tamagui/stacks';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useReducer, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { SearchField } from '@/components/search/search-field';
import { NoSearchResults } from '@/components/search/search-result-list';
import { EmptyState } from '@/components/ui/empty-state';
import { FormLayout } from '@/components/ui/form-layout';
import { StatusBanner } from '@/components/ui/status-banner';
import { TextButton } from '@/components/ui/text-button';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-app-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { useToday } from '@/hooks/use-today';
import { EMPTY_DRAFT, getCheckedRows, reduceDraft } from '@/lib/bulk-entry/bulk-draft';
import { buildBulkChanges, parseDraft } from '@/lib/bulk-entry/bulk-entry';
import { SHRINES } from '@/lib/catalog/catalog';
import { searchShrines } from '@/lib/search';
import { isBlankQuery } from '@/lib/search/search-query';
import { BulkList } from './bulk-list';
import { BulkOptions, type ScopeName } from './bulk-options';

/** `shrineIds` is fixed when the scope is chosen, so a row does not disappear while it is being edited. */
type Scope = { name: ScopeName; shrineIds?: string[] };

export function BulkEntryScreen(): ReactElement {
  const { createUuid } = useServices();
  const saveChanges = useSaveChanges();
  const today = useToday();
  const [draft, dispatch] = useReducer(reduceDraft, EMPTY_DRAFT);
  const [query, setQuery] = useState('');
  const [searchField, setSearchField] = useState({ key: 0, autoFocus: false });
  const [scope, setScope] = useState<Scope>({ name: 'all' });
  const [lastErrorMessage, setLastErrorMessage] = useState<string>();
  const checkedIds = getCheckedRows(draft).map((row) => row.shrineId);
  const checkedCount = checkedIds.length;
  const { isClosing, closeScreen } = useDiscardGuard(
    checkedCount > 0,
    `選んだ${checkedCount}社はまだ保存されていません。`,
  );
  const isFiltered = !isBlankQuery(query);
  // A filtered list keeps the order of the search, so the best match is the row under the filter.
  const shrines = isFiltered
    ? searchShrines(query).map((result) => result.shrine)
    : SHRINES.filter((shrine) => scope.shrineIds?.includes(shrine.id) ?? true);
  const refusedCount = scope.name === 'refused' ? parseDraft(draft, today).refusedShrineIds.length : 0;

  function clearQuery({ autoFocus }: { autoFocus: boolean }): void {
    setQuery('');
    setSearchField({ key: searchField.key + 1, autoFocus });
  }

  function selectScope(name: ScopeName): void {
    if (name !== 'refused') setScope({ name, shrineIds: name === 'checked' ? checkedIds : undefined });
  }

  function saveDraft(): void {
    Keyboard.dismiss();
    const { entries, refusedShrineIds } = parseDraft(draft, today);
    if (refusedShrineIds.length > 0) {
      clearQuery({ autoFocus: false });
      setScope({ name: 'refused', shrineIds: refusedShrineIds });
      return;
    }
    const errorMessage = saveChanges((notebook, nowMs) => buildBulkChanges(notebook, entries, { nowMs, createUuid }));
    setLastErrorMessage(errorMessage);
    if (errorMessage !== undefined) return;
    closeScreen();
    showToast(`${entries.length}社を保存しました`);
  }

  const bannerTitle = refusedCount > 0 ? `${refusedCount}社の日付を直してください。` : lastErrorMessage;
  const footer = (
    <>
      {bannerTitle !== undefined && <StatusBanner title={bannerTitle} />}
      <TextButton
        label={checkedCount === 0 ? '保存' : `${checkedCount}社を保存`}
        disabled={checkedCount === 0 || isClosing}
        onPress={saveDraft}
      />
    </>
  );
  const options = (
    <BulkOptions
      scopeName={scope.name}
      onScopeChange={selectScope}
      defaultSeal={draft.defaultSeal}
      onDefaultSealChange={(seal) => dispatch({ type: 'setDefaultSeal', seal })}
    />
  );

  return (
    <FormLayout footer={footer}>
      <YStack px="$screenPadding" pt={4} pb={8} z={1}>
        <SearchField
          key={searchField.key}
          placeholder="社名・地名で絞り込み"
          autoFocus={searchField.autoFocus}
          onQueryChange={setQuery}
        />
      </YStack>
      <BulkList
        shrines={shrines}
        isGroupedByRegion={!isFiltered}
        filterKey={`${scope.name}/${scope.shrineIds?.join()}/${query}`}
        draft={draft}
        dispatch={dispatch}
        header={<YStack pt={4}>{!isFiltered && options}</YStack>}
        emptyState={
          isFiltered ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              icon={ListChecks}
              title="まだ選んでいません"
              message={'「すべて」から、\n参拝した一の宮を選んでください。'}
            />
          )
        }
        onSubmitDate={isFiltered ? () => clearQuery({ autoFocus: true }) : undefined}
      />
    </FormLayout>
  );
}
