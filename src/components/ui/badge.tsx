import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from './icon';
import { BodyText } from './text';
import { TONE_COLORS, type Tone } from './tone';

type Props = { label: string; tone?: Tone; icon?: LucideIcon };

export function Badge({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { fill, text } = TONE_COLORS[tone];
  return (
    <XStack items="center" gap={4} px={8} py={2} rounded="$pill" bg={`$${fill}`}>
      {icon && <Icon icon={icon} color={text} size={12} strokeWidth={2.5} />}
      <BodyText size="caption" bold color={`$${text}`}>
        {label}
      </BodyText>
    </XStack>
  );
}
