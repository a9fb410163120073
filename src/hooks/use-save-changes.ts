import type { Notebook } from '@/lib/notebook/notebook';
import type { RowBatch } from '@/lib/notebook/rows';
import { describeSaveFailure } from '@/lib/notebook/save-failure';
import { useStores } from './use-app-context';

type BuildChanges = (notebook: Notebook, nowMs: number) => Partial<RowBatch>;

/**
 * Returns a function that builds changes from the current notebook and saves them in one write.
 * That function returns the message to show when the save fails, and undefined when it succeeds.
 */
export function useSaveChanges(): (buildChanges: BuildChanges) => string | undefined {
  const { notebookStore } = useStores();
  return (buildChanges) => {
    const { notebook, saveChanges } = notebookStore.getState();
    const failure = saveChanges(buildChanges(notebook, Date.now()));
    return failure && describeSaveFailure(failure);
  };
}
