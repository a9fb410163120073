import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SwitchRow } from '@/components/ui/switch-row';
import { showToast } from '@/components/ui/toast';
import { useStores } from '@/hooks/use-app-context';
import { describeSaveFailure } from '@/lib/notebook/save-failure';

export function AnalyticsRow(): ReactElement {
  const { analyticsEnabled, setAnalyticsEnabled } = useStore(useStores().prefsStore);

  function changeValue(isEnabled: boolean): void {
    const failure = setAnalyticsEnabled(isEnabled);
    if (failure) showToast(describeSaveFailure(failure));
  }

  return (
    <SwitchRow
      icon={ChartNoAxesColumn}
      title="匿名の利用状況を送る"
      value={analyticsEnabled}
      onValueChange={changeValue}
    />
  );
}
