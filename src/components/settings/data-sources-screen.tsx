import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { CERTAINTY_APPEARANCES } from '@/components/inner-shrine/certainty';
import { Card, GroupedList } from '@/components/ui/card';
import { FactRow } from '@/components/ui/fact-row';
import { GroupedRow } from '@/components/ui/grouped-row';
import { ProseSection } from '@/components/ui/prose-section';
import { ScreenScrollView } from '@/components/ui/screen-layout';
import { Section } from '@/components/ui/section';
import { useStores } from '@/hooks/use-app-context';
import { INNER_SHRINES, SHRINES, SOURCES } from '@/lib/catalog/catalog';

const CHANGE_WARNING =
  '交通、登山道、御朱印の受付は変わることがあります。お出かけの前に、神社や交通機関の最新の案内を確認してください。';

const METHOD_PARAGRAPHS = [
  `収録した${SHRINES.length}社は、一の宮巡拝会の「全国の一の宮」一覧に基づきます。公開されている資料をもとに、いちのみちが独自にまとめました。`,
  '行き方は、神社・自治体・交通機関の案内にあるか、互いに独立した二つ以上の資料で一致した内容だけを載せています。使った資料は、各ページの「出典」から開けます。',
  '資料の照合と、由緒の確からしさの判定にはAIを使っており、現地での確認はしていません。',
];

const CERTAINTY_ROWS = Object.values(CERTAINTY_APPEARANCES).map(({ label, description }) => ({
  title: label,
  description,
}));

const CREDIT_ROWS = [
  { title: '一の宮巡拝会', description: '全国の一の宮の一覧' },
  { title: 'Wikipedia 日本語版・Wikidata', description: '祭神、読み、座標、公式サイト' },
  { title: '国土交通省 国土数値情報・国土地理院', description: '座標の照合、山頂の位置' },
  { title: '© OpenStreetMap contributors', description: '奥宮・聖地の位置（ODbL）' },
  { title: 'Geolonia 住所データ', description: '市区町村の読み（CC BY 4.0）' },
  { title: 'Natural Earth', description: '日本の海岸線（パブリックドメイン）' },
  { title: 'しっぽり明朝・Lucide', description: '書体（SIL OFL 1.1）、アイコン（ISC）' },
];

export function DataSourcesScreen(): ReactElement {
  const dataVersion = useStore(useStores().prefsStore, (prefs) => prefs.dataVersion);
  const verifiedCount = SHRINES.filter((shrine) => shrine.access.verified).length;
  return (
    <ScreenScrollView>
      <Card>
        <FactRow icon={TriangleAlert} iconColor="wantedText" text={CHANGE_WARNING} />
      </Card>
      <ProseSection title="データのまとめ方" paragraphs={METHOD_PARAGRAPHS} />
      <Section title="収録内容">
        <GroupedList>
          <GroupedRow title="行き方の案内" value={`${verifiedCount}社`} />
          <GroupedRow title="奥宮・聖地" value={`${INNER_SHRINES.length}か所`} />
          <GroupedRow title="出典" value={`${SOURCES.length}件`} />
          <GroupedRow title="データの版" value={dataVersion} />
        </GroupedList>
      </Section>
      <DefinitionSection title="由緒の確からしさ" rows={CERTAINTY_ROWS} />
      <DefinitionSection title="利用している資料と素材" rows={CREDIT_ROWS} />
    </ScreenScrollView>
  );
}

function DefinitionSection({ title, rows }: { title: string; rows: typeof CREDIT_ROWS }): ReactElement {
  return (
    <Section title={title}>
      <GroupedList>
        {rows.map((row) => (
          <GroupedRow key={row.title} {...row} />
        ))}
      </GroupedList>
    </Section>
  );
}
