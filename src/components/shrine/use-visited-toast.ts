import { showToast } from '@/components/ui/toast';
import { useServices, useStores } from '@/hooks/use-app-context';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { SHRINES } from '@/lib/catalog/catalog';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { formatDate, getToday } from '@/lib/dates/visit-date';
import { countProgress, isComplete } from '@/lib/notebook/progress';
import { getShrineVisits } from '@/lib/notebook/shrine-visits';
import { saveVisit } from '@/lib/notebook/visit-edits';

/**
 * Returns the function to call after `visited` turns on. Its toast offers to record today's date, and names the
 * shrine, because it stays visible when the user moves to another one.
 */
export function useVisitedToast(shrine: Shrine): () => void {
  const { createUuid } = useServices();
  const { notebookStore } = useStores();
  const saveChanges = useSaveChanges();

  function hasVisitOn(date: string): boolean {
    return getShrineVisits(notebookStore.getState().notebook.visits, shrine.id).some((visit) => visit.date === date);
  }

  function recordToday(): void {
    const date = getToday();
    // The editor or a sync may have added this visit while the offer was visible.
    if (hasVisitOn(date)) return showToast(`${formatDate(date)}の参拝は記録済みです`);
    const input = { id: createUuid(), shrineId: shrine.id, date };
    const errorMessage = saveChanges((notebook, nowMs) => saveVisit(notebook, input, nowMs));
    showToast(errorMessage ?? `${shrine.nameJa}に\n${formatDate(date)}の参拝を記録しました`);
  }

  return () => {
    const isLastShrine = isComplete(countProgress(notebookStore.getState().notebook.records, SHRINES));
    const message = isLastShrine ? `${shrine.nameJa}で\n満願を迎えました` : `${shrine.nameJa}を\n参拝済みにしました`;
    showToast(message, hasVisitOn(getToday()) ? undefined : { label: '今日の日付を記録', onPress: recordToday });
  };
}
