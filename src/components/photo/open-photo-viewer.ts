import { router } from 'expo-router';

/** With `shrineId` the viewer pages through that shrine's photos, and otherwise through all. */
export function openPhotoViewer(photoId: string, shrineId?: string): void {
  router.navigate({ pathname: '/photos', params: { photoId, ...(shrineId !== undefined && { shrineId }) } });
}
