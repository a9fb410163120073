import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { SearchLink } from '@/components/search/search-link';
import { RoundButton } from '@/components/ui/round-button';
import { CONTENT_COLUMN_STYLE, ScreenScrollView, TopSafeArea } from '@/components/ui/screen-layout';
import { RegionTileGrid } from './region-tile-grid';
import { WantedSection } from './wanted-section';

export function ExploreScreen(): ReactElement {
  return (
    <TopSafeArea>
      <XStack style={CONTENT_COLUMN_STYLE} z={1} gap={10} px="$screenPadding" pt={8} pb={10}>
        <SearchLink />
        <RoundButton label="全国の地図" icon={MapIcon} onPress={() => router.navigate('/map')} />
      </XStack>
      <ScreenScrollView hasTabBar>
        <YStack gap={20}>
          <RegionTileGrid />
          <WantedSection />
        </YStack>
      </ScreenScrollView>
    </TopSafeArea>
  );
}
