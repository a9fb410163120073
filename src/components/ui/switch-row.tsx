import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { GroupedRow } from './grouped-row';

type Props = { title: string; icon: LucideIcon; value: boolean; onValueChange: (value: boolean) => void };

export function SwitchRow({ title, icon, ...switchProps }: Props): ReactElement {
  const palette = usePalette();
  const toggle = (
    <Switch
      // Switch does not convert `aria-label` to its native prop.
      accessibilityLabel={title}
      style={{ alignSelf: 'center' }}
      hitSlop={10}
      trackColor={{ false: palette.unmarked, true: palette.visited }}
      thumbColor={palette.switchThumb}
      {...switchProps}
    />
  );
  return <GroupedRow icon={icon} title={title} accessory={toggle} />;
}
