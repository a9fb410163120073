import type { BackupServices } from '@/services/backup/backup-services';
import type { Network } from '@/services/network';
import { SESSION_KEY, type Session } from '@/store/sync/session';
import { createFakeStorage } from '../fakes/storage';
import { createFakeIdentity, type FakeIdentity } from './fake-identity';
import { createFakeSecureStorage } from './fake-secure-storage';
import { createFakeServer, type FakeServer } from './fake-server';
import { createFakeTransport, type FakeTransport } from './fake-transport';

export type FakeBackupServices = BackupServices & {
  identity: FakeIdentity;
  server: FakeServer;
  transport: FakeTransport;
  /** Stores a session of `identity.subject`, so that the app starts signed in. */
  seedSession: () => void;
};

type Options = { network: Network; server?: FakeServer };

/** One device's backup services, signed out. Devices that share `server` sync with each other. */
export function createFakeBackupServices({ network, server = createFakeServer() }: Options): FakeBackupServices {
  const transport = createFakeTransport(server.api, network);
  const identity = createFakeIdentity();
  const secureValues = createFakeStorage();
  return {
    server,
    transport,
    identity,
    api: transport.api,
    openLiveConnection: server.openLiveConnection,
    secureStorage: createFakeSecureStorage(secureValues),
    seedSession() {
      const session: Session = { ...server.createSession(identity.subject), platformUserId: identity.subject };
      secureValues.set(SESSION_KEY, JSON.stringify(session));
    },
  };
}
