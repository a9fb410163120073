import isEqual from 'lodash-es/isEqual';
import { putRows, type Notebook } from '@/lib/notebook/notebook';
import { FLAGS, type Flag, type RowBatch, type SealPhoto, type ShrineRecord, type Visit } from '@/lib/notebook/rows';

/** The merge rules, which the server shares. Timestamps have a fixed width, so they compare as text. */

function isFlagNewer(flag: Flag, record: ShrineRecord, otherRecord: ShrineRecord): boolean {
  const timestamp = record.flagUpdatedAt[flag] ?? '';
  const otherTimestamp = otherRecord.flagUpdatedAt[flag] ?? '';
  return timestamp === otherTimestamp ? record[flag] : timestamp > otherTimestamp;
}

/** Takes each flag from its later timestamp. On a tie, true wins. */
export function mergeRecord(deviceRecord: ShrineRecord, serverRecord: ShrineRecord): ShrineRecord {
  const merged = { ...deviceRecord, flagUpdatedAt: { ...deviceRecord.flagUpdatedAt } };
  if (serverRecord.updatedAt > merged.updatedAt) merged.updatedAt = serverRecord.updatedAt;
  for (const flag of FLAGS) {
    if (!isFlagNewer(flag, serverRecord, deviceRecord)) continue;
    merged[flag] = serverRecord[flag];
    merged.flagUpdatedAt[flag] = serverRecord.flagUpdatedAt[flag];
  }
  return merged;
}

function selectNewerRow<Row extends { updatedAt: string }>(deviceRow: Row, serverRow: Row): Row {
  return deviceRow.updatedAt > serverRow.updatedAt ? deviceRow : serverRow;
}

/** The greater `updatedAt` wins. On a tie, the server's row wins. */
export function mergeVisit(deviceVisit: Visit, serverVisit: Visit): Visit {
  return selectNewerRow(deviceVisit, serverVisit);
}

/** As for a visit, except that a tombstone wins over any live row. */
export function mergePhoto(devicePhoto: SealPhoto, serverPhoto: SealPhoto): SealPhoto {
  if (devicePhoto.deleted !== serverPhoto.deleted) return devicePhoto.deleted ? devicePhoto : serverPhoto;
  return selectNewerRow(devicePhoto, serverPhoto);
}

/** Returns the merged row in an array, which is empty when the merge leaves `deviceRow` as it is. */
function findChangedRow<Row>(
  deviceRow: Row | undefined,
  serverRow: Row,
  merge: (device: Row, server: Row) => Row,
): Row[] {
  const mergedRow = deviceRow ? merge(deviceRow, serverRow) : serverRow;
  return isEqual(mergedRow, deviceRow) ? [] : [mergedRow];
}

/** Returns `notebook` itself when `pulledRows` change nothing. */
export function mergePulledRows(notebook: Notebook, pulledRows: RowBatch): Notebook {
  const changedRows = {
    records: pulledRows.records.flatMap((row) => findChangedRow(notebook.records.get(row.shrineId), row, mergeRecord)),
    visits: pulledRows.visits.flatMap((row) => findChangedRow(notebook.visits.get(row.id), row, mergeVisit)),
    photos: pulledRows.photos.flatMap((row) => findChangedRow(notebook.photos.get(row.id), row, mergePhoto)),
  };
  return Object.values(changedRows).some((rows) => rows.length > 0) ? putRows(notebook, changedRows) : notebook;
}
