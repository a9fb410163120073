import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { CONTROL_SIZE } from '@/tamagui.config';
import { FloatingSurface } from './floating-surface';
import { Icon } from './icon';
import { Touchable } from './touchable';

type Props = { label: string; icon: LucideIcon; onPress: () => void };

export function RoundButton({ icon, ...props }: Props): ReactElement {
  return (
    <Touchable {...props}>
      <FloatingSurface width={CONTROL_SIZE} height={CONTROL_SIZE} justify="center">
        <Icon icon={icon} size={22} />
      </FloatingSurface>
    </Touchable>
  );
}
