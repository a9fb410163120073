import { isFutureDate, isValidDate } from '@/lib/dates/visit-date';
import { removeUnstorableCharacters } from '@/lib/notebook/note';
import { findInvalidRecordField, findInvalidVisitField, type JsonObject } from '@/lib/notebook/row-validation';
import type { Visit } from '@/lib/notebook/rows';
import type { ExportedRecord } from './export-file';

export type ImportedField = keyof ExportedRecord | keyof Visit;

/** A normalised row without its unknown keys, or the first field that is invalid. */
export type ParsedRow<Row> = { row: Row } | { invalidField: ImportedField };

const LATEST_TIMESTAMP_YEAR = 2999;
const DAY_MS = 24 * 60 * 60 * 1000;
const ISO_TIMESTAMP = /^(\d{4}-\d{2}-\d{2})[T ](\d{2}:\d{2}:\d{2})(?:\.(\d+))?(?:Z|([+-]\d{2}):?(\d{2}))$/;
const UNWRITTEN_FLAGS = { visited: null, seal: null, wanted: null };

/** Converts to UTC with milliseconds. Returns undefined for anything else, including a time without an offset. */
function normalizeTimestamp(value: unknown): string | undefined {
  const parts = typeof value === 'string' ? ISO_TIMESTAMP.exec(value.toUpperCase()) : null;
  const [, date = '', time = '', fraction = '', offsetHours = '+00', offsetMinutes = '00'] = parts ?? [];
  if (!isValidDate(date)) return undefined;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const instant = new Date(`${date}T${time}.${milliseconds}${offsetHours}:${offsetMinutes}`);
  return instant.getUTCFullYear() <= LATEST_TIMESTAMP_YEAR ? instant.toISOString() : undefined;
}

/**
 * The date must be in the future in every time zone, and also by the clock that saved the visit.
 * A visit that the editor accepted on any device therefore imports on any other.
 */
function hasFutureDate({ date, updatedAt }: Visit, nowMs: number): boolean {
  const latestInstant = new Date(Math.max(nowMs, Date.parse(updatedAt)) + DAY_MS);
  return date !== undefined && isFutureDate(date, latestInstant.toISOString().slice(0, 'YYYY-MM-DD'.length));
}

export function parseRecordRow(source: JsonObject): ParsedRow<ExportedRecord> {
  const { shrineId, visited, seal, wanted } = source;
  const row = { shrineId, visited, seal, wanted, updatedAt: normalizeTimestamp(source.updatedAt) };
  const invalidField = findInvalidRecordField({ ...row, flagUpdatedAt: UNWRITTEN_FLAGS });
  return invalidField ? { invalidField: invalidField as keyof ExportedRecord } : { row: row as ExportedRecord };
}

export function parseVisitRow(source: JsonObject, nowMs: number): ParsedRow<Visit> {
  const date = source.date ?? '';
  const note = typeof source.note === 'string' ? removeUnstorableCharacters(source.note).trim() : (source.note ?? '');
  const row = {
    id: typeof source.id === 'string' ? source.id.toLowerCase() : undefined,
    shrineId: source.shrineId,
    ...(date !== '' && { date }),
    precision: source.precision,
    ...(note !== '' && { note }),
    createdAt: normalizeTimestamp(source.createdAt),
    updatedAt: normalizeTimestamp(source.updatedAt),
    deleted: source.deleted,
  };
  const invalidField = findInvalidVisitField(row);
  if (invalidField) return { invalidField };
  const visit = row as Visit;
  return hasFutureDate(visit, nowMs) ? { invalidField: 'date' } : { row: visit };
}
