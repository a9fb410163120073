import { YStack } from '@tamagui/stacks';
import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Route from 'lucide-react-native/icons/route';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ExternalMapLinks } from '@/components/map/external-map-links';
import { SiteMap } from '@/components/map/site-map';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { useReturnToShrine } from '@/components/shrine/return-to-shrine';
import { SourceSection } from '@/components/shrine/source-section';
import { ArticleScrollView } from '@/components/ui/article-scroll-view';
import { Card, GroupedList } from '@/components/ui/card';
import { FactRow } from '@/components/ui/fact-row';
import { FittedTitle } from '@/components/ui/fitted-title';
import { useContentWidth } from '@/components/ui/screen-layout';
import { Section } from '@/components/ui/section';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { findInnerShrine, findShrine } from '@/lib/catalog/catalog';
import type { InnerShrine, Shrine } from '@/lib/catalog/catalog-types';
import { getMapTarget } from '@/lib/catalog/inner-shrine-location';
import { splitNameIntoLines } from '@/lib/catalog/shrine-labels';
import { FONT_SIZES } from '@/tamagui.config';
import { DistantWorshipCard } from './distant-worship-card';
import { HistorySection } from './history-section';
import { ReachabilityBanner } from './reachability-banner';

type SectionProps = { innerShrine: InnerShrine; parent: Shrine };

export function InnerShrineScreen(): ReactElement {
  const innerShrine = findInnerShrine(useLocalSearchParams<{ innerShrineId: string }>().innerShrineId);
  const parent = innerShrine && findShrine(innerShrine.shrineId);
  if (!innerShrine || !parent) return <NotFoundScreen title="奥宮・聖地が見つかりません" />;
  return (
    <ArticleScrollView title={innerShrine.nameJa}>
      <YStack gap="$cardGap">
        <ArticleHeading innerShrine={innerShrine} parent={parent} />
        <ReachabilityBanner innerShrine={innerShrine} />
        {innerShrine.distantWorship && (
          <DistantWorshipCard distantWorship={innerShrine.distantWorship} parent={parent} />
        )}
      </YStack>
      <RouteSection innerShrine={innerShrine} />
      {innerShrine.cautions && (
        <Section title="ご注意">
          <Card>
            <FactRow icon={TriangleAlert} iconColor="wantedText" text={innerShrine.cautions} />
          </Card>
        </Section>
      )}
      <HistorySection claims={innerShrine.history} />
      <SourceSection sourceIds={innerShrine.sourceIds} />
      <MapSection innerShrine={innerShrine} parent={parent} />
    </ArticleScrollView>
  );
}

function ArticleHeading({ innerShrine, parent }: SectionProps): ReactElement {
  const returnToShrine = useReturnToShrine();
  const width = useContentWidth() - 8;
  const { nameJa, reading, siteType } = innerShrine;
  const fitsOneLine = nameJa.length * FONT_SIZES.title <= width;
  return (
    <YStack px={4} pb={4} mt={-12} items="flex-start">
      <Touchable role="link" label={`${parent.nameJa}を開く`} onPress={() => returnToShrine(parent.id)}>
        <BodyText size="footnote" secondary>
          <BodyText size="footnote" bold color="$accent">
            {parent.nameJa}
          </BodyText>
          の{siteType}
        </BodyText>
      </Touchable>
      <FittedTitle
        lines={fitsOneLine ? [nameJa] : splitNameIntoLines(nameJa)}
        width={width}
        maxFontSize={FONT_SIZES.heading}
      />
      {reading && (
        <BodyText size="footnote" secondary>
          {reading}
        </BodyText>
      )}
    </YStack>
  );
}

function RouteSection({ innerShrine }: { innerShrine: InnerShrine }): ReactElement | null {
  const { route, trailhead, isMountainRoute } = innerShrine;
  const season = innerShrine.season ?? (isMountainRoute ? '未確認です。事前に確認してください。' : undefined);
  if (!route && !trailhead && !season) return null;
  return (
    <Section title="道のり">
      <GroupedList>
        {route && <FactRow icon={Route} text={route} />}
        {trailhead && <FactRow icon={Signpost} label="登山口" text={trailhead} />}
        {season && <FactRow icon={CalendarDays} label="時期" text={season} />}
      </GroupedList>
    </Section>
  );
}

function MapSection({ innerShrine, parent }: SectionProps): ReactElement {
  const { name, position, caveat } = getMapTarget(innerShrine, parent);
  return (
    <Section title="地図">
      <YStack gap="$cardGap">
        <SiteMap name={name} position={position} />
        <ExternalMapLinks name={name} position={position} caveat={caveat} />
      </YStack>
    </Section>
  );
}
