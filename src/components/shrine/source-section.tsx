import { XStack, YStack } from '@tamagui/stacks';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { GroupedList } from '@/components/ui/card';
import { GroupedRow } from '@/components/ui/grouped-row';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getSources } from '@/lib/catalog';
import type { Source } from '@/lib/catalog-types';
import { useOpenWebPage } from './use-open-web-page';

const COLLAPSED_SOURCE_COUNT = 3;

export function SourceSection({
  title = '出典',
  sourceIds,
}: {
  title?: string;
  sourceIds: readonly string[];
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const sources = getSources(sourceIds);
  // The row that expands the list is as tall as a source, so it never hides just one.
  const isCollapsed = !isExpanded && sources.length > COLLAPSED_SOURCE_COUNT + 1;
  return (
    <Section title={title}>
      <GroupedList>
        {(isCollapsed ? sources.slice(0, COLLAPSED_SOURCE_COUNT) : sources).map((source) => (
          <SourceRow key={source.id} source={source} />
        ))}
        {isCollapsed && (
          <GroupedRow
            isAction
            icon={ChevronDown}
            title={`すべて表示（${sources.length}件）`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </GroupedList>
    </Section>
  );
}

function SourceRow({ source }: { source: Source }): ReactElement {
  const openWebPage = useOpenWebPage();
  const { title, publisher, year, url } = source;
  const credit = [publisher, year && `${year}年`].filter(Boolean).join('・');
  const content = (
    <XStack items="center" gap={12} px="$cardPadding" py={10}>
      <YStack flex={1}>
        <BodyText size="footnote">{title}</BodyText>
        <BodyText size="metadata" secondary>
          {credit}
        </BodyText>
      </YStack>
      {url !== undefined && <Icon icon={ArrowUpRight} color="unmarked" size={18} />}
    </XStack>
  );
  if (url === undefined) return content;
  return (
    <Touchable role="link" label={`${title}、${credit}`} onPress={() => openWebPage(url)}>
      {content}
    </Touchable>
  );
}
