import isEqual from 'lodash-es/isEqual';
import { isSealPhoto, isShrineRecord, isVisit } from '@/lib/notebook/row-validation';
import type { RowBatch, SealPhoto, ShrineRecord, Visit } from '@/lib/notebook/rows';
import { mergePhoto, mergeRecord, mergeVisit } from '@/lib/sync/merge';
import type { PulledPage } from '@/lib/sync/pulled-page';
import { PUSH_ROW_LIMIT } from '@/lib/sync/queue';
import type { ErrorCode } from '@/services/backup/api-outcome';
import type { JpegBytes } from '@/services/photo-files';

export const SERVER_LIMITS = { records: 1_000, visits: 50_000, photos: 1_000, photoBytes: 5 * 1024 * 1024 };

/** `changeNumber` stands for the server's `changed_at`. */
type Table<Row> = Map<string, { row: Row; changeNumber: number }>;

export type FakeAccount = {
  backupId: string;
  lastChangeNumber: number;
  records: Table<ShrineRecord>;
  visits: Table<Visit>;
  photos: Table<SealPhoto>;
  files: Map<string, JpegBytes>;
};

export function createFakeAccount(backupId: string): FakeAccount {
  return { backupId, lastChangeNumber: 0, records: new Map(), visits: new Map(), photos: new Map(), files: new Map() };
}

export function copyAccount(account: FakeAccount): FakeAccount {
  return {
    ...account,
    records: new Map(account.records),
    visits: new Map(account.visits),
    photos: new Map(account.photos),
    files: new Map(account.files),
  };
}

function getRows<Row>(table: Table<Row>): Row[] {
  return [...table.values()].map(({ row }) => row);
}

export function isValidBatch({ records, visits, photos }: RowBatch): boolean {
  return (
    records.length + visits.length + photos.length <= PUSH_ROW_LIMIT &&
    records.every(isShrineRecord) &&
    visits.every(isVisit) &&
    photos.every(isSealPhoto)
  );
}

/** A row that differs from the stored one is announced even when it loses, so that its sender pulls the winner. */
export function writeRows(account: FakeAccount, { records, visits, photos }: RowBatch): void {
  function writeRow<Row>(table: Table<Row>, [key, row]: [string, Row], merge: (device: Row, server: Row) => Row): void {
    const storedRow = table.get(key)?.row;
    if (isEqual(row, storedRow)) return;
    account.lastChangeNumber += 1;
    table.set(key, { row: storedRow ? merge(row, storedRow) : row, changeNumber: account.lastChangeNumber });
  }

  for (const record of records) writeRow(account.records, [record.shrineId, record], mergeRecord);
  for (const visit of visits) writeRow(account.visits, [visit.id, visit], mergeVisit);
  for (const photo of photos) {
    writeRow(account.photos, [photo.id, photo], mergePhoto);
    if (photo.deleted) account.files.delete(photo.id);
  }
}

/** Stores the file and announces its row again, so that the other devices fetch the file. */
export function writeFile(account: FakeAccount, photo: SealPhoto, bytes: JpegBytes): void {
  if (!account.files.has(photo.id)) account.files.set(photo.id, bytes);
  account.lastChangeNumber += 1;
  account.photos.set(photo.id, { row: photo, changeNumber: account.lastChangeNumber });
}

export function findLimitError(account: FakeAccount, limits: typeof SERVER_LIMITS): ErrorCode | undefined {
  if (account.records.size > limits.records) return 'recordLimitExceeded';
  if (account.visits.size > limits.visits) return 'visitLimitExceeded';
  if (getRows(account.photos).filter((photo) => !photo.deleted).length > limits.photos) return 'photoLimitExceeded';
  return undefined;
}

export function readPage(account: FakeAccount, cursor: string | undefined, pageSize: number): PulledPage {
  const since = Number(cursor ?? 0);
  const until = Math.min(since + pageSize, account.lastChangeNumber);
  // The rows are copied, as they would be by JSON: the app tells an edited row by its identity.
  const selectRows = <Row>(table: Table<Row>): Row[] =>
    [...table.values()]
      .filter(({ changeNumber }) => changeNumber > since && changeNumber <= until)
      .map(({ row }) => ({ ...row }));
  return {
    records: selectRows(account.records),
    visits: selectRows(account.visits),
    photos: selectRows(account.photos),
    cursor: String(until),
    hasMore: until < account.lastChangeNumber,
    backupId: account.backupId,
  };
}
