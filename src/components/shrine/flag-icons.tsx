import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/icon';
import type { Flag, Flags } from '@/lib/notebook/rows';
import type { ColorName } from '@/tamagui.config';

export const FLAG_APPEARANCES: Record<Flag, { icon: LucideIcon; color: ColorName }> = {
  visited: { icon: CircleCheck, color: 'visited' },
  seal: { icon: Stamp, color: 'accent' },
  wanted: { icon: Bookmark, color: 'wanted' },
};

export function FlagIcon({ flag, size = 19 }: { flag: Flag; size?: number }): ReactElement {
  return <Icon {...FLAG_APPEARANCES[flag]} size={size} isFilled={flag === 'wanted'} />;
}

/** One icon for each flag that is on. */
export function FlagIcons({ flags }: { flags: Flags | undefined }): ReactElement {
  return (
    <XStack gap={8}>
      {flags?.wanted && <FlagIcon flag="wanted" />}
      {flags?.seal && <FlagIcon flag="seal" />}
      {flags?.visited && <FlagIcon flag="visited" />}
    </XStack>
  );
}
