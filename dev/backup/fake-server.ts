import uniqueId from 'lodash-es/uniqueId';
import type { SealPhoto } from '@/lib/notebook/rows';
import type { ApiFailure, ApiOutcome, ErrorCode } from '@/services/backup/api-outcome';
import type { BackupApi, SessionResponse } from '@/services/backup/backup-api';
import type { LiveListener, OpenLiveConnection } from '@/services/backup/live-connection';
import {
  copyAccount,
  createFakeAccount,
  findLimitError,
  isValidBatch,
  readPage,
  SERVER_LIMITS,
  writeFile,
  writeRows,
  type FakeAccount,
} from './fake-account';

type Accounts = Map<string, FakeAccount>;

/** The server in memory. An ID token is its subject, which also serves as the account id. */
export type FakeServer = {
  api: BackupApi;
  openLiveConnection: OpenLiveConnection;
  accounts: Accounts;
  limits: typeof SERVER_LIMITS;
  createSession: (subject: string) => SessionResponse;
  revokeSessions: () => void;
  createDump: () => Accounts;
  /** Restores `dump` and does what the operator's `after-restore` command does. */
  restoreDump: (dump: Accounts) => void;
};

const NO_CONTENT = { value: undefined };

function createRefusal(status: number, code?: ErrorCode): { failure: ApiFailure } {
  return { failure: { cause: 'refused', status, code } };
}

function findLivePhoto(account: FakeAccount, photoId: string): SealPhoto | undefined {
  const photo = account.photos.get(photoId)?.row;
  return photo?.deleted ? undefined : photo;
}

function decodeDataUri(uri: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), (character) => character.charCodeAt(0));
}

export function createFakeServer({ pageSize = 2_000 } = {}): FakeServer {
  const limits = { ...SERVER_LIMITS };
  const accounts: Accounts = new Map();
  const accountIdsByToken = new Map<string, string>();
  const connections = new Set<{ token: string; listener: LiveListener; announcedChangeNumber?: number }>();

  const findAccount = (token: string): FakeAccount | undefined => accounts.get(accountIdsByToken.get(token) ?? '');

  function notifyConnections(): void {
    for (const connection of connections) {
      const account = findAccount(connection.token);
      if (!account) {
        connections.delete(connection);
        connection.listener.onClose('invalidSession');
      } else if (account.lastChangeNumber !== connection.announcedChangeNumber) {
        connection.announcedChangeNumber = account.lastChangeNumber;
        connection.listener.onChange();
      }
    }
  }

  const scheduleNotifications = (): void => void Promise.resolve().then(notifyConnections);

  function handleRequest<Value>(
    token: string,
    respond: (account: FakeAccount, accountId: string) => ApiOutcome<Value>,
  ): Promise<ApiOutcome<Value>> {
    const account = findAccount(token);
    const accountId = accountIdsByToken.get(token);
    scheduleNotifications();
    return Promise.resolve(account && accountId ? respond(account, accountId) : createRefusal(401, 'invalidSession'));
  }

  function createSession(accountId: string): SessionResponse {
    if (!accounts.has(accountId)) accounts.set(accountId, createFakeAccount(uniqueId('backup-')));
    const sessionToken = uniqueId('token-');
    accountIdsByToken.set(sessionToken, accountId);
    return { sessionToken, accountId };
  }

  function revokeSessions(): void {
    accountIdsByToken.clear();
    scheduleNotifications();
  }

  const api: BackupApi = {
    createSession: ({ idToken }) => Promise.resolve({ value: createSession(idToken) }),

    deleteSession: (token) =>
      handleRequest(token, () => {
        accountIdsByToken.delete(token);
        return NO_CONTENT;
      }),

    deleteAccount: (token) =>
      handleRequest(token, (_account, accountId) => {
        accounts.delete(accountId);
        for (const [otherToken, otherAccountId] of accountIdsByToken) {
          if (otherAccountId === accountId) accountIdsByToken.delete(otherToken);
        }
        return NO_CONTENT;
      }),

    pullChanges: (token, cursor) => handleRequest(token, (account) => ({ value: readPage(account, cursor, pageSize) })),

    pushChanges: (token, batch) =>
      handleRequest(token, (account, accountId) => {
        if (!isValidBatch(batch)) return createRefusal(422, 'invalidRequest');
        const nextAccount = copyAccount(account);
        writeRows(nextAccount, batch);
        const limitError = findLimitError(nextAccount, limits);
        if (limitError) return createRefusal(409, limitError);
        accounts.set(accountId, nextAccount);
        return NO_CONTENT;
      }),

    uploadPhoto: (token, photoId, fileUri) =>
      handleRequest(token, (account) => {
        const photo = findLivePhoto(account, photoId);
        const bytes = decodeDataUri(fileUri);
        if (!photo) return createRefusal(404, 'photoNotFound');
        if (bytes.length > limits.photoBytes) return createRefusal(413, 'bodyTooLarge');
        if (bytes[0] !== 0xff || bytes[1] !== 0xd8) return createRefusal(415, 'invalidPhoto');
        writeFile(account, photo, bytes);
        return NO_CONTENT;
      }),

    downloadPhoto: (token, photoId) =>
      handleRequest(token, (account) => {
        const bytes = account.files.get(photoId);
        return bytes ? { value: bytes } : createRefusal(404);
      }),
  };

  return {
    api,
    accounts,
    limits,
    createSession,
    revokeSessions,
    openLiveConnection(token, listener) {
      const connection = { token, listener };
      connections.add(connection);
      scheduleNotifications();
      return () => void connections.delete(connection);
    },
    createDump: () => new Map([...accounts].map(([accountId, account]) => [accountId, copyAccount(account)])),
    restoreDump(dump) {
      accounts.clear();
      dump.forEach((account, id) => accounts.set(id, { ...copyAccount(account), backupId: uniqueId('backup-') }));
      revokeSessions();
    },
  };
}
