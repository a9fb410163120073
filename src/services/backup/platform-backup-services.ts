import type { AxiosInstance } from 'axios';
import type { BackupServices } from './backup-services';
export function createPlatformBackupServices(httpClient: AxiosInstance): BackupServices {
  return { httpClient };
}
