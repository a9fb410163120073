import { useStore } from 'zustand';
import { getLiveRows } from '@/lib/notebook/notebook';
import { useStores } from './use-app-context';
import { useNotebook } from './use-notebook';

/** Counts the live photos whose file is not on this device. */
export function useMissingPhotoCount(): number {
  const uris = useStore(useStores().photoFileStore, (state) => state.uris);
  return useNotebook((notebook) => getLiveRows(notebook.photos).filter((photo) => !uris.has(photo.id)).length);
}
