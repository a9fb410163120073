import { randomUUID } from 'node:crypto';
import type { Notebook } from '@/lib/notebook/notebook';
import type { Services } from '@/services/services';
import { createFakeBackupServices } from '../../dev/backup/fake-backup';
import { FakeDatePicker } from '../../dev/fakes/date-picker';
import { createFakeDialogs } from '../../dev/fakes/dialogs';
import { createFakeEventCollector } from '../../dev/fakes/event-collector';
import { createFakeLifecycle } from '../../dev/fakes/lifecycle';
import { createFakeLocation } from '../../dev/fakes/location';
import { createFakeNetwork } from '../../dev/fakes/network';
import { createFakePhotoFiles } from '../../dev/fakes/photo-files';
import { createFakeScreenReader } from '../../dev/fakes/screen-reader';
import { createFakeStorage } from '../../dev/fakes/storage';
import { createFakeFiles } from '../fakes/files';
import { createFakeMapService } from '../fakes/map';
import { createFakePhotoPicker } from '../fakes/photo-picker';

const createAsyncSpy = () => jest.fn((_url?: string) => Promise.resolve());

export function createTestServices(notebook?: Notebook) {
  const network = createFakeNetwork();
  return {
    network,
    photoFiles: createFakePhotoFiles(),
    storage: createFakeStorage(notebook),
    dialogs: createFakeDialogs(),
    links: {
      openExternally: createAsyncSpy(),
      openInAppBrowser: createAsyncSpy(),
      openSystemSettings: createAsyncSpy(),
    },
    lifecycle: createFakeLifecycle(),
    screenReader: createFakeScreenReader(),
    location: createFakeLocation(),
    map: createFakeMapService(),
    files: createFakeFiles(),
    photoPicker: createFakePhotoPicker(),
    DatePicker: FakeDatePicker,
    createUuid: () => randomUUID(),
    backup: createFakeBackupServices({ network }),
    eventCollector: createFakeEventCollector(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
