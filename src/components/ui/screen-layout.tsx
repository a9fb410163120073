import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH_LIMIT, SCREEN_PADDING } from '@/tamagui.config';

export const TAB_BAR_HEIGHT = 62;

/** Centres the content on a wide screen. */
export const CONTENT_COLUMN_STYLE = { width: '100%', maxWidth: CONTENT_WIDTH_LIMIT, alignSelf: 'center' } as const;

/** The distance from the bottom of the screen to a floating bar or button. */
export function useFloatingBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, 8) + 4;
}

/** The `contentContainerStyle` padding that keeps a list clear of the home indicator and of the tab bar. */
export function useContentPadding({ hasTabBar = false } = {}): ViewStyle {
  const bottomOffset = useFloatingBottomOffset();
  return { paddingHorizontal: SCREEN_PADDING, paddingBottom: bottomOffset + 20 + (hasTabBar ? TAB_BAR_HEIGHT : 0) };
}

type Props = { hasTabBar?: boolean; children: ReactNode };

/** A scrolling column of sections. */
export function ScreenScrollView({ hasTabBar, children }: Props): ReactElement {
  const padding = useContentPadding({ hasTabBar });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CONTENT_COLUMN_STYLE, padding, { paddingTop: 8, gap: 22 }]}
    >
      {children}
    </ScrollView>
  );
}
