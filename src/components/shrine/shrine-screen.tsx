import { YStack } from '@tamagui/stacks';
import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useDeferredValue, type ReactElement } from 'react';
import { InnerShrineSection } from '@/components/inner-shrine/inner-shrine-section';
import { NearbyShrines } from '@/components/map/nearby-shrines';
import { SealPhotoRow } from '@/components/photo/seal-photo-row';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { ArticleScrollView } from '@/components/ui/article-scroll-view';
import { Card } from '@/components/ui/card';
import { FactRow } from '@/components/ui/fact-row';
import { VisitList } from '@/components/visit/visit-list';
import { findShrine } from '@/lib/catalog/catalog';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { AccessSection } from './access-section';
import { DeitySection } from './deity-section';
import { FlagToggles } from './flag-toggles';
import { ShrineHeading } from './shrine-heading';
import { SocialSection } from './social-section';
import { SourceSection } from './source-section';

export function ShrineScreen(): ReactElement {
  const shrine = findShrine(useLocalSearchParams<{ shrineId: string }>().shrineId);
  if (!shrine) return <NotFoundScreen title="一の宮が見つかりません" />;
  return (
    <ArticleScrollView title={shrine.nameJa}>
      <YStack gap={16}>
        <ShrineHeading shrine={shrine} />
        <FlagToggles shrine={shrine} />
      </YStack>
      <ShrineSections shrine={shrine} />
    </ArticleScrollView>
  );
}

/** These render after the first paint, while the screen slides in, so that a tap opens the shrine at once. */
function ShrineSections({ shrine }: { shrine: Shrine }): ReactElement | null {
  const hasPainted = useDeferredValue(true, false);
  if (!hasPainted) return null;
  return (
    <>
      <VisitList shrineId={shrine.id} />
      <SealPhotoRow shrine={shrine} />
      <DeitySection deities={shrine.deities} />
      {shrine.note && (
        <Card>
          <FactRow icon={Info} text={shrine.note} />
        </Card>
      )}
      <AccessSection shrine={shrine} />
      <SocialSection shrine={shrine} />
      <InnerShrineSection shrineId={shrine.id} />
      <NearbyShrines shrine={shrine} />
      <SourceSection sourceIds={[...shrine.access.sourceIds, ...shrine.sourceIds]} />
    </>
  );
}
