import type { Network } from '@/services/network';
import type { PhotoFiles } from '@/services/photo-files';
export function createFakeBackupServices(_options: { network: Network; photoFiles: PhotoFiles }): object {
  return {};
}
