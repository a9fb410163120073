import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useStore } from 'zustand';
import { GroupedRow } from '@/components/ui/grouped-row';
import { showToast } from '@/components/ui/toast';
import { useStores } from '@/hooks/use-app-context';
import { usePalette } from '@/hooks/use-palette';
import { describeSaveFailure } from '@/hooks/use-save-changes';

const LABEL = '匿名の利用状況を送る';

export function AnalyticsRow(): ReactElement {
  const palette = usePalette();
  const { analyticsEnabled, setAnalyticsEnabled } = useStore(useStores().prefsStore);

  function changeValue(isEnabled: boolean): void {
    const failure = setAnalyticsEnabled(isEnabled);
    if (failure) showToast(describeSaveFailure(failure));
  }

  const toggle = (
    <Switch
      aria-label={LABEL}
      hitSlop={10}
      value={analyticsEnabled}
      trackColor={{ false: palette.unmarked, true: palette.visited }}
      thumbColor={palette.pinBorder}
      onValueChange={changeValue}
    />
  );
  return <GroupedRow icon={ChartNoAxesColumn} title={LABEL} accessory={toggle} />;
}
