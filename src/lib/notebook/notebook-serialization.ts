import { EMPTY_NOTEBOOK, putRows, type BackupLink, type Notebook } from './notebook';
import { isJsonObject, isSealPhoto, isShrineRecord, isVisit } from './row-validation';

const STORAGE_VERSION = 1;

export function serializeNotebook({ records, visits, photos, queue, backup }: Notebook): string {
  return JSON.stringify({
    version: STORAGE_VERSION,
    records: [...records.values()],
    visits: [...visits.values()],
    photos: [...photos.values()],
    queue: {
      records: [...queue.records],
      visits: [...queue.visits],
      photos: [...queue.photos],
      photoFiles: [...queue.photoFiles],
    },
    backup,
  });
}

function isString(value: unknown): value is string {
  return typeof value === 'string';
}

function isBackupLink(value: unknown): value is BackupLink {
  return isJsonObject(value) && Object.values(value).every(isString);
}

function readArray<Item>(value: unknown, isItem: (item: unknown) => item is Item): Item[] {
  if (Array.isArray(value) && value.every(isItem)) return value;
  throw new TypeError(`The stored notebook has an array that fails ${isItem.name}.`);
}

/** Throws when `text` is not a complete notebook of `STORAGE_VERSION`. */
export function parseNotebook(text: string): Notebook {
  const stored: unknown = JSON.parse(text);
  if (!isJsonObject(stored) || stored.version !== STORAGE_VERSION) {
    throw new TypeError(`The stored notebook does not have version ${STORAGE_VERSION}.`);
  }
  const { queue, backup } = stored;
  if (!isJsonObject(queue) || !isBackupLink(backup)) {
    throw new TypeError('The stored notebook has an invalid queue or backup field.');
  }
  return {
    ...putRows(EMPTY_NOTEBOOK, {
      records: readArray(stored.records, isShrineRecord),
      visits: readArray(stored.visits, isVisit),
      photos: readArray(stored.photos, isSealPhoto),
    }),
    queue: {
      records: new Set(readArray(queue.records, isString)),
      visits: new Set(readArray(queue.visits, isString)),
      photos: new Set(readArray(queue.photos, isString)),
      photoFiles: new Set(readArray(queue.photoFiles, isString)),
    },
    backup,
  };
}
