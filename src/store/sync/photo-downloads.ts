import { getLiveRows } from '@/lib/notebook/notebook';
import type { SealPhoto } from '@/lib/notebook/rows';
import type { JpegBytes } from '@/services/photo-files';
import type { PhotoFileStore } from '../photo-file-store';
import { createRetryOrder } from './retry-order';
import type { SyncContext, SyncRun } from './sync-context';
import { hasStatus, type SyncFailure } from './sync-failure';

export type PhotoDownloader = {
  /** Downloads the file of each live photo that has none on this device. */
  run: SyncRun;
  /** The server sends a row again when its file arrives, so these files are requested again. */
  markAsPulled: (photos: readonly SealPhoto[]) => void;
};

export function createPhotoDownloader(context: SyncContext, photoFileStore: PhotoFileStore): PhotoDownloader {
  const { api, session, isStopped, getNotebook } = context;
  // Keeps each sync from asking again for a file that another device has not uploaded yet.
  const requestedIds = new Set<string>();
  const retryOrder = createRetryOrder();

  const isLive = (photoId: string): boolean => getNotebook().photos.get(photoId)?.deleted === false;

  async function saveFile(photoId: string, bytes: JpegBytes): Promise<SyncFailure | undefined> {
    try {
      await photoFileStore.getState().saveFile(photoId, bytes);
      // The photo may have been deleted, or the notebook erased, during the download or the write.
      if (!isLive(photoId)) photoFileStore.getState().removeFiles([photoId]);
      return undefined;
    } catch {
      return { cause: 'write' };
    }
  }

  async function downloadFile(photoId: string): Promise<SyncFailure | undefined> {
    const outcome = await api.downloadPhoto(session.sessionToken, photoId);
    if (isStopped() || hasStatus(outcome.failure, 404)) return undefined;
    return outcome.failure ? outcome.failure : saveFile(photoId, outcome.value);
  }

  return {
    async run(reportFailure) {
      const liveIds = getLiveRows(getNotebook().photos).map((photo) => photo.id);
      for (const id of retryOrder.sortIds(liveIds)) {
        if (isStopped()) return;
        if (photoFileStore.getState().uris.has(id) || requestedIds.has(id)) continue;
        // Added before the request, so that `markAsPulled` during the request takes effect.
        requestedIds.add(id);
        const failure = await downloadFile(id);
        if (failure) {
          requestedIds.delete(id);
          retryOrder.recordFailure(id);
          return reportFailure(failure);
        }
      }
    },
    markAsPulled: (photos) => photos.forEach((photo) => requestedIds.delete(photo.id)),
  };
}
