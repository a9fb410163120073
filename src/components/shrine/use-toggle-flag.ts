import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { dismissToast, showToast } from '@/components/ui/toast';
import { useServices, useStores } from '@/hooks/use-app-context';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { formatDate, getToday } from '@/lib/dates/visit-date';
import { setFlags } from '@/lib/notebook/flags';
import { getLiveRows, getRecord } from '@/lib/notebook/notebook';
import type { Flag } from '@/lib/notebook/rows';
import { saveVisit } from '@/lib/notebook/visit-edits';

/** Returns the handler of the three toggles, with the confirmation and the offer to record today's date. */
export function useToggleFlag(shrineId: string): (flag: Flag) => Promise<void> {
  const { createUuid, dialogs } = useServices();
  const { notebookStore } = useStores();
  const saveChanges = useSaveChanges();

  function hasVisitOn(date: string): boolean {
    const visits = getLiveRows(notebookStore.getState().notebook.visits);
    return visits.some((visit) => visit.shrineId === shrineId && visit.date === date);
  }

  function recordToday(): void {
    const date = getToday();
    // The editor or a sync may have added this visit while the offer was visible.
    if (hasVisitOn(date)) return showToast(`${formatDate(date)}の参拝は記録済みです`);
    const errorMessage = saveChanges((notebook, nowMs) =>
      saveVisit(notebook, { id: createUuid(), shrineId, date }, nowMs),
    );
    showToast(errorMessage ?? `${formatDate(date)}の参拝を記録しました`);
  }

  function offerToRecordToday(): void {
    if (hasVisitOn(getToday())) return;
    showToast('参拝済みにしました', { label: '今日の日付を記録', onPress: recordToday });
  }

  function confirmClearingSeal(): Promise<boolean> {
    return dialogs.confirm({
      title: '参拝済みを取り消しますか？',
      message: '御朱印の印も外れます。参拝日と写真は残ります。',
      confirmLabel: '取り消す',
    });
  }

  return async (flag) => {
    const record = getRecord(notebookStore.getState().notebook, shrineId);
    const isTurningOn = !record[flag];
    if (flag === 'visited' && record.seal && !(await confirmClearingSeal())) return;

    const errorMessage = saveChanges((notebook, nowMs) => ({
      records: [setFlags(getRecord(notebook, shrineId), { [flag]: isTurningOn }, nowMs)],
    }));
    if (errorMessage) return showToast(errorMessage);

    void (flag === 'seal' && isTurningOn ? impactAsync(ImpactFeedbackStyle.Heavy) : selectionAsync());
    if (flag === 'visited' && !isTurningOn) dismissToast();
    else if (flag !== 'wanted' && !record.visited) offerToRecordToday();
  };
}
