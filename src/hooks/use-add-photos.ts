import { useState } from 'react';
import { describeSaveFailure } from '@/lib/notebook/save-failure';
import { addPhotos } from '@/lib/photo/photo-edits';
import { countAddablePhotos } from '@/lib/photo/photo-limits';
import type { JpegBytes } from '@/services/photo-files';
import { useServices, useStores } from './use-app-context';
import { useSaveChanges } from './use-save-changes';

export type PhotoSource = 'camera' | 'library';

export type AddPhotosState = { status: 'idle' | 'busy' | 'cameraDenied' } | { status: 'failed'; message: string };

type AddPhotosControls = {
  state: AddPhotosState;
  addPhotosFrom: (source: PhotoSource) => Promise<void>;
  resetState: () => void;
};

const PICK_FAILURE_MESSAGES: Record<PhotoSource, string> = {
  camera: '写真を撮影できませんでした。\nもう一度お試しください。',
  library: '写真を読み込めませんでした。\n別の写真でお試しください。',
};

/** Picks photos and saves them to `shrineId`, all or nothing. `onSaved` is called after a successful save. */
export function useAddPhotos(shrineId: string, onSaved: () => void): AddPhotosControls {
  const { photoPicker, createUuid } = useServices();
  const { notebookStore, photoFileStore } = useStores();
  const saveChanges = useSaveChanges();
  const [state, setState] = useState<AddPhotosState>({ status: 'idle' });

  /** Writes the files before the rows, so that no row is queued without its file. Returns the error message. */
  async function savePhotos(photos: JpegBytes[]): Promise<string | undefined> {
    const { saveFile, removeFiles } = photoFileStore.getState();
    const files = photos.map((bytes) => ({ id: createUuid(), bytes }));
    const photoIds = files.map(({ id }) => id);
    const writes = await Promise.allSettled(files.map(({ id, bytes }) => saveFile(id, bytes)));
    const errorMessage = writes.some(({ status }) => status === 'rejected')
      ? describeSaveFailure({ cause: 'write' })
      : saveChanges((notebook, nowMs) => addPhotos(notebook, { shrineId, photoIds }, nowMs));
    if (errorMessage !== undefined) removeFiles(photoIds);
    return errorMessage;
  }

  async function pickAndSavePhotos(source: PhotoSource): Promise<AddPhotosState> {
    const maxCount = countAddablePhotos(notebookStore.getState().notebook, shrineId);
    if (maxCount === 0) return { status: 'failed', message: describeSaveFailure({ cause: 'limit', table: 'photos' }) };

    const request = source === 'camera' ? photoPicker.takePhoto() : photoPicker.choosePhotos(maxCount);
    const photos = await request.catch(() => undefined);
    if (photos === undefined) return { status: 'failed', message: PICK_FAILURE_MESSAGES[source] };
    if (photos === 'denied') return { status: 'cameraDenied' };
    if (photos.length === 0) return { status: 'idle' };

    const errorMessage = await savePhotos(photos);
    if (errorMessage !== undefined) return { status: 'failed', message: errorMessage };
    onSaved();
    return { status: 'idle' };
  }

  return {
    state,
    addPhotosFrom: async (source) => {
      setState({ status: 'busy' });
      setState(await pickAndSavePhotos(source));
    },
    resetState: () => setState({ status: 'idle' }),
  };
}
