import { DATA_VERSION } from '@/lib/catalog/catalog';
import { getLiveRows, type Notebook } from '@/lib/notebook/notebook';
import type { ShrineRecord, Visit } from '@/lib/notebook/rows';

export const EXPORT_APP_ID = 'ichinomiya-log';
export const EXPORT_SCHEMA = 1;

/** What a UTF-8 decoder produces for bytes in another encoding. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

export type ExportedRecord = Omit<ShrineRecord, 'flagUpdatedAt'>;
export type ExportedRows = { records: ExportedRecord[]; visits: Visit[] };

/** `today` is the device's local date as `YYYY-MM-DD`. */
export function formatExportFileName(today: string): string {
  return `ichinomiya-${today.replaceAll('-', '')}.json`;
}

export function selectExportedRows(notebook: Notebook): ExportedRows {
  return {
    records: [...notebook.records.values()].map(({ shrineId, visited, seal, wanted, updatedAt }) => ({
      shrineId,
      visited,
      seal,
      wanted,
      updatedAt,
    })),
    visits: getLiveRows(notebook.visits),
  };
}

export function serializeExport(notebook: Notebook, nowMs: number): string {
  const content = {
    app: EXPORT_APP_ID,
    schema: EXPORT_SCHEMA,
    exportedAt: new Date(nowMs).toISOString(),
    dataVersion: DATA_VERSION,
    ...selectExportedRows(notebook),
  };
  // Import takes a literal U+FFFD for a wrong encoding, so one that belongs to a note is escaped.
  return `${JSON.stringify(content, undefined, 2).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd')}\n`;
}
