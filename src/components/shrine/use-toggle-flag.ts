import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { dismissToast, showToast } from '@/components/ui/toast';
import { useServices, useStores } from '@/hooks/use-app-context';
import { useSaveChanges } from '@/hooks/use-save-changes';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { setFlags } from '@/lib/notebook/flags';
import { getRecord } from '@/lib/notebook/notebook';
import type { Flag } from '@/lib/notebook/rows';
import { useVisitedToast } from './use-visited-toast';

/** Returns the handler of the three toggles, with the confirmation and the offer to record today's date. */
export function useToggleFlag(shrine: Shrine): (flag: Flag) => Promise<void> {
  const { dialogs } = useServices();
  const { notebookStore } = useStores();
  const saveChanges = useSaveChanges();
  const showVisitedToast = useVisitedToast(shrine);

  function confirmClearingSeal(): Promise<boolean> {
    return dialogs.confirm({
      title: '未参拝に戻しますか？',
      message: '「御朱印」も外れます。\n参拝日と写真は残ります。',
      confirmLabel: '未参拝に戻す',
    });
  }

  return async (flag) => {
    const record = getRecord(notebookStore.getState().notebook, shrine.id);
    const isTurningOn = !record[flag];
    if (flag === 'visited' && record.seal && !(await confirmClearingSeal())) return;

    const errorMessage = saveChanges((notebook, nowMs) => ({
      records: [setFlags(getRecord(notebook, shrine.id), { [flag]: isTurningOn }, nowMs)],
    }));
    if (errorMessage) return showToast(errorMessage);

    void (flag === 'seal' && isTurningOn ? impactAsync(ImpactFeedbackStyle.Heavy) : selectionAsync());
    if (flag === 'visited' && !isTurningOn) dismissToast();
    else if (flag !== 'wanted' && !record.visited) showVisitedToast();
  };
}
