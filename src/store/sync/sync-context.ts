import type { Notebook } from '@/lib/notebook/notebook';
import type { BackupApi } from '@/services/backup/backup-api';
import type { Session } from './session';
import type { SyncFailure } from './sync-failure';

/** What the tasks of one session share. */
export type SyncContext = {
  api: BackupApi;
  session: Session;
  /** True once the session has ended. A task checks it after each `await`, and discards the response. */
  isStopped: () => boolean;
  getNotebook: () => Notebook;
  /** Writes nothing when `notebook` is the current one. */
  saveNotebook: (notebook: Notebook) => SyncFailure | undefined;
};

/** One run of a task. It calls `reportFailure` as soon as a step fails, and may then go on with other steps. */
export type SyncRun = (reportFailure: (failure: SyncFailure) => void) => Promise<void>;
