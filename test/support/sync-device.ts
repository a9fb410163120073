import { randomUUID } from 'node:crypto';
import { setFlags } from '@/lib/notebook/flags';
import { getRecord, type Notebook } from '@/lib/notebook/notebook';
import type { Flags, RowBatch } from '@/lib/notebook/rows';
import { deleteVisit, saveVisit, type VisitInput } from '@/lib/notebook/visit-edits';
import { addPhotos, deletePhoto } from '@/lib/photo/photo-edits';
import { createNotebookStore } from '@/store/notebook-store';
import { createPhotoFileStore } from '@/store/photo-file-store';
import { createSyncStore } from '@/store/sync/sync-store';
import { createFakeBackupServices } from '../../dev/backup/fake-backup';
import { createFakeServer } from '../../dev/backup/fake-server';
import type { Endpoint } from '../../dev/backup/fake-transport';
import { createFakeLifecycle } from '../../dev/fakes/lifecycle';
import { createFakeNetwork } from '../../dev/fakes/network';
import { createFakePhotoFiles } from '../../dev/fakes/photo-files';
import { createFakeStorage } from '../../dev/fakes/storage';
import { createJpegBytes } from '../fakes/photo-picker';

export const SHRINE_ID = 'hitachi-kashima';

/** Runs everything that is due within `durationMs`. The test must use fake timers. */
export const advanceTimers = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** A running, signed-out device: the app's real stores on fake services. */
export function createDevice(server = createFakeServer(), notebook?: Notebook) {
  const network = createFakeNetwork();
  const lifecycle = createFakeLifecycle();
  const storage = createFakeStorage(notebook);
  const photoFiles = createFakePhotoFiles();
  const backup = createFakeBackupServices({ network, server });

  function launchApp() {
    const notebookStore = createNotebookStore(storage);
    const photoFileStore = createPhotoFileStore(photoFiles, notebookStore);
    const services = { backup, storage, network, lifecycle };
    const syncStore = createSyncStore({ services, notebookStore, photoFileStore });
    return { notebookStore, photoFileStore, syncStore, stop: syncStore.getState().start() };
  }
  let app = launchApp();

  const getNotebook = () => app.notebookStore.getState().notebook;

  function saveChanges(buildChanges: (notebook: Notebook, nowMs: number) => Partial<RowBatch>) {
    const changes = buildChanges(getNotebook(), Date.now() + device.clockSkewMs);
    expect(app.notebookStore.getState().saveChanges(changes)).toBeUndefined();
    return changes;
  }

  const device = {
    server,
    network,
    lifecycle,
    storage,
    photoFiles,
    backup,
    transport: backup.transport,
    clockSkewMs: 0,
    getNotebook,
    getNotebookState: () => app.notebookStore.getState(),
    getRecord: (shrineId = SHRINE_ID) => getRecord(getNotebook(), shrineId),
    getSyncState: () => app.syncStore.getState(),
    countRequests(endpoint: Endpoint) {
      // Tests are not type-checked, and an unknown endpoint would have a count of 0.
      expect(Object.keys(backup.transport.api)).toContain(endpoint);
      return backup.transport.requests.filter((name) => name === endpoint).length;
    },
    restart() {
      app.stop();
      app = launchApp();
    },
    async signIn(subject = backup.identity.subject) {
      backup.identity.subject = subject;
      const failure = await app.syncStore.getState().signIn();
      await advanceTimers();
      return failure;
    },
    saveChanges,
    setFlags: (flags: Partial<Flags>, shrineId = SHRINE_ID) =>
      saveChanges((current, nowMs) => ({ records: [setFlags(getRecord(current, shrineId), flags, nowMs)] })),
    saveVisit: (input: Partial<VisitInput> = {}) =>
      saveChanges((current, nowMs) => saveVisit(current, { id: randomUUID(), shrineId: SHRINE_ID, ...input }, nowMs)),
    deleteVisit: (visitId: string) => saveChanges((current, nowMs) => deleteVisit(current, visitId, nowMs)),
    async addPhoto(bytes = createJpegBytes(), photoId: string = randomUUID()) {
      await app.photoFileStore.getState().saveFile(photoId, bytes);
      saveChanges((current, nowMs) => addPhotos(current, { shrineId: SHRINE_ID, photoIds: [photoId] }, nowMs));
      return photoId;
    },
    deletePhoto: (photoId: string) => saveChanges((current, nowMs) => deletePhoto(current, photoId, nowMs)),
  };
  return device;
}

export type Device = ReturnType<typeof createDevice>;

export async function createSignedInDevice(server = createFakeServer(), notebook?: Notebook) {
  const device = createDevice(server, notebook);
  await device.signIn();
  device.transport.requests.length = 0;
  return device;
}

/** Two devices of one account. */
export async function createDevicePair() {
  const phone = await createSignedInDevice();
  return { phone, tablet: await createSignedInDevice(phone.server), server: phone.server };
}

/** Returns two devices that have synced one photo. */
export async function createSyncedPair() {
  const pair = await createDevicePair();
  await pair.phone.addPhoto();
  await advanceTimers();
  return pair;
}
