import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import AtSign from 'lucide-react-native/icons/at-sign';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { GroupedList } from '@/components/ui/card';
import { GroupedRow } from '@/components/ui/grouped-row';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import type { Shrine, Social } from '@/lib/catalog/catalog-types';
import { useOpenWebPage } from './use-open-web-page';

const SOCIAL_LABELS: Record<Social['kind'], string> = {
  web: '公式サイト',
  x: 'X',
  instagram: 'Instagram',
  facebook: 'Facebook',
  youtube: 'YouTube',
};

export function SocialSection({ shrine }: { shrine: Shrine }): ReactElement | null {
  const openWebPage = useOpenWebPage();
  if (!shrine.access.verified || shrine.socials.length === 0) return null;
  return (
    <Section title="公式情報">
      <GroupedList>
        {shrine.socials.map(({ kind, url }) => (
          <GroupedRow
            key={url}
            icon={kind === 'web' ? Globe : AtSign}
            title={SOCIAL_LABELS[kind]}
            accessory={<Icon icon={ArrowUpRight} color="unmarked" size={18} />}
            onPress={() => openWebPage(url)}
          />
        ))}
      </GroupedList>
    </Section>
  );
}
