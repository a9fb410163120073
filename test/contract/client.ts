import { randomUUID } from 'node:crypto';
import { EventEmitter, on } from 'node:events';
import type { RowBatch } from '@/lib/notebook/rows';
import { EMPTY_BATCH } from '@/lib/sync/queue';
import type { ApiOutcome } from '@/services/backup/api-outcome';
import type { Backend } from './backends';

export function getValue<Value>(outcome: ApiOutcome<Value>): Value {
  if (outcome.failure) throw new Error(`The request failed: ${JSON.stringify(outcome.failure)}`);
  return outcome.value;
}

/** Signs in as `subject`, by default a new account, and binds the API to the session. */
export async function createClient(backend: Backend, subject: string = randomUUID()) {
  const { api, identity, openLiveConnection } = backend.createServices(subject);
  const { idToken = '', nonce = '' } = (await identity.requestCredential()) ?? {};
  const { sessionToken, accountId } = getValue(
    await api.createSession({ provider: identity.provider, idToken, nonce }),
  );
  const tryPushChanges = (rows: Partial<RowBatch>) => api.pushChanges(sessionToken, { ...EMPTY_BATCH, ...rows });
  const tryPullChanges = (cursor?: string) => api.pullChanges(sessionToken, cursor);

  return {
    subject,
    accountId,
    tryPushChanges,
    tryPullChanges,
    pushChanges: async (rows: Partial<RowBatch>) => getValue(await tryPushChanges(rows)),
    pullChanges: async (cursor?: string) => getValue(await tryPullChanges(cursor)),
    uploadPhoto: (photoId: string, bytes: Uint8Array) =>
      api.uploadPhoto(sessionToken, photoId, `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`),
    downloadPhoto: (photoId: string) => api.downloadPhoto(sessionToken, photoId),
    signOut: () => api.deleteSession(sessionToken),
    deleteAccount: () => api.deleteAccount(sessionToken),
    /** Opens a live connection. `readEvent` resolves to `change` or to the reason of the close. */
    openConnection() {
      const emitter = new EventEmitter();
      const events = on(emitter, 'event');
      const close = openLiveConnection(sessionToken, {
        onChange: () => emitter.emit('event', 'change'),
        onClose: (reason) => emitter.emit('event', reason),
      });
      return { close, readEvent: async () => ((await events.next()).value as string[])[0] };
    },
  };
}
