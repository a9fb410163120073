import { dequeuePhotoFiles } from '@/lib/sync/queue';
import type { PhotoFileStore } from '../photo-file-store';
import { createRetryOrder } from './retry-order';
import type { SyncContext, SyncRun } from './sync-context';
import { hasStatus, type SyncFailure } from './sync-failure';

/** Returns the run that uploads each queued file whose row the server already has. */
export function createPhotoUploader(context: SyncContext, photoFileStore: PhotoFileStore): SyncRun {
  const { api, session, isStopped, getNotebook, saveNotebook } = context;
  // Files that are too large or are no JPEG. They stay queued, but are not sent again in this session.
  const invalidIds = new Set<string>();
  const retryOrder = createRetryOrder();

  const getUri = (photoId: string): string | undefined => photoFileStore.getState().uris.get(photoId);
  const dequeueFiles = (photoIds: string[]): SyncFailure | undefined =>
    saveNotebook(dequeuePhotoFiles(getNotebook(), photoIds));

  async function uploadFile(photoId: string): Promise<SyncFailure | undefined> {
    const uri = getUri(photoId);
    if (uri === undefined || invalidIds.has(photoId) || getNotebook().queue.photos.has(photoId)) return undefined;
    const { failure } = await api.uploadPhoto(session.sessionToken, photoId, uri);
    if (isStopped()) return undefined;

    if (hasStatus(failure, 413) || hasStatus(failure, 415)) {
      invalidIds.add(photoId);
      return undefined;
    }
    // Without a live row, the next pull brings either a tombstone or a new `backupId`, which queues the file again.
    const isRowMissing = failure?.cause === 'refused' && failure.code === 'photoNotFound';
    return failure && !isRowMissing ? failure : dequeueFiles([photoId]);
  }

  function findInvalidPhoto(): SyncFailure | undefined {
    const { photos } = getNotebook();
    const photo = [...invalidIds].map((photoId) => photos.get(photoId)).find((row) => row?.deleted === false);
    return photo && { cause: 'invalidPhoto', shrineId: photo.shrineId };
  }

  return async (reportFailure) => {
    const queuedIds = retryOrder.sortIds([...getNotebook().queue.photoFiles]);
    // A new `backupId` queues every live photo, including those whose file only another device has.
    let failure = dequeueFiles(queuedIds.filter((photoId) => getUri(photoId) === undefined));
    for (const photoId of queuedIds) {
      if (failure || isStopped()) break;
      failure = await uploadFile(photoId);
      if (failure) retryOrder.recordFailure(photoId);
    }
    failure ??= findInvalidPhoto();
    if (failure) reportFailure(failure);
  };
}
