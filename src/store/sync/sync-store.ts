import attempt from 'lodash-es/attempt';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { countPendingChanges } from '@/lib/sync/queue';
import type { Services } from '@/services/services';
import type { NotebookStore } from '../notebook-store';
import type { PhotoFileStore } from '../photo-file-store';
import { createAccountActions, type AccountActions } from './account-actions';
import type { TaskState } from './retrying-task';
import { loadSession, storeSession, type Session } from './session';
import { createSyncEngine, type SyncEngine } from './sync-engine';
import type { SyncFailure } from './sync-failure';

/** A key of its own, so that a sync without changes does not write the notebook. */
export const LAST_SYNC_AT_KEY = 'sync.lastSyncAt';

export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'error' | 'noAccount';

export type SyncSummary = {
  status: SyncStatus;
  pendingChanges: number;
  lastSyncAt: string | undefined;
  /** The cause of the status `error`. */
  failure: SyncFailure | undefined;
  /** The notebook belongs to another account than the signed-in one. The status is `noAccount` until it is resolved. */
  hasAccountConflict: boolean;
};

export type SyncState = SyncSummary &
  AccountActions & {
    /** Starts syncing whenever there is a session, and returns the function that stops. */
    start: () => () => void;
    syncNow: () => void;
  };

export type SyncStore = StoreApi<SyncState>;

type Dependencies = {
  services: Pick<Services, 'backup' | 'storage' | 'network' | 'lifecycle'>;
  notebookStore: NotebookStore;
  photoFileStore: PhotoFileStore;
};

function getSignedInStatus({ isRunning, failure }: TaskState, isOnline: boolean): SyncStatus {
  if (!isOnline || failure?.cause === 'unreachable') return 'offline';
  if (failure) return 'error';
  return isRunning ? 'syncing' : 'idle';
}

export function createSyncStore({ services, notebookStore, photoFileStore }: Dependencies): SyncStore {
  const { backup, storage, network, lifecycle } = services;
  let session = backup ? loadSession(backup.secureStorage) : undefined;
  let lastSyncAt = storage.getString(LAST_SYNC_AT_KEY);
  let taskState: TaskState = { isRunning: false };
  let engine: SyncEngine | undefined;
  let isStarted = false;

  function hasAccountConflict(): boolean {
    const { accountId } = notebookStore.getState().notebook.backup;
    return session !== undefined && accountId !== undefined && accountId !== session.accountId;
  }

  function getSummary(): SyncSummary {
    const status = session && !hasAccountConflict() ? getSignedInStatus(taskState, network.isOnline()) : 'noAccount';
    return {
      status,
      pendingChanges: countPendingChanges(notebookStore.getState().notebook.queue),
      lastSyncAt,
      failure: status === 'error' ? taskState.failure : undefined,
      hasAccountConflict: hasAccountConflict(),
    };
  }

  function publishSummary(): void {
    store.setState(getSummary());
  }

  function setLastSyncAt(timestamp: string | undefined): void {
    lastSyncAt = timestamp;
    // The time is only displayed, so a failed write is no failure of the sync.
    attempt(() => (timestamp ? storage.set(LAST_SYNC_AT_KEY, timestamp) : storage.remove(LAST_SYNC_AT_KEY)));
    publishSummary();
  }

  function startEngineIfAllowed(): void {
    const isNotebookUsable = notebookStore.getState().unreadableText === undefined && !hasAccountConflict();
    if (engine || !isStarted || !backup || !session || !isNotebookUsable) return;
    engine = createSyncEngine({
      network,
      lifecycle,
      backup,
      notebookStore,
      photoFileStore,
      session,
      onStateChange(state) {
        taskState = state;
        publishSummary();
      },
      onRowsSynced: () => setLastSyncAt(new Date().toISOString()),
      onInvalidSession() {
        void storeSession(backup.secureStorage, undefined);
        setSession(undefined);
      },
    });
    engine.start();
  }

  function stopEngine(): void {
    engine?.stop();
    engine = undefined;
    taskState = { isRunning: false };
  }

  function updateEngineAndSummary(): void {
    startEngineIfAllowed();
    publishSummary();
  }

  function setSession(nextSession: Session | undefined): void {
    stopEngine();
    session = nextSession;
    updateEngineAndSummary();
  }

  async function signOutIfRevoked(): Promise<void> {
    const checkedSession = session;
    if (!checkedSession || !lifecycle.isForeground()) return;
    const isRevoked = await backup?.identity.isRevoked(checkedSession.platformUserId);
    if (isRevoked && session === checkedSession) await store.getState().signOut();
  }

  function start(): () => void {
    const checkRevocation = (): void => void signOutIfRevoked();
    const unsubscribers = [
      notebookStore.subscribe(updateEngineAndSummary),
      network.subscribe(updateEngineAndSummary),
      lifecycle.subscribe(checkRevocation),
      backup?.identity.subscribe(checkRevocation),
    ];
    isStarted = true;
    updateEngineAndSummary();
    checkRevocation();
    return () => {
      isStarted = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe?.());
      stopEngine();
    };
  }

  const store: SyncStore = createStore<SyncState>(() => ({
    ...getSummary(),
    ...createAccountActions({
      backup,
      notebookStore,
      photoFileStore,
      getSession: () => session,
      setSession,
      clearLastSyncAt: () => setLastSyncAt(undefined),
    }),
    start,
    syncNow: () => engine?.requestSync(),
  }));
  return store;
}
