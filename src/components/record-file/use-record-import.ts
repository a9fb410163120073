import { useState } from 'react';
import { useServices, useStores } from '@/hooks/use-app-context';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { putRows, type Notebook } from '@/lib/notebook/notebook';
import { findExceededLimit } from '@/lib/notebook/notebook-limits';
import { describeSaveFailure } from '@/lib/notebook/save-failure';
import type { ExportedRows } from '@/lib/record-file/export-file';
import { readImportFile } from '@/lib/record-file/import-file';
import { buildImportChanges } from '@/lib/record-file/import-merge';
import { isEmptySummary, summarizeImport, type ImportSummary } from '@/lib/record-file/import-summary';
import type { PickedFile } from '@/services/files';
import { describeImportRefusal, type RefusalText } from './describe-import-refusal';

export type PreviewState = {
  step: 'preview';
  fileName: string;
  rows: ExportedRows;
  summary: ImportSummary;
  errorMessage?: string;
};

export type ImportState =
  | { step: 'idle' | 'unchanged' }
  | { step: 'refused'; refusal: RefusalText }
  | PreviewState
  | { step: 'imported'; fileName: string; summary: ImportSummary };

type RecordImport = {
  state: ImportState;
  /** True from opening the picker until the file has been checked. */
  isReading: boolean;
  chooseFile: () => void;
  confirmImport: (preview: PreviewState) => void;
};

function createPreview(notebook: Notebook, fileName: string, rows: ExportedRows): ImportState {
  const changes = buildImportChanges(notebook, rows);
  const table = findExceededLimit(notebook, putRows(notebook, changes));
  if (table) {
    const message = describeSaveFailure({ cause: 'limit', table });
    return { step: 'refused', refusal: { title: '保存できる件数を超えます', message } };
  }
  const summary = summarizeImport(notebook, changes);
  return isEmptySummary(summary) ? { step: 'unchanged' } : { step: 'preview', fileName, rows, summary };
}

export function useRecordImport(): RecordImport {
  const { files } = useServices();
  const { notebookStore } = useStores();
  const saveChanges = useSaveChanges();
  const [state, setState] = useState<ImportState>({ step: 'idle' });
  const [isReading, setIsReading] = useState(false);

  async function checkFile(file: PickedFile): Promise<ImportState> {
    const result = await readImportFile(file, Date.now()).finally(() => file.removeCopy());
    if ('refusal' in result) return { step: 'refused', refusal: describeImportRefusal(result.refusal) };
    return createPreview(notebookStore.getState().notebook, file.name, result.rows);
  }

  function chooseFile(): void {
    setIsReading(true);
    files
      .pickFile()
      .then(async (file) => file && setState(await checkFile(file)))
      .catch(() => setState({ step: 'refused', refusal: describeImportRefusal({ cause: 'unreadable' }) }))
      .finally(() => setIsReading(false));
  }

  function confirmImport(preview: PreviewState): void {
    // A sync may have changed the notebook since the preview, so the changes are built again.
    const { notebook } = notebookStore.getState();
    const changes = buildImportChanges(notebook, preview.rows);
    const errorMessage = saveChanges(() => changes);
    setState(
      errorMessage === undefined
        ? { step: 'imported', fileName: preview.fileName, summary: summarizeImport(notebook, changes) }
        : { ...preview, errorMessage },
    );
  }

  return { state, isReading, chooseFile, confirmImport };
}
