import { randomUUID } from 'expo-crypto';
import { createPlatformBackupServices } from './backup/platform-backup-services';
import { NativeDatePicker } from './date-picker';
import { nativeDialogs } from './dialogs';
import { createHttpEventCollector } from './event-collector';
import { nativeFiles } from './files';
import { createHttpClient } from './http-client';
import { createMmkvStorage } from './key-value-storage';
import { nativeLifecycle } from './lifecycle';
import { nativeLinks } from './links';
import { nativeLocation } from './location';
import { createNativeMapService } from './map/native-map-service';
import { createNativeNetwork } from './network';
import { createNativePhotoFiles } from './photo-files';
import { nativePhotoPicker } from './photo-picker';
import { createNativeScreenReader } from './screen-reader';
import type { Services } from './services';

/** Without `serverUrl` the app works locally and sends nothing. */
export function createPlatformServices(serverUrl: string | undefined): Services {
  const httpClient = serverUrl ? createHttpClient(serverUrl) : null;
  return {
    storage: createMmkvStorage(),
    dialogs: nativeDialogs,
    links: nativeLinks,
    network: createNativeNetwork(),
    lifecycle: nativeLifecycle,
    screenReader: createNativeScreenReader(),
    location: nativeLocation,
    map: createNativeMapService(),
    files: nativeFiles,
    photoFiles: createNativePhotoFiles(),
    photoPicker: nativePhotoPicker,
    DatePicker: NativeDatePicker,
    createUuid: randomUUID,
    backup: httpClient && createPlatformBackupServices(httpClient),
    eventCollector: httpClient && createHttpEventCollector(httpClient),
  };
}
