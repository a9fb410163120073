import { isJsonObject, type JsonObject } from '@/lib/notebook/row-validation';
import { EXPORT_APP_ID, EXPORT_SCHEMA, REPLACEMENT_CHARACTER, type ExportedRows } from './export-file';
import { parseRecordRow, parseVisitRow, type ImportedField, type ParsedRow } from './import-rows';

export const IMPORT_SIZE_LIMIT_MB = 20;
export const IMPORT_SIZE_LIMIT_BYTES = IMPORT_SIZE_LIMIT_MB * 1024 * 1024;

export type InvalidRowRefusal = {
  cause: 'invalidRow';
  table: keyof ExportedRows;
  /** Zero-based. */
  rowIndex: number;
  /** Undefined when the row is not an object. */
  field?: ImportedField;
  shrineId?: string;
};

export type ImportRefusal =
  | { cause: 'tooLarge' | 'unreadable' | 'empty' | 'notJson' | 'malformed' | 'encoding' | 'otherApp' | 'newerSchema' }
  | { cause: 'invalidKey'; key: 'schema' | keyof ExportedRows }
  | InvalidRowRefusal;

type Refused = { refusal: ImportRefusal };

export type ImportFileResult = { rows: ExportedRows } | Refused;

export type ImportSource = { byteCount: number; readText(): Promise<string> };

function parseTable<Row>(
  content: JsonObject,
  table: keyof ExportedRows,
  parseRow: (source: JsonObject) => ParsedRow<Row>,
): Row[] | Refused {
  const sources = content[table];
  if (!Array.isArray(sources)) return { refusal: { cause: 'invalidKey', key: table } };
  const rows: Row[] = [];
  for (const [rowIndex, source] of sources.entries()) {
    if (!isJsonObject(source)) return { refusal: { cause: 'invalidRow', table, rowIndex } };
    const parsed = parseRow(source);
    if ('invalidField' in parsed) {
      const shrineId = typeof source.shrineId === 'string' ? source.shrineId : undefined;
      return { refusal: { cause: 'invalidRow', table, rowIndex, field: parsed.invalidField, shrineId } };
    }
    rows.push(parsed.row);
  }
  return rows;
}

function parseContent(content: JsonObject, nowMs: number): ImportFileResult {
  const { schema } = content;
  if (typeof schema === 'number' && schema > EXPORT_SCHEMA) return { refusal: { cause: 'newerSchema' } };
  if (schema !== EXPORT_SCHEMA) return { refusal: { cause: 'invalidKey', key: 'schema' } };
  const records = parseTable(content, 'records', parseRecordRow);
  if ('refusal' in records) return records;
  const visits = parseTable(content, 'visits', (source) => parseVisitRow(source, nowMs));
  return 'refusal' in visits ? visits : { rows: { records, visits } };
}

/** Returns every row of an export file, normalised, or the first reason to refuse the whole file. */
export function parseImportText(text: string, nowMs: number): ImportFileResult {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') return { refusal: { cause: 'empty' } };
  let content: unknown;
  try {
    content = JSON.parse(json);
  } catch {
    return { refusal: { cause: json.startsWith('{') || json.includes(EXPORT_APP_ID) ? 'malformed' : 'notJson' } };
  }
  if (!isJsonObject(content) || content.app !== EXPORT_APP_ID) return { refusal: { cause: 'otherApp' } };
  if (json.includes(REPLACEMENT_CHARACTER)) return { refusal: { cause: 'encoding' } };
  return parseContent(content, nowMs);
}

/** A file over `IMPORT_SIZE_LIMIT_BYTES` is refused without being read. */
export async function readImportFile(source: ImportSource, nowMs: number): Promise<ImportFileResult> {
  if (source.byteCount > IMPORT_SIZE_LIMIT_BYTES) return { refusal: { cause: 'tooLarge' } };
  return source.readText().then(
    (text) => parseImportText(text, nowMs),
    () => ({ refusal: { cause: 'unreadable' } }),
  );
}
