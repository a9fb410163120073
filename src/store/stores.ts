import type { Services } from '@/services/services';
import { createAnalytics, type Analytics } from './analytics';
import { createNotebookStore, type NotebookStore } from './notebook-store';
import { createPhotoFileStore, type PhotoFileStore } from './photo-file-store';
import { createPrefsStore, type PrefsStore } from './prefs-store';
import { createSyncStore, type SyncStore } from './sync/sync-store';

export type Stores = {
  notebookStore: NotebookStore;
  photoFileStore: PhotoFileStore;
  prefsStore: PrefsStore;
  syncStore: SyncStore;
  analytics: Analytics;
};

export function createStores(services: Services): Stores {
  const notebookStore = createNotebookStore(services.storage);
  const photoFileStore = createPhotoFileStore(services.photoFiles, notebookStore);
  const prefsStore = createPrefsStore(services.storage);
  return {
    notebookStore,
    photoFileStore,
    prefsStore,
    syncStore: createSyncStore({ services, notebookStore, photoFileStore }),
    analytics: createAnalytics(services, prefsStore),
  };
}
