import { randomUUID } from 'expo-crypto';
import { EMPTY_NOTEBOOK } from '@/lib/notebook/notebook';
import { createHttpEventCollector } from '@/services/event-collector';
import { createHttpClient } from '@/services/http-client';
import { createMmkvStorage } from '@/services/key-value-storage';
import { nativeLinks } from '@/services/links';
import type { Services } from '@/services/services';
import { NOTEBOOK_KEY } from '@/store/notebook-store';
import { createPreviewBackupServices } from './backup/preview-backup';
import { FakeDatePicker } from './fakes/date-picker';
import { createFakeDialogs, type FakeDialogs } from './fakes/dialogs';
import { createFakeEventCollector } from './fakes/event-collector';
import { createPreviewFiles } from './fakes/files';
import { createFakeLifecycle } from './fakes/lifecycle';
import { createPreviewLocation } from './fakes/location';
import { createPreviewMapService } from './fakes/map';
import { createBrowserNetwork, createFakeNetwork } from './fakes/network';
import { createFakePhotoFiles } from './fakes/photo-files';
import { createPreviewPhotoPicker } from './fakes/photo-picker';
import { createFakeScreenReader } from './fakes/screen-reader';
import { createFakeStorage } from './fakes/storage';
import { getPreviewParameter } from './preview-parameters';
import { addSamplePhotos } from './sample-photos';
import { parseScenario, SCENARIO_NOTEBOOKS, type Scenario } from './scenarios';

const DEFAULT_SERVER_URL = 'http://127.0.0.1:8000';

function createScenarioStorage(scenario: Scenario): Pick<Services, 'storage' | 'photoFiles'> {
  const photoCount = Number(getPreviewParameter('photos') ?? 0);
  const { notebook, files } = addSamplePhotos(SCENARIO_NOTEBOOKS[scenario]?.() ?? EMPTY_NOTEBOOK, photoCount);
  const storage = createFakeStorage(notebook);
  if (scenario === 'unreadable') storage.set(NOTEBOOK_KEY, '{"version":1,"records":[{"shrineId":');
  return { storage, photoFiles: createFakePhotoFiles(files) };
}

function throwRenderError(): never {
  throw new Error('The crash scenario fails while rendering the date picker.');
}

/** Without `?scenario=`, records persist and the real server is used. A scenario keeps everything in memory. */
export function createPreviewServices(): Services & { dialogs: FakeDialogs } {
  const scenario = parseScenario(getPreviewParameter('scenario'));
  const httpClient = createHttpClient(getPreviewParameter('server') ?? DEFAULT_SERVER_URL);
  const { storage, photoFiles } = scenario
    ? createScenarioStorage(scenario)
    : { storage: createMmkvStorage(), photoFiles: createFakePhotoFiles() };
  const network = scenario === 'offline' ? createFakeNetwork(false) : createBrowserNetwork();
  const backup = createPreviewBackupServices({ scenario, httpClient, storage, network });
  if (scenario === 'write-error') Object.assign(storage, { isFull: true });

  return {
    storage,
    photoFiles,
    network,
    backup,
    dialogs: createFakeDialogs(),
    links: { ...nativeLinks, openSystemSettings: () => Promise.resolve() },
    lifecycle: createFakeLifecycle(),
    screenReader: createFakeScreenReader(getPreviewParameter('screenReader') === 'on'),
    location: createPreviewLocation(scenario),
    map: createPreviewMapService(scenario),
    files: createPreviewFiles(),
    photoPicker: createPreviewPhotoPicker(),
    DatePicker: scenario === 'crash' ? throwRenderError : FakeDatePicker,
    createUuid: randomUUID,
    eventCollector: scenario ? createFakeEventCollector() : createHttpEventCollector(httpClient),
  };
}
