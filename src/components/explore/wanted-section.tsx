import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { ShrineRow } from '@/components/shrine/shrine-row';
import { Card, GroupedList } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFlaggedShrines } from '@/hooks/use-notebook';

const PREVIEW_ROW_COUNT = 5;

export function WantedSection(): ReactElement {
  const shrines = useFlaggedShrines('wanted');

  if (shrines.length === 0) {
    return (
      <Section title="行きたい">
        <Card padded>
          <XStack items="center" gap={12}>
            <Icon icon={Bookmark} color="wanted" size={22} />
            <BodyText flex={1} size="footnote" secondary>
              {'「行きたい」を付けた一の宮が、\nここに並びます。'}
            </BodyText>
          </XStack>
        </Card>
      </Section>
    );
  }

  const showAllLink = shrines.length > PREVIEW_ROW_COUNT && (
    <Touchable label="行きたい一の宮をすべて表示" onPress={() => router.navigate('/wanted')}>
      <BodyText size="footnote" bold color="$accent" text="right">
        すべて表示（{shrines.length}社）
      </BodyText>
    </Touchable>
  );
  return (
    <Section title="行きたい" action={showAllLink}>
      <GroupedList>
        {shrines.slice(0, PREVIEW_ROW_COUNT).map((shrine) => (
          <ShrineRow key={shrine.id} shrine={shrine} />
        ))}
      </GroupedList>
    </Section>
  );
}
