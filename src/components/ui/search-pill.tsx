import type { ReactElement, ReactNode } from 'react';
import Search from 'lucide-react-native/icons/search';
import { CONTROL_SIZE } from '@/tamagui.config';
import { FloatingSurface } from './floating-surface';
import { Icon } from './icon';

/** The frame that the search field and the button that opens it have in common. */
export function SearchPill({ children }: { children: ReactNode }): ReactElement {
  return (
    <FloatingSurface gap={10} minH={CONTROL_SIZE} pl={16} pr={4}>
      <Icon icon={Search} color="accent" size={19} strokeWidth={2.5} />
      {children}
    </FloatingSurface>
  );
}
