import type { AxiosInstance } from 'axios';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { Network } from '@/services/network';
import type { PhotoFiles } from '@/services/photo-files';
import type { Scenario } from '../scenarios';
type Options = {
  scenario: Scenario | undefined;
  httpClient: AxiosInstance;
  storage: KeyValueStorage;
  network: Network;
  photoFiles: PhotoFiles;
};
export function createPreviewBackupServices(_options: Options): object {
  return {};
}
