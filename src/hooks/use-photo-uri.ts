import { useStore } from 'zustand';
import { useStores } from './use-app-context';

/** Returns undefined while the photo's file is not on this device. */
export function usePhotoUri(photoId: string): string | undefined {
  return useStore(useStores().photoFileStore, (state) => state.uris.get(photoId));
}
