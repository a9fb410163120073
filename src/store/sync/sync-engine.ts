import { hasQueuedRows } from '@/lib/sync/queue';
import type { BackupServices } from '@/services/backup/backup-services';
import type { Services } from '@/services/services';
import type { NotebookStore } from '../notebook-store';
import type { PhotoFileStore } from '../photo-file-store';
import { startLiveUpdates } from './live-updates';
import { createPhotoDownloader } from './photo-downloads';
import { createPhotoUploader } from './photo-uploads';
import { createRetryingTask, type RetryingTask, type TaskState } from './retrying-task';
import { syncRows } from './row-sync';
import type { Session } from './session';
import type { SyncContext, SyncRun } from './sync-context';
import { hasStatus, type SyncFailure } from './sync-failure';

type Options = Pick<Services, 'network' | 'lifecycle'> & {
  backup: BackupServices;
  notebookStore: NotebookStore;
  photoFileStore: PhotoFileStore;
  session: Session;
  onStateChange: (state: TaskState) => void;
  /** Called when no row is queued, and this device has all of the server's. */
  onRowsSynced: () => void;
  onInvalidSession: () => void;
};

export type SyncEngine = { start: () => void; requestSync: () => void; stop: () => void };

/** Syncs one session. Rows, uploads and downloads are separate tasks, so a photo never delays a record. */
export function createSyncEngine(options: Options): SyncEngine {
  const { network, lifecycle, backup, notebookStore, photoFileStore, session, onInvalidSession } = options;
  let isStopped = false;
  let shouldRetryPhotos = false;
  let stopLiveUpdates: (() => void) | undefined;
  let unsubscribers: (() => void)[] = [];

  const isActive = (): boolean => network.isOnline() && lifecycle.isForeground();
  const context: SyncContext = {
    api: backup.api,
    session,
    isStopped: () => isStopped,
    getNotebook: () => notebookStore.getState().notebook,
    saveNotebook(notebook) {
      if (notebook === context.getNotebook()) return undefined;
      return notebookStore.getState().replaceNotebook(notebook) && { cause: 'write' };
    },
  };

  const downloader = createPhotoDownloader(context, photoFileStore);
  const rowTask = createTask(runRowSync);
  const photoTasks = [createTask(createPhotoUploader(context, photoFileStore)), createTask(downloader.run)];
  const tasks = [rowTask, ...photoTasks];

  function createTask(run: SyncRun): RetryingTask {
    return createRetryingTask({
      run: (reportFailure) => run((failure) => (hasStatus(failure, 401) ? onInvalidSession() : reportFailure(failure))),
      canRetry: isActive,
      onStateChange() {
        const states = tasks.map((task) => task.getState());
        options.onStateChange({
          isRunning: states.some((state) => state.isRunning),
          failure: states.find((state) => state.failure)?.failure,
        });
      },
    });
  }

  async function runRowSync(reportFailure: (failure: SyncFailure) => void): Promise<void> {
    await syncRows(context, { onFailure: reportFailure, onPageSaved: (page) => downloader.markAsPulled(page.photos) });
    if (isStopped) return;
    const { failure } = rowTask.getState();
    // A run that learns a new `backupId` queues every row and leaves the push to the next run.
    if (!failure && !hasQueuedRows(context.getNotebook().queue)) options.onRowsSynced();
    if (failure?.cause === 'unreachable') return;
    photoTasks.forEach((task) => (shouldRetryPhotos ? task.requestRun() : task.requestRunUnlessFailed()));
    shouldRetryPhotos = false;
  }

  function requestSync(): void {
    shouldRetryPhotos = true;
    rowTask.requestRun();
  }

  // A request whose response is lost can still cause a live message. Retrying it on that message would loop, so a
  // live message retries neither a photo transfer nor the run during which it arrives.
  function handleLiveMessage(): void {
    if (rowTask.getState().isRunning) rowTask.requestRunUnlessFailed();
    else rowTask.requestRun();
  }

  function handleActivityChange(): void {
    if (!isActive()) {
      stopLiveUpdates?.();
      stopLiveUpdates = undefined;
      return;
    }
    stopLiveUpdates ??= startLiveUpdates({
      openLiveConnection: backup.openLiveConnection,
      sessionToken: session.sessionToken,
      onChange: handleLiveMessage,
      onInvalidSession,
    });
    requestSync();
  }

  return {
    start() {
      unsubscribers = [
        network.subscribe(handleActivityChange),
        lifecycle.subscribe(handleActivityChange),
        notebookStore.subscribe(({ notebook: { queue } }, previous) => {
          if (queue !== previous.notebook.queue && hasQueuedRows(queue)) requestSync();
        }),
      ];
      handleActivityChange();
    },
    requestSync,
    stop() {
      isStopped = true;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      tasks.forEach((task) => task.stop());
      stopLiveUpdates?.();
    },
  };
}
