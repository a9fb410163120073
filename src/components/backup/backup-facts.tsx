import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { GroupedList } from '@/components/ui/card';
import { GroupedRow } from '@/components/ui/grouped-row';
import { Section } from '@/components/ui/section';
import type { Provider } from '@/services/backup/identity';

const ACCOUNT_NAMES: Record<Provider, string> = { apple: 'Appleアカウント', google: 'Googleアカウント' };
const CLOUD_NAMES: Record<Provider, string> = { apple: 'iCloud', google: 'Googleドライブ' };

export function BackupFacts({ provider }: { provider: Provider }): ReactElement {
  return (
    <Section title="バックアップのしくみ">
      <GroupedList>
        <GroupedRow
          icon={Lock}
          title="保存先"
          description={`${CLOUD_NAMES[provider]}ではなく、専用サーバーに非公開で保存します。氏名やメールアドレスは保存しません。`}
        />
        <GroupedRow
          icon={Smartphone}
          title="機種変更のとき"
          description={`同じ${ACCOUNT_NAMES[provider]}でサインインすると、記録も写真も戻ります。`}
        />
        <GroupedRow
          icon={ArrowLeftRight}
          title="iPhoneとAndroidの間では"
          description="バックアップは別々です。写真以外の記録は、書き出したファイルを読み込むと移せます。"
        />
      </GroupedList>
    </Section>
  );
}
