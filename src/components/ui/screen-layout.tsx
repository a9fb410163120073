import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH_LIMIT, SCREEN_PADDING, SECTION_GAP } from '@/tamagui.config';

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

type Props = Pick<ScrollViewProps, 'children' | 'onScroll' | 'scrollEventThrottle'> & { hasTabBar?: boolean };

/** A scrolling column of sections. */
export function ScreenScrollView({ hasTabBar, ...props }: Props): ReactElement {
  const padding = useContentPadding({ hasTabBar });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CONTENT_COLUMN_STYLE, padding, { paddingTop: 8, gap: SECTION_GAP }]}
      {...props}
    />
  );
}

/** The root of a screen without a header: keeps its content below the status bar. */
export function TopSafeArea({ children }: { children: ReactNode }): ReactElement {
  return <View style={{ flex: 1, paddingTop: useSafeAreaInsets().top }}>{children}</View>;
}

/** The width between the screen paddings. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, CONTENT_WIDTH_LIMIT) - 2 * SCREEN_PADDING;
}
