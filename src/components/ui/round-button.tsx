import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '@/tamagui.config';
import { FloatingSurface } from './floating-surface';
import { Icon } from './icon';
import { Touchable } from './touchable';

type Props = { label: string; icon: LucideIcon; iconColor?: ColorName; onPress: () => void };

export function RoundButton({ icon, iconColor, ...props }: Props): ReactElement {
  return (
    <Touchable {...props}>
      <FloatingSurface width={46} height={46} justify="center">
        <Icon icon={icon} color={iconColor} size={22} />
      </FloatingSurface>
    </Touchable>
  );
}
