import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';
import { Divider, GroupedList } from '@/components/ui/card';
import { GroupedRow } from '@/components/ui/grouped-row';
import { showToast } from '@/components/ui/toast';
import { useMissingPhotoCount } from '@/hooks/use-missing-photo-count';
import { useSyncState } from '@/hooks/use-sync-state';
import type { SyncFailure } from '@/store/sync/sync-failure';
import { describeSyncFailure } from './failure-messages';
import { useEraseNotebook } from './use-erase-notebook';

function showFailure(failure: SyncFailure | undefined): void {
  if (failure) showToast(describeSyncFailure(failure));
}

/** Offers to merge, erase or sign out when the signed-in account differs from the notebook's. */
export function AccountConflictChoice(): ReactElement {
  const { mergeNotebook, signOut } = useSyncState(({ mergeNotebook, signOut }) => ({ mergeNotebook, signOut }));
  const eraseNotebook = useEraseNotebook();
  const missingPhotoCount = useMissingPhotoCount();
  const missingPhotoNote = missingPhotoCount > 0 ? `\n（この端末にない写真${missingPhotoCount}枚は除く）` : '';
  return (
    <>
      <Divider />
      <GroupedList>
        <GroupedRow
          icon={Merge}
          title="記録をひとつにまとめる"
          description={`今のアカウントに加えます${missingPhotoNote}`}
          onPress={() => showFailure(mergeNotebook())}
        />
        <GroupedRow
          icon={Eraser}
          title="端末の記録を消して始める"
          description={'消したあと、今のアカウントの\nバックアップを復元します'}
          onPress={() => void eraseNotebook()}
        />
        <GroupedRow
          icon={LogOut}
          title="サインインをやめる"
          description="記録はそのまま残ります"
          onPress={() => void signOut().then(showFailure)}
        />
      </GroupedList>
    </>
  );
}
