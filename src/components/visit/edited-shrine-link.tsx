import { XStack } from '@tamagui/stacks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ProvinceMark } from '@/components/shrine/province-seal';
import { dismissToShrine } from '@/components/shrine/return-to-shrine';
import { ShrineName } from '@/components/shrine/shrine-name';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useShrineRecord } from '@/hooks/use-notebook';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { formatProvinceStem } from '@/lib/catalog/shrine-labels';
import { getShrineState } from '@/lib/notebook/flags';

type Props = { shrine: Shrine; disabled: boolean };

/** Closes the editor, through its discard guard, and shows Shrine detail. A push would open it inside the modal. */
export function EditedShrineLink({ shrine, disabled }: Props): ReactElement {
  const state = getShrineState(useShrineRecord(shrine.id));
  return (
    <Touchable
      role="link"
      label={`${shrine.nameJa}を開く`}
      disabled={disabled}
      style={{ alignSelf: 'flex-start', maxWidth: '100%' }}
      onPress={() => dismissToShrine(shrine.id)}
    >
      <XStack items="center" gap={12} px={4}>
        <ProvinceMark provinceStem={formatProvinceStem(shrine)} state={state} size={40} />
        <ShrineName name={shrine.nameJa} fontSize={19} />
        <Icon icon={ChevronRight} color="unmarked" size={18} />
      </XStack>
    </Touchable>
  );
}
