import Constants from 'expo-constants';
import { router } from 'expo-router';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { SyncStatusCard } from '@/components/backup/sync-status-card';
import { LocationPermissionRow } from '@/components/map/location-permission-row';
import { GroupedList } from '@/components/ui/card';
import { GroupedRow } from '@/components/ui/grouped-row';
import { ScreenScrollView, TopSafeArea } from '@/components/ui/screen-layout';
import { ScreenTitle } from '@/components/ui/screen-title';
import { Section } from '@/components/ui/section';
import { AnalyticsRow } from './analytics-row';

export function SettingsScreen(): ReactElement {
  return (
    <TopSafeArea>
      <ScreenTitle title="設定" />
      <ScreenScrollView hasTabBar>
        <SyncStatusCard onPress={() => router.navigate('/backup')} />
        <Section title="データ">
          <GroupedList>
            <GroupedRow icon={Share} title="記録を書き出す" value="JSON" onPress={() => router.navigate('/export')} />
            <GroupedRow icon={Download} title="記録を読み込む" onPress={() => router.navigate('/import')} />
          </GroupedList>
        </Section>
        <Section title="プライバシー">
          <GroupedList>
            <LocationPermissionRow />
            <AnalyticsRow />
          </GroupedList>
        </Section>
        <Section title="アプリ">
          <GroupedList>
            <GroupedRow icon={ShieldCheck} title="プライバシーについて" onPress={() => router.navigate('/privacy')} />
            <GroupedRow icon={BookMarked} title="データの出典" onPress={() => router.navigate('/data-sources')} />
            <GroupedRow icon={Info} title="バージョン" value={Constants.expoConfig?.version} />
          </GroupedList>
        </Section>
      </ScreenScrollView>
    </TopSafeArea>
  );
}
