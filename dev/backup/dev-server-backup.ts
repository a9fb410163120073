import type { AxiosInstance } from 'axios';
import { createBackupApi } from '@/services/backup/backup-api';
import type { BackupServices } from '@/services/backup/backup-services';
import type { Identity } from '@/services/backup/identity';
import { createLiveConnector } from '@/services/backup/live-connection';
import { createNonce } from '@/services/backup/nonce';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { createFakeIdentity } from './fake-identity';
import { createFakeSecureStorage } from './fake-secure-storage';

/** The development server signs the ID token, and then verifies it as it would verify Apple's. */
function createTestLogin(httpClient: AxiosInstance, subject: string): Identity {
  return {
    ...createFakeIdentity(subject),
    async requestCredential() {
      const { nonce, nonceDigest } = await createNonce();
      const { data } = await httpClient.post<{ idToken: string }>('/dev/id-tokens', { subject, nonce: nonceDigest });
      return { idToken: data.idToken, nonce, userId: subject };
    },
  };
}

async function createBlobPhotoForm(dataUri: string): Promise<FormData> {
  const form = new FormData();
  form.append('file', await (await fetch(dataUri)).blob(), 'photo.jpg');
  return form;
}

type Options = { httpClient: AxiosInstance; storage: KeyValueStorage; subject: string };

/** The app's real API client and live connection, with a test login as `subject`. */
export function createDevServerBackupServices({ httpClient, storage, subject }: Options): BackupServices {
  return {
    api: createBackupApi(httpClient, createBlobPhotoForm),
    openLiveConnection: createLiveConnector(httpClient),
    identity: createTestLogin(httpClient, subject),
    secureStorage: createFakeSecureStorage(storage),
  };
}
