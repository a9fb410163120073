import type { AxiosInstance } from 'axios';
import { createBackupApi } from './backup-api';
import type { BackupServices } from './backup-services';
import { createLiveConnector } from './live-connection';
import { platformIdentity } from './platform-identity';
import { nativeSecureStorage } from './secure-storage';

// React Native streams a part with a `uri` from disk. The DOM's FormData type does not declare such a part.
function createNativePhotoForm(fileUri: string): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri: fileUri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return Promise.resolve(form);
}

export function createPlatformBackupServices(httpClient: AxiosInstance): BackupServices {
  return {
    api: createBackupApi(httpClient, createNativePhotoForm),
    openLiveConnection: createLiveConnector(httpClient),
    identity: platformIdentity,
    secureStorage: nativeSecureStorage,
  };
}
