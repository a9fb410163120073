import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import WebSocket from 'ws';
import type { BackupServices } from '@/services/backup/backup-services';
import { createHttpClient } from '@/services/http-client';
import { createDevServerBackupServices } from '../../dev/backup/dev-server-backup';
import { createFakeIdentity } from '../../dev/backup/fake-identity';
import { createFakeServer } from '../../dev/backup/fake-server';
import { createFakeStorage } from '../../dev/fakes/storage';

export type Backend = {
  createServices: (subject: string) => Omit<BackupServices, 'secureStorage'>;
  stop: () => Promise<unknown>;
};

export function startFakeBackend(): Promise<Backend> {
  const { api, openLiveConnection } = createFakeServer();
  return Promise.resolve({
    createServices: (subject) => ({ api, openLiveConnection, identity: createFakeIdentity(subject) }),
    stop: () => Promise.resolve(),
  });
}

/** Starts the development server on a free port, with a database of its own. */
export async function startRealBackend(): Promise<Backend> {
  // Node 20 has no global WebSocket.
  Object.assign(globalThis, { WebSocket });
  const server = spawn('poetry', ['run', 'python', '-m', 'dev', '--temporary-database', '--port', '0'], {
    cwd: path.resolve(__dirname, '../../server'),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');

  for await (const line of createInterface(server.stdout)) {
    const serverUrl = /http:\/\/\S+/.exec(line)?.[0];
    if (!serverUrl) continue;
    const httpClient = createHttpClient(serverUrl);
    return {
      createServices: (subject) => createDevServerBackupServices({ httpClient, storage: createFakeStorage(), subject }),
      stop() {
        server.kill('SIGTERM');
        return exit;
      },
    };
  }
  throw new Error('The development server exited before it printed its address.');
}
