import { getPrecision, isValidDate } from '@/lib/dates/visit-date';
import { countNoteLength, NOTE_LENGTH_LIMIT, removeUnstorableCharacters } from './note';
import { FLAGS, type SealPhoto, type ShrineRecord, type Visit } from './rows';

/**
 * The rules for a stored row, which the server shares. They are plain predicates and not a schema library because
 * every row is checked before the first screen is drawn.
 */

export type JsonObject = Record<string, unknown>;

type FieldRules<Row> = Record<keyof Row, (value: unknown, row: JsonObject) => boolean>;

const SHRINE_ID_PATTERN = /^[a-z0-9-]{1,64}$/;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

const isBoolean = (value: unknown): boolean => typeof value === 'boolean';
const isShrineId = (value: unknown): boolean => typeof value === 'string' && SHRINE_ID_PATTERN.test(value);
const isUuid = (value: unknown): boolean => typeof value === 'string' && UUID_PATTERN.test(value);

function isTimestamp(value: unknown): boolean {
  return typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && isValidDate(value.slice(0, 10));
}

function isNote(value: unknown): boolean {
  return (
    typeof value === 'string' &&
    countNoteLength(value) <= NOTE_LENGTH_LIMIT &&
    removeUnstorableCharacters(value) === value
  );
}

const RECORD_RULES: FieldRules<ShrineRecord> = {
  shrineId: isShrineId,
  visited: isBoolean,
  seal: isBoolean,
  wanted: isBoolean,
  updatedAt: isTimestamp,
  flagUpdatedAt: (value) =>
    isJsonObject(value) && FLAGS.every((flag) => value[flag] === null || isTimestamp(value[flag])),
};

const PHOTO_RULES: FieldRules<SealPhoto> = {
  id: isUuid,
  shrineId: isShrineId,
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
  deleted: isBoolean,
};

const VISIT_RULES: FieldRules<Visit> = {
  ...PHOTO_RULES,
  date: (value) => value === undefined || (typeof value === 'string' && isValidDate(value)),
  precision: (value, row) => value === getPrecision(typeof row.date === 'string' ? row.date : undefined),
  note: (value) => value === undefined || isNote(value),
};

function findInvalidField<Row>(rules: FieldRules<Row>, row: JsonObject): keyof Row | undefined {
  for (const field in rules) {
    if (!rules[field](row[field], row)) return field;
  }
  return undefined;
}

export function findInvalidRecordField(row: JsonObject): keyof ShrineRecord | undefined {
  return findInvalidField(RECORD_RULES, row);
}

export function findInvalidVisitField(row: JsonObject): keyof Visit | undefined {
  return findInvalidField(VISIT_RULES, row);
}

export function isShrineRecord(value: unknown): value is ShrineRecord {
  return isJsonObject(value) && findInvalidRecordField(value) === undefined;
}

export function isVisit(value: unknown): value is Visit {
  return isJsonObject(value) && findInvalidVisitField(value) === undefined;
}

export function isSealPhoto(value: unknown): value is SealPhoto {
  return isJsonObject(value) && findInvalidField(PHOTO_RULES, value) === undefined;
}
