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
          description={`記録と写真は、${CLOUD_NAMES[provider]}ではなく「いちのみち」のサーバーに非公開で保存します。\n氏名やメールアドレスは保存しません。`}
        />
        <GroupedRow
          icon={Smartphone}
          title="機種変更のとき"
          description={`同じ${ACCOUNT_NAMES[provider]}でサインインすれば、新しい端末に記録と写真が戻ります。`}
        />
        <GroupedRow
          icon={ArrowLeftRight}
          title="iPhoneとAndroidの間では"
          description="バックアップは別々です。\n記録は設定で書き出し、新しい端末で読み込んでください。写真は移りません。"
        />
      </GroupedList>
    </Section>
  );
}
