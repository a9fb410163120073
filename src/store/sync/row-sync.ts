import type { RowBatch } from '@/lib/notebook/rows';
import { applyPulledPage, type PulledPage } from '@/lib/sync/pulled-page';
import { acknowledgeBatches, createPushBatches } from '@/lib/sync/queue';
import type { SyncContext } from './sync-context';
import { hasStatus, type SyncFailure } from './sync-failure';

type Listener = { onFailure: (failure: SyncFailure) => void; onPageSaved: (page: PulledPage) => void };

const LIMIT_EXCEEDED_STATUS = 409;

/** Returns the batches that the server accepted. */
async function pushQueuedRows(context: SyncContext, { onFailure }: Listener): Promise<RowBatch[]> {
  const notebook = context.getNotebook();
  // A restore is detected by a change of `backupId`, so no row may leave the queue before one is stored.
  if (notebook.backup.backupId === undefined) return [];

  const acceptedBatches: RowBatch[] = [];
  for (const batch of createPushBatches(notebook)) {
    const { failure } = await context.api.pushChanges(context.session.sessionToken, batch);
    if (context.isStopped()) break;
    if (failure) onFailure(failure);
    else acceptedBatches.push(batch);
    if (failure && !hasStatus(failure, LIMIT_EXCEEDED_STATUS)) break;
  }
  return acceptedBatches;
}

/** Pushes the queue, then pulls every page, even when the push failed. */
export async function syncRows(context: SyncContext, listener: Listener): Promise<void> {
  const { api, session, isStopped, getNotebook, saveNotebook } = context;
  let acceptedBatches = await pushQueuedRows(context, listener);

  while (!isStopped()) {
    const outcome = await api.pullChanges(session.sessionToken, getNotebook().backup.cursor);
    if (isStopped()) return;

    // Each write serialises the whole notebook, so the acknowledgement shares one with the first page.
    const notebook = acknowledgeBatches(getNotebook(), acceptedBatches);
    acceptedBatches = [];
    if (outcome.failure) {
      saveNotebook(notebook);
      return listener.onFailure(outcome.failure);
    }

    const page = outcome.value;
    const writeFailure = saveNotebook(applyPulledPage(notebook, page, session.accountId));
    if (writeFailure) return listener.onFailure(writeFailure);
    listener.onPageSaved(page);

    const isCursorDiscarded = getNotebook().backup.cursor === undefined;
    if (!page.hasMore && !isCursorDiscarded) return;
  }
}
