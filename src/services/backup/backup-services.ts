import type { BackupApi } from './backup-api';
import type { Identity } from './identity';
import type { OpenLiveConnection } from './live-connection';
import type { SecureStorage } from './secure-storage';

export type BackupServices = {
  api: BackupApi;
  openLiveConnection: OpenLiveConnection;
  identity: Identity;
  secureStorage: SecureStorage;
};
