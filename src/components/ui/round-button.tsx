import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '@/tamagui.config';
import { CONTROL_SIZE } from '@/tamagui.config';
import { FloatingSurface } from './floating-surface';
import { Icon } from './icon';
import { Touchable } from './touchable';

type Props = { label: string; icon: LucideIcon; iconColor?: ColorName; onPress: () => void };

export function RoundButton({ icon, iconColor, ...props }: Props): ReactElement {
  return (
    <Touchable {...props}>
      <FloatingSurface width={CONTROL_SIZE} height={CONTROL_SIZE} justify="center">
        <Icon icon={icon} color={iconColor} size={22} />
      </FloatingSurface>
    </Touchable>
  );
}
