import { YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { GroupedRow } from './grouped-row';
import { Touchable } from './touchable';

/** Enough for the native switch of either platform. */
const SWITCH_WIDTH = 64;

type Props = { title: string; icon: LucideIcon; value: boolean; onValueChange: (value: boolean) => void };

/** The whole row is the switch control. The native switch overlays it, hidden from screen readers. */
export function SwitchRow({ title, icon, value, onValueChange }: Props): ReactElement {
  const palette = usePalette();
  return (
    <YStack position="relative">
      <Touchable role="switch" label={title} aria-checked={value} onPress={() => onValueChange(!value)}>
        <GroupedRow icon={icon} title={title} accessory={<YStack width={SWITCH_WIDTH} />} />
      </Touchable>
      <YStack aria-hidden position="absolute" t={0} b={0} r="$cardPadding" justify="center" pointerEvents="box-none">
        <Switch
          value={value}
          trackColor={{ false: palette.unmarked, true: palette.visited }}
          thumbColor={palette.switchThumb}
          onValueChange={onValueChange}
        />
      </YStack>
    </YStack>
  );
}
