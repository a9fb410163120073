import fc from 'fast-check';
import maxBy from 'lodash-es/maxBy';
import { FLAGS, type RowBatch } from '@/lib/notebook/rows';
import { MAX_RETRY_DELAY_MS } from '@/lib/sync/backoff';
import { createFakeServer } from '../../dev/backup/fake-server';
import type { Fault } from '../../dev/backup/fake-transport';
import { createSampleUuid } from '../../dev/sample-notebooks';
import { createJpegBytes } from '../fakes/photo-picker';
import { advanceTimers, createSignedInDevice, SHRINE_ID, type Device } from '../support/sync-device';

const SEED = 20270111;
const RUN_COUNT = Number(process.env.SYNC_PROPERTY_RUNS ?? 200);
const SHRINE_IDS = [SHRINE_ID, 'izumo-izumo'];
const VISIT_IDS = [1, 2, 3].map(createSampleUuid);
const PHOTO_IDS = [4, 5].map(createSampleUuid);

const FAULTS: Fault[] = [
  {},
  { delayMs: 700 },
  { delayMs: 60_000 },
  { fail: 'request' },
  { fail: 'response' },
  { fail: 'response', delayMs: 700 },
  { endpoint: 'pushChanges', refuse: { status: 503 } },
  { endpoint: 'pullChanges', fail: 'response' },
  { endpoint: 'uploadPhoto', fail: 'request' },
  { endpoint: 'uploadPhoto', fail: 'response' },
];

const createAction = <Type extends string, Fields>(
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) => fc.record(fields).map((values) => ({ type, ...(values as Fields) }));

const actionArbitrary = fc.oneof(
  createAction('setFlag', {
    shrineId: fc.constantFrom(...SHRINE_IDS),
    flag: fc.constantFrom(...FLAGS),
    value: fc.boolean(),
  }),
  createAction('saveVisit', { id: fc.constantFrom(...VISIT_IDS), note: fc.nat().map(String) }),
  createAction('deleteVisit', { id: fc.constantFrom(...VISIT_IDS) }),
  createAction('togglePhoto', { id: fc.constantFrom(...PHOTO_IDS) }),
  createAction('setOnline', { value: fc.boolean() }),
  createAction('setForeground', { value: fc.boolean() }),
  createAction('setFault', { fault: fc.constantFrom(...FAULTS) }),
  createAction('setClockSkew', { skewMs: fc.constantFrom(0, 1, -86_400_000, 86_400_000) }),
  createAction('wait', { durationMs: fc.constantFrom(0, 500, 20_000) }),
  createAction('restart', {}),
  createAction('signIn', {}),
  createAction('dumpOrRestore', { isRestore: fc.boolean() }),
);
const stepArbitrary = fc.record({ deviceIndex: fc.constantFrom(0, 1, 2), action: actionArbitrary });
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createSimulation() {
  // A small page makes most pulls span several requests.
  const server = createFakeServer({ pageSize: 3 });
  const devices = [
    await createSignedInDevice(server),
    await createSignedInDevice(server),
    await createSignedInDevice(server),
  ] as const;
  const edits: Partial<RowBatch>[] = [];
  const addedPhotoIds = new Set<string>();
  let dump = server.createDump();

  async function togglePhoto(device: Device, photoId: string) {
    if (addedPhotoIds.has(photoId)) return void edits.push(device.deletePhoto(photoId));
    addedPhotoIds.add(photoId);
    await device.addPhoto(createJpegBytes(), photoId);
    edits.push({ records: [device.getRecord()] });
  }

  async function runAction(device: Device, action: Action) {
    if (action.type === 'setFlag') edits.push(device.setFlags({ [action.flag]: action.value }, action.shrineId));
    if (action.type === 'saveVisit') edits.push(device.saveVisit({ id: action.id, note: action.note }));
    if (action.type === 'deleteVisit') edits.push(device.deleteVisit(action.id));
    if (action.type === 'togglePhoto') await togglePhoto(device, action.id);
    if (action.type === 'setOnline') device.network.setOnline(action.value);
    if (action.type === 'setForeground') device.lifecycle.setForeground(action.value);
    if (action.type === 'setFault') device.transport.fault = action.fault;
    if (action.type === 'setClockSkew') device.clockSkewMs = action.skewMs;
    if (action.type === 'wait') await advanceTimers(action.durationMs);
    if (action.type === 'restart') device.restart();
    if (action.type === 'signIn') void device.getSyncState().signIn();
    if (action.type === 'dumpOrRestore' && action.isRestore) server.restoreDump(dump);
    if (action.type === 'dumpOrRestore' && !action.isRestore) dump = server.createDump();
  }

  /** Ends every fault, and signs in again where a restore has revoked the session. */
  async function recoverDevices() {
    for (const device of devices) {
      device.transport.fault = {};
      device.network.setOnline(true);
      device.lifecycle.setForeground(true);
    }
    await advanceTimers(2 * MAX_RETRY_DELAY_MS);
    for (const device of devices) {
      if (device.getSyncState().status === 'noAccount') await device.signIn();
    }
  }

  return { devices, edits, addedPhotoIds, runAction, recoverDevices };
}

function expectLatestFlags(device: Device, edits: Partial<RowBatch>[], shrineId: string) {
  const versions = edits.flatMap(({ records = [] }) => records).filter((record) => record.shrineId === shrineId);
  for (const flag of FLAGS) {
    const latest = maxBy(
      versions,
      (record) => Date.parse(record.flagUpdatedAt[flag] ?? '1970') * 2 + Number(record[flag]),
    );
    expect(device.getRecord(shrineId)[flag]).toBe(latest?.[flag] ?? false);
  }
  expect(device.getRecord(shrineId)).not.toMatchObject({ seal: true, visited: false });
}

function expectLatestVisit(device: Device, edits: Partial<RowBatch>[], visitId: string) {
  const versions = edits.flatMap(({ visits = [] }) => visits).filter((visit) => visit.id === visitId);
  const latestUpdatedAt = maxBy(versions, (visit) => visit.updatedAt)?.updatedAt;
  const candidates =
    versions.length > 0 ? versions.filter((visit) => visit.updatedAt === latestUpdatedAt) : [undefined];
  expect(candidates).toContainEqual(device.getNotebook().visits.get(visitId));
}

test('three devices converge, and only a later edit of the same flag or visit replaces an edit', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), async (steps) => {
    jest.useFakeTimers({ now: new Date('2027-01-11T00:00:00.000Z') });
    const { devices, edits, addedPhotoIds, runAction, recoverDevices } = await createSimulation();

    for (const { deviceIndex, action } of steps) await runAction(devices[deviceIndex], action);
    await recoverDevices();

    const deletedPhotoIds = edits.flatMap(({ photos = [] }) => photos.map((photo) => photo.id));
    const livePhotoIds = [...addedPhotoIds].filter((photoId) => !deletedPhotoIds.includes(photoId));
    for (const device of devices) {
      expect(device.getSyncState()).toMatchObject({ status: 'idle', pendingChanges: 0 });
      expect(device.getNotebook()).toEqual(devices[0].getNotebook());
      expect(new Set(device.photoFiles.files.keys())).toEqual(new Set(livePhotoIds));
    }
    for (const shrineId of SHRINE_IDS) expectLatestFlags(devices[0], edits, shrineId);
    for (const visitId of VISIT_IDS) expectLatestVisit(devices[0], edits, visitId);
  });

  // The retry jitter is fixed, so that `SEED` alone determines each run.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
