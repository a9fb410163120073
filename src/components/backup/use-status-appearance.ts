import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { Tone } from '@/components/ui/tone';
import { useServices } from '@/hooks/use-app-context';
import { useNotebook } from '@/hooks/use-notebook';
import { useSyncState } from '@/hooks/use-sync-state';
import { useToday } from '@/hooks/use-today';
import { hasBackup } from '@/lib/notebook/notebook';
import { formatSyncTime } from '@/lib/sync/sync-time';
import { describeSyncFailure } from './failure-messages';

export type StatusAppearance = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  /** Short lines under the title. */
  details: string[];
  /** A sentence that says what happens next. */
  message?: string;
};

const APPEARANCES = {
  idle: { icon: CloudCheck, tone: 'positive', title: 'バックアップ済み' },
  syncing: { icon: CloudSync, tone: 'positive', title: '同期しています' },
  offline: { icon: CloudOff, tone: 'neutral', title: 'オフラインです', message: 'つながると自動で同期します。' },
  error: { icon: CloudAlert, tone: 'accent', title: '同期できません' },
  noAccount: {
    icon: CloudUpload,
    tone: 'caution',
    title: 'バックアップ未設定',
    details: ['この端末だけに保存中'],
    message: 'サインインすると、機種変更や故障のときも\n記録と写真を引き継げます。',
  },
  paused: {
    icon: CloudOff,
    tone: 'caution',
    title: 'バックアップ停止中',
    message: 'もう一度サインインすると再開します。\n記録はこの端末に残っています。',
  },
  accountConflict: {
    icon: Users,
    tone: 'caution',
    title: 'アカウントが違います',
    details: ['選ぶまで同期しません'],
    message: '前のアカウントの記録が残っています。\nどうするか選んでください。',
  },
  unavailable: {
    icon: Smartphone,
    tone: 'neutral',
    title: 'この端末だけに保存中',
    details: ['バックアップは使えません'],
    message: 'ときどき書き出して保管してください。',
  },
} satisfies Record<string, Omit<StatusAppearance, 'details'> & Partial<StatusAppearance>>;

export function useStatusAppearance(): StatusAppearance {
  const { backup } = useServices();
  const { status, pendingChanges, lastSyncAt, failure, hasAccountConflict } = useSyncState((state) => state);
  const isBackedUp = useNotebook(hasBackup);
  const today = useToday();

  if (!backup) return APPEARANCES.unavailable;
  if (hasAccountConflict) return APPEARANCES.accountConflict;
  if (status === 'noAccount' && !isBackedUp) return APPEARANCES.noAccount;

  const lastSyncLine = lastSyncAt ? `最終同期 ${formatSyncTime(lastSyncAt, today)}` : 'まだ同期していません';
  const lines = pendingChanges > 0 ? [lastSyncLine, `未送信の変更 ${pendingChanges}件`] : [lastSyncLine];
  // A sync usually ends within a second, and a second line that came and went would move the rows below the card.
  const details = status === 'syncing' ? lines.slice(-1) : lines;
  return {
    ...APPEARANCES[status === 'noAccount' ? 'paused' : status],
    ...(failure && { message: describeSyncFailure(failure) }),
    details,
  };
}
