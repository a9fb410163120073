import type { AxiosInstance } from 'axios';
import { applyLocalChanges, EMPTY_NOTEBOOK, type Notebook } from '@/lib/notebook/notebook';
import { resetBackupLink } from '@/lib/sync/queue';
import type { BackupServices } from '@/services/backup/backup-services';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { Network } from '@/services/network';
import { createNotebookStore } from '@/store/notebook-store';
import { LAST_SYNC_AT_KEY } from '@/store/sync/sync-store';
import { getPreviewParameter } from '../preview-parameters';
import type { Scenario } from '../scenarios';
import { createDevServerBackupServices } from './dev-server-backup';
import { createFakeAccount, writeRows } from './fake-account';
import { createFakeBackupServices, type FakeBackupServices } from './fake-backup';
import { DEFAULT_SUBJECT } from './fake-identity';

type Options = {
  scenario: Scenario | undefined;
  httpClient: AxiosInstance;
  storage: KeyValueStorage;
  network: Network;
};

const PENDING_RECORD_COUNT = 3;
const LAST_SYNC_AGE_MS = 2 * 60 * 60 * 1000;

/** The states that `?backup=` adds to a scenario. `unavailable` is a build without a server address. */
const VARIANTS: Record<string, (backup: FakeBackupServices) => void> = {
  slow: ({ transport }) => (transport.fault = { delayMs: 14_000 }),
  expired: ({ server }) => server.revokeSessions(),
  'other-account'(backup) {
    backup.identity.subject = 'another-pilgrim';
    backup.seedSession();
  },
  'sign-in-cancelled': ({ identity }) => (identity.result = 'cancelled'),
  'sign-in-failed': ({ identity }) => (identity.result = 'failed'),
};

/** Copies `notebook` to the fake server, and returns it as it would be after that sync. */
function seedBackup({ server, identity }: FakeBackupServices, notebook: Notebook): Notebook {
  const account = createFakeAccount('seeded-backup');
  writeRows(account, {
    records: [...notebook.records.values()],
    visits: [...notebook.visits.values()],
    photos: [...notebook.photos.values()],
  });
  server.accounts.set(identity.subject, account);
  return {
    ...notebook,
    queue: EMPTY_NOTEBOOK.queue,
    backup: { accountId: identity.subject, backupId: account.backupId, cursor: String(account.lastChangeNumber) },
  };
}

function seedScenario(scenario: Scenario, backup: FakeBackupServices, storage: KeyValueStorage): void {
  const { notebook, replaceNotebook } = createNotebookStore(storage).getState();
  if (scenario === 'empty' || scenario === 'no-account') {
    replaceNotebook({ ...resetBackupLink(notebook, DEFAULT_SUBJECT), backup: {} });
    return;
  }
  const hasPendingChanges = scenario === 'offline' || scenario === 'sync-error';
  const records = hasPendingChanges ? [...notebook.records.values()].slice(0, PENDING_RECORD_COUNT) : [];
  replaceNotebook(applyLocalChanges(seedBackup(backup, notebook), { records }));
  storage.set(LAST_SYNC_AT_KEY, new Date(Date.now() - LAST_SYNC_AGE_MS).toISOString());
  backup.seedSession();
  if (scenario === 'sync-error') backup.transport.fault = { refuse: { status: 503, code: 'databaseUnavailable' } };
}

/** A scenario uses the fake server. Otherwise the development server is used, with a test login as `?subject=`. */
export function createPreviewBackupServices({
  scenario,
  httpClient,
  storage,
  network,
}: Options): BackupServices | null {
  const variant = getPreviewParameter('backup');
  if (variant === 'unavailable') return null;
  if (!scenario) {
    const subject = getPreviewParameter('subject') ?? DEFAULT_SUBJECT;
    return createDevServerBackupServices({ httpClient, storage, subject });
  }
  const backup = createFakeBackupServices({ network });
  seedScenario(scenario, backup, storage);
  if (variant) VARIANTS[variant]?.(backup);
  return backup;
}
