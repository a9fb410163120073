import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { Divider } from '@/components/ui/card';
import { GroupedRow } from '@/components/ui/grouped-row';
import { ScreenScrollView } from '@/components/ui/screen-layout';
import { StatusBanner } from '@/components/ui/status-banner';
import { useServices } from '@/hooks/use-app-context';
import { useNotebook } from '@/hooks/use-notebook';
import { useSyncState } from '@/hooks/use-sync-state';
import { hasBackup } from '@/lib/notebook/notebook';
import type { Provider } from '@/services/backup/identity';
import { SignedInRows, SignedOutRows } from './account-rows';
import { BackupFacts } from './backup-facts';
import { SyncStatusCard } from './sync-status-card';

// The server holds no platform token, so only the user can withdraw the app's access.
const REVOCATION_STEPS: Record<Provider, string> = {
  apple: 'Appleとの連携も解除するには、iPhoneの「設定」で自分の名前を選び、「Appleでサインイン」を開いてください。',
  google: 'Googleとの連携も解除するには、Googleアカウントの「サードパーティ製のアプリとサービス」を開いてください。',
};

export function BackupScreen(): ReactElement {
  const provider = useServices().backup?.identity.provider;
  const { status, hasAccountConflict, syncNow } = useSyncState((state) => state);
  const [wasBackupDeleted, setWasBackupDeleted] = useState(false);
  const isBackedUp = useNotebook(hasBackup);
  const showsDeletionResult = wasBackupDeleted && !isBackedUp;
  const isSignedIn = status !== 'noAccount';

  // The key scrolls the screen back to its top, where the result of a deletion appears.
  return (
    <ScreenScrollView key={String(showsDeletionResult)}>
      {provider && showsDeletionResult && (
        <StatusBanner
          tone="positive"
          icon={CircleCheck}
          title="バックアップを削除しました"
          message={REVOCATION_STEPS[provider]}
        />
      )}
      <SyncStatusCard>
        {isSignedIn && (
          <>
            <Divider />
            <GroupedRow
              icon={RefreshCw}
              title="今すぐ同期"
              isAction
              disabled={status === 'syncing'}
              onPress={syncNow}
            />
          </>
        )}
      </SyncStatusCard>
      {provider && <BackupFacts provider={provider} />}
      {isSignedIn && <SignedInRows onBackupDeleted={() => setWasBackupDeleted(true)} />}
      {!isSignedIn && !hasAccountConflict && <SignedOutRows />}
    </ScreenScrollView>
  );
}
