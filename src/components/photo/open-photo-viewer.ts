import { router } from 'expo-router';

export function openPhotoViewer(photoId: string): void {
  router.push({ pathname: '/photos', params: { photoId } });
}
