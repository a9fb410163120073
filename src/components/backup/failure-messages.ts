import { findShrine } from '@/lib/catalog/catalog';
import { BACKUP_LIMITS, type LimitedTable } from '@/lib/notebook/notebook-limits';
import { describeSaveFailure } from '@/lib/notebook/save-failure';
import { MAX_PHOTO_MB } from '@/lib/photo/photo-limits';
import type { ErrorCode } from '@/services/backup/api-outcome';
import type { SignInFailure } from '@/store/sync/account-actions';
import type { SyncFailure } from '@/store/sync/sync-failure';

const RETRY_LATER = '時間をおいてお試しください。';

const formatLimit = (table: LimitedTable): string => BACKUP_LIMITS[table].toLocaleString('ja-JP');

const MESSAGES_BY_CODE: Partial<Record<ErrorCode, string>> = {
  recordLimitExceeded: `バックアップできる神社の記録は${formatLimit('records')}件までです。超えた分はこの端末に残ります。`,
  visitLimitExceeded: `バックアップできる参拝日は、削除したものを含めて${formatLimit('visits')}件までです。超えた分はこの端末に残ります。`,
  photoLimitExceeded: `バックアップできる写真は${formatLimit('photos')}枚までです。不要な写真を削除してください。`,
  storageFull: `サーバーの容量が足りず、写真を保存できません。\n${RETRY_LATER}`,
  rateLimited: `アクセスが集中しています。\n${RETRY_LATER}`,
  invalidIdToken: 'アカウントを確認できませんでした。もう一度お試しください。',
  providerNotConfigured: 'この端末のアカウントには、現在対応していません。記録は書き出して保管できます。',
};

function describeRefusal(status: number, code: ErrorCode | undefined): string {
  const message = code && MESSAGES_BY_CODE[code];
  if (message) return message;
  if (status === 401) return 'サインインし直してから、もう一度お試しください。';
  return status >= 500
    ? `サーバーで問題が起きています（${status}）。\n${RETRY_LATER}`
    : `サーバーが受け付けませんでした（${status}）。\nアプリを最新版にしてお試しください。`;
}

export function describeSyncFailure(failure: SyncFailure): string {
  switch (failure.cause) {
    case 'unreachable':
      return 'サーバーに接続できません。\n通信できる場所でお試しください。';
    case 'refused':
      return describeRefusal(failure.status, failure.code);
    case 'invalidResponse':
      return 'サーバーの応答を読み取れません。通信状況を確認し、アプリを最新版にしてお試しください。';
    case 'write':
      return describeSaveFailure(failure);
    case 'invalidPhoto':
      return `${findShrine(failure.shrineId)?.nameJa ?? '御朱印'}の写真を送れません。送れるのは${MAX_PHOTO_MB}MBまでのJPEGです。削除して追加し直してください。`;
  }
}

export function describeSignInFailure(failure: Exclude<SignInFailure, { cause: 'cancelled' }>): string {
  return failure.cause === 'platform'
    ? 'アカウントと通信を確認し、\nもう一度お試しください。'
    : describeSyncFailure(failure);
}
