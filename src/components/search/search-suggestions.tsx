import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Card, GroupedList } from '@/components/ui/card';
import { useContentPadding, useContentWidth } from '@/components/ui/screen-layout';
import { Section } from '@/components/ui/section';
import { BodyText, MinchoText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { REGIONS } from '@/lib/catalog/catalog';
import type { Region } from '@/lib/catalog/catalog-types';
import { listOldProvinces, SUGGESTED_DEITIES } from '@/lib/search/search-suggestions';
import { SECTION_GAP } from '@/tamagui.config';

/** Below this content width, four columns cannot hold a province of three characters. */
const FOUR_COLUMN_WIDTH = 340;

type Props = { onSelect: (query: string) => void };

/** What the search screen offers before anything is typed. */
export function SearchSuggestions({ onSelect }: Props): ReactElement {
  const padding = useContentPadding();
  const isLargeText = useIsLargeText();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[padding, { paddingTop: 8, gap: SECTION_GAP }]}
    >
      <Section title="祭神から探す">
        <XStack flexWrap="wrap" gap={8}>
          {SUGGESTED_DEITIES.map(({ name, reading }) => (
            <Touchable
              key={name}
              label={`${name}、${reading}`}
              style={{ flexGrow: 1, flexBasis: isLargeText ? '45%' : '30%' }}
              onPress={() => onSelect(name)}
            >
              <Card grow={1} items="center" px={4} py={10}>
                <MinchoText size="rowTitle" text="center">
                  {name}
                </MinchoText>
                <BodyText size="caption" secondary text="center">
                  {reading}
                </BodyText>
              </Card>
            </Touchable>
          ))}
        </XStack>
      </Section>
      <Section title="旧国から探す">
        <GroupedList>
          {REGIONS.map((region) => (
            <RegionProvinces key={region.id} region={region} onSelect={onSelect} />
          ))}
        </GroupedList>
      </Section>
    </ScrollView>
  );
}

function useProvinceColumnCount(): number {
  const contentWidth = useContentWidth();
  if (useIsLargeText()) return 2;
  return contentWidth < FOUR_COLUMN_WIDTH ? 3 : 4;
}

function RegionProvinces({ region, onSelect }: Props & { region: Region }): ReactElement {
  const columnCount = useProvinceColumnCount();
  return (
    <XStack items="flex-start" gap={8} pl="$cardPadding" pr={8} py={5}>
      <BodyText role="heading" size="footnote" secondary minW={44} py={12}>
        {region.nameJa}
      </BodyText>
      <XStack flex={1} flexWrap="wrap">
        {listOldProvinces(region.id).map(({ name, stem }) => (
          <Touchable
            key={name}
            label={name}
            style={{ width: `${Math.floor(100 / columnCount)}%`, paddingRight: 6, paddingVertical: 3 }}
            onPress={() => onSelect(name)}
          >
            <YStack items="center" py={6} rounded="$pill" bg="$screenBackground">
              <MinchoText>{stem}</MinchoText>
            </YStack>
          </Touchable>
        ))}
      </XStack>
    </XStack>
  );
}
