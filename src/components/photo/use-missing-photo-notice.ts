import type { LucideIcon } from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useNotebook } from '@/hooks/use-notebook';
import { useSyncState } from '@/hooks/use-sync-state';
import { hasBackup } from '@/lib/notebook/notebook';

type Notice = { icon: LucideIcon; title: string; message: string };

const NOTICES = {
  signedIn: {
    icon: CloudDownload,
    title: '写真はまだ届いていません',
    message: 'バックアップから届きしだい、\nここに表示されます。',
  },
  signedOut: {
    icon: CloudOff,
    title: 'この端末に写真がありません',
    message: 'バックアップにある写真は、\n設定でサインインすると届きます。',
  },
  noBackup: {
    icon: ImageOff,
    title: 'この端末に写真がありません',
    message: 'バックアップがないため、戻せません。\n削除して、追加し直してください。',
  },
} satisfies Record<string, Notice>;

/** Describes a photo row without a file. Android's own backup restores such rows even when there is no account. */
export function useMissingPhotoNotice(): Notice {
  const isSignedIn = useSyncState((state) => state.status !== 'noAccount');
  const isBackedUp = useNotebook(hasBackup);
  if (isSignedIn) return NOTICES.signedIn;
  return isBackedUp ? NOTICES.signedOut : NOTICES.noBackup;
}
