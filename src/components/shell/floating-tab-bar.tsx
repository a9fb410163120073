import { YStack } from '@tamagui/stacks';
import { useTabTrigger } from 'expo-router/ui';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { CappedText } from '@/components/ui/capped-text';
import { FloatingSurface } from '@/components/ui/floating-surface';
import { Icon } from '@/components/ui/icon';
import { TAB_BAR_HEIGHT, useFloatingBottomOffset } from '@/components/ui/screen-layout';
import { Touchable } from '@/components/ui/touchable';

export const TABS = [
  { name: 'explore', href: '/', label: '探す', icon: Compass },
  { name: 'records', href: '/records', label: '記録', icon: BookOpen },
  { name: 'settings', href: '/settings', label: '設定', icon: Settings },
] as const;

export function FloatingTabBar(): ReactElement {
  return (
    <YStack position="absolute" l={16} r={16} b={useFloatingBottomOffset()} items="center" pointerEvents="box-none">
      <FloatingSurface role="tablist" width="100%" maxW={420} height={TAB_BAR_HEIGHT} px={8}>
        {TABS.map((tab) => (
          <TabButton key={tab.name} tab={tab} />
        ))}
      </FloatingSurface>
    </YStack>
  );
}

function TabButton({ tab }: { tab: (typeof TABS)[number] }): ReactElement {
  const { isFocused, onPress } = useTabTrigger({ name: tab.name }).triggerProps;
  const color = isFocused ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      label={tab.label}
      aria-selected={isFocused}
      style={{ flex: 1, height: '100%', alignItems: 'center', gap: 1 }}
      onPress={onPress}
    >
      <Icon icon={tab.icon} color={color} size={24} />
      <CappedText size="caption" bold={isFocused} color={`$${color}`} maxFontScale={1.4}>
        {tab.label}
      </CappedText>
    </Touchable>
  );
}
