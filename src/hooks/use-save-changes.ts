import type { Notebook } from '@/lib/notebook/notebook';
import { NOTEBOOK_LIMITS, type LimitedTable } from '@/lib/notebook/notebook-limits';
import type { RowBatch } from '@/lib/notebook/rows';
import type { SaveFailure } from '@/store/notebook-store';
import { useStores } from './use-app-context';

type BuildChanges = (notebook: Notebook, nowMs: number) => Partial<RowBatch>;

const LIMIT_MESSAGES: Record<LimitedTable, (limit: string) => string> = {
  records: (limit) => `神社の記録は${limit}件まで保存できます。`,
  visits: (limit) => `参拝日は削除したものを含めて${limit}件まで保存できます。`,
  photos: (limit) => `写真は${limit}枚まで保存できます。`,
};

export function describeSaveFailure(failure: SaveFailure): string {
  return failure.cause === 'limit'
    ? LIMIT_MESSAGES[failure.table](NOTEBOOK_LIMITS[failure.table].toLocaleString('ja-JP'))
    : '保存できませんでした。\n空き容量を確認してください。';
}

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
