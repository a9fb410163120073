import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JpegBytes, PhotoFiles } from '@/services/photo-files';
import type { NotebookStore } from './notebook-store';

export type PhotoFileState = {
  /** The URI of each photo whose file is on this device, by photo id. */
  uris: ReadonlyMap<string, string>;
  /** Rejects when the write fails. */
  saveFile: (photoId: string, bytes: JpegBytes) => Promise<void>;
  removeFiles: (photoIds: readonly string[]) => void;
};

export type PhotoFileStore = StoreApi<PhotoFileState>;

/** A file is removed as soon as its row becomes a tombstone, whether by an edit or by a pull. */
export function createPhotoFileStore(photoFiles: PhotoFiles, notebookStore: NotebookStore): PhotoFileStore {
  const store = createStore<PhotoFileState>((set, get) => ({
    uris: new Map(photoFiles.listIds().map((photoId) => [photoId, photoFiles.getUri(photoId)])),

    async saveFile(photoId, bytes) {
      await photoFiles.write(photoId, bytes);
      set({ uris: new Map(get().uris).set(photoId, photoFiles.getUri(photoId)) });
    },

    removeFiles(photoIds) {
      const uris = new Map(get().uris);
      for (const photoId of photoIds) {
        if (uris.delete(photoId)) photoFiles.remove(photoId);
      }
      if (uris.size !== get().uris.size) set({ uris });
    },
  }));

  function removeDeletedFiles(): void {
    const { photos } = notebookStore.getState().notebook;
    const { uris, removeFiles } = store.getState();
    removeFiles([...uris.keys()].filter((photoId) => photos.get(photoId)?.deleted));
  }

  removeDeletedFiles();
  notebookStore.subscribe(removeDeletedFiles);
  return store;
}
