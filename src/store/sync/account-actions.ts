import { EMPTY_NOTEBOOK } from '@/lib/notebook/notebook';
import { resetBackupLink } from '@/lib/sync/queue';
import type { BackupServices } from '@/services/backup/backup-services';
import type { NotebookStore } from '../notebook-store';
import type { PhotoFileStore } from '../photo-file-store';
import { storeSession, type Session } from './session';
import { hasStatus, type SyncFailure } from './sync-failure';

export type SignInFailure = SyncFailure | { cause: 'cancelled' } | { cause: 'platform' };

/** Each action returns a failure, or undefined when it succeeds. Only `eraseNotebook` removes local records. */
export type AccountActions = {
  signIn: () => Promise<SignInFailure | undefined>;
  signOut: () => Promise<SyncFailure | undefined>;
  /** Deletes the account on the server, which signs every device out. */
  deleteBackup: () => Promise<SyncFailure | undefined>;
  /** Adds the notebook of another account to the signed-in one. */
  mergeNotebook: () => SyncFailure | undefined;
  /** Removes all rows, photos and archived notebooks from this device, and writes no tombstone. */
  eraseNotebook: () => SyncFailure | undefined;
};

type Options = {
  backup: BackupServices | null;
  notebookStore: NotebookStore;
  photoFileStore: PhotoFileStore;
  getSession: () => Session | undefined;
  setSession: (session: Session | undefined) => void;
  clearLastSyncAt: () => void;
};

const WRITE_FAILURE = { cause: 'write' } as const;

export function createAccountActions(options: Options): AccountActions {
  const { backup, notebookStore, photoFileStore, getSession, setSession, clearLastSyncAt } = options;

  function queueAllRows({ accountId }: Session): SyncFailure | undefined {
    const { notebook, replaceNotebook } = notebookStore.getState();
    clearLastSyncAt();
    return replaceNotebook(resetBackupLink(notebook, accountId)) && WRITE_FAILURE;
  }

  return {
    async signIn() {
      if (!backup) return { cause: 'platform' };
      const credential = await backup.identity.requestCredential().catch(() => null);
      if (!credential) return { cause: credential === null ? 'platform' : 'cancelled' };

      const { idToken, nonce, userId } = credential;
      const outcome = await backup.api.createSession({ provider: backup.identity.provider, idToken, nonce });
      if (outcome.failure) return outcome.failure;

      const session = { ...outcome.value, platformUserId: userId };
      if (!(await storeSession(backup.secureStorage, session))) return WRITE_FAILURE;
      setSession(session);
      return undefined;
    },

    async signOut() {
      const session = getSession();
      if (!backup || !session) return undefined;
      if (!(await storeSession(backup.secureStorage, undefined))) return WRITE_FAILURE;
      setSession(undefined);
      // Signing out works offline: no device holds the token now, and the server expires it.
      void backup.api.deleteSession(session.sessionToken);
      return undefined;
    },

    async deleteBackup() {
      const session = getSession();
      if (!backup || !session) return { cause: 'refused', status: 401 };
      const { failure } = await backup.api.deleteAccount(session.sessionToken);
      if (failure && !hasStatus(failure, 401)) return failure;

      // The server has revoked the token, so it does no harm if it stays stored.
      void storeSession(backup.secureStorage, undefined);
      setSession(undefined);
      // This only corrects `pendingChanges`: if the write fails, the next `backupId` queues every row.
      if (!failure) queueAllRows(session);
      return failure;
    },

    mergeNotebook() {
      const session = getSession();
      return session && queueAllRows(session);
    },

    eraseNotebook() {
      if (notebookStore.getState().replaceNotebook(EMPTY_NOTEBOOK)) return WRITE_FAILURE;
      // Restarts any sync, so that the response to an earlier request is discarded.
      setSession(getSession());
      clearLastSyncAt();
      const { uris, removeFiles } = photoFileStore.getState();
      removeFiles([...uris.keys()]);
      return notebookStore.getState().removeArchives() && WRITE_FAILURE;
    },
  };
}
