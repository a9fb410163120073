import { XStack, YStack } from '@tamagui/stacks';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { CollapsibleList } from '@/components/ui/collapsible-list';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getSources } from '@/lib/catalog/catalog';
import type { Source } from '@/lib/catalog/catalog-types';
import { useOpenWebPage } from './use-open-web-page';

const COLLAPSED_SOURCE_COUNT = 3;

export function SourceSection({ sourceIds }: { sourceIds: readonly string[] }): ReactElement {
  return (
    <Section title="出典">
      <CollapsibleList collapsedRowCount={COLLAPSED_SOURCE_COUNT}>
        {getSources(sourceIds).map((source) => (
          <SourceRow key={source.id} source={source} />
        ))}
      </CollapsibleList>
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
