import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/icon';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useShrineRecord } from '@/hooks/use-notebook';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { FLAG_LABELS } from '@/lib/notebook/flags';
import { FLAGS, type Flag } from '@/lib/notebook/rows';
import type { ColorName } from '@/tamagui.config';
import { FLAG_APPEARANCES } from './flag-icons';
import { useToggleFlag } from './use-toggle-flag';

// White text on the amber of a pin has too little contrast, so 行きたい is filled with the darker amber.
const FILL_COLORS: Record<Flag, ColorName> = { visited: 'visited', seal: 'accent', wanted: 'wantedText' };

export function FlagToggles({ shrine }: { shrine: Shrine }): ReactElement {
  const record = useShrineRecord(shrine.id);
  const toggleFlag = useToggleFlag(shrine);
  return (
    <XStack gap={8}>
      {FLAGS.map((flag) => (
        <FlagToggle key={flag} flag={flag} isOn={record?.[flag] ?? false} onToggle={toggleFlag} />
      ))}
    </XStack>
  );
}

type FlagToggleProps = { flag: Flag; isOn: boolean; onToggle: (flag: Flag) => Promise<void> };

function FlagToggle({ flag, isOn, onToggle }: FlagToggleProps): ReactElement {
  const color = isOn ? 'onFilled' : 'textSecondary';
  return (
    <Touchable
      role="switch"
      label={FLAG_LABELS[flag]}
      aria-checked={isOn}
      style={{ flex: 1 }}
      onPress={() => void onToggle(flag)}
    >
      <YStack
        grow={1}
        items="center"
        justify="center"
        gap={4}
        py={12}
        rounded="$card"
        bg={isOn ? `$${FILL_COLORS[flag]}` : '$surface'}
      >
        <Icon icon={FLAG_APPEARANCES[flag].icon} color={color} size={23} isFilled={isOn && flag === 'wanted'} />
        <BodyText size="footnote" bold text="center" color={`$${color}`}>
          {FLAG_LABELS[flag]}
        </BodyText>
      </YStack>
    </Touchable>
  );
}
