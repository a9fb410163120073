import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import type { NotebookStore } from '../notebook-store';
import type { PhotoFileStore } from '../photo-file-store';

export type SyncStore = StoreApi<{ start: () => () => void }>;
type Dependencies = { services: Services; notebookStore: NotebookStore; photoFileStore: PhotoFileStore };

export function createSyncStore(_dependencies: Dependencies): SyncStore {
  return createStore(() => ({ start: () => () => undefined }));
}
