import { router } from 'expo-router';

export function openPhotoViewer(photoId: string): void {
  router.navigate({ pathname: '/photos', params: { photoId } });
}
