import { TrueSheet, TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { View } from '@tamagui/core';
import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useNotebook } from '@/hooks/use-notebook';
import { usePalette } from '@/hooks/use-palette';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { filterShrines, type ShrineFilter } from '@/lib/notebook/shrine-filter';
import { CONTROL_GAP, useTopBarHeight } from './map-top-bar';
import { ShrineMap } from './shrine-map';
import { ShrineSheetHeader } from './shrine-sheet-header';
import { ShrineSheetList, type ShrineSheetListHandle } from './shrine-sheet-list';

const SHEET_CORNER_RADIUS = 22;

const SHEET_ACCESSIBILITY_LABELS = {
  paneTitle: '一の宮の一覧',
  grabberLabel: '一覧の高さ',
  grabberHint: 'ダブルタップで一覧の高さを切り替えます',
  expandedValue: '広げた状態',
  collapsedValue: '縮めた状態',
  expandActionLabel: '広げる',
  collapseActionLabel: '縮める',
};

type Props = {
  title: string;
  shrines: readonly Shrine[];
  /** The share of the screen height that the collapsed sheet covers. */
  collapsedDetent: number;
  isGroupedByRegion?: boolean;
};

/** Stays true after the first focus, so that opening a shrine does not render the sheet again. */
function useHasBeenFocused(): boolean {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused;
}

/** A map above a list sheet. One filter applies to both. */
export function MapScreenLayout({ title, shrines, collapsedDetent, isGroupedByRegion = false }: Props): ReactElement {
  const palette = usePalette();
  const hasBeenFocused = useHasBeenFocused();
  const { width, height } = useWindowDimensions();
  const expandedDetent = 1 - (useTopBarHeight() + CONTROL_GAP) / height;
  const [filter, setFilter] = useState<ShrineFilter>('all');
  const filteredShrines = useNotebook((notebook) => filterShrines(shrines, notebook.records, filter));
  const listRef = useRef<ShrineSheetListHandle>(null);

  function changeFilter(nextFilter: ShrineFilter): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setFilter(nextFilter);
  }

  // The map ends where the sheet begins, so that the provider's attribution stays visible.
  const viewport = { width, height: Math.round(height * (1 - collapsedDetent)) };

  return (
    <View flex={1} overflow="hidden" bg="$mapSea">
      <ShrineMap viewport={viewport} shrines={shrines} filteredShrines={filteredShrines} />
      {/* On a phone this only returns its children. In the preview it hosts the sheet, which must hide with the screen. */}
      <TrueSheetProvider>
        <TrueSheet
          scrollable
          dimmed={false}
          dismissible={false}
          detents={[collapsedDetent, expandedDetent]}
          initialDetentIndex={hasBeenFocused ? 0 : -1}
          insetAdjustment="never"
          backgroundColor={palette.surface}
          cornerRadius={SHEET_CORNER_RADIUS}
          grabberOptions={{ width: 38, height: 5, topMargin: 8, color: palette.divider, adaptive: false }}
          accessibilityOptions={SHEET_ACCESSIBILITY_LABELS}
          style={{ height: '100%' }}
          header={<ShrineSheetHeader title={title} shrines={shrines} filter={filter} onFilterChange={changeFilter} />}
        >
          <ShrineSheetList
            ref={listRef}
            shrines={filteredShrines}
            isGroupedByRegion={isGroupedByRegion}
            filter={filter}
            onClearFilter={() => changeFilter('all')}
          />
        </TrueSheet>
      </TrueSheetProvider>
    </View>
  );
}
