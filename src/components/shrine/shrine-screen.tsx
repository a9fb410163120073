import { YStack } from '@tamagui/stacks';
import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { InnerShrineSection } from '@/components/inner-shrine/inner-shrine-section';
import { SealPhotoSection } from '@/components/photo/seal-photo-section';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { AfterFirstPaint } from '@/components/ui/after-first-paint';
import { ArticleScrollView } from '@/components/ui/article-scroll-view';
import { Card } from '@/components/ui/card';
import { FactRow } from '@/components/ui/fact-row';
import { VisitList } from '@/components/visit/visit-list';
import { findShrine } from '@/lib/catalog/catalog';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { AccessSection } from './access-section';
import { DeitySection } from './deity-section';
import { FlagToggles } from './flag-toggles';
import { NearbySection } from './nearby-section';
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
      <AfterFirstPaint>
        <ShrineSections shrine={shrine} />
      </AfterFirstPaint>
    </ArticleScrollView>
  );
}

function ShrineSections({ shrine }: { shrine: Shrine }): ReactElement {
  return (
    <>
      <VisitList shrineId={shrine.id} />
      <SealPhotoSection shrine={shrine} />
      <DeitySection deities={shrine.deities} />
      {shrine.note && (
        <Card>
          <FactRow icon={Info} text={shrine.note} />
        </Card>
      )}
      <AccessSection shrine={shrine} />
      <SocialSection shrine={shrine} />
      <InnerShrineSection shrineId={shrine.id} />
      <NearbySection shrine={shrine} />
      <SourceSection sourceIds={[...shrine.access.sourceIds, ...shrine.sourceIds]} />
    </>
  );
}
